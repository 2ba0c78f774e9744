import { assert, property } from 'fast-check';

import { wordFinding } from '@/lib/drawing/checks/findings';
import { boxOf, heightOf, widthOf } from '@/lib/geometry/box';
import { distance } from '@/lib/geometry/point';
import { chordOf, radiusOf } from '@/lib/geometry/span';
import { pieceSchema } from '@/lib/model/piece';
import { cutPiece } from '@/lib/parts/cut-piece';
import { doubtsOf } from '@/lib/parts/doubts';
import { countingIds } from '@/testing/ids';
import { edited, pieceOf, piecesOfJob, rectangle } from '@/testing/jobs';
import { anyRecipe, anyThrow, cook, editFor, EVERY_EDIT } from '@/testing/random-pieces';

import { snapNextCorner } from '../snap';
import { solveOutline } from '../solve/solve-outline';
import { measureEverySide, pieceFromTemplate, setPolygonSides } from '../templates';
import { confirmCurve, curveSide } from './curve';
import {
  addCentredCutout,
  addCutout,
  addTapHole,
  countCutoutFrom,
  moveCutout,
  removeCutout,
  setCutout,
} from './cutouts';
import { lossesBetween } from './losses';
import { confirmSide, measureSide } from './measure';
import { closeOutline, deleteSide, drawMeasured, drawTo, moveCorner, splitSide } from './outline';
import { copyPiece, mirrorPiece, turnPiece } from './whole-piece';

const template = (name) => pieceFromTemplate('project', 'Top', name, countingIds());
const idOf = (piece, index) => piece.segments[index].id;
const lengths = (piece) => solveOutline(piece).sides.map((side) => Math.round(chordOf(side) * 100) / 100);
const centres = (piece) =>
  cutPiece(piece, { thicknessMm: 20 }).cutouts.map(({ centre }) => [
    Math.round(centre.x),
    Math.round(centre.y),
  ]);
const measuredTop = (more = {}) =>
  pieceOf({
    outline: rectangle(2000, 600),
    measure: [
      { side: 0, mm: 3000 },
      { side: 1, mm: 620 },
    ],
    ...more,
  });

describe('whatever is entered', () => {
  test('the result is finite, can be stored, and is either closed or a named fault', () => {
    assert(
      property(anyRecipe(), (recipe) => {
        const piece = cook(recipe);
        const cut = cutPiece(piece, { thicknessMm: 20 });
        const text = JSON.stringify([cut, doubtsOf(cut)], (_, value) =>
          typeof value === 'number' && !Number.isFinite(value) ? 'NaN' : value,
        );
        expect(text).not.toMatch(/NaN|Infinity|undefined/);
        expect(pieceSchema.safeParse(JSON.parse(JSON.stringify(piece))).success).toBe(true);
        expect(cut.faults.length > 0 || (cut.outline.closed && cut.parts.length > 0)).toBe(true);
      }),
    );
  });

  test('a closed outline has every measured side exact, but for the last millimetre', () => {
    assert(
      property(anyRecipe(), (recipe) => {
        solveOutline(cook(recipe)).sides.forEach((side, index, sides) => {
          const off = Math.abs(chordOf(side) - (side.segment.measuredMm ?? chordOf(side)));
          expect(off).toBeLessThan(index === sides.length - 1 ? 1.001 : 1e-5);
        });
      }),
    );
  });

  test('confirming a side that is measured does not round it', () => {
    const top = template('rectangle');
    const confirmed = edited(top, measureSide(idOf(top, 0), 590.02), confirmSide(idOf(top, 0)));
    expect(confirmed.segments[0].measuredMm).toBe(590.02);
  });

  test('no edit changes a measured length: it stays, or the user is told that it goes', () => {
    const others = EVERY_EDIT.filter((kind) => !/length|diagonal|notch/i.test(kind));
    assert(
      property(
        anyRecipe(['length', 'length', 'angle', 'diagonal', 'deleteSide']),
        anyThrow(others),
        (recipe, next) => {
          const before = cook(recipe);
          const outcome = editFor(next)(before, countingIds(9000));
          if (!outcome.ok) return;
          for (const { id, measuredMm } of before.segments.filter((each) => each.measuredMm)) {
            const now = outcome.value.segments.find((each) => each.id === id)?.measuredMm;
            if (now === undefined)
              expect(lossesBetween(before, outcome.value).join()).toContain(
                `${Math.round(measuredMm * 10) / 10} mm`,
              );
            else expect(now).toBe(measuredMm);
          }
        },
      ),
    );
  });

  test('mirroring twice, or turning four times, restores the piece', () => {
    assert(
      property(anyRecipe(), (recipe) => {
        const piece = cook(recipe);
        expect(JSON.stringify(edited(piece, mirrorPiece, mirrorPiece))).toBe(JSON.stringify(piece));
        expect(JSON.stringify(edited(piece, turnPiece, turnPiece, turnPiece, turnPiece))).toBe(
          JSON.stringify(piece),
        );
      }),
    );
  });
});

describe('freeform', () => {
  test('rough taps give square corners on the grid, and a square closing side', () => {
    const start = { x: 0, y: 0 };
    const tapped = [
      { x: 2013.4, y: 90 },
      { x: 1950, y: -640.2 },
      { x: 130, y: -600 },
    ].reduce((piece, tap) => {
      const { sides } = solveOutline(piece);
      return edited(piece, drawTo(snapNextCorner(sides, sides.at(-1)?.to ?? start, tap, 50), { start }));
    }, template('freeform'));
    expect(lengths(edited(tapped, closeOutline()))).toEqual([2013, 640, 2013, 640]);
  });

  test('a tap near 45° snaps to it', () => {
    const to = snapNextCorner([], { x: 0, y: 0 }, { x: 500, y: 540 }, 10);
    expect([to.x, to.y]).toEqual([expect.closeTo(520), expect.closeTo(520)]);
  });

  test('typed sides are measured, and close by themselves', () => {
    const piece = edited(
      template('freeform'),
      drawMeasured(1200, 0),
      drawMeasured(400, 270),
      drawMeasured(1200, 180),
      drawMeasured(400, 90),
    );
    expect(piece.segments.map(({ measuredMm }) => measuredMm)).toEqual([1200, 400, 1200, 400]);
    expect(cutPiece(piece, { thicknessMm: 20 }).parts[0].areaMm2).toBeCloseTo(480_000);
  });

  test('deleting a side opens the outline there, and closing it again restores the shape', () => {
    const top = measuredTop();
    const open = edited(top, deleteSide(idOf(top, 2)));
    expect([open.closed, lengths(open)]).toEqual([false, [620, 3000, 620]]);
    expect(lengths(edited(open, closeOutline()))).toEqual([620, 3000, 620, 3000]);
  });

  test('a dragged corner lands under the finger, and the measurements beside it are named', () => {
    const top = measuredTop();
    const moved = edited(top, moveCorner(idOf(top, 2), { x: 3100, y: 700 }));
    expect(solveOutline(moved).sides.map(({ from }) => [from.x, from.y])).toEqual([
      [0, 0],
      [3000, 0],
      [3100, 700],
      [0, 620],
    ]);
    expect(lossesBetween(top, moved)).toEqual(['the length of side B, 620 mm']);
  });

  test('the outline cannot be redrawn over a gap, which that would hide', () => {
    const [piece] = piecesOfJob('site-transposed-digits');
    expect(splitSide(idOf(piece, 0), { x: 500, y: 0 })(piece, countingIds())).toEqual({
      ok: false,
      reason: expect.stringContaining('gap of 90 mm'),
    });
  });

  test('a piece has at most 100 sides', () => {
    const full = edited(template('polygon'), setPolygonSides(100, 50));
    expect(splitSide(idOf(full, 0), { x: 25, y: 0 })(full, countingIds(9000))).toEqual({
      ok: false,
      reason: 'A piece can have up to 100 sides.',
    });
  });
});

describe('cut-outs', () => {
  const bare = measuredTop();
  const sunk = edited(bare, addCutout('sink', idOf(bare, 0), { alongMm: 1000 }));
  const sinkId = sunk.cutouts[0].id;
  const top = edited(sunk, addTapHole(sinkId));

  test('a tap hole follows its sink when that is moved, deepened or deleted', () => {
    expect(centres(top)).toEqual([
      [1000, 290],
      [1000, 550],
    ]);
    expect(centres(edited(top, moveCutout(sinkId, { x: 1500.4, y: 270 })))).toEqual([
      [1500, 270],
      [1500, 530],
    ]);
    expect(centres(edited(top, setCutout(sinkId, { depthMm: 380 })))).toEqual([
      [1000, 280],
      [1000, 530],
    ]);
    expect(edited(top, removeCutout(sinkId)).cutouts).toEqual([]);
  });

  test('one counted from the far end keeps that distance when the piece is resized', () => {
    const counted = edited(top, countCutoutFrom(sinkId, true));
    expect(centres(counted)).toEqual(centres(top));
    expect(centres(edited(counted, measureSide(idOf(top, 0), 3200)))).toEqual([
      [1200, 290],
      [1200, 550],
    ]);
  });

  test('one typed size leaves the other in doubt', () => {
    const doubts = (...sizes) =>
      doubtsOf(cutPiece(edited(sunk, ...sizes.map((size) => setCutout(sinkId, size))), 20)).map(wordFinding);
    expect(doubts({ widthMm: 580 })).toEqual(['Sink is still at its starting depth, 580 × 400 mm.']);
    expect(doubts({ depthMm: 380 })).toEqual(['Sink is still at its starting width, 500 × 380 mm.']);
    expect(doubts({ widthMm: 580 }, { depthMm: 400 })).toEqual([]);
  });

  test('a corner radius larger than the cut-out allows is refused', () => {
    expect(setCutout(sinkId, { radiusMm: 201 })(top)).toEqual({
      ok: false,
      reason: expect.stringContaining('between 0 and 200 mm'),
    });
  });
});

test('a circle is sized by its diameter, and a polygon by its sides', () => {
  const circle = solveOutline(edited(template('circle'), measureEverySide(1200, 'manual')));
  expect([widthOf(boxOf(circle.sides)), heightOf(boxOf(circle.sides)), radiusOf(circle.sides[1])]).toEqual(
    [1200, 1200, 600].map((mm) => expect.closeTo(mm)),
  );
  const octagon = edited(template('polygon'), setPolygonSides(8, 500), measureEverySide(400, 'manual'));
  expect(cutPiece(octagon, { thicknessMm: 20 }).parts[0].areaMm2).toBeCloseTo(
    2 * (1 + Math.SQRT2) * 400 ** 2,
  );
});

test('a hole in the middle of a circle stays there when the circle grows', () => {
  const table = template('circle');
  const holed = edited(
    table,
    addCentredCutout('hole', idOf(table, 0)),
    addCentredCutout('sink', idOf(table, 1)),
  );
  expect(centres(edited(holed, measureEverySide(1400, 'manual')))).toEqual([
    [700, 0],
    [700, 0],
  ]);
});

test('an arc is a doubt until its radius or rise is typed or confirmed', () => {
  const bowed = edited(measuredTop(), (piece, newId) => curveSide(idOf(piece, 0))(piece, newId));
  const doubts = (piece) => doubtsOf(cutPiece(piece, { thicknessMm: 20 })).map(({ kind }) => kind);
  expect(doubts(bowed)).toEqual(['guessed-curve']);
  expect(doubts(edited(bowed, confirmCurve(idOf(bowed, 0))))).toEqual([]);
  expect(doubts(edited(template('circle'), measureEverySide(900, 'manual')))).toEqual([]);
});

test('a copy has the same finished shape, new ids, and every side derived', () => {
  for (const [piece] of [
    'parts-kitchen',
    'site-alcove',
    'parts-seam-at-the-corner',
    'parts-wall-to-wall',
  ].map(piecesOfJob)) {
    const copy = edited(piece, copyPiece('Copy'));
    const [was, now] = [piece, copy].map((each) =>
      cutPiece(each, { thicknessMm: 20 }).parts.flatMap(({ edges, cutouts }) => [
        ...edges,
        ...cutouts.flatMap(({ loop }) => loop),
      ]),
    );
    expect(now).toHaveLength(was.length);
    now.forEach(({ from }, index) => expect(distance(from, was[index].from)).toBeLessThan(1e-5));
    expect(copy.segments.some(({ id, measuredMm }) => measuredMm || JSON.stringify(piece).includes(id))).toBe(
      false,
    );
  }
});
