import { useRef, useState } from 'react';

import type { PadHandle } from '@/components/measure/use-typing';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useQuestions, type Questions } from '@/components/sheets/questions';
import { editPiece, rehearseEdit } from '@/lib/data/project/pieces';
import { settingsChanged } from '@/lib/data/settings';
import type { Finding } from '@/lib/drawing/checks/findings';
import type { PieceEdit } from '@/lib/drawing/edits/change';
import type { Feature } from '@/lib/drawing/shapes';
import { sameFeature } from '@/lib/figure/editor/pick';
import { best } from '@/lib/geometry/loop';
import { distance, type Point } from '@/lib/geometry/point';
import type { Outcome } from '@/lib/model/outcome';
import type { Cutout, Piece } from '@/lib/model/piece';
import type { Settings } from '@/lib/model/settings';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { landmarksOf, removeFeature, type Landmark } from '@/lib/parts/features';

/** The tool in hand, with what it has been given so far. */
export type Tool =
  | { name: 'select'; form?: 'legs' | 'notch' | 'bump-out'; field?: string }
  | { name: 'line' | 'arc'; start?: Point; typing?: boolean }
  | { name: 'dimension'; cornerIds: string[] }
  | { name: 'cutout'; kind: Cutout['kind'] | 'sink-and-tap' }
  | { name: 'seam' }
  | { name: 'delete' | 'square' };

export type EditorSheet = 'piece' | 'findings' | 'more';

export type Editor = {
  finished: CutPiece;
  landmarks: Landmark[];
  tool: Tool;
  /** Falls back to the first side when what was selected is gone. */
  selected?: Landmark;
  /** An edit shown on the canvas but not made: a drag in progress, or a notch being sized. */
  trial?: PieceEdit;
  sheet?: EditorSheet;
  lastUsed: Settings['lastUsed'];
  attachPad: (pad: PadHandle | null) => void;
  /** Saves what is half typed. When that is refused, nothing else should happen. */
  commit: () => boolean;
  /** Drops what is half typed, and says whether something was. */
  discard: () => boolean;
  focusField: (label: string) => void;
  take: (tool: Tool) => void;
  /** The panel opens on its first field, or on the one named. */
  select: (feature: Feature | undefined, field?: string) => void;
  /** Goes back to the field in which this state of the piece was last edited. */
  resume: (restored: Piece) => void;
  /** Takes the user to a fault or a doubt. */
  show: (finding: Finding) => void;
  open: (sheet: EditorSheet | undefined) => void;
  ask: Questions['ask'];
  tryOut: (edit: PieceEdit | undefined) => void;
  apply: (edit: PieceEdit) => Outcome<Piece>;
  /** For a tap: saves what is typed first, and shows a refusal. */
  act: (edit: PieceEdit) => Piece | undefined;
  /** As `act`, but first says which entries the edit would clear. */
  propose: (edit: PieceEdit, verb: string) => Promise<Piece | undefined>;
  remove: (landmark: Landmark) => Promise<void>;
  remember: (sizes: Partial<Settings['lastUsed']>) => void;
};

type Place = { feature?: Feature; tool: Tool };

/** Where each state of a piece was edited, so that Undo leads back there and a correction lands where the slip did. */
const editedAt = new WeakMap<Piece, Place>();

const clearing = (losses: string[]): string | undefined =>
  losses.length ? `This clears ${losses.join('; ')}.` : undefined;

export function useEditor(finished: CutPiece, validating: boolean): Editor {
  const { piece } = finished;
  const { projectId, id: pieceId, closed } = piece;
  const dispatch = useAppDispatch();
  const { ask, report, confirm } = useQuestions();
  const lastUsed = useAppSelector((state) => state.settings.lastUsed);
  const pad = useRef<PadHandle>(null);
  const [tool, setTool] = useState<Tool>(
    closed ? (editedAt.get(piece)?.tool ?? { name: 'select' }) : { name: 'line' },
  );
  const [feature, setFeature] = useState(editedAt.get(piece)?.feature);
  const [trial, setTrial] = useState<{ edit: PieceEdit }>();
  const [sheet, setSheet] = useState<EditorSheet | undefined>(validating ? 'findings' : undefined);
  const landmarks = landmarksOf(finished);
  const selected = landmarks.find((landmark) => sameFeature(landmark.feature, feature)) ?? landmarks[0];

  const commit = (): boolean => pad.current?.commit() ?? true;
  const take = (next: Tool): void => {
    if (commit()) setTool(next);
  };
  const select = (next: Feature | undefined, field?: string): void => {
    setFeature(next);
    setTool({ name: 'select', field });
  };
  const apply = (edit: PieceEdit): Outcome<Piece> => {
    const place: Place | false =
      tool.name === 'select'
        ? { feature: selected?.feature, tool: { name: 'select', field: pad.current?.field } }
        : tool.name === 'dimension' && { tool };
    const noted: PieceEdit = (before, newId) => {
      const outcome = edit(before, newId);
      if (place && outcome.ok && outcome.value !== before) editedAt.set(before, place);
      return outcome;
    };
    return dispatch(editPiece(projectId, pieceId, noted));
  };
  const make = (edit: PieceEdit): Piece | undefined => {
    const outcome = apply(edit);
    return report(outcome) && outcome.ok ? outcome.value : undefined;
  };
  const lossesOf = (edit: PieceEdit): string[] | undefined => {
    const outcome = dispatch(rehearseEdit(projectId, pieceId, edit));
    return report(outcome) && outcome.ok ? outcome.value : undefined;
  };

  return {
    finished,
    landmarks,
    tool,
    selected,
    trial: trial?.edit,
    sheet,
    lastUsed,
    attachPad: (handle) => {
      pad.current = handle;
    },
    commit,
    discard: () => pad.current?.discard() ?? false,
    focusField: (label) => pad.current?.focus(label),
    take,
    select,
    resume: (restored) => {
      const place = editedAt.get(restored);
      if (!place || !(tool.name === 'dimension' || (tool.name === 'select' && !tool.form))) return;
      setFeature(place.feature);
      setTool(place.tool);
      if ('field' in place.tool && place.tool.field) pad.current?.focus(place.tool.field);
    },
    show: ({ feature: at, at: point }) => {
      const nearest = point && best(landmarks, (landmark) => -distance(landmark.at, point));
      select(at ?? nearest?.feature);
    },
    open: (next) => {
      // A notch that is still being sized is made before anything is said about the piece.
      if (next && tool.name === 'select' && tool.form) setTool({ name: 'select' });
      setSheet(next);
    },
    ask,
    tryOut: (edit) => setTrial(edit && { edit }),
    apply,
    act: (edit) => (commit() ? make(edit) : undefined),
    propose: async (edit, verb) => {
      const losses = lossesOf(edit);
      return losses && (losses.length === 0 || (await confirm(`${verb}?`, clearing(losses), verb)))
        ? make(edit)
        : undefined;
    },
    remove: async ({ feature: doomed, name }) => {
      const edit = removeFeature(doomed);
      const losses = lossesOf(edit);
      const outlineGoes = doomed.kind === 'side' || doomed.kind === 'corner';
      const title = `Delete ${name.charAt(0).toLowerCase()}${name.slice(1)}?`;
      if (!losses || !(await confirm(title, clearing(outlineGoes || losses.length > 1 ? losses : []))))
        return;
      if (make(edit)) setTool({ name: 'select' });
    },
    remember: (sizes) => dispatch(settingsChanged({ lastUsed: { ...lastUsed, ...sizes } })),
  };
}
