import type { Parties } from '@/lib/documents/letterhead';
import type { HistoryEntry, PackedFile, Recipient } from '@/lib/model/history';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { Revision } from '@/lib/model/revision';
import { needsSaving } from '@/lib/quote/issue';

import { changeProject } from '../project/change-project';
import { markAccepted, saveQuote, takeBackAcceptance } from '../quote/quoting';
import { CACHE } from '../storage/devices';
import { markPending } from '../storage/files';
import { flushSaves } from '../storage/library';
import { projectFolder } from '../storage/records';
import type { Thunk } from '../store';
import { contentOfDrawing } from './drawing-content';
import { revisionKey, storeHistory, withEntry } from './history';
import { attempt, attemptOnce, required } from './outbox';
import { latestWith, partiesOf, readSource, type Source } from './source';

const PAPERS = ['drawing', 'quote'] as const;

/** Copies a revision's files out of the cache, unless an earlier entry has. */
const keepFiles =
  (projectId: string, packed: readonly PackedFile[]): Thunk<Promise<PackedFile[]>> =>
  async (dispatch, _, { files, newId }) => {
    const folder = `${projectFolder(projectId)}/sent/${newId()}`;
    const numbered = packed.filter(({ copyKey }) => copyKey);
    const cached = numbered.filter(({ uri }) => uri.startsWith(CACHE));
    if (cached.length > 0) await dispatch(markPending(folder));
    for (const { name, uri } of cached) await files.write(`${folder}/${name}`, await files.read(uri));
    return numbered.map((file) =>
      cached.includes(file) ? { ...file, uri: `${folder}/${file.name}` } : file,
    );
  };

/** Writes all that an entry will name: its files, and the job as it stands under each revision that is new. */
const prepareEntry =
  (
    source: Source,
    event: HistoryEntry['event'],
    packed: readonly PackedFile[],
  ): Thunk<Promise<HistoryEntry>> =>
  async (dispatch, _, { repository, newId, now }) => {
    const { projectId, recipient, drawing, history } = source;
    const quote = source.quote?.project.quote;
    const entry: HistoryEntry = {
      id: newId(),
      event,
      at: now().toISOString(),
      recipient,
      address: event === 'unconfirmed' ? addressOf(source, recipient) : '',
      items: [...source.items],
      files: await dispatch(keepFiles(projectId, packed)),
    };
    if (drawing?.edition.revision)
      entry.drawing = { revision: drawing.edition.revision, content: drawing.content };
    if (quote) {
      const { number, revision, offer, total, currency } = quote;
      entry.quote = { number, revision, content: offer, total, currency };
    }

    for (const paper of PAPERS) {
      const [number, from] = [entry[paper]?.revision, source[paper]];
      if (!number || !from || history.some((earlier) => earlier[paper]?.revision === number)) continue;
      const project = { ...from.project, photos: [], pendingHistory: [] };
      const revision: Revision = {
        entry,
        project,
        client: from.client,
        parts: 'parts' in from ? from.parts : [],
      };
      await repository.inQueue(async () => {
        required(dispatch(changeProject(projectId, (live) => stillAsRead(live, source))));
        await repository.documents.write(revisionKey(projectId, paper, number), revision);
      });
    }
    return entry;
  };

/** The numbers in `source` are free only while nothing else has entered the history. */
function stillAsRead(project: Project, source: Source): Outcome<Project> {
  const same =
    project.pendingHistory === source.project.pendingHistory &&
    project.pieces === source.project.pieces &&
    project.quote === source.project.quote;
  return same ? accept(project) : refuse('The project changed meanwhile. Try again.');
}

export const addressOf = ({ client, settings }: Omit<Parties, 'project'>, recipient: Recipient): string =>
  recipient === 'client' ? (client.email ?? '') : settings.productionEmail;

/**
 * Takes the source's numbers for good, before any file bears them out of the app. One write of the project does it:
 * what was written before that is overwritten or swept after a stop.
 */
export const fixRevisions =
  (
    source: Source,
    event: HistoryEntry['event'],
    packed: readonly PackedFile[],
  ): Thunk<Promise<Outcome<HistoryEntry>>> =>
  (dispatch) =>
    attempt('Nothing was sent, because no copy could be kept.', async () => {
      const entry = await dispatch(prepareEntry(source, event, packed));
      const fix = (project: Project): Outcome<Project> => {
        const { quote } = required(stillAsRead(project, source));
        const fixing = quote && !quote.fixedAt && quote.revision === entry.quote?.revision;
        return accept(
          withEntry(fixing ? { ...project, quote: { ...quote, fixedAt: entry.at } } : project, entry),
        );
      };
      required(dispatch(changeProject(source.projectId, fix)));
      if (await dispatch(flushSaves())) return entry;
      await dispatch(settleEntry(source.projectId, { ...entry, event: 'cancelled' }));
      throw new Error('Free some space on the device and try again.');
    });

/**
 * A quote counts its revisions without reading the history. It is one ahead once it was changed and changed back,
 * and may be behind in a project from an older backup.
 */
export const alignQuoteRevision = ({ projectId, history }: Source): Thunk<Outcome<Project>> =>
  changeProject(projectId, (project) => {
    const [{ quote }, last] = [project, latestWith(history, 'quote')?.quote];
    if (!quote || !last) return accept(project);
    const revision =
      last.content === quote.offer ? last.revision : Math.max(quote.revision, last.revision + 1);
    return accept(revision === quote.revision ? project : { ...project, quote: { ...quote, revision } });
  });

/** Records what became of files that were handed over. A sending counts only for what it held, if that still stands. */
export const settleEntry =
  (projectId: string, entry: HistoryEntry): Thunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    const parties = partiesOf(getState(), projectId);
    if (!parties) return;
    const { quote, status } = parties.project;
    const sent = entry.event === 'sent';
    const quoteWent = sent && quote && !quote.stale && quote.revision === entry.quote?.revision;
    const drawingWent = sent && entry.drawing && entry.drawing.content === contentOfDrawing(parties).content;
    const project = withEntry(parties.project, entry);
    if (quoteWent) project.quote = { ...quote, sentAt: entry.at };
    if ((quoteWent || drawingWent) && status !== 'accepted') project.status = 'sent';
    dispatch(changeProject(projectId, () => accept(project)));
    return dispatch(storeHistory(projectId));
  };

/** Accepts the saved quote, or takes that back. The revision is kept even if it was never sent. */
export const recordAcceptance =
  (projectId: string, event: 'accepted' | 'taken-back'): Thunk<Promise<Outcome<unknown>>> =>
  (dispatch, _, { now, repository }) =>
    attemptOnce(repository, '', async () => {
      const read = readSource({ projectId, recipient: 'client', items: ['quote'] });
      const draft = required(await dispatch(read));
      if (event === 'accepted' && draft.quote && needsSaving(draft.project, draft.quote.priced, now()))
        required(dispatch(saveQuote(projectId)));
      required(dispatch(alignQuoteRevision(draft)));
      const source = required(await dispatch(read));
      const entry = await dispatch(prepareEntry(source, event, []));
      required(dispatch(changeProject(projectId, (project) => stillAsRead(project, source))));
      required(dispatch(event === 'accepted' ? markAccepted(projectId) : takeBackAcceptance(projectId)));
      await dispatch(settleEntry(projectId, entry));
    });
