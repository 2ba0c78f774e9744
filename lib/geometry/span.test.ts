import { assert, double, integer, property, record } from 'fast-check';

import { boxOf } from './box';
import { distanceTo, encloses } from './contact';
import { polygon, signedArea } from './loop';
import { distance } from './point';
import { selfContact } from './self-contact';
import {
  centreOf,
  fractionAt,
  lengthOf,
  line,
  pointAt,
  radiusOf,
  respan,
  riseOf,
  sweepForRise,
} from './span';

const point = record({ x: integer({ min: -5000, max: 5000 }), y: integer({ min: -5000, max: 5000 }) });
const arc = record({ from: point, to: point, sweep: double({ min: -6, max: 6, noNaN: true }) }).filter(
  ({ from, to, sweep }) => distance(from, to) > 10 && Math.abs(sweep) > 0.01,
);
const steps = (span, count) => Array.from({ length: count + 1 }, (_, step) => pointAt(span, step / count));

test('a chord of 1200 with a rise of 100 has a radius of 1850', () => {
  const bow = { from: { x: 0, y: 0 }, to: { x: 1200, y: 0 }, sweep: sweepForRise(1200, 100) };
  expect(radiusOf(bow)).toBeCloseTo(1850, 6);
  expect(riseOf(bow)).toBeCloseTo(100, 6);
  expect(pointAt(bow, 0.5).y).toBeCloseTo(-100, 6);
});

test('the closed form for 64 steps is the shoelace area of those 64 chords', () => {
  assert(
    property(arc, (span) => {
      const stepped = signedArea(polygon(steps(span, 64)));
      expect(signedArea([span, line(span.to, span.from)], 64)).toBeCloseTo(stepped, 1);
    }),
  );
});

test('an arc broken in two keeps its circle and its length, and stays in its box', () => {
  assert(
    property(arc, double({ min: 0.05, max: 0.95, noNaN: true }), (span, part) => {
      const at = pointAt(span, part);
      const [first, second] = [respan(span, span.from, at), respan(span, at, span.to)];
      expect(fractionAt(span, at)).toBeCloseTo(part, 6);
      expect(distanceTo(span, at)).toBeLessThan(1e-4);
      expect(lengthOf(first) + lengthOf(second)).toBeCloseTo(lengthOf(span), 3);
      expect(distance(centreOf(first), centreOf(span))).toBeLessThan(0.01);
      const box = boxOf([span]);
      expect(
        at.x > box.minX - 1e-4 && at.x < box.maxX + 1e-4 && at.y > box.minY - 1e-4 && at.y < box.maxY + 1e-4,
      ).toBe(true);
    }),
  );
});

test('a point is inside a bowed loop just when it is inside the same loop of short chords', () => {
  assert(
    property(arc, point, (span, at) => {
      const loop = [span, line(span.to, span.from)];
      if (loop.some((edge) => distanceTo(edge, at) < 1 + radiusOf(span) * (span.sweep / 200) ** 2)) return;
      expect(encloses(loop, at)).toBe(encloses(polygon(steps(span, 200)), at));
    }),
  );
  const [left, right] = [-450, 450].map((x) => ({ x, y: 0 }));
  const circle = [
    { from: left, to: right, sweep: Math.PI },
    { from: right, to: left, sweep: Math.PI },
  ];
  expect([0, 449, 451].map((x) => encloses(circle, { x, y: 0 }))).toEqual([true, true, false]);
});

test('a loop that crosses, touches or folds back on itself is found', () => {
  const loop = (...numbers) =>
    polygon(numbers.filter((_, i) => i % 2 === 0).map((x, i) => ({ x, y: numbers[2 * i + 1] })));
  expect(selfContact(loop(0, 0, 100, 0, 100, 100, 0, 100))).toBeUndefined();
  expect(selfContact(loop(0, 0, 100, 100, 100, 0, 0, 100))).toEqual({ x: 50, y: 50 });
  expect(selfContact(loop(0, 0, 100, 0, 100, 100, 50, 0, 0, 100))).toEqual({ x: 50, y: 0 });
  expect(selfContact(loop(0, 0, 100, 0, 50, 0))).toBeDefined();
});
