import { useLayoutEffect, useRef, useState } from 'react';

/** One function for good that calls the latest handler, so that a control need not render again just for a new closure. */
export function useStable<Values extends unknown[], Result>(
  handler: (...values: Values) => Result,
): (...values: Values) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  const [stable] = useState(
    () =>
      (...values: Values) =>
        latest.current(...values),
  );
  return stable;
}
