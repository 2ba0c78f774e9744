import {
  countNotchFrom,
  evenNotch,
  sizeNotch,
  swapCornerNotch,
  type NotchSizes,
} from '@/lib/drawing/edits/notches';
import { notchToSides } from '@/lib/drawing/edits/remove-notch';
import type { PlacedNotch } from '@/lib/drawing/shapes';
import type { CornerNotch, Notch, SideNotch } from '@/lib/model/piece';
import type { Landmark } from '@/lib/parts/features';

import type { Action, Editor, EditorField, Panel } from '../state';
import { edit, propose, select } from '../steps';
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

export const reopenNotch = ({ name, notch }: PlacedNotch): Action => ({
  title: `Change ${name.toLowerCase()}`,
  icon: 'edit-2',
  run: select({ kind: 'notch', id: notch.id }),
});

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
    actions: farDepthMm ? [] : [taper],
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
