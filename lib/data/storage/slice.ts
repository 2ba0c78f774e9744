import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReadFault } from './documents';
import { FRESH_HEAD, type Summary } from './manifest';
import { keyOf, type Collection, type RecordRef, type Records } from './records';
import type { RowLists } from './rows';

/** The two documents that are not records. */
export type Single = 'prices' | 'settings';

type LibraryState = {
  /** `elsewhere`: open in another tab. `barred`: the browser withholds its storage. A fault keeps the whole library shut. */
  phase: 'starting' | 'elsewhere' | 'barred' | 'open' | ReadFault;
  summary: Summary;
  /** Absent until a list is first needed. */
  rows?: RowLists;
  rowFaults: Partial<Record<Collection, ReadFault>>;
  /** Records that would not open, by key. */
  recordFaults: Record<string, ReadFault | undefined>;
  /** Prices or settings that would not open. They are not written until the user starts them afresh. */
  singleFaults: Partial<Record<Single, ReadFault>>;
  saveFailed: boolean;
};

const STARTING: LibraryState = {
  phase: 'starting',
  summary: FRESH_HEAD.summary,
  rowFaults: {},
  recordFaults: {},
  singleFaults: {},
  saveFailed: false,
};

export const recordOpened = createAction<{ collection: Collection; record: Records[Collection] }>(
  'records/opened',
);
export const recordsDeleted = createAction<RecordRef[]>('records/deleted');

export const librarySlice = createSlice({
  name: 'library',
  initialState: STARTING,
  reducers: {
    libraryChanged(state, { payload }: PayloadAction<Partial<LibraryState>>) {
      Object.assign(state, payload);
    },
    recordFailed(state, { payload }: PayloadAction<{ ref: RecordRef; fault: ReadFault }>) {
      state.recordFaults[keyOf(payload.ref)] = payload.fault;
    },
    /** Keeps the count true for the library's limit until the rows are next refreshed. */
    projectCounted(state) {
      state.summary.counts.working++;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordOpened, (state, { payload: { collection, record } }) => {
      delete state.recordFaults[keyOf({ collection, id: record.id })];
    }),
});

export const { libraryChanged, recordFailed, projectCounted } = librarySlice.actions;
