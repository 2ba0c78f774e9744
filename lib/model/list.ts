import { z } from 'zod';

import { extrasField, ownStoneSchema } from './work';

/** A rectangle's sides A to D. */
export const RECTANGLE_SIDES = ['Back', 'Right', 'Front', 'Left'] as const;

const finishesSchema = z.object({
  polished: z.array(z.enum(RECTANGLE_SIDES)),
  profile: z.string().optional(),
  /** Along the front. */
  extras: extrasField,
});

/** `laser` names the figures that a meter gave. A figure of 0 has yet to be entered. */
const rowSchema = z.object({ widthMm: z.number(), laser: z.array(z.string()).optional() });

/** Rows stay here until they are added to the project as pieces. What they shared stays for the next ones. */
export const listsSchema = z.object({
  stair: z.object({
    treadThicknessMm: z.number(),
    riserThicknessMm: z.number(),
    nosingMm: z.number(),
    jointMm: z.number(),
    treads: finishesSchema.optional(),
    riserOnLastTread: z.boolean().optional(),
    rows: z.array(rowSchema.extend({ goingMm: z.number(), riseMm: z.number() })),
  }),
  rectangles: z.object({
    name: z.string(),
    ...ownStoneSchema.shape,
    ...finishesSchema.shape,
    rows: z.array(rowSchema.extend({ lengthMm: z.number(), quantity: z.int() })),
  }),
});

export type Finishes = z.infer<typeof finishesSchema>;
export type Lists = z.infer<typeof listsSchema>;
export type ListKind = keyof Lists;
export type Stair = Lists['stair'];
