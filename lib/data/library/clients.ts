import type { Client } from '@/lib/model/client';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import { readEmail, readName, readText } from '@/lib/units/text';

import { recordChanged } from '../storage/slice';
import type { Thunk } from '../store';

export type ClientFields = Omit<Client, 'id' | 'createdAt'>;

/** Each field's rule, for the form and the store alike. */
export const CLIENT_READERS: Record<keyof ClientFields, (typed: string) => Outcome<string>> = {
  name: readName,
  company: readText,
  phone: readText,
  email: readEmail,
  notes: readText,
};

/** Adds a client, or replaces the fields of one that is open. */
export const saveClient =
  (fields: ClientFields, clientId?: string): Thunk<Outcome<Client>> =>
  (dispatch, getState, { newId, now }) => {
    const before = clientId ? getState().clients[clientId] : { id: newId(), createdAt: now().toISOString() };
    if (!before) return refuse('This client is no longer open.');
    const client: Client = { id: before.id, name: '', createdAt: before.createdAt };
    for (const field of Object.keys(CLIENT_READERS) as (keyof ClientFields)[]) {
      const read = CLIENT_READERS[field](fields[field] ?? '');
      if (!read.ok) return read;
      if (read.value) client[field] = read.value;
    }
    dispatch(recordChanged({ collection: 'clients', record: client }));
    return accept(client);
  };
