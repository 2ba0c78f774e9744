import { cross, ORIGIN, type Point } from './point';
import { radiusOf, reverseSpan, type Span } from './span';

/** The neighbour of an item in a ring, `step` places on. */
export function around<T>(ring: readonly T[], index: number, step: number): T {
  return ring[(index + step + ring.length) % ring.length];
}

export function sum<T>(items: readonly T[], value: (item: T) => number): number {
  return items.reduce((total, item) => total + value(item), 0);
}

/** The item with the highest score; the first of equals. */
export function best<T>(items: readonly T[], score: (item: T) => number): T | undefined {
  let winner: T | undefined;
  let top = -Infinity;
  for (const item of items) {
    const points = score(item);
    if (points > top + 1e-9) [winner, top] = [item, points];
  }
  return winner;
}

/**
 * The shoelace area in mm², positive when anticlockwise. With `steps`, each arc counts as that many chords,
 * which has a closed form: a fan of equal triangles about the centre.
 */
export function signedArea(loop: readonly Span[], steps?: number): number {
  return sum(loop, (span) => {
    const triangle = cross(span.from, span.to) / 2;
    if (!span.sweep) return triangle;
    const fan = steps ? steps * Math.sin(span.sweep / steps) : span.sweep;
    return triangle + (radiusOf(span) ** 2 * (fan - Math.sin(span.sweep))) / 2;
  });
}

export function reverseLoop<S extends Span>(loop: readonly S[]): S[] {
  return loop.map(reverseSpan).reverse();
}

export function polygon(corners: readonly Point[]): Span[] {
  return corners.map((from, index) => ({ from, to: around(corners, index, 1), sweep: 0 }));
}

export function rectangleOf(width: number, height: number): Span[] {
  return polygon([ORIGIN, { x: width, y: 0 }, { x: width, y: height }, { x: 0, y: height }]);
}
