import { useIsFocused } from '@react-navigation/native';
import type { Store } from '@reduxjs/toolkit';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

/** The same store, whose subscribers are not told of changes while it is inactive. */
function pausable(store: Store): { paused: Store; setActive: (active: boolean) => void } {
  const listeners = new Set<() => void>();
  let active = true;
  return {
    paused: {
      ...store,
      subscribe: (listener) => {
        listeners.add(listener);
        const stop = store.subscribe(() => active && listener());
        return () => {
          listeners.delete(listener);
          stop();
        };
      },
    },
    setActive: (now) => {
      active = now;
      if (active) listeners.forEach((listener) => listener());
    },
  };
}

/** A covered screen does not render for each edit made above it. It catches up as it comes back into view. */
export function PauseWhenCovered({ children }: { children: ReactNode }): ReactNode {
  const store = useStore();
  const inFront = useIsFocused();
  const [{ paused, setActive }] = useState(() => pausable(store));
  useLayoutEffect(() => setActive(inFront), [setActive, inFront]);
  return <Provider store={paused}>{children}</Provider>;
}
