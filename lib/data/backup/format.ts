import { z } from 'zod';

import { timeField } from '@/lib/model/fields';

import { COLLECTIONS } from '../storage/records';

export const INDEX_NAME = 'stone-backup.json';

export const BACKUP_LIMITS = {
  /** A library is split into ZIPs of this size, and of fewer entries than a plain ZIP can count. */
  zipBytes: 500_000_000,
  zipEntries: 60_000,
  /** One project may be larger than the size that a library is split at. */
  unpackedBytes: 2_000_000_000,
  fileBytes: 100_000_000,
  indexBytes: 20_000_000,
};

export const indexSchema = z.object({
  madeAt: timeField,
  /** This ZIP's number, and how many the backup has. */
  volume: z.tuple([z.int(), z.int()]),
  /** That of the prices. */
  currency: z.string(),
  quoteCounter: z.record(z.string().regex(/^\d{4}$/), z.int().max(1e9)),
  /** An owner comes before what it owns. */
  records: z.array(z.object({ collection: z.enum(COLLECTIONS), id: z.string() })),
  /** Every other entry, so that one which was lost on the way is missed. */
  entries: z.array(z.string()),
});

export type Index = z.infer<typeof indexSchema>;
export type Counts = Record<(typeof COLLECTIONS)[number] | 'files' | 'prices', number>;

/** Windows allows no colon in a file's name. */
export const documentEntry = (key: string): string => `documents/${key.replaceAll(':', '/')}.json`;
export const fileEntry = (path: string): string => `files/${path}`;

export function countsOf({ records, entries }: Pick<Index, 'records' | 'entries'>, prices: number): Counts {
  const counts = { clients: 0, projects: 0, sketches: 0, prices };
  for (const { collection } of records) counts[collection]++;
  return { ...counts, files: entries.filter((name) => name.startsWith(fileEntry(''))).length };
}
