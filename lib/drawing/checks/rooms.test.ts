import { array, assert, constantFrom, double, integer, nat, property, record } from 'fast-check';

import { advance, bearing, cross, distance, minus, toDegrees, toRadians, unitAt } from '@/lib/geometry/point';
import { cutPiece } from '@/lib/parts/cut-piece';
import { doubtsOf } from '@/lib/parts/doubts';
import { L_OUTLINE } from '@/testing/cut-jobs';
import { edited, pieceOf, rectangle } from '@/testing/jobs';
import { U_CORNERS } from '@/testing/shapes';

import { isChecked, offeredCheck } from './check-measure';
import { suspectsOf } from './suspects';
import { measureCheck } from '../edits/check-measure';

const U_OUTLINE = [...U_CORNERS, U_CORNERS[0]];

const anyRoom = record({
  outline: constantFrom(rectangle(2000, 600), L_OUTLINE, U_OUTLINE),
  widerMm: integer({ min: 0, max: 900 }),
  deeperMm: integer({ min: 0, max: 600 }),
  leans: array(double({ min: -0.3, max: 0.3, noNaN: true }), { minLength: 8, maxLength: 8 }),
  squaredBy: constantFrom('angle', 'diagonal'),
});
const anySlip = record({ at: nat(7), mm: integer({ min: 90, max: 270 }), sign: constantFrom(-1, 1) });

/** The true corners: a template made larger, with each side leaning a little. */
function cornersOf({ outline, widerMm, deeperMm, leans }) {
  const square = outline.map(([x, y]) => ({
    x: x + (x > 1000 ? widerMm : 0),
    y: y + (y > 1000 ? deeperMm : 0),
  }));
  const walls = square.slice(1).map((to, side) => ({
    at: square[side],
    way: unitAt(bearing(square[side], to) + toRadians(leans[side])),
  }));
  return walls.map(({ at, way }, side) => {
    const before = walls.at(side - 1);
    return advance(at, way, cross(minus(before.at, at), before.way) / cross(way, before.way));
  });
}

function measured(room, slip?) {
  const corners = cornersOf(room);
  const tape = (a, b) => Math.round(distance(corners[a], corners[b % corners.length]));
  const wrong = slip && slip.at % corners.length;
  const lengths = corners.map((_, side) => ({
    side,
    mm: tape(side, side + 1) + (side === wrong ? slip.sign * slip.mm : 0),
  }));
  const degrees = toDegrees(bearing(corners[0], corners.at(-1)) - bearing(corners[0], corners[1]));
  const last =
    room.squaredBy === 'angle'
      ? { corner: 0, degrees: Math.round(degrees * 10) / 10 }
      : { diagonal: [1, corners.length - 1], mm: tape(1, corners.length - 1) };
  return {
    wrong,
    cut: cutPiece(pieceOf({ outline: room.outline, measure: [...lengths, last] }), { thicknessMm: 20 }),
  };
}

test('an honest room has no fault', () => {
  assert(property(anyRoom, (room) => expect(measured(room).cut.faults).toEqual([])));
});

test('a room with one length off by 90 to 270 mm is at fault, and that side is among the suspects', () => {
  assert(
    property(anyRoom, anySlip, (room, slip) => {
      const { cut, wrong } = measured(room, slip);
      expect(cut.faults).not.toEqual([]);
      expect(suspectsOf(cut.piece).map(({ name }) => name)).toContain(`side ${'ABCDEFGH'[wrong]}`);
    }),
  );
});

test('where derived sides take up such a slip, the offered check measure shows it', () => {
  assert(
    property(anyRoom, anySlip, (room, slip) => {
      const corners = cornersOf({ ...room, leans: Array(8).fill(0) });
      const tape = (a, b) => Math.round(distance(corners[a], corners[b % corners.length]));
      const sides = [...corners.keys()].filter(
        (side) => side !== corners.length / 2 && side !== corners.length / 2 - 1,
      );
      const wrong = sides[slip.at % sides.length];
      const piece = pieceOf({
        outline: room.outline,
        measure: sides.map((side) => ({
          side,
          mm: tape(side, side + 1) + (side === wrong ? slip.sign * slip.mm : 0),
        })),
      });
      expect(doubtsOf(cutPiece(piece, { thicknessMm: 20 }))).toEqual([]);
      const { cornerIds, exposed } = offeredCheck(piece);
      const pull = tape(...cornerIds.map((id) => piece.segments.findIndex((each) => each.id === id)));
      const after = cutPiece(edited(piece, measureCheck(...cornerIds, pull)), { thicknessMm: 20 });
      expect(exposed.length).toBeGreaterThan(sides.length / 2);
      if (exposed.includes(`side ${'ABCDEFGH'[wrong]}`)) expect(isChecked(after)).toBe(false);
    }),
  );
});

test('a slip is still named on a piece with more measurements than can be tried', () => {
  const corners = Array.from({ length: 40 }, (_, at) =>
    advance({ x: 0, y: 0 }, unitAt((at * Math.PI) / 20), 2000),
  );
  const outline = [...corners, corners[0]].map(({ x, y }) => [x, y]);
  const tape = (a, b) => distance(corners[a], corners[b % 40]);
  const measure = [
    ...corners.map((_, side) => ({ side, mm: tape(side, side + 1) })),
    ...corners.slice(3).map((_, corner) => ({ corner, degrees: 171 })),
    ...[0, 4, 8, 12, 16].map((from) => ({
      diagonal: [from, from + 20],
      mm: tape(from, from + 20) + (from === 12 ? 180 : 0),
    })),
  ];
  expect(suspectsOf(pieceOf({ outline, measure }))[0]).toMatchObject({
    value: expect.closeTo(4180),
    suggested: 4000,
  });
});
