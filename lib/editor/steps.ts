import type { PieceEdit } from '@/lib/drawing/edits/change';
import { lossesBetween } from '@/lib/drawing/edits/losses';
import type { Feature } from '@/lib/drawing/feature';
import { sameFeature } from '@/lib/figure/editor/pick';
import { accept, andThen } from '@/lib/model/outcome';
import { cutPiece } from '@/lib/parts/cut-piece';
import { deletedWith, landmarksOf, removeFeature, type Landmark } from '@/lib/parts/features';

import type { Editor, EditorState, EditorStep, Place, Tool } from './state';
import { chain } from './typing';

/** The first side, when what was selected is gone. */
export function selectedIn({ cut, selected }: Pick<Editor, 'cut' | 'selected'>): Landmark | undefined {
  const landmarks = landmarksOf(cut);
  return landmarks.find(({ feature }) => sameFeature(feature, selected)) ?? landmarks[0];
}

export const placeOf = ({ tool, selected, typing: { label, text } }: Place): Place => ({
  tool,
  selected,
  typing: { label, text },
});

export const set =
  (patch: Partial<EditorState>): EditorStep =>
  (editor) =>
    accept({ ...editor, ...patch });

export const take = (tool: Tool): EditorStep => set({ tool, typing: {} });

/** The panel opens on its first field, or on the one named. */
export const select = (selected: Feature | undefined, label?: string): EditorStep =>
  set({ selected, tool: { name: 'select' }, typing: { label }, tapped: false });

/** Gives the tool a figure that cannot be stored yet. */
export const hold =
  (tool: Tool): EditorStep =>
  (editor) =>
    accept({ ...editor, tool: { ...tool, earlier: placeOf(editor) } });

export const openSplash =
  (splashSideId: string): EditorStep =>
  (editor) =>
    accept({ ...editor, splashSideId });

export const remember =
  (sizes: Partial<Editor['lastUsed']>): EditorStep =>
  (editor) =>
    accept({ ...editor, lastUsed: { ...editor.lastUsed, ...sizes } });

/** Undo leads back to the field of an edit made with one of these, so that the correction lands where the slip did. */
const MEASURING: Tool['name'][] = ['select', 'dimension', 'legs'];

export const edit =
  (change: PieceEdit): EditorStep =>
  (editor) =>
    andThen(change(editor.cut.piece, editor.newId), (piece) => {
      if (piece === editor.cut.piece) return accept(editor);
      const place = MEASURING.includes(editor.tool.name) ? placeOf(editor) : undefined;
      const edits = [...editor.edits, { piece, place }];
      return accept({ ...editor, cut: cutPiece(piece, editor.project), edits, tapped: false });
    });

const withLosses =
  (change: PieceEdit, next: (losses: string[]) => EditorStep): EditorStep =>
  (editor) =>
    andThen(change(editor.cut.piece, editor.newId), (piece) =>
      next(lossesBetween(editor.cut.piece, piece))(editor),
    );

function confirm(title: string, losses: string[], label: string, value: EditorStep): EditorStep {
  const message = losses.length ? `This clears ${losses.join('; ')}.` : undefined;
  const cancel = { label: 'Cancel', value: accept };
  return set({ question: { title, message, answers: [{ label, value, look: 'danger' }, cancel] } });
}

/** As `edit`, but first says which entries it would clear. */
export const propose = (change: PieceEdit, verb: string, then: EditorStep = accept): EditorStep =>
  withLosses(change, (losses) => {
    const make = chain(edit(change), then);
    return losses.length ? confirm(`${verb}?`, losses, verb, make) : make;
  });

export const remove =
  (landmark: Landmark): EditorStep =>
  (editor) => {
    const { feature, name } = deletedWith(editor.cut, landmark);
    return withLosses(removeFeature(feature), (losses) =>
      confirm(
        `Delete ${name.charAt(0).toLowerCase()}${name.slice(1)}?`,
        feature.kind === 'side' || feature.kind === 'corner' || losses.length > 1 ? losses : [],
        'Delete',
        chain(edit(removeFeature(feature)), take({ name: 'select' })),
      ),
    )(editor);
  };
