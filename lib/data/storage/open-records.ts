import type { ActionReducerMapBuilder } from '@reduxjs/toolkit';

import type { Collection, Records } from './records';
import { recordOpened, recordsDeleted } from './slice';

/** The records of one collection that are in memory, by id. */
export type OpenRecords<C extends Collection> = Record<string, Records[C] | undefined>;

/** Lets a collection's slice take in what is read from storage, and drop what is deleted. */
export const followStorage =
  <C extends Collection>(collection: C) =>
  (builder: ActionReducerMapBuilder<OpenRecords<C>>): void => {
    builder
      .addCase(recordOpened, (state, { payload }) => {
        if (payload.collection === collection && !state[payload.record.id])
          Object.assign(state, { [payload.record.id]: payload.record });
      })
      .addCase(recordsDeleted, (state, { payload }) => {
        for (const ref of payload) if (ref.collection === collection) delete state[ref.id];
      });
  };
