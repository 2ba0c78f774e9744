import { assert, boolean, constantFrom, integer, property } from 'fast-check';

import { distance } from '@/lib/geometry/point';
import { cutPiece } from '@/lib/parts/cut-piece';
import { edited, pieceOf, rectangle } from '@/testing/jobs';

import { setRise } from './curve';
import { addCutout, addTapHole, countCutoutFrom } from './cutouts';
import { lossesBetween } from './losses';
import { measureSide } from './measure';
import { addCornerNotch, addNotch, sizeNotch } from './notches';
import { deleteCorner, deleteSide, splitSide } from './outline';
import { notchToSides, removeNotch } from './remove-notch';
import { addSeam, countSeamFrom } from './seams';
import { copyPiece } from './whole-piece';

const idOf = (piece, index) => piece.segments[index].id;

function topWithSinkAndSeam(fromEnd, degrees = 90) {
  const top = pieceOf({
    outline: rectangle(3000, 600),
    measure: [
      { side: 0, mm: 3000 },
      { side: 1, mm: 700 },
      { corner: fromEnd ? 1 : 0, degrees },
    ],
    cutouts: [{ kind: 'sink', side: 0, alongMm: 1700, setbackMm: 150 }],
    seams: [{ side: 0, alongMm: 1200 }],
  });
  const [[sink], [seam]] = [top.cutouts, top.seams];
  return edited(top, addTapHole(sink.id), countCutoutFrom(sink.id, fromEnd), countSeamFrom(seam.id, fromEnd));
}

function expectUnmoved(piece, original) {
  const [now, was] = [piece, original].map((each) => {
    const { cutouts, seams, outline } = cutPiece(each, { thicknessMm: 20 });
    const far = outline.sides.find(({ segment }) => segment.id === idOf(original, 2));
    return [...cutouts.map(({ centre }) => centre), seams[0].to].flatMap((point) => [
      distance(point, far.from),
      distance(point, far.to),
    ]);
  });
  expect(now).toEqual(was.map((mm) => expect.closeTo(mm, 2)));
}

const figures = ({ cutouts, seams }) =>
  [...cutouts, ...seams].map(({ alongMm, setbackMm }) => [alongMm, setbackMm]);

const NOTCHES = [
  (top) => addNotch('notch', idOf(top, 0), { alongMm: 300, widthMm: 300, depthMm: 100 }),
  (top) => addNotch('notch', idOf(top, 0), { alongMm: 2400, widthMm: 300, depthMm: 100, farDepthMm: 130 }),
  (top) => addNotch('bump-out', idOf(top, 0), { alongMm: 1300, widthMm: 800, depthMm: 100 }),
  (top) => addCornerNotch(idOf(top, 0), { beforeMm: 200, afterMm: 200 }),
  (top) => addCornerNotch(idOf(top, 1), { beforeMm: 200, afterMm: 200 }),
];

test('making, correcting, removing or freeing a notch moves no cut-out or seam, and rewrites no figure of theirs', () => {
  assert(
    property(
      constantFrom(...NOTCHES),
      boolean(),
      constantFrom(90, 88, 91.5),
      integer({ min: 120, max: 280 }),
      (notchOf, fromEnd, degrees, mm) => {
        const top = topWithSinkAndSeam(fromEnd, degrees);
        const notched = edited(top, notchOf(top));
        const [{ id, kind }] = notched.notches;
        for (const edit of [
          sizeNotch(id, kind === 'corner' ? { afterMm: mm } : { widthMm: mm }),
          removeNotch(id),
          notchToSides(id),
        ]) {
          expectUnmoved(edited(notched, edit), top);
          expect(figures(edited(notched, edit))).toEqual(figures(top));
        }
      },
    ),
  );
});

test.each([false, true])('nor does measuring the parts of a split side (from its end: %s)', (fromEnd) => {
  const top = topWithSinkAndSeam(fromEnd);
  const split = edited(top, splitSide(idOf(top, 0), { x: fromEnd ? 2400 : 600, y: 0 }));
  const first = fromEnd ? 2250 : 750;
  expectUnmoved(
    edited(split, measureSide(idOf(split, 0), first), measureSide(idOf(split, 1), 3000 - first)),
    top,
  );
});

test('a copy counts from its own corner, and a cut-out stays when the side that it counted from is deleted', () => {
  const top = topWithSinkAndSeam(false);
  const split = edited(top, splitSide(idOf(top, 0), { x: 600, y: 0 }));
  const centreOf = (piece) => cutPiece(piece, { thicknessMm: 20 }).cutouts[0].centre;
  const others = [copyPiece('Copy'), deleteSide(idOf(top, 3)), deleteCorner(idOf(top, 3))];
  for (const edit of others)
    expect(distance(centreOf(edited(split, edit)), centreOf(top))).toBeLessThan(0.01);
});

const cornersOfCuts = (piece) => {
  const { cutouts, seams, notched, faults } = cutPiece(piece, { thicknessMm: 20 });
  expect(faults).toEqual([]);
  const spans = [
    ...cutouts.flatMap(({ loop }) => loop),
    ...seams,
    ...notched.notches.flatMap(({ edges }) => edges),
  ];
  return spans.flatMap(({ from, to }) => [from.x, from.y, to.x, to.y]);
};
const expectSameCuts = (piece, original) =>
  expect(cornersOfCuts(piece)).toEqual(cornersOfCuts(original).map((mm) => expect.closeTo(mm, 2)));

test('splitting a side or an arc, and deleting that corner again, leaves a sink and a seam as they were typed', () => {
  assert(
    property(boolean(), boolean(), integer({ min: 50, max: 2950 }), (bowed, fromEnd, x) => {
      const straight = topWithSinkAndSeam(fromEnd);
      const top = bowed ? edited(straight, setRise(idOf(straight, 0), 200)) : straight;
      const split = edited(top, splitSide(idOf(top, 0), { x, y: 0 }));
      const joined = edited(split, deleteCorner(idOf(split, 1)));
      for (const piece of [split, joined]) {
        expectSameCuts(piece, top);
        expect(figures(piece)).toEqual(figures(top));
      }
      expect([joined.cutouts, joined.seams, joined.segments[0].curved]).toEqual([
        top.cutouts,
        top.seams,
        bowed,
      ]);
    }),
  );
});

test('what was measured from the corner of a split stays when that is deleted, and its new figure is said first', () => {
  const top = pieceOf({ outline: rectangle(3000, 700) });
  const split = edited(top, splitSide(idOf(top, 0), { x: 1900, y: 0 }));
  const placed = edited(
    split,
    addSeam({ sideId: idOf(split, 0), alongMm: 200, fromEnd: true }),
    addCutout('sink', idOf(split, 1), { alongMm: 400 }),
    addNotch('notch', idOf(split, 1), { alongMm: 800, widthMm: 100, depthMm: 50 }),
  );
  const joined = edited(placed, deleteCorner(idOf(split, 1)));
  expectSameCuts(joined, placed);
  expect(lossesBetween(placed, joined)).toEqual([
    'the distance of a notch, 800 mm, which becomes 2700 mm from the left end of side A',
    'the distance of the sink, 400 mm, which becomes 2300 mm from the left end of side A',
    'the distance of a seam, 200 mm, which becomes 1300 mm from the right end of side A',
  ]);
});

test('a notch beyond a split counts from the far corner, so measuring the first part does not move it', () => {
  const top = topWithSinkAndSeam(false);
  const notched = edited(top, NOTCHES[1](top));
  const split = edited(notched, splitSide(idOf(top, 0), { x: 600, y: 0 }));
  expect(lossesBetween(notched, split)).toContain(
    'the distance of a notch, 2400 mm, which becomes 300 mm from the right end of side B',
  );
  expectSameCuts(edited(split, measureSide(idOf(split, 0), 750), measureSide(idOf(split, 1), 2250)), notched);
  expect(() => edited(notched, splitSide(idOf(top, 0), { x: 2500, y: 0 }))).toThrow('not in a notch');
});
