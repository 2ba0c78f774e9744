import { useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';

import { useTypedState } from '@/components/measure/use-keypad';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { sendToEditor } from '@/lib/data/project/editing';
import { editorOf, type EditorEvent } from '@/lib/editor/reducer';
import type { Editor, EditorRequests, EditorState } from '@/lib/editor/state';
import { placeOf } from '@/lib/editor/steps';
import type { Project } from '@/lib/model/project';

export type Send = (event: EditorEvent) => void;

/** The editor reaches its parts by context, so that the page around them is not rendered again for each key. */
export const EditorContext = createContext<Editor | undefined>(undefined);

export const useShownEditor = (): Editor => use(EditorContext) as Editor;

const NO_ID = (): string => '';

/** The editor to show, and the one way to change it. */
export function useEditor(
  project: Project,
  initial: EditorState,
  resumes: boolean,
): [Editor | undefined, Send] {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { ask } = useQuestions();
  const lastUsed = useAppSelector((app) => app.settings.lastUsed);
  const [state, send] = useTypedState<EditorState, EditorEvent>({
    initial,
    resumes,
    reduce: (before, event, sendLater) => {
      const after: EditorState & Partial<EditorRequests> = dispatch(sendToEditor(project.id, before, event));
      if (after.question && after.question !== before.question)
        void ask(after.question).then((step) => sendLater({ type: 'answer', step }));
      if (after.splashSideId && after !== before)
        navigation.navigate('Splash', {
          projectId: project.id,
          pieceId: after.pieceId,
          sideId: after.splashSideId,
        });
      return after;
    },
    leave: { type: 'leave' },
    draftOf: (now) => ({
      key: `editor:${project.id}:${now.pieceId}`,
      change: now.typing.text || now.tool.earlier ? placeOf(now) : undefined,
    }),
  });
  return [editorOf(state, { project, lastUsed, newId: NO_ID }), send];
}
