import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { KEEP_FOCUS } from '@/lib/device/input/touch-props';
import type { Point } from '@/lib/geometry/point';

const HOLD_MS = 300;
/** What moves later than this after a touch began was not moved by that touch. */
const CAUSED_WITHIN_MS = 1000;
const PATCH = 64;

let lastTouch: (Point & { time: number }) | undefined;
let hold: ((at: Point) => void) | undefined;

/** Call when controls have just moved under the finger, so that the second tap of a double tap lands on nothing. */
export function holdTouches(): void {
  if (lastTouch && Date.now() - lastTouch.time < CAUSED_WITHIN_MS) hold?.(lastTouch);
}

function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  lastTouch = { x: pageX, y: pageY, time: Date.now() };
  return false;
}

/** Only the spot that was last touched is held: a touch anywhere else is meant, however soon it comes. */
function Patch(): ReactNode {
  const [at, setAt] = useState<Point>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    hold = (point) => {
      setAt(point);
      clearTimeout(timer);
      timer = setTimeout(() => setAt(undefined), HOLD_MS);
    };
    return () => clearTimeout(timer);
  }, []);
  return (
    at && (
      <View
        {...KEEP_FOCUS}
        testID="touch-hold"
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.patch, { left: at.x - PATCH / 2, top: at.y - PATCH / 2 }]}
      />
    )
  );
}

/** Goes round the whole app. */
export function TouchHold({ children }: { children: ReactNode }): ReactNode {
  return (
    <View onStartShouldSetResponderCapture={noteTouch} style={styles.app}>
      {children}
      <Patch />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  patch: { position: 'absolute', width: PATCH, height: PATCH },
});
