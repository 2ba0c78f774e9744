import simplify from 'simplify-js';

import { ontoPhoto } from '@/lib/figure/photo';
import { distance, type Point } from '@/lib/geometry/point';
import type { Source } from '@/lib/model/fields';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Sketch, Stroke } from '@/lib/model/sketch';
import { readLength, writeMm } from '@/lib/units/length';

/** Together these keep a sketch inside one stored document. */
export const MOST_STROKES = 100;
export const MOST_POINTS = 400;

/** `trace` is where the finger went, in the photo's pixels. `slackPx` is too little to see at the present zoom. */
export function addStroke(sketch: Sketch, trace: Point[], slackPx: number): Outcome<Stroke[]> {
  if (sketch.strokes.length >= MOST_STROKES)
    return refuse(`A sketch holds up to ${MOST_STROKES} lines. Start another sketch for the rest.`);
  const pixels = trace.map((point) => ontoPhoto(sketch, point));
  if (pixels.every((point) => distance(point, pixels[0]) <= slackPx))
    return refuse('Draw the line across the photo.');
  const points = simplify(pixels, Math.max(1, slackPx), true);
  return points.length > MOST_POINTS
    ? refuse('That line has too many turns. Draw it as several shorter ones.')
    : accept([...sketch.strokes, { points }]);
}

/** Nothing typed takes the label off. The same lines come back if nothing changes, so that no undo step is spent. */
export function labelStroke(
  { strokes }: Sketch,
  index: number,
  typed: string,
  source: Source,
): Outcome<Stroke[]> {
  const relabel = (next: Omit<Stroke, 'points'>): Outcome<Stroke[]> => {
    const old = strokes.at(index);
    return !old || (old.label === next.label && old.source === next.source)
      ? accept(strokes)
      : accept(strokes.map((stroke, at) => (at === index ? { points: old.points, ...next } : stroke)));
  };
  return typed.trim()
    ? andThen(readLength(typed), (mm) => relabel({ label: writeMm(mm), source }))
    : relabel({});
}

export const removeStroke = (sketch: Sketch, index: number): Outcome<Stroke[]> =>
  accept(sketch.strokes.filter((_, at) => at !== index));
