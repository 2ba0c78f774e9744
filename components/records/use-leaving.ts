import { useEffect, useEffectEvent } from 'react';

/** Runs as the component goes, with its latest props. */
export function useLeaving(onLeave: () => void): void {
  const leave = useEffectEvent(onLeave);
  useEffect(() => () => leave(), []);
}
