import { finishPiece } from '@/lib/drawing/finish';
import type { Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';

const shapeOf = ({ segments, diagonals, cutouts, seams }: Piece): string =>
  JSON.stringify([segments, diagonals, cutouts, seams], (key, value: unknown) =>
    key === 'sized' || key === 'source' ? undefined : value,
  );

const sameShape = (a: Piece, b: Piece): boolean => a === b || (a.id === b.id && shapeOf(a) === shapeOf(b));

const sameDrawing = (a: Project, b: Project): boolean =>
  a.thicknessMm === b.thicknessMm &&
  a.material === b.material &&
  a.pieces.length === b.pieces.length &&
  a.pieces.every((piece, index) => sameShape(piece, b.pieces[index]));

/** A drawing change makes the quote stale and takes the status back. Nothing else lowers it. */
export function applyStatusRule(before: Project, after: Project): Project {
  if (sameDrawing(before, after)) return after;
  const allClosed =
    after.pieces.length > 0 &&
    after.pieces.every((piece) => finishPiece(piece, after.thicknessMm).outline.closed);
  return {
    ...after,
    status: allClosed ? 'measured' : 'draft',
    drawingRevision: before.drawingRevision + 1,
    quote: after.quote && { ...after.quote, stale: true },
  };
}
