import type { PieceEdit } from '@/lib/drawing/edits/change';
import type { Feature } from '@/lib/drawing/feature';
import type { Point } from '@/lib/geometry/point';
import type { NewId, Source } from '@/lib/model/fields';
import type { Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import type { Settings } from '@/lib/model/settings';
import type { CutPiece } from '@/lib/parts/cut-piece';

import type { PanelIcon } from './icons';
import type { NumberField, Pad, Step, Typing } from './typing';

/** The tool in hand, with what it has been given so far. */
export type Tool = (
  | { name: 'select'; marked?: Point; typedMm?: number }
  | { name: 'line' | 'arc'; start?: Point; keypad?: boolean; mm?: number; source?: Source; heading?: number }
  | { name: 'dimension'; cornerIds: string[]; check?: boolean }
  | {
      name: 'cutout';
      kind?: 'sink-and-tap' | 'sink' | 'hob' | 'hole';
      undermount?: boolean;
      oval?: boolean;
      /** The label of a size used before. */
      size?: string;
    }
  | { name: 'legs'; legsMm?: [number, number] }
  | { name: 'seam' | 'delete' | 'square' | 'stretches' }
) & {
  /** Before the last figure that the tool holds and has not stored. Undo goes there first. */
  earlier?: Place;
};

export type ToolNamed<Name extends Tool['name']> = Tool & { name: Name };

/** Where the user is: plain data, which Undo returns to. */
export type Place = { tool: Tool; selected?: Feature; typing: Typing };

export type EditorState = Place & {
  pieceId: string;
  /** The selection came from a tap, and nothing has been edited since. */
  tapped?: boolean;
  /** The edit that a drag would make if the finger lifted. */
  dragged?: PieceEdit;
  sheet?: 'piece' | 'findings' | 'more' | 'work';
  question?: {
    title: string;
    message?: string;
    answers: { label: string; value: EditorStep; look?: 'filled' | 'danger' }[];
  };
};

/** What the editor reads from the store, afresh for each event. */
export type EditorInputs = { project: Project; lastUsed: Settings['lastUsed']; newId: NewId };

/** What an event asks of the app. Each edit is one step of undo. */
export type EditorRequests = {
  edits: { piece: Piece; place?: Place }[];
  undoOrRedo?: 'undo' | 'redo';
  /** The side whose splash is to be shown in detail. */
  splashSideId?: string;
};

/** What a step works on. `cut` is the piece with this event's edits in it. */
export type Editor = EditorState & EditorInputs & EditorRequests & { cut: CutPiece };

export type EditorStep = Step<Editor>;
export type EditorField = NumberField<Editor>;
export type Control = { label: string; run: EditorStep };
type Chip = Control & {
  on?: boolean;
  /** Leads on to details. */
  opens?: boolean;
};
/** One row. With a label, one of them is chosen; without, each is on or off by itself. */
export type Chips = { label?: string; options: Chip[] };

/** What is done to a side or cut-out besides cutting it. */
export type Work = {
  alongSide?: boolean;
  extras?: string[];
  setExtras: (names: string[]) => EditorStep;
  profile?: {
    name?: string;
    choose: (name?: string) => EditorStep;
    /** Only where other sides are polished too. */
    copyToOthers?: EditorStep;
  };
};

/** A row of a sheet. */
export type Action<Run = EditorStep> = {
  title: string;
  detail?: string;
  icon: PanelIcon;
  run: Run;
  /** Another thing to do with the same subject, at the end of the row. */
  instead?: { word: string; label: string; run: Run };
};

/** The controls under the canvas: a keypad, or a hint while a tool waits for a tap. */
export type Panel = {
  pad?: Pad<Editor>;
  hint?: string;
  chips?: Chips;
  /** A square control at the end of the chips. */
  button?: Control & { icon: PanelIcon };
  /** Further rows, where there is no keypad. They lie above, so that the first keeps still as they come and go. */
  chipsAbove?: Chips[];
  work?: Work;
  /** The rows of the More sheet. */
  actions?: Action[];
};

/** A touch on the drawing as it was shown: where, how far a finger reaches there, and what it hit. */
export type Touch = {
  at: Point;
  reachMm: number;
  pick: (wanted?: { kinds?: Feature['kind'][]; selected?: Feature }) => Feature | undefined;
};

export type ToolRules<Name extends Tool['name']> = {
  panel: (editor: Editor, tool: ToolNamed<Name>) => Panel;
  tap: (editor: Editor, touch: Touch, tool: ToolNamed<Name>) => EditorStep | undefined;
  /** Stores what the tool holds, as it is put down. */
  leave?: (editor: Editor, tool: ToolNamed<Name>) => EditorStep;
};
