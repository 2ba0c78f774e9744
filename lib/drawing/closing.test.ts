import { assert, constantFrom, integer, nat, property } from 'fast-check';

import { chordOf } from '@/lib/geometry/span';
import { countingIds } from '@/testing/ids';
import { edited, pieceOf, piecesOfJob, rectangle } from '@/testing/jobs';

import { clearSide, measureDiagonal, measureSide } from './edits/measure';
import { joinEnds, nearMissMm } from './edits/near-miss';
import { notchSide } from './edits/notches';
import { drawMeasured, drawTo } from './edits/outline';
import { gapSuspects } from './gap-suspects';
import { solveOutline } from './solve/solve-outline';
import { pieceFromTemplate } from './templates';

const ROUND = [0, 270, 180, 90];
const U = {
  lengths: [3000, 1800, 600, 1200, 1800, 1200, 600, 1800],
  ways: [0, 270, 180, 90, 180, 270, 180, 90],
};

const typed = (lengths, ways = ROUND) =>
  edited(
    pieceFromTemplate('project', 'Top', 'freeform', countingIds()),
    ...lengths.map((mm, side) => drawMeasured(mm, ways[side])),
  );
const idOf = (piece, index) => piece.segments[index].id;
const lengthsOf = (piece) => solveOutline(piece).sides.map((side) => Math.round(chordOf(side) * 100) / 100);
const suspectsOf = (piece) => gapSuspects(piece).map(({ name, mm, closingMm }) => [name, mm, closingMm]);

describe('a typed outline that misses its first corner', () => {
  test('is a near miss when the closing side would be a sliver or in line with another', () => {
    expect(nearMissMm(typed([2340, 600, 2430, 600]))).toBeCloseTo(90);
    expect(nearMissMm(typed([2340, 600, 2343, 604]))).toBeCloseTo(5);
  });

  test('is none when a real side is left to draw, or the last side was not measured', () => {
    expect(nearMissMm(typed([2340, 600, 2340]))).toBeUndefined();
    expect(nearMissMm(typed([2000, 600, 2100, 500]))).toBeUndefined();
    expect(nearMissMm(edited(typed([2340, 600, 2430]), drawTo({ x: -90, y: 0 })))).toBeUndefined();
  });

  test('keeps every number and corner when joined, and shows any one slip as a gap of its size', () => {
    assert(
      property(nat(7), integer({ min: 2, max: 500 }), constantFrom(-1, 1), (wrong, slip, sign) => {
        const lengths = U.lengths.map((mm, side) => (side === wrong ? mm + sign * slip : mm));
        const open = typed(lengths, U.ways);
        expect(nearMissMm(open)).toBeCloseTo(slip);
        const joined = edited(open, joinEnds);
        expect(lengthsOf(joined)).toEqual(lengths);
        expect(solveOutline(joined).faults.map(({ message }) => message)).toEqual([
          `Not closed: the measurements leave a gap of ${slip} mm.`,
        ]);
        expect(gapSuspects(joined).map(({ closingMm }) => closingMm)).toContain(U.lengths[wrong]);
        const mended = edited(joined, clearSide(idOf(joined, wrong)));
        expect([solveOutline(mended).faults, lengthsOf(mended)]).toEqual([[], U.lengths]);
      }),
    );
  });

  test('is closed by a diagonal when the walls are out of square', () => {
    const joined = edited(typed([2340, 600, 2343, 604]), joinEnds);
    const measured = edited(joined, measureDiagonal(idOf(joined, 0), idOf(joined, 2), 2416));
    expect([solveOutline(measured).faults, lengthsOf(measured)]).toEqual([[], [2340, 600, 2343, 604]]);
  });
});

describe('the suspects of a gap', () => {
  test('come with the number that would close it', () => {
    expect(suspectsOf(piecesOfJob('site-transposed-digits')[0])).toEqual([
      ['side A', 2340, 2430],
      ['side C', 2430, 2340],
    ]);
  });

  test('have no such number when two are wrong', () => {
    const joined = edited(typed([2340, 600, 2343, 604]), joinEnds);
    expect(gapSuspects(joined).map(({ closingMm }) => closingMm)).toEqual(Array(4).fill(undefined));
  });

  test('are the overall length of a notched side, and not the notch', () => {
    const top = pieceOf({ outline: rectangle(2000, 600), measure: [{ side: 0, mm: 2430 }] });
    const pillar = { alongMm: 800, widthMm: 150, depthMm: 60, outward: false, fromEnd: false };
    const notched = edited(top, notchSide(idOf(top, 0), pillar), measureSide(idOf(top, 2), 2340));
    expect(suspectsOf(notched)).toEqual([
      ['the overall length from A to E', 2430, 2340],
      ['side G', 2340, 2430],
    ]);
  });
});
