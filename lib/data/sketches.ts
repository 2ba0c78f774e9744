import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Sketch } from '@/lib/model/sketch';

export const sketchesSlice = createSlice({
  name: 'sketches',
  initialState: {} as Record<string, Sketch | undefined>,
  reducers: {
    sketchChanged: (state, { payload }: PayloadAction<Sketch>) => ({ ...state, [payload.id]: payload }),
  },
});

export const { sketchChanged } = sketchesSlice.actions;
