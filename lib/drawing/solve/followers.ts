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

/** The change in each turn that a change in the solver's angles makes. */
export function turnsFollowing(change: Float64Array, leaders: Leaders): number[] {
  const turns = leaders.map((leader, side) => (leader === undefined ? change[side] : 0));
  let swing = -turns[0];
  const swings = turns.map((turn) => (swing += turn));
  leaders.forEach((leader, side) => {
    if (leader === undefined) return;
    const aside = swings[leader] - swings[side] + SKEW_GIVE * change[side];
    turns[side] += aside;
    turns[(side + 1) % turns.length] -= aside;
  });
  return turns;
}
