import { z } from 'zod';

import { clientSchema } from './client';
import { decimalField, idField, timeField } from './fields';
import { letterheadSchema } from './settings';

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

/** A slab's usable length and width. */
const slabSizeSchema = z.tuple([z.number(), z.number()]);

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
  /** An area price either adds waste, or is for a whole slab. */
  wastePercent: decimalField.optional(),
  slabMm: slabSizeSchema.optional(),
});

const lineSchema = z.object({
  id: idField,
  appliesTo: appliesToSchema,
  workingTypeId: idField.optional(),
  description: z.string(),
  quantity: decimalField,
  unit: unitSchema,
  unitPrice: decimalField.optional(),
  overridden: z.boolean(),
  /** The rows of the take-off that it is on, and the quantity that they gave. */
  rows: z.array(z.string()),
  drawn: decimalField.optional(),
});

/** What the user has entered. The other lines follow from the drawing. */
export const quoteLineSchema = lineSchema.extend({
  projectId: idField,
  /**
   * The working type or the quantity of a drawn line; a second price on drawn work; or a line typed whole.
   * A further line with no rows is on all that its type fits.
   */
  role: z.enum(['choice', 'override', 'further', 'manual']),
  /** The rest of the take-off's rows of that kind when it was entered. It never moves to one of them. */
  otherRows: z.array(z.string()),
  /** That of a price typed on the line. */
  currency: z.string().optional(),
});

export const quoteTermsSchema = z.object({
  discountPercent: decimalField.optional(),
  depositPercent: decimalField.optional(),
  /** Other materials to price the job in. */
  alternatives: z.array(z.string()).optional(),
  hideUnitPrices: z.literal(true).optional(),
});

const pricedLineSchema = lineSchema.extend({
  role: z.enum(['drawn', 'further', 'manual']),
  total: decimalField,
  /** Why it adds nothing: no price fits, several do, the price is in another currency, or a part fits no slab. */
  lacks: z.enum(['price', 'choice', 'currency', 'count']).optional(),
  /** An override or a choice that was made on other rows, another quantity or another unit. */
  outOfDate: lineSchema.pick({ description: true, quantity: true, unit: true, overridden: true }).optional(),
  waste: z.object({ area: decimalField, percent: decimalField }).optional(),
  slabMm: slabSizeSchema.optional(),
  /** A part fits no slab, so `drawn` is an area and no count. */
  uncounted: z.literal(true).optional(),
  /** How many of a back splash line's stones are sold by the slab. */
  inSlabs: z.enum(['all', 'some']).optional(),
});

const figuresSchema = z.object({
  currency: z.string(),
  lines: z.array(pricedLineSchema),
  linesTotal: decimalField,
  discount: z.object({ percent: decimalField, amount: decimalField }).optional(),
  minimum: decimalField.optional(),
  /** What brings the job up to the minimum charge. */
  topUp: decimalField.optional(),
  subtotal: decimalField,
  /** In per cent. */
  taxRate: decimalField,
  tax: decimalField,
  total: decimalField,
  deposit: z.object({ percent: decimalField, amount: decimalField, balance: decimalField }).optional(),
  /** One with `flaws`, its unpriced and out-of-date lines, is not printed. */
  alternatives: z.array(
    z.object({ material: z.string(), total: decimalField, flaws: z.array(pricedLineSchema) }),
  ),
  hideUnitPrices: z.literal(true).optional(),
});

/** The words that are printed round the figures. */
const headingSchema = z.object({
  company: letterheadSchema,
  client: clientSchema.pick({ name: true, company: true, phone: true, email: true }),
  title: z.string(),
  siteAddress: z.string().optional(),
  pieceNames: z.record(idField, z.string()),
});

/** A quote as last saved: all that it prints, and what it is priced from until the user updates it. */
export const quoteSchema = figuresSchema.extend({
  projectId: idField,
  number: z.string(),
  /** Rises when a quote that has been fixed is changed. */
  revision: z.int(),
  savedAt: timeField,
  validUntil: timeField,
  /** Absent if it was saved before headings were kept. `savedHeading` then stands in for it. */
  heading: headingSchema.optional(),
  /** The working types that it used, and which of them fitted each row of the take-off best. */
  prices: z.array(workingTypeSchema),
  rowTypes: z.record(z.string(), z.array(idField)),
  /** Fingerprints: of all that it prints, of the user's lines and terms, and of the drawing. */
  offer: z.string(),
  entries: z.string(),
  drawing: z.string().optional(),
  stale: z.boolean(),
  /** The user has asked for today's prices, and not yet saved them. */
  repricing: z.literal(true).optional(),
  /** When this revision first left the phone, or was accepted. */
  fixedAt: timeField.optional(),
  sentAt: timeField.optional(),
  acceptedAt: timeField.optional(),
});

export type Unit = z.infer<typeof unitSchema>;
export type AppliesTo = z.infer<typeof appliesToSchema>;
export type SlabSize = z.infer<typeof slabSizeSchema>;
export type WorkingType = z.infer<typeof workingTypeSchema>;
export type QuoteLine = z.infer<typeof quoteLineSchema>;
export type QuoteTerms = z.infer<typeof quoteTermsSchema>;
export type PricedLine = z.infer<typeof pricedLineSchema>;
export type Figures = z.infer<typeof figuresSchema>;
export type Alternative = Figures['alternatives'][number];
export type Heading = z.infer<typeof headingSchema>;
export type Quote = z.infer<typeof quoteSchema>;

export const figuresOf = (quote: Figures): Figures => figuresSchema.parse(quote);
