import { deleteRecord } from '@/lib/data/storage/library';
import { RECORD_KINDS, type Collection } from '@/lib/data/storage/records';
import { oneLine } from '@/lib/units/text';

import { useAppDispatch } from './store-hooks';
import { useQuestions } from '../sheets/questions';

const GOES_WITH: Record<Collection, string> = {
  clients: 'All of this client’s projects, photos and sketches are deleted too.',
  projects: 'Its drawings, quote, photos and sketches are deleted too.',
  sketches: 'Its photo is deleted too.',
};

/** Asks, deletes, and says whether the record is gone. */
export function useDeleting(): (collection: Collection, id: string, name?: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  return async (collection, id, name = `this ${RECORD_KINDS[collection].noun}`) =>
    (await confirm(`Delete ${oneLine(name)}?`, `${GOES_WITH[collection]} This cannot be undone.`)) &&
    report(await dispatch(deleteRecord(collection, id)));
}
