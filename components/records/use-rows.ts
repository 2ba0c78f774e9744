import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { listFault, listRows } from '@/lib/data/storage/library';
import type { Collection } from '@/lib/data/storage/records';
import type { RowLists } from '@/lib/data/storage/rows';

import { useAppDispatch, useAppSelector } from './store-hooks';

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
