import { LIMITS, TOLERANCE } from '@/constants/limits';
import { chordOf } from '@/lib/geometry/span';
import type { Source } from '@/lib/model/fields';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Diagonal, Piece } from '@/lib/model/piece';
import { checkCornerAngle } from '@/lib/units/angle';
import { checkLength, writeMm } from '@/lib/units/length';

import { drawnBetween, drawnDegrees } from '../drawn';
import { solveOutline } from '../solve/solve-outline';
import { isInsideCorner } from '../station';
import { ANGLE_UNMEASURED, onOutline, patchSide, UNMEASURED, type PieceEdit } from './change';
import { isNotchedCorner } from './notches';

const NO_CORNER = refuse('Only a corner between two sides has an angle.');

export const measureSide = (sideId: string, mm: number, source: Source = 'manual'): PieceEdit =>
  onOutline(sideId, (piece, side) =>
    andThen(checkLength(mm), (measuredMm) => patchSide(piece, side, { measuredMm, source })),
  );

/** Takes the derived length, as it is shown, for a measured one. */
export const confirmSide = (sideId: string): PieceEdit =>
  onOutline(sideId, (piece, side, newId) =>
    side.segment.measuredMm
      ? accept(piece)
      : measureSide(sideId, Number(writeMm(chordOf(side))))(piece, newId),
  );

export const clearSide = (sideId: string): PieceEdit =>
  onOutline(sideId, (piece, side) => patchSide(piece, side, UNMEASURED));

/** Without a figure, the depth is derived again. */
export const measureRunDepth = (sideId: string, mm?: number): PieceEdit =>
  onOutline(sideId, (piece, side) => {
    const checked = mm === undefined ? undefined : checkLength(mm);
    return checked?.ok === false ? checked : patchSide(piece, side, { runDepthMm: mm });
  });

export const measureAngle = (cornerId: string, typed: number): PieceEdit =>
  onOutline(cornerId, (piece, side) => {
    if (side.cornerDeg === undefined) return NO_CORNER;
    // A protractor held into an inside corner reads the air, not the stone.
    const inside =
      isInsideCorner(side) || drawnDegrees(piece)[side.segment.order] > 180 + TOLERANCE.freedCornerDeg;
    const readInAir = piece.closed && inside && typed < 180;
    return andThen(checkCornerAngle(typed), (degrees) =>
      patchSide(piece, side, {
        ...ANGLE_UNMEASURED,
        cornerAngle: { degrees: readInAir ? 360 - degrees : degrees },
      }),
    );
  });

export const measureAngleByLegs = (cornerId: string, legsMm: [number, number], acrossMm: number): PieceEdit =>
  onOutline(cornerId, (piece, side) => {
    if (side.cornerDeg === undefined) return NO_CORNER;
    const outOfRange = [...legsMm, acrossMm].map((mm) => checkLength(mm)).find(({ ok }) => !ok);
    if (outOfRange && !outOfRange.ok) return outOfRange;
    const [least, most] = [Math.abs(legsMm[0] - legsMm[1]), legsMm[0] + legsMm[1]];
    if (acrossMm <= least || acrossMm > most) {
      return refuse(
        `With those legs, the distance across must be between ${writeMm(least)} and ${writeMm(most)} mm.`,
      );
    }
    return patchSide(piece, side, {
      ...ANGLE_UNMEASURED,
      cornerAngle: { legsMm, acrossMm, reflex: side.cornerDeg > 180 },
    });
  });

/**
 * Any corner may have been known only through a measurement that is being cleared. So none stays confirmed, and those
 * whose skew a redrawing took in are drawn as they were before. The measurements that are left skew them again.
 */
function withCornersReset(piece: Piece): Piece {
  const asFirstDrawn = piece.segments.map((each) => ({
    ...each,
    measuredMm: undefined,
    cornerAngle: each.cornerDrawnDeg === undefined ? undefined : { degrees: each.cornerDrawnDeg },
  }));
  const { sides, closed } = solveOutline({ ...piece, segments: asFirstDrawn, diagonals: [], stretches: [] });
  const redrawn = closed === piece.closed && asFirstDrawn.some(({ cornerAngle }) => cornerAngle);
  const segments = piece.segments.map((each, at) => ({
    ...(redrawn ? drawnBetween(each, sides[at].from, sides[at].to) : each),
    cornerConfirmedDeg: undefined,
  }));
  return { ...piece, segments, confirmedGap: undefined };
}

export const clearAngle = (cornerId: string): PieceEdit =>
  onOutline(cornerId, (piece, side) => patchSide(withCornersReset(piece), side, ANGLE_UNMEASURED));

/** Accepts what freed corners have taken up, until the gap moves by 10 mm or, for a corner, it moves by 0.3°. */
export const confirmFreeing: PieceEdit = (piece) => {
  const { sides, freeing } = solveOutline(piece);
  const segments = sides.map(({ segment, cornerDeg }) =>
    freeing?.movedIds.includes(segment.id) ? { ...segment, cornerConfirmedDeg: cornerDeg } : segment,
  );
  return accept({ ...piece, segments, confirmedGap: freeing?.gap });
};

/** Accepts a corner that is a guess, for as long as it stays at this angle. */
export const confirmCorner = (cornerId: string): PieceEdit =>
  onOutline(cornerId, (piece, side) => patchSide(piece, side, { cornerConfirmedDeg: side.cornerDeg }));

export const diagonalBetween = (piece: Piece, a: string, b: string): Diagonal | undefined =>
  piece.diagonals.find(({ cornerIds }) => cornerIds.includes(a) && cornerIds.includes(b));

/** The side that joins two corners, if they are neighbours. */
export function sideBetween({ segments, closed }: Piece, a: string, b: string): string | undefined {
  const nextOf = (index: number): string | undefined =>
    (segments[index + 1] ?? (closed ? segments[0] : undefined))?.id;
  return segments.find(
    ({ id }, index) => (id === a && nextOf(index) === b) || (id === b && nextOf(index) === a),
  )?.id;
}

export function tapeReaches(piece: Piece, cornerId: string): Outcome<void> {
  if (isNotchedCorner(piece, cornerId))
    return refuse('A notch has taken that corner away, so no diagonal can run to it.');
  return piece.segments.some(({ id }) => id === cornerId)
    ? accept(undefined)
    : refuse('To measure a diagonal to a notch, make it into ordinary sides first.');
}

export const measureDiagonal =
  (a: string, b: string, mm: number, source: Source = 'manual'): PieceEdit =>
  (piece, newId) => {
    const corners = solveOutline(piece).sides.filter(({ segment }) => segment.id === a || segment.id === b);
    if (corners.length !== 2) return refuse('A diagonal needs two different corners.');
    const sideId = sideBetween(piece, a, b);
    if (sideId) return measureSide(sideId, mm, source)(piece, newId);
    const earlier = diagonalBetween(piece, a, b);
    if (earlier) return remeasureDiagonal(earlier.id, mm, source)(piece, newId);
    const refusal = [a, b].map((id) => tapeReaches(piece, id)).find((reached) => !reached.ok);
    if (refusal) return refusal;
    if (piece.diagonals.length >= LIMITS.diagonalsPerPiece) {
      return refuse(`A piece can have up to ${LIMITS.diagonalsPerPiece} diagonals.`);
    }
    return andThen(checkLength(mm), (measuredMm) =>
      accept({
        ...piece,
        diagonals: [...piece.diagonals, { id: newId(), cornerIds: [a, b], measuredMm, source }],
      }),
    );
  };

export const remeasureDiagonal =
  (diagonalId: string, mm: number, source: Source): PieceEdit =>
  (piece) =>
    andThen(checkLength(mm), (measuredMm) =>
      accept({
        ...piece,
        diagonals: piece.diagonals.map((each) =>
          each.id === diagonalId ? { ...each, measuredMm, source } : each,
        ),
      }),
    );

export const removeDiagonal =
  (diagonalId: string): PieceEdit =>
  (piece) =>
    accept({
      ...withCornersReset(piece),
      diagonals: piece.diagonals.filter(({ id }) => id !== diagonalId),
    });
