import {
  clearStretch,
  countNotchFrom,
  evenNotch,
  measureStretch,
  sizeNotch,
  swapCornerNotch,
  type NotchSizes,
} from '@/lib/drawing/edits/notches';
import { notchToSides } from '@/lib/drawing/edits/remove-notch';
import { sameStretch } from '@/lib/drawing/notches/layout';
import type { PlacedNotch, SolvedSide } from '@/lib/drawing/shapes';
import { chordOf } from '@/lib/geometry/span';
import type { CornerNotch, Notch, SideNotch, StretchEnds } from '@/lib/model/piece';
import type { Landmark } from '@/lib/parts/features';

import type { Action, Editor, EditorField, Panel } from '../state';
import { edit, propose, select, take } from '../steps';
import { chain, focusOn, lengthField } from '../typing';
import { more } from './controls';
import { stationControls } from './station';

/** A size shows faintly until it is typed or confirmed. */
function sizeField(label: string, notch: Notch, size: keyof NotchSizes): EditorField {
  const [mm, derived] = [(notch as NotchSizes)[size], notch.guessed.some((each) => each === size)];
  return {
    ...lengthField(label, mm, (typed) => edit(sizeNotch(notch.id, { [size]: typed }))),
    derived,
    spare: derived ? { label: 'Confirm', run: edit(sizeNotch(notch.id, { [size]: mm })) } : undefined,
  };
}

export function stretchField(
  { cut: { piece } }: Editor,
  { letter, segment, ...span }: SolvedSide,
  ends: StretchEnds,
): EditorField {
  const stored = piece.stretches.find((each) => sameStretch(each, ends));
  const derived = segment.measuredMm === undefined;
  return {
    ...lengthField('Length', segment.measuredMm ?? chordOf(span), (mm, source) =>
      edit(measureStretch(ends, mm, source)),
    ),
    caption: `Stretch ${letter} · ${derived ? 'derived' : segment.source === 'laser' ? 'laser' : 'typed'}`,
    derived,
    spare: stored && { label: 'Clear', run: edit(clearStretch(ends)) },
  };
}

/** The entry that gives an edge of a notched side its length. */
export function edgeField(editor: Editor, edge: SolvedSide): EditorField {
  const { notch, stretch, letter } = edge;
  if (!notch) return stretchField(editor, edge, stretch as StretchEnds);
  const at = notch.edges.findIndex(({ id }) => id === edge.segment.id);
  const size = (label: string, name: keyof NotchSizes): EditorField => ({
    ...sizeField(label, notch, name),
    caption: `Edge ${letter} · ${label}`,
  });
  if (notch.kind === 'corner') return size('Length', at === 0 ? 'afterMm' : 'beforeMm');
  if (at === 1) return size('Width', 'widthMm');
  return size('Depth', notch.farDepthMm && (at === 0) === notch.fromEnd ? 'farDepthMm' : 'depthMm');
}

const typeStretches = (sideId: string): Action => ({
  title: 'Type the stretches',
  detail: 'Between the notches, in place of the whole side',
  icon: 'more-horizontal',
  run: chain(select({ kind: 'side', id: sideId }), take({ name: 'stretches' })),
});

export const reopenNotch = ({ name, notch }: PlacedNotch): Action => ({
  title: `Change ${name.toLowerCase()}`,
  icon: 'edit-2',
  run: select({ kind: 'notch', id: notch.id }),
});

/** For a side or one of its edges: a way to each notch in it, and to its stretches. */
export function notchActions({ cut: { notched } }: Editor, { whole, segment }: SolvedSide): Action[] {
  const { id } = whole?.segment ?? segment;
  const notches = notched.notches
    .filter(({ edges }) => edges.some((edge) => edge.whole?.segment.id === id))
    .map(reopenNotch);
  return notches.length > 0 ? [...notches, typeStretches(id)] : [];
}

type Controls = Pick<Panel, 'chips'> & { fields: EditorField[]; actions: Action[] };

function inSide(editor: Editor, notch: SideNotch, { alongMm, guessed }: PlacedNotch): Controls {
  const { id, depthMm, farDepthMm } = notch;
  const justTyped = editor.tool.name === 'select' && editor.tool.typedMm === alongMm;
  const { distance, chips } = stationControls(
    editor,
    'Starts at',
    { ...notch, alongMm },
    {
      moveTo: (mm) => sizeNotch(id, { alongMm: mm }),
      countFrom: (fromEnd) => countNotchFrom(id, fromEnd, justTyped),
    },
  );
  const spare = guessed.includes('alongMm')
    ? { label: 'Confirm', run: edit(sizeNotch(id, { alongMm })) }
    : undefined;
  const far = {
    ...sizeField('Far depth', notch, 'farDepthMm'),
    spare: { label: 'Clear', run: edit(evenNotch(id)) },
  };
  const taper: Action = {
    title: 'Two depths',
    detail: 'If its far cheek is deeper or shallower',
    icon: 'trending-up',
    run: chain(edit(sizeNotch(id, { farDepthMm: depthMm })), focusOn(far.label)),
  };
  return {
    fields: [
      { ...distance, derived: notch.guessed.includes('alongMm'), spare },
      sizeField('Width', notch, 'widthMm'),
      sizeField('Depth', notch, 'depthMm'),
      ...(farDepthMm ? [far] : []),
    ],
    chips,
    actions: [...(farDepthMm ? [] : [taper]), typeStretches(notch.sideId)],
  };
}

const inCorner = (notch: CornerNotch, { edges: [first, second] }: PlacedNotch): Controls => ({
  fields: [
    sizeField(`Off side ${second.whole?.letter}`, notch, 'beforeMm'),
    sizeField(`Off side ${first.whole?.letter}`, notch, 'afterMm'),
  ],
  chips: { options: [{ label: 'Swap the two', run: edit(swapCornerNotch(notch.id)) }] },
  actions: [],
});

export function notchPanel(editor: Editor, placed: PlacedNotch, landmark: Landmark): Panel {
  const { notch } = placed;
  const { fields, chips, actions } =
    notch.kind === 'corner' ? inCorner(notch, placed) : inSide(editor, notch, placed);
  const toSide = select({ kind: 'side', id: notch.sideId });
  return {
    pad: { fields, walk: true, even: true, nextLabel: 'Done', next: toSide, previous: toSide },
    chips,
    ...more(notch.kind === 'bump-out' ? 'bump-out' : 'notch', landmark, [
      ...actions,
      {
        title: 'Its edges',
        detail: 'Give one its own finish or gap',
        icon: 'sidebar',
        run: select({ kind: 'side', id: notch.edges[0].id }),
      },
      {
        title: 'Its corners',
        detail: 'Give one a radius or a chamfer',
        icon: 'corner-up-right',
        run: select({ kind: 'corner', id: notch.edges[0].id }),
      },
      {
        title: 'Make into ordinary sides',
        detail: 'They then take angles, diagonals and curves',
        icon: 'unlock',
        run: propose(notchToSides(notch.id), 'Make ordinary sides', toSide),
      },
    ]),
  };
}
