import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { watchReadings } from '@/lib/data/laser/link';

import { useAppDispatch } from '../records/store-hooks';

/** Calls back once for each reading that arrives while `listening`. */
export function useLaserReading(listening: boolean, onReading: (mm: number) => void): void {
  const dispatch = useAppDispatch();
  const take = useEffectEvent((mm: number) => {
    // Android goes on delivering readings to a phone in a pocket, where a change would go unseen.
    if (listening && AppState.currentState !== 'background') onReading(mm);
  });
  useEffect(() => dispatch(watchReadings((mm) => take(mm))), [dispatch]);
}
