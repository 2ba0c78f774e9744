import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useState } from 'react';

import { openProject } from '@/lib/data/project/open-project';
import { listFault, listRows, openRecord, prepareSearch } from '@/lib/data/storage/library';
import type { Collection, Records } from '@/lib/data/storage/records';
import type { RowLists } from '@/lib/data/storage/rows';

import { useAppDispatch, useAppSelector } from './store-hooks';

export type Opening<T> = { record?: T; fault?: string; retry: () => void };

/** Reads a record from storage unless it is in memory. */
export function useRecord<C extends Collection>(collection: C, id: string | undefined): Opening<Records[C]> {
  const dispatch = useAppDispatch();
  const record = useAppSelector((state) => state[collection][id ?? '']) as Records[C] | undefined;
  const [failure, setFailure] = useState<{ id: string; reason: string }>();
  const fault = !record && failure?.id === id ? failure?.reason : undefined;
  const wanted = record || fault ? undefined : id;
  useEffect(() => {
    if (!wanted) return;
    const opening =
      collection === 'projects' ? dispatch(openProject(wanted)) : dispatch(openRecord(collection, wanted));
    void opening.then((opened) => {
      if (!opened.ok) setFailure({ id: wanted, reason: opened.reason });
    });
  }, [dispatch, collection, wanted]);
  return { record, fault, retry: () => setFailure(undefined) };
}

/**
 * A collection's rows, refreshed whenever the screen comes into view. `rows` is undefined until they are read,
 * and `fault` says why some may be missing. Projects and sketches come newest first.
 */
export function useRows<C extends Collection>(collection: C): { rows?: RowLists[C]; fault?: string } {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(listRows(collection)), [dispatch, collection]));
  const rows = useAppSelector((state) => state.library.rows?.[collection]);
  const fault = useAppSelector((state) => listFault(state, collection));
  return { rows, fault };
}

/** The query to search the rows for, which may lag behind the typing. Its first letter has long texts read in. */
export function useSearch(query: string): string {
  const dispatch = useAppDispatch();
  const searching = query.trim() !== '';
  useEffect(() => {
    if (searching) void dispatch(prepareSearch());
  }, [dispatch, searching]);
  return useDeferredValue(query.trim());
}
