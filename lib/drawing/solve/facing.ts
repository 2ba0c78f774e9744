import { TOLERANCE } from '@/constants/limits';
import { sum } from '@/lib/geometry/loop';
import { cross, dot, minus, towards } from '@/lib/geometry/point';
import { chordOf, type Span } from '@/lib/geometry/span';

import { nearlyParallel } from './traverse';

export type Facing = { other: number; weight: number };

type Stretch = [from: number, to: number];

const without = (stretches: Stretch[], [from, to]: Stretch): Stretch[] =>
  stretches
    .flatMap(([a, b]): Stretch[] => [
      [a, Math.min(b, from)],
      [Math.max(a, to), b],
    ])
    .filter(([a, b]) => b > a);

/** For each side, those that face it across the stone, weighted by overlap ÷ distance. Nearer ones hide farther ones. */
export function facingSides(spans: Span[], winding: 1 | -1): Facing[][] {
  const directions = spans.map(({ from, to }) => towards(from, to));
  return spans.map((span, index) => {
    const along = directions[index];
    const length = chordOf(span);
    const opposite: { other: number; across: number; stretch: Stretch }[] = [];
    directions.forEach((direction, other) => {
      if (direction.x * along.x + direction.y * along.y > 0 || !nearlyParallel(along, direction)) return;
      const [near, far] = [minus(spans[other].to, span.from), minus(spans[other].from, span.from)];
      const stretch: Stretch = [dot(near, along), dot(far, along)];
      const across = (winding * (cross(along, near) + cross(along, far))) / 2;
      if (across > TOLERANCE.touchMm && stretch[1] > 0 && stretch[0] < length)
        opposite.push({ other, across, stretch });
    });

    let open: Stretch[] = [[0, length]];
    const found: Facing[] = [];
    for (const { other, across, stretch } of opposite.sort((a, b) => a.across - b.across)) {
      const overlap = sum(open, ([a, b]) => Math.max(0, Math.min(b, stretch[1]) - Math.max(a, stretch[0])));
      if (overlap <= TOLERANCE.touchMm) continue;
      found.push({ other, weight: overlap / across });
      open = without(open, stretch);
    }
    return found.sort((a, b) => a.other - b.other);
  });
}
