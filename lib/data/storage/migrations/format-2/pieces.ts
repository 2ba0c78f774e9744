import { TOLERANCE } from '@/constants/limits';
import { drawnDegrees, isSquare } from '@/lib/drawing/drawn';
import { solveOutline } from '@/lib/drawing/solve/solve-outline';
import type { Piece } from '@/lib/model/piece';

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

export const migratePieces = (project: Record<string, unknown>): Record<string, unknown> => ({
  ...project,
  pieces: (project.pieces as OldPiece[]).map((old) =>
    withConfirmedGap(withDrawnAngles(withNotchRecords(old))),
  ),
});
