import { isMisreading, type Finding } from '@/lib/drawing/checks/findings';
import { cornerName, drawnSpans } from '@/lib/drawing/drawn';
import { clearSide, removeDiagonal } from '@/lib/drawing/edits/measure';
import { fitTriangle } from '@/lib/drawing/edits/triangle';
import { cornersByEye } from '@/lib/drawing/solve/loose-corner';
import { knownLengths } from '@/lib/drawing/solve/overalls';
import { suspectsOf, type Suspect } from '@/lib/drawing/suspects';
import { writeMm } from '@/lib/units/length';

import type { Action } from './action-list';
import { closeDrawing } from './close-drawing';
import type { Editor } from './use-editor';

function reentry(editor: Editor, { feature, name, mm, closingMm, expectedMm }: Suspect): Action {
  const clear = feature.kind === 'side' ? clearSide : removeDiagonal;
  const hints = [
    closingMm && `${writeMm(closingMm)} would close it`,
    expectedMm && `the sides suggest ${writeMm(Math.round(expectedMm))}`,
  ];
  return {
    title: `Re-enter ${name}`,
    detail: [`Entered as ${writeMm(mm)} mm`, ...hints].filter(Boolean).join('; '),
    icon: 'edit-2',
    run: () => editor.select(feature),
    instead: {
      word: 'Derive',
      label: `Let ${name} be derived`,
      run: () => editor.act(clear(feature.id)) && editor.select(feature),
    },
  };
}

/** The ways to close a gap if every number is right. */
function outOfSquare(editor: Editor): Action[] {
  const { piece, outline } = editor.finished;
  const triangle = outline.sides.length === 3;
  const unmeasured = outline.sides[knownLengths(piece, drawnSpans(piece)).lengths.indexOf(undefined)];
  const diagonal: Action = {
    title: 'Measure a diagonal',
    detail: 'If the walls are out of square',
    icon: 'maximize-2',
    run: () => editor.take({ name: 'dimension', cornerIds: [] }),
  };
  // The corners can give only once every side is known.
  const last: Action = unmeasured
    ? {
        title: `Measure side ${unmeasured.letter}`,
        detail: triangle ? 'Three sides fix a triangle' : 'Then one square corner can fix the rest',
        icon: 'edit-2',
        run: () => editor.select({ kind: 'side', id: unmeasured.segment.id }),
      }
    : triangle
      ? {
          title: 'Let the corners follow',
          detail: 'Three sides fix a triangle',
          icon: 'triangle',
          run: () => editor.act(fitTriangle),
        }
      : {
          title: 'Say which corner is square',
          detail: 'The others will give',
          icon: 'corner-down-right',
          run: () => editor.take({ name: 'square' }),
        };
  return triangle ? [last] : [diagonal, last];
}

/** A corner that was drawn by eye is the likeliest cause of a gap. */
function cornerByEye(editor: Editor): Action[] {
  const { piece } = editor.finished;
  const [place] = piece.segments.length > 3 ? cornersByEye(piece) : [];
  if (place === undefined) return [];
  return [
    {
      title: `Measure corner ${cornerName(place, piece.segments.length)}`,
      detail: 'Its angle is only as drawn',
      icon: 'corner-down-right',
      run: () => editor.select({ kind: 'corner', id: piece.segments[place].id }, 'Angle'),
    },
  ];
}

/** What can be done about a fault. One wrong number causes several, so its suspects stand under the first. */
export function remediesFor(editor: Editor, finding: Finding): Action[] {
  const { piece, faults } = editor.finished;
  const drawOn: Action = { title: 'Go on drawing', icon: 'edit-3', run: () => editor.take({ name: 'line' }) };
  if (finding.kind === 'empty') return [drawOn];
  if (finding.kind === 'open')
    return [{ title: 'Close the outline', icon: 'check', run: () => closeDrawing(editor) }, drawOn];
  if (finding !== faults.find(isMisreading)) return [];
  const suspects = suspectsOf(piece).map((suspect) => reentry(editor, suspect));
  return finding.kind === 'gap' ? [...cornerByEye(editor), ...suspects, ...outOfSquare(editor)] : suspects;
}
