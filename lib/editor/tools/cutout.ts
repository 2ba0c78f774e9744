import { composeEdits, type PieceEdit } from '@/lib/drawing/edits/change';
import { isSink, setOval } from '@/lib/drawing/edits/cutout-work';
import { addCentredCutout, addCutout, addTapHole, guessCutoutPlace } from '@/lib/drawing/edits/cutouts';
import { isCircle } from '@/lib/drawing/templates';
import type { Cutout } from '@/lib/model/piece';
import { referenceSide } from '@/lib/parts/features';

import { choices } from '../panels/controls';
import { sizesUsedFor } from '../panels/cutout';
import { addAndSelect, referenceAt, roundedAlong } from '../panels/station';
import type { Chips, Editor, ToolNamed, ToolRules } from '../state';
import { take } from '../steps';

const KINDS = { 'Sink + tap': 'sink-and-tap', Sink: 'sink', Hob: 'hob', Hole: 'hole' } as const;

/** A further sink starts like the piece's last one, since basins come in pairs. */
function shapeOf({ cut }: Editor, tool: ToolNamed<'cutout'>): Pick<Cutout, 'kind' | 'oval'> {
  const last = cut.piece.cutouts.findLast(isSink);
  const { kind, undermount = last?.kind === 'undermount', oval = last?.oval } = tool;
  return kind === 'hob' || kind === 'hole' ? { kind } : { kind: undermount ? 'undermount' : 'sink', oval };
}

/** Until one is chosen: a sink, or the hob for a kitchen top that has its sink already. */
function withKind({ project, cut }: Editor, tool: ToolNamed<'cutout'>): ToolNamed<'cutout'> {
  const { cutouts } = cut.piece;
  const lacksHob =
    project.kind === 'kitchen' && cutouts.some(isSink) && !cutouts.some(({ kind }) => kind === 'hob');
  return { ...tool, kind: tool.kind ?? (lacksHob ? 'hob' : 'sink-and-tap') };
}

export const cutoutTool: ToolRules<'cutout'> = {
  panel: (editor, inHand) => {
    const tool = withKind(editor, inHand);
    const [{ kind }, shape] = [tool, shapeOf(editor, tool)];
    const [undermount, oval] = [shape.kind === 'undermount', shape.oval ?? false];
    const unsized = { ...tool, size: undefined };
    const sink: Chips['options'] = [
      { label: 'Undermount', on: undermount, run: take({ ...unsized, undermount: !undermount }) },
      { label: 'Oval', on: oval, run: take({ ...unsized, oval: !oval }) },
    ];
    const sizes = sizesUsedFor(editor, shape).map(({ label }) => {
      const on = label === tool.size;
      return { label, on, run: take({ ...tool, size: on ? undefined : label }) };
    });
    return {
      hint: `Tap the front edge, where it goes.${sizes.length ? ' You can pick a size used before.' : ''}`,
      chipsAbove: [{ options: sizes }, { options: kind === 'hob' || kind === 'hole' ? [] : sink }],
      chips: choices('Kind of cut-out', KINDS, kind, (chosen) => take({ ...unsized, kind: chosen })),
    };
  },
  tap: (editor, { at, pick }, inHand) => {
    const tool = withKind(editor, inHand);
    const { piece, outline } = editor.cut;
    const touched = pick({ kinds: ['side'] });
    const side = touched ? referenceAt(editor.cut, touched.id) : referenceSide(outline.sides, at);
    if (!side) return undefined;
    const shape = shapeOf(editor, tool);
    const size = sizesUsedFor(editor, shape).find(({ label }) => label === tool.size)?.numbers;
    const add = isCircle(piece)
      ? addCentredCutout(shape.kind, side.segment.id, size)
      : addCutout(shape.kind, side.segment.id, { ...size, alongMm: roundedAlong(side, at) });
    const complete: PieceEdit = (added, newId) => {
      const { id } = added.cutouts[piece.cutouts.length];
      const tap = tool.kind === 'sink-and-tap' ? [addTapHole(id)] : [];
      const guess = isCircle(piece) ? [] : [guessCutoutPlace(id)];
      return composeEdits(setOval(id, shape.oval ?? false), ...guess, ...tap)(added, newId);
    };
    return addAndSelect('cutout', composeEdits(add, complete));
  },
};
