import { useRef } from 'react';

import { amendPiece, editPiece } from '@/lib/data/project/pieces';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import type { Outcome } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';

import { useAppDispatch } from './store-hooks';

/** For fields that edit a piece at each keystroke. Only a field's first edit is a step of undo. */
export function useTypedEdits({
  projectId,
  id,
}: Piece): (field: string, edit: PieceEdit) => Outcome<unknown> {
  const dispatch = useAppDispatch();
  const typedIn = useRef<string>(undefined);
  return (field, edit) => {
    const outcome =
      typedIn.current === field
        ? dispatch(amendPiece(projectId, id, edit))
        : dispatch(editPiece(projectId, id, edit));
    if (outcome.ok) typedIn.current = field;
    return outcome;
  };
}
