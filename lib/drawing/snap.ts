import { LIMITS } from '@/constants/limits';
import { best } from '@/lib/geometry/loop';
import {
  advance,
  bearing,
  cross,
  distance,
  dot,
  leftOf,
  minus,
  toDegrees,
  toRadians,
  towards,
  unitAt,
  wrapAngle,
  type Point,
} from '@/lib/geometry/point';
import type { Span } from '@/lib/geometry/span';
import type { Segment } from '@/lib/model/piece';

import { endOf, isSquare, startOf } from './drawn';

const [SQUARE_WITHIN, DIAGONAL_WITHIN] = [toRadians(14), toRadians(7)];
const MOST_SLIDE = 0.15;
const QUARTER = Math.PI / 2;

export const onGrid = ({ x, y }: Point): Point => ({ x: Math.round(x) + 0, y: Math.round(y) + 0 });

const offSquare = (heading: number, base: number): number => wrapAngle(4 * (heading - base)) / 4;

/** Square to the last side or to the page, or else at 45° to it, if the finger was near enough to that. */
function snapHeading(heading: number, lastHeading: number): number | undefined {
  const candidates = [
    { base: lastHeading, within: SQUARE_WITHIN },
    { base: 0, within: SQUARE_WITHIN },
    { base: lastHeading + QUARTER / 2, within: DIAGONAL_WITHIN },
  ];
  const match = candidates.find(({ base, within }) => Math.abs(offSquare(heading, base)) <= within);
  return match && heading - offSquare(heading, match.base);
}

/** How far along a ray the way back to the first point would be square to the first side. */
function squaringLengths(from: Point, direction: Point, first: Span): number[] {
  const along = towards(first.from, first.to);
  return [along, leftOf(along)]
    .filter((axis) => Math.abs(cross(direction, axis)) > 0.5)
    .map((axis) => cross(minus(first.from, from), axis) / cross(direction, axis))
    .filter((mm) => mm >= LIMITS.minLengthMm);
}

/** Where the next corner of an open outline goes for a tap. `reachMm` is the width of a finger. */
export function snapNextCorner(sides: Span[], from: Point, tapped: Point, reachMm: number): Point {
  const last = sides.at(-1);
  const heading = snapHeading(bearing(from, tapped), last ? bearing(last.from, last.to) : 0);
  if (heading === undefined) return onGrid(tapped);
  const direction = unitAt(heading);
  const mm = dot(minus(tapped, from), direction);
  const squaring = sides.length > 1 ? squaringLengths(from, direction, sides[0]) : [];
  const aligned = squaring.find((length) => Math.abs(length - mm) <= reachMm);
  if (aligned) return advance(from, direction, aligned);
  // Whole steps along the longer axis keep square and 45° sides on the grid.
  const step = 1 / Math.max(Math.abs(direction.x), Math.abs(direction.y));
  return advance(from, direction, Math.round(mm / step) * step);
}

/** Where the last side should end so that a nearly square closing side is square. */
export function squareBeforeClosing(segments: Segment[]): Point {
  const last = segments[segments.length - 1];
  const [from, end] = [startOf(last), endOf(last)];
  const first = { from: startOf(segments[0]), to: endOf(segments[0]), sweep: 0 };
  const direction = towards(from, end);
  const ends =
    segments.length > 2
      ? squaringLengths(from, direction, first).map((mm) => advance(from, direction, mm))
      : [];
  const swing = (point: Point): number =>
    Math.abs(wrapAngle(bearing(point, first.from) - bearing(end, first.from)));
  // Along a slanted side, the corner could slide so far that the sketch became another shape.
  const slanted = !isSquare(toDegrees(bearing(from, end) - bearing(first.from, first.to)));
  const mostMm = slanted ? distance(from, end) * MOST_SLIDE : Infinity;
  return (
    ends.find(
      (point) =>
        distance(point, first.from) >= LIMITS.minLengthMm &&
        distance(point, end) <= mostMm &&
        swing(point) <= SQUARE_WITHIN,
    ) ?? end
  );
}

/** A dragged corner lines up with its neighbours when it comes within reach of that. */
export function snapDraggedCorner(dragged: Point, neighbours: Point[], reachMm: number): Point {
  const lined = (axis: 'x' | 'y'): number => {
    const off = (point: Point): number => Math.abs(point[axis] - dragged[axis]);
    return (best(
      neighbours.filter((point) => off(point) <= reachMm),
      (point) => -off(point),
    ) ?? onGrid(dragged))[axis];
  };
  return { x: lined('x'), y: lined('y') };
}
