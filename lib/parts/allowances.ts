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
  toRadians,
  towards,
  type Point,
} from '@/lib/geometry/point';
import { moveSpan, pointAt, respan, type Span } from '@/lib/geometry/span';

/** Sides nearer than this to one line would meet far away, so different allowances make a step instead. */
const IN_LINE_COSINE = Math.cos(toRadians(3));

export const allowanceOf = (side: SolvedSide): number => (side.sweep ? 0 : (side.segment.allowanceMm ?? 0));

const moved = (side: SolvedSide): Span =>
  moveSpan(side, (point) => advance(point, side.outward, allowanceOf(side)));

/** Where the side before a corner now ends, and where the one after it starts. */
function joint(before: SolvedSide, after: SolvedSide): [Point, Point] | undefined {
  const corner = after.from;
  const [a, b] = [allowanceOf(before), allowanceOf(after)];
  const both = (point: Point | undefined): [Point, Point] | undefined => point && [point, point];
  if (!a && !b) return both(corner);
  if (before.sweep || after.sweep) {
    const arc = before.sweep ? before : after;
    return both(
      best(
        carrierCrossings(moved(before), moved(after)),
        (point) => -distance(point, corner) - distanceTo(arc, point) / 100,
      ),
    );
  }
  const cosine = dot(before.outward, after.outward);
  if (a === b) return both(advance(corner, plus(before.outward, after.outward), a / (1 + cosine)));
  if (cosine > IN_LINE_COSINE) return [moved(before).to, moved(after).from];
  const slide = (b - a * cosine) / cross(before.outward, after.outward);
  return both(advance(moved(before).to, leftOf(before.outward), slide));
}

export const asMeasured = (sides: SolvedSide[]): CutSide[] =>
  sides.map((solved) => ({ from: solved.from, to: solved.to, sweep: solved.sweep, solved }));

/** Moves each straight side of a closed outline by its allowance. Its neighbours extend or shorten to meet it. */
export function applyAllowances(sides: SolvedSide[]): { sides: CutSide[]; faults: Finding[] } {
  const measured = asMeasured(sides);
  if (!sides.some(allowanceOf)) return { sides: measured, faults: [] };
  const joints = sides.map((side, index) => joint(around(sides, index, -1), side));

  const finished: CutSide[] = [];
  for (const [index, side] of measured.entries()) {
    const [from, to] = [joints[index]?.[1], around(joints, index, 1)?.[0]];
    const next = from && to && respan(side, from, to);
    const keepsItsWay =
      next &&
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
