import type { Box } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';
import { line, type Span } from '@/lib/geometry/span';
import type { EdgeKind } from '@/lib/model/piece';

import { drawEdges, EDGE_NAMES } from '../core/edge-marks';
import type { Mark, TextMark } from '../core/marks';
import { createPen } from '../core/pen';
import { textWidth } from '../core/text-fit';
import { FIGURES } from '../labels/wording';

export const LEGEND_HEIGHT = 30;

const SAMPLE = 30;
const PADDING = 12;
/** Moves a sample so that its whole mark, and not its line, is level with its name. */
const DROPS: Record<EdgeKind, number> = { plain: 0, polished: 0, mitre45: 2, backsplash: -3 };

/** One row: the edge marks, the seam and the brackets. `remark` stands at its right end. */
export function legendMarks(box: Box, remark: string): Mark[] {
  const pen = createPen(box);
  const at: Point = { x: box.minX + PADDING, y: (box.minY + box.maxY) / 2 };
  const texts: TextMark[] = [];
  const say = (text: string): void => {
    texts.push({ kind: 'text', ...FIGURES.note, text, ...at, anchor: 'start' });
    at.x += textWidth(text, FIGURES.note) + PADDING;
  };
  const sample = (drop: number): Span => {
    const span = line({ x: at.x, y: at.y + drop }, { x: at.x + SAMPLE, y: at.y + drop });
    at.x += SAMPLE + 7;
    return span;
  };
  for (const finish of Object.keys(EDGE_NAMES) as EdgeKind[]) {
    drawEdges(pen, [{ ...sample(DROPS[finish]), finish }]);
    say(EDGE_NAMES[finish]);
  }
  pen.stroke('seam', sample(0));
  say('Seam');
  say('( ) Derived, not measured');
  texts.push({ kind: 'text', ...FIGURES.note, text: remark, x: box.maxX - PADDING, y: at.y, anchor: 'end' });
  return [...pen.marks(), ...texts];
}
