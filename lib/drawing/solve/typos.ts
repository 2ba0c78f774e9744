import { Matrix } from 'ml-matrix';

import { TOLERANCE } from '@/constants/limits';
import { around } from '@/lib/geometry/loop';
import { cross, distance, dot, minus, ORIGIN, towards, unitAt } from '@/lib/geometry/point';
import type { Piece } from '@/lib/model/piece';

import type { Finding } from '../checks/findings';
import { insideDegrees } from '../drawn';
import type { SolvedOutline } from '../shapes';
import { diagonalName } from '../station';
import { conditionsAt, factorise, type Condition } from './conditions';
import { isSketched } from './loose-corner';
import { diagonalReading, directionsOf, pointsOf, type Readings, type Stages } from './traverse';

type Outline = Pick<SolvedOutline, 'sides' | 'winding' | 'looseCorner'>;
type Verdict = Pick<SolvedOutline, 'freeing' | 'faults' | 'doubts'>;

/** A measurement that shows less than this share of another's error says nothing about it. */
const LEAST_SHOWN = 0.02;
/** Sides within 45° of a gap could have caused it. */
const ALONG_GAP = Math.SQRT1_2;

/**
 * Tells whether a spare measurement rules out an error of some size: it would have been missed by that error, and it
 * is not. The error is given by what a millimetre of it does to each condition.
 */
function spareMeasurements(conditions: Condition[]): (errors: number[], mm: number) => boolean {
  const inverse = factorise(conditions).solve(Matrix.eye(conditions.length));
  const leftOver = (row: number, misses: number[]): number =>
    Math.abs(
      misses.reduce((total, miss, at) => total + miss * inverse.get(row, at), 0) * conditions[row].slack,
    );
  const misses = conditions.map(({ miss }) => miss);
  return (errors, mm) =>
    conditions.some((_, row) => {
      const shown = leftOver(row, errors);
      return (
        shown > LEAST_SHOWN && leftOver(row, misses) <= Math.max(TOLERANCE.diagonalMissMm, shown * mm) / 2
      );
    });
}

/** What freeing took up unseen: the gap, and each diagonal's miss. */
function uncheckedSlack(
  piece: Piece,
  { sides }: Outline,
  { held, solved }: Stages,
  readings: Readings,
  gapMm: number,
): Finding[] {
  const [before, after] = [pointsOf(held), pointsOf(solved)];
  const misses = readings.diagonals.map(({ from, to, mm }) =>
    Math.abs(distance(before[from], before[to]) - mm),
  );
  const large = (mm: number): boolean => mm > TOLERANCE.uncheckedMm + 1e-6;
  if (!large(gapMm) && !misses.some(large)) return [];

  // A check measure that agrees is a spare measurement, though it shapes nothing.
  const checks = (piece.checkMeasure ? [diagonalReading(piece, piece.checkMeasure)] : []).flatMap(
    ({ from, to, mm }) => {
      const foundMm = distance(after[from], after[to]);
      return Math.abs(foundMm - mm) <= TOLERANCE.checkedMm ? { from, to, mm: foundMm } : [];
    },
  );
  const conditions = conditionsAt(solved, { ...readings, diagonals: [...readings.diagonals, ...checks] });
  const ruledOut = spareMeasurements(conditions);
  const gapWay = towards(before[sides.length], before[0]);
  const sidesVouched = (): boolean =>
    directionsOf(solved).every((direction, side) => {
      if (readings.lengths[side] === undefined || Math.abs(dot(direction, gapWay)) < ALONG_GAP) return true;
      const errors = conditions.map(({ run }) =>
        run && side >= run.from && side < run.to ? dot(direction, run.way) : 0,
      );
      return ruledOut(errors, gapMm);
    });
  const diagonals = piece.diagonals.flatMap(({ id, cornerIds }, row): Finding[] => {
    const [mm, errors] = [misses[row], conditions.map((_, at) => Number(at === row))];
    if (!large(mm) || ruledOut(errors, mm)) return [];
    return [
      {
        kind: 'unchecked-diagonal',
        name: diagonalName(cornerIds, sides),
        mm,
        feature: { kind: 'diagonal', id },
      },
    ];
  });
  return large(gapMm) && !sidesVouched() ? [{ kind: 'unchecked-gap', mm: gapMm }, ...diagonals] : diagonals;
}

/** Freed corners can close an outline round a mistyped length. This says where they may have. */
export function judgeFreeing(piece: Piece, outline: Outline, stages: Stages, readings: Readings): Verdict {
  const [{ sides, winding }, { drawn, held }] = [outline, stages];
  const short = piece.closed ? minus(held.start, pointsOf(held)[sides.length]) : ORIGIN;
  const gap = { x: dot(unitAt(held.heading), short), y: winding * cross(unitAt(held.heading), short) };
  const gapMm = distance(gap, ORIGIN);
  const heldDegrees = held.turns.map((turn) => insideDegrees(turn, winding));

  const sketched = drawn.turns.map((turn, at) => isSketched(piece, at, turn));
  const gapUnmoved = distance(gap, piece.confirmedGap ?? ORIGIN) < TOLERANCE.uncheckedMm - 1e-6;
  const moved = sides.flatMap(({ segment, cornerDeg: found, cornerName: name, from: at }, index) => {
    if (found === undefined || segment.cornerAngle || sketched[index]) return [];
    const off = (degrees = Infinity): number => Math.abs(found - degrees);
    const confirmed = gapUnmoved && off(segment.cornerConfirmedDeg) <= TOLERANCE.angleMissDeg;
    if (confirmed || off(heldDegrees[index]) <= TOLERANCE.freedCornerDeg) return [];
    return {
      name,
      held: heldDegrees[index],
      found,
      at,
      feature: { kind: 'corner', id: segment.id } as const,
    };
  });
  const freeing = { gap, gapMm, heldDegrees, movedIds: moved.map(({ feature }) => feature.id) };

  // A tap snaps to square from 14° away, so a lone square corner in a sketch is as likely chance as meant.
  const tapped = piece.segments.some((side) => side.tapped);
  const byEye = sketched.every((is, at) => is || (tapped && around(sketched, at, 1)));
  if (byEye && outline.looseCorner === undefined && sides.every(({ fixed }) => fixed))
    return { freeing, faults: [], doubts: moved.map((corner) => ({ kind: 'unchecked-corner', ...corner })) };

  const wide = gapMm > TOLERANCE.freedGapMm + 1e-6 && !gapUnmoved;
  const corners = moved.map((corner): Finding => ({ kind: 'freed-corner', ...corner, gapMm }));
  // One slip is one fault, so a wide gap stands for the corners that it moved.
  const faults: Finding[] = wide ? [{ kind: 'freed-gap', mm: gapMm, at: sides[0].from }] : corners;
  const accepted = piece.confirmedGap && gapUnmoved;
  const doubts =
    faults.length > 0 ? [] : uncheckedSlack(piece, outline, stages, readings, accepted ? 0 : gapMm);
  return { freeing, faults, doubts };
}
