import equal from 'fast-deep-equal';

import { accept, type Outcome } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';

import { keepAcceptedQuote } from '../sending/history';
import { openRecord } from '../storage/library';
import type { Thunk } from '../store';
import { changeProject } from './change-project';

/** Removes an empty piece that is still as it was opened, since it would block the job's export. */
export const dropUntouched = (opened: Piece): Thunk<Outcome<Project>> =>
  changeProject(opened.projectId, (project) => {
    const pieces = project.pieces.filter(
      (piece) => piece.segments.length > 0 || piece.note || !equal(piece, opened),
    );
    return accept(pieces.length < project.pieces.length ? { ...project, pieces } : project);
  });

/** Opens a project and, the first time in a run, finishes what an earlier run left undone. */
export const openProject =
  (projectId: string): Thunk<Promise<Outcome<Project>>> =>
  async (dispatch, getState) => {
    const [wasOpen, open] = [getState().projects[projectId], openRecord('projects', projectId)];
    const opened = await dispatch(open);
    if (wasOpen || !opened.ok) return opened;
    if (opened.value.blankPiece) dispatch(dropUntouched(opened.value.blankPiece));
    await dispatch(keepAcceptedQuote(projectId));
    return dispatch(open);
  };
