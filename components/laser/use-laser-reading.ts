import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { watchReadings } from '@/lib/data/laser/link';

import { useAppDispatch } from '../store-hooks';

/** The keypads of the screen in front. The last is on top, as when a sheet holds one of its own. */
const pads: symbol[] = [];

/** Calls back once for each reading that arrives while `listening` and while this screen is in front. */
export function useLaserReading(listening: boolean, onReading: (mm: number) => void): void {
  const dispatch = useAppDispatch();
  const inFront = useIsFocused();
  const take = useEffectEvent((mm: number) => {
    // Android goes on delivering readings to a phone in a pocket, where a change would go unseen.
    if (listening && AppState.currentState !== 'background') onReading(mm);
  });
  useEffect(() => {
    if (!inFront) return;
    const pad = Symbol();
    pads.push(pad);
    const stop = dispatch(
      watchReadings((mm) => {
        if (pads.at(-1) === pad) take(mm);
      }),
    );
    return () => {
      stop();
      pads.splice(pads.indexOf(pad), 1);
    };
  }, [dispatch, inFront]);
}
