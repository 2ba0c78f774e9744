import type { PlacedCutout } from '@/lib/drawing/shapes';
import { advance, dot, minus, towards, type Point } from '@/lib/geometry/point';
import { chordOf, line, type Span } from '@/lib/geometry/span';
import type { Station } from '@/lib/model/piece';

/** Where something lies along a side's chord. `run` goes from the corner that it is counted from, in the side's direction. */
export type Along = { run: Span; mm: number; foot: Point };

export function alongSide(side: Span, { fromEnd }: Station, point: Point): Along {
  const direction = towards(side.from, side.to);
  const fromStart = dot(minus(point, side.from), direction);
  const foot = advance(side.from, direction, fromStart);
  const mm = fromEnd ? chordOf(side) - fromStart : fromStart;
  const run = fromEnd ? line(foot, side.to) : line(side.from, foot);
  return { run: mm < 0 ? line(run.to, run.from) : run, mm, foot };
}

/** From a side's chord to a cut-out's near edge, or to a hole's centre. */
export function setbackFrom(side: Span, { cutout, centre, inward }: PlacedCutout): { run: Span; mm: number } {
  const near = advance(centre, inward, cutout.kind === 'hole' ? 0 : -cutout.depthMm / 2);
  const mm = dot(minus(near, side.from), inward);
  return { run: line(advance(near, inward, -mm), near), mm };
}
