import { TOLERANCE } from '@/constants/limits';
import { around } from '@/lib/geometry/loop';
import { advance, bearing, cross, toRadians, unitAt, wrapAngle, type Point } from '@/lib/geometry/point';
import { chordOf, type Span } from '@/lib/geometry/span';
import type { Diagonal, Piece } from '@/lib/model/piece';

/** An outline as a surveyor walks it: a turn at each corner, then a length. The first side keeps its heading. */
export type Traverse = { start: Point; heading: number; turns: number[]; lengths: number[] };

/** What was measured, by position. Where nothing was, the entry is undefined. */
export type Readings = {
  closed: boolean;
  turns: (number | undefined)[];
  lengths: (number | undefined)[];
  diagonals: { from: number; to: number; mm: number }[];
};

/** As drawn; with lengths and angles entered and the other corners held; and after those were freed, if they were. */
export type Stages = Record<'drawn' | 'held' | 'solved', Traverse>;

export function diagonalReading(
  { segments }: Piece,
  { cornerIds, measuredMm }: Pick<Diagonal, 'cornerIds' | 'measuredMm'>,
): Readings['diagonals'][number] {
  const [a, b] = cornerIds.map((id) => segments.findIndex((segment) => segment.id === id));
  return { from: Math.min(a, b), to: Math.max(a, b), mm: measuredMm };
}

export const derivedSides = ({ lengths }: Readings): number[] =>
  [...lengths.keys()].filter((side) => lengths[side] === undefined);

export function traverseOf(spans: Span[]): Traverse {
  const headings = spans.map(({ from, to }) => bearing(from, to));
  return {
    start: spans[0].from,
    heading: headings[0],
    turns: headings.map((heading, index) => wrapAngle(heading - around(headings, index, -1))),
    lengths: spans.map(chordOf),
  };
}

export function directionsOf({ heading, turns }: Traverse): Point[] {
  let now = heading;
  return turns.map((turn, index) => unitAt(index === 0 ? now : (now += turn)));
}

/** Every corner, and then the point at which the walk ends. */
export function pointsOf(traverse: Traverse): Point[] {
  const points = [traverse.start];
  directionsOf(traverse).forEach((direction, index) =>
    points.push(advance(points[index], direction, traverse.lengths[index])),
  );
  return points;
}

const PARALLEL_SINE = Math.sin(toRadians(TOLERANCE.parallelDeg));

export const nearlyParallel = (a: Point, b: Point): boolean => Math.abs(cross(a, b)) <= PARALLEL_SINE;
