import { useRef, useState } from 'react';

import type { Source } from '@/lib/model/fields';

import { useQuestions } from '../sheets/questions';
import type { Committer } from '../ui/saving-box';
import { useBackgrounding, useLeaving } from '../records/use-leaving';
import type { Measure } from './measure-field';

export type Entries = {
  /** What is being measured. When it changes, the pad starts afresh on the first field. */
  subject: string;
  measures: Measure[];
  /** The label of the field to start on, if not the first. */
  startOn?: string;
  /** Next walks through the fields, and only calls `onNext` after the last. */
  walk?: boolean;
  onNext: () => void;
  onPrevious?: () => void;
};

export type PadHandle = Committer & {
  /** The label of the field that keys go to. */
  field: string;
  focus: (label: string) => void;
  discard: () => boolean;
};

type Draft = {
  subject: string;
  label?: string;
  typed?: string;
  fault?: string;
};

type Typing = Omit<PadHandle, 'field'> &
  Pick<Draft, 'typed' | 'fault'> & {
    active: Measure;
    enter: (text: string, source: Source) => boolean;
    /** A key of the keypad. */
    press: (key: string) => void;
    /** A field's whole text, from a keyboard. */
    type: (label: string, text: string) => void;
    moveTo: (label: string) => void;
    submit: () => void;
  };

function afterKey(typed: string | undefined, value: string, key: string): string {
  if (key === 'erase') return typed?.slice(0, -1) ?? '';
  if (key !== 'spare') return (typed ?? '') + key;
  const text = typed ?? value;
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}

/** The first key overwrites; Next, another field or leaving saves. */
export function useTyping({ subject, measures, startOn, walk, onNext, onPrevious }: Entries): Typing {
  const { report } = useQuestions();
  const [latest, setDraft] = useState<Draft>({ subject });
  if (latest.subject !== subject) setDraft({ subject });
  const draft = latest.subject === subject ? latest : { subject };
  const { typed } = draft;
  const index = Math.max(
    0,
    measures.findIndex(({ label }) => label === (draft.label ?? startOn)),
  );
  const active = measures[index];

  // One touch can ask for a commit twice before React renders. The second must not enter the number again.
  const spent = useRef<Draft>(undefined);
  const focus = (label: string): void => {
    spent.current = draft;
    setDraft({ subject, label });
  };
  const enter = (text: string, source: Source): boolean => {
    const outcome = active.enter(text, source);
    spent.current = draft;
    setDraft({ subject, label: active.label, fault: outcome.ok ? undefined : outcome.reason });
    return outcome.ok;
  };
  const commit = (): boolean => !typed || spent.current === draft || enter(typed, 'manual');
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

  useLeaving(() => typed && spent.current !== draft && report(active.enter(typed, 'manual')));
  // Saved, but left in the field: whoever comes back can finish the number.
  useBackgrounding(() => typed && active.enter(typed, 'manual'));

  return {
    active,
    typed,
    fault: draft.fault,
    enter,
    commit,
    focus,
    discard: () => {
      focus(active.label);
      return Boolean(typed);
    },
    press: (key) => {
      if (key === 'next') step(1);
      else if (key === 'previous') step(-1);
      else if (key === 'spare' && !active.signed) pressSpare();
      else
        setDraft((now) => ({ subject, label: active.label, typed: afterKey(now.typed, active.value, key) }));
    },
    type: (label, text) => setDraft({ subject, label, typed: text }),
    moveTo: (label) => {
      if (label !== active.label && commit()) focus(label);
    },
    submit: () => step(1),
  };
}
