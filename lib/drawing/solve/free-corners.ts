import { LIMITS, TOLERANCE } from '@/constants/limits';
import { distance } from '@/lib/geometry/point';

import { conditionsAt, factorise, fixedBy, GIVE, leastChange, type Method } from './conditions';
import { derivedSides, pointsOf, type Readings, type Traverse } from './traverse';

const [MOST_STEPS, LONGEST_STEP] = [30, 0.3];
/** What a step leaves to do is about its square: after this one, 0.0001 mm on ten metres. */
const SETTLED = 1e-4;

/** So much slack that only what the measurements say clearly moves a corner. */
const LOOSE = 1e4;
const AGREED_MM = 1e-3;

type Freed = { traverse: Traverse; fixed: boolean[]; settled: boolean; missMm: number };

/**
 * Lets corners and derived sides give, as little as they can, until the diagonals and angles hold (minimum-norm
 * Newton). Measured sides stay exact. Gives nothing when no closed outline comes of it.
 */
function fit(held: Traverse, readings: Readings, method?: Method): Freed | undefined {
  const derived = derivedSides(readings);
  const corners = held.turns.length;
  const traverse = { ...held, turns: [...held.turns], lengths: [...held.lengths] };

  for (let step = 1; ; step++) {
    const conditions = conditionsAt(traverse, readings, method);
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

    const fixed = readings.lengths.map((mm) => mm !== undefined);
    if (derived.length > 0 && derived.length <= conditions.length) {
      const isFixed = fixedBy(conditions, factors);
      derived.forEach((side, place) => (fixed[side] = isFixed(corners + place)));
    }
    const missMm = Math.max(...conditionsAt(traverse, readings).map(({ miss }) => Math.abs(miss)));
    return { traverse, fixed, settled: longest <= SETTLED, missMm };
  }
}

/** The outline that meets every measurement or, where they disagree, shares the misses between them. */
export function freeCorners(held: Traverse, readings: Readings): Freed | undefined {
  const exact = fit(held, readings);
  if (exact?.settled && exact.missMm <= AGREED_MM) return exact;
  // Across a gap, a spare measurement seems to say a little of its own, and corners swing far to take up its miss.
  const shared = fit(held, readings, { asClosed: true });
  if (shared?.settled) return shared;
  // Honest figures can have no exact answer, as when the distances between three corners in line do not add up.
  const near = fit(held, readings, { asClosed: true, yielding: LOOSE });
  return near && near.missMm <= TOLERANCE.diagonalMissMm ? near : exact;
}
