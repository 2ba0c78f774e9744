import type { Source } from '@/lib/model/fields';
import { accept, andThen, refuse } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import { checkLength } from '@/lib/units/length';

import { composeEdits, type PieceEdit } from './change';
import { diagonalBetween, measureDiagonal, sideBetween } from './measure';

/** A distance that is also a diagonal or a measured side has shaped the outline, so its agreeing says nothing. */
export function isSparePull(piece: Piece, a: string, b: string): boolean {
  const sideId = sideBetween(piece, a, b);
  return (
    !diagonalBetween(piece, a, b) && !piece.segments.some(({ id, measuredMm }) => id === sideId && measuredMm)
  );
}

const NOT_SPARE = refuse('That distance is already one of the measurements.');

export const measureCheck =
  (a: string, b: string, mm: number, source: Source = 'manual'): PieceEdit =>
  (piece) => {
    if (piece.segments.filter(({ id }) => id === a || id === b).length !== 2)
      return refuse('A check measure needs two different corners.');
    if (!isSparePull(piece, a, b)) return NOT_SPARE;
    return andThen(checkLength(mm), (measuredMm) =>
      accept({ ...piece, checkMeasure: { cornerIds: [a, b], measuredMm, source } }),
    );
  };

export const removeCheck: PieceEdit = (piece) => accept({ ...piece, checkMeasure: undefined });

export const takeCheckAsDiagonal: PieceEdit = (piece, newId) => {
  if (!piece.checkMeasure) return accept(piece);
  const { cornerIds, measuredMm, source } = piece.checkMeasure;
  if (!isSparePull(piece, ...cornerIds)) return NOT_SPARE;
  return composeEdits(removeCheck, measureDiagonal(...cornerIds, measuredMm, source))(piece, newId);
};
