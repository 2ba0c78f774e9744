import type { Readings } from './traverse';

// With notches, the solver's angles are not the turns themselves. A side of a notch swings with the side that it
// follows, and has a stiff skew of its own. Every other side has its turn from the last side that is no follower.

type Leaders = Readings['leaders'];

/** Ten thousand times stiffer than a corner, so a notch is skewed only by a measurement that nothing else can meet. */
const SKEW_GIVE = 0.01;

/** Rewrites, in place, slopes over the turns as slopes over the solver's angles. */
export function followSlopes(slopes: Float64Array, leaders: Leaders): void {
  const count = leaders.length;
  const byTurn = slopes.slice(0, count);
  const carried = new Float64Array(count);
  for (let side = 0; side < count; side++) {
    const leader = leaders[side];
    if (leader === undefined) continue;
    const bySwing = byTurn[side] - byTurn[(side + 1) % count];
    slopes[side] = SKEW_GIVE * bySwing;
    carried[leader] += bySwing;
    carried[side] -= bySwing;
  }
  for (let side = count - 1, onward = 0; side > 0; side--) {
    onward += carried[side];
    if (leaders[side] === undefined) slopes[side] += onward;
  }
}

/** How far each side swings for these changes in the turns. */
export function swingsOf(changes: number[]): number[] {
  let swing = 0;
  return changes.map((change) => (swing += change));
}

/** The changes in the turns once each follower has swung with its leader, and by its own skew if it has one. */
export function withFollowers(changes: number[], leaders: Leaders, skews: number[] = []): number[] {
  const [turns, swings] = [[...changes], swingsOf(changes)];
  leaders.forEach((leader, side) => {
    if (leader === undefined) return;
    const aside = swings[leader] - swings[side] + (skews[side] ?? 0);
    turns[side] += aside;
    turns[(side + 1) % turns.length] -= aside;
  });
  return turns;
}

/** The change in each turn that a change in the solver's angles makes. */
export const turnsFollowing = (change: Float64Array, leaders: Leaders): number[] =>
  withFollowers(
    leaders.map((leader, side) => (leader === undefined ? change[side] : 0)),
    leaders,
    leaders.map((_, side) => SKEW_GIVE * change[side]),
  );
