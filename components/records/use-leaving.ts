import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs as the component goes, with its latest props. */
export function useLeaving(onLeave: () => void): void {
  const leave = useEffectEvent(onLeave);
  useEffect(() => () => leave(), []);
}

/** Runs as the app goes out of sight, after which it may be killed without notice. */
export function useBackgrounding(onBackground: () => void): void {
  const leave = useEffectEvent(onBackground);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && leave());
    return () => subscription.remove();
  }, []);
}
