import { z } from 'zod';

import { timeField } from './fields';

const packedFileSchema = z.object({
  name: z.string(),
  /** A path in the file store. */
  uri: z.string(),
  bytes: z.int(),
});

/** A package that went to a recipient. A project lists the latest first. */
export const deliverySchema = z.object({
  sentAt: timeField,
  recipient: z.enum(['production', 'client']),
  /** Empty when it was shared with no address at hand. */
  address: z.string(),
  /** Absent when the package held no drawing. */
  drawingRevision: z.int().optional(),
  files: z.array(packedFileSchema),
});

export type PackedFile = z.infer<typeof packedFileSchema>;
export type Delivery = z.infer<typeof deliverySchema>;
export type Recipient = Delivery['recipient'];
