import { sum } from '@/lib/geometry/loop';
import { oneLine } from '@/lib/units/text';

import { LEGEND_HEIGHT, legendMarks } from './legend';
import { rounded, type Mark, type TextStyle } from '../core/marks';
import { CAPTION } from './tables';
import { clipText, textWidth, wrapText } from '../core/text-fit';
import type { Frame } from '../core/viewport';

/** `share` is the cell's width beside the others'. */
export type TitleCell = { caption: string; text: string; share: number; code?: boolean };

const BLOCK_HEIGHT = 58;
const PADDING = 12;
const LARGE: TextStyle = { size: 18, tone: 'text', face: 'serif' };
const SMALL: TextStyle = { ...LARGE, size: 13 };
const CODE: TextStyle = { size: 10, tone: 'text' };

/** What the legend and the title block take from the foot of a sheet. */
export const FOOT_HEIGHT = BLOCK_HEIGHT + LEGEND_HEIGHT;

/** Large on one line if it fits, else small on two, the second cut short. */
function cellMarks({ caption, text, code }: TitleCell, x: number, top: number, width: number): Mark[] {
  const write = (words: string, style: TextStyle, down: number): Mark => ({
    kind: 'text',
    ...style,
    text: clipText(words, style, width),
    x,
    y: top + down,
    anchor: 'start',
  });
  const heading = write(caption.toUpperCase(), CAPTION, 15);
  if (!code && textWidth(text, LARGE) <= width) return [heading, write(text, LARGE, 36)];
  const style = code ? CODE : SMALL;
  const [first = '', ...rest] = wrapText(oneLine(text), style, width);
  return rest.length > 0
    ? [heading, write(first, style, 31), write(rest.join(' '), style, 46)]
    : [heading, write(first, style, 36)];
}

/** A sheet's border, its legend and its title block. */
export function sheetFurniture(
  { width, height }: Frame,
  cells: readonly TitleCell[],
  remark: string,
): Mark[] {
  const [top, legendTop] = [height - BLOCK_HEIGHT, height - FOOT_HEIGHT];
  const unit = width / sum(cells, ({ share }) => share);
  const lefts = cells.map((_, index) => rounded(unit * sum(cells.slice(0, index), ({ share }) => share)));
  const dividers = lefts.slice(1).map((x) => `M${x} ${top}V${height - 1}`);
  return [
    { kind: 'path', d: `M1 ${legendTop}H${width - 1}`, stroke: 'rule' },
    {
      kind: 'path',
      d: `M1 1H${width - 1}V${height - 1}H1ZM1 ${top}H${width - 1}${dividers.join('')}`,
      stroke: 'text',
    },
    ...legendMarks({ minX: 0, minY: legendTop, maxX: width, maxY: top }, remark),
    ...cells.flatMap((cell, index) =>
      cellMarks(cell, lefts[index] + PADDING, top, cell.share * unit - 1.5 * PADDING),
    ),
  ];
}
