import { around } from '@/lib/geometry/loop';
import { bearing, toDegrees, wrapAngle } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { writeMm } from '@/lib/units/length';

import { treatmentText } from './wording';

/** Inside the stone where finished side `index` starts, between chords. An allowance beside an arc changes it. */
export function finishedAngle({ sides, outline }: CutPiece, index: number): number | undefined {
  if (sides.length < 3 || !outline.closed) return undefined;
  const [before, after] = [around(sides, index, -1), sides[index]];
  const turn = wrapAngle(bearing(after.from, after.to) - bearing(before.from, before.to));
  return 180 - outline.winding * toDegrees(turn);
}

/** What is cut where finished side `index` starts: a radius, a chamfer, or a step between two allowances. */
export function cornerText({ sides, edges }: CutPiece, index: number): string | undefined {
  const { id, cornerTreatment } = sides[index].solved.segment;
  const edge = edges.find(({ origin }) => origin.kind === 'corner' && origin.id === id);
  if (!edge) return undefined;
  return cornerTreatment ? treatmentText(cornerTreatment) : `Step ${writeMm(chordOf(edge))}`;
}
