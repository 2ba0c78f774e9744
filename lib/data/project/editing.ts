import { editorOf, reduceEditor, type EditorEvent } from '@/lib/editor/reducer';
import type { EditorState } from '@/lib/editor/state';
import { accept } from '@/lib/model/outcome';

import { settingsChanged } from '../settings';
import type { Thunk } from '../store';
import { changePieces, undoOrRedo } from './undo';

/** Reduces an event against the store as it is now, makes the edits, and gives the editor's next state. */
export const sendToEditor =
  (projectId: string, state: EditorState, event: EditorEvent): Thunk<EditorState> =>
  (dispatch, getState, { newId }) => {
    const { projects, settings } = getState();
    const project = projects[projectId];
    const before = project && editorOf(state, { project, lastUsed: settings.lastUsed, newId });
    const after = before && reduceEditor(before, event);
    if (!after || after === before) return state;

    for (const { piece, place } of after.edits) {
      const stored = dispatch(
        changePieces(
          projectId,
          ({ pieces }) => accept(pieces.map((each) => (each.id === piece.id ? piece : each))),
          place,
        ),
      );
      if (!stored.ok)
        return {
          ...state,
          sheet: undefined,
          question: undefined,
          dragged: undefined,
          typing: { label: state.typing.label, fault: stored.reason },
        };
    }
    if (after.lastUsed !== settings.lastUsed) dispatch(settingsChanged({ lastUsed: after.lastUsed }));
    const restored = after.undoOrRedo && dispatch(undoOrRedo(projectId, after.undoOrRedo));
    if (restored?.ok === false) return { ...after, typing: { fault: restored.reason } };
    return restored?.value
      ? dispatch(sendToEditor(projectId, after, { type: 'restored', ...restored.value }))
      : after;
  };
