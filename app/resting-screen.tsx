import { useIsFocused } from '@react-navigation/native';
import type { Store } from '@reduxjs/toolkit';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

/** The same store, whose subscribers can be left unwoken for a while. */
function muffle(store: Store): { muffled: Store; wake: (awake: boolean) => void } {
  const listeners = new Set<() => void>();
  let awake = true;
  return {
    muffled: {
      ...store,
      subscribe: (listener) => {
        listeners.add(listener);
        const stop = store.subscribe(() => awake && listener());
        return () => {
          listeners.delete(listener);
          stop();
        };
      },
    },
    wake: (now) => {
      awake = now;
      if (awake) listeners.forEach((listener) => listener());
    },
  };
}

/** A covered screen does not render for each edit made above it. It catches up as it comes back into view. */
export function RestingScreen({ children }: { children: ReactNode }): ReactNode {
  const store = useStore();
  const inFront = useIsFocused();
  const [{ muffled, wake }] = useState(() => muffle(store));
  useLayoutEffect(() => wake(inFront), [wake, inFront]);
  return <Provider store={muffled}>{children}</Provider>;
}
