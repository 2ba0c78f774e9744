/** Millimetres with y up, unless a name says otherwise. Angles are radians, anticlockwise. */
export type Point = { x: number; y: number };

// Declared as functions: the bundler puts a getter before an exported constant, and these run thousands of times an edit.

export const ORIGIN: Point = { x: 0, y: 0 };

export function plus(a: Point, b: Point): Point {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function minus(a: Point, b: Point): Point {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function times(a: Point, factor: number): Point {
  return { x: a.x * factor, y: a.y * factor };
}

export function dot(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

export function cross(a: Point, b: Point): number {
  return a.x * b.y - a.y * b.x;
}

export function distance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function midpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

export function leftOf(direction: Point): Point {
  return { x: -direction.y, y: direction.x };
}

export function unitAt(angle: number): Point {
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

export function bearing(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function towards(from: Point, to: Point): Point {
  const length = distance(from, to);
  return length ? { x: (to.x - from.x) / length, y: (to.y - from.y) / length } : { x: 1, y: 0 };
}

export function advance(from: Point, direction: Point, by: number): Point {
  return {
    x: from.x + direction.x * by,
    y: from.y + direction.y * by,
  };
}

export function rotate(point: Point, angle: number, about: Point = ORIGIN): Point {
  const along = unitAt(angle);
  return advance(advance(about, along, point.x - about.x), leftOf(along), point.y - about.y);
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** The same angle between -π and π. */
export function wrapAngle(angle: number): number {
  return angle - 2 * Math.PI * Math.round(angle / (2 * Math.PI));
}
