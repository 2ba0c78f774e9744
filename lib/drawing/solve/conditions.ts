import { LuDecomposition, Matrix } from 'ml-matrix';

import { TOLERANCE } from '@/constants/limits';
import { sum } from '@/lib/geometry/loop';
import { advance, distance, minus, toRadians, towards, wrapAngle, type Point } from '@/lib/geometry/point';

import { derivedSides, pointsOf, type Readings, type Traverse } from './traverse';

/** A condition on the unknowns (an angle for each side, then each derived side's log length), to first order, in millimetres. */
export type Condition = {
  slopes: Float64Array;
  miss: number;
  slack: number;
  /** If it is on a distance: the corners that this runs between, and its direction. */
  run?: { from: number; to: number; way: Point };
};

const CORNER_STIFFNESS = 10;
/** Closing must hold. Diagonals and angles give way to each other where there are more than the shape needs. */
const [FIRM, YIELDING] = [1e-7, 1e-2];
/** Weighs a missed angle against a missed diagonal as their tolerances do. */
const MM_PER_RADIAN = TOLERANCE.diagonalMissMm / toRadians(TOLERANCE.angleMissDeg);
export const GIVE = 1 / Math.sqrt(CORNER_STIFFNESS);

/** The corners with the gap shared out along the outline. */
function closedUp(points: Point[], lengths: number[], gap: Point): Point[] {
  const whole = sum(lengths, Number);
  let walkedMm = 0;
  return points.map((point, at) => advance(point, gap, (walkedMm += lengths[at - 1] ?? 0) / whole));
}

/** `yielding` is the slack of diagonals and angles. `asClosed` takes the slopes with the gap shared out. */
export type Method = { yielding?: number; asClosed?: boolean };

export function conditionsAt(
  traverse: Traverse,
  readings: Readings,
  { yielding = YIELDING, asClosed }: Method = {},
): Condition[] {
  const [walked, derived] = [pointsOf(traverse), derivedSides(readings)];
  const corners = traverse.turns.length;
  const gap = minus(walked[0], walked[corners]);
  const points = asClosed && readings.closed ? closedUp(walked, traverse.lengths, gap) : walked;
  const blank = (): Float64Array => new Float64Array(corners + derived.length);

  const reach = (from: number, to: number, way: Point, miss: number, slack: number): Condition => {
    const [slopes, end, { x, y }] = [blank(), points[to], way];
    for (let at = from + 1; at < to; at++)
      slopes[at] = GIVE * ((end.x - points[at].x) * y - (end.y - points[at].y) * x);
    derived.forEach((side, place) => {
      if (side < from || side >= to) return;
      slopes[corners + place] =
        (points[side + 1].x - points[side].x) * x + (points[side + 1].y - points[side].y) * y;
    });
    return { slopes, miss, slack, run: { from, to, way } };
  };
  const turning = (from: number, to: number, miss: number, slack: number): Condition => ({
    slopes: blank().fill(GIVE * MM_PER_RADIAN, from, to),
    miss: miss * MM_PER_RADIAN,
    slack,
  });

  const conditions = readings.diagonals.map(({ from, to, mm }) =>
    reach(from, to, towards(points[from], points[to]), mm - distance(walked[from], walked[to]), yielding),
  );
  readings.turns.forEach((turn, at) => {
    if (turn !== undefined) conditions.push(turning(at, at + 1, turn - traverse.turns[at], yielding));
  });
  if (readings.closed) {
    const whole = traverse.turns.reduce((total, turn) => total + turn, 0);
    conditions.push(
      reach(0, corners, { x: 1, y: 0 }, gap.x, FIRM),
      reach(0, corners, { x: 0, y: 1 }, gap.y, FIRM),
      turning(0, corners, -wrapAngle(whole), FIRM),
    );
  }
  return conditions;
}

export function factorise(conditions: Condition[]): LuDecomposition {
  const normal = new Matrix(conditions.length, conditions.length);
  conditions.forEach(({ slopes, slack }, row) => {
    for (let column = 0; column <= row; column++) {
      const other = conditions[column].slopes;
      let product = column === row ? slack : 0;
      for (let at = 0, count = slopes.length; at < count; at++) product += slopes[at] * other[at];
      normal.set(row, column, product).set(column, row, product);
    }
  });
  return new LuDecomposition(normal);
}

/** The smallest change in the unknowns that makes good the given misses. */
export function leastChange(
  conditions: Condition[],
  factors: LuDecomposition,
  misses: number[],
): Float64Array {
  const pulls = factors.solve(Matrix.columnVector(misses)).getColumn(0);
  const change = new Float64Array(conditions[0].slopes.length);
  conditions.forEach(({ slopes }, row) => {
    for (let at = 0; at < change.length; at++) change[at] += slopes[at] * pulls[row];
  });
  return change;
}

/** Tells whether the conditions alone would undo a change in an unknown. */
export function fixedBy(
  conditions: Condition[],
  factors = factorise(conditions),
): (unknown: number) => boolean {
  return (unknown) => {
    const pushed = conditions.map(({ slopes }) => slopes[unknown]);
    return !factors.isSingular() && leastChange(conditions, factors, pushed)[unknown] > 0.999;
  };
}
