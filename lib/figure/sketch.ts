import { boxOf, type Box } from '@/lib/geometry/box';
import { distanceTo } from '@/lib/geometry/contact';
import { sum } from '@/lib/geometry/loop';
import { advance, leftOf, towards, type Point } from '@/lib/geometry/point';
import { chordOf, line, type Span } from '@/lib/geometry/span';
import type { Sketch, Stroke } from '@/lib/model/sketch';

import type { Mark, Scene } from './core/marks';
import { boxOfFrame, boxOnScreen, grown, holds, pointData } from './core/screen-spans';
import { fitViewport, type Viewport } from './core/viewport';
import { aroundPoint, HORIZONTAL, type Candidate, type Candidates } from './labels/label-candidates';
import { createLabeller } from './labels/labeller';
import { passageThrough, rectAt } from './labels/rotated-rect';
import { photoBounds, pixelOnScreen } from './photo';

type Polyline = { spans: Span[]; box: Box };

const LABEL_STYLE = { size: 16, tone: 'ink', bold: true } as const;
/** Where along its line a label is tried, and then how far from it on a leader. */
const FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8, 0.1, 0.9];
const LEADERS = [12, 30, 60, 100];
/** Between a label and any other line. Nearer, it could be read as that line's. */
const CLEARANCE = 8;
const TOUCH_REACH = 22;
const SCENE_LONG_SIDE = 640;
const SCENE_LEAST_SIDE = 96;

const spansOf = ({ points }: Stroke, view: Viewport): Span[] =>
  points.slice(1).map((to, index) => line(pixelOnScreen(view, points[index]), pixelOnScreen(view, to)));

const distanceFrom = (spans: readonly Span[], point: Point): number =>
  spans.reduce((least, span) => Math.min(least, distanceTo(span, point)), Infinity);

/** Dark on a light halo, so that it shows on any photo. */
export function strokeMarks({ points }: Stroke, view: Viewport, selected = false): Mark[] {
  const onScreen = points.map((point) => pointData(pixelOnScreen(view, point)));
  const paths = [
    { d: `M${onScreen.join('L')}`, width: selected ? 4.5 : 2.5 },
    { d: `M${onScreen[0]}h0.1M${onScreen.at(-1)}h0.1`, width: selected ? 11 : 7 },
  ];
  return [
    ...paths.map(({ d, width }): Mark => ({ kind: 'path', d, stroke: 'surface', width: width + 3 })),
    ...paths.map((path): Mark => ({ kind: 'path', ...path, stroke: 'ink' })),
  ];
}

function pointAlong(spans: Span[], along: number): { at: Point; sideways: Point } {
  let [index, left] = [0, along];
  while (index < spans.length - 1 && left > chordOf(spans[index])) left -= chordOf(spans[index++]);
  const direction = towards(spans[index].from, spans[index].to);
  return { at: advance(spans[index].from, direction, left), sideways: leftOf(direction) };
}

/** On the line where no other comes near; else on a leader from where the line is furthest from the others. */
const labelCandidates = ({ spans }: Polyline, others: Polyline[]): Candidates =>
  function* (size, bounds) {
    const length = sum(spans, chordOf);
    const points = FRACTIONS.map((fraction) => pointAlong(spans, fraction * length)).filter(({ at }) =>
      holds(grown(bounds, 1), at),
    );
    const near = (at: Point): Span[] =>
      others.flatMap((other) => (holds(grown(other.box, 2 * size.width), at) ? other.spans : []));
    const isClear = ({ at }: Candidate): boolean => {
      const rect = rectAt(at, HORIZONTAL, size);
      const own = distanceFrom(spans, at);
      return !near(at).some((span) => passageThrough(rect, span, CLEARANCE) || distanceTo(span, at) <= own);
    };
    // A label would hide the whole of a short line.
    for (const { at } of length < 1.5 * size.width ? [] : points)
      if (isClear({ at, along: HORIZONTAL })) yield { at, along: HORIZONTAL };

    const onLeaders = points
      .map((point) => ({ ...point, apart: Math.min(size.height, distanceFrom(near(point.at), point.at)) }))
      .sort((a, b) => b.apart - a.apart)
      .slice(0, 4)
      .flatMap(({ at, sideways }) => [
        ...aroundPoint(at, sideways, { gaps: LEADERS, leaderFrom: 0 })(size, bounds),
      ]);
    for (const candidate of onLeaders) if (isClear(candidate)) yield candidate;
    yield* onLeaders;
  };

/** The lines under their labels, and where each line's label lies. A line that is out of view has none. */
export function sketchFigure(
  { strokes }: Sketch,
  view: Viewport,
  selected?: number,
): { marks: Mark[]; labels: (Box | undefined)[] } {
  const lines = strokes.map((stroke) => spansOf(stroke, view)).map((spans) => ({ spans, box: boxOf(spans) }));
  const labeller = createLabeller(boxOfFrame(view));
  const labels = strokes.map(({ label }, index) => {
    if (!label) return undefined;
    const candidates = labelCandidates(
      lines[index],
      lines.filter((other) => other !== lines[index]),
    );
    const [text, tag] = [[{ ...LABEL_STYLE, text: label }], index === selected ? 'tag' : 'lightTag'] as const;
    return (
      labeller.write(text, candidates, { tag }) ?? labeller.write(text, candidates, { tag, overlap: 'any' })
    );
  });
  const marks = strokes.flatMap((stroke, index) => strokeMarks(stroke, view, index === selected));
  return { marks: [...marks, ...labeller.result().marks], labels };
}

/** The line whose label was touched, or else the nearest line within a thumb's reach. */
export function strokeAt(sketch: Sketch, view: Viewport, at: Point): number | undefined {
  const touched = sketchFigure(sketch, view).labels.findIndex((box) => box && holds(box, at));
  if (touched >= 0) return touched;
  const distances = sketch.strokes.map((stroke) => distanceFrom(spansOf(stroke, view), at));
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
    marks: sketchFigure(sketch, view).marks,
    photo: { path: sketch.photoUri, box: boxOnScreen(view, photoBounds(sketch)) },
  };
}
