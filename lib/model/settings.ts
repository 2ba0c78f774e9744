import { z } from 'zod';

import { decimalField, timeField } from './fields';
import { pieceSchema } from './piece';

/** What the shop can cut and carry. 0 turns a rule off. */
const shopRulesSchema = z.object({
  /** The least stone beside a sink or hob, and anywhere else. */
  besideCutoutMm: z.number().default(50),
  narrowMm: z.number().default(20),
  insideRadiusMm: z.number().default(5),
  seamToCutoutMm: z.number().default(150),
  slabLengthMm: z.number().default(3200),
  slabWidthMm: z.number().default(1600),
  heavyKg: z.number().default(200),
  smallMm: z.number().default(300),
});

/** What a quote prints of the company. */
export const letterheadSchema = z.object({
  companyName: z.string(),
  companyAddress: z.string(),
  companyPhone: z.string(),
  taxNumber: z.string(),
  terms: z.string(),
  /** A PNG in the file store. */
  logo: z.object({ uri: z.string(), widthPx: z.number(), heightPx: z.number() }).optional(),
});

export const settingsSchema = letterheadSchema.extend({
  /** What is printed on saved quotes that have no heading of their own. */
  formerLetterhead: letterheadSchema.optional(),
  productionEmail: z.string(),
  /** An ISO 4217 code. */
  currency: z.string(),
  /** In per cent. */
  defaultTaxRate: decimalField,
  minimumCharge: decimalField.optional(),
  quoteValidDays: z.int(),
  /** Tells this phone's quote numbers from another's. */
  quotePrefix: z.string().optional(),
  backedUpAt: timeField.optional(),
  shopRules: shopRulesSchema.prefault({}),
  laserDeviceId: z.string().optional(),
  laserDeviceName: z.string().optional(),
  /** What the next splash, allowance, radius or chamfer starts from. */
  lastUsed: z.object({
    splashMm: z.number(),
    overhangMm: z.number(),
    fittingGapMm: z.number(),
    radiusMm: z.number(),
    chamferMm: z.number(),
    /** The latest cut-outs that were sized, to be offered again. */
    cutouts: z
      .array(
        pieceSchema.shape.cutouts.element.pick({
          id: true,
          kind: true,
          oval: true,
          widthMm: true,
          depthMm: true,
          radiusMm: true,
        }),
      )
      .optional(),
  }),
});

export type ShopRules = z.infer<typeof shopRulesSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const FRESH_SETTINGS: Settings = {
  companyName: '',
  companyAddress: '',
  companyPhone: '',
  taxNumber: '',
  terms: '',
  productionEmail: '',
  currency: 'EUR',
  defaultTaxRate: '0',
  quoteValidDays: 30,
  shopRules: shopRulesSchema.parse({}),
  lastUsed: { splashMm: 100, overhangMm: 20, fittingGapMm: 3, radiusMm: 10, chamferMm: 20 },
};
