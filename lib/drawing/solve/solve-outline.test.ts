import { array, assert, boolean, constantFrom, double, integer, nat, property } from 'fast-check';

import { wordFinding } from '@/lib/drawing/checks/findings';
import { bearing, distance, minus, rotate } from '@/lib/geometry/point';
import { chordOf, radiusOf } from '@/lib/geometry/span';
import { edited, pieceOf, piecesOfJob, rectangle } from '@/testing/jobs';
import { anyRecipe, cook } from '@/testing/random-pieces';
import { U_CORNERS as U } from '@/testing/shapes';

import { solveOutline } from './solve-outline';
import { curveSide, setRadius, setRise } from '../edits/curve';
import { clearSide, confirmFreeing, confirmSide, measureAngle, measureSide } from '../edits/measure';

const L = [
  [0, 0],
  [2400, 0],
  [2400, 600],
  [600, 600],
  [600, 1800],
  [0, 1800],
];
const ring = (corners) => [...corners, corners[0]];
const solved = (corners, ...measure) => solveOutline(pieceOf({ outline: ring(corners), measure }));
const lengths = ({ sides }) => sides.map((side) => Math.round(chordOf(side) * 100) / 100);
const angles = ({ sides }) => sides.map(({ cornerDeg }) => Math.round(cornerDeg * 100) / 100);
const kinds = (piece) => solveOutline(piece).faults.map(({ kind }) => kind);
const idOf = (piece, index) => piece.segments[index].id;

describe('a changed length', () => {
  test('goes to the side that faces it, so depths stay', () => {
    expect(lengths(solved(L, { side: 0, mm: 3000 }))).toEqual([3000, 600, 2400, 1200, 600, 1800]);
    expect(lengths(solved(U, { side: 1, mm: 2300 }))).toEqual([3000, 2300, 600, 1700, 1800, 1200, 600, 1800]);
    expect(lengths(solved(U, { side: 0, mm: 3200 }, { side: 2, mm: 620 }))).toEqual([
      3200, 1800, 620, 1200, 1980, 1200, 600, 1800,
    ]);
  });

  test('never turns a side inside out: what cannot be taken is a gap', () => {
    expect(solved(L, { side: 0, mm: 500 }).closed).toBe(false);
    expect(lengths(solved(L, { side: 0, mm: 500 }, { side: 4, mm: 200 }))).toEqual([
      500, 600, 300, 1200, 200, 1800,
    ]);
  });

  test('says which derived sides follow from the measured ones', () => {
    const fixed = (outline) => outline.sides.map((side) => side.fixed);
    expect(fixed(solved(rectangle(2000, 600).slice(0, 4), { side: 0, mm: 3000 }))).toEqual([
      true,
      false,
      true,
      false,
    ]);
    expect(fixed(solved(L, { side: 0, mm: 3000 }))).toEqual([true, false, false, false, false, false]);
    expect(fixed(solved(L, { side: 0, mm: 3000 }, { side: 4, mm: 600 }))).toEqual([
      true,
      false,
      true,
      false,
      true,
      false,
    ]);
  });
});

describe('a measured angle', () => {
  test('is taken up by the corner that keeps the fronts along their walls', () => {
    expect(angles(solved(L, { corner: 0, degrees: 91 }))).toEqual([91, 90, 90, 269, 90, 90]);
    expect(angles(solved(U, { corner: 0, degrees: 90.6 }, { corner: 1, degrees: 89.3 }))).toEqual([
      90.6, 89.3, 90, 90, 270.7, 269.4, 90, 90,
    ]);
  });

  test('leaves a front square when that corner is typed too', () => {
    expect(angles(solved(L, { corner: 0, degrees: 91 }, { corner: 3, degrees: 270 }))).toEqual([
      91, 90, 90, 270, 90, 89,
    ]);
  });

  test('read in the air of an inside corner means the same corner', () => {
    expect(angles(solved(L, { corner: 3, degrees: 89.5 }))[3]).toBe(270.5);
    expect(angles(solved(L, { corner: 3, legsMm: [1000, 1000], acrossMm: 1420 }))[3]).toBe(269.53);
  });

  test('is a fault when the corners cannot add up', () => {
    const measure = [90, 90, 90, 92].map((degrees, corner) => ({ corner, degrees }));
    expect(kinds(pieceOf({ outline: rectangle(2000, 600), measure }))).toEqual(['missed-angle']);
  });
});

describe('closing', () => {
  test('shows a typo as a gap, and closes once its side is derived', () => {
    const [piece] = piecesOfJob('site-transposed-digits');
    expect(wordFinding(solveOutline(piece).faults[0])).toBe(
      'Not closed: the measurements leave a gap of 90 mm.',
    );
    expect(lengths(solveOutline(edited(piece, clearSide(idOf(piece, 2)))))).toEqual([2340, 600, 2340, 600]);
  });

  test('counts 1 mm as closed, and no more', () => {
    const withFront = (mm) =>
      solved(rectangle(2000, 600).slice(0, 4), { side: 0, mm: 2000 }, { side: 2, mm });
    expect([2001, 2001.1].map((mm) => withFront(mm).closed)).toEqual([true, false]);
    expect(withFront(2001).sides[3].to).toEqual(withFront(2001).sides[0].from);
  });

  test('never closes an outline that was drawn open', () => {
    const piece = pieceOf({
      outline: [
        [0, 0],
        [2000, 0],
        [2000, 600],
        [0, 600],
        [0, 100],
      ],
      measure: [{ side: 3, mm: 600 }],
    });
    expect(kinds(piece)).toEqual(['open']);
  });

  test('holds a far-freed corner as a fault until it is confirmed, and again if it moves on', () => {
    const [piece] = piecesOfJob('site-typo-behind-a-diagonal');
    const confirmed = edited(piece, confirmFreeing);
    expect(kinds(piece)).toEqual(['freed-gap']);
    expect(kinds(confirmed)).toEqual([]);
    expect(kinds(edited(confirmed, measureSide(idOf(piece, 2), 2470)))).toEqual(['freed-gap']);
    expect(kinds(edited(confirmed, measureSide(idOf(piece, 2), 2390)))).toContain('freed-corner');
  });

  test('shares a millimetre between two diagonals, and names one that is far off', () => {
    const withSecond = (mm) =>
      pieceOf({
        outline: rectangle(2000, 600),
        measure: [
          ...[2400, 700, 2400, 700].map((side, index) => ({ side: index, mm: side })),
          { diagonal: [0, 2], mm: 2500 },
          { diagonal: [1, 3], mm },
        ],
      });
    expect(kinds(withSecond(2501))).toEqual([]);
    expect(lengths(solveOutline(withSecond(2501)))).toEqual([2400, 700, 2400, 700]);
    expect(kinds(withSecond(2520))).toContain('missed-diagonal');
    expect(kinds(withSecond(5200))).toContain('missed-diagonal');
  });
});

describe('an arc', () => {
  const top = pieceOf({ outline: rectangle(1200, 600) });
  const front = idOf(top, 0);
  const frontOf = (...edits) => solveOutline(edited(top, ...edits)).sides[0];

  test('is given by chord and rise, in either order', () => {
    expect(radiusOf(frontOf(setRise(front, 100)))).toBeCloseTo(1850, 6);
    expect(
      radiusOf(frontOf(measureSide(front, 900), setRise(front, 100), measureSide(front, 1200))),
    ).toBeCloseTo(1850, 6);
  });

  test('keeps its sweep when its chord changes, unless its radius was typed', () => {
    expect(frontOf(curveSide(front), measureSide(front, 2400)).sweep).toBe(frontOf(curveSide(front)).sweep);
    expect(radiusOf(frontOf(setRadius(front, 2000), measureSide(front, 2400)))).toBeCloseTo(2000, 6);
  });

  test('refuses a radius under half the chord, and faults a chord that outgrows it', () => {
    expect(setRadius(front, 599)(top)).toEqual({
      ok: false,
      reason: expect.stringContaining('between 600 and'),
    });
    expect(kinds(edited(top, setRadius(front, 600), measureSide(front, 1300)))).toEqual(['arc-misfit']);
  });
});

test('a skewed L or U is recovered from its sides and enough diagonals, in any order and either direction', () => {
  const skew = array(double({ min: -9, max: 9, noNaN: true }), { minLength: 16, maxLength: 16 });
  const shuffle = array(nat(), { minLength: 13, maxLength: 13 });
  assert(
    property(
      constantFrom(L, U),
      skew,
      integer({ min: 0, max: 900 }),
      boolean(),
      nat(7),
      shuffle,
      (template, offsets, growth, reversed, first, order) => {
        const count = template.length;
        const truth = template.map(([x, y], i) => ({
          x: x + (x > 1000 ? growth : 0) + offsets[2 * i],
          y: y + (y > 1000 ? growth / 2 : 0) + offsets[2 * i + 1],
        }));
        const source = template.map((_, i) => ((reversed ? count - i : i) + first) % count);
        const across =
          count === 6
            ? [
                [0, 3],
                [0, 2],
                [0, 4],
              ]
            : [
                [0, 5],
                [1, 4],
                [0, 4],
                [1, 3],
                [0, 6],
              ];
        const measure = [
          ...source.map((from, side) => ({
            side,
            mm: distance(truth[from], truth[source[(side + 1) % count]]),
          })),
          ...across.map(([a, b]) => ({
            diagonal: [source.indexOf(a), source.indexOf(b)],
            mm: distance(truth[a], truth[b]),
          })),
        ]
          .map((entry, index) => ({ entry, rank: order[index] }))
          .sort((a, b) => a.rank - b.rank)
          .map(({ entry }) => entry);

        const { sides, closed } = solved(
          source.map((i) => template[i]),
          ...measure,
        );
        const turn = bearing(sides[0].from, sides[0].to) - bearing(truth[source[0]], truth[source[1]]);
        expect(closed).toBe(true);
        sides.forEach(({ from, fixed }, i) => {
          expect(
            distance(minus(from, sides[0].from), rotate(minus(truth[source[i]], truth[source[0]]), turn)),
          ).toBeLessThan(0.05);
          expect(fixed).toBe(true);
        });
      },
    ),
  );
});

test('confirming a length or an angle as it is shown moves nothing', () => {
  const rectilinear = (kinds) =>
    anyRecipe(kinds, 3).filter(({ template }) => ['rectangle', 'l-shape', 'u-shape'].includes(template));
  const stays = (piece, edit) => {
    const before = solveOutline(piece);
    if (before.faults.length > 0) return;
    solveOutline(edited(piece, edit)).sides.forEach(({ from }, i) =>
      expect(distance(from, before.sides[i].from)).toBeLessThan(0.2),
    );
  };
  assert(
    property(rectilinear(['length']), nat(), (recipe, place) => {
      const piece = cook({ ...recipe, throws: recipe.throws.slice(0, 1) });
      stays(piece, confirmSide(idOf(piece, place % piece.segments.length)));
    }),
  );
  const wall = pieceOf({ outline: ring(L), measure: [{ corner: 0, degrees: 90.47 }] });
  solveOutline(wall).sides.forEach(({ segment, cornerDeg }) =>
    stays(wall, measureAngle(segment.id, cornerDeg)),
  );
});
