import { z } from 'zod';

import { idField, timeField } from './fields';

export const clientSchema = z.object({
  id: idField,
  name: z.string(),
  company: z.string().optional(),
  phone: z.string().optional(),
  email: z.string().optional(),
  notes: z.string().optional(),
  createdAt: timeField,
});

export type Client = z.infer<typeof clientSchema>;
