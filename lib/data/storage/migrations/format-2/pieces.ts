import { TOLERANCE } from '@/constants/limits';
import { drawnDegrees, isSquare } from '@/lib/drawing/drawn';
import { notchedOutline } from '@/lib/drawing/notches/notched-outline';
import { solveOutline } from '@/lib/drawing/solve/solve-outline';
import { isInsideCorner, stationAt } from '@/lib/drawing/station';
import type { Piece, Seam } from '@/lib/model/piece';

import { withNotchRecords } from './notches';
import type { OldPiece } from './old-lengths';

/** Format 1 did not say why a corner was drawn nearly square. A finger would have snapped it, so a measurement did. */
function withDrawnAngles(piece: Piece): Piece {
  const segments = drawnDegrees(piece).map((degrees, at) => {
    const square = 90 * Math.round(degrees / 90);
    const skewed =
      piece.closed && !isSquare(degrees) && Math.abs(degrees - square) <= TOLERANCE.freedCornerDeg;
    return skewed ? { ...piece.segments[at], cornerDrawnDeg: square } : piece.segments[at];
  });
  return { ...piece, segments };
}

/** A corner that was freed far and confirmed stays confirmed, and with it the gap that it took up. No other gap does. */
function withConfirmedGap(piece: Piece): Piece {
  if (!piece.segments.some(({ cornerConfirmedDeg }) => cornerConfirmedDeg)) return piece;
  const { sides, freeing } = solveOutline(piece);
  const confirmed = freeing?.heldDegrees.some((heldDeg, at) => {
    const { cornerDeg = heldDeg, segment } = sides[at];
    const off = (degrees = Infinity): number => Math.abs(cornerDeg - degrees);
    return (
      off(heldDeg) > TOLERANCE.freedCornerDeg && off(segment.cornerConfirmedDeg) <= TOLERANCE.angleMissDeg
    );
  });
  return confirmed ? { ...piece, confirmedGap: freeing?.gap } : piece;
}

/**
 * Format 1 stored no result to compare with, so every piece that could now come out otherwise is marked: one whose
 * corners give while it has notches, and one with a seam that is beside a corner of a notch but not on it.
 */
function withCaution(old: OldPiece, piece: Piece): Piece {
  if (!old.segments.some(({ followsId }) => followsId)) return piece;
  const { edges, references } = notchedOutline(piece);
  const besideNotch = (seam: Seam): boolean =>
    edges.some((edge) => {
      const offMm = Math.abs(stationAt(references, seam, edge.from).alongMm - seam.alongMm);
      const reachMm =
        TOLERANCE.seamSnapMm +
        Math.abs(edge.segment.allowanceMm ?? 0) +
        (edge.segment.cornerTreatment?.sizeMm ?? 0);
      return (
        edge.whole &&
        isInsideCorner(edge) &&
        offMm > TOLERANCE.touchMm &&
        offMm <= reachMm + TOLERANCE.touchMm
      );
    });
  const cornersGive = piece.diagonals.length > 0 || piece.segments.some(({ cornerAngle }) => cornerAngle);
  return cornersGive || piece.seams.some(besideNotch) ? { ...piece, mayHaveChanged: true } : piece;
}

export const migratePieces = (project: Record<string, unknown>): Record<string, unknown> => ({
  ...project,
  pieces: (project.pieces as OldPiece[]).map((old) =>
    withCaution(old, withConfirmedGap(withDrawnAngles(withNotchRecords(old)))),
  ),
});
