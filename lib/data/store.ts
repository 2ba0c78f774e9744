import {
  combineSlices,
  configureStore,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Devices } from './devices';
import { laserSlice } from './laser/slice';
import { undoSlice } from './project/undo-slice';
import { pricesSlice } from './quote/prices';
import { settingsSlice } from './settings';
import { draftsSlice } from './storage/drafts';
import { Repository } from './storage/repository';
import { librarySlice, recordChanged, recordsReducer, SINGLES } from './storage/slice';

const reducer = combineSlices(
  librarySlice,
  {
    clients: recordsReducer('clients'),
    projects: recordsReducer('projects'),
    sketches: recordsReducer('sketches'),
  },
  pricesSlice,
  settingsSlice,
  draftsSlice,
  undoSlice,
  laserSlice,
);

/** What a thunk is handed. */
export type Services = Devices & { repository: Repository };

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppStore = Omit<Store<AppState>, 'dispatch'> & { dispatch: AppDispatch };
export type Thunk<Result = void> = ThunkAction<Result, AppState, Services, UnknownAction>;

/** Nothing is read or saved until `openLibrary` is dispatched. */
export function createAppStore(devices: Devices): AppStore {
  const repository = new Repository(devices, () => store);
  const thunk = { extraArgument: { ...devices, repository } };
  const saveChanges: Middleware = () => (next) => (action) => {
    const before = store.getState();
    const result = next(action);
    if (recordChanged.match(action))
      repository.noteChange({ collection: action.payload.collection, id: action.payload.record.id });
    for (const single of SINGLES)
      if (store.getState()[single] !== before[single]) repository.noteChange(single);
    return result;
  };
  const store: AppStore = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ thunk, immutableCheck: false, serializableCheck: false }).concat(saveChanges),
  });
  return store;
}
