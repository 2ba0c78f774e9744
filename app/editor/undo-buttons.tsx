import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';
import { useQuestions } from '@/components/sheets/questions';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { redoDrawing, selectHistory, undoDrawing } from '@/lib/data/project/undo';
import type { Piece } from '@/lib/model/piece';

type Props = {
  projectId: string;
  /** Drops a half-typed number, which is then all that Undo takes back. */
  discard?: () => boolean;
  onChanged?: (piece: Piece) => void;
};

export function UndoButtons({ projectId, discard, onChanged }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  const canUndo = useAppSelector((state) => selectHistory(state, projectId).past.length > 0);
  const canRedo = useAppSelector((state) => selectHistory(state, projectId).future.length > 0);
  const travel = (step: typeof undoDrawing): void => {
    if (discard?.() && step === undoDrawing) return;
    const outcome = dispatch(step(projectId));
    if (report(outcome) && outcome.ok && outcome.value) onChanged?.(outcome.value);
  };
  return (
    <>
      <IconButton
        icon="corner-up-left"
        label="Undo"
        disabled={!canUndo}
        onPress={() => travel(undoDrawing)}
      />
      <IconButton
        icon="corner-up-right"
        label="Redo"
        disabled={!canRedo}
        onPress={() => travel(redoDrawing)}
      />
    </>
  );
}
