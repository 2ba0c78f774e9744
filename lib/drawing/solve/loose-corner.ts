import { TOLERANCE } from '@/constants/limits';
import { toDegrees } from '@/lib/geometry/point';
import type { Piece, Segment } from '@/lib/model/piece';

import { drawnSpans, isSquare } from '../drawn';
import { conditionsAt, fixedBy } from './conditions';
import { traverseOf, type Readings, type Stages, type Traverse } from './traverse';

/** A corner that was moved by less than the first is taken as drawn, and by less than the second is not worth a word. */
const [UNMOVED_DEG, MOVED_DEG] = [0.02, 0.1];

/** Either way round, since an outline that is still growing can change which side the stone is on. */
const isConfirmed = ({ cornerConfirmedDeg = Infinity }: Segment, turn: number): boolean =>
  Math.abs(Math.abs(180 - cornerConfirmedDeg) - Math.abs(toDegrees(turn))) <= TOLERANCE.angleMissDeg;

const isMeant = (segment: Segment, turn: number): boolean =>
  segment.cornerAngle !== undefined || isConfirmed(segment, turn);

/** Whether a corner got its drawn angle from a finger, so that moving it is no sign of a typo. */
export function isSketched({ regular, segments }: Piece, at: number, drawnTurn: number): boolean {
  const segment = segments[at];
  return (
    !regular &&
    segment.cornerDrawnDeg === undefined &&
    !isSquare(toDegrees(drawnTurn)) &&
    !isConfirmed(segment, drawnTurn)
  );
}

/** The places of the corners that are out of square as drawn, at an angle that nobody has given. */
export function cornersByEye(piece: Piece, drawn?: Traverse): number[] {
  if (!piece.closed || piece.regular || piece.segments.length < 3) return [];
  const { turns } = drawn ?? traverseOf(drawnSpans(piece));
  return [...turns.keys()].filter(
    (at) => !isSquare(toDegrees(turns[at])) && !isMeant(piece.segments[at], turns[at]),
  );
}

/**
 * A corner whose angle no measurement fixes: it was drawn by eye, or took a share of what too few diagonals asked
 * for. Of several, the one that is farthest from square.
 */
export function looseCorner(
  piece: Piece,
  { drawn, held, solved }: Stages,
  readings: Readings,
): number | undefined {
  const byEye = cornersByEye(piece, drawn);
  const unsureBy = solved.turns.map((turn, at) => {
    if (byEye.includes(at)) return Infinity;
    return isMeant(piece.segments[at], turn) ? 0 : Math.abs(toDegrees(turn - held.turns[at]));
  });
  const skew = (at: number): number => Math.abs(Math.sin(2 * solved.turns[at]));
  const suspects = [...unsureBy.keys()]
    .filter((at) => unsureBy[at] > MOVED_DEG)
    .sort((a, b) => skew(b) - skew(a));
  if (suspects.length === 0) return undefined;
  const conditions = conditionsAt(solved, readings);
  for (const { slopes } of conditions)
    for (let at = 0; at < unsureBy.length; at++) if (unsureBy[at] <= UNMOVED_DEG) slopes[at] = 0;
  const isFixed = fixedBy(conditions);
  return suspects.find((at) => !isFixed(at));
}
