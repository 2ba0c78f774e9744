import type { PieceEdit } from '@/lib/drawing/edits/change';
import { curveSide, straightenSide } from '@/lib/drawing/edits/curve';
import { joinEnds, nearMissMm } from '@/lib/drawing/edits/near-miss';
import { closeOutline, drawMeasured, drawTo, splitSide } from '@/lib/drawing/edits/outline';
import { onGrid, snapNextCorner } from '@/lib/drawing/snap';
import { bearing, distance, toDegrees } from '@/lib/geometry/point';
import { accept } from '@/lib/model/outcome';
import { readHeading, writeDegrees } from '@/lib/units/angle';
import { writeMm } from '@/lib/units/length';

import { choices } from '../panels/controls';
import { referenceAt } from '../panels/station';
import type { Editor, EditorStep, Panel, ToolNamed, ToolRules, Touch } from '../state';
import { edit, hold, propose, select, take } from '../steps';
import { chain, entering, lengthField } from '../typing';

type DrawTool = ToolNamed<'line' | 'arc'>;

const HEADINGS = { Left: 180, Up: 90, Down: 270, Right: 0 };

const onCompass = (degrees: number): number => (Math.round(degrees * 1e6) / 1e6 + 720) % 360;

/** Once the outline is closed, measuring starts on its first side, or with the gap that is left. */
const extend = (change: PieceEdit): EditorStep =>
  chain(edit(change), (editor) => {
    const { piece, outline } = editor.cut;
    return piece.closed ? select(undefined)({ ...editor, sheet: outline.gap && 'findings' }) : accept(editor);
  });

export const closeDrawing: EditorStep = (editor) => {
  if (editor.cut.piece.closed) return accept(editor);
  const addSide = extend(closeOutline(editor.tool.name === 'arc'));
  const missedMm = nearMissMm(editor.cut.piece);
  if (!missedMm) return addSide(editor);
  const question: Editor['question'] = {
    title: 'Should these sides meet?',
    message: `The last side ends ${writeMm(missedMm)} mm from the first corner. A number may be wrong, or a wall out of square.`,
    answers: [
      { label: 'They should meet', value: extend(joinEnds), look: 'filled' },
      { label: `Add a side of ${writeMm(missedMm)} mm`, value: addSide },
    ],
  };
  return accept({ ...editor, question });
};

/** Each new side starts as a right turn from the last. */
function headingOf({ cut }: Editor, { heading }: DrawTool): number {
  const last = cut.outline.sides.at(-1);
  return heading ?? (last ? onCompass(toDegrees(bearing(last.from, last.to)) - 90) : 0);
}

function addTypedSide(editor: Editor, tool: DrawTool): EditorStep {
  const { name, start, mm, source } = tool;
  if (mm === undefined) return accept;
  const side = drawMeasured(mm, headingOf(editor, tool), { start, curved: name === 'arc', source });
  return chain(take({ name, start, keypad: true }), extend(side));
}

/** Length and direction, side after side. */
function typedSidePanel(editor: Editor, tool: DrawTool): Panel {
  const [heading, add] = [headingOf(editor, tool), addTypedSide(editor, tool)];
  const head = (degrees: number): EditorStep => hold({ ...tool, heading: onCompass(degrees) });
  const length = lengthField('Length', tool.mm, (mm, source) => hold({ ...tool, mm, source }));
  const enter = entering(readHeading, head);
  return {
    pad: {
      fields: [
        { ...length, caption: 'Next side' },
        { label: 'Direction', value: writeDegrees(heading), unit: '°', signed: true, enter },
      ],
      next: add,
      previous: chain(add, (now) =>
        take({ name: now.cut.piece.closed ? 'select' : tool.name, start: tool.start })(now),
      ),
    },
    chips: choices('Direction of the next side', HEADINGS, heading, head),
    button: { label: 'Close the outline', icon: 'check', run: chain(add, closeDrawing) },
  };
}

function reshapeSide({ cut }: Editor, { at, pick }: Touch, tool: DrawTool): EditorStep | undefined {
  const touched = pick({ kinds: ['side'] });
  if (!touched) return undefined;
  const side = { ...touched, id: referenceAt(cut, touched.id).segment.id };
  if (tool.name === 'arc') return propose(curveSide(side.id), 'Curve the side', select(side, 'Rise'));
  return referenceAt(cut, side.id).sweep
    ? propose(straightenSide(side.id), 'Straighten the side', select(side))
    : propose(splitSide(side.id, at), 'Split the side', select(side));
}

export const drawTool: ToolRules<'line' | 'arc'> = {
  panel: (editor, tool) => {
    const { closed, segments } = editor.cut.piece;
    if (closed && tool.name === 'arc') return { hint: 'Tap a side to curve it.' };
    if (closed) return { hint: 'Tap a side to split it, or an arc to straighten it.' };
    if (tool.keypad) return typedSidePanel(editor, tool);
    const options = [
      { label: 'Type the sides', run: take({ ...tool, keypad: true }) },
      { label: 'Close the outline', run: closeDrawing },
    ];
    const first = `Tap the ${tool.start ? 'next' : 'first'} corner.`;
    return {
      hint: segments.length ? 'Tap the next corner, or the first one to close.' : first,
      chips: { options },
    };
  },
  tap: (editor, touch, tool) => {
    const { piece, outline } = editor.cut;
    if (piece.closed) return reshapeSide(editor, touch, tool);
    const { at, reachMm } = touch;
    const from = outline.sides.at(-1)?.to ?? tool.start;
    if (!from) return hold({ ...tool, start: onGrid(at) });
    const toFirst = outline.sides[0] ? distance(at, outline.sides[0].from) : Infinity;
    if (toFirst <= reachMm && toFirst < distance(at, from)) return closeDrawing;
    // A second tap on the loose end is a slip.
    if (distance(at, from) < reachMm / 3) return undefined;
    const corner = snapNextCorner(outline.sides, from, at, reachMm);
    const side = drawTo(corner, { start: tool.start, curved: tool.name === 'arc' });
    return chain(take({ ...tool, earlier: undefined }), extend(side));
  },
  leave: addTypedSide,
};
