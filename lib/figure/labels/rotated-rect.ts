import type { Box } from '@/lib/geometry/box';
import { cross, dot, leftOf, midpoint, minus, towards, type Point } from '@/lib/geometry/point';
import { chordOf, type Span } from '@/lib/geometry/span';

import type { Frame } from '../core/viewport';

/** A rectangle at any angle: what a label covers or, with no height, a line. */
export type RotatedRect = Frame & { at: Point; along: Point; box: Box };

export function rectAt(at: Point, along: Point, { width, height }: Frame): RotatedRect {
  const x = (Math.abs(along.x) * width + Math.abs(along.y) * height) / 2;
  const y = (Math.abs(along.y) * width + Math.abs(along.x) * height) / 2;
  return {
    at,
    along,
    width,
    height,
    box: { minX: at.x - x, minY: at.y - y, maxX: at.x + x, maxY: at.y + y },
  };
}

export function rectOfLine(span: Span, height = 0): RotatedRect {
  return rectAt(midpoint(span.from, span.to), towards(span.from, span.to), { width: chordOf(span), height });
}

/** How far a rectangle reaches from its middle in a direction. */
export function reachOf(size: Frame, along: Point, direction: Point): number {
  return (Math.abs(dot(along, direction)) * size.width + Math.abs(cross(along, direction)) * size.height) / 2;
}

/** By the separating axis test. */
export function rectsOverlap(a: RotatedRect, b: RotatedRect): boolean {
  const apart = minus(b.at, a.at);
  const cos = Math.abs(dot(a.along, b.along));
  const sin = Math.abs(cross(a.along, b.along));
  return (
    2 * Math.abs(cross(a.along, apart)) < a.height + b.width * sin + b.height * cos &&
    2 * Math.abs(cross(b.along, apart)) < b.height + a.width * sin + a.height * cos &&
    2 * Math.abs(dot(a.along, apart)) < a.width + b.width * cos + b.height * sin &&
    2 * Math.abs(dot(b.along, apart)) < b.width + a.width * cos + a.height * sin
  );
}

/** Between which fractions of a straight span it runs through a rectangle, with `margin` points more on every side. */
export function passageThrough(rect: RotatedRect, span: Span, margin: number): [number, number] | undefined {
  let [enter, leave] = [0, 1];
  for (const axis of [rect.along, leftOf(rect.along)]) {
    const half = reachOf(rect, rect.along, axis) + margin;
    const start = dot(minus(span.from, rect.at), axis);
    const step = dot(minus(span.to, span.from), axis) || 1e-9;
    const [a, b] = [(-half - start) / step, (half - start) / step];
    [enter, leave] = [Math.max(enter, Math.min(a, b)), Math.min(leave, Math.max(a, b))];
  }
  return enter < leave ? [enter, leave] : undefined;
}
