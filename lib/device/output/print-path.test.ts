import { stepsOf } from './print-path';

const ends = (d: string) =>
  stepsOf(d).map(({ op, points }) =>
    [op, ...points.slice(-1).flatMap(({ x, y }) => [x, y].map((n) => Math.round(n) + 0))].join(' '),
  );

test('lines follow on from the last point, and from the start after a close', () => {
  expect(ends('M1 2H5v3l-1 1e1ZL7 7h1V0')).toEqual([
    'm 1 2',
    'l 5 2',
    'l 5 5',
    'l 4 15',
    'h',
    'l 7 7',
    'l 8 7',
    'l 8 0',
  ]);
  expect(() => stepsOf('M0 0Q1 1 2 0')).toThrow('Q');
});

test('an arc goes the way that its flags say, and stays on its circle', () => {
  expect(ends('M0 0a100 100 0 0 1 200 0')).toEqual(['m 0 0', 'c 100 -100', 'c 200 0']);
  expect(ends('M0 0a99.9 99.9 0 0 0 200 0')).toEqual(['m 0 0', 'c 100 100', 'c 200 0']);
  const curves = stepsOf('M100 0A100 100 0 1 0 0 100').slice(1);
  let from = { x: 100, y: 0 };
  for (const { points } of curves) {
    const middle = (axis: 'x' | 'y') =>
      (from[axis] + 3 * points[0][axis] + 3 * points[1][axis] + points[2][axis]) / 8;
    expect(Math.hypot(middle('x'), middle('y'))).toBeCloseTo(100, 1);
    from = points[2];
  }
  expect([from.x, from.y]).toEqual([expect.closeTo(0), expect.closeTo(100)]);
});
