import { LIMITS, TOLERANCE } from '@/constants/limits';
import { sum } from '@/lib/geometry/loop';
import { advance, cross, dot, minus, ORIGIN, towards, type Point } from '@/lib/geometry/point';
import { chordOf, type Span } from '@/lib/geometry/span';
import { accept, andThen, refuse } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';

import { drawnBetween, withSegments } from '../drawn';
import type { PieceEdit } from './change';
import { sidesAsShown } from './redraw';
import { solveOutline } from '../solve/solve-outline';
import { nearlyParallel } from '../solve/traverse';

const wayOf = ({ from, to }: Span): Point => towards(from, to);

/** The lengths, each changed by the least share of itself, at which these sides meet without turning. */
function lengthsThatMeet(sides: Span[], gap: Span): number[] | undefined {
  const pull = (axis: keyof Point): Point =>
    sides.reduce((total, side) => advance(total, wayOf(side), chordOf(side) * wayOf(side)[axis]), ORIGIN);
  const [byX, byY, wanted] = [pull('x'), pull('y'), minus(gap.to, gap.from)];
  const spread = cross(byX, byY);
  if (spread < TOLERANCE.touchMm * sum(sides, chordOf)) return undefined;
  const strain = { x: cross(wanted, byY) / spread, y: cross(byX, wanted) / spread };
  const lengths = sides.map((side) => chordOf(side) * (1 + dot(wayOf(side), strain)));
  return lengths.every((mm) => mm >= LIMITS.minLengthMm) ? lengths : undefined;
}

/**
 * How far a measured outline ends from its first corner, if a side drawn there would more likely hide a wrong number
 * than be a side: a sliver, or one in line with its neighbour.
 */
export function nearMissMm(piece: Piece): number | undefined {
  const { sides, gap } = solveOutline(piece);
  const last = sides.at(-1);
  if (piece.closed || !gap || sides.length < 3 || last?.segment.measuredMm === undefined) return undefined;
  const mm = chordOf(gap);
  const inLine = [sides[0], last].some((side) => !side.sweep && nearlyParallel(wayOf(side), wayOf(gap)));
  return mm > TOLERANCE.closingMm && (inLine || mm < TOLERANCE.sliverMm) && lengthsThatMeet(sides, gap)
    ? mm
    : undefined;
}

/** Draws the last side as ending on the first corner. Every measurement stays, so what they miss by shows as a gap. */
export const joinEnds: PieceEdit = (piece) =>
  andThen(sidesAsShown(piece), (shown) => {
    const { sides, gap } = solveOutline(piece);
    const lengths = gap && !piece.closed && sides.length >= 3 && lengthsThatMeet(sides, gap);
    if (!lengths) return refuse('These sides cannot meet. Draw another.');
    let end = sides[0].from;
    const segments = shown.map((segment, index) => {
      const from = end;
      end = advance(from, wayOf(sides[index]), lengths[index]);
      return drawnBetween(segment, from, end);
    });
    return accept(withSegments(piece, segments));
  });
