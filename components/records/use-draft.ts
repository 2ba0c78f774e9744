import { useNavigation, usePreventRemove } from '@react-navigation/native';
import equal from 'fast-deep-equal';
import { useRef } from 'react';

import { draftChanged } from '@/lib/data/storage/drafts';

import { useAppDispatch, useAppSelector } from './store-hooks';
import { useQuestions } from '../sheets/questions';

type Draft<Fields> = {
  fields: Fields;
  changed: boolean;
  change(fields: Partial<Fields>): void;
  /** The fields with changes that have not been rendered yet. */
  latest(): Fields;
  /** For when the form has been saved or given up. */
  clear(): void;
};

/** A form's fields, stored as they are typed. The draft goes with any record whose id is in its key. */
export function useDraft<Fields extends object>(key: string, start: Fields): Draft<Fields> {
  const dispatch = useAppDispatch();
  const fields = { ...start, ...useAppSelector((state) => state.drafts[key]) };
  return {
    fields,
    changed: !equal(fields, start),
    change: (change) => dispatch(draftChanged({ key, change })),
    latest: () => dispatch((_, getState) => ({ ...start, ...getState().drafts[key] })),
    clear: () => dispatch(draftChanged({ key })),
  };
}

type DiscardGuard = {
  /** Whether the form is on its way out, so that a second tap saves nothing twice. */
  isDone: () => boolean;
  /** Leaves without the question, once the form is saved. */
  leave: (navigate: () => void) => void;
};

/** Asks before a screen with a draft is left, and clears the draft when it is. */
export function useDiscardGuard({ changed, clear }: Draft<object>, question: string): DiscardGuard {
  const navigation = useNavigation();
  const { confirm } = useQuestions();
  const done = useRef(false);
  const leave = (navigate: () => void): void => {
    if (done.current) return;
    done.current = true;
    clear();
    navigate();
  };
  usePreventRemove(changed, ({ data }) => {
    if (done.current) return navigation.dispatch(data.action);
    void confirm(question, 'What you have typed will be lost.', 'Discard').then(
      (yes) => yes && leave(() => navigation.dispatch(data.action)),
    );
  });
  return { isDone: () => done.current, leave };
}
