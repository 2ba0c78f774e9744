import { reverseLoop } from './loop';
import { advance, bearing, distance, times, unitAt, type Point } from './point';
import { moveSpan, pointAt, type Span } from './span';

/** Half of the 0.2 mm that an oval may stray, since only a few points of each arc are tried. */
const STRAY_MM = 0.1;
const TRIED = [0.25, 0.5, 0.75, 1];
/** Halving stops here, as at the tip of a needle. */
const LEAST_CHORD_MM = 0.2;

/** An ellipse about the origin, with half axes `a` along x and `b` along y, as tangent arcs running anticlockwise. */
export function oval(a: number, b: number): Span[] {
  const pointFor = (t: number): Point => ({ x: a * Math.cos(t), y: b * Math.sin(t) });
  const headingFor = (t: number): number => Math.atan2(b * Math.cos(t), -a * Math.sin(t));
  const strays = ({ x, y }: Point): boolean =>
    Math.abs((x / a) ** 2 + (y / b) ** 2 - 1) > 2 * STRAY_MM * Math.hypot(x / a ** 2, y / b ** 2);

  /** Two arcs that leave and rejoin the ellipse along it, and meet parallel to their common chord. */
  function arcsBetween(start: number, end: number): Span[] {
    const [from, to] = [pointFor(start), pointFor(end)];
    const chord = bearing(from, to);
    const [first, second] = [chord - headingFor(start), headingFor(end) - chord];
    const reach = (distance(from, to) * Math.sin(second / 2)) / Math.sin((first + second) / 2);
    const joint = advance(from, unitAt(chord - first / 2), reach);
    const arcs = [
      { from, to: joint, sweep: first },
      { from: joint, to, sweep: second },
    ];
    const fits = arcs.every((arc) => !TRIED.some((fraction) => strays(pointAt(arc, fraction))));
    if (fits || distance(from, to) < LEAST_CHORD_MM) return arcs;
    return [...arcsBetween(start, (start + end) / 2), ...arcsBetween((start + end) / 2, end)];
  }

  const quarter = arcsBetween(0, Math.PI / 2);
  const mirrored = quarter.map((arc) => ({
    ...moveSpan(arc, ({ x, y }) => ({ x: -x, y })),
    sweep: -arc.sweep,
  }));
  const half = [...quarter, ...reverseLoop(mirrored)];
  return [...half, ...half.map((arc) => moveSpan(arc, (point) => times(point, -1)))];
}
