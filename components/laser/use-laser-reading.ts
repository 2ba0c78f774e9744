import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { AppState } from 'react-native';

import { watchReadings } from '@/lib/data/laser/link';

import { useAppDispatch } from '../store-hooks';

/** The keypads and sheets of the screen in front, from the bottom up. Only the top one can take a reading. */
const layers: symbol[] = [];

function addLayer(layer: symbol): () => void {
  layers.push(layer);
  return () => void layers.splice(layers.indexOf(layer), 1);
}

/** Keeps readings from the fields beneath a sheet. A layout effect, so that a keypad inside the sheet lies above it. */
export function useLaserCover(): void {
  useLayoutEffect(() => addLayer(Symbol()), []);
}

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
    const remove = addLayer(pad);
    const stop = dispatch(
      watchReadings((mm) => {
        if (layers.at(-1) === pad) take(mm);
      }),
    );
    return () => {
      stop();
      remove();
    };
  }, [dispatch, inFront]);
}
