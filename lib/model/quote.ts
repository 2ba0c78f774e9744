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
  'splashEdge',
  'cutout',
  'undermount',
  'hole',
  'socket',
  'manual',
]);

export const workingTypeSchema = z.object({
  id: idField,
  name: z.string(),
  unit: unitSchema,
  appliesTo: appliesToSchema,
  price: decimalField,
  /** The stone and the edge profile that the price is for. With no material or thickness it is for any. */
  material: z.string().optional(),
  thicknessMm: z.number().optional(),
  profile: z.string().optional(),
  /** An area price either adds waste, or is for a whole slab of this usable length and width. */
  wastePercent: decimalField.optional(),
  slabMm: z.tuple([z.number(), z.number()]).optional(),
});

/** Stored once the user has changed the line or saved the quote. Until then it follows from the drawing. */
export const quoteLineSchema = z.object({
  /** The automatic line of a kind has that kind as its id. */
  id: idField,
  projectId: idField,
  appliesTo: appliesToSchema,
  workingTypeId: idField.optional(),
  /** The project's material when the working type was settled. */
  material: z.string().optional(),
  description: z.string(),
  quantity: decimalField,
  unit: unitSchema,
  /** Absent while the line is unpriced. */
  unitPrice: decimalField.optional(),
  /** That of a price typed on the line. */
  currency: z.string().optional(),
  overridden: z.boolean(),
});

/** A quote as last saved. */
export const quoteSchema = z.object({
  projectId: idField,
  number: z.string(),
  /** 1 until a quote that the client has seen is changed. */
  revision: z.int(),
  savedAt: timeField,
  validUntil: timeField,
  currency: z.string(),
  /** In per cent. */
  taxRate: decimalField,
  subtotal: decimalField,
  tax: decimalField,
  total: decimalField,
  /** What was offered, as one text, to tell whether the lines have changed since. */
  offer: z.string(),
  /** A fingerprint of the drawing that it was saved for. */
  drawing: z.string().optional(),
  stale: z.boolean(),
  sentAt: timeField.optional(),
  acceptedAt: timeField.optional(),
});

export type Unit = z.infer<typeof unitSchema>;
export type AppliesTo = z.infer<typeof appliesToSchema>;
export type WorkingType = z.infer<typeof workingTypeSchema>;
export type QuoteLine = z.infer<typeof quoteLineSchema>;
export type Quote = z.infer<typeof quoteSchema>;
