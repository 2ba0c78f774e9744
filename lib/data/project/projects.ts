import { LIMITS } from '@/constants/limits';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import { blankProject, type Project } from '@/lib/model/project';
import { writeCount } from '@/lib/units/length';

import { projectCounted, recordChanged } from '../storage/slice';
import type { Thunk } from '../store';
import { changeProject } from './change-project';

export const createProject =
  (clientId: string): Thunk<Outcome<Project>> =>
  (dispatch, getState, { newId, now, repository }) => {
    const { working, contract } = getState().library.summary.counts;
    if (working + contract >= LIMITS.projects)
      return refuse(
        `The library holds up to ${writeCount(LIMITS.projects)} projects. Delete an old one first.`,
      );
    if (repository.isDeleted({ collection: 'clients', id: clientId }))
      return refuse('This client has been deleted.');
    const project = blankProject(newId(), clientId, now().toISOString());
    dispatch(recordChanged({ collection: 'projects', record: project }));
    dispatch(projectCounted());
    return accept(project);
  };

/** A quote that names the wrong client has to be saved again before it is sent. Sketches go with their project. */
export const moveProject = (projectId: string, clientId: string): Thunk<Outcome<Project>> =>
  changeProject(projectId, (project) => {
    const { quote } = project;
    if (project.clientId === clientId) return accept(project);
    return accept({
      ...project,
      clientId,
      quote: quote && !quote.acceptedAt ? { ...quote, entries: '' } : quote,
    });
  });
