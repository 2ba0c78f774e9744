import equal from 'fast-deep-equal';
import { useRef } from 'react';

import { useAppDispatch } from '@/components/records/store-hooks';
import { foreseePiece } from '@/lib/data/project/pieces';
import { listedPiece } from '@/lib/parts/cut-list';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import type { Feature, FinishedPiece } from '@/lib/drawing/shapes';
import { accept, andThen } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';

export type LayOut = (finished: FinishedPiece, selected: Feature) => void;

export type WorkAhead = {
  attachCanvas: (layOut: LayOut | null) => void;
  /** Solves, checks and labels an edit that is about to be made. Nothing is stored or shown. */
  expect: (edit: PieceEdit, selectedAfter: Feature) => void;
  /** The same edit, which takes over that work if it gives the very piece that was expected. */
  reusing: (edit: PieceEdit) => PieceEdit;
};

/** The moment between the last digit and Next is time enough for most of what Next has to do. */
export function useWorkAhead(piece: Piece): WorkAhead {
  const dispatch = useAppDispatch();
  const layOut = useRef<LayOut>(null);
  const expected = useRef<Piece>(undefined);
  return {
    attachCanvas: (handle) => {
      layOut.current = handle;
    },
    expect: (edit, selectedAfter) => {
      const edited = edit(piece, () => 'expected');
      const project = andThen(edited, (changed) => dispatch(foreseePiece(changed)));
      const finished = project.ok ? listedPiece(project.value, piece.id) : undefined;
      expected.current = finished?.piece;
      if (finished) layOut.current?.(finished, selectedAfter);
    },
    reusing: (edit) => (before, newId) =>
      andThen(edit(before, newId), (edited) => {
        const ready = expected.current;
        return accept(ready && edited !== before && equal(edited, ready) ? ready : edited);
      }),
  };
}
