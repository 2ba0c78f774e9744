import { LIMITS, TOLERANCE } from '@/constants/limits';
import { midpoint } from '@/lib/geometry/point';
import { chordOf, pointAt } from '@/lib/geometry/span';
import { writeDegrees } from '@/lib/units/angle';
import { writeCount, writeMm } from '@/lib/units/length';

import { cornerName, degreesOf } from '../drawn';
import type { Finding, SolvedDiagonal, SolvedOutline, SolvedSide } from '../shapes';

/** A chord shown as twice the radius may be this much more. */
export const CHORD_SLACK_MM = 0.1;

function gapFault({ gap, closed }: Omit<SolvedOutline, 'faults'>, drawnClosed: boolean): Finding[] {
  if (closed) return [];
  const mm = writeMm(gap ? chordOf(gap) : 0);
  const at = gap && midpoint(gap.from, gap.to);
  return drawnClosed
    ? [{ kind: 'gap', message: `Not closed: the measurements leave a gap of ${mm} mm.`, at }]
    : [{ kind: 'open', message: `Not closed: the ends of the outline are ${mm} mm apart.`, at }];
}

function sideFaults(side: SolvedSide): Finding[] {
  const { id, curved, radiusMm } = side.segment;
  const chord = chordOf(side);
  const misfit = (message: string): Finding[] => [
    { kind: 'misfit', message, at: pointAt(side, 0.5), feature: { kind: 'side', id } },
  ];
  if (chord > LIMITS.maxLengthMm + TOLERANCE.closingMm) {
    return misfit(
      `Side ${side.letter} works out at ${writeMm(chord)} mm, over the ${writeCount(LIMITS.maxLengthMm)} mm limit.`,
    );
  }
  if (chord < TOLERANCE.touchMm) return misfit(`Side ${side.letter} works out with no length.`);
  if (curved && radiusMm && chord > 2 * radiusMm + CHORD_SLACK_MM) {
    return misfit(
      `Side ${side.letter} spans ${writeMm(chord)} mm, too far for its radius of ${writeMm(radiusMm)} mm.`,
    );
  }
  return [];
}

function cornerFaults({ segment, cornerDeg, from }: SolvedSide, name: string, heldDeg: number): Finding[] {
  if (cornerDeg === undefined) return [];
  const place = { at: from, feature: { kind: 'corner', id: segment.id } } as const;
  const off = (degrees: number): number => Math.abs(cornerDeg - degrees);
  if (segment.cornerAngle) {
    const measured = degreesOf(segment.cornerAngle);
    if (off(measured) <= TOLERANCE.angleMissDeg) return [];
    const message = `Corner ${name} was measured as ${writeDegrees(measured)}°, but the other measurements make it ${writeDegrees(cornerDeg)}°.`;
    return [{ kind: 'missed', message, ...place }];
  }
  const confirmed = off(segment.cornerConfirmedDeg ?? Infinity) <= TOLERANCE.angleMissDeg;
  if (confirmed || off(heldDeg) <= TOLERANCE.freedCornerDeg) return [];
  const message = `Corner ${name} comes out at ${writeDegrees(cornerDeg)}°, not ${writeDegrees(heldDeg)}°. Check for a mistyped length, or confirm the angle.`;
  return [{ kind: 'freed-corner', message, ...place }];
}

function diagonalFaults(span: SolvedDiagonal): Finding[] {
  const { id, measuredMm, overall } = span.diagonal;
  if (
    Math.abs(chordOf(span) - measuredMm) <=
    (overall ? TOLERANCE.closingMm + TOLERANCE.touchMm : TOLERANCE.diagonalMissMm)
  )
    return [];
  const message = `${overall ? 'A notched side' : 'A diagonal'} was measured as ${writeMm(measuredMm)} mm${overall ? ' overall' : ''}, but the other measurements make it ${writeMm(chordOf(span))} mm.`;
  return [{ kind: 'missed', message, at: midpoint(span.from, span.to), feature: { kind: 'diagonal', id } }];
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
