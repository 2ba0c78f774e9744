import * as fc from 'fast-check';

import { boxesMeet, heightOf, middleOf, widthOf } from '@/lib/geometry/box';
import { distanceTo } from '@/lib/geometry/contact';
import { advance, toRadians, unitAt } from '@/lib/geometry/point';
import { line } from '@/lib/geometry/span';
import { sketchOf, straight } from '@/testing/sketches';

import { fitViewport } from './core/viewport';
import { HORIZONTAL } from './labels/label-candidates';
import { passageThrough, rectAt } from './labels/rotated-rect';
import { photoBounds, pixelAt, pixelOnScreen } from './photo';
import { sketchFigure, sketchScene, strokeAt } from './sketch';

// Four pixels to the point.
const view = fitViewport(photoBounds(sketchOf([])), { width: 512, height: 384 }, 0);

test('the top left of the screen is the top left of the photo', () => {
  expect(pixelAt(view, { x: 10, y: 20 })).toEqual({ x: 40, y: 80 });
});

test('the scene holds the whole photo, with each label on its line', () => {
  const sketch = sketchOf([straight(0, 320, 2048, 320, '850'), straight(320, 640, 320, 1280, '1200')]);
  const { frame, photo, marks } = sketchScene(sketch);
  expect(frame).toEqual({ width: 640, height: 480 });
  expect(photo).toEqual({ path: sketch.photoUri, box: { minX: 0, minY: 0, maxX: 640, maxY: 480 } });
  expect(marks.filter(({ kind }) => kind === 'text')).toMatchObject([
    { text: '850', x: 320, y: 100 },
    { text: '1200', x: expect.closeTo(100), y: 300 },
  ]);
});

test('labels stay whole and apart, wherever a few lines are drawn', () => {
  const x = fc.integer({ min: 0, max: 2048 });
  const y = fc.integer({ min: 0, max: 1536 });
  const ends = fc.tuple(x, y, x, y).filter(([x1, y1, x2, y2]) => x1 !== x2 || y1 !== y2);
  fc.assert(
    fc.property(fc.array(ends, { minLength: 1, maxLength: 5 }), (lines) => {
      const { labels } = sketchFigure(sketchOf(lines.map((at) => straight(...at, '19999.5'))), view);
      expect(labels.filter(Boolean)).toHaveLength(lines.length);
      labels.forEach((box, index) => {
        expect(Math.min(box.minX, box.minY, 512 - box.maxX, 384 - box.maxY)).toBeGreaterThanOrEqual(0);
        expect(labels.slice(0, index).some((other) => boxesMeet(box, other))).toBe(false);
      });
    }),
  );
});

test('a touch finds a label before a line, and nothing far from both', () => {
  const sketch = sketchOf([straight(400, 400, 1200, 400, '850'), straight(840, 0, 840, 1200)]);
  expect(strokeAt(sketch, view, { x: 189, y: 111 })).toBe(0);
  expect(strokeAt(sketch, view, { x: 225, y: 250 })).toBe(1);
  expect(strokeAt(sketch, view, { x: 400, y: 300 })).toBeUndefined();
  expect(strokeAt(sketchOf([]), view, { x: 1, y: 1 })).toBeUndefined();
});

test('the labels of two crossing lines keep off the crossing', () => {
  const sketch = sketchOf([straight(224, 768, 1824, 768, '850'), straight(1024, 68, 1024, 1468, '1200')]);
  const [across, down] = sketchFigure(sketch, view).labels.map(middleOf);
  expect(across).toEqual({ x: 196, y: 192 });
  expect(down).toEqual({ x: expect.closeTo(256), y: expect.closeTo(139.5) });
});

test('wherever and however flatly two lines cross, each label is off the other line and nearer its own', () => {
  const arm = fc.integer({ min: 60, max: 700 });
  const degrees = fc.tuple(fc.nat(179), fc.integer({ min: 4, max: 176 }));
  fc.assert(
    fc.property(degrees, fc.tuple(arm, arm, arm, arm), ([heading, between], arms) => {
      const strokes = [heading, heading + between].map((angle, index) => ({
        points: [-arms[2 * index], arms[2 * index + 1]].map((px) =>
          advance({ x: 1024, y: 768 }, unitAt(toRadians(angle)), px),
        ),
        label: '1200',
      }));
      const lines = strokes.map(({ points }) =>
        line(pixelOnScreen(view, points[0]), pixelOnScreen(view, points[1])),
      );
      sketchFigure(sketchOf(strokes), view).labels.forEach((box, index) => {
        const [own, other, at] = [lines[index], lines[1 - index], middleOf(box)];
        const rect = rectAt(at, HORIZONTAL, { width: widthOf(box), height: heightOf(box) });
        expect(passageThrough(rect, other, 2)).toBeUndefined();
        expect(distanceTo(own, at)).toBeLessThan(distanceTo(other, at));
      });
    }),
    { numRuns: 500 },
  );
});
