import { historySchema, type HistoryEntry, type PaperKind } from '@/lib/model/history';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import { revisionSchema, type Revision } from '@/lib/model/revision';
import { priceQuote } from '@/lib/quote/price-quote';

import { changeProject } from '../project/change-project';
import { explainFault, type Documents, type Reading } from '../storage/documents';
import { openRecord } from '../storage/library';
import { historyKey, revisionPrefix } from '../storage/records';
import type { Thunk } from '../store';

export const revisionKey = (projectId: string, paper: PaperKind, revision: number): string =>
  `${revisionPrefix(projectId)}${paper}-${revision}`;

/** A new entry goes first, and an updated one keeps its place. */
const merged = (newer: readonly HistoryEntry[], older: readonly HistoryEntry[]): HistoryEntry[] => [
  ...newer.filter((entry) => !older.some(({ id }) => id === entry.id)),
  ...older.map((entry) => newer.find(({ id }) => id === entry.id) ?? entry),
];

/** A damaged history is pieced together from its revisions, so that their numbers stay taken. */
async function readEntries(documents: Documents, projectId: string): Promise<Reading<HistoryEntry[]>> {
  const history = await documents.read(historyKey(projectId), historySchema);
  if (history.ok) return { ok: true, value: history.value.entries };
  if (history.fault === 'missing') return { ok: true, value: [] };
  const prefix = revisionPrefix(projectId);
  const names = history.fault === 'damaged' && (await documents.endingsOf(prefix));
  if (!names) return history;
  const entries: HistoryEntry[] = [];
  for (const name of names) {
    const revision = await documents.read(prefix + name, revisionSchema);
    if (!revision.ok) return revision;
    if (!entries.some(({ id }) => id === revision.value.entry.id)) entries.push(revision.value.entry);
  }
  return { ok: true, value: entries.sort((a, b) => b.at.localeCompare(a.at)) };
}

/** The latest first. */
export const readHistory =
  ({ id, pendingHistory }: Pick<Project, 'id' | 'pendingHistory'>): Thunk<Promise<Outcome<HistoryEntry[]>>> =>
  async (_, __, { repository }) => {
    const stored = await readEntries(repository.documents, id);
    return stored.ok
      ? accept(merged(pendingHistory, stored.value))
      : refuse(explainFault('This project’s history', stored.fault));
  };

export const readRevision =
  (projectId: string, paper: PaperKind, revision: number): Thunk<Promise<Outcome<Revision>>> =>
  async (_, __, { repository }) => {
    const stored = await repository.documents.read(revisionKey(projectId, paper, revision), revisionSchema);
    return stored.ok ? stored : refuse(explainFault(`Revision ${revision} of the ${paper}`, stored.fault));
  };

/** Adds or updates an entry in the same write as whatever it changes in the project. */
export const withEntry = (project: Project, entry: HistoryEntry): Project => ({
  ...project,
  pendingHistory: merged([entry], project.pendingHistory),
});

/** Moves the project's pending entries to its history's document. If that fails, they wait for the next time. */
export const storeHistory =
  (projectId: string): Thunk<Promise<unknown>> =>
  async (dispatch, getState, { repository }) => {
    const move = async (): Promise<void> => {
      const pending = getState().projects[projectId]?.pendingHistory ?? [];
      const stored = await readEntries(repository.documents, projectId);
      if (pending.length === 0 || !stored.ok) return;
      await repository.documents.write(historyKey(projectId), { entries: merged(pending, stored.value) });
      dispatch(
        changeProject(projectId, (project) =>
          accept({
            ...project,
            pendingHistory: project.pendingHistory.filter((entry) => !pending.includes(entry)),
          }),
        ),
      );
    };
    // The project goes first, or the history could say what the stored project does not.
    if (await repository.save()) await Promise.allSettled([repository.inQueue(move)]);
    return repository.save();
  };

/**
 * A quote that was accepted before histories were kept, and never sent, has no copy. This keeps one before it can be
 * revised, and leaves the project as it is. If that fails, the next opening tries again.
 */
export const keepAcceptedQuote =
  (projectId: string): Thunk<Promise<unknown>> =>
  async (dispatch, getState, { repository }) => {
    const [project, { documents }] = [getState().projects[projectId], repository];
    if (!project?.quote) return;
    const { acceptedAt, sentAt, number, revision, offer, total, currency } = project.quote;
    if (!acceptedAt || sentAt || priceQuote(project, getState()).standing !== 'saved') return;
    const client = await dispatch(openRecord('clients', project.clientId));
    const keep = async (): Promise<void> => {
      const stored = await readEntries(documents, projectId);
      if (!client.ok || !stored.ok || !getState().projects[projectId]) return;
      if ([...project.pendingHistory, ...stored.value].some(({ quote }) => quote)) return;
      const entry: HistoryEntry = {
        id: `accepted-${revision}`,
        event: 'accepted',
        at: acceptedAt,
        recipient: 'client',
        address: '',
        items: ['quote'],
        quote: { number, revision, content: offer, total, currency },
        files: [],
      };
      const kept: Revision = {
        entry,
        project: { ...project, photos: [], pendingHistory: [] },
        client: client.value,
        parts: [],
      };
      await documents.write(revisionKey(projectId, 'quote', revision), kept);
      await documents.write(historyKey(projectId), { entries: [...stored.value, entry] });
    };
    return Promise.allSettled([repository.inQueue(keep)]);
  };
