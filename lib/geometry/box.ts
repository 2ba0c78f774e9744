import { advance, bearing, wrapAngle, type Point } from './point';
import { centreOf, radiusOf, type Span } from './span';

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

function measureArc(span: Span): Box {
  const points = [span.from, span.to];
  const centre = centreOf(span);
  const radius = radiusOf(span);
  const middle = bearing(centre, span.from) + span.sweep / 2;
  COMPASS.forEach((direction, quarter) => {
    if (Math.abs(wrapAngle((quarter * Math.PI) / 2 - middle)) < Math.abs(span.sweep) / 2)
      points.push(advance(centre, direction, radius));
  });
  return boxOfPoints(points);
}

const arcBoxes = new WeakMap<Span, Box>();

/** Includes the bulge of an arc. Every check starts from these, so an arc's is worked out once. */
export function boxOfSpan(span: Span): Box {
  const { from, to } = span;
  if (!span.sweep) {
    return {
      minX: from.x < to.x ? from.x : to.x,
      minY: from.y < to.y ? from.y : to.y,
      maxX: from.x < to.x ? to.x : from.x,
      maxY: from.y < to.y ? to.y : from.y,
    };
  }
  let box = arcBoxes.get(span);
  if (!box) arcBoxes.set(span, (box = measureArc(span)));
  return box;
}

export function boxOf(spans: readonly Span[]): Box {
  const corners: Point[] = [];
  for (const span of spans) {
    const { minX, minY, maxX, maxY } = boxOfSpan(span);
    corners.push({ x: minX, y: minY }, { x: maxX, y: maxY });
  }
  return boxOfPoints(corners);
}

export function widthOf(box: Box): number {
  return box.maxX - box.minX;
}

export function heightOf(box: Box): number {
  return box.maxY - box.minY;
}

export function middleOf(box: Box): Point {
  return { x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 };
}

/** 0 for a point inside it. */
export function distanceToBox({ minX, minY, maxX, maxY }: Box, { x, y }: Point): number {
  return Math.hypot(Math.max(minX - x, 0, x - maxX), Math.max(minY - y, 0, y - maxY));
}

export function boxesMeet(a: Box, b: Box, margin = 0): boolean {
  return (
    a.minX <= b.maxX + margin &&
    b.minX <= a.maxX + margin &&
    a.minY <= b.maxY + margin &&
    b.minY <= a.maxY + margin
  );
}
