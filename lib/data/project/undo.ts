import equal from 'fast-deep-equal';

import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import { descriptionOf, drawingOf, type Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';

import { changeProject } from './change-project';
import type { AppState, Thunk } from '../store';
import { historyChanged, type History } from './history';

const STEPS_KEPT = 200;
const NONE: History = { past: [], future: [] };

export const selectHistory = ({ history }: AppState, projectId: string): History =>
  history.projectId === projectId ? history : NONE;

/** Changes a project's pieces as one step of undo. */
export const changePieces =
  (projectId: string, change: (project: Project) => Outcome<Piece[]>): Thunk<Outcome<Project>> =>
  (dispatch, getState) => {
    const before = getState().projects[projectId]?.pieces ?? [];
    const outcome = dispatch(
      changeProject(projectId, (project) =>
        andThen(change(project), (pieces) => accept({ ...project, pieces })),
      ),
    );
    if (outcome.ok) {
      const past = [...selectHistory(getState(), projectId).past, before].slice(-STEPS_KEPT);
      dispatch(historyChanged({ projectId, past, future: [] }));
    }
    return outcome;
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
const travel =
  (projectId: string, from: 'past' | 'future', to: 'past' | 'future'): Thunk<Outcome<Piece | undefined>> =>
  (dispatch, getState) => {
    const history = selectHistory(getState(), projectId);
    const [wanted, now] = [history[from].at(-1), getState().projects[projectId]?.pieces];
    if (!wanted || !now) return refuse('There is no such step.');
    const outcome = dispatch(
      changeProject(projectId, (project) => accept({ ...project, pieces: restore(wanted, now) })),
    );
    return andThen(outcome, ({ pieces }) => {
      dispatch(
        historyChanged({ ...history, [from]: history[from].slice(0, -1), [to]: [...history[to], now] }),
      );
      return accept(pieces.find((piece) => !now.some((was) => equal(was, piece))));
    });
  };

export const undoDrawing = (projectId: string): Thunk<Outcome<Piece | undefined>> =>
  travel(projectId, 'past', 'future');
export const redoDrawing = (projectId: string): Thunk<Outcome<Piece | undefined>> =>
  travel(projectId, 'future', 'past');
