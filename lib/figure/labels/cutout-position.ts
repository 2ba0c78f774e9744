import { centreOffset } from '@/lib/drawing/place-cutouts';
import type { CutSide, PlacedCutout } from '@/lib/drawing/shapes';
import { baseOf, type Reference } from '@/lib/drawing/station';
import { around } from '@/lib/geometry/loop';
import { advance, dot, minus, towards, type Point } from '@/lib/geometry/point';
import { chordOf, fractionAt, line, pointAt, type Span } from '@/lib/geometry/span';
import type { CutPiece } from '@/lib/parts/cut-piece';

/** `run` lies between the corner that is counted from and `foot`, in the side's direction. */
type Along = { run: Span; mm: number; foot: Point };

/** Where a point lies along the chord of a side, measured or finished, from the station's own end. */
export function stationOn(side: Span, { fromEnd }: Reference, point: Point): Along {
  const fromStart = fractionAt(line(side.from, side.to), point) * chordOf(side);
  const foot = advance(side.from, towards(side.from, side.to), fromStart);
  const mm = fromEnd ? chordOf(side) - fromStart : fromStart;
  const run = fromEnd ? line(foot, side.to) : line(side.from, foot);
  return { run: mm < 0 ? line(run.to, run.from) : run, mm, foot };
}

/** From a side's chord to a cut-out's near edge, or to a hole's centre. The run keeps off a square sink's centre line. */
export function setbackFrom(
  side: Span,
  { cutout, centre, along, inward }: PlacedCutout,
): { run: Span; mm: number } {
  const near = advance(centre, inward, -centreOffset(cutout));
  const mm = dot(minus(near, side.from), inward);
  const aside = advance(near, along, cutout.kind === 'hole' || cutout.oval ? 0 : cutout.widthMm / 4);
  return { run: line(advance(aside, inward, -mm), aside), mm };
}

/** A finished side that distances are taken along on paper, with the names of its first and last corner. */
export type Datum = CutSide & { corners: [string, string]; edges: CutSide[] };

/** The whole of a station's side as it is cut: across its notches, or along the chord of an arc that was split. */
export function datumOf({ sides, notched }: CutPiece, station: Reference): Datum {
  const { sideIds } = baseOf(notched.references, station);
  const edges = sideIds.flatMap((id) =>
    sides.filter(
      ({ solved }) => solved.segment.id === id || (solved.stretch && solved.whole?.segment.id === id),
    ),
  );
  const [first, last] = [edges[0], edges[edges.length - 1]];
  // Stretches may have different allowances, so their ends need not be in line.
  const to = last.solved.stretch ? pointAt(first, fractionAt(first, last.to)) : last.to;
  const after = around(sides, sides.indexOf(last), 1);
  return { ...first, to, edges, corners: [first.solved.cornerName, after.solved.cornerName] };
}
