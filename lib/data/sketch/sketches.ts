import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { LIMITS } from '@/constants/limits';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import { sketchSchema, type Sketch } from '@/lib/model/sketch';

import { openRecord } from '../storage/library';
import { storedBytes, UNSTORABLE } from '../storage/limits';
import { followStorage, type OpenRecords } from '../storage/open-records';
import type { Thunk } from '../store';

export const sketchesSlice = createSlice({
  name: 'sketches',
  initialState: {} as OpenRecords<'sketches'>,
  reducers: {
    sketchChanged(state, { payload }: PayloadAction<Sketch>) {
      state[payload.id] = payload;
    },
  },
  extraReducers: followStorage('sketches'),
});

export const { sketchChanged } = sketchesSlice.actions;

export const saveSketch =
  (sketch: Sketch): Thunk<Outcome<Sketch>> =>
  (dispatch, _, { keeper }) => {
    const { id, projectId = '', clientId = '' } = sketch;
    if (keeper.isDeleted({ collection: 'sketches', id })) return refuse('This sketch has been deleted.');
    if (
      keeper.isDeleted({ collection: 'projects', id: projectId }) ||
      keeper.isDeleted({ collection: 'clients', id: clientId })
    )
      return refuse('That project or client has been deleted.');
    if (storedBytes(sketch) > LIMITS.bytesPerDocument)
      return refuse('A sketch holds up to 1 MB of lines. Start another sketch for the rest.');
    if (!sketchSchema.safeParse(sketch).success) return refuse(UNSTORABLE);
    dispatch(sketchChanged(sketch));
    return accept(sketch);
  };

export const openSketch = (id: string): Thunk<Promise<Outcome<Sketch>>> => openRecord('sketches', id);
