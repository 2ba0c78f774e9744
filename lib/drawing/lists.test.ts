import { cutPiece } from '@/lib/parts/cut-piece';
import { sizeOfPiece } from '@/lib/parts/summary';
import { countingIds } from '@/testing/ids';
import { must } from '@/testing/jobs';

import { oddStep, pieceFromRectangle, stairRectangles } from './lists';
import { freeName } from './piece-names';

const stair = {
  nosingMm: 25,
  jointMm: 2,
  treadThicknessMm: 30,
  riserThicknessMm: 20,
  rows: [
    { widthMm: 900, goingMm: 270, riseMm: 182, laser: ['widthMm'] },
    { widthMm: 904, goingMm: 260, riseMm: 175 },
  ],
};

function piecesOf(changes = {}) {
  const newId = countingIds();
  return must(stairRectangles({ ...stair, ...changes })).map((rectangle) => {
    const cut = cutPiece(must(pieceFromRectangle('p', rectangle, newId)), { thicknessMm: 12 });
    const [{ stone, edges }] = cut.parts;
    const polished = edges.filter(({ finish }) => finish === 'polished').map(({ from, to }) => from.y + to.y);
    return [cut.piece.name, sizeOfPiece(cut), stone.thicknessMm, polished, cut.piece.segments[0].source];
  });
}

test('a stair gives measured treads with polished fronts, then plain risers', () => {
  expect(piecesOf()).toEqual([
    ['Tread', '900 × 315', 30, [0], 'laser'],
    ['Tread', '904 × 285', 30, [0], 'manual'],
    ['Riser', '900 × 150', 20, [], 'laser'],
    ['Riser', '904 × 143', 20, [], 'manual'],
  ]);
});

test('a stair without risers has only treads, none of them deeper', () => {
  expect(piecesOf({ riserThicknessMm: 0 }).map(([, size]) => size)).toEqual(['900 × 295', '904 × 285']);
});

test('a rise under the tread’s thickness is refused by its step', () => {
  const rows = [stair.rows[0], { ...stair.rows[1], riseMm: 17.5 }];
  expect(stairRectangles({ ...stair, rows }).reason).toMatch(/^Step 2: a rise of 17.5 mm .* 30 mm tread/);
});

test.each([
  ['Tread', 'Tread 2'],
  ['Tread 9', 'Tread 10'],
  ['W1', 'W2'],
  ['Sill W-01', 'Sill W-02'],
  ['7', '8'],
  ['Top 600x300', 'Top 600x300 2'],
])('the name after %s is %s', (name, next) => expect(freeName(name, [name])).toBe(next));

test('the treads’ edge work does not reach the risers', () => {
  const treads = { polished: ['Front', 'Left'], profile: 'Bullnose', extras: ['Anti-slip'] };
  const work = must(stairRectangles({ ...stair, treads, rows: stair.rows.slice(1) })).map((rectangle) =>
    must(pieceFromRectangle('p', rectangle, countingIds())).segments.map(({ profile, extras }) =>
      [profile, extras].join(),
    ),
  );
  expect(work).toEqual([
    [',', ',', 'Bullnose,Anti-slip', 'Bullnose,'],
    [',', ',', ',', ','],
  ]);
});

test('the last tread under a winder is as deep as the others', () => {
  expect(piecesOf({ riserOnLastTread: true })[1][1]).toBe('904 × 305');
});

test.each([
  [{}, undefined],
  [{ widthMm: 260 }, 'Step 2 has a width of 260 mm, and the one below it 900 mm.'],
  [{ goingMm: 175 }, 'Step 2 has a going of 175 mm, and the one below it 270 mm.'],
  [{ riseMm: 904 }, 'Step 2 has a rise of 904 mm, and the one below it 182 mm.'],
])('a step with %j beside its neighbour: %s', (slip, words) => {
  expect(oddStep({ ...stair, rows: [stair.rows[0], { ...stair.rows[1], ...slip }] })).toBe(words);
});
