import { useIsFocused } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { KEEP_FOCUS } from '@/lib/device/touch-props';
import type { Source } from '@/lib/model/fields';

import { useLaserReading } from '../laser/use-laser-reading';
import { useQuestions } from '../questions';
import type { Committer } from '../saving-box';
import { useUncovered } from '../sheet-stack';
import { useBackgrounding, useLeaving } from '../use-leaving';
import { useStable } from '../use-stable';
import { FaultText } from '../words';
import { Keypad, SIGN_LABEL } from './keypad';
import { MeasureField, type Measure } from './measure-field';

export type PadProps = {
  /** What is being measured. When it changes, the pad starts afresh on the first field. */
  subject: string;
  measures: Measure[];
  /** The label of the field to start on, if not the first. */
  startOn?: string;
  /** Next walks through the fields, and only calls `onNext` after the last. */
  walk?: boolean;
  /** No field is more important than the others, so none is set large. */
  even?: boolean;
  nextLabel?: string;
  onNext: () => void;
  onPrevious?: () => void;
  /** Controls between the fields and the keys. */
  children?: ReactNode;
  ref?: Ref<PadHandle>;
};

export type PadHandle = Committer & { focus: (label: string) => void; discard: () => boolean };

type Typing = { subject: string; label?: string; typed?: string; fault?: string };

const FLASH_MS = 600;

function afterKey(typed: string | undefined, value: string, key: string): string {
  if (key === 'erase') return typed?.slice(0, -1) ?? '';
  if (key !== 'spare') return (typed ?? '') + key;
  const text = typed ?? value;
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}

/** Number fields over the app's own keypad. The first key overwrites; Next, another field or leaving saves. */
export function MeasurePad({
  subject,
  measures,
  startOn,
  walk,
  even,
  nextLabel = 'Next',
  onNext,
  onPrevious,
  children,
  ref,
}: PadProps): ReactNode {
  const { report } = useQuestions();
  const screenInFront = useIsFocused();
  const inFront = useUncovered() && screenInFront;
  const [latest, setTyping] = useState<Typing>({ subject });
  const [flashing, setFlashing] = useState(false);
  if (latest.subject !== subject) setTyping({ subject });
  const typing = latest.subject === subject ? latest : { subject };
  const index = Math.max(
    0,
    measures.findIndex(({ label }) => label === (typing.label ?? startOn)),
  );
  const active = measures[index];

  // One touch can ask for a commit twice before React renders. The second must not enter the number again.
  const spent = useRef<Typing>(undefined);
  const focus = (label: string): void => {
    spent.current = typing;
    setTyping({ subject, label });
  };
  const enter = (text: string, source: Source): boolean => {
    const outcome = active.enter(text, source);
    spent.current = typing;
    setTyping({ subject, label: active.label, fault: outcome.ok ? undefined : outcome.reason });
    return outcome.ok;
  };
  const commit = (): boolean => !typing.typed || spent.current === typing || enter(typing.typed, 'manual');
  const step = (by: 1 | -1): void => {
    if (!commit()) return;
    const neighbour = walk ? measures[index + by] : undefined;
    if (neighbour) focus(neighbour.label);
    else if (by > 0) onNext();
    else onPrevious?.();
  };
  // What has been typed is saved first; confirming it then changes nothing, and clearing it clears it.
  const pressSpare = (): void => {
    if (!commit()) return;
    focus(active.label);
    active.spare?.onPress();
  };
  const press = (key: string): void => {
    if (key === 'next' || key === 'previous') step(key === 'next' ? 1 : -1);
    else if (key === 'spare' && !active.signed) pressSpare();
    else
      setTyping((now) => ({ subject, label: active.label, typed: afterKey(now.typed, active.value, key) }));
  };
  const discard = (): boolean => {
    focus(active.label);
    return Boolean(typing.typed);
  };
  useImperativeHandle(ref, () => ({ commit, focus, discard }));

  const onKey = useStable(press);

  useLaserReading(inFront && active.unit === 'mm', (mm) => setFlashing(enter(String(mm), 'laser')));
  useEffect(() => {
    if (!flashing) return;
    const timer = setTimeout(() => setFlashing(false), FLASH_MS);
    return () => clearTimeout(timer);
  }, [flashing]);

  useLeaving(() => typing.typed && spent.current !== typing && report(active.enter(typing.typed, 'manual')));
  // Saved, but left in the field: whoever comes back can finish the number.
  useBackgrounding(() => typing.typed && active.enter(typing.typed, 'manual'));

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
            onFocus={() => {
              if (measure !== active && commit()) focus(measure.label);
            }}
            onType={(typed) => setTyping({ subject, label: measure.label, typed })}
            onSubmit={() => step(1)}
          />
        ))}
      </View>
      <FaultText>{typing.fault}</FaultText>
      {children}
      <Keypad
        nextLabel={walk && index < measures.length - 1 ? 'Next' : nextLabel}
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
