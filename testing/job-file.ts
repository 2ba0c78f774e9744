import { z } from 'zod';

import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import { workingTypeSchema } from '@/lib/model/quote';
import { cutoutKindField, ownStoneSchema, sideWorkSchema } from '@/lib/model/work';

const mm = z.number();
const index = z.int();
const pair = z.tuple([mm, mm]);
const decimal = z.union([z.string(), z.number()]).transform(String);
const byIndex = <T extends z.ZodType>(entry: T): z.ZodOptional<z.ZodRecord<z.ZodString, T>> =>
  z.record(z.string().regex(/^\d+$/), entry).optional();
const { appliesTo, unit } = workingTypeSchema.shape;

const splashSchema = z
  .strictObject({
    ...ownStoneSchema.shape,
    fromMm: mm,
    toMm: mm,
    jointsMm: z.array(mm),
    sockets: z.array(z.strictObject({ alongMm: mm, aboveMm: mm, widthMm: mm, heightMm: mm })),
  })
  .partial();

const sideSchema = z
  .strictObject({
    ...sideWorkSchema.pick({ edge: true, profile: true, dropMm: true, extras: true, allowanceMm: true })
      .shape,
    splashMm: mm,
    splash: splashSchema,
    radiusMm: mm,
    bulge: z.enum(['left', 'right']),
    major: z.boolean(),
  })
  .partial();

const measureSchema = z.union([
  z.strictObject({ side: index, mm }),
  z.strictObject({ diagonal: z.tuple([index, index]), mm }),
  z.strictObject({ corner: index, degrees: z.number() }),
  z.strictObject({ corner: index, legsMm: pair, acrossMm: mm }),
  z.strictObject({ notch: index, alongMm: mm, widthMm: mm, depthMm: mm, farDepthMm: mm.optional() }),
]);

const cutoutSchema = z.strictObject({
  kind: cutoutKindField,
  side: index,
  alongMm: mm,
  setbackMm: mm,
  ...z.object({ widthMm: mm, depthMm: mm, radiusMm: mm, diameterMm: mm, oval: z.boolean() }).partial().shape,
});

const pieceSchema = z.strictObject({
  name: z.string(),
  outline: z.array(pair),
  ...ownStoneSchema.shape,
  quantity: z.number().optional(),
  measure: z.array(measureSchema).optional(),
  sides: byIndex(sideSchema),
  corners: byIndex(z.union([z.strictObject({ radiusMm: mm }), z.strictObject({ chamferMm: mm })])),
  cutouts: z.array(cutoutSchema).optional(),
  seams: z.array(z.strictObject({ side: index, alongMm: mm })).optional(),
});

const stairSchema = z.strictObject({
  nosingMm: mm,
  jointMm: mm,
  treadThicknessMm: mm,
  riserThicknessMm: mm,
  steps: z.array(z.strictObject({ widthMm: mm, goingMm: mm, riseMm: mm })),
});

const priceSchema = z.strictObject({
  appliesTo,
  price: decimal,
  ...ownStoneSchema.shape,
  ...z.object({ name: z.string(), unit, profile: z.string(), wastePercent: decimal, slabMm: pair }).partial()
    .shape,
});

const jobSchema = z.strictObject({
  title: z.string(),
  material: z.string().optional(),
  thicknessMm: mm,
  taxPercent: decimal,
  prices: z.partialRecord(appliesTo, decimal),
  priceList: z.array(priceSchema).optional(),
  discountPercent: decimal.optional(),
  minimum: decimal.optional(),
  depositPercent: decimal.optional(),
  alternatives: z.array(z.string()).optional(),
  pieces: z.array(pieceSchema),
  stairs: z.array(stairSchema).optional(),
  /** The right answer, for whoever checks the result. */
  expect: z.unknown().optional(),
});

export type Job = z.infer<typeof jobSchema>;
export type JobPiece = z.infer<typeof pieceSchema>;
export type JobSide = z.infer<typeof sideSchema>;

/** A field that is not known is refused: left out silently, it would give a wrong part or price. */
export function parseJob(json: unknown): Outcome<Job> {
  const parsed = jobSchema.safeParse(json);
  return parsed.success ? accept(parsed.data) : refuse(z.prettifyError(parsed.error));
}
