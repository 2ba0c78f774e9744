import { z } from 'zod';

import { idField, timeField } from './fields';

export const photoSchema = z.object({
  id: idField,
  projectId: idField,
  /** Relative to the document folder, which moves when iOS updates the app. */
  uri: z.string(),
  widthPx: z.number(),
  heightPx: z.number(),
  caption: z.string().optional(),
  takenAt: timeField,
});

export type Photo = z.infer<typeof photoSchema>;
