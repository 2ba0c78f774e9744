import { listsOf, stairRectangles } from '@/lib/drawing/lists';
import type { ListKind, Lists } from '@/lib/model/list';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';

import type { Thunk } from '../store';
import { changeProject } from './change-project';
import { addRectangles } from './pieces';
import { undoListsWithLastStep } from './undo';

export const changeList = <Kind extends ListKind>(
  projectId: string,
  kind: Kind,
  change: Partial<Lists[Kind]>,
): Thunk<Outcome<Project>> =>
  changeProject(projectId, (project) =>
    accept({ ...project, lists: { ...project.lists, [kind]: { ...listsOf(project)[kind], ...change } } }),
  );

/** Turns a list's rows into pieces, as one step of undo. */
export const addList =
  (projectId: string, kind: ListKind): Thunk<Outcome<Project>> =>
  (dispatch, getState) => {
    const project = getState().projects[projectId];
    if (!project) return refuse('This project is no longer open.');
    const { stair, rectangles } = listsOf(project);
    const listed =
      kind === 'stair'
        ? stairRectangles(stair)
        : accept(rectangles.rows.map((row) => ({ ...rectangles, ...row })));
    const added = andThen(listed, (all) => dispatch(addRectangles(projectId, all)));
    if (!added.ok) return added;
    const emptied = dispatch(
      changeList(projectId, kind, { rows: [], ...(kind === 'stair' && { riserOnLastTread: false }) }),
    );
    if (emptied.ok)
      dispatch(undoListsWithLastStep(projectId, { from: emptied.value.lists, to: project.lists }));
    return emptied;
  };
