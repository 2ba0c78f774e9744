import { TOLERANCE } from '@/constants/limits';
import { boxesMeet, heightOf, middleOf, widthOf } from '@/lib/geometry/box';
import { distanceTo, encloses, narrowest } from '@/lib/geometry/contact';
import { best } from '@/lib/geometry/loop';
import { minus, plus, rotate, toRadians, type Point } from '@/lib/geometry/point';
import type { Placement } from '@/lib/model/piece';
import type { CalibratedSlab, SlabPhoto } from '@/lib/model/slab';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { movePart, type Part } from '@/lib/parts/part';
import { sameStone, writeStone, type Stone } from '@/lib/parts/stone';

/** A part where it lies, in millimetres from the slab's lower left corner. */
export type LaidPart = Part & { placement: Placement; trouble?: string };

/** A placement turns a part about the middle of its box, anticlockwise, and puts that middle here. */
export const pivotOf = ({ slabX, slabY }: Placement): Point => ({ x: slabX, y: slabY });

/** A splash or an apron lies the right way up however its piece is turned. */
const turnedDeg = ({ piece, role }: Part): number => (role === 'top' ? 90 * (piece.quarterTurns ?? 0) : 0);
const withinTurn = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** A part keeps its place when its piece is turned. Mirrored, it is another shape face up, and has none. */
export function placementOf(part: Part): Placement | undefined {
  const stored = part.piece.placements[part.key];
  if (!stored || !stored.mirrored !== !part.piece.mirrored) return undefined;
  return { ...stored, rotationDeg: withinTurn(stored.rotationDeg + turnedDeg(part)) };
}

/** What to store so that `placementOf` gives this placement. */
export const storedPlacement = (part: Part, placement: Placement): Placement => ({
  ...placement,
  rotationDeg: withinTurn(placement.rotationDeg - turnedDeg(part)),
  mirrored: part.piece.mirrored,
});

export const slabName = ({ number }: SlabPhoto): string => `Slab ${number}`;

/** A slab that was laid before the job named a material takes that of a part on it. */
export function slabStone({ stone }: SlabPhoto, laid: readonly Part[]): Stone | undefined {
  if (stone?.material) return stone;
  return laid.find((part) => part.stone.thicknessMm === stone?.thicknessMm)?.stone ?? stone;
}

/** The parts that a change to a piece has left without the place that they had, or that they were cut from. */
export function displacedParts(before: CutPiece, after: CutPiece): Part[] {
  const [was, now] = [before, after].map(
    ({ parts }) => new Map(parts.map((part) => [part.key, placementOf(part)])),
  );
  const lostPlace = before.parts.some(
    ({ key }) => was.get(key) && !now.get(key) && key in after.piece.placements,
  );
  return lostPlace ? after.parts.filter(({ key }) => !now.get(key) && (was.get(key) || !was.has(key))) : [];
}

function lay(part: Part, placement: Placement): LaidPart {
  const [middle, turn] = [middleOf(part.box), toRadians(placement.rotationDeg)];
  return {
    ...movePart(part, (point) => plus(rotate(minus(point, middle), turn), pivotOf(placement))),
    placement,
  };
}

const leaves = ({ box }: Part, slab: CalibratedSlab): boolean =>
  Math.max(-box.minX, -box.minY, box.maxX - slab.widthMm, box.maxY - slab.heightMm) > TOLERANCE.touchMm;

/** Parts that only touch count too, since the saw needs room between them. */
const overlap = (a: Part, b: Part): boolean =>
  boxesMeet(a.box, b.box, TOLERANCE.touchMm) &&
  (narrowest(a.edges, b.edges, TOLERANCE.touchMm) !== undefined ||
    encloses(a.edges, b.edges[0].from) ||
    encloses(b.edges, a.edges[0].from));

/** The parts on one slab, each with what is wrong with its place. `moving` stands in for one stored placement. */
export function layoutOf(
  parts: readonly Part[],
  slab: CalibratedSlab,
  moving?: { number: string; placement: Placement },
): LaidPart[] {
  const laid = parts.flatMap((part) => {
    const placement = moving?.number === part.number ? moving.placement : placementOf(part);
    return placement?.slabPhotoId === slab.id ? [lay(part, placement)] : [];
  });
  const stone = slabStone(slab, laid);
  const overlapping = laid.filter((part) => laid.some((each) => each !== part && overlap(part, each)));
  const overlaps = `Overlapping: ${overlapping.map(({ number }) => number).join(', ')}.`;
  return laid.map((part) => {
    if (stone && !sameStone(part.stone, stone))
      return { ...part, trouble: `${part.number} is ${writeStone(part.stone)}, not ${writeStone(stone)}.` };
    if (leaves(part, slab)) return { ...part, trouble: `${part.number} leaves the slab.` };
    return overlapping.includes(part) ? { ...part, trouble: overlaps } : part;
  });
}

export const troublesOf = (layout: readonly LaidPart[]): string =>
  [...new Set(layout.flatMap(({ trouble }) => trouble ?? []))].join(' ');

const CLEARANCE_MM = 20;

/** Where a part is first laid: in the middle, or if that is taken, in the lowest place that is free. */
export function firstPlacement(part: Part, slab: CalibratedSlab, layout: readonly LaidPart[]): Placement {
  const at = (slabX: number, slabY: number): Placement => ({
    slabPhotoId: slab.id,
    slabX,
    slabY,
    rotationDeg: 0,
  });
  const past = (edge: 'maxX' | 'maxY', sizeMm: number): number[] =>
    [...new Set([0, ...layout.map(({ box }) => box[edge])])]
      .sort((a, b) => a - b)
      .map((mm) => Math.round(mm + CLEARANCE_MM + sizeMm / 2));
  const isFree = (placement: Placement): boolean => {
    const laid = lay(part, placement);
    return !leaves(laid, slab) && !layout.some(({ box }) => boxesMeet(box, laid.box, CLEARANCE_MM / 2));
  };
  const [middle, across] = [at(slab.widthMm / 2, slab.heightMm / 2), past('maxX', widthOf(part.box))];
  const others = past('maxY', heightOf(part.box)).flatMap((y) => across.map((x) => at(x, y)));
  return [middle, ...others].find(isFree) ?? middle;
}

/** The part under a point or within `reachMm` of it. Of several, the preferred one, else the one whose edge is nearest. */
export function partAt(
  layout: readonly LaidPart[],
  point: Point,
  reachMm: number,
  preferred?: string,
): LaidPart | undefined {
  const away = ({ edges }: Part): number => Math.min(...edges.map((edge) => distanceTo(edge, point)));
  const under = layout.filter(({ edges }) => encloses(edges, point));
  const near = under.length > 0 ? under : layout.filter((part) => away(part) <= reachMm);
  return near.find(({ number }) => number === preferred) ?? best(near, (part) => -away(part));
}
