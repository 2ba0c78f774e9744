import { useIsFocused } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { KEEP_FOCUS } from '@/lib/device/input/touch-props';

import { useLaserReading } from '../laser/use-laser-reading';
import { useUncovered } from '../sheets/sheet-stack';
import { useStable } from '../ui/use-stable';
import { FaultText } from '../ui/words';
import { Keypad, SIGN_LABEL } from './keypad';
import { MeasureField } from './measure-field';
import { useTyping, type Entries, type PadHandle } from './use-typing';

export type PadProps = Entries & {
  /** No field is more important than the others, so none is set large. */
  even?: boolean;
  nextLabel?: string;
  /** Controls between the fields and the keys. */
  children?: ReactNode;
  ref?: Ref<PadHandle>;
};

const FLASH_MS = 600;

/** Number fields over the app's own keypad. */
export function MeasurePad({ even, nextLabel = 'Next', children, ref, ...entries }: PadProps): ReactNode {
  const { measures, walk } = entries;
  const screenInFront = useIsFocused();
  const inFront = useUncovered() && screenInFront;
  const typing = useTyping(entries);
  const { active, commit, focus, discard } = typing;
  useImperativeHandle(ref, () => ({ commit, focus, discard, field: active.label }));
  const onKey = useStable(typing.press);
  const onFocus = useStable(typing.moveTo);
  const onType = useStable(typing.type);
  const onSubmit = useStable(typing.submit);

  const [flashing, setFlashing] = useState(false);
  useLaserReading(inFront && active.unit === 'mm', (mm) => setFlashing(typing.enter(String(mm), 'laser')));
  useEffect(() => {
    if (!flashing) return;
    const timer = setTimeout(() => setFlashing(false), FLASH_MS);
    return () => clearTimeout(timer);
  }, [flashing]);

  return (
    <View {...KEEP_FOCUS} style={styles.pad}>
      <View style={[styles.fields, measures.length > 3 && styles.crowded]}>
        {measures.map((measure, place) => (
          <MeasureField
            key={measure.label}
            measure={measure}
            leading={place === 0 && !even}
            active={measure === active}
            focused={inFront && measure === active}
            typed={measure === active ? typing.typed : undefined}
            flashing={flashing && measure === active}
            onFocus={onFocus}
            onType={onType}
            onSubmit={onSubmit}
          />
        ))}
      </View>
      <FaultText>{typing.fault}</FaultText>
      {children}
      <Keypad
        nextLabel={walk && active !== measures.at(-1) ? 'Next' : nextLabel}
        spareLabel={active.signed ? SIGN_LABEL : active.spare?.label}
        onKey={onKey}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: 6 },
  fields: { flexDirection: 'row', gap: space.sm + space.xs, paddingBottom: 2 },
  crowded: { gap: 6 },
});
