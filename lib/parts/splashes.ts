import { LIMITS, TOLERANCE } from '@/constants/limits';
import { around } from '@/lib/geometry/loop';
import { cross, dot, toRadians } from '@/lib/geometry/point';
import { directionAt, lengthOf } from '@/lib/geometry/span';

import type { CutEdge, SolvedSide, Splash } from '@/lib/drawing/shapes';
import { sideById } from '@/lib/drawing/station';

/** Two walls that close in on the stone, so that one splash would run into the other. Round a pillar they do not. */
function meetInWallCorner(before: CutEdge, after: CutEdge): boolean {
  if (before.finish !== 'backsplash' || after.finish !== 'backsplash') return false;
  const [into, onward] = [directionAt(before, 1), directionAt(after, 0)];
  return Math.atan2(cross(into, onward), dot(into, onward)) > toRadians(TOLERANCE.parallelDeg);
}

/** A splash for each splash side of the whole finished loop, in the order of the sides. */
export function splashesOf(edges: CutEdge[], sides: SolvedSide[], thicknessMm: number): Splash[] {
  const orderOf = ({ origin }: CutEdge): number => sideById(sides, origin.id).segment.order;
  const yieldsTo = (edge: CutEdge, other: CutEdge): boolean => {
    const shorterBy = lengthOf(other) - lengthOf(edge);
    return Math.abs(shorterBy) > TOLERANCE.touchMm ? shorterBy > 0 : orderOf(edge) > orderOf(other);
  };
  return edges
    .flatMap((edge, index): Splash[] => {
      if (edge.finish !== 'backsplash') return [];
      const [before, after] = [around(edges, index, -1), around(edges, index, 1)];
      const butts =
        Number(meetInWallCorner(before, edge) && yieldsTo(edge, before)) +
        Number(meetInWallCorner(edge, after) && yieldsTo(edge, after));
      const side = sideById(sides, edge.origin.id);
      const lengthMm = lengthOf(edge) - butts * thicknessMm;
      // A step no deeper than the stone is covered by its neighbour's end.
      if (lengthMm < LIMITS.minLengthMm) return [];
      return [
        {
          key: `splash:${side.segment.id}`,
          side,
          edge,
          lengthMm,
          heightMm: side.segment.backsplashHeightMm ?? 0,
        },
      ];
    })
    .sort((a, b) => a.side.segment.order - b.side.segment.order);
}
