// While JavaScript is busy, a phone queues touches and then delivers them with no render between.
import { useRef, useState } from 'react';

import { useStable } from './use-stable';

/** As `useState`, and a way for handlers to read what has been set but not yet rendered. */
export function useLatest<T>(initial: T): [T, (value: T) => void, () => T] {
  const [shown, setShown] = useState(initial);
  const latest = useRef(initial);
  const set = (value: T): void => {
    latest.current = value;
    setShown(value);
  };
  return [shown, set, () => latest.current];
}

/** Drops a press that comes before the last one has been rendered, which might have disabled or removed its control. */
export function useSinglePress<Values extends unknown[]>(
  onPress: (...values: Values) => void,
): (...values: Values) => void {
  const [rendered, setPresses, presses] = useLatest(0);
  return useStable((...values: Values) => {
    if (presses() !== rendered) return;
    setPresses(rendered + 1);
    onPress(...values);
  });
}
