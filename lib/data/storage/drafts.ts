import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { recordsDropped } from './slice';

/** What has been typed into forms and is not yet in a record: each form's changed fields, by its key. */
export const draftsSchema = z.record(z.string(), z.looseObject({}));
type Drafts = Record<string, object | undefined>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: {
    draftsRead: (state, { payload }: PayloadAction<Drafts>) => ({ ...payload, ...state }),
    /** Without a change, drops the draft. */
    draftChanged(state, { payload: { key, change } }: PayloadAction<{ key: string; change?: object }>) {
      if (change) state[key] = { ...state[key], ...change };
      else delete state[key];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsDropped, (state, { payload }) => {
      for (const key of Object.keys(state)) if (payload.some(({ id }) => key.includes(id))) delete state[key];
    }),
});

export const { draftsRead, draftChanged } = draftsSlice.actions;
