import { z } from 'zod';

import { idField } from './fields';

/** Each is inherited unless given: by a piece from its project, by a splash from its piece. */
export const ownStoneSchema = z.object({
  material: z.string().optional(),
  thicknessMm: z.number().optional(),
});

/** Extra work, by the names of manual working types. */
export const extrasField = z.array(z.string()).optional();

/** Its distance came from a finger or a starting place, and has not been entered or confirmed since. */
export const unplacedField = z.boolean().optional();

export const cutoutKindField = z.enum(['sink', 'undermount', 'hob', 'hole']);

/** A distance along a side as measured, from its first corner or from its last. */
const alongSchema = z.object({ alongMm: z.number(), fromEnd: z.boolean() });

export const SOCKET_NUMBERS = ['alongMm', 'aboveMm', 'widthMm', 'heightMm'] as const;

/** Placed by its centre line, and by the height of its lower edge above the top. */
const socketSchema = alongSchema.extend({
  id: idField,
  aboveMm: z.number(),
  widthMm: z.number(),
  heightMm: z.number(),
  /** The figures that it started with, and that nobody has entered or confirmed. */
  guessed: z.array(z.enum(SOCKET_NUMBERS)).optional(),
});

const splashSchema = ownStoneSchema.extend({
  /** Where it stops short of the side's first corner, and of its last. */
  start: alongSchema.optional(),
  end: alongSchema.optional(),
  joints: z.array(alongSchema.extend({ id: idField, unplaced: unplacedField })),
  sockets: z.array(socketSchema),
});

/** What is done along one side. */
export const sideWorkSchema = z.object({
  edge: z.enum(['plain', 'polished', 'mitre45', 'backsplash']),
  /** Of a polished side. */
  profile: z.string().optional(),
  /** Of a mitred side: from the top face to the lower edge of its apron. */
  dropMm: z.number().optional(),
  backsplashHeightMm: z.number().optional(),
  splash: splashSchema.optional(),
  /** Outward for an overhang, negative for a fitting gap. */
  allowanceMm: z.number().optional(),
  extras: extrasField,
});

export type OwnStone = z.infer<typeof ownStoneSchema>;
export type Along = z.infer<typeof alongSchema>;
export type Socket = z.infer<typeof socketSchema>;
export type SocketNumber = (typeof SOCKET_NUMBERS)[number];
export type Splash = z.infer<typeof splashSchema>;
export type Joint = Splash['joints'][number];
export type SideWork = z.infer<typeof sideWorkSchema>;
