import { best, sum } from '@/lib/geometry/loop';

import type { Facing } from './facing';
import type { Readings, Traverse } from './traverse';

/**
 * Sets each measured corner, and lets one other take up the difference: the one that keeps facing sides parallel.
 * That one may be measured itself, and then passes on only what is left, so confirming an angle moves nothing.
 */
export function shareAngles(drawn: Traverse, readings: Readings, facing: Facing[][]): Traverse {
  let changes = drawn.turns.map(() => 0);
  const settled = new Set<number>();

  const takenBy = (taker: number, difference: number): number[] =>
    changes.map((change, index) => change - (index === taker ? difference : 0));
  const skewOf = (tried: number[]): number => {
    let [swing, skew] = [0, 0];
    const swings = tried.map((change) => (swing += change));
    facing.forEach((others, side) => {
      for (const { other, weight } of others) skew += weight * Math.abs(swings[side] - swings[other]);
    });
    return skew;
  };

  readings.turns.forEach((measured, corner) => {
    if (measured === undefined) return;
    const difference = measured - drawn.turns[corner] - changes[corner];
    changes[corner] += difference;
    settled.add(corner);
    if (!readings.closed || Math.abs(difference) < 1e-12) return;
    // Among equals, the corner whose taking it swings the least length of outline.
    const swung = (taker: number): number => {
      const [first, last] = [Math.min(corner, taker), Math.max(corner, taker)];
      const between = sum(drawn.lengths.slice(first, last), Number);
      const whole = sum(drawn.lengths, Number);
      return Math.min(between, whole - between) / whole;
    };
    const free = changes.map((_, index) => index).filter((index) => !settled.has(index));
    const taker = best(
      free,
      (index) => -skewOf(takenBy(index, difference)) / Math.abs(difference) - swung(index) * 1e-4,
    );
    if (taker !== undefined) changes = takenBy(taker, difference);
  });
  return { ...drawn, turns: drawn.turns.map((turn, index) => turn + changes[index]) };
}
