import { z } from 'zod';

import { idField, pointField } from './fields';

const calibrationSchema = z.object({
  widthMm: z.number(),
  heightMm: z.number(),
  /** Two opposite corners of the slab, in the photo's pixels with y down. */
  corner1: pointField,
  corner2: pointField,
  /** The mean of the two axes. Drawing uses each axis's own scale, from the corners. */
  pxPerMm: z.number(),
});

export const slabPhotoSchema = calibrationSchema.partial().extend({
  id: idField,
  projectId: idField,
  photoUri: z.string(),
  widthPx: z.number(),
  heightPx: z.number(),
});

export type Calibration = z.infer<typeof calibrationSchema>;
export type SlabPhoto = z.infer<typeof slabPhotoSchema>;
export type CalibratedSlab = SlabPhoto & Calibration;

/** A calibration is stored whole or not at all. */
export const isCalibrated = (slab: SlabPhoto): slab is CalibratedSlab => slab.pxPerMm !== undefined;
