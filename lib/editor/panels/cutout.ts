import {
  addTapHole,
  confirmCutoutSize,
  countCutoutFrom,
  RANGES,
  setCutout,
  untieHole,
} from '@/lib/drawing/edits/cutouts';
import { sideById } from '@/lib/drawing/station';
import type { Cutout } from '@/lib/model/piece';
import type { Landmark } from '@/lib/parts/features';

import type { Action, Editor, EditorField, Panel } from '../state';
import { edit, select } from '../steps';
import { lengthField } from '../typing';
import { more } from './controls';
import { addAndSelect, stationControls } from './station';

function actionsFor({ id, kind, tiedToId }: Cutout): Action[] {
  if (tiedToId) return [{ title: 'Stop moving with the sink', icon: 'unlock', run: edit(untieHole(id)) }];
  const run = addAndSelect('cutout', addTapHole(id));
  return kind === 'sink' ? [{ title: 'Add a tap hole', icon: 'disc', run }] : [];
}

export function cutoutPanel(editor: Editor, cutout: Cutout, landmark: Landmark): Panel {
  const { piece, outline } = editor.cut;
  const { id, kind, sized, sideId } = cutout;
  const { distance, chips } = stationControls(editor, 'Centre', cutout, {
    moveTo: (alongMm) => setCutout(id, { alongMm }),
    countFrom: (fromEnd) => countCutoutFrom(id, fromEnd),
  });
  const number = (label: string, key: keyof typeof RANGES): EditorField =>
    lengthField(label, cutout[key], (mm) => edit(setCutout(id, { [key]: mm })), RANGES[key]);
  const size = (label: string, key: keyof typeof RANGES): EditorField => ({
    ...number(label, key),
    derived: !sized,
    spare: sized ? undefined : { label: 'Confirm', run: edit(confirmCutoutSize(id)) },
  });
  const setback = { ...number('Setback', 'setbackMm'), signed: sideById(outline.sides, sideId).sweep !== 0 };
  const sizes =
    kind === 'hole'
      ? [size('Diameter', 'widthMm')]
      : [size('Width', 'widthMm'), size('Depth', 'depthMm'), number('Radius', 'radiusMm')];
  const tapHole = piece.cutouts.find(({ tiedToId }) => tiedToId === id);
  const toSide = select({ kind: 'side', id: sideId });
  return {
    pad: {
      fields: [distance, setback, ...sizes],
      walk: true,
      even: true,
      nextLabel: tapHole ? 'Tap hole' : 'Done',
      next: tapHole ? select({ kind: 'cutout', id: tapHole.id }) : toSide,
      previous: toSide,
    },
    chips,
    ...more('cut-out', landmark, actionsFor(cutout)),
  };
}
