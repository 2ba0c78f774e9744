import { composeEdits, type PieceEdit } from '@/lib/drawing/edits/change';
import { addCornerNotch, addNotch, countNotchFrom, type NotchSizes } from '@/lib/drawing/edits/notches';
import type { Feature } from '@/lib/drawing/shapes';
import { sideById } from '@/lib/drawing/station';
import { around } from '@/lib/geometry/loop';

import { endChoices } from '../panels/station';
import type { Editor, EditorField, EditorStep, ToolNamed, ToolRules } from '../state';
import { hold, propose, select, selectedIn } from '../steps';
import { chain, lengthField } from '../typing';
import { selectTool } from './select';

const notched = (editor: Editor): Feature => selectedIn(editor)?.feature as Feature;

function notchOf(
  editor: Editor,
  { outward = false, fromEnd = false, sizesMm = [] }: ToolNamed<'notch'>,
): PieceEdit {
  const [{ kind, id }, [alongMm, widthMm, depthMm]] = [notched(editor), sizesMm];
  const typed = (sizes: NotchSizes): NotchSizes => JSON.parse(JSON.stringify(sizes));
  if (kind === 'corner') return addCornerNotch(id, typed({ beforeMm: sizesMm[0], afterMm: sizesMm[1] }));
  return composeEdits(
    addNotch(outward ? 'bump-out' : 'notch', id, typed({ alongMm, widthMm, depthMm })),
    (piece, newId) => countNotchFrom(piece.notches[piece.notches.length - 1].id, fromEnd, true)(piece, newId),
  );
}

const toSide = (editor: Editor): EditorStep => select({ kind: 'side', id: notched(editor).id });
const make = (editor: Editor, tool: ToolNamed<'notch'>): EditorStep =>
  propose(notchOf(editor, tool), 'Make the notch', toSide(editor));
const leave = (editor: Editor, tool: ToolNamed<'notch'>): EditorStep =>
  tool.earlier ? make(editor, tool) : toSide(editor);

/** Shows a notch in the selected side or corner while it is sized, and makes it on Add or on leaving it sized. */
export const notchTool: ToolRules<'notch'> = {
  panel: (editor, tool) => {
    const { sizesMm = [], fromEnd = false } = tool;
    const side = sideById(editor.cut.notched.references, notched(editor).id);
    const atCorner = notched(editor).kind === 'corner';
    const size = (label: string, startingMm: number, index: number): EditorField => {
      const save = (mm: number): EditorStep =>
        hold({ ...tool, sizesMm: Object.assign([...sizesMm], { [index]: mm }) });
      const derived = sizesMm[index] === undefined;
      const spare = derived ? { label: 'Confirm', run: save(startingMm) } : undefined;
      return { ...lengthField(label, sizesMm[index] ?? startingMm, save), derived, spare };
    };
    const fields = atCorner
      ? [around(editor.cut.outline.sides, side.segment.order, -1), side].map((each, index) =>
          size(`Off side ${each.letter}`, 100, index),
        )
      : [size('Starts at', 100, 0), size('Width', 300, 1), size('Depth', 100, 2)];
    const swap = { label: 'Swap the two', run: hold({ ...tool, sizesMm: [sizesMm[1], sizesMm[0]] }) };
    return {
      pad: { fields, walk: true, even: true, nextLabel: 'Add', next: make(editor, tool) },
      chips: atCorner
        ? { options: [swap] }
        : endChoices(side, fromEnd, (end) => hold({ ...tool, fromEnd: end })),
      button: { label: 'Cancel', icon: 'x', run: toSide(editor) },
      preview: notchOf(editor, tool),
    };
  },
  tap: (editor, touch, tool) => {
    const step = selectTool.tap(editor, touch, { name: 'select' });
    return step && chain(leave(editor, tool), step);
  },
  leave,
};
