import { around } from '@/lib/geometry/loop';
import { accept } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import { cutPiece } from '@/lib/parts/cut-piece';
import { landmarksOf } from '@/lib/parts/features';

import type {
  Editor,
  EditorInputs,
  EditorState,
  EditorStep,
  Panel,
  Place,
  Tool,
  ToolRules,
  Touch,
} from './state';
import { set, take } from './steps';
import { cutoutTool } from './tools/cutout';
import { dimensionTool } from './tools/dimension';
import { drawTool } from './tools/draw';
import { legsTool } from './tools/legs';
import { deleteTool, seamTool, squareTool } from './tools/one-tap';
import { dragSelected, selectTool, type DragEvent } from './tools/select';
import { stretchesTool } from './tools/stretches';
import { afterTyping, chain, reduceTyping, type PadEvent } from './typing';

export type EditorEvent =
  | PadEvent
  | DragEvent
  | { type: 'tap'; touch: Touch }
  /** A screen reader's tap on a side, a corner or a cut-out. */
  | { type: 'activate'; name: string }
  /** A chip or the button of the panel. It goes by its label, since the panel may have moved on since it was drawn. */
  | { type: 'press'; label: string }
  | { type: 'tool'; tool: Tool }
  | { type: 'open'; sheet: EditorState['sheet'] }
  /** A row of the open sheet. Without a step, the sheet just closes. */
  | { type: 'choose'; step?: EditorStep; keepOpen?: boolean }
  | { type: 'answer'; step?: EditorStep }
  /** The store has undone or redone an edit, which was made at this place. */
  | { type: 'restored'; piece: Piece; place?: Place }
  | { type: 'undo' | 'redo' | 'next-piece' }
  | { type: 'leave' };

const TOOLS: { [Name in Tool['name']]: ToolRules<Name> } = {
  select: selectTool,
  line: drawTool,
  arc: drawTool,
  dimension: dimensionTool,
  cutout: cutoutTool,
  seam: seamTool,
  delete: deleteTool,
  square: squareTool,
  legs: legsTool,
  stretches: stretchesTool,
};

const rulesOf = ({ tool }: Editor): ToolRules<Tool['name']> => TOOLS[tool.name] as ToolRules<Tool['name']>;

export const panelOf = (editor: Editor): Panel => rulesOf(editor).panel(editor, editor.tool);

const padOf = (editor: Editor): Panel['pad'] => panelOf(editor).pad;

export const startOn = ({ id, closed }: Pick<Piece, 'id' | 'closed'>): EditorState => ({
  pieceId: id,
  tool: { name: closed ? 'select' : 'line' },
  selected: undefined,
  typing: {},
});

/** Nothing, once the piece has been deleted. */
export function editorOf(state: EditorState, inputs: EditorInputs): Editor | undefined {
  const piece = inputs.project.pieces.find(({ id }) => id === state.pieceId);
  return (
    piece && {
      ...state,
      ...inputs,
      cut: cutPiece(piece, inputs.project),
      edits: [],
      undoOrRedo: undefined,
      splashSideId: undefined,
    }
  );
}

const putToolDown: EditorStep = (editor) => (rulesOf(editor).leave?.(editor, editor.tool) ?? accept)(editor);

/** The new state, with the edits for the store to make. It reads nothing but its arguments. */
export function reduceEditor(editor: Editor, event: EditorEvent): Editor {
  const run = (stepFor: (entered: Editor) => EditorStep | undefined, from = editor): Editor =>
    afterTyping(padOf, from, (entered) => (stepFor(entered) ?? accept)(entered));

  if (event.type === 'leave') return run(() => chain(putToolDown, take({ name: 'select' })));
  if (event.type === 'answer')
    return run(() => event.step, { ...editor, question: undefined, dragged: undefined });
  if (event.type === 'choose') {
    const from = event.keepOpen ? editor : { ...editor, sheet: undefined };
    return editor.sheet && event.step ? run(() => event.step, from) : from;
  }
  if (editor.sheet || editor.question) return editor;

  switch (event.type) {
    case 'tap':
      return run((now) => rulesOf(now).tap(now, event.touch, now.tool));
    case 'activate':
      return run((now) => {
        const landmark = landmarksOf(now.cut).find(({ name }) => name === event.name);
        if (!landmark) return undefined;
        const { feature, at } = landmark;
        const pick: Touch['pick'] = (wanted) =>
          wanted?.kinds?.includes(feature.kind) === false ? undefined : feature;
        return rulesOf(now).tap(now, { at, reachMm: 1, pick }, now.tool);
      });
    case 'drag':
      return run((now) => dragSelected(now, event), { ...editor, dragged: undefined });
    case 'press':
      return run((now) => {
        const { chips, chipsAbove = [], button } = panelOf(now);
        const controls = [button, ...[chips, ...chipsAbove].flatMap((row) => row?.options)];
        return controls.find((control) => control?.label === event.label)?.run;
      });
    case 'tool':
      return run(() => chain(putToolDown, take(event.tool)));
    case 'open':
      return run(() => chain(putToolDown, set({ sheet: event.sheet })));
    case 'next-piece': {
      const { pieces } = editor.project;
      return run(() => chain(putToolDown, set(startOn(around(pieces, pieces.indexOf(editor.cut.piece), 1)))));
    }
    case 'undo':
    case 'redo': {
      const cleared = { ...editor, typing: { label: editor.typing.label } };
      if (event.type === 'undo' && editor.typing.text) return cleared;
      if (event.type === 'undo' && editor.tool.earlier) return { ...editor, ...editor.tool.earlier };
      return { ...cleared, undoOrRedo: event.type };
    }
    case 'restored':
      return { ...editor, ...(event.piece.id !== editor.pieceId && startOn(event.piece)), ...event.place };
    default:
      return reduceTyping(padOf, editor, event);
  }
}
