import type { Point } from '@/lib/geometry/point';

import type { Mark } from '../core/marks';
import { pointData, ringPath } from '../core/screen-spans';
import { toScreen, type Viewport } from '../core/viewport';

const [DOT, RING] = [6, 14];

/** The points that a tool has been given so far, joined by a dashed line. */
export function toolMarks(points: Point[], view: Viewport): Mark[] {
  if (points.length === 0) return [];
  const shown = points.map((point) => toScreen(view, point));
  return [
    { kind: 'path', d: `M${shown.map(pointData).join('L')}`, stroke: 'ink', width: 1.5, dash: '6 4' },
    { kind: 'path', d: shown.map((at) => ringPath(at, DOT)).join(''), fill: 'ink' },
  ];
}

/** A ring round the spot that a finding is about. */
export const findingMarks = (at: Point | undefined, view: Viewport): Mark[] =>
  at ? [{ kind: 'path', d: ringPath(toScreen(view, at), RING), stroke: 'ink', width: 2 }] : [];
