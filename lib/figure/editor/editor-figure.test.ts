import * as fc from 'fast-check';

import { curveSide, setRadius } from '@/lib/drawing/edits/curve';
import { confirmSide, measureSide } from '@/lib/drawing/edits/measure';
import { addCornerNotch, addNotch } from '@/lib/drawing/edits/notches';
import type { Feature } from '@/lib/drawing/feature';
import { solveOutline } from '@/lib/drawing/solve/solve-outline';
import { pieceFromTemplate } from '@/lib/drawing/templates';
import { boxesMeet, boxOf } from '@/lib/geometry/box';
import { chordOf, pointAt } from '@/lib/geometry/span';
import type { Piece } from '@/lib/model/piece';
import { cutList } from '@/lib/parts/cut-list';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { doubtsOf } from '@/lib/parts/doubts';
import { landmarksOf } from '@/lib/parts/features';
import { anySoundPiece } from '@/testing/any-piece';
import { countingIds } from '@/testing/ids';
import { edited, JOB_NAMES, pieceOf, piecesOfJob, readJob, rectangle } from '@/testing/jobs';
import { anyRecipe, cook } from '@/testing/random-pieces';
import { layoutFaultsOf, textsOf } from '@/testing/read-marks';
import { battlement } from '@/testing/shapes';

import { editorFigure } from './editor-figure';
import { extentOf } from '../core/draw-piece';
import { spanOnScreen } from '../core/screen-spans';
import { THUMBNAIL, thumbnailFigure } from '../core/thumbnail';
import { fitViewport, type Viewport } from '../core/viewport';
import { overviewFigure } from '../sheet/overview';

const PHONE = { width: 390, height: 330 };
const FRAMES = [{ width: 360, height: 220 }, PHONE, { width: 800, height: 700 }];

const listed = (piece: Piece) => cutList({ pieces: [piece], thicknessMm: 20 })[0];
const ofJob = (name: string) => listed(piecesOfJob(name)[0]);
const fitted = (cut: CutPiece, frame = PHONE) => fitViewport(extentOf(cut), frame, 58);
const drawn = (cut: CutPiece, selected?: Feature, view: Viewport = fitted(cut)) =>
  editorFigure(cut, view, { selected, findings: [...cut.faults, ...doubtsOf(cut)] });

const featuresOf = ({ segments, diagonals, cutouts, seams }: Piece): Feature[] => [
  ...segments.flatMap(({ id }): Feature[] => [
    { kind: 'side', id },
    { kind: 'corner', id },
  ]),
  ...diagonals.map(({ id }): Feature => ({ kind: 'diagonal', id })),
  ...cutouts.map(({ id }): Feature => ({ kind: 'cutout', id })),
  ...seams.map(({ id }): Feature => ({ kind: 'seam', id })),
];

test('at any zoom, labels keep apart and off the buttons, the selected one stays, and the paths stay short', () => {
  const anyPiece = fc.oneof(anySoundPiece(100), fc.constantFrom(...JOB_NAMES.flatMap(piecesOfJob)));
  fc.assert(
    fc.property(
      anyPiece,
      fc.constantFrom(...FRAMES),
      fc.constantFrom(0.1, 1, 1, 4, 200),
      fc.nat(),
      fc.nat(),
      (piece, frame, zoom, pick, look) => {
        const cut = listed(piece);
        const { sides } = cut.outline;
        const features = featuresOf(piece).filter(
          ({ kind }) => kind !== 'corner' || (cut.outline.closed && sides.length > 2),
        );
        const selected = features[pick % features.length];
        const whole = fitted(cut, frame);
        const centre = zoom > 1 ? pointAt(sides[look % sides.length], (look % 3) / 2) : whole.centre;
        const { marks, labels } = drawn(cut, selected, { ...whole, centre, scale: whole.scale * zoom });

        expect(layoutFaultsOf(marks, frame)).toEqual([]);
        expect(labels.map(({ feature }) => feature)).toContainEqual(selected);
        const validate = {
          minX: frame.width - 90,
          minY: frame.height - 30,
          maxX: frame.width,
          maxY: frame.height,
        };
        expect(labels.filter(({ box }) => boxesMeet(box, validate))).toEqual([]);
        const paths = marks.filter((mark) => mark.kind === 'path');
        expect(paths.length).toBeLessThan(24);
        expect(paths.map(({ d }) => d).join('').length).toBeLessThan(40_000);
      },
    ),
    { numRuns: 150 },
  );
});

test.each(FRAMES)('every side of the kitchen is labelled at $width × $height', (frame) => {
  const kitchen = ofJob('parts-kitchen');
  const { labels } = drawn(kitchen, undefined, fitted(kitchen, frame));
  expect(labels.filter(({ feature }) => feature.kind === 'side')).toHaveLength(6);
});

test.each([
  ['core-resized', ['A 2345', 'C (2345)', 'B 615', 'D (615)']],
  ['core-bowed-front', ['A (3000) · R5000']],
  ['core-circle', ['(Ø900)']],
  ['site-alcove', ['2489', '90.54°']],
  ['site-transposed-digits', ['Gap 90 mm']],
  ['parts-wall-to-wall', ['A (2000) · cut 1994']],
  ['parts-kitchen', ['Sink', 'Hob', 'R30', 'S01']],
  ['parts-seam-at-the-corner', ['P01', '2400 × 600', 'P02']],
])('%s shows %j', (name, texts) => {
  expect(textsOf(drawn(ofJob(name)).marks)).toEqual(expect.arrayContaining(texts));
});

test('a regular polygon is labelled by one side and one corner', () => {
  const polygon = pieceFromTemplate('project', 'Table', 'polygon', countingIds());
  expect(textsOf(drawn(listed(polygon)).marks)).toEqual(['A (500)', '120°']);
});

test.each(FRAMES)('an overall length keeps off its notch at $width × $height', (frame) => {
  const [top] = piecesOfJob('parts-kitchen');
  const wall = solveOutline(top).sides.find((side) => chordOf(side) === 3000)!.segment;
  const pillar = { alongMm: 1400, widthMm: 200, depthMm: 60 };
  const notched = listed(edited(top, confirmSide(wall.id), addNotch('notch', wall.id, pillar)));
  const view = fitted(notched, frame);
  const overall = drawn(notched, undefined, view).labels.find(
    ({ feature }) => feature.kind === 'side' && feature.id === wall.id,
  )!;
  const notch = boxOf([spanOnScreen(view, notched.notched.edges[wall.order + 2])]);
  expect(boxesMeet(overall.box, notch)).toBe(false);
});

test('a typed radius is shown as typed, even when the chord has outgrown it', () => {
  const top = pieceOf({ outline: rectangle(900, 600) });
  const { id } = top.segments[0];
  const texts = textsOf(drawn(listed(edited(top, setRadius(id, 550), measureSide(id, 1200)))).marks);
  expect(texts).toContain('A 1200 · R550');
});

test('both ears of a sill show their typed width on a small phone', () => {
  const top = pieceOf({
    outline: rectangle(1300, 220),
    measure: [
      { side: 0, mm: 1300 },
      { side: 1, mm: 220 },
    ],
  });
  const sill = listed(
    edited(
      top,
      addCornerNotch(top.segments[0].id, { beforeMm: 180, afterMm: 50 }),
      addCornerNotch(top.segments[1].id, { beforeMm: 50, afterMm: 180 }),
    ),
  );
  const { marks } = drawn(sill, undefined, fitViewport(extentOf(sill), FRAMES[0], 44));
  expect(textsOf(marks)).toEqual(expect.arrayContaining(['180 × 50', '50 × 180']));
});

test('a selected cut-out shows its place from its side', () => {
  const kitchen = ofJob('parts-kitchen');
  const { marks } = drawn(kitchen, { kind: 'cutout', id: kitchen.piece.cutouts[0].id });
  expect(textsOf(marks)).toEqual(expect.arrayContaining(['1000', '90']));
});

test('red is for faults, not doubts', () => {
  const hasRed = (name: string) =>
    drawn(ofJob(name)).marks.some((mark) => mark.kind === 'path' && mark.stroke === 'fault');
  expect(
    ['core-bow-tie', 'core-open-l', 'parts-sink-off-the-edge', 'site-typo-behind-a-diagonal'].every(hasRed),
  ).toBe(true);
  expect(hasRed('parts-kitchen')).toBe(false);
  const sketched = pieceOf({
    outline: [
      [0, 0],
      [1000, 0],
      [830, 500],
      [0, 0],
    ],
  });
  const { marks } = drawn(listed(edited(sketched, curveSide(sketched.segments[0].id))));
  expect(marks.filter((mark) => mark.kind === 'path' && mark.stroke === 'fault')).toEqual([]);
});

test('a piece with no side or one side, and a selection that is gone, draw cleanly everywhere', () => {
  const one = pieceOf({
    outline: [
      [0, 0],
      [500, 0],
    ],
  });
  for (const cut of [{ ...one, segments: [] }, one].map(listed)) {
    const { marks } = drawn(cut, { kind: 'corner', id: 'gone' });
    expect(textsOf(marks)).toEqual(cut.sides.length > 0 ? ['A (500)'] : []);
    expect(layoutFaultsOf(marks, PHONE)).toEqual([]);
    expect(layoutFaultsOf(overviewFigure([cut], PHONE), PHONE)).toEqual([]);
    expect(layoutFaultsOf(thumbnailFigure([cut], THUMBNAIL), THUMBNAIL)).toEqual([]);
  }
  expect([...overviewFigure([], PHONE), ...thumbnailFigure([], THUMBNAIL)]).toEqual([]);
});

test('a thumbnail is small enough to keep in the start-up record', () => {
  for (const cut of [ofJob('parts-kitchen'), listed(battlement(100))])
    expect(JSON.stringify(thumbnailFigure([cut], THUMBNAIL)).length).toBeLessThan(4000);
});

test('after any edits, notches and faults included, whatever is selected is drawn cleanly and labelled', () => {
  fc.assert(
    fc.property(anyRecipe(), fc.nat(), (recipe, pick) => {
      const cut = listed(cook(recipe));
      const landmarks = landmarksOf(cut).filter(
        ({ feature }) => feature.kind !== 'corner' && feature.kind !== 'seam',
      );
      fc.pre(landmarks.length > 0);
      const { feature } = landmarks[pick % landmarks.length];
      const { marks, labels } = drawn(cut, feature);
      expect(layoutFaultsOf(marks, PHONE)).toEqual([]);
      expect(labels.map((label) => label.feature)).toContainEqual(feature);
    }),
    { numRuns: 200 },
  );
});

test('a notched side shows its whole length, a selected notch its distance, and a selected edge its letter', () => {
  const cut = listed(
    pieceOf({
      outline: rectangle(3000, 600),
      measure: [
        { side: 2, mm: 3000 },
        { notch: 2, alongMm: 500, widthMm: 300, depthMm: 100, farDepthMm: 130 },
      ],
      sides: { 0: { edge: 'polished', profile: 'Ogee' } },
    }),
  );
  const [notch] = cut.piece.notches;
  expect(textsOf(drawn(cut, { kind: 'notch', id: notch.id }).marks)).toEqual(
    expect.arrayContaining(['C 3000', '300 × 100/130', '500', 'A (3000) · Ogee']),
  );
  expect(textsOf(drawn(cut, { kind: 'side', id: notch.edges[2].id }).marks).join()).toMatch(/^(C3: )?130,/);
});

test('a seam at a corner shows the distance that was typed, however far an overhang has moved that corner', () => {
  const [top] = readJob('parts-seam-at-the-corner').pieces;
  const cut = listed(pieceOf({ ...top, sides: { 2: { allowanceMm: 30 }, 3: { allowanceMm: 30 } } }));
  const texts = textsOf(drawn(cut, { kind: 'seam', id: cut.piece.seams[0].id }).marks);
  expect(texts).toContain('2400');
  expect(texts).not.toContain('2370');
});

test('each of two small undermount basins has its name in it', () => {
  const basin = { kind: 'undermount', side: 0, setbackMm: 90, widthMm: 430, depthMm: 330, oval: true };
  const cutouts = [410, 1230].map((alongMm) => ({ ...basin, alongMm }));
  const { marks } = drawn(listed(pieceOf({ outline: rectangle(1640, 560), cutouts })));
  expect(textsOf(marks)).toEqual(expect.arrayContaining(['Sink 1', 'Sink 2']));
});
