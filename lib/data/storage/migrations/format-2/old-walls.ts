import { around } from '@/lib/geometry/loop';
import { cross, dot } from '@/lib/geometry/point';

import { directionOf, type OldPiece, type OldSide } from './old-lengths';

/** A new side as the old ones that it is made of: stretch, then cheek, back, cheek and stretch for each notch. */
export type Wall = {
  sides: OldSide[];
  /** The two edges of the notch in its first corner. */
  corner?: OldSide[];
};

/** Of a sine or cosine: 0.01 mm in a metre. */
const EXACT = 1e-5;

const along = (a: OldSide, b: OldSide): number => dot(directionOf(a), directionOf(b));
export const parallel = (a: OldSide, b: OldSide): boolean =>
  Math.abs(cross(directionOf(a), directionOf(b))) < EXACT && along(a, b) > 0;

/** Gathers the old sides into new ones. A notch with an angle, a diagonal, a curve or two depths is left as sides. */
export function wallsOf({ segments, diagonals, closed }: OldPiece, mmOf: (side: OldSide) => number): Wall[] {
  const walls = segments.map((side): Wall => ({ sides: [side] }));
  const unmeasuredCorner = ({ sides: [{ id, cornerAngle }], corner }: Wall): boolean =>
    !corner &&
    !cornerAngle &&
    !diagonals.some(({ overall, cornerIds }) => !overall && cornerIds.includes(id));
  const isEdge = ({ sides }: Wall): boolean => sides.length === 1 && sides[0].followsId !== undefined;
  /** So many walls from `at` on, if all are straight and only those between the first and the last can be a notch's edges. */
  const runFrom = (at: number, count: number): Wall[] | undefined => {
    if (closed ? walls.length <= count : at + count > walls.length) return undefined;
    const run = Array.from({ length: count }, (_, step) => around(walls, at, step));
    const plain = run.slice(1, -1).every(isEdge) && run.slice(1).every(unmeasuredCorner);
    return plain && !run.some(({ sides }) => sides[0].curved) ? run : undefined;
  };
  const take = (taken: Wall[]): OldSide[] =>
    taken.flatMap((wall) => walls.splice(walls.indexOf(wall), 1)[0].sides);

  function gatherNotch(at: number): boolean {
    const run = runFrom(at, 5);
    if (!run) return false;
    const [wall, into, back, out, onward] = run.map(({ sides }) => sides[0]);
    const square =
      [into, out].every((cheek) => Math.abs(along(wall, cheek)) < EXACT) &&
      along(into, out) < 0 &&
      parallel(wall, back);
    if (!square || !parallel(wall, onward) || Math.abs(mmOf(into) - mmOf(out)) > 1e-3) return false;
    return run[0].sides.push(...take(run.slice(1))) > 0;
  }
  function gatherCorner(at: number): boolean {
    const run = runFrom(at, 4);
    if (!run) return false;
    const [before, first, second, after] = run.map(({ sides }) => sides[0]);
    if (first.followsId !== after.id || !parallel(first, after) || !parallel(second, before)) return false;
    run[3].corner = take(run.slice(1, 3));
    return true;
  }
  while (walls.some((_, at) => gatherNotch(at) || gatherCorner(at)));
  return walls;
}
