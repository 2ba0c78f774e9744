import { writeDay } from '@/lib/documents/dates';
import { sum } from '@/lib/geometry/loop';
import { fingerprint } from '@/lib/model/fingerprint';
import { PAPER_OF, type Item, type PackedFile } from '@/lib/model/history';
import { accept, type Outcome } from '@/lib/model/outcome';

import { projectFolder } from '../storage/records';
import type { Thunk } from '../store';
import { ITEM_TITLES } from './items';
import { MAKERS, numberedQuote } from './makers';
import { attempt, putInOutbox } from './outbox';
import type { Source } from './source';

export type Packed = Outcome<PackedFile[]>;

/** Gives the files of all the source's items, or the first failure. */
export type Packer = (source: Source) => Promise<Packed>;

/** Names an item's files among those that are kept. A DXF is the same for both readers. */
function copyKeyOf(item: Item, source: Source): string | undefined {
  if (!PAPER_OF[item]) return undefined;
  const revision = item === 'quote' ? numberedQuote(source)?.revision : source.drawing?.edition.revision;
  const reader = item === 'rendering' || item === 'slab-png' ? source.recipient : 'both';
  return revision ? `${item} ${revision} ${reader}` : undefined;
}

/** What an item's files show. Saving the quote or entering an address must not have twenty photos printed again. */
function inputsOf(item: Item, { project, client, settings, drawing, quote, sketches }: Source): unknown {
  if (item === 'quote')
    return [quote?.priced, quote?.project.quote?.offer, quote?.project.pieces, client, settings];
  if (PAPER_OF[item] && drawing)
    return [drawing.content, { ...drawing.edition, date: writeDay(drawing.edition.date) }];
  return [client.name, project.title, item === 'sketches' ? sketches : project.photos];
}

/**
 * A packer makes each item once for as long as it shows the same, and never one that the history has kept.
 * `tell` hears what is being made, and undefined once it is done.
 */
export const createPacker =
  (tell: (step: string | undefined) => void): Thunk<Packer> =>
  (_, __, devices) => {
    const made = new Map<string, Promise<Packed>>();

    async function make(item: Item, source: Source, copyKey?: string): Promise<Packed> {
      const files: PackedFile[] = [];
      const put = async (name: string, content: Uint8Array): Promise<void> => {
        const file = await putInOutbox(devices, projectFolder(source.projectId), name, content);
        files.push(copyKey ? { ...file, copyKey } : file);
      };
      tell(ITEM_TITLES[item].replace(/^[A-Z][a-z]/, (start) => start.toLowerCase()));
      const packed = await attempt(`${ITEM_TITLES[item]} could not be made.`, async () => {
        await MAKERS[item](source, { devices, put, tell });
        if (files.length === 0) throw new Error('There is nothing in it.');
        return files;
      });
      tell(undefined);
      return packed;
    }

    /** The system may empty the cache at any time, and Android would mail an attachment that is gone. */
    async function arePresent(files: readonly PackedFile[]): Promise<boolean> {
      for (const { uri, bytes } of files) if ((await devices.files.size(uri)) !== bytes) return false;
      return files.length > 0;
    }

    async function pack(item: Item, source: Source): Promise<Packed> {
      const copyKey = copyKeyOf(item, source);
      const kept = source.history
        .map(({ files }) => files.filter((file) => copyKey && file.copyKey === copyKey))
        .find((files) => files.length > 0);
      if (kept && (await arePresent(kept))) return accept(kept);

      const key = fingerprint([item, copyKey, inputsOf(item, source)]);
      const earlier = made.has(key) && (await made.get(key));
      if (earlier && earlier.ok && (await arePresent(earlier.value))) return earlier;
      const packed = make(item, source, copyKey);
      made.set(key, packed);
      return packed;
    }

    return async (source) => {
      const files: PackedFile[] = [];
      for (const item of source.items) {
        const packed = await pack(item, source);
        if (!packed.ok) return packed;
        files.push(...packed.value);
      }
      return accept(files);
    };
  };

export const bytesOf = (files: readonly PackedFile[]): number => sum(files, ({ bytes }) => bytes);
