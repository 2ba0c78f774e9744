import { boxOf } from '@/lib/geometry/box';
import { pointAt } from '@/lib/geometry/span';
import { cutPiece } from '@/lib/parts/cut-piece';
import { pieceOf, piecesOfJob, rectangle } from '@/testing/jobs';

import { pickFeature } from './pick';
import { fitViewport, shiftViewport, toScreen } from '../core/viewport';

const kitchen = cutPiece(piecesOfJob('parts-kitchen')[0], { thicknessMm: 20 });
const fitted = (cut) => fitViewport(boxOf(cut.sides), { width: 360, height: 260 }, 44);

test.each([0.7, 1, 5, 100])('every side and corner can be hit at %d times the fitted zoom', (zoom) => {
  const view = shiftViewport(fitted(kitchen), { x: 0, y: 0 }, zoom);
  for (const side of kitchen.outline.sides) {
    const { id } = side.segment;
    const [middle, corner] = [toScreen(view, pointAt(side, 0.5)), toScreen(view, side.from)];
    const outside = { x: middle.x + side.outward.x * 10, y: middle.y - side.outward.y * 10 };
    expect(pickFeature(kitchen, [], view, outside)).toEqual({ kind: 'side', id });
    expect(pickFeature(kitchen, [], view, { x: corner.x + 4, y: corner.y - 4 })).toEqual({
      kind: 'corner',
      id,
    });
  }
});

test('a cut-out is hit inside, a tap hole on its spot, and empty paper hits nothing', () => {
  const view = fitted(kitchen);
  for (const { centre, cutout } of kitchen.cutouts) {
    expect(pickFeature(kitchen, [], view, toScreen(view, centre))).toEqual({ kind: 'cutout', id: cutout.id });
  }
  expect(pickFeature(kitchen, [], view, toScreen(view, { x: 2200, y: 1600 }))).toBeUndefined();
});

test('tapping again gives the other of two sides that lie under one finger', () => {
  const strip = cutPiece(pieceOf({ outline: rectangle(3000, 30) }), { thicknessMm: 20 });
  const view = fitted(strip);
  const at = toScreen(view, { x: 1500, y: 10 });
  const first = pickFeature(strip, [], view, at);
  expect([first, pickFeature(strip, [], view, at, { selected: first })].map(({ id }) => id)).toEqual(
    [0, 2].map((i) => strip.piece.segments[i].id),
  );
});

test('a touch on a side is for that side, though a diagonal’s label lies over it', () => {
  const view = fitted(kitchen);
  const [side] = kitchen.outline.sides;
  const { x, y } = toScreen(view, pointAt(side, 0.5));
  const label = {
    feature: { kind: 'diagonal', id: 'across' },
    box: { minX: x - 20, maxX: x + 20, minY: y - 3, maxY: y + 15 },
  };
  expect([0, 9].map((below) => pickFeature(kitchen, [label], view, { x, y: y + below }).kind)).toEqual([
    'side',
    'diagonal',
  ]);
});

test('the edges and corners of a notch are hit, and so is a side by the band of its splash', () => {
  const notch = { notch: 0, alongMm: 500, widthMm: 600, depthMm: 400 };
  const sides = { 2: { edge: 'backsplash', splashMm: 100 } };
  const cut = cutPiece(pieceOf({ outline: rectangle(2000, 900), measure: [notch], sides }), {
    thicknessMm: 20,
  });
  const view = fitted(cut);
  const at = (x, y) => pickFeature(cut, [], view, toScreen(view, { x, y }));
  const back = cut.piece.notches[0].edges[1].id;
  expect([at(800, 390), at(500, 400), at(1000, 940)]).toEqual([
    { kind: 'side', id: back },
    { kind: 'corner', id: back },
    { kind: 'side', id: cut.piece.segments[2].id },
  ]);
});
