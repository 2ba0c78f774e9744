import type { ReactNode } from 'react';

import { useQuestions } from '@/components/sheets/questions';
import { Button } from '@/components/ui/button';
import type { PricedLine } from '@/lib/model/quote';
import { removeLine } from '@/lib/quote/edits';

import { useQuoteEdit } from './use-quote';

type Props = { projectId: string; line: PricedLine; onDeleted: () => void };

export function DeleteLine({ projectId, line, onDeleted }: Props): ReactNode {
  const { confirm } = useQuestions();
  const edit = useQuoteEdit(projectId);
  const remove = async (): Promise<void> => {
    if ((await confirm(`Delete the line “${line.description}”?`)) && edit(removeLine(line.id))) onDeleted();
  };
  return <Button label="Delete line" icon="trash-2" look="danger" onPress={() => void remove()} />;
}
