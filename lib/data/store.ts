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
import { Keeper } from './keeping/keeper';
import { saveChanges } from './keeping/saving';
import { librarySlice } from './keeping/slice';
import { laserSlice } from './laser/slice';
import { pricesSlice } from './prices';
import { projectsSlice } from './projects';
import { settingsSlice } from './settings';
import { sketchesSlice } from './sketches';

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
