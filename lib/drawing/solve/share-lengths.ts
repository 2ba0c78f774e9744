import { LIMITS } from '@/constants/limits';
import { best } from '@/lib/geometry/loop';
import { advance, cross, dot, ORIGIN, type Point } from '@/lib/geometry/point';

import type { Facing } from './facing';
import { derivedSides, directionsOf, nearlyParallel, type Readings, type Traverse } from './traverse';

type Share = { side: number; mm: number }[];

const EXACT_MM = 1e-7;

/** Measured sides that face each other change as one, so that confirming a length moves nothing. */
function measuredGroups(readings: Readings, facing: Facing[][]): number[][] {
  const groups = readings.lengths.map((mm, side) => (mm === undefined ? [] : [side]));
  readings.lengths.forEach((_, side) => {
    const partner = best(facing[side], ({ weight }) => weight)?.other;
    if (partner === undefined || !groups[side].length || !groups[partner].length) return;
    const merged = [...new Set([...groups[side], ...groups[partner]])];
    for (const member of merged) groups[member] = merged;
  });
  return [...new Set(groups)].filter((group) => group.length > 0);
}

/** One derived side if it can close the gap alone; else two; else one takes what lies along it. */
function shareOfRest(gap: Point, derived: number[], directions: Point[], lengths: number[]): Share {
  const gentlest = (shares: Share[]): Share | undefined =>
    best(
      shares.filter((share) => share.every(({ side, mm }) => lengths[side] + mm >= LIMITS.minLengthMm)),
      (share) =>
        -Math.log(share.reduce((strain, { side, mm }) => strain + (mm / lengths[side]) ** 2, 1e-300)),
    );
  const singles = derived.map((side) => [{ side, mm: dot(gap, directions[side]) }]);
  const left = ([{ side }]: Share): number => Math.abs(cross(gap, directions[side]));
  const alone = gentlest(singles.filter((share) => left(share) < EXACT_MM));
  if (alone) return alone;

  const pairs: Share[] = [];
  for (const a of derived) {
    for (const b of derived) {
      if (b <= a || nearlyParallel(directions[a], directions[b])) continue;
      const spread = cross(directions[a], directions[b]);
      pairs.push([
        { side: a, mm: cross(gap, directions[b]) / spread },
        { side: b, mm: cross(directions[a], gap) / spread },
      ]);
    }
  }
  return gentlest(pairs) ?? gentlest(singles) ?? [];
}

/** Sets each measured length with the corners held. The change goes to the derived side that faces it, so depths stay. */
export function shareLengths(angled: Traverse, readings: Readings, facing: Facing[][]): Traverse {
  const lengths = angled.lengths.map((mm, side) => readings.lengths[side] ?? mm);
  if (!readings.closed) return { ...angled, lengths };
  const directions = directionsOf(angled);

  const followed = [...lengths];
  for (const group of measuredGroups(readings, facing)) {
    const candidates = group
      .flatMap((side) => facing[side])
      .filter(({ other }) => readings.lengths[other] === undefined);
    const taker = best(candidates, ({ weight }) => weight)?.other;
    if (taker === undefined) continue;
    for (const side of group) {
      followed[taker] -= (lengths[side] - angled.lengths[side]) * dot(directions[side], directions[taker]);
    }
  }
  followed.forEach((mm, side) => {
    if (mm >= LIMITS.minLengthMm) lengths[side] = mm;
  });

  const gap = lengths.reduce((end, mm, side) => advance(end, directions[side], -mm), ORIGIN);
  if (Math.hypot(gap.x, gap.y) > EXACT_MM) {
    for (const { side, mm } of shareOfRest(gap, derivedSides(readings), directions, lengths))
      lengths[side] += mm;
  }
  return { ...angled, lengths };
}

/** With the corners held, a derived side is fixed when no other could make up for a change in it. */
export function fixedByClosing(traverse: Traverse, readings: Readings): boolean[] {
  const directions = directionsOf(traverse);
  const derived = derivedSides(readings);
  return readings.lengths.map((mm, side) => {
    if (mm !== undefined) return true;
    const first = derived.find((other) => other !== side);
    const sameWay = (other: number): boolean =>
      first !== undefined && nearlyParallel(directions[first], directions[other]);
    return readings.closed && derived.every((other) => sameWay(other) === (other !== side));
  });
}
