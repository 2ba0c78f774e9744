import { z } from 'zod';

import { idField, timeField } from './fields';

const itemSchema = z.enum([
  'dxf',
  'rendering',
  'photo-list',
  'photo-images',
  'quote',
  'slab-dxf',
  'slab-png',
  'sketches',
]);

const packedFileSchema = z.object({
  name: z.string(),
  /** A path in the file store. */
  uri: z.string(),
  bytes: z.int(),
  /** Which copy of which revision it belongs to. Once kept, that copy is never made again. */
  copyKey: z.string().optional(),
});

/** `content` is the fingerprint of what the revision numbers. */
const numberedSchema = z.object({ revision: z.int(), content: z.string() });

/** Files that left the app, or a quote's acceptance. */
export const historyEntrySchema = z.object({
  id: idField,
  /** `unconfirmed` from the moment that files are handed to another app until it is known what became of them. */
  event: z.enum(['unconfirmed', 'sent', 'cancelled', 'exported', 'accepted', 'taken-back']),
  at: timeField,
  recipient: z.enum(['production', 'client']),
  /** Empty when there was no address at hand. */
  address: z.string(),
  items: z.array(itemSchema),
  drawing: numberedSchema.optional(),
  quote: numberedSchema.extend({ number: z.string(), total: z.string(), currency: z.string() }).optional(),
  /** For a drawing that went with no number: it is known to have been changed afterwards. */
  outdated: z.boolean().optional(),
  /** Photos and sketches stay with the project, so their files are not kept. */
  files: z.array(packedFileSchema),
});

/** A project's history, the latest first. */
export const historySchema = z.object({ entries: z.array(historyEntrySchema) });

export type Item = z.infer<typeof itemSchema>;
export type PackedFile = z.infer<typeof packedFileSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type Recipient = HistoryEntry['recipient'];

/** The two things that have revisions. */
export type PaperKind = 'drawing' | 'quote';

export const PAPER_OF: Partial<Record<Item, PaperKind>> = {
  dxf: 'drawing',
  rendering: 'drawing',
  'slab-dxf': 'drawing',
  'slab-png': 'drawing',
  quote: 'quote',
};

export const holds = (items: readonly Item[], paper: PaperKind): boolean =>
  items.some((item) => PAPER_OF[item] === paper);
