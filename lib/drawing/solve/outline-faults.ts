import { LIMITS, TOLERANCE } from '@/constants/limits';
import { chordOf, pointAt } from '@/lib/geometry/span';

import type { Finding } from '../checks/findings';
import type { SolvedOutline, SolvedSide } from '../shapes';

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

export const outlineFaults = (
  { gap, sides }: Pick<SolvedOutline, 'gap' | 'sides'>,
  drawnClosed: boolean,
): Finding[] => [
  ...(gap ? [{ kind: drawnClosed ? 'gap' : 'open', mm: chordOf(gap), at: pointAt(gap, 0.5) } as const] : []),
  ...sides.flatMap(sideFaults),
];
