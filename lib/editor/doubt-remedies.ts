import { offeredCheck } from '@/lib/drawing/checks/check-measure';
import { isInSplash, wordFinding, type Finding } from '@/lib/drawing/checks/findings';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import { takeCheckAsDiagonal } from '@/lib/drawing/edits/check-measure';
import { setCutout } from '@/lib/drawing/edits/cutouts';
import { setTreatment } from '@/lib/drawing/edits/finishes';
import { around, best } from '@/lib/geometry/loop';
import { distance } from '@/lib/geometry/point';
import { accept, andThen, refuse } from '@/lib/model/outcome';
import type { ShopRules } from '@/lib/model/settings';
import { cutPiece, type CutPiece } from '@/lib/parts/cut-piece';
import { landmarksOf } from '@/lib/parts/features';
import { writeMm } from '@/lib/units/length';

import type { Place } from './state';

/** One tap mends it, or leads to where it is mended: a place in the editor, or the back splash of a side. */
export type DoubtRemedy = { label: string } & (
  { edit: PieceEdit; labelFor: (count: number) => string } | { place: () => Place } | { splashSideId: string }
);

const USUAL_INSIDE_RADIUS_MM = 10;

export const placeOfCheck = (cornerIds: string[] = []): Place => ({
  tool: { name: 'dimension', check: true, cornerIds },
  typing: {},
});

/** What was found is selected, and the spot is marked. */
export function placeOfFinding(cut: CutPiece, { kind, feature, at }: Finding): Place {
  if (kind === 'missed-check' || kind === 'check-off') return placeOfCheck(cut.piece.checkMeasure?.cornerIds);
  const selected =
    feature ?? (at && best(landmarksOf(cut), (landmark) => -distance(landmark.at, at))?.feature);
  return { tool: { name: 'select', marked: at }, selected, typing: {} };
}

/** A radius adds stone in an inside corner, so it is not offered where a pillar, a wall or an apron stands there. */
function canRound({ sides }: CutPiece, cornerId: string): boolean {
  const index = sides.findIndex(({ solved }) => solved.segment.id === cornerId);
  return [around(sides, index, -1), sides[index]].every(
    ({
      solved: {
        notch,
        segment: { edge, dropMm, allowanceMm = 0 },
      },
    }) => !notch && edge !== 'backsplash' && !(edge === 'mitre45' && dropMm) && allowanceMm >= 0,
  );
}

function rounding(cut: CutPiece, { feature }: Finding, rules: ShopRules): DoubtRemedy | undefined {
  const ofCutout = feature?.kind === 'cutout';
  if (!feature || !(ofCutout || canRound(cut, feature.id))) return undefined;
  const sizeMm = Math.max(rules.insideRadiusMm, ofCutout ? 0 : USUAL_INSIDE_RADIUS_MM);
  const edit = ofCutout
    ? setCutout(feature.id, { radiusMm: sizeMm })
    : setTreatment(feature.id, { kind: 'radius', sizeMm });
  const sound: PieceEdit = (piece, newId) =>
    andThen(edit(piece, newId), (rounded) => {
      const [fault] = cutPiece(rounded, cut.stone).faults;
      return fault ? refuse(wordFinding(fault)) : accept(rounded);
    });
  return { label: `Round to R${writeMm(sizeMm)}`, labelFor: (count) => `Round ${count}`, edit: sound };
}

export function remedyOfDoubt(cut: CutPiece, doubt: Finding, rules: ShopRules): DoubtRemedy | undefined {
  if (isInSplash(doubt) && doubt.feature) {
    const label = doubt.kind === 'over-slab' || doubt.kind === 'heavy' ? 'Add a joint' : 'Open the splash';
    return { label, splashSideId: doubt.feature.id };
  }
  switch (doubt.kind) {
    case 'sharp-corner':
      return rounding(cut, doubt, rules);
    case 'over-slab':
    case 'heavy':
      return { label: 'Add a seam', place: () => ({ tool: { name: 'seam' }, typing: {} }) };
    case 'check-off':
      return {
        label: 'Take as a diagonal',
        labelFor: (count) => `Take ${count} as diagonals`,
        edit: takeCheckAsDiagonal,
      };
    case 'unchecked-gap':
    case 'unchecked-diagonal':
      return { label: 'Take a check measure', place: () => placeOfCheck(offeredCheck(cut.piece)?.cornerIds) };
    default:
      return undefined;
  }
}
