import { around } from './loop';
import { oval } from './oval';
import { distance } from './point';
import { directionAt, pointAt } from './span';

/** By search along a quarter of the ellipse, apart from the estimate that `oval` makes. */
function awayFrom(a, b, { x, y }) {
  const away = (t) => Math.hypot(a * Math.cos(t) - Math.abs(x), b * Math.sin(t) - Math.abs(y));
  let [low, high] = [0, Math.PI / 2];
  while (high - low > 1e-9) {
    const third = (high - low) / 3;
    if (away(low + third) < away(high - third)) high -= third;
    else low += third;
  }
  return away(low);
}

test.each([
  [215, 175],
  [175, 215],
  [200, 200],
  [200, 199.9],
  [600, 100],
  [1500, 20],
  [0.5, 0.5],
  [1500, 600],
])('an oval with half axes %d and %d is tangent arcs within 0.2 mm of the ellipse', (a, b) => {
  const arcs = oval(a, b);
  const joints = arcs.flatMap((arc, index) => {
    const next = around(arcs, index, 1);
    return [distance(arc.to, next.from), distance(directionAt(arc, 1), directionAt(next, 0))];
  });
  const strays = arcs.flatMap((arc) =>
    Array.from({ length: 20 }, (_, step) => awayFrom(a, b, pointAt(arc, step / 20))),
  );
  expect(Math.max(...joints)).toBeLessThan(1e-7);
  expect(Math.max(...strays)).toBeLessThan(0.2);
  expect(arcs.every(({ sweep }) => sweep > 0)).toBe(true);
  expect(arcs.length).toBeLessThan(100);
});
