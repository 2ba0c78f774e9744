import { z } from 'zod';

import { idField, pointField, timeField } from './fields';

export const sketchSchema = z.object({
  id: idField,
  projectId: idField.optional(),
  clientId: idField.optional(),
  photoUri: z.string(),
  widthPx: z.number(),
  heightPx: z.number(),
  strokes: z.array(z.object({ points: z.array(pointField), label: z.string().optional() })),
  createdAt: timeField,
});

export type Sketch = z.infer<typeof sketchSchema>;
