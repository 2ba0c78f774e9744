import { z } from 'zod';

import { decimalField } from './fields';

export const settingsSchema = z.object({
  companyName: z.string(),
  companyAddress: z.string(),
  companyPhone: z.string(),
  taxNumber: z.string(),
  terms: z.string(),
  productionEmail: z.string(),
  /** An ISO 4217 code. */
  currency: z.string(),
  /** In per cent. */
  defaultTaxRate: decimalField,
  quoteValidDays: z.int(),
  laserDeviceId: z.string().optional(),
  laserDeviceName: z.string().optional(),
  /** What the next splash, allowance, radius or chamfer starts from. */
  lastUsed: z.object({
    splashMm: z.number(),
    overhangMm: z.number(),
    fittingGapMm: z.number(),
    radiusMm: z.number(),
    chamferMm: z.number(),
  }),
});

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
  lastUsed: { splashMm: 100, overhangMm: 20, fittingGapMm: 3, radiusMm: 10, chamferMm: 20 },
};
