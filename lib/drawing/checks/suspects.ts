import { TOLERANCE } from '@/constants/limits';
import { minus, ORIGIN } from '@/lib/geometry/point';
import type { Piece } from '@/lib/model/piece';
import { checkLength, writeMm } from '@/lib/units/length';

import { tapePull } from './audit';
import { isMisreading } from './findings';
import { measurementsOf, slipped, triesFor, type Measurement } from './measurements';
import { cornersByEye } from '../solve/loose-corner';
import { solveOutline } from '../solve/solve-outline';

/** `suggested` is what the other measurements make it. It `closes` a gap if nothing would be at fault with that value. */
export type Suspect = Pick<Measurement, 'feature' | 'name' | 'value' | 'depth'> & {
  suggested?: number;
  closes: boolean;
};

const MOST_SUSPECTS = 6;
const MM_PER_DEGREE = TOLERANCE.diagonalMissMm / TOLERANCE.angleMissDeg;

/** How far the measurements disagree with each other and with the corners as drawn. */
function disagreementMm(piece: Piece, byEye: number[]): number {
  const { sides, faults, freeing } = solveOutline(piece);
  const missed = faults.map((fault) => {
    if (fault.kind === 'gap') return fault.mm;
    return 'entered' in fault
      ? Math.abs(fault.found - fault.entered) * (fault.kind === 'missed-angle' ? MM_PER_DEGREE : 1)
      : 0;
  });
  const turned = (freeing?.heldDegrees ?? []).map((held, at) =>
    byEye.includes(at) ? 0 : Math.abs((sides[at].cornerDeg ?? held) - held) * MM_PER_DEGREE,
  );
  return (freeing?.gapMm ?? 0) + Math.max(0, ...missed) + Math.max(0, ...turned);
}

/** The gap, and what each diagonal is missed by, while the diagonals shape nothing. That is quick to solve. */
function missesOf(piece: Piece): number[] {
  const { sides, gap } = solveOutline({ ...piece, diagonals: [] });
  const { x, y } = gap ? minus(gap.to, gap.from) : ORIGIN;
  return [x, y, ...piece.diagonals.map((diagonal) => tapePull(diagonal, sides).found - diagonal.measuredMm)];
}

/** Where there are too many measurements to try, those in which a slip would look most like what is missed. */
function candidatesIn(piece: Piece): Measurement[] {
  const measurements = measurementsOf(piece);
  if (measurements.length <= triesFor(piece)) return measurements;
  const misses = missesOf(piece);
  const likeness = (measurement: Measurement): number => {
    const changes = missesOf(slipped(measurement)).map((mm, at) => mm - misses[at]);
    return (
      Math.abs(changes.reduce((total, mm, at) => total + mm * misses[at], 0)) / Math.hypot(...changes, 1)
    );
  };
  return measurements
    .map((measurement) => ({ ...measurement, likeness: likeness(measurement) }))
    .sort((a, b) => b.likeness - a.likeness)
    .slice(0, triesFor(piece));
}

/**
 * The measurements to take again when they disagree, likeliest first. Each is left out in turn, and is suspect if the
 * rest then agree much better and make something else of it.
 */
export function suspectsOf(entered: Piece): Suspect[] {
  const { checkMeasure } = entered;
  const { faults } = solveOutline(entered);
  if (!faults.some(isMisreading)) return [];
  const missesCheck = faults.some(({ kind }) => kind === 'missed-check');
  const check = checkMeasure && missesCheck ? [{ ...checkMeasure, id: '' }] : [];
  const piece = { ...entered, checkMeasure: undefined, diagonals: [...entered.diagonals, ...check] };
  const byEye = cornersByEye(piece);
  const wholeMm = disagreementMm(piece, byEye);

  const trials = candidatesIn(piece).flatMap((measurement) => {
    const { feature, value, pieceWith, valueOn } = measurement;
    const without = pieceWith(undefined);
    const suggested = Number(writeMm(valueOn(solveOutline(without))));
    const leftMm = Math.round(disagreementMm(without, byEye));
    return feature.id && leftMm < wholeMm && Math.abs(suggested - value) > TOLERANCE.closingMm
      ? { ...measurement, suggested, leftMm }
      : [];
  });
  // With two wrong numbers, no single one explains much, and all that explain something are named.
  const explaining = trials.filter(({ leftMm }) => leftMm < wholeMm / 2);
  return (explaining.length > 0 ? explaining : trials)
    .sort((a, b) => a.leftMm - b.leftMm)
    .slice(0, MOST_SUSPECTS)
    .map(({ feature, name, value, depth, suggested, pieceWith }) => {
      const possible = checkLength(suggested).ok;
      const closes =
        possible && faults[0].kind === 'gap' && !solveOutline(pieceWith(suggested)).faults.some(isMisreading);
      return {
        feature,
        name,
        value,
        depth,
        closes,
        suggested: closes || (possible && explaining.length > 0) ? suggested : undefined,
      };
    });
}
