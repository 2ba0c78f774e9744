import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';

import { draftChanged } from '@/lib/data/storage/drafts';
import { refuse, type Outcome } from '@/lib/model/outcome';

import { TextBox, type TextBoxProps } from './text-box';
import { useAppDispatch, useAppSelector } from '../records/store-hooks';
import { useLeaving } from '../records/use-leaving';
import { useQuestions } from '../sheets/questions';

/** Ends the entry, and says whether it was accepted. */
export type Committer = { commit: () => boolean };
/** `reset` forgets the entry, when another control is about to set the value. */
export type SavingBoxHandle = Committer & { reset: () => void };

type Props = Omit<TextBoxProps, 'value' | 'fault'> & {
  value: string;
  save: (typed: string) => Outcome<unknown>;
  /** Puts back what is stored now, where saving `value` would not. */
  restore?: () => unknown;
  /** Keeps text that cannot be saved yet, such as half of an address, under this key. */
  draftKey?: string;
  ref?: Ref<Committer>;
};

type Shown = { typed?: string; fault?: string };
type Entry = { undo: () => unknown; typed: string; refusal?: string; told?: boolean };

/**
 * A field with no Save button. Each keystroke is saved, and one that is refused puts back the value from before the
 * entry, so that nothing typed on the way to it stays stored.
 */
export function SavingBox({ value, save, restore, draftKey, ref, ...box }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  const draft = useAppSelector((state) => state.drafts[draftKey ?? '']);
  const [shown, setShown] = useState<Shown>(draft ?? {});
  const entry = useRef<Entry>(undefined);
  const isNumber = box.inputMode === 'decimal' || box.inputMode === 'numeric';

  const type = (typed: string): void => {
    const undo = entry.current?.undo ?? restore ?? (() => save(value));
    const outcome = save(typed);
    const refusal = outcome.ok ? undefined : outcome.reason;
    if (refusal && entry.current && !entry.current.refusal) undo();
    entry.current = { undo, typed, refusal };
    setShown({ typed });
    if (draftKey)
      dispatch(draftChanged({ key: draftKey, change: refusal ? { typed, fault: refusal } : undefined }));
  };
  const reset = (): void => {
    entry.current = undefined;
    setShown({});
  };
  // A refused number gives way to the stored one. Refused text stays, to be corrected.
  const end = (): void => {
    const { typed, refusal } = entry.current ?? {};
    if (refusal) setShown({ typed: isNumber ? undefined : typed, fault: refusal });
    else if (entry.current) reset();
  };
  const commit = (): boolean => {
    const last = entry.current;
    end();
    if (!last?.refusal) return last !== undefined || !shown.fault;
    entry.current = { ...last, told: true };
    return isNumber && last.told === true;
  };
  useImperativeHandle(ref, () => ({ commit, reset }));

  // The tap that ends an entry may also take the field, and its message, off the screen.
  useLeaving(() => {
    const { refusal, told } = entry.current ?? {};
    if (refusal && !told && !draftKey) report(refuse(`${box.label} was not changed. ${refusal}`));
  });

  return (
    <TextBox {...box} value={shown.typed ?? value} fault={shown.fault} onChangeText={type} onBlur={end} />
  );
}
