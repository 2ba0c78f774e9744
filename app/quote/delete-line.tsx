import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useQuestions } from '@/components/sheets/questions';
import { useAppDispatch } from '@/components/records/store-hooks';
import { editQuote } from '@/lib/data/quote/quoting';
import type { QuoteLine } from '@/lib/model/quote';
import { removeLine } from '@/lib/quote/edits';

export function DeleteLine({ line, onDeleted }: { line: QuoteLine; onDeleted: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const remove = async (): Promise<void> => {
    if (!(await confirm(`Delete the line “${line.description}”?`))) return;
    if (report(dispatch(editQuote(line.projectId, removeLine(line.id))))) onDeleted();
  };
  return <Button label="Delete line" icon="trash-2" look="danger" onPress={() => void remove()} />;
}
