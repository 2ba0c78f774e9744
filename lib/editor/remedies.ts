import { isMisreading, type Finding } from '@/lib/drawing/checks/findings';
import { cornerName } from '@/lib/drawing/drawn';
import { clearSide, removeDiagonal } from '@/lib/drawing/edits/measure';
import { fitTriangle } from '@/lib/drawing/edits/triangle';
import { lengthByStretches } from '@/lib/drawing/notches/layout';
import { cornersByEye } from '@/lib/drawing/solve/loose-corner';
import { suspectsOf, type Suspect } from '@/lib/drawing/suspects';
import { best } from '@/lib/geometry/loop';
import { distance } from '@/lib/geometry/point';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { landmarksOf } from '@/lib/parts/features';
import { writeMm } from '@/lib/units/length';

import type { Action, EditorStep } from './state';
import { edit, select, take } from './steps';
import { closeDrawing } from './tools/draw';
import { chain } from './typing';

export const showFinding = (cut: CutPiece, { feature, at }: Finding): EditorStep =>
  select(feature ?? (at && best(landmarksOf(cut), (landmark) => -distance(landmark.at, at))?.feature));

function reentry({ feature, name, mm, closingMm, expectedMm }: Suspect): Action {
  const clear = feature.kind === 'side' ? clearSide : removeDiagonal;
  const hints = [
    closingMm && `${writeMm(closingMm)} would close it`,
    expectedMm && `the sides suggest ${writeMm(Math.round(expectedMm))}`,
  ];
  return {
    title: `Re-enter ${name}`,
    detail: [`Entered as ${writeMm(mm)} mm`, ...hints].filter(Boolean).join('; '),
    icon: 'edit-2',
    run: select(feature),
    instead: {
      word: 'Derive',
      label: `Let ${name} be derived`,
      run: chain(edit(clear(feature.id)), select(feature)),
    },
  };
}

/** The ways to close a gap if every number is right. */
function outOfSquare(cut: CutPiece): Action[] {
  const { piece, outline } = cut;
  const triangle = outline.sides.length === 3;
  const unmeasured = outline.sides.find(
    ({ segment: { id, measuredMm } }) => !measuredMm && !lengthByStretches(piece, id),
  );
  const diagonal: Action = {
    title: 'Measure a diagonal',
    detail: 'If the walls are out of square',
    icon: 'maximize-2',
    run: take({ name: 'dimension', cornerIds: [] }),
  };
  // The corners can give only once every side is known.
  const last: Action = unmeasured
    ? {
        title: `Measure side ${unmeasured.letter}`,
        detail: triangle ? 'Three sides fix a triangle' : 'Then one square corner can fix the rest',
        icon: 'edit-2',
        run: select({ kind: 'side', id: unmeasured.segment.id }),
      }
    : triangle
      ? {
          title: 'Let the corners follow',
          detail: 'Three sides fix a triangle',
          icon: 'triangle',
          run: edit(fitTriangle),
        }
      : {
          title: 'Say which corner is square',
          detail: 'The others will give',
          icon: 'corner-down-right',
          run: take({ name: 'square' }),
        };
  return triangle ? [last] : [diagonal, last];
}

/** A corner that was drawn by eye is the likeliest cause of a gap. */
function cornerByEye(cut: CutPiece): Action[] {
  const { piece } = cut;
  const [place] = piece.segments.length > 3 ? cornersByEye(piece) : [];
  if (place === undefined) return [];
  return [
    {
      title: `Measure corner ${cornerName(place, piece.segments.length)}`,
      detail: 'Its angle is only as drawn',
      icon: 'corner-down-right',
      run: select({ kind: 'corner', id: piece.segments[place].id }, 'Angle'),
    },
  ];
}

/** What can be done about a fault. One wrong number causes several, so its suspects stand under the first. */
export function remediesFor(cut: CutPiece, finding: Finding): Action[] {
  const { piece, faults } = cut;
  const drawOn: Action = { title: 'Go on drawing', icon: 'edit-3', run: take({ name: 'line' }) };
  if (finding.kind === 'empty') return [drawOn];
  if (finding.kind === 'open')
    return [{ title: 'Close the outline', icon: 'check', run: closeDrawing }, drawOn];
  if (finding !== faults.find(isMisreading)) return [];
  const suspects = suspectsOf(piece).map(reentry);
  return finding.kind === 'gap' ? [...cornerByEye(cut), ...suspects, ...outOfSquare(cut)] : suspects;
}
