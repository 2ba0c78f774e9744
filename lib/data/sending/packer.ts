import type { Parties } from '@/lib/documents/letterhead';
import { blockage } from '@/lib/parts/cut-list';
import type { PackedFile, Recipient } from '@/lib/model/delivery';
import { fingerprint } from '@/lib/model/fingerprint';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import { priceQuote, type PricedQuote } from '@/lib/quote/price-quote';

import type { AppState, Thunk } from '../store';
import { ITEM_TITLES, needsDrawing, type Item } from './items';
import { MAKERS } from './makers';
import { attempt, putInOutbox } from './outbox';

export type Packed = Outcome<PackedFile[]>;

/** Makes a project's files, once each for as long as what they show stays the same. */
export type Packer = {
  projectId: string;
  pack: (item: Item, audience: Recipient) => Promise<Packed>;
  /** For when the system has emptied the cache. */
  forget: () => void;
};

export const CLOSED = 'This project is no longer open.';

export function partiesOf(
  state: AppState,
  projectId: string,
): (Parties & { priced: PricedQuote }) | undefined {
  const project = state.projects[projectId];
  const client = project && state.clients[project.clientId];
  return (
    project && client && { project, client, settings: state.settings, priced: priceQuote(project, state) }
  );
}

/** Saving the quote or entering an address must not have twenty photos made again. */
function inputsOf(
  item: Item,
  { project, client, settings, priced }: Parties & { priced: PricedQuote },
): unknown[] {
  const {
    quote,
    quoteLines: _lines,
    quoteTerms: _terms,
    sentDrawing: _drawing,
    status: _status,
    updatedAt: _time,
    deliveries: _sent,
    ...shown
  } = project;
  const ofQuote = item === 'quote' ? [quote, fingerprint(priced), client, settings] : [];
  return [...Object.values(shown), client.name, client.company, ...ofQuote];
}

/** `tell` hears what is being made, and undefined once it is done. */
export const createPacker =
  (projectId: string, tell: (step: string | undefined) => void): Thunk<Packer> =>
  (dispatch, getState, devices) => {
    const made = new Map<Item, { inputs: unknown[]; packed: Promise<Packed> }>();

    async function make(
      item: Item,
      audience: Recipient,
      parties: Parties & { priced: PricedQuote },
    ): Promise<Packed> {
      const files: PackedFile[] = [];
      const put = async (name: string, content: Uint8Array): Promise<void> =>
        void files.push(await putInOutbox(devices, name, content));
      tell(ITEM_TITLES[item].replace(/^[A-Z][a-z]/, (start) => start.toLowerCase()));
      const packed = await attempt(`${ITEM_TITLES[item]} could not be made.`, async () => {
        await MAKERS[item]({ ...parties, audience, devices, dispatch, put, tell });
        if (files.length === 0) throw new Error('There is nothing in it.');
        return files;
      });
      tell(undefined);
      if (!packed.ok) made.delete(item);
      return packed;
    }

    function pack(item: Item, audience: Recipient): Promise<Packed> {
      const parties = partiesOf(getState(), projectId);
      if (!parties) return Promise.resolve(refuse(CLOSED));
      const blocked = needsDrawing(item) && blockage(parties.project);
      if (blocked) return Promise.resolve(refuse(blocked));
      const [inputs, known] = [
        [
          ...inputsOf(item, parties),
          needsDrawing(item) && audience,
          item === 'sketches' && getState().sketches,
        ],
        made.get(item),
      ];
      if (
        known?.inputs.length === inputs.length &&
        known.inputs.every((input, index) => input === inputs[index])
      )
        return known.packed;
      const packed = make(item, audience, parties);
      made.set(item, { inputs, packed });
      return packed;
    }

    return { projectId, pack, forget: () => made.clear() };
  };

/** All of the items or none: the first failure is the result. */
export async function packAll(packer: Packer, items: readonly Item[], audience: Recipient): Promise<Packed> {
  const files: PackedFile[] = [];
  for (const item of items) {
    const packed = await packer.pack(item, audience);
    if (!packed.ok) return packed;
    files.push(...packed.value);
  }
  return accept(files);
}

export const bytesOf = (files: readonly PackedFile[]): number =>
  files.reduce((total, { bytes }) => total + bytes, 0);
