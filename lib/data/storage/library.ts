import { accept, refuse, type Outcome } from '@/lib/model/outcome';

import type { AppState, Thunk } from '../store';
import { explainFault } from './documents';
import type { Collection, Records } from './records';
import type { RowLists } from './rows';

/** Resolves once every change so far is stored, or to false if one could not be. */
export const flushSaves =
  (): Thunk<Promise<boolean>> =>
  (_, __, { repository }) =>
    repository.save();

/** Saves, and brings the counts, recent projects and lists up to date. It reads nothing if nothing has changed. */
export const tidyLibrary =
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

/** The next number of this year, such as 2027-014. It is stored before any quote that bears it. */
export const takeQuoteNumber =
  (): Thunk<string> =>
  (_, __, { repository, now }) => {
    const year = now().getFullYear();
    const serial = (repository.manifest.quoteCounter[year] ?? 0) + 1;
    repository.amendManifest({ quoteCounter: { ...repository.manifest.quoteCounter, [year]: serial } });
    return `${year}-${String(serial).padStart(3, '0')}`;
  };
