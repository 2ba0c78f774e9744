import { z } from 'zod';

import { clientSchema } from './client';
import { historyEntrySchema } from './history';
import { projectSchema } from './project';

/** `label` is the part's number and name, and `content` and `note` are fingerprints of what is cut and of its note. */
const partRecordSchema = z.object({
  key: z.string(),
  label: z.string(),
  content: z.string(),
  note: z.string().optional(),
});

/** The job as it stood when a revision of its drawing or its quote was fixed. It is written once. */
export const revisionSchema = z.object({
  /** What fixed it, and so dates it. */
  entry: historyEntrySchema,
  project: projectSchema,
  client: clientSchema,
  parts: z.array(partRecordSchema),
});

export type PartRecord = z.infer<typeof partRecordSchema>;
export type Revision = z.infer<typeof revisionSchema>;
