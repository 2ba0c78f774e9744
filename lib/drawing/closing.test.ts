import { assert, constantFrom, integer, nat, property } from 'fast-check';

import { wordFinding } from '@/lib/drawing/checks/findings';
import { chordOf } from '@/lib/geometry/span';
import { cutPiece } from '@/lib/parts/cut-piece';
import { doubtsOf } from '@/lib/parts/doubts';
import { countingIds } from '@/testing/ids';
import { edited, pieceOf, piecesOfJob, rectangle } from '@/testing/jobs';

import { suspectsOf } from './checks/suspects';
import { clearSide, confirmCorner, measureDiagonal, measureSide } from './edits/measure';
import { joinEnds, nearMissMm } from './edits/near-miss';
import { addCornerNotch, addNotch } from './edits/notches';
import { closeOutline, drawMeasured, drawTo } from './edits/outline';
import { fitTriangle } from './edits/triangle';
import { copyPiece } from './edits/whole-piece';
import { solveOutline } from './solve/solve-outline';
import { pieceFromTemplate, setPolygonSides } from './templates';

const CLOCKWISE = [0, 270, 180, 90];
const U = {
  lengths: [3000, 1800, 600, 1200, 1800, 1200, 600, 1800],
  ways: [0, 270, 180, 90, 180, 270, 180, 90],
};

const PILLAR = { alongMm: 800, widthMm: 150, depthMm: 60 };

const typed = (lengths, ways = CLOCKWISE) =>
  edited(
    pieceFromTemplate('project', 'Top', 'freeform', countingIds()),
    ...lengths.map((mm, side) => drawMeasured(mm, ways[side])),
  );
const idOf = (piece, index) => piece.segments[index].id;
const lengthsOf = (piece) => solveOutline(piece).sides.map((side) => Math.round(chordOf(side) * 100) / 100);
const named = (piece) =>
  suspectsOf(piece).map(({ name, value, suggested, closes }) => [name, value, closes && suggested]);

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
        expect(solveOutline(joined).faults.map(wordFinding)).toEqual([
          `Not closed: the measurements leave a gap of ${slip} mm.`,
        ]);
        expect(suspectsOf(joined).map(({ suggested, closes }) => closes && suggested)).toContain(
          U.lengths[wrong],
        );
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
    expect(named(piecesOfJob('site-transposed-digits')[0])).toEqual([
      ['side A', 2340, 2430],
      ['side C', 2430, 2340],
    ]);
  });

  test('have no such number when two are wrong', () => {
    const joined = edited(typed([2340, 600, 2343, 604]), joinEnds);
    expect(suspectsOf(joined).map(({ suggested }) => suggested)).toEqual(Array(4).fill(undefined));
  });

  test('are the whole length of a notched side, and not the notch', () => {
    const top = pieceOf({ outline: rectangle(2000, 600), measure: [{ side: 0, mm: 2430 }] });
    const notched = edited(top, addNotch('notch', idOf(top, 0), PILLAR), measureSide(idOf(top, 2), 2340));
    expect(named(notched)).toEqual([
      ['side A', 2430, 2340],
      ['side C', 2340, 2430],
    ]);
  });
});

describe('the suspects behind a diagonal', () => {
  const alcove = (front, across) =>
    pieceOf({
      outline: rectangle(2000, 600),
      measure: [
        ...[2410, 600, front, 607].map((mm, side) => ({ side, mm })),
        { diagonal: [0, 2], mm: across },
      ],
    });
  const names = (piece) => suspectsOf(piece).map(({ name }) => name);

  test.each([2849, 249])('are the diagonal alone, when that is typed as %d', (mm) => {
    expect(suspectsOf(alcove(2417, mm))).toMatchObject([
      { name: 'diagonal D/A to B/C', suggested: expect.closeTo(2483.6, 1) },
    ]);
  });

  test('are none where the corners were only drawn by eye', () => {
    const bay = pieceOf({
      outline: [
        [0, 0],
        [1200, 0],
        [1420, -520],
        [-220, -520],
        [0, 0],
      ],
      measure: [
        ...[
          [0, 1200],
          [1, 566],
          [3, 566],
        ].map(([side, mm]) => ({ side, mm })),
        ...[
          [0, 2],
          [1, 3],
        ].map((diagonal) => ({ diagonal, mm: 1649 })),
      ],
    });
    expect(names(bay)).toEqual([]);
  });

  test('are the mistyped side, and not the one that the diagonal bears out', () => {
    expect(names(alcove(2471, 2489))).toEqual(['side C']);
  });
});

test('a triangle takes the corners that its three sides give, drawn either way round', () => {
  for (const y of [500, -500]) {
    const drawn = (third) =>
      pieceOf({
        outline: [
          [0, 0],
          [1000, 0],
          [830, y],
          [0, 0],
        ],
        measure: [900, 600, third].map((mm, side) => ({ side, mm })),
      });
    const fitted = edited(drawn(1000), fitTriangle);
    expect([solveOutline(fitted).faults, doubtsOf(cutPiece(fitted, { thicknessMm: 20 }))]).toEqual([[], []]);
    expect(solveOutline(fitted).sides[1].cornerDeg).toBeCloseTo(80.94, 2);
    expect(Math.sign(solveOutline(fitted).sides[2].from.y)).toBe(Math.sign(y));
    expect(fitTriangle(drawn(1500), countingIds()).ok).toBe(false);
  }
});

describe('a corner is a doubt', () => {
  const loose = (piece) =>
    doubtsOf(cutPiece(piece, { thicknessMm: 20 })).filter(({ kind }) => kind === 'guessed-corner');

  test('when it was drawn by eye, until enough is measured', () => {
    const bay = (...more) =>
      pieceOf({
        outline: [
          [0, 0],
          [370, 594],
          [1870, 594],
          [2240, 0],
          [0, 0],
        ],
        measure: [...[700, 1500, 700].map((mm, side) => ({ side, mm })), ...more],
      });
    expect(wordFinding(loose(bay())[0])).toMatch(/^Corner .* is still a guess/);
    expect(solveOutline(bay({ corner: 1, degrees: 135 })).closed).toBe(false);
    const measured = bay({ corner: 1, degrees: 135 }, { corner: 2, degrees: 135 });
    expect(doubtsOf(cutPiece(measured, { thicknessMm: 20 }))).toEqual([]);
    expect(lengthsOf(measured)[3]).toBeCloseTo(2489.95, 1);
  });

  test('when a finger’s tap snapped it to 45°, until it is confirmed', () => {
    const bay = pieceOf({
      outline: [
        [0, 0],
        [1200, 0],
        [1565, -365],
        [-435, -365],
        [0, 0],
      ],
      measure: [
        { side: 0, mm: 1200 },
        { side: 2, mm: 2000 },
        { corner: 0, degrees: 140 },
      ],
    });
    expect(wordFinding(loose(bay)[0])).toMatch(/^Corner A\/B \(135°/);
    const confirmed = edited(bay, confirmCorner(idOf(bay, 1)), confirmCorner(idOf(bay, 2)));
    expect(doubtsOf(cutPiece(confirmed, { thicknessMm: 20 }))).toEqual([]);
  });

  test('in the copy of a skewed piece', () => {
    const top = pieceOf({
      outline: rectangle(2400, 600),
      measure: [
        { side: 0, mm: 2400 },
        { side: 3, mm: 600 },
        { corner: 0, degrees: 88 },
      ],
    });
    expect(loose(top)).toEqual([]);
    expect(loose(edited(top, copyPiece('Copy')))).toHaveLength(1);
  });

  test('but not when a notch takes away a corner of the diagonal that fixed it', () => {
    const [alcove] = piecesOfJob('site-alcove');
    const notched = edited(
      alcove,
      addCornerNotch(alcove.diagonals[0].cornerIds[0], { beforeMm: 200, afterMm: 300 }),
    );
    expect(doubtsOf(cutPiece(notched, { thicknessMm: 20 }))).toEqual([]);
  });

  test('and nor is anything else, after a check diagonal that agrees', () => {
    const top = pieceFromTemplate('project', 'Top', 'l-shape', countingIds());
    const sides = [
      [0, 3000],
      [1, 600],
      [4, 600],
      [5, 2000],
    ].map(([side, mm]) => measureSide(idOf(top, side), mm));
    const checked = edited(top, ...sides, measureDiagonal(idOf(top, 1), idOf(top, 5), 3606));
    expect(doubtsOf(cutPiece(checked, { thicknessMm: 20 }))).toEqual([]);
  });

  test('when too few diagonals have moved it', () => {
    const withDiagonals = (count) =>
      pieceOf({
        outline: [
          [0, 1800],
          [3000, 1800],
          [3000, 0],
          [2400, 0],
          [2400, 1200],
          [600, 1200],
          [600, 0],
          [0, 0],
          [0, 1800],
        ],
        measure: [
          ...[3215, 2100.1, 620, 1482.1, 1990, 1135.1, 620.1, 1742.1].map((mm, side) => ({ side, mm })),
          ...[
            [0, 2, 3861],
            [5, 1, 2674.7],
            [7, 1, 3676],
            [4, 2, 1607.1],
            [6, 0, 1849.4],
          ]
            .slice(0, count)
            .map(([a, b, mm]) => ({ diagonal: [a, b], mm })),
        ],
      });
    expect([1, 2, 3, 4, 5].map((count) => loose(withDiagonals(count)).length)).toEqual([1, 1, 1, 1, 0]);
  });

  test('but not in a template, a reference job or an outline of typed directions', () => {
    const polygon = pieceFromTemplate('project', 'Table', 'polygon', countingIds());
    const sill = edited(typed([700, 1500, 650], [37.5, 0, 315]), closeOutline());
    const jobs = ['site-alcove', 'site-wall-out-of-square', 'parts-kitchen'].flatMap(piecesOfJob);
    expect([edited(polygon, setPolygonSides(7, 400)), sill, ...jobs].flatMap(loose)).toEqual([]);
  });
});
