import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Outcome } from '@/lib/model/outcome';

import { Sheet } from './sheet';
import { Button, type ButtonLook } from '../ui/button';
import { Words } from '../ui/words';

type Answer<T> = { label: string; value: T; look?: ButtonLook };
type Question<T> = { title: string; message?: string; answers: Answer<T>[] };

export type Questions = {
  /** Resolves to the chosen answer's value, or to undefined when closed. */
  ask: <T>(question: Question<T>) => Promise<T | undefined>;
  /** Asks before something is deleted or cleared. */
  confirm: (title: string, message?: string, label?: string) => Promise<boolean>;
  /** Shows a refusal's reason, and says whether the outcome was accepted. */
  report: (outcome: Outcome<unknown>) => boolean;
};

type Pending = Question<unknown> & { settle: (value: unknown) => void };

const QuestionsContext = createContext<Questions | undefined>(undefined);

export const useQuestions = (): Questions => use(QuestionsContext) as Questions;

function questionsFor(show: (pending: Pending) => void): Questions {
  const ask: Questions['ask'] = (question) =>
    new Promise((resolve) => show({ ...question, settle: resolve as Pending['settle'] }));
  return {
    ask,
    confirm: async (title, message, label = 'Delete') => {
      const answers: Answer<boolean>[] = [
        { label, value: true, look: 'danger' },
        { label: 'Cancel', value: false },
      ];
      return (await ask({ title, message, answers })) ?? false;
    },
    report: (outcome) => {
      if (!outcome.ok)
        void ask({ title: 'Not done', message: outcome.reason, answers: [{ label: 'OK', value: true }] });
      return outcome.ok;
    },
  };
}

/** The app's one dialog. `Alert` does nothing in a browser and keeps three buttons on Android. */
export function QuestionHost({ children }: { children: ReactNode }): ReactNode {
  const [queue, setQueue] = useState<Pending[]>([]);
  // A double tap asks the same thing twice; the second goes unanswered.
  const [questions] = useState(() =>
    questionsFor((next) =>
      setQueue((waiting) =>
        waiting.some(({ title, message }) => title === next.title && message === next.message)
          ? waiting
          : [...waiting, next],
      ),
    ),
  );
  const current = queue.at(0);
  const answer = (value: unknown): void => {
    setQueue((waiting) => waiting.filter((pending) => pending !== current));
    current?.settle(value);
  };
  return (
    <QuestionsContext value={questions}>
      {/* Never flattened away, or hiding it would move every native view to another parent. */}
      <View aria-hidden={current !== undefined} collapsable={false} style={styles.app}>
        {children}
      </View>
      {current && (
        <Sheet title={current.title} onClose={() => answer(undefined)}>
          {current.message ? <Words tone="textSoft">{current.message}</Words> : null}
          {current.answers.map(({ label, value, look }) => (
            <Button key={label} label={label} look={look} onPress={() => answer(value)} />
          ))}
        </Sheet>
      )}
    </QuestionsContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
