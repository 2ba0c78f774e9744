import { composeEdits, type PieceEdit } from '@/lib/drawing/edits/change';
import { addCentredCutout, addCutout, addTapHole } from '@/lib/drawing/edits/cutouts';
import { sideById } from '@/lib/drawing/station';
import { isCircle } from '@/lib/drawing/templates';
import { referenceSide } from '@/lib/parts/features';

import { choices } from '../panels/controls';
import { addAndSelect, roundedAlong } from '../panels/station';
import type { ToolRules } from '../state';
import { take } from '../steps';

const KINDS = { 'Sink + tap': 'sink-and-tap', Sink: 'sink', Hob: 'hob', Hole: 'hole' } as const;

export const cutoutTool: ToolRules<'cutout'> = {
  panel: (_, tool) => ({
    hint: 'Tap the front edge, where it goes.',
    chips: choices('Kind of cut-out', KINDS, tool.kind, (kind) => take({ ...tool, kind })),
  }),
  tap: ({ cut: { piece, outline } }, { at, pick }, tool) => {
    const touched = pick({ kinds: ['side'] });
    const side = touched ? sideById(outline.sides, touched.id) : referenceSide(outline.sides, at);
    if (!side) return undefined;
    const kind = tool.kind === 'sink-and-tap' ? 'sink' : tool.kind;
    const add = isCircle(piece)
      ? addCentredCutout(kind, side.segment.id)
      : addCutout(kind, side.segment.id, { alongMm: roundedAlong(side, at) });
    const addTap: PieceEdit = (next, newId) => addTapHole(next.cutouts[piece.cutouts.length].id)(next, newId);
    return addAndSelect('cutout', kind === tool.kind ? add : composeEdits(add, addTap));
  },
};
