import * as fc from 'fast-check';

import { partsOf } from '@/lib/parts/cut-list';
import { pieceOf, rectangle } from '@/testing/jobs';

import { countSlabs } from './count';

const turned = ([width, depth, degrees = 0]) => {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return rectangle(width, depth).map(([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
};
const parts = (...sizes) =>
  partsOf({ thicknessMm: 20, pieces: sizes.map((size) => pieceOf({ outline: turned(size) })) });
const count = (...sizes) => countSlabs(parts(...sizes), [3200, 1600]).slabs.length;

test('parts lie either way round, 5 mm apart and up to the slab’s edges', () => {
  expect(count([1600, 3200, 37])).toBe(1);
  expect(count([3200, 797.5], [3200, 797.5])).toBe(1);
  expect(count([3200, 797.5], [3200, 797.6])).toBe(2);
  expect(count([2500, 1600], [1600, 695])).toBe(1);
});

test.each([
  [10, 790, 620],
  [10, 700, 630],
  [21, 510, 450],
  [44, 380, 280],
])('%i parts of %i × %i lie in plain rows on one slab', (copies, length, width) => {
  expect(count(...Array(copies).fill([length, width]))).toBe(1);
});

test('the counted slabs hold every part that fits one, with no overlap', () => {
  const mm = (max: number) => fc.integer({ min: 500, max: max * 10 }).map((tenths) => tenths / 10);
  const sizes = fc.array(fc.tuple(mm(3400), mm(1700), fc.nat(359)), { minLength: 1, maxLength: 14 });
  const slab = fc.tuple(fc.integer({ min: 1000, max: 3400 }), fc.integer({ min: 1000, max: 3400 }));
  const sorted = (a: number, b: number) => [Math.max(a, b), Math.min(a, b)];
  fc.assert(
    fc.property(sizes, slab, (wanted, slabMm) => {
      const all = parts(...wanted);
      const { slabs, tooLarge } = countSlabs(all, slabMm);
      const [long, short] = sorted(...slabMm);
      all.forEach((part, index) => {
        const size = sorted(...wanted[index]);
        const fits = size[0] <= long && size[1] <= short;
        const laid = slabs.flat().filter((blank) => blank.part === part);
        expect(laid.map(({ width, height }) => sorted(width, height))).toEqual(fits ? [size] : []);
        expect(tooLarge.includes(part)).toBe(!fits);
      });
      for (const blanks of slabs)
        blanks.forEach((a, index) => {
          expect(Math.min(a.x, a.y, long - a.x - a.width, short - a.y - a.height)).toBeGreaterThan(-1e-6);
          for (const b of blanks.slice(0, index)) {
            const apart = Math.max(
              a.x - b.x - b.width,
              b.x - a.x - a.width,
              a.y - b.y - b.height,
              b.y - a.y - a.height,
            );
            expect(apart).toBeGreaterThan(5 - 1e-6);
          }
        });
    }),
  );
});
