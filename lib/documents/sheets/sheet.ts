import type { Mark, TextStyle } from '@/lib/figure/core/marks';
import { textLine, textWidth } from '@/lib/figure/core/text-fit';
import type { Frame } from '@/lib/figure/core/viewport';
import { TEXT } from '@/lib/figure/labels/wording';
import { FOOT_HEIGHT, type TitleCell } from '@/lib/figure/sheet/sheet-frame';
import type { Part } from '@/lib/parts/part';

/** Four points to the millimetre inside A4's margins, a little short so that no blank page follows. */
export const SHEET: Frame = { width: 1108, height: 748 };
export const BODY_HEIGHT = SHEET.height - FOOT_HEIGHT;
export const PADDING = 12;

/** A page of the shop drawings, before it gets its frame. */
export type Sheet = {
  marks: Mark[];
  /** Those that it shows. */
  parts: Part[];
  /** The first cells of its title block. */
  cells: TitleCell[];
  /** Stands beside the legend. A sheet with no drawing has neither. */
  remark?: string;
};

/** A strip across a sheet, which is never split. */
export type Block = { height: number; parts: Part[]; draw: (top: number) => Mark[] };

/** Fills pages with blocks. `leadIn` gives what is repeated above a block that starts a further page. */
export function paginate(
  blocks: readonly Block[],
  height: number,
  leadIn: (first: Block) => Block[] = () => [],
): Block[][] {
  const pages: Block[][] = [];
  let left = 0;
  for (const block of blocks) {
    const added = block.height > left && pages.length > 0 ? [...leadIn(block), block] : [block];
    if (block.height > left) {
      pages.push([]);
      left = height;
    }
    pages[pages.length - 1].push(...added);
    left -= stack(added).height;
  }
  return pages;
}

/** One block of several, each under the last. */
export function stack(blocks: readonly Block[]): Block {
  let height = 0;
  const offsets = blocks.map((block) => (height += block.height) - block.height);
  return {
    height,
    parts: blocks.flatMap(({ parts }) => parts),
    draw: (top) => blocks.flatMap(({ draw }, index) => draw(top + offsets[index])),
  };
}

export const ruleAcross = (y: number): Mark => ({
  kind: 'path',
  d: `M1 ${Math.round(y)}H${SHEET.width - 1}`,
  stroke: 'rule',
});

const COUNT: TextStyle = { size: 13, tone: 'onInk', bold: true };

/** What a drawing shows and, so that it is not missed, how many of it there are. */
export function headingMarks(title: string, quantity: number, x: number, y: number, width: number): Mark[] {
  if (quantity === 1) return [textLine(title, TEXT.part, x, y, width)];
  const count = `${quantity} ×`;
  const tag = Math.ceil(textWidth(count, COUNT)) + 12;
  return [
    { kind: 'path', d: `M${Math.round(x)} ${Math.round(y) - 9}h${tag}v18h${-tag}Z`, fill: 'ink' },
    textLine(count, COUNT, x + 6, y),
    textLine(title, TEXT.part, x + tag + 6, y, width - tag - 6),
  ];
}
