import { layOutInRows } from '@/lib/figure/sheet/rows';
import { heightOf, widthOf } from '@/lib/geometry/box';
import { sum } from '@/lib/geometry/loop';
import { plus } from '@/lib/geometry/point';
import type { EdgeKind } from '@/lib/model/piece';
import { blockage, partsOf, type Drawing } from '@/lib/parts/cut-list';
import { byStone, movePart, type Part } from '@/lib/parts/part';
import type { Stone } from '@/lib/parts/stone';
import { unaccented } from '@/lib/units/letters';

import { writeDxf, type DxfLayer } from './dxf-writer';

export const SPLASH_LAYER = 'BACKSPLASH';

const EDGE_COLOURS: Partial<Record<EdgeKind, number>> = { mitre45: 1, polished: 3 };
const [PART_COLOUR, SPLASH_COLOUR] = [7, 5];
const GAP_MM = 100;
const LONGEST_NAME = 30;

/** `P01_WORKTOP`. The number keeps layers apart, however little of the name survives in ASCII. */
export function layerName({ number, name }: Pick<Part, 'number' | 'name'>): string {
  const whole = unaccented(`${number} ${name}`)
    .toUpperCase()
    .replace(/[^A-Z0-9-]+/g, '_')
    .replace(/_$/, '');
  if (whole.length <= LONGEST_NAME) return whole;
  // Names that are alike differ in their endings, as "… tread 12" does, so the middle goes.
  const ending = /_.{1,11}$/.exec(whole)?.[0] ?? whole.slice(-6);
  return whole.slice(0, LONGEST_NAME - ending.length).replace(/_$/, '') + ending;
}

const spansOf = ({ edges, cutouts }: Part): DxfLayer['spans'] =>
  [...edges, ...cutouts.flatMap(({ loop }) => loop)].map((edge) => ({
    ...edge,
    colour: EDGE_COLOURS[edge.finish],
  }));

/** A layer for each part, and one for all the back splashes. */
export function partLayers(parts: readonly Part[]): DxfLayer[] {
  const layers = parts
    .filter(({ role }) => role !== 'splash')
    .map((part) => ({ name: layerName(part), colour: PART_COLOUR, spans: spansOf(part) }));
  const splashes = parts.filter(({ role }) => role === 'splash').flatMap(spansOf);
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
function laidApart(parts: readonly Part[]): Part[] {
  const sizes = parts.map(({ box }) => ({
    width: Math.ceil(widthOf(box)),
    height: Math.ceil(heightOf(box)),
  }));
  const area = sum(sizes, ({ width, height }) => (width + GAP_MM) * (height + GAP_MM));
  const { corners, height } = layOutInRows(sizes, GAP_MM, Math.sqrt(2 * area));
  return parts.map((part, index) => {
    const { x, y } = corners[index];
    const shift = { x: x - part.box.minX, y: height - y - sizes[index].height - part.box.minY };
    return movePart(part, (point) => plus(point, shift));
  });
}

/** A file for each stone, in the order of their lowest part numbers. Throws, naming the pieces, if any is at fault. */
export function jobDxfs(drawing: Drawing): { stone: Stone; text: string }[] {
  requireSound(drawing);
  return byStone(partsOf(drawing)).map(({ stone, parts }) => ({
    stone,
    text: writeDxf(partLayers(laidApart(parts))),
  }));
}
