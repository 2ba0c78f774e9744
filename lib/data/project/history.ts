import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Piece } from '@/lib/model/piece';

/** Earlier and undone states of one project's pieces. Kept in memory only. */
export type History = { projectId?: string; past: Piece[][]; future: Piece[][] };

const NO_HISTORY: History = { past: [], future: [] };

export const historySlice = createSlice({
  name: 'history',
  initialState: NO_HISTORY,
  reducers: { historyChanged: (_, { payload }: PayloadAction<History>) => payload },
});

export const { historyChanged } = historySlice.actions;
