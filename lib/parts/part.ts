import type { CutEdge, PlacedCutout, SolvedSide } from '@/lib/drawing/shapes';
import { boxOf, type Box } from '@/lib/geometry/box';
import { signedArea, sum } from '@/lib/geometry/loop';
import type { Point } from '@/lib/geometry/point';
import { moveSpan, type Span } from '@/lib/geometry/span';
import type { Cutout, Piece } from '@/lib/model/piece';
import type { Unit } from '@/lib/model/quote';

import { stoneKey, type Stone } from './stone';

const ARC_STEPS = 64;
const KG_PER_MM3 = 2700 / 1e9;

/** A sink, hob or hole in a top, or a socket in a splash. A socket's height is its `depthMm`. */
export type PartCutout = Pick<PlacedCutout, 'name' | 'centre' | 'loop'> & {
  cutout: Pick<Cutout, 'id' | 'widthMm' | 'depthMm' | 'radiusMm' | 'oval'> & {
    kind: Cutout['kind'] | 'socket';
  };
};

/** Extra work, where it is done ("A", "Sink"; nothing for the whole piece), and what it counts for in each unit. */
export type Extra = { name: string; place?: string; amounts: Record<Unit, number> };

/** One thing that the saw cuts. */
export type Part = {
  /** Names the part within its piece, through resizing. Its place on a slab is stored under this. */
  key: string;
  /** P01… through the job; S01… for splashes. */
  number: string;
  /** "Worktop", "Worktop splash A", "Island leg B". */
  name: string;
  role: 'top' | 'apron' | 'splash';
  piece: Piece;
  /** From 1 to the piece's quantity. */
  copy: number;
  stone: Stone;
  /** The side that a splash or an apron belongs to, and its run in the piece's plan with the top on its left. */
  side?: SolvedSide;
  run?: Span;
  /**
   * Face up and anticlockwise. A top lies as drawn. A splash is seen from the room and an apron from outside,
   * each the right way up with its lower left corner at the origin.
   */
  edges: CutEdge[];
  cutouts: PartCutout[];
  box: Box;
  /** With each arc as 64 chords, and nothing off for cut-outs. */
  areaMm2: number;
  extras: Extra[];
  /** For the shop, never for the client. */
  remarks: string[];
};

/** A part as one step makes it, before its piece copies it, numbers it and puts its own name first. */
export type PartShape = Omit<Part, 'number' | 'piece' | 'copy'>;

/** A bare part with these edges. */
export function outlined(edges: CutEdge[]): Omit<PartShape, 'key' | 'name' | 'role' | 'stone'> {
  const areaMm2 = signedArea(edges, ARC_STEPS);
  return { edges, box: boxOf(edges), areaMm2, cutouts: [], extras: [], remarks: [] };
}

export const weightKg = ({ areaMm2, cutouts, stone }: Part): number =>
  (areaMm2 - sum(cutouts, ({ loop }) => signedArea(loop))) * stone.thicknessMm * KG_PER_MM3;

/** The move must be a shift or a turn. */
export function movePart(part: Part, move: (point: Point) => Point): Part {
  const moved = (loop: CutEdge[]): CutEdge[] => loop.map((edge) => moveSpan(edge, move));
  const edges = moved(part.edges);
  const cutouts = part.cutouts.map((each) => ({
    ...each,
    centre: move(each.centre),
    loop: moved(each.loop),
  }));
  return { ...part, edges, cutouts, box: boxOf(edges) };
}

/** In the order in which the stones first occur. */
export function byStone(parts: readonly Part[]): { stone: Stone; parts: Part[] }[] {
  const groups = new Map<string, { stone: Stone; parts: Part[] }>();
  for (const part of parts) {
    const key = stoneKey(part.stone);
    const group = groups.get(key) ?? { stone: part.stone, parts: [] };
    group.parts.push(part);
    groups.set(key, group);
  }
  return [...groups.values()];
}
