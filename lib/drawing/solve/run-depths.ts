import { LIMITS, TOLERANCE } from '@/constants/limits';
import { around } from '@/lib/geometry/loop';
import { cross, dot, midpoint, minus, toRadians, towards } from '@/lib/geometry/point';

import { pointsOf, type Readings, type Traverse } from './traverse';

const MOST_ROUNDS = 6;

/** Whether a side lies between two inside corners, as the front of a U's back run does. No side gives that run's depth. */
export const isRunFront = ({ turns }: Traverse, side: number, winding: 1 | -1): boolean =>
  [turns[side], around(turns, side, 1)].every((turn) => -winding * turn > toRadians(TOLERANCE.parallelDeg));

/** Square from the middle of a side, across the stone, to the outline. */
export function depthBehind(traverse: Traverse, side: number, winding: 1 | -1): number {
  const points = pointsOf(traverse);
  const [middle, along] = [midpoint(points[side], points[side + 1]), towards(points[side], points[side + 1])];
  const seen = points
    .map((point) => minus(point, middle))
    .map((to) => ({ x: dot(along, to), y: winding * cross(along, to) }));
  const crossings = seen.slice(1).flatMap((to, other) => {
    const from = seen[other];
    if (other === side || from.x === to.x || from.x * to.x > 0) return [];
    return from.y + ((to.y - from.y) * from.x) / (from.x - to.x);
  });
  return Math.min(...crossings.filter((mm) => mm > 0));
}

/** Moves a side in parallel, out of the stone. Its neighbours shorten to meet it. */
function deepened(drawn: Traverse, side: number, mm: number): Traverse {
  const [lengths, count] = [[...drawn.lengths], drawn.lengths.length];
  const after = (side + 1) % count;
  lengths[(side + count - 1) % count] -= mm / Math.abs(Math.sin(drawn.turns[side]));
  lengths[after] -= mm / Math.abs(Math.sin(drawn.turns[after]));
  return { ...drawn, lengths };
}

/**
 * Lengths keep the depths that were drawn, so a measured depth is met by drawing its front elsewhere. Where the
 * lengths leave it no say, the drawing stays, and the audit compares the two.
 */
export function drawnToDepths(
  drawn: Traverse,
  depths: (number | undefined)[],
  winding: 1 | -1,
  solve: (drawn: Traverse) => Traverse,
): Traverse {
  return depths.reduce((start: Traverse, mm, side) => {
    if (mm === undefined) return start;
    const missOf = (tried: Traverse): number => mm - depthBehind(solve(tried), side, winding);
    let [closest, miss] = [start, missOf(start)];
    for (let round = 0; round < MOST_ROUNDS && Number.isFinite(miss) && Math.abs(miss) > 1e-6; round++) {
      const tried = deepened(closest, side, miss);
      const left = Math.min(...tried.lengths) >= LIMITS.minLengthMm ? missOf(tried) : Infinity;
      if (!(Math.abs(left) < Math.abs(miss) / 2)) break;
      [closest, miss] = [tried, left];
    }
    return closest;
  }, drawn);
}

/** A depth says as much as the length of one of its front's neighbours, so that one is no guess. */
export function withDepthsAsLengths(
  readings: Readings,
  depths: (number | undefined)[],
  held: Traverse,
): Readings {
  const [lengths, count] = [[...readings.lengths], depths.length];
  depths.forEach((mm, side) => {
    const neighbours = [(side + count - 1) % count, (side + 1) % count];
    if (mm && neighbours.every((each) => lengths[each] === undefined))
      lengths[neighbours[0]] = held.lengths[neighbours[0]];
  });
  return { ...readings, lengths };
}
