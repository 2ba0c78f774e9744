import { z } from 'zod';

import { decimalField, idField, timeField } from './fields';

const unitSchema = z.enum(['m', 'm2', 'piece']);
const appliesToSchema = z.enum([
  'area',
  'straight',
  'mitre45',
  'curved',
  'polished',
  'backsplash',
  'cutout',
  'hole',
  'manual',
]);

export const workingTypeSchema = z.object({
  id: idField,
  name: z.string(),
  unit: unitSchema,
  appliesTo: appliesToSchema,
  price: decimalField,
});

export const quoteLineSchema = z.object({
  id: idField,
  projectId: idField,
  workingTypeId: idField.optional(),
  description: z.string(),
  quantity: decimalField,
  unit: unitSchema,
  unitPrice: decimalField.optional(),
  overridden: z.boolean(),
});

export const quoteSchema = z.object({
  projectId: idField,
  taxRate: decimalField,
  subtotal: decimalField,
  tax: decimalField,
  total: decimalField,
  stale: z.boolean(),
  sentAt: timeField.optional(),
  acceptedAt: timeField.optional(),
});

export type WorkingType = z.infer<typeof workingTypeSchema>;
export type QuoteLine = z.infer<typeof quoteLineSchema>;
export type Quote = z.infer<typeof quoteSchema>;
