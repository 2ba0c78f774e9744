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

function cornerFaults(
  { segment, cornerDeg, cornerName: name, from }: SolvedSide,
  heldDeg: number,
): Finding[] {
  if (cornerDeg === undefined) return [];
  const place = { name, found: cornerDeg, at: from, feature: { kind: 'corner', id: segment.id } } as const;
  const off = (degrees: number): number => Math.abs(cornerDeg - degrees);
  if (segment.cornerAngle) {
    const measured = degreesOf(segment.cornerAngle);
    if (off(measured) <= TOLERANCE.angleMissDeg) return [];
    return [{ kind: 'missed-angle', entered: measured, ...place }];
  }
  const confirmed = off(segment.cornerConfirmedDeg ?? Infinity) <= TOLERANCE.angleMissDeg;
  if (confirmed || off(heldDeg) <= TOLERANCE.freedCornerDeg) return [];
  return [{ kind: 'freed-corner', held: heldDeg, ...place }];
}

function diagonalFaults(span: SolvedDiagonal): Finding[] {
  const { id, measuredMm: entered, overall } = span.diagonal;
  const allowedMm = overall ? TOLERANCE.closingMm + TOLERANCE.touchMm : TOLERANCE.diagonalMissMm;
  if (Math.abs(chordOf(span) - entered) <= allowedMm) return [];
  const place = { at: pointAt(span, 0.5), feature: { kind: 'diagonal', id } } as const;
  return [{ kind: overall ? 'missed-overall' : 'missed-diagonal', entered, found: chordOf(span), ...place }];
}

/** `heldDegrees` are the corners before any was freed. */
export const outlineFaults = (
  { gap, sides, diagonals }: Omit<SolvedOutline, 'faults'>,
  drawnClosed: boolean,
  heldDegrees: number[],
): Finding[] => [
  ...(gap ? [{ kind: drawnClosed ? 'gap' : 'open', mm: chordOf(gap), at: pointAt(gap, 0.5) } as const] : []),
  ...diagonals.flatMap(diagonalFaults),
  ...sides.flatMap((side, index) => cornerFaults(side, heldDegrees[index])),
  ...sides.flatMap(sideFaults),
];
