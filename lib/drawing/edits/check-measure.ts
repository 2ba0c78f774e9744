import type { Source } from '@/lib/model/fields';
import { accept, andThen, refuse } from '@/lib/model/outcome';
import { checkLength } from '@/lib/units/length';

import { composeEdits, type PieceEdit } from './change';
import { measureDiagonal } from './measure';

export const measureCheck =
  (a: string, b: string, mm: number, source: Source = 'manual'): PieceEdit =>
  (piece) =>
    piece.segments.filter(({ id }) => id === a || id === b).length === 2
      ? andThen(checkLength(mm), (measuredMm) =>
          accept({ ...piece, checkMeasure: { cornerIds: [a, b], measuredMm, source } }),
        )
      : refuse('A check measure needs two different corners.');

export const removeCheck: PieceEdit = (piece) => accept({ ...piece, checkMeasure: undefined });

export const takeCheckAsDiagonal: PieceEdit = (piece, newId) => {
  if (!piece.checkMeasure) return accept(piece);
  const { cornerIds, measuredMm, source } = piece.checkMeasure;
  return composeEdits(removeCheck, measureDiagonal(...cornerIds, measuredMm, source))(piece, newId);
};
