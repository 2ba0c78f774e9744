import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { clientsSlice } from './clients';
import type { Devices } from './devices';
import { historySlice } from './drawing/history';
import { laserSlice } from './laser/slice';
import { pricesSlice } from './prices';
import { projectsSlice } from './projects';
import { settingsSlice } from './settings';
import { sketchesSlice } from './sketches';

const reducer = combineSlices(
  clientsSlice,
  projectsSlice,
  sketchesSlice,
  pricesSlice,
  settingsSlice,
  historySlice,
  laserSlice,
);

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, Devices, UnknownAction>;
export type AppStore = Omit<Store<AppState>, 'dispatch'> & { dispatch: AppDispatch };
export type Thunk<Result = void> = ThunkAction<Result, AppState, Devices, UnknownAction>;

export const createAppStore = (devices: Devices): AppStore =>
  configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: devices }, immutableCheck: false, serializableCheck: false }),
  });
