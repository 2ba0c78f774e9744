import { z } from 'zod';

import { idField, pointField } from './fields';
import { ownStoneSchema } from './work';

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
  /** Stays when an earlier slab is deleted. */
  number: z.int(),
  /** That of the first part laid on it. */
  stone: ownStoneSchema.required({ thicknessMm: true }).optional(),
  photoUri: z.string(),
  widthPx: z.number(),
  heightPx: z.number(),
});

export type Calibration = z.infer<typeof calibrationSchema>;
export type SlabPhoto = z.infer<typeof slabPhotoSchema>;
export type CalibratedSlab = SlabPhoto & Calibration;

/** A calibration is stored whole or not at all. */
export const isCalibrated = (slab: SlabPhoto): slab is CalibratedSlab => slab.pxPerMm !== undefined;
