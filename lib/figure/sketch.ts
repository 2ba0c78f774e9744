import { boxesMeet, boxOf, type Box } from '@/lib/geometry/box';
import { distanceTo } from '@/lib/geometry/contact';
import { advance, distance, leftOf, towards, type Point } from '@/lib/geometry/point';
import { chordOf, line, type Span } from '@/lib/geometry/span';
import type { Sketch, Stroke } from '@/lib/model/sketch';

import type { Mark, Scene } from './core/marks';
import { boxOfFrame, grown, holds, written } from './core/screen-spans';
import { textWidth } from './core/text-fit';
import { fitViewport, type Viewport } from './core/viewport';
import { clamp, photoBounds, pixelOnScreen } from './photo';
import { boxOnScreen } from './slab';

/** A label's text and where it stands. `anchor` is the point of the line that it belongs to. */
type Plate = { text: string; anchor: Point; centre: Point; box: Box };
type Label = Plate & { index: number };
/** A line on screen, and the box beyond which it is too far to matter to a label. */
type Track = { legs: Span[]; reach: Box };
/** The other lines, and the labels placed so far. */
type Surroundings = { view: Viewport; others: Track[]; taken: Plate[] };

const LABEL_STYLE = { size: 16, tone: 'ink', bold: true } as const;
const LABEL_HEIGHT = 24;
const LABEL_PADDING = 6;
const EDGE_GAP = 2;
/** Where along its line a label is tried, and then how many steps to the side. */
const FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];
const SIDE_STEPS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5];
const TOUCH_REACH = 22;
const SCENE_LONG_SIDE = 640;
const SCENE_LEAST_SIDE = 96;

const legsOf = ({ points }: Stroke, view: Viewport): Span[] =>
  points.slice(1).map((to, index) => line(pixelOnScreen(view, points[index]), pixelOnScreen(view, to)));

const pathThrough = (points: Point[]): string => `M${points.map(written).join('L')}`;

/** Dark on a light halo, so that it shows on any photo. */
const haloed = (d: string, width: number): Mark[] => [
  { kind: 'path', d, stroke: 'surface', width: width + 3 },
  { kind: 'path', d, stroke: 'ink', width },
];

export function strokeMarks({ points }: Stroke, view: Viewport, selected = false): Mark[] {
  const onScreen = points.map((point) => pixelOnScreen(view, point));
  const ends = [onScreen[0], onScreen[onScreen.length - 1]];
  const dots = ends.map((end) => pathThrough([end, { ...end, x: end.x + 0.1 }])).join('');
  const [lineHalo, lineCore] = haloed(pathThrough(onScreen), selected ? 4.5 : 2.5);
  const [dotHalo, dotCore] = haloed(dots, selected ? 11 : 7);
  return [lineHalo, dotHalo, lineCore, dotCore];
}

function stationAt(legs: Span[], along: number): { anchor: Point; sideways: Point } {
  let [place, left] = [0, along];
  while (place < legs.length - 1 && left > chordOf(legs[place])) left -= chordOf(legs[place++]);
  const direction = towards(legs[place].from, legs[place].to);
  return { anchor: advance(legs[place].from, direction, left), sideways: leftOf(direction) };
}

const passesBy = ({ legs, reach }: Track, point: Point): boolean =>
  holds(reach, point) && legs.some((leg) => distanceTo(leg, point) <= LABEL_HEIGHT);

/** The first place that is clear of the labels before it, and none for a line that is out of view. */
function placeLabel(text: string, legs: Span[], { view, others, taken }: Surroundings): Plate | undefined {
  const [halfWidth, halfHeight] = [textWidth(text, LABEL_STYLE) / 2 + LABEL_PADDING, LABEL_HEIGHT / 2];
  const length = legs.reduce((sum, leg) => sum + chordOf(leg), 0);
  const inView = grown(boxOfFrame(view), EDGE_GAP);
  const stations = FRACTIONS.map((fraction) => stationAt(legs, fraction * length)).filter(({ anchor }) =>
    holds(inView, anchor),
  );
  // A label would hide the whole of a short line.
  const places = SIDE_STEPS.slice(length < 3 * halfWidth ? 1 : 0).flatMap((steps) =>
    stations.flatMap(({ anchor, sideways }): Plate[] => {
      const step = Math.abs(sideways.x) * halfWidth + Math.abs(sideways.y) * halfHeight + halfHeight;
      const wanted = advance(anchor, sideways, steps * step);
      const x = clamp(wanted.x, halfWidth + EDGE_GAP, view.width - halfWidth - EDGE_GAP);
      const y = clamp(wanted.y, halfHeight + EDGE_GAP, view.height - halfHeight - EDGE_GAP);
      const box = { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
      const pushedBack = steps !== 0 && holds(box, anchor);
      return pushedBack ? [] : [{ text, anchor, centre: { x, y }, box }];
    }),
  );
  const free = places.filter(({ box }) => !taken.some((other) => boxesMeet(box, other.box, EDGE_GAP)));
  // Where two lines cross, a label would seem to belong to both.
  const unmistakable = free
    .slice(0, FRACTIONS.length)
    .find(({ centre }) => !others.some((other) => passesBy(other, centre)));
  return unmistakable ?? free.at(0) ?? places.at(0);
}

export function sketchLabels({ strokes }: Sketch, view: Viewport): Label[] {
  const tracks = strokes
    .map((stroke) => legsOf(stroke, view))
    .map((legs) => ({ legs, reach: grown(boxOf(legs), LABEL_HEIGHT) }));
  const labels: Label[] = [];
  strokes.forEach(({ label }, index) => {
    if (!label) return;
    const others = tracks.filter((track) => track !== tracks[index]);
    const plate = placeLabel(label, tracks[index].legs, { view, others, taken: labels });
    if (plate) labels.push({ ...plate, index });
  });
  return labels;
}

function labelMarks({ text, centre, box }: Label, selected: boolean): Mark[] {
  const corners = [
    { x: box.minX, y: box.minY },
    { x: box.maxX, y: box.minY },
    { x: box.maxX, y: box.maxY },
    { x: box.minX, y: box.maxY },
  ];
  const [ground, figure] = selected ? (['ink', 'surface'] as const) : (['surface', 'ink'] as const);
  return [
    { kind: 'path', d: `${pathThrough(corners)}Z`, fill: ground, stroke: figure, width: 1.5 },
    { kind: 'text', text, ...centre, ...LABEL_STYLE, tone: figure },
  ];
}

/** The lines, and above all of them the labels, each on a plate of its own. */
export function sketchFigure(sketch: Sketch, view: Viewport, selected?: number): Mark[] {
  const labels = sketchLabels(sketch, view);
  return [
    ...sketch.strokes.flatMap((stroke, index) => strokeMarks(stroke, view, index === selected)),
    ...labels.flatMap(({ anchor, centre }) =>
      distance(anchor, centre) ? haloed(pathThrough([anchor, centre]), 1) : [],
    ),
    ...labels.flatMap((label) => labelMarks(label, label.index === selected)),
  ];
}

/** The line whose label was touched, or else the nearest line within a thumb's reach. */
export function strokeAt(sketch: Sketch, view: Viewport, at: Point): number | undefined {
  const touched = sketchLabels(sketch, view).find(({ box }) => holds(box, at));
  if (touched) return touched.index;
  const distances = sketch.strokes.map((stroke) =>
    Math.min(...legsOf(stroke, view).map((leg) => distanceTo(leg, at))),
  );
  const least = Math.min(...distances);
  return least <= TOUCH_REACH ? distances.indexOf(least) : undefined;
}

/** The whole photo with its lines. A narrow photo gets a border, so that there is room for a label. */
export function sketchScene(sketch: Sketch): Scene {
  const scale = SCENE_LONG_SIDE / Math.max(sketch.widthPx, sketch.heightPx);
  const side = (px: number): number => Math.max(SCENE_LEAST_SIDE, Math.round(px * scale));
  const frame = { width: side(sketch.widthPx), height: side(sketch.heightPx) };
  const view = fitViewport(photoBounds(sketch), frame, 0);
  return {
    frame,
    marks: sketchFigure(sketch, view),
    photo: { path: sketch.photoUri, box: boxOnScreen(view, photoBounds(sketch)) },
  };
}
