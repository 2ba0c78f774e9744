import { heightOf, middleOf, widthOf, type Box } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';

export type Frame = { width: number; height: number };

/** A window on the drawing: `centre` in millimetres (y up) is shown mid-frame, at `scale` points to the millimetre. */
export type Viewport = Frame & { centre: Point; scale: number };

export function toScreen(view: Viewport, point: Point): Point {
  return {
    x: view.width / 2 + (point.x - view.centre.x) * view.scale,
    y: view.height / 2 - (point.y - view.centre.y) * view.scale,
  };
}

export function fromScreen(view: Viewport, point: Point): Point {
  return {
    x: view.centre.x + (point.x - view.width / 2) / view.scale,
    y: view.centre.y - (point.y - view.height / 2) / view.scale,
  };
}

/** Shows the whole box, with `margin` points clear on every side. */
export function fitViewport(box: Box, frame: Frame, margin: number): Viewport {
  const bounds = (points: number): number => Math.max(points - 2 * margin, points / 4);
  const scale = Math.min(
    bounds(frame.width) / Math.max(widthOf(box), 1),
    bounds(frame.height) / Math.max(heightOf(box), 1),
  );
  return { width: frame.width, height: frame.height, centre: middleOf(box), scale };
}

/** The view after its picture is scaled about the frame's middle and then shifted, in points. */
export function shiftViewport(view: Viewport, shift: Point, zoom: number): Viewport {
  const scale = view.scale * zoom;
  return {
    ...view,
    scale,
    centre: { x: view.centre.x - shift.x / scale, y: view.centre.y + shift.y / scale },
  };
}
