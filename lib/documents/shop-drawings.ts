import type { Mark } from '@/lib/figure/core/marks';
import { boxOfFrame, grown } from '@/lib/figure/core/screen-spans';
import { extentOf } from '@/lib/figure/core/draw-piece';
import { fitViewport, type Frame } from '@/lib/figure/core/viewport';
import { joined, overallText } from '@/lib/figure/labels/wording';
import { shopFigure } from '@/lib/figure/sheet/shop-figure';
import { COLUMN_WIDTH, columnMarks, flowTables, type Column } from '@/lib/figure/sheet/tables';
import { FOOT_HEIGHT, sheetFrame, type TitleCell } from '@/lib/figure/sheet/sheet-frame';
import { best } from '@/lib/geometry/loop';
import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';
import { cutList } from '@/lib/parts/cut-list';
import { splashesOf, topsOf, type CutPiece } from '@/lib/parts/cut-piece';

import { layerName, requireSound, SPLASH_LAYER } from './dxf';
import type { Edition } from './edition';
import { a4Document, html, type PrintJob } from './html';
import { jobCells } from './rendering';
import { shopTables } from './shop-drawings-tables';
import { toSvg } from './svg';

/** Four points to the millimetre inside A4's margins, a little short so that no blank page follows. */
export const SHEET: Frame = { width: 1108, height: 748 };

const MARGIN_MM = 10;
const BODY_HEIGHT = SHEET.height - FOOT_HEIGHT;
const COLUMNS_ACROSS = Math.floor(SHEET.width / COLUMN_WIDTH);
const USUAL_MARGIN = 64;

/** A way to share the sheet: the drawing has the upper left, and the tables start at `left`, `top`. */
type Division = { drawing: Frame; left: number; top: number; columns: number };

const beside = (columns: number): Division => {
  const left = SHEET.width - columns * COLUMN_WIDTH;
  return { drawing: { width: left, height: BODY_HEIGHT }, left, top: 1, columns };
};

const beneath = (height: number): Division => {
  const top = BODY_HEIGHT - height;
  return { drawing: { width: SHEET.width, height: top }, left: 1, top, columns: COLUMNS_ACROSS };
};

const DIVISIONS = [...[0, 1, 2].map(beside), ...[130, 200, 300].map(beneath)];

const columnsAt = (columns: readonly Column[], left: number, top: number): Mark[] =>
  columns.flatMap((column, index) =>
    columnMarks(column, { minX: left + index * COLUMN_WIDTH, minY: top, maxY: BODY_HEIGHT }),
  );

/** The division that leaves the piece largest. Tables that fit in none go on sheets of their own. */
function bodiesOf(
  listed: CutPiece,
  forShop: boolean,
  withSides = false,
): { bodies: Mark[][]; withSides: boolean } {
  const tables = shopTables(listed, forShop, withSides);
  const fitting = DIVISIONS.filter(
    ({ top, columns }) => flowTables(tables, BODY_HEIGHT - top).length <= columns,
  );
  const division = best(fitting, ({ drawing }) => fitViewport(extentOf(listed), drawing, USUAL_MARGIN).scale);
  const { drawing, left, top, columns } = division ?? DIVISIONS[0];
  const { marks, complete } = shopFigure(listed, grown(boxOfFrame(drawing), -5));
  if (!complete && !withSides) return bodiesOf(listed, forShop, true);

  const flowed = flowTables(tables, BODY_HEIGHT - top);
  const bodies = [[...marks, ...columnsAt(flowed.slice(0, columns), left, top)]];
  if (top > 1) bodies[0].push({ kind: 'path', d: `M1 ${top}H${SHEET.width - 1}`, stroke: 'rule' });
  for (let start = columns; start < flowed.length; start += COLUMNS_ACROSS)
    bodies.push(columnsAt(flowed.slice(start, start + COLUMNS_ACROSS), 1, 1));
  return { bodies, withSides };
}

function layersCell(listed: CutPiece): TitleCell {
  const [parts, splashes] = [topsOf(listed), splashesOf(listed)];
  const names = parts.map(layerName);
  const listedParts =
    names.length > 2 ? `${names[0]} to ${parts[parts.length - 1].number}` : names.join(', ');
  return {
    caption: 'DXF layers',
    text: joined(', ', listedParts, splashes.length > 0 && SPLASH_LAYER),
    share: 1.45,
    code: true,
  };
}

/** Each piece's sheet, followed by any that its tables run on to. Throws if a piece is at fault. */
export function shopSheets(project: Project, client: Client, { audience, date }: Edition): Mark[][] {
  requireSound(project);
  const forShop = audience === 'production';
  return cutList(project).flatMap((listed, index, all) => {
    const { bodies, withSides } = bodiesOf(listed, forShop);
    const corners = withSides ? 'corners as listed' : 'unmarked corners are square';
    return bodies.map((body, sheet) => {
      const caption = joined(
        ' · ',
        `Piece ${index + 1} of ${all.length}`,
        bodies.length > 1 && `sheet ${sheet + 1}/${bodies.length}`,
      );
      const cells = [
        { caption, text: listed.piece.name, share: 1.15 },
        ...(forShop ? [layersCell(listed)] : []),
        ...jobCells(project, client, date),
      ];
      const remark = `Finished sizes · ${corners} · overall ${overallText({ box: extentOf(listed) })}`;
      return [...body, ...sheetFrame(SHEET, cells, remark)];
    });
  });
}

export const shopDrawings = (project: Project, client: Client, edition: Edition): PrintJob =>
  a4Document({
    title: `Shop drawings: ${project.title}`,
    body: html`${shopSheets(project, client, edition).map((marks) => html`<div class="sheet">${toSvg(marks, SHEET)}</div>`)}`,
    css: '.document .sheet { break-inside: avoid; } .document .sheet + .sheet { break-before: page; }',
    landscape: true,
    marginMm: MARGIN_MM,
  });
