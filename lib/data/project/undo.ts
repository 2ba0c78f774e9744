import equal from 'fast-deep-equal';

import type { Place } from '@/lib/editor/state';
import { accept, andThen, type Outcome } from '@/lib/model/outcome';
import { descriptionOf, drawingOf, type Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';

import { changeProject } from './change-project';
import { settingsChanged } from '../settings';
import type { AppState, Thunk } from '../store';
import { NO_STEPS, undoStepsChanged, type UndoStep, type UndoSteps } from './undo-slice';

const STEPS_KEPT = 200;

export const selectUndoSteps = ({ undoSteps }: AppState, projectId: string): UndoSteps =>
  undoSteps.projectId === projectId ? undoSteps : NO_STEPS;

/** Changes a project's pieces as one step of undo. */
export const changePieces =
  (
    projectId: string,
    change: (project: Project) => Outcome<Piece[]>,
    place?: Place,
  ): Thunk<Outcome<Project>> =>
  (dispatch, getState) => {
    const before = getState().projects[projectId]?.pieces ?? [];
    const outcome = dispatch(
      changeProject(projectId, (project) =>
        andThen(change(project), (pieces) => accept({ ...project, pieces })),
      ),
    );
    if (outcome.ok) {
      const step = { pieces: before, place, lastUsed: getState().settings.lastUsed };
      const undo = [...selectUndoSteps(getState(), projectId).undo, step].slice(-STEPS_KEPT);
      dispatch(undoStepsChanged({ projectId, undo, redo: [] }));
    }
    return outcome;
  };

export const undoListsWithLastStep =
  (projectId: string, lists: UndoStep['lists']): Thunk<void> =>
  (dispatch, getState) => {
    const undoSteps = selectUndoSteps(getState(), projectId);
    const undo = undoSteps.undo.map((step) => (step === undoSteps.undo.at(-1) ? { ...step, lists } : step));
    dispatch(undoStepsChanged({ ...undoSteps, undo }));
  };

/** The earlier drawings under today's descriptions. A piece stays the same object if it can, so it is not solved again. */
const restore = (earlier: Piece[], now: Piece[]): Piece[] =>
  earlier.map((piece) => {
    const restored = {
      ...drawingOf(piece),
      ...descriptionOf(now.find(({ id }) => id === piece.id) ?? piece),
    };
    return equal(restored, piece) ? piece : restored;
  });

/** Gives the piece that changed, if it is still there, so that the editor can show it. */
export const undoOrRedo =
  (projectId: string, way: 'undo' | 'redo'): Thunk<Outcome<{ piece: Piece; place?: Place } | undefined>> =>
  (dispatch, getState) => {
    const undoSteps = selectUndoSteps(getState(), projectId);
    const [step, now] = [undoSteps[way].at(-1), getState().projects[projectId]?.pieces];
    if (!step || !now) return accept(undefined);
    const outcome = dispatch(
      changeProject(projectId, (project) =>
        accept({
          ...project,
          pieces: restore(step.pieces, now),
          ...(step.lists && equal(project.lists, step.lists.from) && { lists: step.lists.to }),
        }),
      ),
    );
    return andThen(outcome, ({ pieces }) => {
      const { lastUsed } = getState().settings;
      if (step.lastUsed !== lastUsed) dispatch(settingsChanged({ lastUsed: step.lastUsed }));
      const back = way === 'undo' ? 'redo' : 'undo';
      const steps = {
        [way]: undoSteps[way].slice(0, -1),
        [back]: [
          ...undoSteps[back],
          {
            ...step,
            pieces: now,
            lastUsed,
            lists: step.lists && { from: step.lists.to, to: step.lists.from },
          },
        ],
      };
      dispatch(undoStepsChanged({ ...undoSteps, ...steps }));
      const piece = pieces.find((each) => !now.some((was) => equal(was, each)));
      return accept(piece && { piece, place: step.place });
    });
  };
