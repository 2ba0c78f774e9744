import { boxOfPoints, distanceToBox, type Box } from '@/lib/geometry/box';
import { best, polygon } from '@/lib/geometry/loop';
import type { Point } from '@/lib/geometry/point';
import { line, type Span } from '@/lib/geometry/span';
import type { Along } from '@/lib/model/work';
import { distanceOn, isFromRight, type Wall, type WallEntry } from '@/lib/parts/wall';
import { writeMm } from '@/lib/units/length';

import { REACH } from './pick';
import { drawEdges } from '../core/edge-marks';
import type { Mark } from '../core/marks';
import { boxOfFrame, loopPath, spanOnScreen } from '../core/screen-spans';
import { fromScreen, toScreen, type Viewport } from '../core/viewport';
import { dimension, writeAny, writeRun } from '../labels/dimensions';
import { alongside, aroundPoint } from '../labels/label-candidates';
import { createLabeller, type Labeller } from '../labels/labeller';
import { bracketed, overallText, styleOf, TEXT } from '../labels/wording';

/** The rows of dimensions under the wall. */
const ROWS = [7, 27, 47];
const LEADERS = [14];

const outlineOf = ({ minX, minY, maxX, maxY }: Box): Span[] =>
  polygon([
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ]);

/** With whatever was entered off the splash, so that it can still be tapped. */
export function wallBounds({ lengthMm, heightMm, sections, entries }: Wall): Box {
  const corners = [...sections, ...entries].flatMap(({ box }) => outlineOf(box).map(({ from }) => from));
  return boxOfPoints([{ x: 0, y: 0 }, { x: lengthMm, y: heightMm }, ...corners]);
}

/** From the corner that it was counted from. */
function writeDistance(labeller: Labeller, view: Viewport, wall: Wall, place: Along, row: number): void {
  const x = distanceOn(wall, place);
  const [left, right] = isFromRight(wall, place) ? [x, wall.lengthMm] : [0, x];
  const run = spanOnScreen(view, line({ x: left, y: 0 }, { x: right, y: 0 }));
  const mm = writeMm(place.alongMm);
  const isSocket = wall.splash.sockets.some((socket) => socket === place);
  const versions = (isSocket ? [`${mm} to centre`, mm] : [mm]).map((text) => [{ ...TEXT.strong, text }]);
  dimension(labeller, run, versions, {
    rows: ROWS.slice(row),
    leaders: LEADERS,
    witnessed: true,
    tag: 'tag',
  });
}

/** A splash as seen from the room, with its sections' sizes as cut. `selected` are the places to dimension. */
export function splashFigure(wall: Wall, view: Viewport, selected: readonly Along[]): Mark[] {
  const labeller = createLabeller(boxOfFrame(view));
  const { pen } = labeller;
  const shown = (box: Box): Span[] => outlineOf(box).map((span) => spanOnScreen(view, span));
  const whole = shown({ minX: 0, minY: 0, maxX: wall.lengthMm, maxY: wall.heightMm });
  whole.forEach((span, index) => pen.stroke(index === 0 ? 'plain' : 'measured', span));

  for (const { part, box } of wall.sections) {
    const edges = shown(box).map((span, index) => ({ ...span, finish: part.edges[index].finish }));
    pen.add('face', loopPath(edges));
    drawEdges(pen, edges);
    const [number, size] = [
      { ...TEXT.part, text: part.number },
      { ...TEXT.note, text: overallText(part) },
    ];
    writeAny(
      labeller,
      [[number, size], [{ ...number, size: 10 }]],
      alongside(edges[2], { gaps: [5], overhang: 8 }),
    );
  }
  for (const { kind, box, place } of wall.entries) {
    const loop = kind === 'joint' ? [shown(box)[1]] : shown(box);
    if (kind === 'socket') pen.add('opening', loopPath(loop));
    for (const span of loop) {
      pen.stroke(kind === 'joint' ? 'seam' : selected.includes(place) ? 'chosen' : 'plain', span);
      labeller.addOutline(span);
    }
    if (!selected.includes(place)) continue;
    for (const span of loop) pen.stroke('glow', span);
    if (kind === 'socket') {
      const x = (box.minX + box.maxX) / 2;
      writeRun(
        labeller,
        spanOnScreen(view, line({ x, y: 0 }, { x, y: box.minY })),
        [{ ...TEXT.note, text: writeMm(box.minY) }],
        'dimension',
      );
    }
  }

  selected.forEach((place, row) => writeDistance(labeller, view, wall, place, row));
  if (selected.length === 0) {
    const text = `${wall.side.letter} ${bracketed(wall.side, writeMm(wall.lengthMm))}`;
    dimension(labeller, whole[0], [[{ ...styleOf(wall.side), text }]], {
      rows: ROWS,
      leaders: LEADERS,
      witnessed: true,
    });
  }
  wall.cornerNames.forEach((text, right) => {
    const at = toScreen(view, { x: right * wall.lengthMm, y: wall.heightMm / 2 });
    labeller.write(
      [{ ...TEXT.quiet, text }],
      aroundPoint(at, { x: right ? 1 : -1, y: 0 }, { gaps: [6], leaderFrom: Infinity, fan: 1 }),
    );
  });
  return labeller.result().marks;
}

/** The joint or socket under a touch. */
export function entryAt({ entries }: Wall, view: Viewport, touch: Point): WallEntry | undefined {
  const away = ({ box }: WallEntry): number => distanceToBox(box, fromScreen(view, touch)) * view.scale;
  return best(
    entries.filter((entry) => away(entry) <= REACH),
    (entry) => -away(entry),
  );
}
