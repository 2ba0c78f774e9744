import type { Box } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';

import { fromScreen, toScreen, type Viewport } from './core/viewport';

export type PhotoSize = { widthPx: number; heightPx: number };

export const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

// A photo's pixels count downwards, and a viewport upwards.
const flip = ({ x, y }: Point): Point => ({ x, y: -y });
export const pixelAt = (view: Viewport, onScreen: Point): Point => flip(fromScreen(view, onScreen));
export const pixelOnScreen = (view: Viewport, pixel: Point): Point => toScreen(view, flip(pixel));

export const photoBounds = ({ widthPx, heightPx }: PhotoSize): Box => ({
  minX: 0,
  minY: -heightPx,
  maxX: widthPx,
  maxY: 0,
});

/** The nearest whole pixel of the photo. */
export const ontoPhoto = ({ widthPx, heightPx }: PhotoSize, { x, y }: Point): Point => ({
  x: clamp(Math.round(x), 0, widthPx),
  y: clamp(Math.round(y), 0, heightPx),
});
