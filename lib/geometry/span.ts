import {
  advance,
  bearing,
  cross,
  distance,
  dot,
  leftOf,
  midpoint,
  minus,
  rotate,
  towards,
  unitAt,
  wrapAngle,
  type Point,
} from './point';

/** A straight line (sweep 0) or a circular arc. A positive sweep runs anticlockwise and bulges to the right. */
export type Span = { from: Point; to: Point; sweep: number };

export function line(from: Point, to: Point): Span {
  return { from, to, sweep: 0 };
}

export function chordOf(span: Span): number {
  return distance(span.from, span.to);
}

export function radiusOf(arc: Span): number {
  return chordOf(arc) / (2 * Math.abs(Math.sin(arc.sweep / 2)));
}

export function riseOf(arc: Span): number {
  return (chordOf(arc) / 2) * Math.abs(Math.tan(arc.sweep / 4));
}

export function lengthOf(span: Span): number {
  return span.sweep ? radiusOf(span) * Math.abs(span.sweep) : chordOf(span);
}

export function centreOf(arc: Span): Point {
  return advance(
    midpoint(arc.from, arc.to),
    leftOf(towards(arc.from, arc.to)),
    chordOf(arc) / 2 / Math.tan(arc.sweep / 2),
  );
}

/** The point at a fraction of the way along. */
export function pointAt(span: Span, fraction: number): Point {
  return span.sweep
    ? rotate(span.from, span.sweep * fraction, centreOf(span))
    : advance(span.from, minus(span.to, span.from), fraction);
}

export function directionAt(span: Span, fraction: number): Point {
  return span.sweep
    ? unitAt(bearing(span.from, span.to) + span.sweep * (fraction - 0.5))
    : towards(span.from, span.to);
}

/** The angle by which one span turns into the next, anticlockwise. */
export function turnBetween(before: Span, after: Span): number {
  const into = directionAt(before, 1);
  const onward = directionAt(after, 0);
  return Math.atan2(cross(into, onward), dot(into, onward));
}

/** How far along the foot of a point lies; below 0 or above 1 beyond the ends. */
export function fractionAt(span: Span, point: Point): number {
  if (!span.sweep) {
    const run = minus(span.to, span.from);
    return dot(minus(point, span.from), run) / (dot(run, run) || 1);
  }
  const centre = centreOf(span);
  return 0.5 + wrapAngle(bearing(centre, point) - bearing(centre, span.from) - span.sweep / 2) / span.sweep;
}

/** The same line or circle between two other points on it. */
export function respan<S extends Span>(span: S, from: Point, to: Point): S {
  return {
    ...span,
    from,
    to,
    sweep: span.sweep && span.sweep * (fractionAt(span, to) - fractionAt(span, from)),
  };
}

export function reverseSpan<S extends Span>(span: S): S {
  return {
    ...span,
    from: span.to,
    to: span.from,
    sweep: 0 - span.sweep,
  };
}

/** Moves both ends. The move must keep shape and hand: a shift, a turn or an even scaling. */
export function moveSpan<S extends Span>(span: S, move: (point: Point) => Point): S {
  return {
    ...span,
    from: move(span.from),
    to: move(span.to),
  };
}

export function sweepForRadius(chord: number, radius: number, major: boolean): number {
  const minor = 2 * Math.asin(Math.min(1, chord / (2 * radius)));
  return major ? 2 * Math.PI - minor : minor;
}

export function sweepForRise(chord: number, rise: number): number {
  return 4 * Math.atan2(2 * rise, chord);
}
