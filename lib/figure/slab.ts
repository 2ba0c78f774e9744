import { polygon, rectangleOf } from '@/lib/geometry/loop';
import { advance, bearing, toDegrees, toRadians, unitAt, type Point } from '@/lib/geometry/point';
import { line } from '@/lib/geometry/span';
import type { Placement } from '@/lib/model/piece';
import type { CalibratedSlab } from '@/lib/model/slab';
import { pivotOf, type LaidPart } from '@/lib/slab/layout';

import { drawEdges } from './core/edge-marks';
import type { Mark } from './core/marks';
import { createPen } from './core/pen';
import { boxOfFrame, loopPath, spanOnScreen } from './core/screen-spans';
import { fromScreen, toScreen, type Viewport } from './core/viewport';
import { exactly, HORIZONTAL, insideLoop } from './labels/label-candidates';
import { createLabeller } from './labels/labeller';
import { TEXT } from './labels/wording';

const HANDLE_ARM = 56;
const HANDLE = 9;
/** A turn this near to a right angle lands on it. */
const SNAP_DEG = 3;
const CROSSHAIR = 14;

/** The handle that turns a part stands above its middle, and goes round with it. */
export const turnHandleOf = (view: Viewport, placement: Placement): Point =>
  toScreen(
    view,
    advance(pivotOf(placement), unitAt(toRadians(placement.rotationDeg + 90)), HANDLE_ARM / view.scale),
  );

/** The whole degrees that put the handle in line with a point on screen. */
export function turnTowards(view: Viewport, placement: Placement, at: Point): number {
  const degrees = toDegrees(bearing(pivotOf(placement), fromScreen(view, at))) - 90;
  const square = 90 * Math.round(degrees / 90);
  return Math.abs(degrees - square) <= SNAP_DEG ? square : Math.round(degrees);
}

/** Outlines only, on a light halo, so that the veins show through on any slab. */
export function slabFigure(
  slab: CalibratedSlab,
  layout: readonly LaidPart[],
  view: Viewport,
  selected?: string,
): Mark[] {
  const labeller = createLabeller(boxOfFrame(view));
  const { pen } = labeller;
  for (const side of rectangleOf(slab.widthMm, slab.heightMm)) {
    pen.stroke('halo', spanOnScreen(view, side));
    pen.stroke('doubt', spanOnScreen(view, side));
  }
  const shown = layout.map((part) => {
    const edges = part.edges.map((edge) => spanOnScreen(view, edge));
    const openings = part.cutouts.map(({ loop }) => loop.map((span) => spanOnScreen(view, span)));
    drawEdges(pen, [...edges, ...openings.flat()]);
    for (const loop of openings) pen.add('offcut', loopPath(loop));
    for (const edge of [...edges, ...openings.flat()]) labeller.addOutline(edge);
    for (const edge of edges) {
      pen.stroke(part.number === selected ? 'wideHalo' : 'halo', edge);
      if (part.trouble) pen.stroke('misplaced', edge);
    }
    if (part.number === selected) {
      const handle = turnHandleOf(view, part.placement);
      const arm = line(toScreen(view, pivotOf(part.placement)), handle);
      pen.stroke('halo', arm);
      labeller.thinLine('chosen', arm);
      pen.ring('handle', handle, HANDLE);
    }
    return { part, edges };
  });
  for (const { part, edges } of shown) {
    const label = [{ ...TEXT.strong, text: part.number }];
    const tag = part.trouble ? 'faultTag' : 'tag';
    const middle = exactly(toScreen(view, pivotOf(part.placement)), HORIZONTAL);
    if (!labeller.write(label, insideLoop(edges), { tag }))
      labeller.write(label, middle, { tag, overlap: 'any' });
  }
  return labeller.result().marks;
}

/** The tapped corners, on screen, and the slab that they span. */
export function cornersFigure(corners: readonly Point[], view: Viewport): Mark[] {
  const pen = createPen(boxOfFrame(view));
  const [a, b] = corners;
  const outline = b ? polygon([a, { x: b.x, y: a.y }, b, { x: a.x, y: b.y }]) : [];
  const hairs = corners.flatMap((corner) =>
    [0, Math.PI / 2]
      .map(unitAt)
      .map((way) => line(advance(corner, way, -CROSSHAIR), advance(corner, way, CROSSHAIR))),
  );
  for (const span of [...outline, ...hairs]) pen.stroke('halo', span);
  for (const span of outline) pen.stroke('doubt', span);
  for (const span of hairs) pen.stroke('chosen', span);
  for (const corner of corners) pen.ring('chosen', corner, HANDLE);
  return pen.marks();
}
