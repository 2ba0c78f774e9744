import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

import type { Outcome } from '@/lib/model/outcome';

import { useQuestions } from '../sheets/questions';
import { TextBox, type TextBoxProps } from './text-box';
import { useBackgrounding, useLeaving } from '../records/use-leaving';

/** Saves what has been typed, and says whether it was accepted. */
export type Committer = { commit: () => boolean };

type Props = Omit<TextBoxProps, 'value' | 'fault'> & {
  value: string;
  save: (typed: string) => Outcome<unknown>;
  /** Saves each keystroke. For free text; half of a number or an address is a wrong one. */
  eager?: boolean;
  ref?: Ref<Committer>;
};

/** A field with no Save button: it saves on leaving it, and a refused entry leaves the old value stored. */
export function SavingBox({ value, save, eager, ref, ...box }: Props): ReactNode {
  const { report } = useQuestions();
  const [typed, setTyped] = useState<string>();
  const [fault, setFault] = useState<string>();

  const attempt = (text: string): boolean => {
    const outcome = save(text);
    setFault(outcome.ok ? undefined : outcome.reason);
    return outcome.ok;
  };
  const commit = (): boolean => {
    if (typed !== undefined && !attempt(typed)) return false;
    setTyped(undefined);
    return true;
  };
  useImperativeHandle(ref, () => ({ commit }));

  // On a phone, a tap on a button leaves the screen without blurring the field.
  useLeaving(() => typed !== undefined && !eager && !fault && report(save(typed)));
  useBackgrounding(() => typed !== undefined && !eager && save(typed));

  return (
    <TextBox
      {...box}
      value={typed ?? value}
      fault={fault}
      onChangeText={(text) => {
        setTyped(text);
        if (!eager || !text.trim()) setFault(undefined);
        if (eager) attempt(text);
      }}
      onBlur={commit}
    />
  );
}
