import { cutPiece } from '@/lib/parts/cut-piece';
import { stateOfPiece } from '@/lib/parts/summary';
import { L_OUTLINE } from '@/testing/cut-jobs';
import { edited, pieceOf, rectangle } from '@/testing/jobs';

import { checkDoubts, isChecked, offeredCheck } from './check-measure';
import { suspectsOf } from './suspects';
import { measureCheck, takeCheckAsDiagonal } from '../edits/check-measure';
import { measureDiagonal } from '../edits/measure';
import { addCornerNotch } from '../edits/notches';

const cut = (piece) => cutPiece(piece, { thicknessMm: 20 });
const idOf = (piece, index) => piece.segments[index].id;
const lengths = (...all) => all.flatMap((mm, side) => (mm ? { side, mm } : []));
const top = (...all) => pieceOf({ outline: rectangle(2000, 600), measure: lengths(...all) });
const checked = (piece, mm) => edited(piece, measureCheck(idOf(piece, 0), idOf(piece, 2), mm));
const offered = (piece) =>
  offeredCheck(piece)?.cornerIds.map((id) => piece.segments.findIndex((each) => each.id === id));

test.each([
  [2505, true, [], []],
  [2494, false, ['check-off'], []],
  [2560, false, ['check-off'], []],
  [2561, false, [], ['missed-check']],
])('a check measure of %d where the drawing has 2500 changes no shape', (mm, reads, doubts, faults) => {
  const piece = top(2400, 700);
  const after = cut(checked(piece, mm));
  const kinds = (findings) => findings.map(({ kind }) => kind);
  expect([isChecked(after), kinds(checkDoubts(after)), kinds(after.faults)]).toEqual([reads, doubts, faults]);
  expect(after.edges).toEqual(cut(piece).edges);
  expect(stateOfPiece(after).startsWith('Checked')).toBe(reads);
});

test('taken as a diagonal, it shapes the piece and checks nothing', () => {
  const piece = checked(top(2400, 700, 2400, 700), 2512);
  const taken = cut(edited(piece, takeCheckAsDiagonal));
  expect([taken.faults, taken.piece.checkMeasure, taken.outline.sides[1].cornerDeg]).toEqual([
    [],
    undefined,
    expect.closeTo(91.03),
  ]);
  expect(isChecked(cut(edited(piece, measureDiagonal(idOf(piece, 0), idOf(piece, 2), 2512))))).toBe(false);
});

test('it never stands in for a measurement, nor overwrites one', () => {
  const piece = top(2400, 700);
  expect(measureCheck(idOf(piece, 0), idOf(piece, 1), 2400)(piece).reason).toContain('already');
  const both = edited(checked(piece, 2512), measureDiagonal(idOf(piece, 0), idOf(piece, 2), 2500));
  expect(takeCheckAsDiagonal(both).reason).toContain('already');
});

test('when it is far off, the likeliest slip is named first', () => {
  expect(suspectsOf(checked(top(2040, 700), 2500))[0]).toMatchObject({
    name: 'side A',
    suggested: expect.closeTo(2400, -1),
  });
});

describe('the offer', () => {
  test('exposes what no other measurement vouches for', () => {
    expect(offeredCheck(top(2400, 700)).exposed).toEqual(['side A', 'side B']);
    expect(offeredCheck(top(2400, 700, 2400)).exposed).toEqual(['side B']);
    expect(offeredCheck(top(2400, 700, 2400, 700)).exposed).toEqual([]);
  });

  test('on an L runs from front to front, which shows both walls and both depths', () => {
    const sides = { 1: { allowanceMm: -3 }, 4: { allowanceMm: -3 } };
    const piece = pieceOf({ outline: L_OUTLINE, measure: lengths(3000, 620, 0, 0, 620, 2000), sides });
    expect([offered(piece), offeredCheck(piece).exposed]).toEqual([
      [2, 4],
      ['side A', 'side B', 'side E', 'side F'],
    ]);
  });

  test('goes through no wall or pillar, and to no corner that a notch removes', () => {
    const wall = { edge: 'backsplash', splashMm: 100 };
    const roundAWall = pieceOf({
      outline: L_OUTLINE,
      measure: lengths(3000, 620, 0, 0, 620, 2000),
      sides: { 2: wall, 3: wall },
    });
    expect([
      [0, 2],
      [0, 3],
      [0, 4],
      [1, 3],
      [3, 5],
    ]).toContainEqual(offered(roundAWall));
    const piece = top(2400, 700);
    expect(offered(edited(piece, addCornerNotch(idOf(piece, 0), { beforeMm: 100, afterMm: 100 })))).toEqual([
      1, 3,
    ]);
    const pillar = { notch: 2, alongMm: 200, widthMm: 300, depthMm: 200 };
    expect(
      offered(pieceOf({ outline: rectangle(2400, 700), measure: [...lengths(2400, 700), pillar] })),
    ).toEqual([1, 3]);
  });
});
