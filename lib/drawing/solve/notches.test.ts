import { array, assert, boolean, double, integer, nat, property } from 'fast-check';

import { wordFinding } from '@/lib/drawing/checks/findings';
import { bearing, cross, distance, towards } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import { cutPiece } from '@/lib/parts/cut-piece';
import { doubtsOf } from '@/lib/parts/doubts';
import { edited, pieceOf, rectangle } from '@/testing/jobs';
import { U_CORNERS } from '@/testing/shapes';

import { clearSide, measureAngle, measureDiagonal, measureSide, remeasureDiagonal } from '../edits/measure';
import { notchCorner, notchSide } from '../edits/notches';
import { moveCorner } from '../edits/outline';
import { copyPiece } from '../edits/whole-piece';
import { solveOutline } from './solve-outline';

const PILLAR = { alongMm: 1300, widthMm: 300, depthMm: 150, outward: false, fromEnd: false };

const idOf = (piece, index) => piece.segments[index].id;
const sidesOf = (piece) => solveOutline(piece).sides;
const lengths = (piece) => sidesOf(piece).map((side) => Math.round(chordOf(side) * 100) / 100);
const doubts = (piece) => doubtsOf(cutPiece(piece, { thicknessMm: 20 })).map(wordFinding);
const topOf = (width, depth) =>
  pieceOf({ outline: rectangle(2000, 600), measure: [width, depth].map((mm, side) => ({ side, mm })) });

function expectSameShape(piece, other) {
  const [these, those] = [piece, other].map((each) => sidesOf(each).map(({ from }) => from));
  these.forEach((a, i) =>
    these.forEach((b, j) => expect(distance(a, b)).toBeCloseTo(distance(those[i], those[j]), 1)),
  );
}

describe('a notch in an out-of-square top comes out the same whether it is made first or last', () => {
  const anyNotch = (top, corner, place, outward) =>
    corner
      ? notchCorner(idOf(top, 2 + (place % 2)), 200, 150)
      : notchSide(idOf(top, 2 * (place % 2)), { ...PILLAR, outward });

  test('with four sides and a diagonal', () => {
    const skew = array(integer({ min: -12, max: 12 }), { minLength: 3, maxLength: 3 });
    assert(
      property(skew, boolean(), boolean(), ([front, depth, across], corner, outward) => {
        const measure = [3000, 600, 3000 + front, 600 + depth].map((mm, side) => ({ side, mm }));
        const square = pieceOf({ outline: rectangle(3000, 600), measure: [measure[0], measure[1]] });
        const notch = corner
          ? notchCorner(idOf(square, 1), 200, 150)
          : notchSide(idOf(square, 0), { ...PILLAR, outward });
        const rest = [
          ...[2, 3].map((side) => measureSide(idOf(square, side), measure[side].mm)),
          measureDiagonal(idOf(square, 0), idOf(square, 2), 3059 + across),
        ];
        const first = edited(square, notch, ...rest);
        expect([solveOutline(first).faults, doubts(first)]).toEqual([[], []]);
        expectSameShape(first, edited(square, ...rest, notch));
      }),
      { numRuns: 40 },
    );
  });

  test('in a U with all its sides and diagonals', () => {
    const skew = array(integer({ min: -9, max: 9 }), { minLength: 16, maxLength: 16 });
    assert(
      property(skew, nat(7), boolean(), boolean(), (offsets, side, outward, fromEnd) => {
        const truth = U_CORNERS.map(([x, y], i) => ({ x: x + offsets[2 * i], y: y + offsets[2 * i + 1] }));
        const top = pieceOf({ outline: [...U_CORNERS, U_CORNERS[0]] });
        const between = (a, b) => measureDiagonal(idOf(top, a), idOf(top, b), distance(truth[a], truth[b]));
        const sides = U_CORNERS.map((_, at) => between(at, (at + 1) % 8));
        const diagonals = [between(0, 5), between(1, 4), between(0, 4), between(1, 3), between(0, 6)];
        const notch = notchSide(idOf(top, side), {
          alongMm: 200,
          widthMm: 150,
          depthMm: 60,
          outward,
          fromEnd,
        });
        const first = edited(top, sides[side], notch, ...sides.filter((_, at) => at !== side), ...diagonals);
        expect([solveOutline(first).faults, doubts(first)]).toEqual([[], []]);
        expectSameShape(first, edited(top, ...sides, ...diagonals, notch));
      }),
      { numRuns: 30 },
    );
  });

  test('with a measured angle', () => {
    const anyAngle = double({ min: 88.5, max: 91.5, noNaN: true });
    assert(
      property(anyAngle, nat(1), boolean(), nat(), boolean(), (degrees, at, corner, place, outward) => {
        const top = topOf(3000, 600);
        const [notch, angle] = [anyNotch(top, corner, place, outward), measureAngle(idOf(top, at), degrees)];
        const [first, last] = [edited(top, notch, angle), edited(top, angle, notch)];
        const ways = (piece) => {
          const sides = sidesOf(piece);
          return sides.map(({ from, to }) => bearing(from, to) - bearing(sides[0].from, sides[0].to));
        };
        expect(solveOutline(first).faults).toEqual([]);
        ways(first).forEach((way, side) => expect(Math.sin(way - ways(last)[side])).toBeCloseTo(0, 5));
      }),
      { numRuns: 60 },
    );
  });
});

test('correcting an overall length keeps a corner notch true to its walls', () => {
  const sides = [2410, 600, 2417, 607].map((mm, side) => ({ side, mm }));
  const alcove = (first) =>
    pieceOf({
      outline: rectangle(2000, 600),
      measure: [...sides, { side: 0, mm: first }, { diagonal: [0, 2], mm: 2489 }],
    });
  const notched = (top) => edited(top, notchCorner(idOf(top, 1), 200, 150));
  const wrong = notched(alcove(2410));
  const overall = wrong.diagonals.find(({ measuredMm }) => measuredMm === 2410);
  expectSameShape(edited(wrong, remeasureDiagonal(overall.id, 2420, 'manual')), notched(alcove(2420)));
});

test('a pillar that is measured out of square is drawn so, and its wall stays straight', () => {
  const top = topOf(3000, 600);
  const notched = edited(top, notchSide(idOf(top, 0), PILLAR));
  const skewed = edited(notched, measureDiagonal(idOf(notched, 1), idOf(notched, 3), 340));
  const [wall, into, , out, rest] = sidesOf(skewed);
  expect(distance(into.from, out.from)).toBeCloseTo(340, 1);
  expect(cross(towards(wall.from, wall.to), towards(rest.from, rest.to))).toBeCloseTo(0, 2);
  expect(solveOutline(skewed).faults).toEqual([]);
});

test('a measured corner of a pillar holds when a diagonal frees the rest', () => {
  const top = topOf(3000, 600);
  const notched = edited(top, notchSide(idOf(top, 0), PILLAR));
  const measured = edited(
    notched,
    measureAngle(idOf(notched, 1), 92),
    measureSide(idOf(top, 3), 600),
    measureDiagonal(idOf(top, 0), idOf(top, 2), 3065),
  );
  const { sides, faults, diagonals } = solveOutline(measured);
  expect([faults, sides[1].cornerDeg, chordOf(diagonals[1])]).toEqual([
    [],
    expect.closeTo(92, 2),
    expect.closeTo(3065, 2),
  ]);
  expect(cross(towards(sides[0].from, sides[0].to), towards(sides[4].from, sides[4].to))).toBeCloseTo(0, 4);
});

test('a dragged corner of a notch stays where it is put', () => {
  const top = topOf(3000, 600);
  const notched = edited(top, notchSide(idOf(top, 0), PILLAR));
  const dragged = edited(notched, moveCorner(idOf(notched, 2), { x: 1350, y: 200 }));
  expect(sidesOf(dragged)[2].from).toEqual({ x: 1350, y: 200 });
  expect(dragged.segments.slice(1, 5).map(({ followsId }) => followsId !== undefined)).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

test('the copy of a notched top grows as a whole, with no step in its wall', () => {
  const top = topOf(3600, 650);
  const copy = edited(top, notchSide(idOf(top, 0), PILLAR), copyPiece('Copy'));
  expect(lengths(edited(copy, measureSide(idOf(copy, 7), 700)))).toEqual([
    1300, 150, 300, 150, 2000, 700, 3600, 700,
  ]);
  expect(lengths(edited(copy, measureSide(idOf(copy, 3), 120))).slice(1, 4)).toEqual([120, 300, 120]);
});

test('the second side of a notch follows the first again once it is cleared', () => {
  const top = topOf(3000, 600);
  const notched = edited(top, notchSide(idOf(top, 0), PILLAR));
  const [into, out] = [idOf(notched, 1), idOf(notched, 3)];
  expect(lengths(edited(notched, measureSide(out, 140), clearSide(out), measureSide(into, 90)))[3]).toBe(90);
});

test('the sizes of a notch that were not typed are guesses, whatever else is measured', () => {
  const top = topOf(2400, 600);
  const all = edited(top, measureSide(idOf(top, 2), 2400), measureSide(idOf(top, 3), 600));
  expect(
    doubts(edited(all, notchSide(idOf(top, 0), { alongMm: 500, outward: false, fromEnd: false }))),
  ).toEqual(['Side B (100 mm) has not been measured.', 'Side C (300 mm) has not been measured.']);
  expect(doubts(edited(all, notchCorner(idOf(top, 1), 200)))).toEqual([
    'Side B (100 mm) has not been measured.',
  ]);
});
