import { createAction, createReducer, createSlice, type PayloadAction, type Reducer } from '@reduxjs/toolkit';

import type { ReadFault } from './documents';
import { FRESH_MANIFEST, type Summary } from './manifest';
import { keyOf, type Collection, type RecordRef, type Records } from './records';
import type { RowLists } from './rows';

/** The documents that are not records. */
export const SINGLES = ['prices', 'settings', 'drafts'] as const;
export type Single = (typeof SINGLES)[number];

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
  summary: FRESH_MANIFEST.summary,
  rowFaults: {},
  recordFaults: {},
  singleFaults: {},
  saveFailed: false,
};

type OneRecord = { collection: Collection; record: Records[Collection] };

export const recordOpened = createAction<OneRecord>('records/opened');
/** Dispatching this is all that it takes to save a record. */
export const recordChanged = createAction<OneRecord>('records/changed');
/** They have been deleted, or replaced in storage. */
export const recordsDropped = createAction<RecordRef[]>('records/deleted');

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
    builder
      .addCase(recordOpened, (state, { payload: { collection, record } }) => {
        delete state.recordFaults[keyOf({ collection, id: record.id })];
      })
      .addCase(recordsDropped, (state, { payload }) => {
        for (const ref of payload) delete state.recordFaults[keyOf(ref)];
      }),
});

export const { libraryChanged, recordFailed, projectCounted } = librarySlice.actions;

/** The records of one collection that are in memory, by id. */
type OpenRecords<C extends Collection> = Record<string, Records[C] | undefined>;

export const recordsReducer = <C extends Collection>(collection: C): Reducer<OpenRecords<C>> =>
  createReducer({} as OpenRecords<C>, (builder) =>
    builder
      .addCase(recordOpened, (state, { payload }) => {
        if (payload.collection === collection && !state[payload.record.id])
          Object.assign(state, { [payload.record.id]: payload.record });
      })
      .addCase(recordChanged, (state, { payload }) => {
        if (payload.collection === collection) Object.assign(state, { [payload.record.id]: payload.record });
      })
      .addCase(recordsDropped, (state, { payload }) => {
        for (const ref of payload) if (ref.collection === collection) delete state[ref.id];
      }),
  );

/** The part of the store that the repository reads. */
export type StoredState = { library: LibraryState } & { [C in Collection]: OpenRecords<C> } & Record<
    Single,
    unknown
  >;
