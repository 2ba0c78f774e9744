import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useQuestions } from '../sheets/questions';

type DiscardGuard = {
  /** Whether the form is on its way out, so that a second tap saves nothing twice. */
  isDone: () => boolean;
  /** Leaves without the question, once the form is saved. */
  leave: (navigate: () => void) => void;
};

/** Asks before a form with typed text is left. */
export function useDiscardGuard(changed: boolean, question: string): DiscardGuard {
  const navigation = useNavigation();
  const { confirm } = useQuestions();
  const done = useRef(false);
  usePreventRemove(changed, ({ data }) => {
    if (done.current) return navigation.dispatch(data.action);
    void confirm(question, 'What you have typed will be lost.', 'Discard').then(
      (yes) => yes && navigation.dispatch(data.action),
    );
  });
  return {
    isDone: () => done.current,
    leave: (navigate) => {
      if (done.current) return;
      done.current = true;
      navigate();
    },
  };
}
