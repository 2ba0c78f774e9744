import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WorkingType } from '@/lib/model/quote';

export const pricesSlice = createSlice({
  name: 'prices',
  initialState: [] as WorkingType[],
  reducers: { pricesChanged: (_, { payload }: PayloadAction<WorkingType[]>) => payload },
});

export const { pricesChanged } = pricesSlice.actions;
