import { isChecked } from '@/lib/drawing/checks/check-measure';
import { extentOf } from '@/lib/figure/core/draw-piece';
import type { Mark } from '@/lib/figure/core/marks';
import { fitViewport, type Frame } from '@/lib/figure/core/viewport';
import { numbersOf, overallText } from '@/lib/figure/labels/wording';
import type { TitleCell } from '@/lib/figure/sheet/sheet-frame';
import { shopFigure } from '@/lib/figure/sheet/shop-figure';
import { COLUMN_WIDTH, columnMarks, flowTables, type Column } from '@/lib/figure/sheet/tables';
import { best } from '@/lib/geometry/loop';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { writeStone } from '@/lib/parts/stone';
import { joined } from '@/lib/units/text';

import { layerName, SPLASH_LAYER } from '../dxf';
import { pieceTables } from './piece-tables';
import { BODY_HEIGHT, headingMarks, PADDING, ruleAcross, SHEET, type Sheet } from './sheet';

const COLUMNS_ACROSS = Math.floor(SHEET.width / COLUMN_WIDTH);
const [HEADING, INSET, MARGIN] = [30, 5, 56];

/** A way to share the sheet: the drawing has the upper left, and the tables start at `left`, `top`. */
type Division = { drawing: Frame; left: number; top: number; columns: number };

const beside = (columns: number): Division => {
  const left = SHEET.width - columns * COLUMN_WIDTH;
  return { drawing: { width: left, height: BODY_HEIGHT - HEADING }, left, top: 1, columns };
};

const beneath = (height: number): Division => {
  const top = BODY_HEIGHT - height;
  return { drawing: { width: SHEET.width, height: top - HEADING }, left: 1, top, columns: COLUMNS_ACROSS };
};

const DIVISIONS = [...[0, 1, 2].map(beside), ...[130, 200, 300].map(beneath)];

const columnsAt = (columns: readonly Column[], left: number, top: number): Mark[] =>
  columns.flatMap((column, index) =>
    columnMarks(column, { minX: left + index * COLUMN_WIDTH, minY: top, maxY: BODY_HEIGHT }),
  );

/** The division that leaves the piece largest. Tables that fit in none go on sheets of their own. */
function bodiesOf(
  cut: CutPiece,
  title: string,
  forShop: boolean,
  withSides = false,
): { bodies: Mark[][]; withSides: boolean } {
  const columnsFor = flowTables(pieceTables(cut, forShop, withSides));
  const fitting = DIVISIONS.filter(({ top, columns }) => columnsFor(BODY_HEIGHT - top).length <= columns);
  const division = best(fitting, ({ drawing }) => fitViewport(extentOf(cut), drawing, MARGIN + INSET).scale);
  const { drawing, left, top, columns } = division ?? DIVISIONS[0];
  const bounds = {
    minX: INSET,
    minY: HEADING,
    maxX: drawing.width - INSET,
    maxY: HEADING + drawing.height - INSET,
  };
  const { marks, complete } = shopFigure(cut, bounds, MARGIN);
  if (!complete && !withSides) return bodiesOf(cut, title, forShop, true);

  const flowed = columnsFor(BODY_HEIGHT - top);
  const heading = headingMarks(title, cut.piece.quantity ?? 1, PADDING, 18, drawing.width - 2 * PADDING);
  const bodies = [[...heading, ...marks, ...columnsAt(flowed.slice(0, columns), left, top)]];
  if (top > 1) bodies[0].push(ruleAcross(top));
  for (let start = columns; start < flowed.length; start += COLUMNS_ACROSS)
    bodies.push(columnsAt(flowed.slice(start, start + COLUMNS_ACROSS), 1, 1));
  return { bodies, withSides };
}

function layersCell({ parts }: CutPiece): TitleCell {
  const own = parts.filter(({ role }) => role !== 'splash');
  const names =
    own.length > 2 ? `${layerName(own[0])} to ${own[own.length - 1].number}` : own.map(layerName).join(', ');
  return {
    caption: 'DXF layers',
    text: joined(', ', names, own.length < parts.length && SPLASH_LAYER),
    share: 1.45,
    code: true,
  };
}

/** A piece's sheet, followed by any that its tables run on to. `place` is such as "Piece 1 of 2". */
export function pieceSheets(cut: CutPiece, place: string, forShop: boolean): Sheet[] {
  const parts = cut.parts.filter(({ role }) => role === 'top');
  const title = joined(
    ' · ',
    `${numbersOf(parts)} ${cut.piece.name}`,
    writeStone(cut.stone),
    isChecked(cut) && 'Checked',
  );
  const { bodies, withSides } = bodiesOf(cut, title, forShop);
  const corners = withSides ? 'corners as listed' : 'unmarked corners are square';
  return bodies.map((marks, index) => ({
    marks,
    parts,
    cells: [
      { caption: index === 0 ? place : 'Continued', text: cut.piece.name, share: 1.15 },
      ...(forShop ? [layersCell(cut)] : []),
    ],
    remark: `Finished mm, from above · ${corners} · overall ${overallText({ box: extentOf(cut) })}`,
  }));
}
