import type { PieceEdit } from '@/lib/drawing/edits/change';
import { isSink, setCutoutExtras, setOval, setSinkKind } from '@/lib/drawing/edits/cutout-work';
import {
  addTapHole,
  confirmCutoutPlace,
  confirmCutoutSize,
  countCutoutFrom,
  RANGES,
  setCutout,
  untieHole,
  type CutoutNumbers,
} from '@/lib/drawing/edits/cutouts';
import { sideById } from '@/lib/drawing/station';
import { accept } from '@/lib/model/outcome';
import type { Cutout } from '@/lib/model/piece';
import type { Landmark } from '@/lib/parts/features';
import { writeMm } from '@/lib/units/length';

import type { Action, Editor, EditorField, EditorStep, Panel } from '../state';
import { edit, remember, select } from '../steps';
import { chain, lengthField } from '../typing';
import { more, workAction } from './controls';
import { addAndSelect, stationControls } from './station';

const [SIZES_KEPT, SIZES_OFFERED] = [40, 3];

/** The sizes last given to cut-outs of this kind and shape, newest first. */
export function sizesUsedFor(
  { lastUsed }: Editor,
  { kind, oval }: Pick<Cutout, 'kind' | 'oval'>,
): { label: string; numbers: CutoutNumbers }[] {
  const sizes = (lastUsed.cutouts ?? [])
    .filter((used) => used.kind === kind && !used.oval === !oval)
    .map(({ widthMm, depthMm, radiusMm }) => {
      const [width, depth, radius] = [widthMm, depthMm, radiusMm].map(writeMm);
      const label = kind === 'hole' ? `Ø ${width}` : `${width} × ${depth}${oval ? '' : ` R${radius}`}`;
      return { label, numbers: { widthMm, depthMm, radiusMm } };
    });
  return [...new Map(sizes.map((size) => [size.label, size])).values()].slice(0, SIZES_OFFERED);
}

/** A cut-out has one entry among the sizes used, so those that it passed through while it was typed are not offered. */
const resize = (id: string, change: PieceEdit): EditorStep =>
  chain(edit(change), (editor) => {
    const cutout = editor.cut.piece.cutouts.find((each) => each.id === id);
    if (!cutout?.sized) return accept(editor);
    const { kind, oval, widthMm, depthMm, radiusMm } = cutout;
    const others = (editor.lastUsed.cutouts ?? []).filter((used) => used.id !== id);
    return remember({
      cutouts: [{ id, kind, oval, widthMm, depthMm, radiusMm }, ...others].slice(0, SIZES_KEPT),
    })(editor);
  });

function sinkActions({ id, kind, oval }: Cutout): Action[] {
  const inset = kind === 'sink';
  return [
    {
      title: inset ? 'Make it an undermount' : 'Make it an inset sink',
      detail: inset ? 'Hung below the top, with a polished edge' : 'Its rim covers a plain edge',
      icon: inset ? 'arrow-down' : 'arrow-up',
      run: resize(id, setSinkKind(id, inset ? 'undermount' : 'sink')),
    },
    {
      title: oval ? 'Make it a rectangle' : 'Make it oval',
      icon: oval ? 'square' : 'circle',
      run: resize(id, setOval(id, !oval)),
    },
    { title: 'Add a tap hole', icon: 'disc', run: addAndSelect('cutout', addTapHole(id)) },
  ];
}

const tapHoleActions = (id: string, sinkId: string): Action[] => [
  { title: 'Add a tap hole', icon: 'disc', run: addAndSelect('cutout', addTapHole(sinkId)) },
  { title: 'Stop moving with the sink', icon: 'unlock', run: edit(untieHole(id)) },
];

function sizeFields(cutout: Cutout): EditorField[] {
  const { id, kind, oval, sized, typed } = cutout;
  const size = (label: string, key: 'widthMm' | 'depthMm' | 'radiusMm'): EditorField => ({
    ...lengthField(label, cutout[key], (mm) => resize(id, setCutout(id, { [key]: mm })), RANGES[key]),
    derived: !sized && !typed?.includes(key),
    spare: sized ? undefined : { label: 'Confirm', run: resize(id, confirmCutoutSize(id)) },
  });
  if (kind === 'hole') return [size('Diameter', 'widthMm')];
  return [size('Width', 'widthMm'), size('Depth', 'depthMm'), ...(oval ? [] : [size('Radius', 'radiusMm')])];
}

export function cutoutPanel(editor: Editor, cutout: Cutout, landmark: Landmark): Panel {
  const { piece, notched } = editor.cut;
  const { id, sideId, tiedToId, extras } = cutout;
  const { distance, chips } = stationControls(editor, 'Centre', cutout, {
    moveTo: (alongMm) => setCutout(id, { alongMm }),
    countFrom: (fromEnd) => countCutoutFrom(id, fromEnd),
    confirm: cutout.unplaced && !tiedToId ? confirmCutoutPlace(id) : undefined,
  });
  const setback: EditorField = {
    ...lengthField(
      'Setback',
      cutout.setbackMm,
      (setbackMm) => edit(setCutout(id, { setbackMm })),
      RANGES.setbackMm,
    ),
    signed: sideById(notched.references, sideId).sweep !== 0,
  };
  const otherSizes = sizesUsedFor(editor, cutout)
    .filter(
      ({ numbers }) =>
        !cutout.sized || numbers.widthMm !== cutout.widthMm || numbers.depthMm !== cutout.depthMm,
    )
    .map(({ label, numbers }): Action => ({
      title: label,
      detail: 'A size used before',
      icon: 'clock',
      run: resize(id, setCutout(id, numbers)),
    }));
  const nextHole = piece.cutouts
    .slice(piece.cutouts.indexOf(cutout) + 1)
    .find((each) => each.tiedToId === (tiedToId ?? id));
  const toSide = select({ kind: 'side', id: sideId });
  const work: Panel['work'] = { extras, setExtras: (names) => edit(setCutoutExtras(id, names)) };
  return {
    pad: {
      fields: [distance, setback, ...sizeFields(cutout)],
      walk: true,
      even: true,
      nextLabel: nextHole ? 'Tap hole' : 'Done',
      next: nextHole ? select({ kind: 'cutout', id: nextHole.id }) : toSide,
      previous: toSide,
    },
    chips,
    work,
    ...more('cut-out', landmark, [
      ...(tiedToId ? tapHoleActions(id, tiedToId) : isSink(cutout) ? sinkActions(cutout) : []),
      workAction(work),
      ...otherSizes,
    ]),
  };
}
