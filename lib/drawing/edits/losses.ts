import type { Piece, Segment } from '@/lib/model/piece';
import { writeDegrees } from '@/lib/units/angle';
import { writeMm } from '@/lib/units/length';

import { cornerName, degreesOf, letterOf } from '../drawn';
import { CUTOUT_NAMES } from '../place-cutouts';

const goneFrom = <T extends { id: string }>(before: T[], after: T[]): T[] =>
  before.filter(({ id }) => !after.some((kept) => kept.id === id));

function lostFromSide(
  was: Segment,
  now: Segment | undefined,
  sideCount: number,
  overalls: number[],
): string[] {
  const [side, corner] = [`side ${letterOf(was.order)}`, `corner ${cornerName(was.order, sideCount)}`];
  return [
    was.measuredMm &&
      !now?.measuredMm &&
      !overalls.includes(was.measuredMm) &&
      `the length of ${side}, ${writeMm(was.measuredMm)} mm`,
    was.radiusMm && !now?.radiusMm && `the radius of ${side}, ${writeMm(was.radiusMm)} mm`,
    was.riseMm && !now?.riseMm && `the rise of ${side}, ${writeMm(was.riseMm)} mm`,
    was.allowanceMm && !now?.allowanceMm && `the allowance on ${side}`,
    was.cornerAngle &&
      !now?.cornerAngle &&
      `the angle at ${corner}, ${writeDegrees(degreesOf(was.cornerAngle))}°`,
    was.cornerTreatment && !now?.cornerTreatment && `the ${was.cornerTreatment.kind} at ${corner}`,
  ].filter((loss) => typeof loss === 'string');
}

/** What the user entered and an edit would clear, so that it can be said first. */
export const lossesBetween = (before: Piece, after: Piece): string[] => [
  ...before.segments.flatMap((was) =>
    lostFromSide(
      was,
      after.segments.find(({ id }) => id === was.id),
      before.segments.length,
      goneFrom(after.diagonals, before.diagonals).map(({ measuredMm }) => measuredMm),
    ),
  ),
  ...goneFrom(before.diagonals, after.diagonals).map(
    ({ measuredMm, overall }) =>
      `the ${overall ? 'overall length' : 'diagonal'} of ${writeMm(measuredMm)} mm`,
  ),
  ...goneFrom(before.cutouts, after.cutouts).map(({ kind }) => `the ${CUTOUT_NAMES[kind].toLowerCase()}`),
  ...goneFrom(before.seams, after.seams).map(() => 'a seam'),
];
