import { TOLERANCE } from '@/constants/limits';
import type { Finding } from '@/lib/drawing/checks/findings';
import type { CutSide, SolvedSide } from '@/lib/drawing/shapes';
import { carrierCrossings, distanceTo } from '@/lib/geometry/contact';
import { around, best } from '@/lib/geometry/loop';
import {
  advance,
  cross,
  distance,
  dot,
  leftOf,
  minus,
  plus,
  rotate,
  toRadians,
  towards,
  type Point,
} from '@/lib/geometry/point';
import { pointAt, respan, type Span } from '@/lib/geometry/span';

/** Sides nearer than this to one line would meet far away, so different allowances make a step instead. */
const IN_LINE_COSINE = Math.cos(toRadians(3));
/** Where an arc and its neighbour part by less than this when moved, they are tangent and have no clear crossing. */
const TANGENT_MM = 0.5;

export const allowanceOf = (side: SolvedSide): number => side.segment.allowanceMm ?? 0;

/** The way out of the stone at a side's first corner (0) or its last (1). */
const outwardAt = ({ outward, sweep }: SolvedSide, end: 0 | 1): Point =>
  sweep ? rotate(outward, sweep * (end - 0.5)) : outward;

/** A straight side moves in parallel, and an arc about its centre. */
const moved = (side: SolvedSide): Span => ({
  from: advance(side.from, outwardAt(side, 0), allowanceOf(side)),
  to: advance(side.to, outwardAt(side, 1), allowanceOf(side)),
  sweep: side.sweep,
});

/** An arc moved to its centre or past it is no arc. */
function passesCentre(side: SolvedSide): boolean {
  const { from, to } = moved(side);
  return dot(minus(to, from), towards(side.from, side.to)) <= TOLERANCE.touchMm;
}

/** Where the side before a corner now ends, and where the one after it starts. */
function joint(before: SolvedSide, after: SolvedSide): [Point, Point] | undefined {
  const corner = after.from;
  const [a, b] = [allowanceOf(before), allowanceOf(after)];
  const both = (point: Point): [Point, Point] => [point, point];
  if (!a && !b) return both(corner);
  const [first, second] = [moved(before), moved(after)];
  const [out, onward] = [outwardAt(before, 1), outwardAt(after, 0)];
  const cosine = dot(out, onward);
  const curved = before.sweep !== 0 || after.sweep !== 0;
  if (a === b && (!curved || distance(first.to, second.from) <= TANGENT_MM))
    return both(advance(corner, plus(out, onward), a / (1 + cosine)));
  if (curved) {
    if (passesCentre(before) || passesCentre(after)) return undefined;
    const arc = before.sweep ? first : second;
    const met = best(
      carrierCrossings(first, second),
      (point) => -distance(point, corner) - distanceTo(arc, point) / 100,
    );
    if (met) return both(met);
    return before.sweep && after.sweep && cosine > IN_LINE_COSINE ? [first.to, second.from] : undefined;
  }
  if (cosine > IN_LINE_COSINE) return [first.to, second.from];
  return both(advance(first.to, leftOf(out), (b - a * cosine) / cross(out, onward)));
}

export const asMeasured = (sides: SolvedSide[]): CutSide[] =>
  sides.map((solved) => ({ from: solved.from, to: solved.to, sweep: solved.sweep, solved }));

/** Moves each side of a closed outline by its allowance. Its neighbours extend or shorten to meet it. */
export function applyAllowances(sides: SolvedSide[]): { sides: CutSide[]; faults: Finding[] } {
  const measured = asMeasured(sides);
  if (!sides.some(allowanceOf)) return { sides: measured, faults: [] };
  const joints = sides.map((side, index) => joint(around(sides, index, -1), side));

  const finished: CutSide[] = [];
  for (const [index, side] of measured.entries()) {
    const [from, to] = [joints[index]?.[1], around(joints, index, 1)?.[0]];
    const next = from && to && respan({ ...side, ...moved(side.solved) }, from, to);
    const keepsItsWay =
      next &&
      !passesCentre(side.solved) &&
      (side.sweep
        ? next.sweep * side.sweep > 0
        : dot(minus(next.to, next.from), towards(side.from, side.to)) > TOLERANCE.touchMm);
    if (next && keepsItsWay) {
      finished.push(next);
      continue;
    }
    const culprit =
      best(
        [-1, 1, 0].map((step) => around(sides, index, step)),
        (near) => Math.abs(allowanceOf(near)),
      ) ?? side.solved;
    const figures = { name: culprit.letter, mm: allowanceOf(culprit), side: side.solved.letter };
    const feature = { kind: 'side', id: culprit.segment.id } as const;
    return {
      sides: measured,
      faults: [{ kind: 'allowance-misfit', ...figures, at: pointAt(side, 0.5), feature }],
    };
  }
  return { sides: finished, faults: [] };
}
