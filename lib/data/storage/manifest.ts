import { z } from 'zod';

import { idField } from '@/lib/model/fields';

import { COLLECTIONS } from './records';
import { projectRowSchema, type RowLists } from './rows';

/** Every release must look in the same place, so that an older one sees a newer library and leaves it alone. */
export const MANIFEST_KEY = 'head';

const RECENT_PROJECTS = 5;

const refSchema = z.object({ collection: z.enum(COLLECTIONS), id: idField });

const summarySchema = z.object({
  counts: z.object({ clients: z.int(), working: z.int(), contract: z.int() }),
  recent: z.array(projectRowSchema.omit({ searchText: true }).extend({ clientName: z.string() })),
});

export const manifestSchema = z.object({
  summary: summarySchema,
  /** The last quote number given out, by year. */
  quoteCounter: z.record(z.string(), z.int()),
  /** Records whose rows may be out of date. */
  dirty: z.array(refSchema),
  /** Records that are deleted, but whose rows, files or documents may still be there. */
  trash: z.array(refSchema),
  /** Files that their record may not name, because it was about to gain or lose them. */
  pendingFiles: z.array(z.string()),
  /** Keys other than records' that have been written. If one reads as empty, it is lost and not new. */
  written: z.array(z.string()),
  /** False until every page has been read: for a manifest made afresh, and after a page would not load. */
  allPagesRead: z.boolean(),
  /** Where the photo now being taken belongs. */
  cameraFolder: z.string().optional(),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type Summary = z.infer<typeof summarySchema>;

export const FRESH_MANIFEST: Manifest = {
  summary: { counts: { clients: 0, working: 0, contract: 0 }, recent: [] },
  quoteCounter: {},
  dirty: [],
  trash: [],
  pendingFiles: [],
  written: [],
  allPagesRead: false,
};

/** What the Library tab shows before any list has been read. Takes projects newest first. */
export function summarise({ clients, projects }: RowLists): Summary {
  const working = projects.filter(({ folder }) => folder === 'working').length;
  return {
    counts: { clients: clients.length, working, contract: projects.length - working },
    recent: projects.slice(0, RECENT_PROJECTS).map(({ searchText: _, ...row }) => ({
      ...row,
      clientName: clients.find(({ id }) => id === row.clientId)?.name ?? '',
    })),
  };
}

/** The counter raised past these quote numbers, whatever their prefix. */
export function raisedCounter(
  counter: Manifest['quoteCounter'],
  quoteNumbers: (string | undefined)[],
): Manifest['quoteCounter'] {
  const raised = { ...counter };
  for (const quoteNumber of quoteNumbers) {
    const [, year, serial] = /(\d{4})-(\d{1,9})$/.exec(quoteNumber ?? '') ?? [];
    if (year) raised[year] = Math.max(raised[year] ?? 0, Number(serial));
  }
  return raised;
}
