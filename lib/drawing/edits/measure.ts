import { LIMITS } from '@/constants/limits';
import { chordOf } from '@/lib/geometry/span';
import type { Source } from '@/lib/model/fields';
import { accept, andThen, refuse } from '@/lib/model/outcome';
import type { Diagonal, Piece } from '@/lib/model/piece';
import { checkCornerAngle } from '@/lib/units/angle';
import { checkLength, writeMm } from '@/lib/units/length';

import { solveOutline } from '../solve/solve-outline';
import { ANGLE_UNMEASURED, onSide, patchSide, UNMEASURED, type PieceEdit } from './change';

const NO_CORNER = refuse('Only a corner between two sides has an angle.');

export const measureSide = (sideId: string, mm: number, source: Source = 'manual'): PieceEdit =>
  onSide(sideId, (piece, side) =>
    andThen(checkLength(mm), (measuredMm) => patchSide(piece, side, { measuredMm, source })),
  );

/** Takes the derived length, as it is shown, for a measured one. */
export const confirmSide = (sideId: string): PieceEdit =>
  onSide(sideId, (piece, side, newId) => measureSide(sideId, Number(writeMm(chordOf(side))))(piece, newId));

export const clearSide = (sideId: string): PieceEdit =>
  onSide(sideId, (piece, side) => patchSide(piece, side, { ...UNMEASURED, twinId: side.segment.twinId }));

export const measureAngle = (cornerId: string, typed: number): PieceEdit =>
  onSide(cornerId, (piece, side) => {
    if (side.cornerDeg === undefined) return NO_CORNER;
    // A protractor held into an inside corner reads the air, not the stone.
    const readInAir = piece.closed && side.cornerDeg > 225 && typed < 135;
    return andThen(checkCornerAngle(typed), (degrees) =>
      patchSide(piece, side, {
        ...ANGLE_UNMEASURED,
        cornerAngle: { degrees: readInAir ? 360 - degrees : degrees },
      }),
    );
  });

export const measureAngleByLegs = (cornerId: string, legsMm: [number, number], acrossMm: number): PieceEdit =>
  onSide(cornerId, (piece, side) => {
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

/** Any corner may have been known only through a measurement that is being cleared. */
const withCornersInDoubt = (piece: Piece): Piece => ({
  ...piece,
  segments: piece.segments.map((each) => ({ ...each, cornerConfirmedDeg: undefined })),
});

export const clearAngle = (cornerId: string): PieceEdit =>
  onSide(cornerId, (piece, side) => patchSide(withCornersInDoubt(piece), side, ANGLE_UNMEASURED));

/** Accepts a corner that was moved far or is a guess, for as long as it stays at this angle. */
export const confirmCorner = (cornerId: string): PieceEdit =>
  onSide(cornerId, (piece, side) => patchSide(piece, side, { cornerConfirmedDeg: side.cornerDeg }));

export const diagonalBetween = (piece: Piece, a: string, b: string): Diagonal | undefined =>
  piece.diagonals.find(
    ({ cornerIds, overall }) => !overall && cornerIds.includes(a) && cornerIds.includes(b),
  );

/** The side that joins two corners, if they are neighbours. */
export function sideBetween({ segments, closed }: Piece, a: string, b: string): string | undefined {
  const nextOf = (index: number): string | undefined =>
    (segments[index + 1] ?? (closed ? segments[0] : undefined))?.id;
  return segments.find(
    ({ id }, index) => (id === a && nextOf(index) === b) || (id === b && nextOf(index) === a),
  )?.id;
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
    if (piece.diagonals.filter(({ overall }) => !overall).length >= LIMITS.diagonalsPerPiece) {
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
      ...withCornersInDoubt(piece),
      diagonals: piece.diagonals.filter(({ id }) => id !== diagonalId),
    });
