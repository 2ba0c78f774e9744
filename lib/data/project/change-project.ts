import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';

import { checkLimits } from '../storage/limits';
import { recordChanged } from '../storage/slice';
import { applyStatusRule } from './status';
import type { Thunk } from '../store';

/** The one way to change an open project: it applies the limits and the status rule, and the result is saved. */
export const changeProject =
  (projectId: string, change: (project: Project) => Outcome<Project>): Thunk<Outcome<Project>> =>
  (dispatch, getState, { now }) => {
    const before = getState().projects[projectId];
    if (!before) return refuse('This project is no longer open.');
    const changed = change(before);
    if (!changed.ok || changed.value === before) return changed;
    const checked = checkLimits(before, changed.value);
    if (!checked.ok) return checked;
    const after = { ...applyStatusRule(before, checked.value), updatedAt: now().toISOString() };
    dispatch(recordChanged({ collection: 'projects', record: after }));
    return accept(after);
  };
