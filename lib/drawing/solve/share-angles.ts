import { best } from '@/lib/geometry/loop';

import type { Facing } from './facing';
import type { Readings, Traverse } from './traverse';

/**
 * Sets each measured corner, and lets one other take up the difference: the one that keeps facing sides parallel.
 * That one may be measured itself, and then passes on only what is left, so confirming an angle moves nothing.
 */
export function shareAngles(drawn: Traverse, readings: Readings, facing: Facing[][]): Traverse {
  const turns = [...drawn.turns];
  const settled = new Set<number>();

  const skewIfTakenBy = (taker: number, difference: number): number => {
    let swing = 0;
    const swings = turns.map(
      (turn, index) => (swing += turn - drawn.turns[index] - (index === taker ? difference : 0)),
    );
    let skew = 0;
    facing.forEach((others, side) => {
      for (const { other, weight } of others) skew += weight * Math.abs(swings[side] - swings[other]);
    });
    return skew;
  };

  readings.turns.forEach((measured, corner) => {
    if (measured === undefined) return;
    const difference = measured - turns[corner];
    turns[corner] = measured;
    settled.add(corner);
    if (!readings.closed || Math.abs(difference) < 1e-12) return;
    // Among equals, the corner whose taking it swings the least length of outline.
    const swung = (taker: number): number => {
      const [first, last] = [Math.min(corner, taker), Math.max(corner, taker)];
      const between = drawn.lengths.reduce(
        (total, mm, side) => total + (side >= first && side < last ? mm : 0),
        0,
      );
      const whole = drawn.lengths.reduce((total, mm) => total + mm, 0);
      return Math.min(between, whole - between) / whole;
    };
    const free = turns.map((_, index) => index).filter((index) => !settled.has(index));
    const taker = best(
      free,
      (index) => -skewIfTakenBy(index, difference) / Math.abs(difference) - swung(index) * 1e-4,
    );
    if (taker !== undefined) turns[taker] -= difference;
  });
  return { ...drawn, turns };
}
