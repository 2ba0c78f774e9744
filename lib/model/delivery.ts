import { z } from 'zod';

import { timeField } from './fields';

/** A package that went out. */
export const deliverySchema = z.object({
  sentAt: timeField,
  recipient: z.enum(['production', 'client']),
  address: z.string(),
  drawingRevision: z.int(),
  files: z.array(z.object({ name: z.string(), uri: z.string() })),
});

export type Delivery = z.infer<typeof deliverySchema>;
