import type { Point } from '@/lib/geometry/point';

import type { Frame } from '../core/viewport';

export type RowLayout = Frame & { corners: Point[] };

/** Lays boxes out in reading order, in rows up to `rowWidth`. Gives each one's upper left corner, y down. */
export function layOutInRows(sizes: readonly Frame[], gap: number, rowWidth: number): RowLayout {
  const corners: Point[] = [];
  let [x, y, width, height] = [0, 0, 0, 0];
  for (const size of sizes) {
    if (x > 0 && x + size.width > rowWidth) [x, y] = [0, height + gap];
    corners.push({ x, y });
    width = Math.max(width, x + size.width);
    height = Math.max(height, y + size.height);
    x += size.width + gap;
  }
  return { corners, width, height };
}
