import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { LIMITS } from '@/constants/limits';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import { blankProject, type Project } from '@/lib/model/project';
import { writeCount } from '@/lib/units/length';

import { followStorage, type OpenRecords } from '../storage/open-records';
import { projectCounted } from '../storage/slice';
import type { Thunk } from '../store';

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: {} as OpenRecords<'projects'>,
  reducers: {
    projectChanged(state, { payload }: PayloadAction<Project>) {
      state[payload.id] = payload;
    },
  },
  extraReducers: followStorage('projects'),
});

export const { projectChanged } = projectsSlice.actions;

export const createProject =
  (clientId: string): Thunk<Outcome<Project>> =>
  (dispatch, getState, { newId, now, keeper }) => {
    const { working, contract } = getState().library.summary.counts;
    if (working + contract >= LIMITS.projects)
      return refuse(
        `The library holds up to ${writeCount(LIMITS.projects)} projects. Delete an old one first.`,
      );
    if (keeper.isDeleted({ collection: 'clients', id: clientId }))
      return refuse('This client has been deleted.');
    const project = blankProject(newId(), clientId, now().toISOString());
    dispatch(projectChanged(project));
    dispatch(projectCounted());
    return accept(project);
  };
