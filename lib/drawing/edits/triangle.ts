import { advance, rotate, toRadians, towards } from '@/lib/geometry/point';
import { accept, refuse } from '@/lib/model/outcome';

import { degreesOf, drawnBetween, withSegments } from '../drawn';
import type { PieceEdit } from './change';
import { solveOutline } from '../solve/solve-outline';

/** Three sides fix a triangle, so it is drawn again with the corners that they give. */
export const fitTriangle: PieceEdit = (piece) => {
  const { sides, winding } = solveOutline(piece);
  const [a, b, c] = piece.segments.map(({ measuredMm }) => measuredMm);
  if (sides.length !== 3 || !a || !b || !c) return refuse('Measure all three sides first.');
  if (2 * Math.max(a, b, c) >= a + b + c)
    return refuse('No triangle has these sides: one is as long as the other two.');
  const [start, way] = [sides[0].from, towards(sides[0].from, sides[0].to)];
  const atStart = toRadians(degreesOf({ legsMm: [a, c], acrossMm: b, reflex: false }));
  const points = [start, advance(start, way, a), advance(start, rotate(way, winding * atStart), c), start];
  return accept(
    withSegments(
      piece,
      piece.segments.map((each, at) => drawnBetween(each, points[at], points[at + 1])),
    ),
  );
};
