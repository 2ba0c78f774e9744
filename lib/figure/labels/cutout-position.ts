import { centreOffset } from '@/lib/drawing/place-cutouts';
import type { PlacedCutout } from '@/lib/drawing/shapes';
import { advance, dot, minus, towards, type Point } from '@/lib/geometry/point';
import { chordOf, fractionAt, line, type Span } from '@/lib/geometry/span';
import type { Station } from '@/lib/model/piece';
import type { CutPiece } from '@/lib/parts/cut-piece';

/** `run` lies between the corner that is counted from and `foot`, in the side's direction. */
type Along = { run: Span; mm: number; foot: Point };

/** Where a point lies along the chord of a side, measured or finished, from the station's own end. */
export function stationOn(side: Span, { fromEnd }: Station, point: Point): Along {
  const fromStart = fractionAt(line(side.from, side.to), point) * chordOf(side);
  const foot = advance(side.from, towards(side.from, side.to), fromStart);
  const mm = fromEnd ? chordOf(side) - fromStart : fromStart;
  const run = fromEnd ? line(foot, side.to) : line(side.from, foot);
  return { run: mm < 0 ? line(run.to, run.from) : run, mm, foot };
}

/** From a side's chord to a cut-out's near edge, or to a hole's centre. The run keeps off a sink's centre line. */
export function setbackFrom(
  side: Span,
  { cutout, centre, along, inward }: PlacedCutout,
): { run: Span; mm: number } {
  const near = advance(centre, inward, -centreOffset(cutout));
  const mm = dot(minus(near, side.from), inward);
  const aside = advance(near, along, cutout.kind === 'hole' ? 0 : cutout.widthMm / 4);
  return { run: line(advance(aside, inward, -mm), aside), mm };
}

export const sideIndexOf = ({ sides }: CutPiece, { sideId }: Station): number =>
  sides.findIndex(({ solved }) => solved.segment.id === sideId);
