import { TOLERANCE } from '@/constants/limits';
import { notchedOutline } from '@/lib/drawing/notches/notched-outline';
import { isInsideCorner, stationAt } from '@/lib/drawing/station';
import { pieceSchema, type Piece } from '@/lib/model/piece';
import { cutPiece } from '@/lib/parts/cut-piece';

/** No seam depends on the stone. */
const ANY_STONE = { thicknessMm: 20 };
const REACH_MM = TOLERANCE.seamSnapMm + TOLERANCE.touchMm;

/** The piece with one seam stored at the inside corner that format 1 cut it at, if there was one. */
function withSeamAtItsCorner(piece: Piece, index: number): Piece {
  const seam = piece.seams[index];
  const { edges, references: sides } = notchedOutline(piece);
  for (const { from } of edges.filter(isInsideCorner)) {
    const moved = { ...seam, alongMm: stationAt(sides, seam, from).alongMm };
    const tried = { ...piece, seams: piece.seams.map((each) => (each === seam ? moved : each)) };
    const placed = cutPiece(tried, ANY_STONE).seams.find((each) => each.seam === moved);
    if (!placed?.corner) continue;
    const ends = [moved.alongMm, stationAt(sides, seam, placed.from).alongMm];
    if (seam.alongMm >= Math.min(...ends) - REACH_MM && seam.alongMm <= Math.max(...ends) + REACH_MM)
      return Math.abs(seam.alongMm - moved.alongMm) > REACH_MM ? tried : piece;
  }
  return piece;
}

/** In format 1 a seam snapped from anywhere between an inside corner as measured and as finished. */
export const migrateSeams = (project: Record<string, unknown>): Record<string, unknown> => ({
  ...project,
  pieces: (project.pieces as Piece[]).map((piece) =>
    piece.seams.length > 0 &&
    notchedOutline(piece).edges.some(({ segment }) => segment.allowanceMm || segment.cornerTreatment)
      ? piece.seams.reduce((each, _, index) => withSeamAtItsCorner(each, index), pieceSchema.parse(piece))
      : piece,
  ),
});
