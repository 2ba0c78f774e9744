import type { Client } from '@/lib/model/client';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import { readEmail, readName, readText } from '@/lib/units/text';

import { openRecord } from '../storage/library';
import { ROW_OF } from '../storage/rows';
import { recordChanged } from '../storage/slice';
import type { Thunk } from '../store';
import { findClients } from './search';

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

/** Gives a known client the details that it lacks. Those that it has otherwise go into its notes, so none is lost. */
export const addDetails =
  (clientId: string, { notes, ...typed }: ClientFields): Thunk<Promise<Outcome<Client>>> =>
  async (dispatch) =>
    andThen(await dispatch(openRecord('clients', clientId)), (known) => {
      const fields = { ...typed, ...known };
      const isNew = (text = ''): boolean => findClients([ROW_OF.clients(fields)], text).length === 0;
      const remarks = [typed.company, typed.phone, typed.email, notes].filter(isNew);
      return dispatch(saveClient({ ...fields, notes: [known.notes, ...remarks].join('\n') }, clientId));
    });
