import { distanceTo } from '@/lib/geometry/contact';
import { distance, type Point } from '@/lib/geometry/point';
import { line } from '@/lib/geometry/span';
import type { Source } from '@/lib/model/fields';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Sketch, Stroke } from '@/lib/model/sketch';
import { readLength, writeMm } from '@/lib/units/length';

/** Together these keep a sketch inside one stored document. */
export const MOST_STROKES = 100;
export const MOST_POINTS = 400;

const within = (value: number, most: number): number => Math.max(0, Math.min(most, Math.round(value)));

/** The nearest whole pixel of the photo. */
export const ontoPhoto = ({ widthPx, heightPx }: Sketch, { x, y }: Point): Point => ({
  x: within(x, widthPx),
  y: within(y, heightPx),
});

/** Douglas–Peucker: leaves out the points that move the line by no more than `slack`. */
function thin(points: Point[], slack: number): Point[] {
  const kept = new Set([0, points.length - 1]);
  const stretches = [[0, points.length - 1]];
  for (const [first, last] of stretches) {
    const chord = line(points[first], points[last]);
    let [farthest, most] = [0, slack];
    for (let index = first + 1; index < last; index++) {
      const away = distanceTo(chord, points[index]);
      if (away > most) [farthest, most] = [index, away];
    }
    if (!farthest) continue;
    kept.add(farthest);
    stretches.push([first, farthest], [farthest, last]);
  }
  return points.filter((_, index) => kept.has(index));
}

/** `trace` is where the finger went, in the photo's pixels. `slackPx` is too little to see at the present zoom. */
export function addStroke(sketch: Sketch, trace: Point[], slackPx: number): Outcome<Stroke[]> {
  if (sketch.strokes.length >= MOST_STROKES)
    return refuse(`A sketch holds up to ${MOST_STROKES} lines. Start another sketch for the rest.`);
  const pixels = trace.map((point) => ontoPhoto(sketch, point));
  if (pixels.every((point) => distance(point, pixels[0]) <= slackPx))
    return refuse('Draw the line across the photo.');
  const points = thin(pixels, Math.max(1, slackPx));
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
