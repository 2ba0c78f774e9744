import { cutPiece, splashesOf } from '@/lib/parts/cut-piece';
import { sizesOf } from '@/testing/cut-jobs';
import { edited, pieceOf, rectangle } from '@/testing/jobs';

import { lossesBetween } from './losses';
import { deleteCorner, deleteSide, splitSide } from './outline';
import { notchToSides } from './remove-notch';

const socket = (alongMm) => ({ alongMm, aboveMm: 200, widthMm: 140, heightMm: 75 });
const splash = {
  thicknessMm: 12,
  fromMm: 100,
  toMm: 2500,
  jointsMm: [2000],
  sockets: [socket(500), socket(1600)],
};
const piece = pieceOf({
  outline: rectangle(3000, 600),
  sides: {
    0: { edge: 'backsplash', splashMm: 600, splash },
    2: { edge: 'mitre45', dropMm: 60, extras: ['Drip groove'] },
  },
});
const split = (x, side = 0) => edited(piece, splitSide(piece.segments[side].id, { x, y: 0 }));

/** Each section from the room's right to its left, as x in the plan, with its sockets between. */
function onWall(changed) {
  const cut = cutPiece(changed, { thicknessMm: 20 });
  expect(cut.faults).toEqual([]);
  expect(splashesOf(cut).every(({ stone }) => stone.thicknessMm === 12)).toBe(true);
  return splashesOf(cut).map(({ run, cutouts }) =>
    [run.from.x, ...cutouts.map(({ centre }) => run.to.x - centre.x), run.to.x].map(Math.round),
  );
}

test('splitting a side leaves its stops, joints and sockets where they are on the wall, and so does joining it again', () => {
  const halves = split(1000);
  expect(onWall(halves)).toEqual([
    [100, 500, 1000],
    [1000, 1600, 2000],
    [2000, 2500],
  ]);
  expect(onWall(edited(halves, deleteCorner(halves.segments[1].id)))).toEqual(onWall(piece));
});

test.each([50, 100, 2500, 2800])(
  'a split at %d, at or beyond a stop, adds no splash, and joining the side loses none',
  (x) => {
    const halves = split(x);
    expect(onWall(halves)).toEqual(onWall(piece));
    expect(onWall(edited(halves, deleteCorner(halves.segments[1].id)))).toEqual(onWall(piece));
  },
);

test('a split through a socket is a fault, and loses nothing', () => {
  for (const x of [480, 500]) {
    expect(cutPiece(split(x), { thicknessMm: 20 }).faults).toMatchObject([{ kind: 'socket-on-edge' }]);
    expect(lossesBetween(piece, split(x))).toEqual(
      ['stop', 'joint', 'socket'].map((noun) =>
        expect.stringMatching(`^the distance of a ${noun}, .* becomes`),
      ),
    );
  }
});

test('each half of a split side keeps its drop and its extra work', () => {
  const { parts } = cutPiece(split(1000, 2), { thicknessMm: 20 });
  expect(sizesOf(parts.filter(({ role }) => role === 'apron'))).toEqual([
    [2000, 60],
    [1000, 60],
  ]);
  expect(parts[0].extras.map(({ amounts }) => amounts.m)).toEqual([2, 1]);
});

test('deleting a side says what goes with it', () => {
  expect(lossesBetween(piece, edited(piece, deleteSide(piece.segments[0].id))).join()).toMatch(
    /2 stops.*1 joint.*2 sockets/,
  );
});

test('a notch made into ordinary sides keeps each socket on its own strip', () => {
  const notched = pieceOf({
    outline: rectangle(3000, 600),
    measure: [{ notch: 0, alongMm: 1400, widthMm: 400, depthMm: 150 }],
    sides: { 0: { edge: 'backsplash', splashMm: 600, splash } },
  });
  expect(onWall(edited(notched, notchToSides(notched.notches[0].id)))).toEqual(onWall(notched));
});
