import { radiusRange, RISE_RANGE, setRadius, setRise } from '@/lib/drawing/edits/curve';
import { ALLOWANCE_RANGE, setAllowance } from '@/lib/drawing/edits/finishes';
import { clearSide, confirmSide, measureRunDepth, measureSide } from '@/lib/drawing/edits/measure';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { depthBehind, isRunFront } from '@/lib/drawing/solve/run-depths';
import { traverseOf } from '@/lib/drawing/solve/traverse';
import { isInsideCorner } from '@/lib/drawing/station';
import { isCircle, measureEverySide, POLYGON_SIDES, setPolygonSides } from '@/lib/drawing/templates';
import { around } from '@/lib/geometry/loop';
import { chordOf, radiusOf, riseOf } from '@/lib/geometry/span';
import type { Piece } from '@/lib/model/piece';
import type { Landmark } from '@/lib/parts/features';
import { readCount } from '@/lib/units/count';
import { writeMm } from '@/lib/units/length';

import type { Action, Editor, EditorField, EditorStep, Panel } from '../state';
import { edit, openSplash, propose, remember, select } from '../steps';
import { chain, entering, lengthField } from '../typing';
import { angleFields, editEach, editSide, more, workAction } from './controls';
import { edgeField } from './notch';
import { allowanceLabel, flipArc, sideActions } from './side-actions';
import { finishChips, finishFields, sideWork } from './side-finish';

function sizeField(piece: Piece, side: SolvedSide): EditorField {
  const { id, measuredMm, source } = side.segment;
  const whole = isCircle(piece) ? 'Diameter' : piece.regular ? 'Side length' : undefined;
  const derived = measuredMm === undefined;
  return {
    ...lengthField(whole ?? 'Length', measuredMm ?? chordOf(side), (mm, by) =>
      edit(whole ? measureEverySide(mm, by) : measureSide(id, mm, by)),
    ),
    caption: `${whole ?? `Side ${side.letter}`} · ${derived ? 'derived' : source === 'laser' ? 'laser' : 'typed'}`,
    derived,
    spare: {
      label: derived ? 'Confirm' : 'Clear',
      run: editEach(whole ? piece.segments : [side.segment], derived ? confirmSide : clearSide),
    },
  };
}

function arcFields(side: SolvedSide): EditorField[] {
  const { id, radiusMm, riseMm } = side.segment;
  const spare = { label: 'Flip', run: flipArc(side) };
  const radius = lengthField(
    'Radius',
    radiusMm ?? radiusOf(side),
    (mm) => edit(setRadius(id, mm)),
    radiusRange(side),
  );
  const rise = lengthField('Rise', riseMm ?? riseOf(side), (mm) => edit(setRise(id, mm)), RISE_RANGE);
  return [
    { ...radius, derived: !radiusMm, spare },
    { ...rise, derived: !riseMm, spare },
  ];
}

function allowanceField(id: string, allowanceMm: number): EditorField {
  const save = (mm: number): EditorStep =>
    chain(
      editSide(id, (sideId) => setAllowance(sideId, mm * Math.sign(allowanceMm))),
      remember(mm ? { [allowanceMm > 0 ? 'overhangMm' : 'fittingGapMm']: mm } : {}),
    );
  return {
    ...lengthField(allowanceLabel(allowanceMm), Math.abs(allowanceMm), save, ALLOWANCE_RANGE),
    caption: allowanceMm > 0 ? 'Over' : 'Gap',
    spare: { label: 'Clear', run: save(0) },
  };
}

function shapeFields(cut: Editor['cut'], side: SolvedSide): EditorField[] {
  const { piece } = cut;
  const { id, allowanceMm, measuredMm } = side.segment;
  if (isCircle(piece) || side.whole) return [];
  const depth = depthFields(cut, side);
  if (side.sweep) return [...arcFields(side), ...depth];
  if (piece.regular) {
    const enter = entering(
      (text) => readCount(text, POLYGON_SIDES.least, POLYGON_SIDES.most),
      (count) => propose(setPolygonSides(count, measuredMm ?? chordOf(side)), 'Change the polygon'),
    );
    return [{ label: 'Sides', value: String(piece.segments.length), unit: '', enter }];
  }
  const bend = (mm: number): EditorStep => propose(setRadius(id, mm), 'Curve the side');
  const curve = lengthField('Radius', undefined, bend, radiusRange(side));
  return [
    ...angleFields(side),
    ...depth,
    ...(allowanceMm || depth.length > 0 ? [] : [{ ...curve, caption: 'Curve', placeholder: 'None' }]),
  ];
}

function depthFields({ piece, outline: { sides, winding } }: Editor['cut'], side: SolvedSide): EditorField[] {
  const { id, order, runDepthMm } = side.segment;
  const walk = piece.closed && !side.whole && isInsideCorner(side) && traverseOf(sides);
  if (!walk || !isRunFront(walk, order, winding)) return [];
  const shownMm = runDepthMm ?? Number(writeMm(depthBehind(walk, order, winding)));
  const save = (mm?: number): EditorStep => edit(measureRunDepth(id, mm));
  const spare = runDepthMm ? { label: 'Clear', run: save() } : { label: 'Confirm', run: save(shownMm) };
  return Number.isFinite(shownMm)
    ? [{ ...lengthField('Depth', shownMm, save), derived: !runDepthMm, spare }]
    : [];
}

/** A side's length first, then only the fields that apply to it. */
export function sidePanel(editor: Editor, side: SolvedSide, landmark: Landmark): Panel {
  const { piece } = editor.cut;
  const { id, edge, allowanceMm } = side.segment;
  const splash: Action = {
    title: 'Splash in detail',
    detail: 'Stone, stops, joints and sockets',
    icon: 'layout',
    run: openSplash(id),
  };
  const work = sideWork(editor, side);
  const fields = [
    side.whole ? edgeField(editor, side) : sizeField(piece, side),
    ...shapeFields(editor.cut, side),
    ...(allowanceMm ? [allowanceField(id, allowanceMm)] : []),
    ...finishFields(side),
  ];
  // Next goes round the sides as measured, and through a notch only from within it.
  const ring = side.whole ? editor.cut.notched.edges.map(({ segment }) => segment) : piece.segments;
  const at = ring.findIndex((segment) => segment.id === id);
  const step = (by: number): EditorStep => select({ kind: 'side', id: around(ring, at, by).id });
  return {
    pad: { fields, next: step(1), previous: step(-1) },
    chips: finishChips(editor, side),
    work,
    ...more('side', landmark, [
      ...(edge === 'backsplash' ? [splash] : []),
      workAction(work),
      ...sideActions(editor, side, landmark),
    ]),
  };
}
