import { z } from 'zod';

import { idField, timeField } from './fields';
import { historyEntrySchema } from './history';
import { listsSchema } from './list';
import { photoSchema } from './photo';
import { pieceSchema } from './piece';
import { quoteLineSchema, quoteSchema, quoteTermsSchema } from './quote';
import { slabPhotoSchema } from './slab';

export const projectSchema = z.object({
  id: idField,
  clientId: idField,
  title: z.string(),
  kind: z.enum(['kitchen', 'staircase', 'window', 'room', 'other']),
  folder: z.enum(['working', 'contract']),
  status: z.enum(['draft', 'measured', 'quoted', 'sent', 'accepted']),
  thicknessMm: z.int(),
  material: z.string().optional(),
  siteAddress: z.string().optional(),
  createdAt: timeField,
  updatedAt: timeField,
  /** A fingerprint of the drawing with which the project was `sent`, so that undoing a change restores that. */
  sentDrawing: z.string().optional(),
  pieces: z.array(pieceSchema),
  /** The empty piece that Draw to scale last added. If the app stopped before it was touched, the next opening drops it. */
  blankPiece: pieceSchema.optional(),
  lists: listsSchema.partial().optional(),
  /** The key of each doubt that the user has accepted. A key holds the doubt's figures. */
  acceptedDoubts: z.array(z.string()).optional(),
  photos: z.array(photoSchema),
  slabPhotos: z.array(slabPhotoSchema),
  quoteLines: z.array(quoteLineSchema),
  quoteTerms: quoteTermsSchema.optional(),
  quote: quoteSchema.optional(),
  /** Entries on their way to the history's own document. They are saved here first, with what they change. */
  pendingHistory: z.array(historyEntrySchema),
});

export type Project = z.infer<typeof projectSchema>;

/** A project's title starts as the name of its type. */
export const KIND_NAMES: Record<Project['kind'], string> = {
  kitchen: 'Kitchen top',
  staircase: 'Staircase',
  window: 'Window',
  room: 'Room',
  other: 'Other',
};

export const blankProject = (id: string, clientId: string, now: string): Project => ({
  id,
  clientId,
  title: KIND_NAMES.kitchen,
  kind: 'kitchen',
  folder: 'working',
  status: 'draft',
  thicknessMm: 20,
  createdAt: now,
  updatedAt: now,
  pieces: [],
  photos: [],
  slabPhotos: [],
  quoteLines: [],
  pendingHistory: [],
});
