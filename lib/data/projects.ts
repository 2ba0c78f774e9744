import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Project } from '@/lib/model/project';

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: {} as Record<string, Project | undefined>,
  reducers: {
    projectChanged: (state, { payload }: PayloadAction<Project>) => ({ ...state, [payload.id]: payload }),
  },
});

export const { projectChanged } = projectsSlice.actions;
