import * as fc from 'fast-check';

import { LIMITS } from '@/constants/limits';
import { ontoPhoto } from '@/lib/figure/photo';
import { distanceTo } from '@/lib/geometry/contact';
import type { Point } from '@/lib/geometry/point';
import { line } from '@/lib/geometry/span';
import { accept, refuse } from '@/lib/model/outcome';
import { sketchOf, straight } from '@/testing/sketches';

import { addStroke, labelStroke, MOST_POINTS, MOST_STROKES, removeStroke } from './strokes';

const blank = sketchOf([]);

function drawn(trace: Point[], slackPx = 2): Point[] {
  const outcome = addStroke(blank, trace, slackPx);
  if (!outcome.ok) throw new Error(outcome.reason);
  return outcome.value[0].points;
}

test('a shaky straight run keeps only its ends, in whole pixels', () => {
  const trace = Array.from({ length: 500 }, (_, step) => ({ x: 100.4 + step, y: 200 + Math.sin(step) / 2 }));
  expect(drawn(trace)).toEqual(straight(100, 200, 599, 200).points);
});

test('a line that runs off the photo stops at its edge', () => {
  expect(drawn(straight(-50, 300, 5000, 300).points)).toEqual(straight(0, 300, 2048, 300).points);
});

test('thinning never moves a line by more than the slack, also when it doubles back or closes', () => {
  const point = fc.record({ x: fc.integer({ min: -20, max: 60 }), y: fc.integer({ min: -20, max: 60 }) });
  fc.assert(
    fc.property(fc.array(point, { maxLength: 40 }), (middle) => {
      const trace = [{ x: 5, y: 5 }, ...middle, { x: 50, y: 50 }, { x: 5, y: 5 }];
      const kept = drawn(trace);
      for (const traced of trace) {
        const at = ontoPhoto(blank, traced);
        const away = kept.slice(1).map((to, index) => distanceTo(line(kept[index], to), at));
        expect(Math.min(...away)).toBeLessThanOrEqual(2);
      }
    }),
  );
});

test('a dot, a scribble and a line too many are refused', () => {
  const scribble = Array.from({ length: MOST_POINTS + 1 }, (_, step) => ({
    x: step * 4,
    y: (step % 2) * 90,
  }));
  const full = sketchOf(Array(MOST_STROKES).fill(straight(0, 0, 9, 9)));
  expect(addStroke(blank, straight(-9, -9, -90, -50).points, 2)).toEqual(
    refuse('Draw the line across the photo.'),
  );
  expect(addStroke(blank, scribble, 2)).toEqual(refuse(expect.stringContaining('too many turns')));
  expect(addStroke(full, straight(0, 0, 9, 9).points, 2)).toEqual(
    refuse(expect.stringContaining('100 lines')),
  );
});

test('the fullest sketch fits in one stored document', () => {
  const stroke = {
    points: Array(MOST_POINTS).fill({ x: 2048, y: 2048 }),
    label: '19999.9',
    source: 'manual',
  };
  expect(JSON.stringify(sketchOf(Array(MOST_STROKES).fill(stroke))).length).toBeLessThan(
    LIMITS.bytesPerDocument,
  );
});

describe('labels', () => {
  const [first, second] = [straight(0, 0, 9, 9, '850'), straight(9, 9, 90, 9)];
  const sketch = sketchOf([first, second]);

  test.each(['1200', ' 1 200 ', '120 cm', '1,2 m'])('%s is 1200', (typed) => {
    expect(labelStroke(sketch, 1, typed, 'laser')).toEqual(
      accept([first, { ...second, label: '1200', source: 'laser' }]),
    );
  });

  test.each(['0', '20001', 'abc'])('%s is refused', (typed) => {
    expect(labelStroke(sketch, 0, typed, 'manual')).toEqual(
      refuse('Enter a length between 1 and 20,000 mm.'),
    );
  });

  test('can be taken off, and go with their line', () => {
    expect(labelStroke(sketch, 0, '', 'manual')).toEqual(accept([{ points: first.points }, second]));
    expect(removeStroke(sketch, 0)).toEqual(accept([second]));
  });
});
