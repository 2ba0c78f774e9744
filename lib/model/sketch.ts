import { z } from 'zod';

import { idField, pointField, sourceField, timeField } from './fields';

const strokeSchema = z.object({
  /** In the photo's own pixels, y down. */
  points: z.array(pointField).min(2),
  /** A length in millimetres. */
  label: z.string().optional(),
  source: sourceField.optional(),
});

export const sketchSchema = z.object({
  id: idField,
  projectId: idField.optional(),
  /** Counts only without a project. A project's sketch is of whichever client the project is. */
  clientId: idField.optional(),
  /** The piece that Draw to scale made from it. It may have been deleted since. */
  pieceId: idField.optional(),
  photoUri: z.string(),
  widthPx: z.number(),
  heightPx: z.number(),
  strokes: z.array(strokeSchema),
  createdAt: timeField,
});

export type Stroke = z.infer<typeof strokeSchema>;
export type Sketch = z.infer<typeof sketchSchema>;
