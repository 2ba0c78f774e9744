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
type Sized = Size & { index: number };
type Bin = MaxRectsPacker['bins'][number];
/** The rectangles on each slab. Their `data` is the index of their part. */
type Layout = Bin['rects'][];

const steps = (mm: number): number => Math.round(mm * STEPS_PER_MM);

const sizes = new WeakMap<Part['edges'], Size>();

function sized(part: Part, index: number): Sized {
  let size = sizes.get(part.edges);
  if (!size) {
    const { lengthMm, widthMm } = smallestRectangle(part.edges);
    sizes.set(part.edges, (size = { long: steps(lengthMm), short: steps(widthMm) }));
  }
  return { ...size, index };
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

/** A slab, and the longest and the broadest of its free rectangles. */
type OpenSlab = Size & { bin: Bin };

/** Each part goes on the first slab that has room. Gives nothing if that takes more than `most` slabs. */
function pack(parts: Sized[], slab: Size, { order, logic, way }: Attempt, most: number): Layout | undefined {
  const options = { smart: false, pot: false, allowRotation: !way, logic };
  const gap = steps(GAP_MM);
  const slabs: OpenSlab[] = [];
  for (const { long, short, index } of parts.sort(order)) {
    const turned = way === 'across' && long <= slab.short;
    const blank = [turned ? short : long, turned ? long : short, index] as const;
    // The packer is slow to find that a slab is full, and nearly all of them are.
    let taker = slabs.find(
      (open) => open.long >= long + gap && open.short >= short + gap && open.bin.add(...blank),
    );
    if (!taker) {
      if (slabs.length === most) return undefined;
      const packer = new MaxRectsPacker(slab.long, slab.short, gap, options);
      packer.add(...blank);
      taker = { ...slab, bin: packer.bins[0] };
      slabs.push(taker);
    }
    taker.long = taker.short = 0;
    for (const { width, height } of taker.bin.freeRects) {
      taker.long = Math.max(taker.long, width, height);
      taker.short = Math.max(taker.short, Math.min(width, height));
    }
  }
  return slabs.map(({ bin }) => bin.rects);
}

/** Every screen of a job shows its total, in each of its stones and alternatives. */
const LAYOUTS_REMEMBERED = 16;
let remembered: { key: string; layout: Layout }[] = [];

function bestLayout(parts: Sized[], slab: Size): Layout {
  const key = JSON.stringify([slab, parts]);
  const known = remembered.find((each) => each.key === key);
  if (known) return known.layout;

  const fewest = Math.ceil(sum(parts, ({ long, short }) => long * short) / (slab.long * slab.short));
  let layout: Layout = [];
  for (const attempt of ATTEMPTS) {
    if (layout.length === fewest) break;
    layout = pack(parts, slab, attempt, (layout.length || Infinity) - 1) ?? layout;
  }
  remembered = [{ key, layout }, ...remembered].slice(0, LAYOUTS_REMEMBERED);
  return layout;
}

/** An estimate for the price, and no plan for the saw: it knows nothing of veins, and never nests one L in another. */
export function countSlabs(parts: readonly Part[], slabMm: SlabSize): SlabCount {
  const slab = { long: steps(Math.max(...slabMm)), short: steps(Math.min(...slabMm)) };
  const fits = ({ long, short }: Size): boolean => long <= slab.long && short <= slab.short;
  const all = parts.map(sized);
  const slabs = bestLayout(all.filter(fits), slab).map((blanks) =>
    blanks.map(({ data, x, y, width, height }) => ({
      part: parts[data],
      x: x / STEPS_PER_MM,
      y: y / STEPS_PER_MM,
      width: width / STEPS_PER_MM,
      height: height / STEPS_PER_MM,
    })),
  );
  return { slabs, tooLarge: parts.filter((_, index) => !fits(all[index])) };
}
