import { curveSide, isMajor, setBulge, setMajor, straightenSide } from '@/lib/drawing/edits/curve';
import { setAllowance } from '@/lib/drawing/edits/finishes';
import { addNotch } from '@/lib/drawing/edits/notches';
import { splitSide } from '@/lib/drawing/edits/outline';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { freePolygon, isCircle } from '@/lib/drawing/templates';
import type { SideNotch } from '@/lib/model/piece';
import type { Landmark } from '@/lib/parts/features';

import type { Action, Editor, EditorStep } from '../state';
import { edit, propose } from '../steps';
import { chain, focusOn } from '../typing';
import { editSide } from './controls';
import { notchActions } from './notch';
import { addAndSelect } from './station';

export const allowanceLabel = (mm: number): string => (mm > 0 ? 'Overhang' : 'Gap');

export const flipArc = ({ segment: { id, bulge } }: SolvedSide): EditorStep =>
  edit(setBulge(id, bulge === 'left' ? 'right' : 'left'));

function allowanceActions({ lastUsed }: Editor, { segment: { id } }: SolvedSide): Action[] {
  const allow = (mm: number): EditorStep =>
    chain(
      editSide(id, (sideId) => setAllowance(sideId, mm)),
      focusOn(allowanceLabel(mm)),
    );
  const [overhang, gap] = [allow(lastUsed.overhangMm), allow(-lastUsed.fittingGapMm)];
  return [
    { title: 'Overhang', detail: 'The stone reaches past the measured line', icon: 'log-out', run: overhang },
    { title: 'Fitting gap', detail: 'The stone stops short of the wall', icon: 'log-in', run: gap },
  ];
}

function straightActions(side: SolvedSide): Action[] {
  const { id } = side.segment;
  const add = (kind: SideNotch['kind']): EditorStep => addAndSelect('notch', addNotch(kind, id));
  return [
    { title: 'Notch', detail: 'For a pillar or a pipe', icon: 'download', run: add('notch') },
    { title: 'Bump-out', detail: 'Into a window recess', icon: 'upload', run: add('bump-out') },
    { title: 'Curve', icon: 'rotate-cw', run: propose(curveSide(id), 'Curve the side', focusOn('Rise')) },
  ];
}

function arcActions(side: SolvedSide): Action[] {
  const { id } = side.segment;
  const title = isMajor(side) ? 'Less than a half circle' : 'Past a half circle';
  return [
    { title: 'Bulge the other way', icon: 'repeat', run: flipArc(side) },
    { title, icon: 'circle', run: edit(setMajor(id, !isMajor(side))) },
    { title: 'Straighten', icon: 'minus', run: propose(straightenSide(id), 'Straighten the side') },
  ];
}

export function sideActions(editor: Editor, side: SolvedSide, { at }: Landmark): Action[] {
  if (side.whole) return [...notchActions(editor, side), ...allowanceActions(editor, side)];
  const { piece } = editor.cut;
  const free: Action = { title: 'Measure each side on its own', icon: 'unlock', run: edit(freePolygon) };
  const split = propose(splitSide(side.segment.id, at), 'Split the side');
  return [
    ...notchActions(editor, side),
    ...(piece.regular ? [free] : []),
    ...allowanceActions(editor, side),
    ...(isCircle(piece) ? [] : side.sweep ? arcActions(side) : straightActions(side)),
    { title: 'Split in two', icon: 'git-commit', run: split },
  ];
}
