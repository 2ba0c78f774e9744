import { boxOf, heightOf, widthOf } from './box';
import { around, best } from './loop';
import { bearing, cross, minus, rotate, toRadians, type Point } from './point';
import { moveSpan, pointAt, type Span } from './span';

/** `angle` is the direction of its length, which is never less than its width. */
export type Rectangle = { lengthMm: number; widthMm: number; angle: number };

const ARC_STEP = toRadians(2);
const UPRIGHT = 1e-12;

function halfHull(sorted: readonly Point[]): Point[] {
  const hull: Point[] = [];
  for (const point of sorted) {
    while (
      hull.length > 1 &&
      cross(minus(hull[hull.length - 2], point), minus(hull[hull.length - 1], point)) <= 0
    )
      hull.pop();
    hull.push(point);
  }
  return hull.slice(0, -1);
}

function areaRoundCorners(loop: readonly Span[], angle: number): number {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = loop.map(({ from }) => from.x * cos + from.y * sin);
  const across = loop.map(({ from }) => from.y * cos - from.x * sin);
  return (Math.max(...along) - Math.min(...along)) * (Math.max(...across) - Math.min(...across));
}

/** The rectangle of least area round a loop, at any angle. One of its sides lies along the convex hull. */
export function smallestRectangle(loop: readonly Span[]): Rectangle {
  const points = loop
    .flatMap((span) => {
      const steps = Math.ceil(Math.abs(span.sweep) / ARC_STEP) || 1;
      return Array.from({ length: steps }, (_, step) => pointAt(span, step / steps));
    })
    .sort((a, b) => a.x - b.x || a.y - b.y);
  const hull = [...halfHull(points), ...halfHull(points.reverse())];
  const along = (angle: number): Rectangle => {
    const box = boxOf(loop.map((span) => moveSpan(span, (point) => rotate(point, -angle))));
    // Without the noise of the turn, a part as long as its slab still fits it.
    const [a, b] = [widthOf(box), heightOf(box)].map((mm) => Math.round(mm * 1e6) / 1e6);
    return a >= b
      ? { lengthMm: a, widthMm: b, angle }
      : { lengthMm: b, widthMm: a, angle: angle + Math.PI / 2 };
  };
  const upright = along(0);
  // Turning every arc is slow, and the corners alone rule out most angles.
  const turned = hull
    .map((point, index) => bearing(point, around(hull, index, 1)))
    .filter((angle) => Math.abs(Math.sin(2 * angle)) > UPRIGHT)
    .filter((angle) => areaRoundCorners(loop, angle) <= upright.lengthMm * upright.widthMm)
    .map(along);
  return best([upright, ...turned], ({ lengthMm, widthMm }) => -Math.round(lengthMm * widthMm)) ?? upright;
}
