import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KEEP_FOCUS } from '@/lib/device/touch-props';

const HOLD_MS = 300;

let hold: (() => void) | undefined;

/** Call when controls have just moved under the finger, so that the second tap of a double tap lands on nothing. */
export const holdTouches = (): void => hold?.();

/** Lies over the whole app. */
export function TouchHold(): ReactNode {
  const [holding, setHolding] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    hold = () => {
      setHolding(true);
      clearTimeout(timer);
      timer = setTimeout(() => setHolding(false), HOLD_MS);
    };
    return () => clearTimeout(timer);
  }, []);
  return (
    holding && (
      <View
        {...KEEP_FOCUS}
        testID="touch-hold"
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
