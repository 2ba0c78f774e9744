import { TOLERANCE } from '@/constants/limits';
import { best } from '@/lib/geometry/loop';
import { distance } from '@/lib/geometry/point';
import type { Piece, Station } from '@/lib/model/piece';
import { writeDegrees } from '@/lib/units/angle';
import { writeMm } from '@/lib/units/length';

import { degreesOf, startOf } from '../drawn';
import { sameStretch } from '../notches/layout';
import { notchedOutline } from '../notches/notched-outline';
import { CUTOUT_NAMES } from '../place-cutouts';
import type { SolvedSide } from '../shapes';
import { solveOutline } from '../solve/solve-outline';
import { endNames, sideById } from '../station';
import { splashLosses } from './carry-splash';

function lostFromSide(
  { segment: was, letter, cornerName, whole, to }: SolvedSide,
  after: SolvedSide[],
): string[] {
  const now = sideById(after, was.id)?.segment;
  // What goes with a notch is not listed edge by edge, and its edges' lengths are its sizes.
  if (whole && !now) return [];
  // A side that was joined to the one before it keeps whatever work that one has too.
  const work = now ?? after.find((each) => distance(each.to, to) <= TOLERANCE.touchMm)?.segment;
  const sameFinish = (['edge', 'profile', 'backsplashHeightMm'] as const).every(
    (field) => work?.[field] === was[field],
  );
  const [side, corner] = [`side ${letter}`, `corner ${cornerName}`];
  return [
    !whole &&
      was.measuredMm &&
      now?.measuredMm !== was.measuredMm &&
      `the length of ${side}, ${writeMm(was.measuredMm)} mm`,
    was.runDepthMm && !now?.runDepthMm && `the depth at ${side}, ${writeMm(was.runDepthMm)} mm`,
    was.radiusMm && !now?.radiusMm && `the radius of ${side}, ${writeMm(was.radiusMm)} mm`,
    was.riseMm && !now?.riseMm && `the rise of ${side}, ${writeMm(was.riseMm)} mm`,
    was.edge !== 'plain' &&
      !sameFinish &&
      `the ${was.edge === 'backsplash' ? 'back splash' : 'finish'} of ${side}`,
    was.extras?.some((name) => !work?.extras?.includes(name)) && `the extra work on ${side}`,
    was.allowanceMm && work?.allowanceMm !== was.allowanceMm && `the allowance on ${side}`,
    was.dropMm && work?.dropMm !== was.dropMm && `the drop of ${side}`,
    was.cornerAngle &&
      !now?.cornerAngle &&
      `the angle at ${corner}, ${writeDegrees(degreesOf(was.cornerAngle))}°`,
    was.cornerTreatment && !now?.cornerTreatment && `the ${was.cornerTreatment.kind} at ${corner}`,
  ].filter((loss) => typeof loss === 'string');
}

/** A notch, cut-out or seam, with the figures that place it. */
type Placed = Partial<Station> & { id: string; sideId: string; noun: string; setbackMm?: number };

const placedOn = ({ notches, cutouts, seams }: Piece): Placed[] => [
  ...notches.map((notch) => ({ ...notch, noun: notch.kind === 'bump-out' ? 'a bump-out' : 'a notch' })),
  ...cutouts.map((cutout) => ({ ...cutout, noun: `the ${CUTOUT_NAMES[cutout.kind].toLowerCase()}` })),
  ...seams.map((seam) => ({ ...seam, noun: 'a seam' })),
];

function lostFromPlace(was: Placed, now: Placed | undefined, sides: SolvedSide[]): string[] {
  if (!now) return [was.noun];
  const side = sideById(sides, now.sideId);
  const figures = [
    ['distance', was.alongMm, now.alongMm, `the ${endNames(side)[Number(now.fromEnd)]} end of side`],
    ['setback', was.setbackMm, now.setbackMm, 'side'],
  ] as const;
  return figures.flatMap(([figure, oldMm = 0, newMm = 0, from]) =>
    Math.abs(newMm - oldMm) > TOLERANCE.touchMm
      ? `the ${figure} of ${was.noun}, ${writeMm(oldMm)} mm, which becomes ${writeMm(newMm)} mm from ${from} ${side.letter}`
      : [],
  );
}

/** Measurements that disagree a little share their miss anew once there is a corner more or less. */
function movedCorner(before: Piece, after: Piece): string[] {
  const [was, now] = [before, after].map(solveOutline);
  if (!was.closed || !now.closed || was.sides.length === now.sides.length) return [];
  const moves = was.sides.flatMap(({ segment, cornerName }) => {
    const side = sideById(now.sides, segment.id);
    return side ? { cornerName, mm: distance(startOf(side.segment), side.from) } : [];
  });
  const most = best(moves, ({ mm }) => mm);
  return most && most.mm > TOLERANCE.auditMm / 2
    ? [
        `the place of corner ${most.cornerName}, which moves ${writeMm(most.mm)} mm to meet the other measurements`,
      ]
    : [];
}

/** What the user entered and an edit would clear or rewrite, so that it can be said first. */
export function lossesBetween(before: Piece, after: Piece): string[] {
  const [sides, placed] = [notchedOutline(after).references, placedOn(after)];
  const notches = before.notches.filter(({ edges }) => !after.segments.some(({ id }) => id === edges[0].id));
  return [
    ...notchedOutline(before).references.flatMap((was) => lostFromSide(was, sides)),
    ...before.stretches
      .filter((was) => !after.stretches.some((now) => sameStretch(was, now)))
      .map(({ measuredMm }) => `the stretch of ${writeMm(measuredMm)} mm`),
    ...before.diagonals
      .filter((was) => !after.diagonals.some(({ id }) => id === was.id))
      .map(({ measuredMm }) => `the diagonal of ${writeMm(measuredMm)} mm`),
    ...(before.checkMeasure && !after.checkMeasure
      ? [`the check measure of ${writeMm(before.checkMeasure.measuredMm)} mm`]
      : []),
    // A notch that has become ordinary sides is not lost.
    ...placedOn({ ...before, notches }).flatMap((was) =>
      lostFromPlace(
        was,
        placed.find(({ id }) => id === was.id),
        sides,
      ),
    ),
    ...splashLosses(before, after),
    ...movedCorner(before, after),
  ];
}
