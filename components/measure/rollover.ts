import type { GestureResponderEvent, NativeTouchEvent, View, ViewProps } from 'react-native';

type Finger = Pick<NativeTouchEvent, 'identifier' | 'pageX' | 'pageY'>;

export type Rollover = {
  /** For the view round the keys. */
  touches: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;
  attach: (name: string, key: View | null) => void;
  /** A key's own press, which is left out if its finger has been counted already. */
  press: (name: string) => void;
};

/** A key's own press may follow its finger's lifting by this much. */
const LATE_PRESS_MS = 300;

const fingersIn = ({ nativeEvent }: GestureResponderEvent): Finger[] =>
  Array.from(nativeEvent.changedTouches, ({ identifier, pageX, pageY }) => ({ identifier, pageX, pageY }));

/**
 * Counts both keys when a second thumb lands before the first has lifted; buttons would drop one of them, or both.
 * Keys are found by place, since Android sends every finger to the first one's key. The first counts as the second
 * lands and the second as it lifts.
 */
export function createRollover(onKey: (name: string) => void): Rollover {
  const keys = new Map<string, View | null>();
  const down = new Set<Finger['identifier']>();
  let uncounted: Finger | undefined;
  let overlapping = false;
  let liftedAt = 0;

  function count({ pageX, pageY }: Finger): void {
    for (const [name, key] of keys) {
      const box = key?.getBoundingClientRect();
      if (box && pageX >= box.left && pageX <= box.right && pageY >= box.top && pageY <= box.bottom)
        return onKey(name);
    }
  }

  function lift(event: GestureResponderEvent, counts: boolean): void {
    for (const { identifier } of fingersIn(event)) {
      down.delete(identifier);
      if (uncounted?.identifier !== identifier) continue;
      if (counts) count(uncounted);
      uncounted = undefined;
    }
    liftedAt = Date.now();
  }

  return {
    touches: {
      onTouchStart: (event) => {
        overlapping = event.nativeEvent.touches.length > 1;
        if (!overlapping) down.clear();
        for (const finger of fingersIn(event).filter(({ identifier }) => !down.has(identifier))) {
          if (overlapping && uncounted) count(uncounted);
          down.add(finger.identifier);
          uncounted = finger;
        }
      },
      onTouchEnd: (event) => lift(event, overlapping),
      onTouchCancel: (event) => lift(event, false),
    },
    attach: (name, key) => void keys.set(name, key),
    press: (name) => {
      if (!overlapping || (down.size === 0 && Date.now() - liftedAt > LATE_PRESS_MS)) onKey(name);
    },
  };
}
