import { Arc, Circle, Line, Point as FlatPoint, Segment } from '@flatten-js/core';

import { boxesMeet, boxOf, boxOfSpan } from './box';
import { advance, bearing, cross, distance, dot, midpoint, minus, towards, type Point } from './point';
import { centreOf, fractionAt, pointAt, radiusOf, type Span } from './span';

const flatPoint = ({ x, y }: Point): FlatPoint => new FlatPoint(x, y);
const plainPoint = ({ x, y }: Point): Point => ({ x, y });

function flatSpan(span: Span): Segment | Arc {
  if (!span.sweep) return new Segment(flatPoint(span.from), flatPoint(span.to));
  const centre = centreOf(span);
  const angleOf = (point: Point): number => (bearing(centre, point) + 2 * Math.PI) % (2 * Math.PI);
  return new Arc(flatPoint(centre), radiusOf(span), angleOf(span.from), angleOf(span.to), span.sweep > 0);
}

const carrierOf = (span: Span): Line | Circle =>
  span.sweep
    ? new Circle(flatPoint(centreOf(span)), radiusOf(span))
    : new Line(flatPoint(span.from), flatPoint(advance(span.from, towards(span.from, span.to), 1000)));

export const crossings = (a: Span, b: Span): Point[] => flatSpan(a).intersect(flatSpan(b)).map(plainPoint);

/** Where the whole lines or circles that carry two spans meet. */
export const carrierCrossings = (a: Span, b: Span): Point[] =>
  carrierOf(a).intersect(carrierOf(b)).map(plainPoint);

export const nearestOn = (span: Span, point: Point): Point =>
  pointAt(span, Math.max(0, Math.min(1, fractionAt(span, point))));

export const distanceTo = (span: Span, point: Point): number => distance(point, nearestOn(span, point));

/**
 * Whether a point is inside a loop, by the angle that the loop turns about it. The library's polygon builds a
 * search tree first, which took a quarter of the time allowed for an edit.
 */
export function encloses(loop: readonly Span[], point: Point): boolean {
  let turned = 0;
  for (const span of loop) {
    const a = minus(span.from, point);
    const b = minus(span.to, point);
    const angle = Math.atan2(cross(a, b), dot(a, b));
    // Seen from inside its circle, an arc always turns its own way.
    const longWay = angle * span.sweep < 0 && distance(point, centreOf(span)) < radiusOf(span);
    turned += longWay ? angle + Math.sign(span.sweep) * 2 * Math.PI : angle;
  }
  return Math.abs(turned) > Math.PI;
}

/** The narrowest place between two sets of spans, if it is under `within`. */
export function narrowest(
  a: readonly Span[],
  b: readonly Span[],
  within: number,
): { mm: number; at: Point } | undefined {
  const reach = boxOf(a);
  let found: { mm: number; at: Point } | undefined;
  for (const other of b) {
    const box = boxOfSpan(other);
    if (!boxesMeet(reach, box, within)) continue;
    for (const span of a) {
      if (!boxesMeet(boxOfSpan(span), box, within)) continue;
      const [mm, bridge] = flatSpan(span).distanceTo(flatSpan(other));
      if (mm < (found?.mm ?? within)) found = { mm, at: midpoint(bridge.ps, bridge.pe) };
    }
  }
  return found;
}
