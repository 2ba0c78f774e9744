import { MaxRectsPacker, PACKING_LOGIC } from 'maxrects-packer';

import { sum } from '@/lib/geometry/loop';
import { smallestRectangle } from '@/lib/geometry/smallest-rectangle';
import type { SlabSize } from '@/lib/model/quote';
import type { Part } from '@/lib/parts/part';

const GAP_MM = 5;
/** The packer compares sums of sizes, so it is given whole hundredths of a millimetre. */
const STEPS_PER_MM = 100;

/** The rectangle round a part as it lies on its slab, in millimetres from a corner. */
type Blank = { part: Part; x: number; y: number; width: number; height: number };

export type SlabCount = { slabs: Blank[][]; tooLarge: Part[] };

type Size = { long: number; short: number };
type Sized = Size & { part: Part };

const steps = (mm: number): number => Math.round(mm * STEPS_PER_MM);

const sizes = new WeakMap<Part['edges'], Size>();

function sized(part: Part): Sized {
  let size = sizes.get(part.edges);
  if (!size) {
    const { lengthMm, widthMm } = smallestRectangle(part.edges);
    sizes.set(part.edges, (size = { long: steps(lengthMm), short: steps(widthMm) }));
  }
  return { ...size, part };
}

/** No one order packs every job best, and a slab too many costs the client dear. */
const ORDERS: ((a: Size, b: Size) => number)[] = [
  (a, b) => b.long - a.long || b.short - a.short,
  (a, b) => b.long * b.short - a.long * a.short || b.long - a.long,
  (a, b) => b.short - a.short || b.long - a.long,
];

type Attempt = { order: (typeof ORDERS)[number]; logic: PACKING_LOGIC; way?: 'along' | 'across' };

/** Left to turn each part as suits it, the packer misses plain rows, so it is also given them all one way round. */
const ATTEMPTS: Attempt[] = [
  ...ORDERS.flatMap((order) =>
    [PACKING_LOGIC.MAX_AREA, PACKING_LOGIC.MAX_EDGE].map((logic) => ({ order, logic })),
  ),
  { order: ORDERS[0], logic: PACKING_LOGIC.MAX_EDGE, way: 'along' },
  { order: ORDERS[0], logic: PACKING_LOGIC.MAX_EDGE, way: 'across' },
];

function pack(parts: Sized[], slab: Size, { order, logic, way }: Attempt): Blank[][] {
  const options = { smart: false, pot: false, allowRotation: !way, logic };
  const packer = new MaxRectsPacker(slab.long, slab.short, steps(GAP_MM), options);
  for (const { long, short, part } of parts.sort(order)) {
    if (way === 'across' && long <= slab.short) packer.add(short, long, part);
    else packer.add(long, short, part);
  }
  return packer.bins.map(({ rects }) =>
    rects.map(({ data, x, y, width, height }) => ({
      part: data as Part,
      x: x / STEPS_PER_MM,
      y: y / STEPS_PER_MM,
      width: width / STEPS_PER_MM,
      height: height / STEPS_PER_MM,
    })),
  );
}

/** An estimate for the price, and no plan for the saw: it knows nothing of veins, and never nests one L in another. */
export function countSlabs(parts: readonly Part[], slabMm: SlabSize): SlabCount {
  const slab = { long: steps(Math.max(...slabMm)), short: steps(Math.min(...slabMm)) };
  const fits = ({ long, short }: Size): boolean => long <= slab.long && short <= slab.short;
  const all = parts.map(sized);
  const fitting = all.filter(fits);
  const fewest = Math.ceil(sum(fitting, ({ long, short }) => long * short) / (slab.long * slab.short));

  let slabs: Blank[][] | undefined;
  for (const attempt of ATTEMPTS) {
    if (slabs?.length === fewest) break;
    const packed = pack(fitting, slab, attempt);
    if (!slabs || packed.length < slabs.length) slabs = packed;
  }
  return { slabs: slabs ?? [], tooLarge: all.filter((each) => !fits(each)).map(({ part }) => part) };
}
