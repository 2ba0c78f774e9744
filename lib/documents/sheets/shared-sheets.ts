import { isChecked } from '@/lib/drawing/checks/check-measure';
import { extentOf } from '@/lib/figure/core/draw-piece';
import type { Mark } from '@/lib/figure/core/marks';
import { fitInto } from '@/lib/figure/core/screen-spans';
import { textLine, wrapText } from '@/lib/figure/core/text-fit';
import { createLabeller } from '@/lib/figure/labels/labeller';
import {
  cutoutText,
  isRectangle,
  numbersOf,
  overallText,
  radiusText,
  TEXT,
} from '@/lib/figure/labels/wording';
import { drawElevation, elevationBox, elevationsOf, roomBeneath } from '@/lib/figure/sheet/elevation';
import { shopFigure } from '@/lib/figure/sheet/shop-figure';
import { heightOf, widthOf, type Box } from '@/lib/geometry/box';
import type { CutPiece } from '@/lib/parts/cut-piece';
import type { Part, PartCutout } from '@/lib/parts/part';
import { writeStone } from '@/lib/parts/stone';
import { writeMm } from '@/lib/units/length';
import { joined } from '@/lib/units/text';

import { layerName } from '../dxf';
import { edgeWorkOf } from './edge-work';
import {
  BODY_HEIGHT,
  headingMarks,
  PADDING,
  paginate,
  ruleAcross,
  SHEET,
  stack,
  type Block,
  type Sheet,
} from './sheet';

/** A small drawing between its heading and some lines of text. */
type Cell = {
  /** Every copy of what it shows. */
  parts: Part[];
  detail: string;
  lines: string[];
  extent: Box;
  /** Takes a row to itself. */
  wide?: boolean;
  /** Points wanted under the drawing, besides its margin. */
  beneath?: number;
  draw: (bounds: Box) => Mark[];
};

const [HEADING, LINE, MARGIN] = [40, 14, 34];
/** The highest that a drawing may be, by how many there are to a row. */
const HIGHEST: Record<number, number> = { 1: 200, 2: 170, 3: 86 };
/** With more text than this, a rectangle needs a sheet to itself. */
const MOST_LINES = 6;

const linesOf = (lines: string[], columns: number): string[] =>
  wrapText(lines.join('\n'), TEXT.note, SHEET.width / columns - 2 * PADDING);

const rectangleLines = ({ parts, piece }: CutPiece, forShop: boolean): string[] => [
  edgeWorkOf(parts[0]).join(' · '),
  forShop && piece.note ? `Note: ${piece.note}` : '',
];

/** One part with four square corners, nothing cut out of it, and little to be said about it. */
export const isPlainRectangle = (cut: CutPiece, forShop: boolean): boolean =>
  cut.parts.filter(({ copy }) => copy === 1).length === 1 &&
  cut.cutouts.length === 0 &&
  cut.edges.length === 4 &&
  isRectangle(cut.edges) &&
  linesOf(rectangleLines(cut, forShop), 3).length <= MOST_LINES;

/** A row of cells. Lines past the first few are blocks of their own, which can run on to the next sheet. */
function rowOf(cells: Cell[], columns: number): Block[] {
  const across = cells[0].wide ? 1 : columns;
  const width = SHEET.width / across;
  const texts = cells.map(({ lines }) => linesOf(lines, across));
  const drawingHeight = Math.ceil(
    Math.max(
      ...cells.map(({ extent, beneath = 0 }) => {
        const filling = ((width - 2 * (MARGIN + PADDING)) * heightOf(extent)) / widthOf(extent);
        return Math.min(HIGHEST[across], filling) + 2 * MARGIN + beneath;
      }),
    ),
  );
  const strip = (height: number, draw: (index: number, left: number, top: number) => Mark[]): Block => ({
    height,
    parts: [],
    draw: (top) =>
      cells.flatMap((_, index): Mark[] => [
        { kind: 'path', d: `M${Math.round((index + 1) * width) - 1} ${top}v${height}`, stroke: 'rule' },
        ...draw(index, index * width + PADDING, top),
      ]),
  });
  const inner = width - 2 * PADDING;
  const drawings = strip(HEADING + drawingHeight, (index, left, top) => {
    const { parts, detail, draw } = cells[index];
    const { name, piece, stone } = parts[0];
    return [
      ...headingMarks(`${numbersOf(parts)} ${name}`, piece.quantity ?? 1, left, top + 17, inner),
      textLine(joined(' · ', writeStone(stone), detail), TEXT.quiet, left, top + 34, inner),
      ...draw({ minX: left, maxX: left + inner, minY: top + HEADING, maxY: top + HEADING + drawingHeight }),
    ];
  });
  const lines = Array.from({ length: Math.max(...texts.map(({ length }) => length)) }, (_, row) =>
    strip(LINE, (index, left, top) =>
      texts[index].slice(row, row + 1).map((text) => textLine(text, TEXT.note, left, top + LINE / 2)),
    ),
  );
  const foot = strip(8, (index, _, top) => (index === 0 ? [ruleAcross(top + 8)] : []));
  const [strips, parts] = [[drawings, ...lines, foot], cells.flatMap((cell) => cell.parts)];
  return [stack(strips.slice(0, MOST_LINES + 2)), ...strips.slice(MOST_LINES + 2)].map((block) => ({
    ...block,
    parts,
  }));
}

/** As few to a row as fit one sheet, and three at most. */
function sheetsOf(cells: Cell[], title: string, remark: string): Sheet[] {
  const pagesIn = (columns: number): Block[][] => {
    const rows: Cell[][] = [];
    for (const cell of cells) {
      const open = rows.findLast((row) => !row[0].wide);
      if (open && !cell.wide && open.length < columns) open.push(cell);
      else rows.push([cell]);
    }
    return paginate(
      rows.flatMap((row) => rowOf(row, columns)),
      BODY_HEIGHT,
    );
  };
  return pagesIn([1, 2].find((columns) => pagesIn(columns).length <= 1) ?? 3)
    .map(stack)
    .map(({ parts, draw }) => ({
      marks: draw(0),
      parts,
      cells: [{ caption: 'Each at its own scale', text: title, share: 1.3 }],
      remark,
    }));
}

export function rectangleSheets(pieces: readonly CutPiece[], forShop: boolean): Sheet[] {
  const cells = pieces.map((cut): Cell => ({
    parts: cut.parts,
    detail: joined(
      ' · ',
      overallText(cut.parts[0]),
      isChecked(cut) && 'Checked',
      forShop && layerName(cut.parts[0]),
    ),
    lines: rectangleLines(cut, forShop),
    extent: extentOf(cut),
    draw: (bounds) => shopFigure(cut, bounds, MARGIN).marks,
  }));
  return sheetsOf(cells, 'Rectangles', 'Finished sizes in mm, seen from above · all corners are square');
}

const socketText = (socket: PartCutout): string =>
  `${cutoutText(socket)}, centre ${writeMm(socket.centre.x)} from the left end, lower edge ${writeMm(socket.centre.y - socket.cutout.depthMm / 2)} up`;

export function elevationSheets(pieces: readonly CutPiece[], forShop: boolean): Sheet[] {
  const cells = pieces.flatMap(elevationsOf).map(({ sections, copies }): Cell => {
    const [extent, beneath] = [elevationBox(sections), roomBeneath(sections)];
    const { role, run } = sections[0];
    return {
      parts: copies,
      detail: joined(
        ' · ',
        role === 'splash' ? 'seen from the room' : 'seen from outside',
        run?.sweep ? `follows ${radiusText(run)}` : '',
      ),
      lines: sections.flatMap((part) =>
        [edgeWorkOf(part).join(' · '), ...(forShop ? part.remarks : []), ...part.cutouts.map(socketText)].map(
          (line) => joined(': ', sections.length > 1 && part.number, line),
        ),
      ),
      extent,
      beneath,
      wide: sections.length > 1 || beneath > 0,
      draw: (bounds) => {
        const labeller = createLabeller(bounds);
        drawElevation(
          labeller,
          fitInto({ ...bounds, maxY: bounds.maxY - beneath }, extent, MARGIN),
          sections,
        );
        return labeller.result().marks;
      },
    };
  });
  return sheetsOf(cells, 'Splashes and aprons', 'Sizes as cut in mm, the right way up');
}
