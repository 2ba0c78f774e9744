import { sum } from '@/lib/geometry/loop';
import { line, type Span } from '@/lib/geometry/span';
import type { EdgeKind } from '@/lib/model/piece';
import { oneLine } from '@/lib/units/text';

import { CAPTION } from './tables';
import { drawBands, drawEdges, EDGE_NAMES } from '../core/edge-marks';
import { rounded, type Mark, type TextStyle } from '../core/marks';
import { createPen } from '../core/pen';
import { boxOfFrame } from '../core/screen-spans';
import { textLine, textWidth, wrapText } from '../core/text-fit';
import type { Frame } from '../core/viewport';
import { TEXT } from '../labels/wording';

/** `share` is the cell's width beside the others'. */
export type TitleCell = { caption: string; text: string; share: number; code?: boolean };

export const BLOCK_HEIGHT = 58;
const LEGEND_HEIGHT = 30;
const SAMPLE = 30;
/** Moves a sample so that its whole mark, and not its line, is level with its name. */
const SAMPLE_SHIFTS: Record<EdgeKind, number> = { plain: 0, polished: 0, mitre45: 2, backsplash: -3 };
const PADDING = 12;
const LARGE: TextStyle = { size: 18, tone: 'text', face: 'serif' };
const SMALL: TextStyle = { ...LARGE, size: 13 };
const CODE: TextStyle = { size: 10, tone: 'text' };

/** What the legend and the title block take from the foot of a sheet. */
export const FOOT_HEIGHT = BLOCK_HEIGHT + LEGEND_HEIGHT;

/** Large on one line if it fits, else small on two, the second cut short. */
function cellMarks({ caption, text, code }: TitleCell, x: number, top: number, width: number): Mark[] {
  const write = (words: string, style: TextStyle, down: number): Mark =>
    textLine(words, style, x, top + down, width);
  const heading = write(caption.toUpperCase(), CAPTION, 15);
  if (!code && textWidth(text, LARGE) <= width) return [heading, write(text, LARGE, 36)];
  const style = code ? CODE : SMALL;
  const [first = '', second] = wrapText(oneLine(text), style, width, 2);
  return second
    ? [heading, write(first, style, 31), write(second, style, 46)]
    : [heading, write(first, style, 36)];
}

/** One row: the edge marks, the seam and the brackets. `remark` stands at its right end. */
function legendMarks(frame: Frame, y: number, remark: string): Mark[] {
  const pen = createPen(boxOfFrame(frame));
  const texts: Mark[] = [{ ...textLine(remark, TEXT.note, frame.width - PADDING, y), anchor: 'end' }];
  let x = PADDING;
  const sample = (name: string, shift: number): Span => {
    const span = line({ x, y: y + shift }, { x: x + SAMPLE, y: y + shift });
    texts.push(textLine(name, TEXT.note, x + SAMPLE + 7, y));
    x += SAMPLE + 7 + textWidth(name, TEXT.note) + PADDING;
    return span;
  };
  for (const finish of Object.keys(EDGE_NAMES) as EdgeKind[]) {
    const edge = { ...sample(EDGE_NAMES[finish], SAMPLE_SHIFTS[finish]), finish };
    drawEdges(pen, [edge]);
    if (finish === 'backsplash') drawBands(pen, [edge]);
  }
  pen.stroke('seam', sample('Seam', 0));
  const rule: Mark = { kind: 'path', d: `M1 ${y - LEGEND_HEIGHT / 2}H${frame.width - 1}`, stroke: 'rule' };
  return [rule, ...pen.marks(), ...texts, textLine('( ) Derived, not measured', TEXT.note, x, y)];
}

/** A sheet's border and title block and, with a remark, its legend. */
export function sheetFrame({ width, height }: Frame, cells: readonly TitleCell[], remark?: string): Mark[] {
  const top = height - BLOCK_HEIGHT;
  const unit = width / sum(cells, ({ share }) => share);
  const lefts = cells.map((_, index) => rounded(unit * sum(cells.slice(0, index), ({ share }) => share)));
  const dividers = lefts.slice(1).map((x) => `M${x} ${top}V${height - 1}`);
  return [
    {
      kind: 'path',
      d: `M1 1H${width - 1}V${height - 1}H1ZM1 ${top}H${width - 1}${dividers.join('')}`,
      stroke: 'text',
    },
    ...(remark ? legendMarks({ width, height }, top - LEGEND_HEIGHT / 2, remark) : []),
    ...cells.flatMap((cell, index) =>
      cellMarks(cell, lefts[index] + PADDING, top, cell.share * unit - 1.5 * PADDING),
    ),
  ];
}
