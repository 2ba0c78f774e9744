import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { clientsSlice } from './library/clients';
import type { Devices } from './devices';
import { historySlice } from './project/history';
import { Keeper } from './storage/keeper';
import { saveChanges } from './storage/saving';
import { librarySlice } from './storage/slice';
import { laserSlice } from './laser/slice';
import { pricesSlice } from './quote/prices';
import { projectsSlice } from './project/projects';
import { settingsSlice } from './settings';
import { sketchesSlice } from './sketch/sketches';

const reducer = combineSlices(
  librarySlice,
  clientsSlice,
  projectsSlice,
  sketchesSlice,
  pricesSlice,
  settingsSlice,
  historySlice,
  laserSlice,
);

type Extra = Devices & { keeper: Keeper };

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, Extra, UnknownAction>;
export type AppStore = Omit<Store<AppState>, 'dispatch'> & { dispatch: AppDispatch };
export type Thunk<Result = void> = ThunkAction<Result, AppState, Extra, UnknownAction>;

/** Nothing is read or saved until `openLibrary` is dispatched. */
export function createAppStore(devices: Devices): AppStore {
  const keeper = new Keeper(devices, () => store);
  const thunk = { extraArgument: { ...devices, keeper } };
  const store: AppStore = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ thunk, immutableCheck: false, serializableCheck: false }).concat(saveChanges(keeper)),
  });
  return store;
}
