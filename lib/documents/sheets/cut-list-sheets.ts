import type { Mark, TextStyle } from '@/lib/figure/core/marks';
import { textLine, wrapText } from '@/lib/figure/core/text-fit';
import { cutoutText, listedSizeText, TEXT, totalsText } from '@/lib/figure/labels/wording';
import { BLOCK_HEIGHT } from '@/lib/figure/sheet/sheet-frame';
import { CAPTION } from '@/lib/figure/sheet/tables';
import { sum } from '@/lib/geometry/loop';
import { byStone, weightKg, type Part } from '@/lib/parts/part';
import { writeStone } from '@/lib/parts/stone';
import { joined } from '@/lib/units/text';

import type { Edition } from '../edition';
import { edgeWorkOf } from './edge-work';
import { PADDING, paginate, ruleAcross, SHEET, stack, type Block, type Sheet } from './sheet';

const CELL: TextStyle = { size: 12, tone: 'text' };
const BOLD: TextStyle = { ...CELL, bold: true };
const COLUMNS = [
  { title: 'No.', x: 36, width: 42, style: BOLD },
  { title: 'Name', x: 82, width: 196, style: CELL },
  { title: 'Size, mm', x: 286, width: 146, style: BOLD },
  { title: 'Edge work', x: 438, width: 304, style: TEXT.note },
  { title: 'Cut-outs', x: 750, width: 226, style: TEXT.note },
  { title: 'Weight', x: 1040, width: 60, style: CELL, anchor: 'end' as const },
  { title: 'Sheet', x: 1096, width: 48, style: CELL, anchor: 'end' as const },
];
const WIDTH = SHEET.width - 2 * PADDING;
const [LINE, ROW_PADDING] = [14, 7];
/** A cell is cut short here. The part's own sheet has the rest. */
const MOST_LINES = 16;

const kilos = (parts: readonly Part[]): string => `${Math.max(1, Math.round(sum(parts, weightKg)))} kg`;

const textBlock = (text: string, style: TextStyle, height: number): Block => ({
  height,
  parts: [],
  draw: (top) => [textLine(text, style, PADDING, top + height - 9, WIDTH)],
});

const COLUMN_TITLES: Block = {
  height: 26,
  parts: [],
  draw: (top) =>
    COLUMNS.map(({ title, x, anchor }) => ({
      ...textLine(title.toUpperCase(), CAPTION, x, top + 15),
      anchor: anchor ?? 'start',
    })),
};

const stoneBand = (title: string, totals: string): Block => ({
  height: 24,
  parts: [],
  draw: (top) => [
    { kind: 'path', d: `M1 ${top}H${SHEET.width - 1}v24H1Z`, fill: 'wash' },
    textLine(title, TEXT.part, PADDING, top + 12, WIDTH - 420),
    { ...textLine(totals, CELL, SHEET.width - PADDING, top + 12), anchor: 'end' },
  ],
});

function changeBlocks({ revision, replaces }: Edition): Block[] {
  if (!replaces) return [];
  const lists = {
    Changed: replaces.changed,
    New: replaces.added,
    Removed: replaces.removed,
    Renumbered: replaces.renumbered,
  };
  const changes = Object.entries(lists).flatMap(([title, parts]) =>
    parts.length > 0 ? `${title}: ${parts.join(', ')}` : [],
  );
  const heading = `${revision ? `Revision ${revision}` : 'This'} replaces revision ${replaces.revision}`;
  const lines = wrapText(changes.join('\n') || 'No part has changed.', CELL, WIDTH);
  return [
    textBlock(heading, TEXT.measured, 27),
    ...lines.map((line) => textBlock(line, CELL, 16)),
    { height: 7, parts: [], draw: (top) => [ruleAcross(top + 7)] },
  ];
}

function partRow(part: Part, sheet: number, { audience, replaces }: Edition): Block {
  const { number, name, copy, piece, cutouts, remarks } = part;
  const forShop = audience === 'production';
  const among = (listed: string[] = []): boolean => listed.some((each) => each.startsWith(`${number} `));
  const texts = [
    number,
    joined(
      ' · ',
      name,
      (piece.quantity ?? 1) > 1 && `${copy} of ${piece.quantity}`,
      among(replaces?.changed) && 'CHANGED',
      among(replaces?.added) && 'NEW',
    ),
    listedSizeText(part),
    [...edgeWorkOf(part), ...(forShop ? remarks : [])].join('\n'),
    cutouts.map(cutoutText).join('\n'),
    kilos([part]),
    String(sheet),
  ];
  const cells = COLUMNS.map(({ style, width }, index) =>
    wrapText(texts[index] || '–', style, width, MOST_LINES),
  );
  const height = LINE * Math.max(...cells.map((lines) => lines.length)) + ROW_PADDING;
  const draw = (top: number): Mark[] => [
    ruleAcross(top + height),
    ...(forShop ? [{ kind: 'path', d: `M${PADDING} ${top + 4.5}h12v12h-12Z`, stroke: 'text' } as const] : []),
    ...COLUMNS.flatMap(({ x, style, anchor }, index) =>
      cells[index].map((line, row): Mark => ({
        ...textLine(line, style, x, top + (ROW_PADDING + LINE) / 2 + row * LINE),
        anchor: anchor ?? 'start',
      })),
    ),
  ];
  return { height, parts: [part], draw };
}

/** Every part by stone, with the sheet that it is drawn on. `drawings` are the sheets that follow the list. */
export function cutListSheets(parts: readonly Part[], drawings: readonly Sheet[], edition: Edition): Sheet[] {
  const drawnOn = new Map<string, number>();
  drawings.forEach((sheet, index) =>
    sheet.parts.forEach(({ number }) => drawnOn.set(number, drawnOn.get(number) ?? index + 1)),
  );
  const groups = byStone(parts);
  const pagesAfter = (listSheets: number): Block[][] => {
    const rows = groups.flatMap(({ stone, parts }) => {
      const [first, ...rest] = parts.map((part) =>
        partRow(part, listSheets + (drawnOn.get(part.number) ?? 0), edition),
      );
      return [
        stack([stoneBand(writeStone(stone), `${totalsText(parts)} · ${kilos(parts)}`), first]),
        ...rest,
      ];
    });
    return paginate(
      [...changeBlocks(edition), COLUMN_TITLES, ...rows],
      SHEET.height - BLOCK_HEIGHT,
      ({ parts: [part] }) => {
        if (!part) return [];
        const startsStone = groups.some((group) => group.parts[0] === part);
        return startsStone
          ? [COLUMN_TITLES]
          : [COLUMN_TITLES, stoneBand(writeStone(part.stone), 'continued')];
      },
    );
  };
  const pages = pagesAfter(1);
  return (pages.length > 1 ? pagesAfter(pages.length) : pages).map(stack).map((page) => ({
    marks: page.draw(0),
    parts: [...parts],
    cells: [{ caption: 'Finished sizes', text: 'Cut list', share: 1.15 }],
  }));
}
