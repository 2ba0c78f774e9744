import { LIMITS, TOLERANCE } from '@/constants/limits';
import type { CutEdge, SolvedSide } from '@/lib/drawing/shapes';
import { sideById } from '@/lib/drawing/station';
import { around, rectangleOf } from '@/lib/geometry/loop';
import { cross, dot, toRadians } from '@/lib/geometry/point';
import { directionAt, lengthOf } from '@/lib/geometry/span';

import { outlined, type PartShape } from './part';
import type { Stone } from './stone';

/** Two walls that close in on the stone, so that one splash would run into the other. Round a pillar they do not. */
function meetInWallCorner(before: CutEdge, after: CutEdge): boolean {
  if (before.finish !== 'backsplash' || after.finish !== 'backsplash') return false;
  const [into, onward] = [directionAt(before, 1), directionAt(after, 0)];
  return Math.atan2(cross(into, onward), dot(into, onward)) > toRadians(TOLERANCE.parallelDeg);
}

/** A splash for each splash side of the whole finished loop, in the order of the sides. */
export function splashParts(edges: CutEdge[], sides: SolvedSide[], stone: Stone): PartShape[] {
  const orderOf = ({ origin }: CutEdge): number => sideById(sides, origin.id).segment.order;
  const yieldsTo = (edge: CutEdge, other: CutEdge): boolean => {
    const shorterBy = lengthOf(other) - lengthOf(edge);
    return Math.abs(shorterBy) > TOLERANCE.touchMm ? shorterBy > 0 : orderOf(edge) > orderOf(other);
  };
  return edges
    .flatMap((edge, index): PartShape[] => {
      if (edge.finish !== 'backsplash') return [];
      const [before, after] = [around(edges, index, -1), around(edges, index, 1)];
      const butts =
        Number(meetInWallCorner(before, edge) && yieldsTo(edge, before)) +
        Number(meetInWallCorner(edge, after) && yieldsTo(edge, after));
      const side = sideById(sides, edge.origin.id);
      const lengthMm = lengthOf(edge) - butts * stone.thicknessMm;
      // A step no deeper than the stone is covered by its neighbour's end.
      if (lengthMm < LIMITS.minLengthMm) return [];
      const { id, backsplashHeightMm = 0 } = side.segment;
      const strip = rectangleOf(lengthMm, backsplashHeightMm).map((span): CutEdge => ({
        ...edge,
        ...span,
        finish: 'plain',
      }));
      const named = { key: `splash:${id}`, name: `splash ${side.letter}`, role: 'splash' } as const;
      return [{ ...named, stone, side, run: edge, ...outlined(strip) }];
    })
    .sort((a, b) => orderOf(a.edges[0]) - orderOf(b.edges[0]));
}
