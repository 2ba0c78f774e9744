import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { IconButton } from '@/components/ui/button';
import { selectUndoSteps, undoOrRedo } from '@/lib/data/project/undo';

type Props = {
  projectId: string;
  /** Something has been typed that Undo can take back, though it is not stored. */
  unsaved?: boolean;
  /** In place of undoing or redoing a stored edit. */
  onPress?: (way: 'undo' | 'redo') => void;
};

export function UndoButtons({ projectId, unsaved, onPress }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  const canUndo = useAppSelector((state) => selectUndoSteps(state, projectId).undo.length > 0) || unsaved;
  const canRedo = useAppSelector((state) => selectUndoSteps(state, projectId).redo.length > 0);
  const step: Props['onPress'] = onPress ?? ((way) => report(dispatch(undoOrRedo(projectId, way))));
  return (
    <>
      <IconButton icon="corner-up-left" label="Undo" disabled={!canUndo} onPress={() => step('undo')} />
      <IconButton icon="corner-up-right" label="Redo" disabled={!canRedo} onPress={() => step('redo')} />
    </>
  );
}
