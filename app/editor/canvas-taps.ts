import { composeEdits } from '@/lib/drawing/edits/change';
import { curveSide, straightenSide } from '@/lib/drawing/edits/curve';
import { addCentredCutout, addCutout, addTapHole } from '@/lib/drawing/edits/cutouts';
import { measureAngle, sideBetween } from '@/lib/drawing/edits/measure';
import { drawTo, splitSide } from '@/lib/drawing/edits/outline';
import { addCornerSeam, addSeam } from '@/lib/drawing/edits/seams';
import type { Feature, SolvedSide } from '@/lib/drawing/shapes';
import { onGrid, snapNextCorner } from '@/lib/drawing/snap';
import { alongSide, isInsideCorner, sideById } from '@/lib/drawing/station';
import { isCircle } from '@/lib/drawing/templates';
import { sameFeature } from '@/lib/figure/editor/pick';
import { distance, type Point } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import { referenceSide } from '@/lib/parts/features';

import { afterDrawing, closeDrawing } from './close-drawing';
import type { Editor, Tool } from './use-editor';

/** A touch on the drawing: where it is, how far a finger reaches there, and what of the given kinds it hit. */
export type Touch = {
  at: Point;
  reachMm: number;
  pick: (...kinds: Feature['kind'][]) => Feature | undefined;
};

type Handler<Name extends Tool['name']> = (editor: Editor, touch: Touch, tool: Tool & { name: Name }) => void;

/** A finger is no finer than this, and a round number is easier to check. */
const roundedAlong = (side: SolvedSide, at: Point): number =>
  Math.round(Math.max(0, Math.min(chordOf(side), alongSide(side, at))) / 10) * 10;

function reshapeSide(editor: Editor, sideId: string, at: Point, tool: 'line' | 'arc'): void {
  const curved = sideById(editor.finished.outline.sides, sideId).sweep !== 0;
  const [edit, verb] =
    tool === 'arc'
      ? [curveSide(sideId), 'Curve the side']
      : curved
        ? [straightenSide(sideId), 'Straighten the side']
        : [splitSide(sideId, at), 'Split the side'];
  void editor
    .propose(edit, verb)
    .then(
      (piece) => piece && editor.select({ kind: 'side', id: sideId }, tool === 'arc' ? 'Rise' : undefined),
    );
}

const draw: Handler<'line' | 'arc'> = (editor, { at, reachMm, pick }, tool) => {
  const { piece, outline } = editor.finished;
  if (piece.closed) {
    const side = pick('side');
    if (side) reshapeSide(editor, side.id, at, tool.name);
    return;
  }
  const curved = tool.name === 'arc';
  const from = outline.sides.at(-1)?.to ?? tool.start;
  if (!from) return editor.take({ ...tool, start: onGrid(at) });
  const [toFirst, toLast] = [
    outline.sides[0] ? distance(at, outline.sides[0].from) : Infinity,
    distance(at, from),
  ];
  if (toFirst <= reachMm && toFirst < toLast) return void closeDrawing(editor);
  // A second tap on the loose end is a slip.
  if (toLast < reachMm / 3) return;
  afterDrawing(
    editor,
    editor.act(drawTo(snapNextCorner(outline.sides, from, at, reachMm), { start: tool.start, curved })),
  );
};

const dimension: Handler<'dimension'> = (editor, { pick }, { cornerIds }) => {
  const id = pick('corner')?.id;
  if (!id) return;
  const first = cornerIds.length === 1 ? cornerIds[0] : undefined;
  const sideId = first && sideBetween(editor.finished.piece, first, id);
  if (sideId) editor.select({ kind: 'side', id: sideId });
  else editor.take({ name: 'dimension', cornerIds: first === id ? [] : first ? [first, id] : [id] });
};

const cutout: Handler<'cutout'> = (editor, { at, pick }, { kind }) => {
  const { piece, outline } = editor.finished;
  const touched = pick('side');
  const side = touched ? sideById(outline.sides, touched.id) : referenceSide(outline.sides, at);
  if (!side) return;
  const cut = kind === 'sink-and-tap' ? 'sink' : kind;
  const add = isCircle(piece)
    ? addCentredCutout(cut, side.segment.id)
    : addCutout(cut, side.segment.id, { alongMm: roundedAlong(side, at) });
  const newest = piece.cutouts.length;
  const added = editor.act(
    kind === 'sink-and-tap'
      ? composeEdits(add, (next, newId) => addTapHole(next.cutouts[newest].id)(next, newId))
      : add,
  );
  if (added) editor.select({ kind: 'cutout', id: added.cutouts[newest].id });
};

const seam: Handler<'seam'> = (editor, { at, pick }) => {
  const { sides } = editor.finished.outline;
  const [corner, side] = [pick('corner'), pick('side')];
  const edit =
    corner && isInsideCorner(sideById(sides, corner.id))
      ? addCornerSeam(corner.id)
      : side &&
        addSeam({ sideId: side.id, alongMm: roundedAlong(sideById(sides, side.id), at), fromEnd: false });
  const id = edit && editor.act(edit)?.seams.at(-1)?.id;
  if (id) editor.select({ kind: 'seam', id });
};

function square(editor: Editor, { pick }: Touch): void {
  const corner = pick('corner');
  if (!corner) return;
  const degrees = isInsideCorner(sideById(editor.finished.outline.sides, corner.id)) ? 270 : 90;
  if (editor.act(measureAngle(corner.id, degrees))) editor.select(corner);
}

/** What a tap on the drawing does with the tool in hand. */
export function tapCanvas(editor: Editor, touch: Touch): void {
  const { tool } = editor;
  if (!editor.commit()) return;
  switch (tool.name) {
    case 'select':
    case 'delete': {
      const feature = touch.pick();
      const landmark = editor.landmarks.find((each) => sameFeature(each.feature, feature));
      if (landmark && tool.name === 'delete') void editor.remove(landmark);
      else if (landmark) editor.select(feature);
      return;
    }
    case 'line':
    case 'arc':
      return draw(editor, touch, tool);
    case 'dimension':
      return dimension(editor, touch, tool);
    case 'cutout':
      return cutout(editor, touch, tool);
    case 'seam':
      return seam(editor, touch, tool);
    case 'square':
      return square(editor, touch);
  }
}
