import type { CutPiece } from '@/lib/parts/cut-piece';
import { quantityOf, takeOff, type TakeOffRow } from '@/lib/parts/take-off';

import type { DrawnKind } from './kinds';

const rowsOf = (pieces: readonly CutPiece[], kind: DrawnKind): TakeOffRow[] =>
  takeOff(pieces.flatMap(({ parts, faults }) => (faults.length > 0 ? [] : parts))).filter(
    (row) => row.kind === kind,
  );

export const drawnQuantity = (pieces: readonly CutPiece[], kind: DrawnKind): string =>
  quantityOf(rowsOf(pieces, kind));

export type QuantitySource = { pieceId: string; name: string; quantity: string; terms: string };

/** Where a quantity comes from, piece by piece. */
export const sourcesOf = (pieces: readonly CutPiece[], kind: DrawnKind): QuantitySource[] =>
  pieces.flatMap((cut) => {
    const rows = rowsOf([cut], kind);
    const terms = rows
      .flatMap(({ sources }) => sources.flatMap((source) => source.terms))
      .map(({ label }) => label())
      .join(' + ');
    return terms ? { pieceId: cut.piece.id, name: cut.piece.name, quantity: quantityOf(rows), terms } : [];
  });
