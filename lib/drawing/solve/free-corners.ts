import { LuDecomposition, Matrix } from 'ml-matrix';

import { LIMITS, TOLERANCE } from '@/constants/limits';
import { distance, toRadians, towards, wrapAngle, type Point } from '@/lib/geometry/point';

import { pointsOf, type Readings, type Traverse } from './traverse';

/** A condition on the unknowns (every turn, then each derived side's log length), to first order, in millimetres. */
type Condition = { slopes: Float64Array; miss: number; slack: number };

const CORNER_STIFFNESS = 10;
/** Closing must hold. Diagonals and angles give way to each other where there are more than the shape needs. */
const [FIRM, YIELDING] = [1e-7, 1e-2];
/** Weighs a missed angle against a missed diagonal as their tolerances do. */
const MM_PER_RADIAN = TOLERANCE.diagonalMissMm / toRadians(TOLERANCE.angleMissDeg);
const [MOST_STEPS, LONGEST_STEP, SETTLED] = [30, 0.3, 1e-7];
const GIVE = 1 / Math.sqrt(CORNER_STIFFNESS);

function conditionsAt(traverse: Traverse, readings: Readings, derived: number[]): Condition[] {
  const points = pointsOf(traverse);
  const corners = traverse.turns.length;
  const blank = (): Float64Array => new Float64Array(corners + derived.length);

  const reach = (from: number, to: number, { x, y }: Point, wanted: number, slack: number): Condition => {
    const slopes = blank();
    const end = points[to];
    for (let at = from + 1; at < to; at++)
      slopes[at] = GIVE * ((end.x - points[at].x) * y - (end.y - points[at].y) * x);
    derived.forEach((side, place) => {
      if (side < from || side >= to) return;
      slopes[corners + place] =
        (points[side + 1].x - points[side].x) * x + (points[side + 1].y - points[side].y) * y;
    });
    return { slopes, miss: wanted - ((end.x - points[from].x) * x + (end.y - points[from].y) * y), slack };
  };
  const turning = (from: number, to: number, miss: number, slack: number): Condition => ({
    slopes: blank().fill(GIVE * MM_PER_RADIAN, from, to),
    miss: miss * MM_PER_RADIAN,
    slack,
  });

  const conditions = readings.diagonals.map(({ from, to, mm }) =>
    reach(from, to, towards(points[from], points[to]), mm, YIELDING),
  );
  readings.turns.forEach((turn, at) => {
    if (turn !== undefined) conditions.push(turning(at, at + 1, turn - traverse.turns[at], YIELDING));
  });
  if (readings.closed) {
    const whole = traverse.turns.reduce((total, turn) => total + turn, 0);
    conditions.push(
      reach(0, corners, { x: 1, y: 0 }, 0, FIRM),
      reach(0, corners, { x: 0, y: 1 }, 0, FIRM),
      turning(0, corners, -wrapAngle(whole), FIRM),
    );
  }
  return conditions;
}

function factorise(conditions: Condition[]): LuDecomposition {
  const normal = new Matrix(conditions.length, conditions.length);
  conditions.forEach(({ slopes, slack }, row) => {
    for (let column = 0; column <= row; column++) {
      const other = conditions[column].slopes;
      let product = column === row ? slack : 0;
      for (let at = 0; at < slopes.length; at++) product += slopes[at] * other[at];
      normal.set(row, column, product).set(column, row, product);
    }
  });
  return new LuDecomposition(normal);
}

/** The smallest change in the unknowns that makes good the given misses. */
function leastChange(conditions: Condition[], factors: LuDecomposition, misses: number[]): Float64Array {
  const pulls = factors.solve(Matrix.columnVector(misses)).getColumn(0);
  const change = new Float64Array(conditions[0].slopes.length);
  conditions.forEach(({ slopes }, row) => {
    for (let at = 0; at < change.length; at++) change[at] += slopes[at] * pulls[row];
  });
  return change;
}

/**
 * Lets corners and derived sides give, as little as they can, until the diagonals and angles hold (minimum-norm
 * Newton). Measured sides stay exact. Gives nothing when no closed outline comes of it.
 */
export function freeCorners(
  held: Traverse,
  readings: Readings,
): { traverse: Traverse; fixed: boolean[] } | undefined {
  const derived = readings.lengths.flatMap((mm, side) => (mm === undefined ? [side] : []));
  const corners = held.turns.length;
  const traverse = { ...held, turns: [...held.turns], lengths: [...held.lengths] };

  for (let step = 1; ; step++) {
    const conditions = conditionsAt(traverse, readings, derived);
    const factors = factorise(conditions);
    if (factors.isSingular()) return undefined;
    const change = leastChange(
      conditions,
      factors,
      conditions.map(({ miss }) => miss),
    );
    const longest = change.reduce((most, amount) => Math.max(most, Math.abs(amount)), 0);
    const part = Math.min(1, LONGEST_STEP / longest);
    for (let at = 0; at < corners; at++) traverse.turns[at] += GIVE * change[at] * part;
    derived.forEach((side, place) => (traverse.lengths[side] *= Math.exp(change[corners + place] * part)));
    if (longest > SETTLED && step < MOST_STEPS) continue;

    const gap = readings.closed ? distance(held.start, pointsOf(traverse)[corners]) : 0;
    if (!(gap <= TOLERANCE.touchMm && traverse.lengths.every((mm) => mm >= LIMITS.minLengthMm)))
      return undefined;

    // A side is fixed if the conditions alone would undo a change in it.
    const fixed = readings.lengths.map((mm) => mm !== undefined);
    if (derived.length <= conditions.length) {
      derived.forEach((side, place) => {
        const pushed = conditions.map(({ slopes }) => slopes[corners + place]);
        fixed[side] = leastChange(conditions, factors, pushed)[corners + place] > 0.999;
      });
    }
    return { traverse, fixed };
  }
}
