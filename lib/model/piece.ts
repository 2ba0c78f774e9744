import { z } from 'zod';

import { idField, pointField, sourceField } from './fields';
import { cutoutKindField, extrasField, ownStoneSchema, sideWorkSchema, unplacedField } from './work';

const cornerAngleSchema = z.union([
  z.object({ degrees: z.number() }),
  /** A leg along each side and the distance across; `reflex` for an inside corner. */
  z.object({ legsMm: z.tuple([z.number(), z.number()]), acrossMm: z.number(), reflex: z.boolean() }),
]);

const treatmentSchema = z.object({ kind: z.enum(['radius', 'chamfer']), sizeMm: z.number() });

/** A side, and the corner at which it starts: a corner goes by the id of that side. */
const segmentSchema = z.object({
  id: idField,
  pieceId: idField,
  order: z.int(),
  /** As drawn, in millimetres with y up. Measurements move the solved outline, not these. */
  x1: z.number(),
  y1: z.number(),
  x2: z.number(),
  y2: z.number(),
  /** Corner to corner; for an arc, its chord. Absent while the side is derived. */
  measuredMm: z.number().optional(),
  /** Of a front between two inside corners, as in a U: from its middle to the side behind it. */
  runDepthMm: z.number().optional(),
  source: sourceField,
  curved: z.boolean(),
  /** Which side of the direction of travel an arc lies on. */
  bulge: z.enum(['left', 'right']).optional(),
  /** An arc is shaped by one of: a typed radius (with `major`), a typed rise, or the sweep it was drawn with. */
  radiusMm: z.number().optional(),
  major: z.boolean().optional(),
  riseMm: z.number().optional(),
  sweepDeg: z.number().optional(),
  ...sideWorkSchema.shape,
  cornerAngle: cornerAngleSchema.optional(),
  /** The angle at which the corner is known to be meant: accepted by the user, typed as a direction, or measured once. */
  cornerConfirmedDeg: z.number().optional(),
  /** Its square or typed angle, once a redrawing or a copy has taken in what the measurements did to it. */
  cornerDrawnDeg: z.number().optional(),
  /** Drawn by a tap, which may have snapped a corner square by chance. */
  tapped: z.boolean().optional(),
  cornerTreatment: treatmentSchema.optional(),
});

const diagonalSchema = z.object({
  id: idField,
  cornerIds: z.tuple([idField, idField]),
  measuredMm: z.number(),
  source: sourceField,
});

/** A place along a side as measured, counted from its first corner or from its last. */
const stationSchema = z.object({
  sideId: idField,
  alongMm: z.number(),
  fromEnd: z.boolean(),
  /** When it counts from where another side meets its own: a notch's cheek, or the side beyond a split. */
  datumId: idField.optional(),
  /** Once its arc has been split: the last part. Distances still run along the chord of the whole. */
  lastSideId: idField.optional(),
});

const cutoutSchema = stationSchema.extend({
  id: idField,
  kind: cutoutKindField,
  /** From the side to the near edge; for a hole, to its centre. */
  setbackMm: z.number(),
  /** Along the side. A hole's diameter is both its width and its depth. */
  widthMm: z.number(),
  depthMm: z.number(),
  radiusMm: z.number(),
  /** A sink shaped as an ellipse of its width and depth. */
  oval: z.boolean().optional(),
  extras: extrasField,
  /** False until both sizes are entered, or confirmed. */
  sized: z.boolean(),
  /** The figures that were entered, and did not come from a starting size or a drag. */
  typed: z.array(z.enum(['alongMm', 'setbackMm', 'widthMm', 'depthMm', 'radiusMm'])).optional(),
  unplaced: unplacedField,
  /** The cut-out that a tap hole moves with. */
  tiedToId: idField.optional(),
});

const seamSchema = stationSchema.extend({ id: idField, unplaced: unplacedField });

/** An edge that a notch adds, and the corner at which it starts. It holds only what differs from its side. */
const notchEdgeSchema = sideWorkSchema
  .omit({ splash: true })
  .partial()
  .extend({ id: idField, cornerTreatment: treatmentSchema.optional() });

const notchSizeField = z.enum(['alongMm', 'widthMm', 'depthMm', 'beforeMm', 'afterMm']);

const anyNotchSchema = z.object({
  id: idField,
  /** For a corner notch, its corner. */
  sideId: idField,
  /** The sizes that were never typed or confirmed. */
  guessed: z.array(notchSizeField),
});

const sideNotchSchema = anyNotchSchema.extend({
  kind: z.enum(['notch', 'bump-out']),
  /** From the side's first corner, or from its last, to the near cheek. */
  alongMm: z.number(),
  fromEnd: z.boolean(),
  widthMm: z.number(),
  /** At the near cheek, and at the far one unless that has its own. */
  depthMm: z.number(),
  farDepthMm: z.number().optional(),
  /** In the drawn direction: cheek, back, cheek, and the stretch of the side that follows. */
  edges: z.array(notchEdgeSchema).length(4),
});

const cornerNotchSchema = anyNotchSchema.extend({
  kind: z.literal('corner'),
  /** Off the side that ends at the corner, and off the one that starts there. */
  beforeMm: z.number(),
  afterMm: z.number(),
  edges: z.array(notchEdgeSchema).length(2),
});

/** A length along a side from one notch to another, in the drawn direction. Where none is named, it runs to the corner. */
const stretchSchema = z.object({
  sideId: idField,
  fromId: idField.optional(),
  toId: idField.optional(),
  measuredMm: z.number(),
  source: sourceField,
});

const placementSchema = z.object({
  slabPhotoId: idField,
  slabX: z.number(),
  slabY: z.number(),
  /** As if the piece had never been turned in the editor. */
  rotationDeg: z.number(),
  /** Whether the piece was mirrored when the part was laid. */
  mirrored: z.boolean().optional(),
});

/** What is said of a piece besides its drawing. Undo leaves it alone, and a change to it is no drawing change. */
const descriptionSchema = z.object({
  name: z.string(),
  note: z.string().optional(),
  /** Where each part lies on a slab, by its key. */
  placements: z.record(z.string(), placementSchema),
});

export const pieceSchema = descriptionSchema.extend({
  id: idField,
  projectId: idField,
  ...ownStoneSchema.shape,
  /** How many are cut; one if absent. */
  quantity: z.int().optional(),
  extras: extrasField,
  /** Whether the outline was drawn closed. Measurements may still leave a gap. */
  closed: z.boolean(),
  /** A regular polygon, edited by its number of sides and one length. */
  regular: z.boolean().optional(),
  /** What Mirror and Turn have done to the drawn outline, so that places on a slab can follow. Turns are clockwise. */
  mirrored: z.boolean().optional(),
  quarterTurns: z.int().optional(),
  segments: z.array(segmentSchema),
  diagonals: z.array(diagonalSchema),
  /** The gap that freed corners were closing when the user confirmed them: along the first side, and into the stone. */
  confirmedGap: pointField.optional(),
  notches: z.array(z.discriminatedUnion('kind', [sideNotchSchema, cornerNotchSchema])),
  stretches: z.array(stretchSchema),
  /** Set by a migration that cannot be sure of having kept the shape. It is a doubt. */
  mayHaveChanged: z.boolean().optional(),
  /** A spare tape pull that the outline is held against. It changes no shape. */
  checkMeasure: diagonalSchema.pick({ cornerIds: true, measuredMm: true, source: true }).optional(),
  cutouts: z.array(cutoutSchema),
  seams: z.array(seamSchema),
});

export type EdgeKind = Segment['edge'];
export type CornerAngle = z.infer<typeof cornerAngleSchema>;
export type Treatment = z.infer<typeof treatmentSchema>;
export type Segment = z.infer<typeof segmentSchema>;
export type Diagonal = z.infer<typeof diagonalSchema>;
export type Station = z.infer<typeof stationSchema>;
export type Cutout = z.infer<typeof cutoutSchema>;
export type Seam = z.infer<typeof seamSchema>;
export type SideNotch = z.infer<typeof sideNotchSchema>;
export type CornerNotch = z.infer<typeof cornerNotchSchema>;
export type Notch = SideNotch | CornerNotch;
export type NotchEdge = z.infer<typeof notchEdgeSchema>;
export type NotchSize = z.infer<typeof notchSizeField>;
export type Stretch = z.infer<typeof stretchSchema>;
export type StretchEnds = Pick<Stretch, 'sideId' | 'fromId' | 'toId'>;
export type Placement = z.infer<typeof placementSchema>;
export type Piece = z.infer<typeof pieceSchema>;

/** What counts against the limits on sides. */
export const edgeCount = ({ segments, notches }: Piece): number =>
  notches.reduce((count, { edges }) => count + edges.length, segments.length);

type Description = z.infer<typeof descriptionSchema>;

const fieldsOf = (piece: Piece, described: boolean): object =>
  Object.fromEntries(Object.entries(piece).filter(([key]) => key in descriptionSchema.shape === described));

export const descriptionOf = (piece: Piece): Description => fieldsOf(piece, true) as Description;
export const drawingOf = (piece: Piece): Omit<Piece, keyof Description> => fieldsOf(piece, false) as Piece;
