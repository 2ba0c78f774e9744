import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { FRESH_SETTINGS, type Settings } from '@/lib/model/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: FRESH_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
