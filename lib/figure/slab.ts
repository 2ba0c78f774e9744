import { boxOfPoints, type Box } from '@/lib/geometry/box';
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
import { createDrafter } from './labels/drafter';
import { exactly, LEVEL, onStone } from './labels/label-candidates';
import { FIGURES } from './labels/wording';

const KNOB_ARM = 56;
const KNOB = 9;
/** A turn this near to a right angle lands on it. */
const SNAP_DEG = 3;
const CROSSHAIR = 14;

export const boxOnScreen = (view: Viewport, box: Box): Box =>
  boxOfPoints([toScreen(view, { x: box.minX, y: box.minY }), toScreen(view, { x: box.maxX, y: box.maxY })]);

/** The knob that turns a part stands above its middle, and goes round with it. */
export const knobOf = (view: Viewport, placement: Placement): Point =>
  toScreen(
    view,
    advance(pivotOf(placement), unitAt(toRadians(placement.rotationDeg + 90)), KNOB_ARM / view.scale),
  );

/** The whole degrees that put the knob in line with a point on screen. */
export function turnTowards(view: Viewport, placement: Placement, at: Point): number {
  const degrees = toDegrees(bearing(pivotOf(placement), fromScreen(view, at))) - 90;
  const square = 90 * Math.round(degrees / 90);
  return Math.abs(degrees - square) <= SNAP_DEG ? square : Math.round(degrees);
}

/** Outlines only, on a light halo, so that the veins show through on any stone. */
export function slabFigure(
  slab: CalibratedSlab,
  layout: readonly LaidPart[],
  view: Viewport,
  selected?: string,
): Mark[] {
  const drafter = createDrafter(boxOfFrame(view));
  const { pen } = drafter;
  for (const side of rectangleOf(slab.widthMm, slab.heightMm)) {
    pen.stroke('halo', spanOnScreen(view, side));
    pen.stroke('doubt', spanOnScreen(view, side));
  }
  const shown = layout.map((part) => {
    const edges = part.edges.map((edge) => spanOnScreen(view, edge));
    const openings = part.cutouts.map(({ loop }) => loop.map((span) => spanOnScreen(view, span)));
    // A hatched band would seem to take part that it does not.
    drawEdges(
      pen,
      edges.map((edge) => (edge.finish === 'backsplash' ? { ...edge, finish: 'plain' } : edge)),
    );
    for (const loop of openings) pen.add('offcut', loopPath(loop));
    for (const span of openings.flat()) pen.stroke('plain', span);
    for (const edge of [...edges, ...openings.flat()]) drafter.fence(edge);
    for (const edge of edges) {
      pen.stroke(part.number === selected ? 'wideHalo' : 'halo', edge);
      if (part.trouble) pen.stroke('misplaced', edge);
    }
    if (part.number === selected) {
      const knob = knobOf(view, part.placement);
      const arm = line(toScreen(view, pivotOf(part.placement)), knob);
      pen.stroke('halo', arm);
      drafter.thin('chosen', arm);
      pen.ring('handle', knob, KNOB);
    }
    return { part, edges };
  });
  for (const { part, edges } of shown) {
    const wording = [{ ...FIGURES.strong, text: part.number }];
    const tag = part.trouble ? 'faultTag' : 'tag';
    if (!drafter.write(wording, onStone(edges), { tag }))
      drafter.write(wording, exactly(toScreen(view, pivotOf(part.placement)), LEVEL), {
        tag,
        leeway: 'any',
      });
  }
  return drafter.finish().marks;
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
  for (const corner of corners) pen.ring('chosen', corner, KNOB);
  return pen.marks();
}
