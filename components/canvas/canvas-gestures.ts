import {
  Gesture,
  type ComposedGesture,
  type GestureTouchEvent,
  type PanGestureChangeEventPayload,
} from 'react-native-gesture-handler';
import { makeMutable, type SharedValue } from 'react-native-reanimated';

import { shiftViewport, type Viewport } from '@/lib/figure/core/viewport';
import { midpoint, minus, ORIGIN, times, type Point } from '@/lib/geometry/point';

/** A one-finger drag that the canvas's owner has taken. Points are on screen. */
export type Drag = { move: (at: Point) => void; drop: (at: Point) => void; cancel: () => void };

export type CanvasTouches = {
  onTap?: (at: Point, view: Viewport) => void;
  /** Asked where a drag began. With no answer, the drag pans. */
  grab?: (at: Point, view: Viewport) => Drag | undefined;
};

type Surroundings = CanvasTouches & {
  view: Viewport;
  fitScale: number;
  /** The motion that the view has in it. */
  drawn: Motion;
  onView: (view: Viewport, drawn: Motion) => void;
};
type Fingers = Point & { numberOfPointers: number };
export type Motion = { x: number; y: number; zoom: number };

export type CanvasGestures = {
  gesture: ComposedGesture;
  /**
   * All the panning and zooming so far. Nothing is rendered until the fingers lift. It is not reset then, since that
   * would reach the screen a frame before or after the new picture; the picture comes with its inverse.
   */
  motion: SharedValue<Motion>;
  follow: (surroundings: Surroundings) => void;
  zoomAt: (factor: number, at: Point) => void;
  settle: () => void;
};

export const AT_REST: Motion = { x: 0, y: 0, zoom: 1 };
const SLOP = 8;
const [LEAST_ZOOM, MOST_ZOOM] = [0.1, 200];
/** Past this, a motion and its inverse no longer cancel to within a pixel. */
const MOST_SUMMED_ZOOM = 1000;

export function createCanvasGestures(): CanvasGestures {
  const motion = makeMutable(AT_REST);
  let around: Surroundings;
  let moved = AT_REST;
  let [start, between] = [ORIGIN, ORIGIN];
  let drag: Drag | undefined;
  let [panning, pinching] = [false, false];

  const show = (next: Motion): void => {
    moved = next;
    motion.set(next);
  };
  const zoomAt = (wanted: number, at: Point): void => {
    const { view, fitScale, drawn } = around;
    const now = (view.scale * moved.zoom) / drawn.zoom / fitScale;
    const factor =
      Math.min(Math.max(MOST_ZOOM, now), Math.max(Math.min(LEAST_ZOOM, now), now * wanted)) / now;
    const [x, y] = [at.x - view.width / 2, at.y - view.height / 2];
    show({ x: x + (moved.x - x) * factor, y: y + (moved.y - y) * factor, zoom: moved.zoom * factor });
  };
  const settle = (): void => {
    const { drawn, onView } = around;
    if (panning || pinching || moved === drawn) return;
    const zoom = moved.zoom / drawn.zoom;
    const view = shiftViewport(around.view, minus(moved, times(drawn, zoom)), zoom);
    if (Math.max(moved.zoom, 1 / moved.zoom) > MOST_SUMMED_ZOOM) show(AT_REST);
    around = { ...around, view, drawn: moved };
    onView(view, moved);
  };
  const letGo = (): void => {
    drag?.cancel();
    drag = undefined;
  };

  // Held in an object because Reanimated's compiler turns a callback written in place into a worklet,
  // which works on copies of the variables above. These call geometry and the store, on the JavaScript thread.
  const on = {
    touch: ({ x, y }: Point): void => {
      start = { x, y };
    },
    panStart: ({ numberOfPointers }: Fingers): void => {
      panning = true;
      drag = numberOfPointers === 1 && !pinching ? around.grab?.(start, around.view) : undefined;
    },
    panChange: ({
      x,
      y,
      changeX,
      changeY,
      numberOfPointers,
    }: Fingers & PanGestureChangeEventPayload): void => {
      if (numberOfPointers > 1) letGo();
      if (drag) drag.move({ x, y });
      else show({ ...moved, x: moved.x + changeX, y: moved.y + changeY });
    },
    panEnd: ({ x, y }: Point, lifted: boolean): void => {
      if (lifted) drag?.drop({ x, y });
      else drag?.cancel();
      drag = undefined;
      panning = false;
      settle();
    },
    pinchStart: (): void => {
      pinching = true;
      letGo();
    },
    // The pinch's own focal point is relative to the view on phones, but to the page in a browser.
    fingers: ({ allTouches: [first, second = first] }: GestureTouchEvent): void => {
      if (first) between = midpoint(first, second);
    },
    pinchChange: ({ scaleChange }: { scaleChange: number }): void => zoomAt(scaleChange, between),
    pinchEnd: (): void => {
      pinching = false;
      settle();
    },
    tap: ({ x, y }: Point, lifted: boolean): void => {
      if (lifted) around.onTap?.({ x, y }, around.view);
    },
  };
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(SLOP)
    .averageTouches(true)
    .onBegin(on.touch)
    .onStart(on.panStart)
    .onChange(on.panChange)
    .onEnd(on.panEnd);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesDown(on.fingers)
    .onTouchesMove(on.fingers)
    .onStart(on.pinchStart)
    .onChange(on.pinchChange)
    .onEnd(on.pinchEnd);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(SLOP).maxDuration(2000).onEnd(on.tap);

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    motion,
    follow: (surroundings) => {
      around = surroundings;
    },
    zoomAt,
    settle,
  };
}
