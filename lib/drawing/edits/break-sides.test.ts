import { assert, boolean, constantFrom, integer, property } from 'fast-check';

import { distance } from '@/lib/geometry/point';
import { cutPiece } from '@/lib/parts/cut-piece';
import { edited, pieceOf, rectangle } from '@/testing/jobs';

import { addTapHole, countCutoutFrom } from './cutouts';
import { measureSide } from './measure';
import { notchCorner, notchSide } from './notches';
import { deleteCorner, deleteSide, splitSide } from './outline';
import { countSeamFrom } from './seams';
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

/** Each breaks the first side, and gives the place of a side that can then be corrected. */
const BREAKS = {
  notch: (top, far) => [
    notchSide(idOf(top, 0), { alongMm: 300, widthMm: 300, depthMm: 100, outward: false, fromEnd: far }),
    far ? 4 : 0,
  ],
  bumpOut: (top) => [
    notchSide(idOf(top, 0), { alongMm: 900, widthMm: 1200, depthMm: 100, outward: true, fromEnd: false }),
    0,
  ],
  corner: (top, far) => [notchCorner(idOf(top, far ? 1 : 0), 200, 200), far ? 2 : 4],
};

test('correcting a notch moves no cut-out or seam that was measured before it', () => {
  assert(
    property(
      constantFrom(...Object.values(BREAKS)),
      boolean(),
      boolean(),
      constantFrom(90, 89, 91.5),
      integer({ min: -80, max: 80 }),
      (breakOf, far, fromEnd, degrees, change) => {
        const top = topWithSinkAndSeam(fromEnd, degrees);
        const [edit, place] = breakOf(top, far);
        const broken = edited(top, edit);
        const { id, measuredMm } = broken.segments[place];
        expectUnmoved(broken, top);
        expectUnmoved(edited(broken, measureSide(id, measuredMm + change)), top);
        expect(broken.cutouts.map(({ alongMm, setbackMm }) => [alongMm, setbackMm])).toEqual(
          top.cutouts.map(({ alongMm, setbackMm }) => [
            expect.closeTo(alongMm, 3),
            expect.closeTo(setbackMm, 3),
          ]),
        );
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
