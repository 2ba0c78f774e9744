import { TOLERANCE } from '@/constants/limits';
import { boxesMeet, middleOf } from '@/lib/geometry/box';
import { distanceTo, encloses, narrowest } from '@/lib/geometry/contact';
import { best } from '@/lib/geometry/loop';
import { minus, plus, rotate, toRadians, type Point } from '@/lib/geometry/point';
import type { Placement } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import type { CalibratedSlab, SlabPhoto } from '@/lib/model/slab';

import { moveStone, type Stone } from './slab-stones';

/** A stone where it lies, in millimetres from the slab's lower left corner. */
export type LaidStone = Stone & { placement: Placement; trouble?: string };

/** A placement turns a stone about the middle of its box, anticlockwise, and puts that middle here. */
export const pivotOf = ({ slabX, slabY }: Placement): Point => ({ x: slabX, y: slabY });

export const placementOf = ({ piece, key }: Stone): Placement | undefined => piece.placements[key];

export const slabName = ({ slabPhotos }: Project, { id }: SlabPhoto): string =>
  `Slab ${slabPhotos.findIndex((slab) => slab.id === id) + 1}`;

function lay(stone: Stone, placement: Placement): LaidStone {
  const [middle, turn] = [middleOf(stone.box), toRadians(placement.rotationDeg)];
  return {
    ...moveStone(stone, (point) => plus(rotate(minus(point, middle), turn), pivotOf(placement))),
    placement,
  };
}

const leaves = ({ box }: Stone, slab: CalibratedSlab): boolean =>
  Math.max(-box.minX, -box.minY, box.maxX - slab.widthMm, box.maxY - slab.heightMm) > TOLERANCE.touchMm;

/** Stones that only touch count too, since the saw needs room between them. */
const overlap = (a: Stone, b: Stone): boolean =>
  boxesMeet(a.box, b.box, TOLERANCE.touchMm) &&
  (narrowest(a.edges, b.edges, TOLERANCE.touchMm) !== undefined ||
    encloses(a.edges, b.edges[0].from) ||
    encloses(b.edges, a.edges[0].from));

/** The stones on one slab, each with what is wrong with its place. `moving` stands in for one stored placement. */
export function layoutOf(
  stones: readonly Stone[],
  slab: CalibratedSlab,
  moving?: { number: string; placement: Placement },
): LaidStone[] {
  const laid = stones.flatMap((stone) => {
    const placement = moving?.number === stone.number ? moving.placement : placementOf(stone);
    return placement?.slabPhotoId === slab.id ? [lay(stone, placement)] : [];
  });
  return laid.map((stone) => {
    if (leaves(stone, slab)) return { ...stone, trouble: `${stone.number} leaves the slab.` };
    const other = laid.find((each) => each !== stone && overlap(stone, each));
    return other ? { ...stone, trouble: `${stone.number} overlaps ${other.number}.` } : stone;
  });
}

export const troublesOf = (layout: readonly LaidStone[]): string =>
  layout.flatMap(({ trouble }) => trouble ?? []).join(' ');

/** The stone under a point or within `reachMm` of it. Of several, the preferred one, else the one whose edge is nearest. */
export function stoneAt(
  layout: readonly LaidStone[],
  point: Point,
  reachMm: number,
  preferred?: string,
): LaidStone | undefined {
  const away = ({ edges }: Stone): number => Math.min(...edges.map((edge) => distanceTo(edge, point)));
  const under = layout.filter(({ edges }) => encloses(edges, point));
  const near = under.length > 0 ? under : layout.filter((stone) => away(stone) <= reachMm);
  return near.find(({ number }) => number === preferred) ?? best(near, (stone) => -away(stone));
}
