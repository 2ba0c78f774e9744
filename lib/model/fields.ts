import { z } from 'zod';

export const idField = z.string().min(1);
export const timeField = z.iso.datetime();
/** Money, rates and quantities are decimal text, so that no binary rounding enters a price. */
export const decimalField = z.string().regex(/^-?\d+(\.\d+)?$/);
export const pointField = z.object({ x: z.number(), y: z.number() });
export const sourceField = z.enum(['manual', 'laser']);

export type Source = z.infer<typeof sourceField>;
export type NewId = () => string;
