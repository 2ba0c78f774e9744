import { tapePull } from '@/lib/drawing/checks/audit';
import { isChecked, offeredCheck } from '@/lib/drawing/checks/check-measure';
import { isMisreading, type Finding } from '@/lib/drawing/checks/findings';
import { suspectsOf, type Suspect } from '@/lib/drawing/checks/suspects';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import { removeCheck } from '@/lib/drawing/edits/check-measure';
import { confirmCurve } from '@/lib/drawing/edits/curve';
import { confirmCutoutPlace, confirmCutoutSize } from '@/lib/drawing/edits/cutouts';
import {
  clearAngle,
  clearSide,
  confirmCorner,
  confirmFreeing,
  confirmSide,
  measureRunDepth,
  removeDiagonal,
} from '@/lib/drawing/edits/measure';
import { onNotch } from '@/lib/drawing/edits/notches';
import { confirmSeam } from '@/lib/drawing/edits/seams';
import { fitTriangle } from '@/lib/drawing/edits/triangle';
import { lengthByStretches } from '@/lib/drawing/notches/layout';
import { cornersByEye } from '@/lib/drawing/solve/loose-corner';
import { diagonalName } from '@/lib/drawing/station';
import { accept } from '@/lib/model/outcome';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { writeDegrees } from '@/lib/units/angle';
import { writeMm } from '@/lib/units/length';
import { joined } from '@/lib/units/text';

import { placeOfCheck } from './doubt-remedies';
import type { Action } from './state';
import { edit, select, set, take } from './steps';
import { closeDrawing } from './tools/draw';
import { chain } from './typing';

const confirmNotch = (notchId: string): PieceEdit =>
  onNotch(notchId, (piece, { notch, alongMm, guessed }) => {
    const confirmed = {
      ...notch,
      ...('alongMm' in notch && { alongMm }),
      guessed: notch.guessed.filter((size) => !guessed.includes(size)),
    };
    return accept({ ...piece, notches: piece.notches.map((each) => (each === notch ? confirmed : each)) });
  });

const CONFIRMATIONS: Partial<Record<Finding['kind'], (id: string) => PieceEdit>> = {
  'starting-size': confirmCutoutSize,
  guess: confirmSide,
  'guessed-curve': confirmCurve,
  'guessed-corner': confirmCorner,
  'guessed-notch': confirmNotch,
  'guessed-cutout': confirmCutoutPlace,
  'guessed-seam': confirmSeam,
};

/** The edit that says "it is so". Freed corners are confirmed together, at the first of them. */
export function confirmationOf({ faults }: CutPiece, finding: Finding): PieceEdit | undefined {
  if (finding === faults.find(({ kind }) => kind.startsWith('freed-'))) return confirmFreeing;
  return finding.feature && CONFIRMATIONS[finding.kind]?.(finding.feature.id);
}

function reentry(
  { piece, faults }: CutPiece,
  { feature, name, value, depth, suggested, closes }: Suspect,
): Action {
  const angle = feature.kind === 'corner';
  const clear = angle
    ? clearAngle
    : feature.kind === 'side'
      ? depth
        ? measureRunDepth
        : clearSide
      : removeDiagonal;
  const hint =
    suggested &&
    (closes
      ? `${writeMm(suggested)} would close it`
      : `the rest suggest ${angle ? suggested : Math.round(suggested)}`);
  const open = select(feature, angle ? 'Angle' : depth ? 'Depth' : undefined);
  const derive = {
    word: 'Derive',
    label: `Let ${name} be derived`,
    run: chain(edit(clear(feature.id)), open),
  };
  // A check measure shapes nothing, so nothing can be derived from it; and stretches would still give a side its length.
  const derivable =
    faults[0].kind !== 'missed-check' && !(feature.kind === 'side' && lengthByStretches(piece, feature.id));
  return {
    title: `Re-enter ${name}`,
    detail: joined(
      '; ',
      `Entered as ${angle ? `${writeDegrees(value)}°` : `${writeMm(value)} mm`}`,
      hint || undefined,
    ),
    icon: 'edit-2',
    run: open,
    instead: derivable ? derive : undefined,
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
  const { piece, outline } = cut;
  const [place] = piece.segments.length > 3 ? cornersByEye(piece) : [];
  if (place === undefined) return [];
  return [
    {
      title: `Measure corner ${outline.sides[place].cornerName}`,
      detail: 'Its angle is only as drawn',
      icon: 'corner-down-right',
      run: select({ kind: 'corner', id: piece.segments[place].id }, 'Angle'),
    },
  ];
}

const stretchReentries = ({ notched }: CutPiece, { feature }: Finding): Action[] =>
  notched.edges.flatMap(({ stretch, letter, segment: { id, measuredMm } }) =>
    measuredMm && stretch?.sideId === feature?.id
      ? {
          title: `Re-enter stretch ${letter}`,
          detail: `Entered as ${writeMm(measuredMm)} mm`,
          icon: 'edit-2',
          run: select({ kind: 'side', id }),
        }
      : [],
  );

/** What can be done about a fault. One wrong number causes several, so its suspects stand under the first. */
export function remediesFor(cut: CutPiece, finding: Finding): Action[] {
  const { piece, faults } = cut;
  const drawOn: Action = { title: 'Go on drawing', icon: 'edit-3', run: take({ name: 'line' }) };
  if (finding.kind === 'empty') return [drawOn];
  if (finding.kind === 'open')
    return [{ title: 'Close the outline', icon: 'check', run: closeDrawing }, drawOn];
  if (finding.kind === 'missed-stretch') return stretchReentries(cut, finding);
  if (finding !== faults.find(isMisreading)) return [];
  const suspects = suspectsOf(piece).map((suspect) => reentry(cut, suspect));
  return finding.kind === 'gap' ? [...cornerByEye(cut), ...suspects, ...outOfSquare(cut)] : suspects;
}

const MOST_NAMED = 4;

/** The check measure that was taken; or, once every side is known and nothing is at fault, the one worth taking. */
export function checkMeasureActions(cut: CutPiece): Action[] {
  const { piece, outline, faults } = cut;
  if (piece.checkMeasure) {
    const { name, entered, found } = tapePull(piece.checkMeasure, outline.sides);
    return [
      {
        title: isChecked(cut) ? `Checked, ${name}` : `Measure ${name} again`,
        detail: `Measured ${writeMm(entered)} mm; the drawing has ${writeMm(found)}`,
        icon: isChecked(cut) ? 'check-circle' : 'edit-2',
        run: set(placeOfCheck(piece.checkMeasure.cornerIds)),
        instead: {
          word: 'Clear',
          label: 'Clear the check measure',
          run: chain(edit(removeCheck), set({ sheet: 'findings' })),
        },
      },
    ];
  }
  const offer = faults.length === 0 && outline.sides.every(({ fixed }) => fixed) && offeredCheck(piece);
  if (!offer) return [];
  const { cornerIds, exposed } = offer;
  const shown = exposed.length > MOST_NAMED ? `any of ${exposed.length} measurements` : exposed.join(' or ');
  return [
    {
      title: `Measure ${diagonalName(cornerIds, outline.sides)}`,
      detail: `Optional. It would show ${shown ? `a slip in ${shown}` : 'a corner that is not as drawn'}.`,
      icon: 'maximize-2',
      run: set(placeOfCheck(cornerIds)),
    },
  ];
}
