import { useRef, useState } from 'react';

import { accept, type Outcome } from '@/lib/model/outcome';

type Numbers<T> = { numbers: T; set: (patch: Partial<T>) => Outcome<T>; latest: () => T };

/** Numbers gathered for one edit. `latest` has the one that the same key press has only just entered. */
export function useNumbers<T extends object>(first: T): Numbers<T> {
  const [numbers, setNumbers] = useState(first);
  const held = useRef(first);
  return {
    numbers,
    set: (patch) => {
      held.current = { ...held.current, ...patch };
      setNumbers(held.current);
      return accept(held.current);
    },
    latest: () => held.current,
  };
}
