import { accept, refuse, type Outcome } from '@/lib/model/outcome';

import type { Thunk } from '../store';
import { listFault } from './library';
import type { Collection, RecordRef } from './records';
import type { RowLists } from './rows';

const DEPENDANTS: Record<Collection, Collection[]> = {
  clients: ['projects', 'sketches'],
  projects: ['sketches'],
  sketches: [],
};

function withDependants(ref: RecordRef, rows: RowLists): RecordRef[] {
  const projects = rows.projects.filter(({ clientId }) => clientId === ref.id);
  const owners = new Set<string | undefined>([ref.id, ...projects.map(({ id }) => id)]);
  const sketches = rows.sketches.filter(
    ({ clientId, projectId }) => owners.has(clientId) || owners.has(projectId),
  );
  return [
    ref,
    ...projects.map(({ id }): RecordRef => ({ collection: 'projects', id })),
    ...sketches.map(({ id }): RecordRef => ({ collection: 'sketches', id })),
  ];
}

/** Deletes a record with its files, and a client's or a project's own records with theirs. */
export const deleteRecord =
  (collection: Collection, id: string): Thunk<Promise<Outcome<undefined>>> =>
  (_, getState, { repository }) =>
    repository.delete((rows) => {
      const fault = DEPENDANTS[collection].map((list) => listFault(getState(), list)).find(Boolean);
      return fault
        ? refuse(`Nothing was deleted. ${fault}`)
        : accept(withDependants({ collection, id }, rows));
    });
