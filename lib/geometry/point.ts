/** Millimetres with y up, unless a name says otherwise. Angles are radians, anticlockwise. */
export type Point = { x: number; y: number };

export const ORIGIN: Point = { x: 0, y: 0 };

export const plus = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });
export const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const times = (a: Point, factor: number): Point => ({ x: a.x * factor, y: a.y * factor });
export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
export const cross = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;
export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);
export const midpoint = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
export const leftOf = (direction: Point): Point => ({ x: -direction.y, y: direction.x });
export const unitAt = (angle: number): Point => ({ x: Math.cos(angle), y: Math.sin(angle) });
export const bearing = (from: Point, to: Point): number => Math.atan2(to.y - from.y, to.x - from.x);
export const towards = (from: Point, to: Point): Point => unitAt(bearing(from, to));

export const advance = (from: Point, direction: Point, by: number): Point => ({
  x: from.x + direction.x * by,
  y: from.y + direction.y * by,
});

export function rotate(point: Point, angle: number, about: Point = ORIGIN): Point {
  const along = unitAt(angle);
  return advance(advance(about, along, point.x - about.x), leftOf(along), point.y - about.y);
}

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** The same angle between -π and π. */
export const wrapAngle = (angle: number): number => angle - 2 * Math.PI * Math.round(angle / (2 * Math.PI));
