import { toDegrees } from '@/lib/geometry/point';

import { conditionsAt, fixedBy } from './conditions';
import type { Readings, Traverse } from './traverse';

/** A corner that was moved by less than the first is taken as drawn, and by less than the second is not worth a word. */
const [STIRRED_DEG, MOVED_DEG] = [0.02, 0.1];

/** Templates, snapping and typed directions give angles in whole hundredths of a degree. A finger does not. */
function isRoundAngle(turn: number): boolean {
  const hundredths = 100 * toDegrees(turn);
  return Math.abs(hundredths - Math.round(hundredths)) < 1e-4;
}

/**
 * A corner whose angle nobody chose and no measurement fixes: it was drawn by eye, or took a share of what too few
 * diagonals asked for. Of several, the one that is farthest from square.
 */
export function looseCorner(
  drawn: Traverse,
  held: Traverse,
  solved: Traverse,
  readings: Readings,
): number | undefined {
  const beyond = (degrees: number): number[] =>
    solved.turns.flatMap((turn, at) =>
      readings.turns[at] === undefined &&
      (!isRoundAngle(drawn.turns[at]) || Math.abs(toDegrees(turn - held.turns[at])) > degrees)
        ? [at]
        : [],
    );
  const skew = (at: number): number => Math.abs(Math.sin(2 * solved.turns[at]));
  const suspects = beyond(MOVED_DEG).sort((a, b) => skew(b) - skew(a));
  if (suspects.length === 0) return undefined;
  const unsure = new Set(beyond(STIRRED_DEG));
  const conditions = conditionsAt(solved, held, readings);
  for (const { slopes } of conditions)
    for (let at = 0; at < solved.turns.length; at++) if (!unsure.has(at)) slopes[at] = 0;
  const isFixed = fixedBy(conditions);
  return suspects.find((at) => !isFixed(at));
}
