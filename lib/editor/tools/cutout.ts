import { composeEdits, type PieceEdit } from '@/lib/drawing/edits/change';
import { setOval } from '@/lib/drawing/edits/cutout-work';
import { addCentredCutout, addCutout, addTapHole } from '@/lib/drawing/edits/cutouts';
import { isCircle } from '@/lib/drawing/templates';
import type { Cutout } from '@/lib/model/piece';
import { referenceSide } from '@/lib/parts/features';

import { choices } from '../panels/controls';
import { sizesUsedFor } from '../panels/cutout';
import { addAndSelect, referenceAt, roundedAlong } from '../panels/station';
import type { Chips, ToolNamed, ToolRules } from '../state';
import { take } from '../steps';

const KINDS = { 'Sink + tap': 'sink-and-tap', Sink: 'sink', Hob: 'hob', Hole: 'hole' } as const;

const shapeOf = ({ kind, undermount, oval }: ToolNamed<'cutout'>): Pick<Cutout, 'kind' | 'oval'> =>
  kind === 'hob' || kind === 'hole' ? { kind } : { kind: undermount ? 'undermount' : 'sink', oval };

export const cutoutTool: ToolRules<'cutout'> = {
  panel: (editor, tool) => {
    const { kind, undermount = false, oval = false } = tool;
    const unsized = { ...tool, size: undefined };
    const sink: Chips['options'] = [
      { label: 'Undermount', on: undermount, run: take({ ...unsized, undermount: !undermount }) },
      { label: 'Oval', on: oval, run: take({ ...unsized, oval: !oval }) },
    ];
    const sizes = sizesUsedFor(editor, shapeOf(tool)).map(({ label }) => {
      const on = label === tool.size;
      return { label, on, run: take({ ...tool, size: on ? undefined : label }) };
    });
    return {
      hint: `Tap the front edge, where it goes.${sizes.length ? ' You can pick a size used before.' : ''}`,
      chipsAbove: [{ options: sizes }, { options: kind === 'hob' || kind === 'hole' ? [] : sink }],
      chips: choices('Kind of cut-out', KINDS, kind, (chosen) => take({ ...unsized, kind: chosen })),
    };
  },
  tap: (editor, { at, pick }, tool) => {
    const { piece, outline } = editor.cut;
    const touched = pick({ kinds: ['side'] });
    const side = touched ? referenceAt(editor.cut, touched.id) : referenceSide(outline.sides, at);
    if (!side) return undefined;
    const shape = shapeOf(tool);
    const size = sizesUsedFor(editor, shape).find(({ label }) => label === tool.size)?.numbers;
    const add = isCircle(piece)
      ? addCentredCutout(shape.kind, side.segment.id, size)
      : addCutout(shape.kind, side.segment.id, { ...size, alongMm: roundedAlong(side, at) });
    const complete: PieceEdit = (added, newId) => {
      const { id } = added.cutouts[piece.cutouts.length];
      const tap = tool.kind === 'sink-and-tap' ? [addTapHole(id)] : [];
      return composeEdits(setOval(id, shape.oval ?? false), ...tap)(added, newId);
    };
    return addAndSelect('cutout', composeEdits(add, complete));
  },
};
