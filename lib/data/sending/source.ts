import type { Edition } from '@/lib/documents/edition';
import type { Parties } from '@/lib/documents/letterhead';
import { holds, type HistoryEntry, type Item, type PaperKind, type Recipient } from '@/lib/model/history';
import type { Outcome } from '@/lib/model/outcome';
import type { Revision } from '@/lib/model/revision';
import type { Sketch } from '@/lib/model/sketch';
import { blockage } from '@/lib/parts/cut-list';
import { priceQuote, type PricedQuote } from '@/lib/quote/price-quote';

import { listRows, openRecord } from '../storage/library';
import type { AppDispatch, AppState, Thunk } from '../store';
import { contentOfDrawing, partChanges, type DrawingContent } from './drawing-content';
import { readHistory, readRevision } from './history';
import { attempt, required } from './outbox';

export type Selection = {
  projectId: string;
  recipient: Recipient;
  items: readonly Item[];
  /** The revisions of this entry are wanted, and not the job as it stands. */
  again?: HistoryEntry;
  /** A preview can be passed on from its viewer, so it bears no number that is still free. */
  preview?: boolean;
};

export type DrawingSource = Parties & DrawingContent & { edition: Edition };
type QuoteSource = Parties & { priced: PricedQuote };

/** All that a package is made from, read at one moment. */
export type Source = Selection &
  Parties & { history: HistoryEntry[]; drawing?: DrawingSource; quote?: QuoteSource; sketches: Sketch[] };

const CLOSED = 'This project is no longer open.';

export function partiesOf(state: AppState, projectId: string): Parties | undefined {
  const project = state.projects[projectId];
  const client = project && state.clients[project.clientId];
  return project && client && { project, client, settings: state.settings };
}

/** The entry with the highest revision; among equals, the first. */
export const latestWith = (entries: readonly HistoryEntry[], paper: PaperKind): HistoryEntry | undefined =>
  entries
    .filter(({ items }) => holds(items, paper))
    .sort((a, b) => (b[paper]?.revision ?? 0) - (a[paper]?.revision ?? 0) || b.at.localeCompare(a.at))
    .at(0);

/** What a revision replaces for this recipient: what was sent to them, or failing that, what may have reached them. */
export function replacedEntry(
  { history, recipient }: Pick<Source, 'history' | 'recipient'>,
  paper: PaperKind,
  revision: number,
): HistoryEntry | undefined {
  const earlier = (...events: HistoryEntry['event'][]): HistoryEntry[] =>
    history.filter(
      (entry) =>
        entry.recipient === recipient &&
        events.includes(entry.event) &&
        (entry[paper]?.revision ?? 0) < revision,
    );
  return latestWith(earlier('sent'), paper) ?? latestWith(earlier('unconfirmed', 'exported'), paper);
}

async function drawingSource(dispatch: AppDispatch, source: Source, now: Date): Promise<DrawingSource> {
  const { projectId, settings, again, history, recipient } = source;
  const read = (revision: number): Promise<Outcome<Revision>> =>
    dispatch(readRevision(projectId, 'drawing', revision));
  const { project, client } = again?.drawing ? required(await read(again.drawing.revision)) : source;
  const drawn = contentOfDrawing({ project, client });
  const last = (again ?? latestWith(history, 'drawing'))?.drawing;
  const unchanged = last?.content === drawn.content;
  if (again && !unchanged)
    throw new Error(
      'This version of the app would draw that revision differently. Its kept files can still be opened.',
    );

  const revision = (last?.revision ?? 0) + (unchanged ? 0 : 1);
  const fixedAt = history.filter(({ drawing }) => drawing?.revision === revision).at(-1)?.at;
  const date = fixedAt ? new Date(fixedAt) : now;
  const edition: Edition = { audience: recipient, date };
  if (unchanged || !source.preview) {
    edition.revision = revision;
    const replaced = replacedEntry(source, 'drawing', revision)?.drawing?.revision;
    if (replaced) {
      const earlier = await read(replaced);
      // With nothing to compare with, every part is called changed.
      const parts = earlier.ok ? earlier.value.parts : drawn.parts.map((part) => ({ ...part, content: '' }));
      edition.replaces = { revision: replaced, ...partChanges(parts, drawn.parts, recipient) };
    }
  }
  return { project, client, settings, ...drawn, edition };
}

export const readSource =
  (selection: Selection): Thunk<Promise<Outcome<Source>>> =>
  (dispatch, getState, { now }) =>
    attempt('', async () => {
      const { projectId, items, again } = selection;
      const state = getState();
      const parties = partiesOf(state, projectId);
      if (!parties) throw new Error(CLOSED);
      const source: Source = { ...selection, ...parties, history: [], sketches: [] };
      const rows = items.includes('sketches') ? required(await dispatch(listRows('sketches'))) : [];
      for (const row of rows)
        if (row.projectId === projectId)
          source.sketches.unshift(required(await dispatch(openRecord('sketches', row.id))));
      if (!holds(items, 'drawing') && !holds(items, 'quote')) return source;

      const blocked = !again && blockage(parties.project);
      if (blocked) throw new Error(blocked);
      source.history = required(await dispatch(readHistory(parties.project)));
      if (holds(items, 'drawing')) source.drawing = await drawingSource(dispatch, source, now());
      if (holds(items, 'quote')) {
        const { project, client } = again?.quote
          ? required(await dispatch(readRevision(projectId, 'quote', again.quote.revision)))
          : parties;
        source.quote = { project, client, settings: state.settings, priced: priceQuote(project, state) };
      }
      return source;
    });
