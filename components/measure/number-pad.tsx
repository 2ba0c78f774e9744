import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { watchReadings } from '@/lib/data/laser/link';
import { KEEP_FOCUS } from '@/lib/device/input/touch-props';
import { activeField, type Pad, type PadEvent, type Typing } from '@/lib/editor/typing';

import { KeyCatcher } from './key-catcher';
import { Keypad, SIGN_LABEL } from './keypad';
import { NumberInput } from './number-input';
import { useAppDispatch } from '../records/store-hooks';
import { useUncovered } from '../sheets/sheet-stack';
import { holdTouches } from '../ui/touch-hold';
import { FaultText } from '../ui/words';

/** Calls back once for each reading that arrives while `listening`. */
function useLaserReading(listening: boolean, onReading: (mm: number) => void): void {
  const dispatch = useAppDispatch();
  const take = useEffectEvent((mm: number) => {
    // Android goes on delivering readings to a phone in a pocket, where a change would go unseen.
    if (listening && AppState.currentState !== 'background') onReading(mm);
  });
  useEffect(() => dispatch(watchReadings((mm) => take(mm))), [dispatch]);
}

type Props<State> = {
  pad: Pad<State>;
  typing: Typing;
  send: (event: PadEvent) => void;
  /** Controls between the fields and the keys. */
  children?: ReactNode;
};

const FLASH_MS = 600;
const UNFINISHED = 'This number is unfinished. Complete it, or enter it as it is.';

/** Number fields over the app's own keypad. */
export function NumberPad<State>({ pad, typing, send, children }: Props<State>): ReactNode {
  const { fields, walk, even, nextLabel = 'Next' } = pad;
  const active = activeField(pad, typing);
  const screenInFront = useIsFocused();
  const inFront = useUncovered() && screenInFront;
  useLaserReading(inFront, (mm) => send({ type: 'reading', mm }));
  // As the keypad comes and goes, it moves everything round it.
  useLayoutEffect(() => {
    holdTouches();
    return holdTouches;
  }, []);
  const [faded, setFaded] = useState<Typing>();
  useEffect(() => {
    const timer = typing.read ? setTimeout(() => setFaded(typing), FLASH_MS) : undefined;
    return () => clearTimeout(timer);
  }, [typing]);

  return (
    <View {...KEEP_FOCUS} style={styles.pad}>
      <View style={[styles.fields, fields.length > 3 && styles.crowded]}>
        {fields.map((field, index) => (
          <NumberInput
            key={field.label}
            field={field}
            leading={index === 0 && !even}
            active={field === active}
            focused={inFront && field === active}
            typed={field === active ? typing.text : undefined}
            flashing={field === active && typing.read === true && faded !== typing}
            send={send}
          />
        ))}
      </View>
      <FaultText>{typing.unfinished ? UNFINISHED : typing.fault}</FaultText>
      {children}
      {!inFront && <KeyCatcher />}
      <Keypad
        nextLabel={walk && active !== fields.at(-1) ? 'Next' : nextLabel}
        spareLabel={active.signed ? SIGN_LABEL : active.spare?.label}
        send={send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: 6 },
  fields: { flexDirection: 'row', gap: space.sm + space.xs, paddingBottom: 2 },
  crowded: { gap: 6 },
});
