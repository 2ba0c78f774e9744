import { accept, refuse, type Outcome } from '@/lib/model/outcome';

import type { AppState, Thunk } from '../store';
import { explainFault } from './documents';
import type { Collection, RecordRef, Records } from './records';
import type { RowLists } from './rows';

/** Resolves once every change so far is stored, or to false if one could not be. */
export const flushSaves =
  (): Thunk<Promise<boolean>> =>
  (_, __, { repository }) =>
    repository.save();

/** Saves, and brings the counts, recent projects and lists up to date. It reads nothing if nothing has changed. */
export const refreshLibrary =
  (): Thunk<Promise<boolean>> =>
  async (_, __, { repository }) => {
    const saved = await repository.save();
    return repository.isUpToDate() ? saved : repository.refresh();
  };

export const locateFile =
  (path: string): Thunk<Promise<string>> =>
  (_, __, { files }) =>
    files.locate(path);

export const openRecord =
  <C extends Collection>(collection: C, id: string): Thunk<Promise<Outcome<Records[C]>>> =>
  (_, __, { repository }) =>
    repository.open(collection, id);

/** Why a list may be incomplete. */
export function listFault({ library }: AppState, collection: Collection): string | undefined {
  const fault = library.rowFaults[collection];
  return fault && explainFault(`Part of the list of ${collection}`, fault);
}

/** Every row, as of now. Projects and sketches come newest first. */
export const listRows =
  <C extends Collection>(collection: C): Thunk<Promise<Outcome<RowLists[C]>>> =>
  async (_, getState, { repository }) => {
    await repository.refresh();
    const { rows } = getState().library;
    const fault = listFault(getState(), collection);
    return rows && !fault ? accept(rows[collection]) : refuse(fault ?? explainFault('The list', 'unread'));
  };

/** Makes all of every record's text searchable. */
export const prepareSearch =
  (): Thunk<Promise<void>> =>
  async (_, __, { repository }) => {
    await repository.refresh();
    await repository.completeRows();
  };

/** The next number of this year, such as 2027-014 or AB-2027-014. It is stored before any quote that bears it. */
export const takeQuoteNumber =
  (): Thunk<string> =>
  (_, getState, { repository, now }) => {
    const year = now().getFullYear();
    const serial = (repository.manifest.quoteCounter[year] ?? 0) + 1;
    repository.amendManifest({ quoteCounter: { ...repository.manifest.quoteCounter, [year]: serial } });
    return [getState().settings.quotePrefix, year, String(serial).padStart(3, '0')].filter(Boolean).join('-');
  };

const DEPENDANTS: Record<Collection, Collection[]> = {
  clients: ['projects', 'sketches'],
  projects: ['sketches'],
  sketches: [],
};

function withDependants(ref: RecordRef, rows: RowLists): RecordRef[] {
  const projects = rows.projects.filter(({ clientId }) => clientId === ref.id);
  const owners = new Set<string | undefined>([ref.id, ...projects.map(({ id }) => id)]);
  const sketches = rows.sketches.filter(({ clientId, projectId }) => owners.has(projectId ?? clientId));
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
