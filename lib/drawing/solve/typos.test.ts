import { array, assert, constantFrom, double, integer, nat, property } from 'fast-check';

import { distance } from '@/lib/geometry/point';
import { edited, pieceOf, rectangle } from '@/testing/jobs';
import { U_CORNERS } from '@/testing/shapes';

import { solveOutline } from './solve-outline';
import { wordFinding } from '../checks/findings';
import { clearAngle, confirmFreeing, measureAngle, measureDiagonal, measureSide } from '../edits/measure';
import { drawTo, splitSide } from '../edits/outline';
import { copyPiece, mirrorPiece, turnPiece } from '../edits/whole-piece';

const idOf = (piece, index) => piece.segments[index].id;
const sides = (...lengths) => lengths.map((mm, side) => ({ side, mm }));
const faults = (piece) => solveOutline(piece).faults.map(({ kind }) => kind);
const doubts = (piece) => solveOutline(piece).doubts.map(({ kind }) => kind);
const angles = (piece) => solveOutline(piece).sides.map(({ cornerDeg }) => Number(cornerDeg.toFixed(3)));
const run = (...measure) => pieceOf({ outline: rectangle(3000, 600), measure });
const closed = (corners) => [...corners, corners[0]];
const SQUARE = { corner: 0, degrees: 90 };

const uTop = (sideB) =>
  pieceOf({
    outline: closed(U_CORNERS),
    measure: [...sides(3400, sideB, 620, 1480, 2145, 1235, 620, 1870), { corner: 0, degrees: 88.6 }],
  });

describe('a gap that freed corners close', () => {
  test('is a fault over 60 mm, and a doubt over 10', () => {
    const withDepth = (mm) => run(...sides(3000, 620, 3000, mm), SQUARE);
    expect([630, 631, 680, 681].map((mm) => [...faults(withDepth(mm)), ...doubts(withDepth(mm))])).toEqual([
      [],
      ['unchecked-gap'],
      ['unchecked-gap'],
      ['freed-gap'],
    ]);
    expect(wordFinding(solveOutline(withDepth(720)).faults[0])).toContain('gap of 100 mm');
    expect([faults(uTop(2100)), faults(uTop(2400))[0]]).toEqual([[], 'freed-gap']);
  });

  test('shows a slip of 90 mm or more in any side of any U', () => {
    const skew = array(integer({ min: -6, max: 6 }), { minLength: 16, maxLength: 16 });
    assert(
      property(
        skew,
        nat(7),
        integer({ min: 90, max: 270 }),
        constantFrom(1, -1),
        (offsets, slipped, mm, sign) => {
          const room = U_CORNERS.map(([x, y], at) => ({
            x: x + offsets[2 * at],
            y: y + offsets[2 * at + 1],
          }));
          const lengths = room.map((corner, at) => Math.round(distance(corner, room[(at + 1) % 8])));
          const measure = [
            ...sides(...lengths),
            { diagonal: [1, 7], mm: Math.round(distance(room[1], room[7])) },
          ];
          const honest = pieceOf({ outline: closed(U_CORNERS), measure });
          expect(faults(honest)).toEqual([]);
          expect(
            faults(edited(honest, measureSide(idOf(honest, slipped), lengths[slipped] + sign * mm))),
          ).not.toEqual([]);
        },
      ),
    );
  });

  test('stays confirmed until it moves by 10 mm, even to one as wide the other way', () => {
    const top = edited(run(...sides(3000, 620, 3000, 720), SQUARE), confirmFreeing);
    const withDepth = (mm) => faults(edited(top, measureSide(idOf(top, 3), mm)));
    expect([faults(top), doubts(top), faults(edited(top, mirrorPiece, turnPiece))]).toEqual([[], [], []]);
    expect([729, 730, 520].map(withDepth)).toEqual([[], ['freed-gap'], ['freed-gap']]);
  });

  test("takes a corner's confirmation with it when it moves, though the corner hardly has", () => {
    const top = edited(run(...sides(3000, 600, 3040, 600), SQUARE), confirmFreeing);
    expect(faults(edited(top, measureSide(idOf(top, 3), 605)))).toEqual([]);
    expect(faults(edited(top, measureSide(idOf(top, 3), 611)))).toContain('freed-corner');
  });

  test('cannot be drawn or copied away', () => {
    const top = uTop(2400);
    for (const edit of [copyPiece('Copy'), splitSide(idOf(top, 0), { x: 900, y: 0 })])
      expect(() => edited(top, edit)).toThrow('Mend this first');
  });
});

describe('a spare measurement', () => {
  const tapered = run(...sides(3000, 620, 3000, 640), SQUARE);
  const across = (piece, a, b) =>
    Math.round(distance(...[a, b].map((at) => solveOutline(piece).sides[at].from)));

  test('vouches for a gap if it agrees, be it a diagonal or a check measure', () => {
    const [cornerIds, mm] = [[idOf(tapered, 1), idOf(tapered, 3)], across(tapered, 1, 3)];
    const both = edited(tapered, measureDiagonal(idOf(tapered, 0), idOf(tapered, 2), across(tapered, 0, 2)));
    const checked = (measuredMm) =>
      doubts({ ...both, checkMeasure: { cornerIds, measuredMm, source: 'manual' } });
    expect(doubts(edited(both, measureDiagonal(...cornerIds, mm)))).toEqual([]);
    expect([checked(mm + 4), checked(mm + 20)]).toEqual([[], ['unchecked-gap']]);
  });

  test('does not if no slip along the gap could have moved it', () => {
    expect(doubts(edited(tapered, measureAngle(idOf(tapered, 1), 90)))).toEqual(['unchecked-gap']);
  });

  test('is wanted for a diagonal that was over 10 mm off before it freed the corners', () => {
    const skewed = (mm) => run(...sides(3000, 600, 3000, 600), { diagonal: [0, 2], mm });
    expect([doubts(skewed(3069)), doubts(skewed(3075))]).toEqual([[], ['unchecked-diagonal']]);
    const top = skewed(3075);
    expect(doubts(edited(top, measureDiagonal(idOf(top, 1), idOf(top, 3), across(top, 1, 3))))).toEqual([]);
  });
});

describe('corners drawn by eye', () => {
  const KITE = [
    [0, 0],
    [700, -450],
    [1900, 0],
    [700, 450],
  ];
  const between = (a, b) => Math.hypot(KITE[a][0] - KITE[b][0], KITE[a][1] - KITE[b][1]);
  const kiteSides = sides(...KITE.map((_, at) => between(at, (at + 1) % 4)));

  test('give way to four sides and a diagonal, however rough the sketch', () => {
    const wobble = array(integer({ min: -160, max: 160 }), { minLength: 8, maxLength: 8 });
    assert(
      property(wobble, double({ min: 0.3, max: 3, noNaN: true }), nat(1), (offsets, scale, from) => {
        const sketch = KITE.map(([x, y], at) => [
          scale * (x + offsets[2 * at]),
          scale * (y + offsets[2 * at + 1]),
        ]);
        const measure = [...kiteSides, { diagonal: [from, from + 2], mm: between(from, from + 2) }];
        const kite = pieceOf({ outline: closed(sketch), measure });
        const corners = solveOutline(kite).sides.map((side) => side.from);
        expect([faults(kite), doubts(kite)]).toEqual([[], []]);
        expect(distance(corners[1 - from], corners[3 - from])).toBeCloseTo(between(1 - from, 3 - from), 1);
      }),
    );
  });

  test('include one that a tap snapped square by chance, which is then a doubt', () => {
    const tapped = (...corners) =>
      edited(pieceOf({ outline: [] }), ...[...corners, [0, 0]].map(([x, y]) => drawTo({ x, y })));
    const measured = (piece, lengths, mm) =>
      edited(
        piece,
        ...lengths.map((each, side) => measureSide(idOf(piece, side), each)),
        measureDiagonal(idOf(piece, 0), idOf(piece, 2), mm),
      );
    const kite = measured(
      tapped([500, -500], [1700, 0], [600, 600]),
      kiteSides.map(({ mm }) => mm),
      1900,
    );
    expect([faults(kite), doubts(kite)]).toEqual([[], ['unchecked-corner']]);
    const splayed = measured(tapped([3000, 0], [2400, 600], [0, 600]), [3000, 849, 2400, 700], 2474);
    expect(faults(splayed)).toContain('freed-gap');
  });

  test('are no excuse for a gap while the measurements leave the shape free', () => {
    const outline = closed([
      [0, 0],
      [900, -300],
      [1700, 200],
      [1300, 1000],
      [200, 800],
    ]);
    const measure = [...sides(950, 940, 1200, 1120, 820), { diagonal: [0, 2], mm: 1710 }];
    expect(faults(pieceOf({ outline, measure }))).toEqual(['freed-gap']);
    expect(faults(pieceOf({ outline, measure: [...measure, { diagonal: [0, 3], mm: 1640 }] }))).toEqual([]);
  });

  test('are not those of the copy of a skewed piece', () => {
    const copy = edited(run(...sides(3000, 620, 3008, 627), { corner: 0, degrees: 89.5 }), copyPiece('Copy'));
    const lengths = [3000, 620, 3008, 727].map((mm, side) => measureSide(idOf(copy, side), mm));
    expect(faults(edited(copy, ...lengths, measureDiagonal(idOf(copy, 0), idOf(copy, 2), 3075)))).toContain(
      'freed-gap',
    );
  });
});

describe('an angle', () => {
  test.each([190.5, 200, 225, 270, 300])(
    'at an inside corner of %d° means the same from either side',
    (degrees) => {
      const turn = ((degrees - 180) * Math.PI) / 180;
      const [x, y] = [1500 - 800 * Math.cos(turn), 600 + 800 * Math.sin(turn)];
      const outline = closed([
        [0, 0],
        [3000, 0],
        [3000, 600],
        [1500, 600],
        [x, y],
        [0, y],
      ]);
      const typed = (entry) => angles(pieceOf({ outline, measure: [{ corner: 3, degrees: entry }] }));
      expect(typed(360 - degrees - 1)).toEqual(typed(degrees + 1));
      expect(typed(360 - degrees)[3]).toBe(degrees);
    },
  );

  test('that is cleared leaves its corners square again, even after a split', () => {
    const top = run(...sides(3000, 600), { corner: 1, degrees: 88 });
    const split = edited(top, splitSide(idOf(top, 2), { x: 1000, y: 600 }));
    expect(angles(edited(top, clearAngle(idOf(top, 1))))).toEqual([90, 90, 90, 90]);
    expect(angles(edited(split, clearAngle(idOf(top, 1))))).toEqual([90, 90, 90, 180, 90]);
  });
});

describe('honest measurements that disagree by a millimetre', () => {
  const skewOf = (piece) => Math.max(...angles(piece).map((degrees) => Math.abs((degrees % 180) - 90)));

  test.each([0, 1, 2, 3, 4, 5])(
    'an angle and the diagonal across it, in an L drawn from corner %i',
    (first) => {
      const corners = [
        [0, 0],
        [3000, 0],
        [3000, 620],
        [620, 620],
        [620, 2000],
        [0, 2000],
      ];
      const at = (index) => (index + 6 - first) % 6;
      for (const mm of [3562, 3563, 3564, 3565, 3566]) {
        const top = pieceOf({
          outline: closed([...corners.slice(first), ...corners.slice(0, first)]),
          measure: [
            ...[3085, 618, 2452, 1214, 620, 1845].map((length, side) => ({ side: at(side), mm: length })),
            { corner: at(0), degrees: 88.9 },
            { diagonal: [at(1), at(5)], mm },
          ],
        });
        expect(faults(top)).toEqual([]);
        expect(skewOf(top)).toBeLessThan(1.3);
      }
    },
  );

  test('a diagonal that runs in line with a side, from one arm of a U to the other', () => {
    const top = (mm) =>
      pieceOf({
        outline: closed(U_CORNERS),
        measure: [
          ...sides(2998, 1803, 598, 1200, 1796, 1197, 598, 1796),
          { diagonal: [0, 2], mm: 3500 },
          { diagonal: [3, 7], mm },
          { corner: 0, degrees: 89.9 },
          { corner: 4, degrees: 269.7 },
        ],
      });
    expect(faults(top(2398))).toEqual([]);
    expect(skewOf(top(2398))).toBeLessThan(1.3);
    expect(faults(top(2378))).not.toEqual([]);
  });
});
