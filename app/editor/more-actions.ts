import { curveSide, isMajor, setBulge, setMajor, straightenSide } from '@/lib/drawing/edits/curve';
import { addTapHole, untieHole } from '@/lib/drawing/edits/cutouts';
import { setAllowance } from '@/lib/drawing/edits/finishes';
import { splitSide } from '@/lib/drawing/edits/outline';
import type { Landmark } from '@/lib/parts/features';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { sideById } from '@/lib/drawing/station';
import { freePolygon, isCircle } from '@/lib/drawing/templates';
import type { Cutout } from '@/lib/model/piece';

import type { Action } from './action-list';
import { allowanceLabel } from './panels/side-measures';
import type { Editor } from './use-editor';

function straightActions(editor: Editor, { segment: { id } }: SolvedSide): Action[] {
  const allow = (mm: number): unknown =>
    editor.act(setAllowance(id, mm)) && editor.focusField(allowanceLabel(mm));
  return [
    {
      title: 'Overhang',
      detail: 'The stone reaches past the measured line',
      icon: 'log-out',
      run: () => allow(editor.lastUsed.overhangMm),
    },
    {
      title: 'Fitting gap',
      detail: 'The stone stops short of the wall',
      icon: 'log-in',
      run: () => allow(-editor.lastUsed.fittingGapMm),
    },
    {
      title: 'Notch',
      detail: 'For a pillar or a pipe',
      icon: 'download',
      run: () => editor.take({ name: 'select', form: 'notch' }),
    },
    {
      title: 'Bump-out',
      detail: 'Into a window recess',
      icon: 'upload',
      run: () => editor.take({ name: 'select', form: 'bump-out' }),
    },
    {
      title: 'Curve',
      icon: 'rotate-cw',
      run: () =>
        editor.propose(curveSide(id), 'Curve the side').then((piece) => piece && editor.focusField('Rise')),
    },
  ];
}

function arcActions(editor: Editor, side: SolvedSide): Action[] {
  const { id, bulge } = side.segment;
  const major = isMajor(side);
  return [
    {
      title: 'Bulge the other way',
      icon: 'repeat',
      run: () => editor.act(setBulge(id, bulge === 'left' ? 'right' : 'left')),
    },
    {
      title: major ? 'Less than a half circle' : 'Past a half circle',
      icon: 'circle',
      run: () => editor.act(setMajor(id, !major)),
    },
    {
      title: 'Straighten',
      icon: 'minus',
      run: () => editor.propose(straightenSide(id), 'Straighten the side'),
    },
  ];
}

function sideActions(editor: Editor, side: SolvedSide, { at }: Landmark): Action[] {
  const { piece } = editor.finished;
  const free: Action = {
    title: 'Measure each side on its own',
    icon: 'unlock',
    run: () => editor.act(freePolygon),
  };
  return [
    ...(piece.regular ? [free] : []),
    ...(isCircle(piece) ? [] : side.sweep ? arcActions(editor, side) : straightActions(editor, side)),
    {
      title: 'Split in two',
      icon: 'git-commit',
      run: () => editor.propose(splitSide(side.segment.id, at), 'Split the side'),
    },
  ];
}

const cornerActions = (editor: Editor): Action[] => [
  {
    title: 'Angle from two legs',
    detail: 'With a tape, and the distance across',
    icon: 'triangle',
    run: () => editor.take({ name: 'select', form: 'legs' }),
  },
  {
    title: 'Notch',
    detail: 'For a pillar, or the ears of a sill',
    icon: 'download',
    run: () => editor.take({ name: 'select', form: 'notch' }),
  },
];

function cutoutActions(editor: Editor, { id, kind, tiedToId }: Cutout): Action[] {
  if (tiedToId)
    return [{ title: 'Stop moving with the sink', icon: 'unlock', run: () => editor.act(untieHole(id)) }];
  return kind === 'sink'
    ? [{ title: 'Add a tap hole', icon: 'disc', run: () => editor.act(addTapHole(id)) }]
    : [];
}

/** What can be done to the selected side, corner or cut-out besides typing. Kept out of the way of a plain rectangle. */
export function moreActions(editor: Editor, landmark: Landmark): Action[] {
  const { piece, outline } = editor.finished;
  const { kind, id } = landmark.feature;
  const cutout = piece.cutouts.find((each) => each.id === id);
  const side = sideById(outline.sides, id);
  const own = cutout
    ? cutoutActions(editor, cutout)
    : kind === 'corner' && side.cornerDeg !== undefined
      ? cornerActions(editor)
      : sideActions(editor, side, landmark);
  return [...own, { title: 'Delete', icon: 'trash-2', run: () => editor.remove(landmark) }];
}
