import type { Point } from '@/lib/geometry/point';

import type { Mark } from '../core/marks';
import { pointData, ringPath } from '../core/screen-spans';
import { toScreen, type Viewport } from '../core/viewport';

const DOT = 6;

/** The points that a tool has been given so far, joined by a dashed line. */
export function toolMarks(points: Point[], view: Viewport): Mark[] {
  if (points.length === 0) return [];
  const shown = points.map((point) => toScreen(view, point));
  return [
    { kind: 'path', d: `M${shown.map(pointData).join('L')}`, stroke: 'ink', width: 1.5, dash: '6 4' },
    { kind: 'path', d: shown.map((at) => ringPath(at, DOT)).join(''), fill: 'ink' },
  ];
}
