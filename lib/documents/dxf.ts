import { blockage, type Drawing } from '@/lib/parts/cut-list';
import { moveStone, stonesOf, type Stone } from '@/lib/slab/slab-stones';
import { shelve } from '@/lib/figure/sheet/shelves';
import { heightOf, widthOf } from '@/lib/geometry/box';
import { sum } from '@/lib/geometry/loop';
import { plus } from '@/lib/geometry/point';
import type { EdgeKind } from '@/lib/model/piece';
import { unaccented } from '@/lib/units/letters';

import { writeDxf, type DxfLayer } from './dxf-writer';

export const SPLASH_LAYER = 'BACKSPLASH';

const EDGE_COLOURS: Partial<Record<EdgeKind, number>> = { mitre45: 1, polished: 3 };
const [PART_COLOUR, SPLASH_COLOUR] = [7, 5];
const GAP_MM = 100;
const LONGEST_NAME = 30;

/** `P01_WORKTOP`. The number keeps layers apart, however little of the name survives in ASCII. */
export const layerName = (number: string, pieceName: string): string =>
  unaccented(`${number} ${pieceName}`)
    .toUpperCase()
    .replace(/[^A-Z0-9-]+/g, '_')
    .slice(0, LONGEST_NAME)
    .replace(/_$/, '');

const spansOf = ({ edges, openings }: Stone): DxfLayer['spans'] => [
  ...edges.map((edge) => ({ ...edge, colour: EDGE_COLOURS[edge.finish] })),
  ...openings.flat(),
];

/** A layer for each part, and one for all the back splashes. */
export function stoneLayers(stones: readonly Stone[]): DxfLayer[] {
  const layers = stones
    .filter(({ kind }) => kind === 'part')
    .map((part) => ({
      name: layerName(part.number, part.piece.name),
      colour: PART_COLOUR,
      spans: spansOf(part),
    }));
  const splashes = stones.filter(({ kind }) => kind === 'splash').flatMap(spansOf);
  return splashes.length > 0
    ? [...layers, { name: SPLASH_LAYER, colour: SPLASH_COLOUR, spans: splashes }]
    : layers;
}

/** Nothing goes to production from a drawing with a fault. */
export function requireSound(drawing: Drawing): void {
  const reason = blockage(drawing);
  if (reason) throw new Error(reason);
}

/** In reading order, each with its lower left corner on a whole millimetre. */
function laidApart(stones: readonly Stone[]): Stone[] {
  const sizes = stones.map(({ box }) => ({
    width: Math.ceil(widthOf(box)),
    height: Math.ceil(heightOf(box)),
  }));
  const area = sum(sizes, ({ width, height }) => (width + GAP_MM) * (height + GAP_MM));
  const { corners, height } = shelve(sizes, GAP_MM, Math.sqrt(2 * area));
  return stones.map((stone, index) => {
    const { x, y } = corners[index];
    const shift = { x: x - stone.box.minX, y: height - y - sizes[index].height - stone.box.minY };
    return moveStone(stone, (point) => plus(point, shift));
  });
}

/** Throws, naming the pieces, if any is at fault. */
export function jobDxf(drawing: Drawing): string {
  requireSound(drawing);
  return writeDxf(stoneLayers(laidApart(stonesOf(drawing))));
}
