import { LIMITS, TOLERANCE } from '@/constants/limits';
import { chordOf, pointAt } from '@/lib/geometry/span';

import type { Finding } from '../checks/findings';
import { degreesOf } from '../drawn';
import type { SolvedDiagonal, SolvedOutline, SolvedSide } from '../shapes';

/** A chord shown as twice the radius may be this much more. */
export const CHORD_SLACK_MM = 0.1;

function sideFaults(side: SolvedSide): Finding[] {
  const { id, curved, radiusMm } = side.segment;
  const chord = chordOf(side);
  const found = {
    name: side.letter,
    mm: chord,
    at: pointAt(side, 0.5),
    feature: { kind: 'side', id },
  } as const;
  if (chord > LIMITS.maxLengthMm + TOLERANCE.closingMm) return [{ kind: 'side-too-long', ...found }];
  if (chord < TOLERANCE.touchMm) return [{ kind: 'side-no-length', ...found }];
  if (curved && radiusMm && chord > 2 * radiusMm + CHORD_SLACK_MM)
    return [{ kind: 'arc-misfit', ...found, radiusMm }];
  return [];
}

function cornerFaults({ segment, cornerDeg: found, cornerName: name, from: at }: SolvedSide): Finding[] {
  if (found === undefined || !segment.cornerAngle) return [];
  const entered = degreesOf(segment.cornerAngle);
  if (Math.abs(found - entered) <= TOLERANCE.angleMissDeg) return [];
  return [{ kind: 'missed-angle', name, entered, found, at, feature: { kind: 'corner', id: segment.id } }];
}

function diagonalFaults(span: SolvedDiagonal): Finding[] {
  const { id, measuredMm: entered } = span.diagonal;
  if (Math.abs(chordOf(span) - entered) <= TOLERANCE.diagonalMissMm) return [];
  const place = { at: pointAt(span, 0.5), feature: { kind: 'diagonal', id } } as const;
  return [{ kind: 'missed-diagonal', entered, found: chordOf(span), ...place }];
}

export const outlineFaults = (
  { gap, sides, diagonals }: Pick<SolvedOutline, 'gap' | 'sides' | 'diagonals'>,
  drawnClosed: boolean,
): Finding[] => [
  ...(gap ? [{ kind: drawnClosed ? 'gap' : 'open', mm: chordOf(gap), at: pointAt(gap, 0.5) } as const] : []),
  ...diagonals.flatMap(diagonalFaults),
  ...sides.flatMap(cornerFaults),
  ...sides.flatMap(sideFaults),
];
