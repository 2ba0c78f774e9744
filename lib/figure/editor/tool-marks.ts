import type { Point } from '@/lib/geometry/point';

import type { Mark } from '../core/marks';
import { toScreen, type Viewport } from '../core/viewport';

const DOT = 6;

/** The points that a tool has been given so far, joined by a dashed line. */
export function toolMarks(points: Point[], view: Viewport): Mark[] {
  if (points.length === 0) return [];
  const shown = points.map((point) => toScreen(view, point));
  const dots = shown.map(
    ({ x, y }) => `M${x - DOT} ${y}a${DOT} ${DOT} 0 1 0 ${2 * DOT} 0a${DOT} ${DOT} 0 1 0 ${-2 * DOT} 0`,
  );
  return [
    {
      kind: 'path',
      d: `M${shown.map(({ x, y }) => `${x} ${y}`).join('L')}`,
      stroke: 'ink',
      width: 1.5,
      dash: '6 4',
    },
    { kind: 'path', d: dots.join(''), fill: 'ink' },
  ];
}
