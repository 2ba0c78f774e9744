import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Client } from '@/lib/model/client';

export const clientsSlice = createSlice({
  name: 'clients',
  initialState: {} as Record<string, Client | undefined>,
  reducers: {
    clientChanged: (state, { payload }: PayloadAction<Client>) => ({ ...state, [payload.id]: payload }),
  },
});

export const { clientChanged } = clientsSlice.actions;
