import type { Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import { cutPiece } from '@/lib/parts/cut-piece';

/** Confirming a size, or taking the same length again by laser, changes nothing that is cut. */
const textOf = (record: object): string =>
  JSON.stringify(
    Object.entries(record)
      .filter(([key, value]) => value !== undefined && key !== 'sized' && key !== 'source')
      .sort(([a], [b]) => (a < b ? -1 : 1)),
  );

const sameRecords = (a: object[], b: object[]): boolean =>
  a.length === b.length &&
  a.every((record, index) => record === b[index] || textOf(record) === textOf(b[index]));

const sameShape = (a: Piece, b: Piece): boolean =>
  a === b ||
  (a.id === b.id &&
    (['segments', 'diagonals', 'cutouts', 'seams'] as const).every((list) => sameRecords(a[list], b[list])));

const sameDrawing = (a: Project, b: Project): boolean =>
  a.thicknessMm === b.thicknessMm &&
  a.material === b.material &&
  a.pieces.length === b.pieces.length &&
  a.pieces.every((piece, index) => sameShape(piece, b.pieces[index]));

/** A drawing change makes the quote stale and takes the status back. Nothing else lowers it. */
export function applyStatusRule(before: Project, after: Project): Project {
  if (sameDrawing(before, after)) return after;
  const allClosed =
    after.pieces.length > 0 && after.pieces.every((piece) => cutPiece(piece, after).outline.closed);
  return {
    ...after,
    status: allClosed ? 'measured' : 'draft',
    drawingRevision: before.drawingRevision + 1,
    quote: after.quote && { ...after.quote, stale: true },
  };
}
