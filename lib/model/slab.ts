import { z } from 'zod';

import { idField, pointField } from './fields';

export const slabPhotoSchema = z.object({
  id: idField,
  projectId: idField,
  photoUri: z.string(),
  widthMm: z.number(),
  heightMm: z.number(),
  corner1: pointField,
  corner2: pointField,
  pxPerMm: z.number(),
});

export type SlabPhoto = z.infer<typeof slabPhotoSchema>;
