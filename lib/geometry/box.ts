import { advance, type Point } from './point';
import { centreOf, fractionAt, radiusOf, type Span } from './span';

export type Box = { minX: number; minY: number; maxX: number; maxY: number };

const COMPASS: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];

export function boxOfPoints(points: readonly Point[]): Box {
  const first = points[0] ?? { x: 0, y: 0 };
  const box = { minX: first.x, minY: first.y, maxX: first.x, maxY: first.y };
  for (const { x, y } of points) {
    if (x < box.minX) box.minX = x;
    if (x > box.maxX) box.maxX = x;
    if (y < box.minY) box.minY = y;
    if (y > box.maxY) box.maxY = y;
  }
  return box;
}

/** Includes the bulge of arcs. */
export function boxOf(spans: readonly Span[]): Box {
  const points: Point[] = [];
  for (const span of spans) {
    points.push(span.from, span.to);
    if (!span.sweep) continue;
    const [centre, radius] = [centreOf(span), radiusOf(span)];
    for (const direction of COMPASS) {
      const extreme = advance(centre, direction, radius);
      if (Math.abs(fractionAt(span, extreme) - 0.5) < 0.5) points.push(extreme);
    }
  }
  return boxOfPoints(points);
}

export const widthOf = (box: Box): number => box.maxX - box.minX;
export const heightOf = (box: Box): number => box.maxY - box.minY;
export const middleOf = (box: Box): Point => ({ x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 });

export const boxesMeet = (a: Box, b: Box, margin = 0): boolean =>
  a.minX <= b.maxX + margin &&
  b.minX <= a.maxX + margin &&
  a.minY <= b.maxY + margin &&
  b.minY <= a.maxY + margin;
