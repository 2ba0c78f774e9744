import { boxOfPoints, heightOf, middleOf, widthOf, type Box } from '@/lib/geometry/box';
import { advance, leftOf, type Point } from '@/lib/geometry/point';
import {
  centreOf,
  chordOf,
  directionAt,
  fractionAt,
  pointAt,
  radiusOf,
  type Span,
} from '@/lib/geometry/span';

import { rounded } from './marks';
import { toScreen, type Frame, type Viewport } from './viewport';

export function boxOfFrame({ width, height }: Frame): Box {
  return { minX: 0, minY: 0, maxX: width, maxY: height };
}

export function grown({ minX, minY, maxX, maxY }: Box, by: number): Box {
  return { minX: minX - by, minY: minY - by, maxX: maxX + by, maxY: maxY + by };
}

export function holds(box: Box, { x, y }: Point): boolean {
  return x >= box.minX && x <= box.maxX && y >= box.minY && y <= box.maxY;
}

/** A window that shows `centre` in the middle of one box on a larger sheet. */
export function viewInto(box: Box, centre: Point, scale: number): Viewport {
  const { x, y } = middleOf(box);
  return { width: 2 * x, height: 2 * y, centre, scale };
}

/** A window that shows all of `extent` in one box on a larger sheet. */
export function fitInto(box: Box, extent: Box, margin: number): Viewport {
  const inner = grown(box, -margin);
  const scale = Math.min(widthOf(inner) / widthOf(extent), heightOf(inner) / heightOf(extent));
  return viewInto(box, middleOf(extent), scale);
}

export const boxOnScreen = (view: Viewport, box: Box): Box =>
  boxOfPoints([toScreen(view, { x: box.minX, y: box.minY }), toScreen(view, { x: box.maxX, y: box.maxY })]);

/** Turning y over reverses every sweep. */
export function spanOnScreen<S extends Span>(view: Viewport, span: S): S {
  return { ...span, from: toScreen(view, span.from), to: toScreen(view, span.to), sweep: 0 - span.sweep };
}

/** Out of the part, for a span on screen that ran anticlockwise round it in the drawing. */
export function outwardAt(span: Span, fraction: number): Point {
  return leftOf(directionAt(span, fraction));
}

export function offsetSpan(span: Span, outward: number): Span {
  return {
    from: advance(span.from, outwardAt(span, 0), outward),
    to: advance(span.to, outwardAt(span, 1), outward),
    sweep: span.sweep,
  };
}

export function stretchOf(span: Span, start: number, end: number): Span {
  return {
    from: pointAt(span, start),
    to: pointAt(span, end),
    sweep: span.sweep * (end - start),
  };
}

/** How far along a span's line or circle it crosses `x = level` or `y = level`. */
function crossingsOfLevel(span: Span, axis: 'x' | 'y', level: number): number[] {
  if (!span.sweep) return [(level - span.from[axis]) / (span.to[axis] - span.from[axis])];
  const centre = centreOf(span);
  const half = Math.sqrt(radiusOf(span) ** 2 - (level - centre[axis]) ** 2);
  return [half, -half].map((aside) =>
    fractionAt(span, axis === 'x' ? { x: level, y: centre.y + aside } : { x: centre.x + aside, y: level }),
  );
}

/** The stretches of a span inside a box, so that work never grows with the zoom. */
export function stretchesIn(box: Box, span: Span): Span[] {
  // No part of a minor arc is further from its start than its end is.
  const reach = span.sweep ? (Math.abs(span.sweep) <= Math.PI ? chordOf(span) : Infinity) : 0;
  if (holds(reach ? grown(box, -reach) : box, span.from) && holds(box, span.to)) return [span];
  const cuts = [
    ...crossingsOfLevel(span, 'x', box.minX),
    ...crossingsOfLevel(span, 'x', box.maxX),
    ...crossingsOfLevel(span, 'y', box.minY),
    ...crossingsOfLevel(span, 'y', box.maxY),
  ].filter((fraction) => fraction > 0 && fraction < 1);
  const stops = [0, ...cuts.sort((a, b) => a - b), 1];
  return stops
    .slice(1)
    .flatMap((end, index) =>
      holds(box, pointAt(span, (stops[index] + end) / 2)) ? [stretchOf(span, stops[index], end)] : [],
    );
}

/** An arc in equal lengths that each turn by `mostTurn` at most. */
export function divided(span: Span, mostTurn: number): Span[] {
  const count = Math.ceil(Math.abs(span.sweep) / mostTurn);
  if (count <= 1) return [span];
  return Array.from({ length: count }, (_, index) => stretchOf(span, index / count, (index + 1) / count));
}

export function pointData({ x, y }: Point): string {
  return `${rounded(x)} ${rounded(y)}`;
}

/** Arcs go in quarters at most: near a half circle, rounding the ends would move the centre visibly. */
export function continuation(span: Span): string {
  if (!span.sweep) return `L${pointData(span.to)}`;
  const radius = rounded(radiusOf(span));
  return divided(span, 1.6)
    .map(({ to }) => `A${radius} ${radius} 0 0 ${span.sweep > 0 ? 1 : 0} ${pointData(to)}`)
    .join('');
}

export function loopPath(loop: readonly Span[]): string {
  return loop.length > 0 ? `M${pointData(loop[0].from)}${loop.map(continuation).join('')}Z` : '';
}

export function ringPath({ x, y }: Point, radius: number): string {
  const half = `a${radius} ${radius} 0 0 0`;
  return `M${pointData({ x: x - radius, y })}${half} ${2 * radius} 0${half} ${-2 * radius} 0Z`;
}
