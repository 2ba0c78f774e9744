import { LIMITS, TOLERANCE } from '@/constants/limits';
import { midpoint } from '@/lib/geometry/point';
import { chordOf, pointAt } from '@/lib/geometry/span';

import type { Finding } from '../checks/findings';
import { cornerName, degreesOf } from '../drawn';
import type { SolvedDiagonal, SolvedOutline, SolvedSide } from '../shapes';

/** A chord shown as twice the radius may be this much more. */
export const CHORD_SLACK_MM = 0.1;

function gapFault({ gap, closed }: Omit<SolvedOutline, 'faults'>, drawnClosed: boolean): Finding[] {
  if (closed) return [];
  return [
    { kind: drawnClosed ? 'gap' : 'open', mm: gap ? chordOf(gap) : 0, at: gap && midpoint(gap.from, gap.to) },
  ];
}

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

function cornerFaults({ segment, cornerDeg, from }: SolvedSide, name: string, heldDeg: number): Finding[] {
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
  const { id, measuredMm, overall } = span.diagonal;
  if (
    Math.abs(chordOf(span) - measuredMm) <=
    (overall ? TOLERANCE.closingMm + TOLERANCE.touchMm : TOLERANCE.diagonalMissMm)
  )
    return [];
  return [
    {
      kind: overall ? 'missed-overall' : 'missed-diagonal',
      entered: measuredMm,
      found: chordOf(span),
      at: midpoint(span.from, span.to),
      feature: { kind: 'diagonal', id },
    },
  ];
}

/** `heldDegrees` are the corners before any was freed. */
export const outlineFaults = (
  outline: Omit<SolvedOutline, 'faults'>,
  drawnClosed: boolean,
  heldDegrees: number[],
): Finding[] => [
  ...gapFault(outline, drawnClosed),
  ...outline.diagonals.flatMap(diagonalFaults),
  ...outline.sides.flatMap((side, index) =>
    cornerFaults(side, cornerName(index, outline.sides.length), heldDegrees[index]),
  ),
  ...outline.sides.flatMap(sideFaults),
];
