import { cutList, type ListedPiece } from '@/lib/drawing/cut-list';
import type { Mark } from '@/lib/figure/marks';
import { grown } from '@/lib/figure/screen-spans';
import { shopFigure } from '@/lib/figure/shop-figure';
import { extentOf } from '@/lib/figure/stone';
import { COLUMN_WIDTH, columnMarks, flowTables, type Column } from '@/lib/figure/tables';
import { FOOT_HEIGHT, sheetFurniture, type TitleCell } from '@/lib/figure/title-block';
import type { Frame } from '@/lib/figure/viewport';
import { joined, overallText } from '@/lib/figure/wording';
import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';

import { layerName, requireSound, SPLASH_LAYER } from './dxf';
import { a4Document, html, type PrintJob } from './html';
import { jobCells } from './rendering';
import { shopTables } from './shop-drawings-tables';
import { toSvg } from './svg';

/** Four points to the millimetre inside A4's margins, a little short so that no blank page follows. */
export const SHEET: Frame = { width: 1108, height: 748 };

const MARGIN_MM = 10;
const BODY_HEIGHT = SHEET.height - FOOT_HEIGHT;
const COLUMNS_BESIDE_DRAWING = 2;
const COLUMNS_ALONE = Math.floor(SHEET.width / COLUMN_WIDTH);

const columnsFrom = (left: number, columns: readonly Column[]): Mark[] =>
  columns.flatMap((column, index) =>
    columnMarks(column, { minX: left + index * COLUMN_WIDTH, minY: 1, maxY: BODY_HEIGHT }),
  );

/** The drawing gives up width a column at a time. What still does not fit goes on further sheets. */
function bodiesOf(listed: ListedPiece): Mark[][] {
  const flow = (withSides: boolean): Column[] => flowTables(shopTables(listed, withSides), BODY_HEIGHT);
  for (let beside = Math.min(flow(false).length, COLUMNS_BESIDE_DRAWING); ; beside++) {
    const left = SHEET.width - beside * COLUMN_WIDTH;
    const { marks, complete } = shopFigure(
      listed,
      grown({ minX: 0, minY: 0, maxX: left, maxY: BODY_HEIGHT }, -5),
    );
    const columns = flow(!complete);
    if (columns.length > beside && beside < COLUMNS_BESIDE_DRAWING) continue;
    const bodies = [[...marks, ...columnsFrom(left, columns.slice(0, beside))]];
    for (let start = beside; start < columns.length; start += COLUMNS_ALONE)
      bodies.push(columnsFrom(1, columns.slice(start, start + COLUMNS_ALONE)));
    return bodies;
  }
}

function layersCell({ parts, splashes, piece }: ListedPiece): TitleCell {
  const names = parts.map(({ number }) => layerName(number, piece.name));
  const listedParts =
    names.length > 2 ? `${names[0]} to ${parts[parts.length - 1].number}` : names.join(', ');
  return {
    caption: 'DXF layers',
    text: joined(', ', listedParts, splashes.length > 0 && SPLASH_LAYER),
    share: 1.3,
    code: true,
  };
}

/** Each piece's sheet, followed by any that its tables run on to. Throws if a piece is at fault. */
export function shopSheets(project: Project, client: Client, date: Date): Mark[][] {
  requireSound(project);
  return cutList(project).flatMap((listed, index, all) =>
    bodiesOf(listed).map((body, sheet, bodies) => {
      const caption = joined(
        ' · ',
        `Piece ${index + 1} of ${all.length}`,
        bodies.length > 1 && `sheet ${sheet + 1}/${bodies.length}`,
      );
      const cells = [
        { caption, text: listed.piece.name, share: 1.15 },
        layersCell(listed),
        ...jobCells(project, client, date),
      ];
      const remark = `Finished sizes · unmarked corners are square · overall ${overallText({ box: extentOf(listed) })}`;
      return [...body, ...sheetFurniture(SHEET, cells, remark)];
    }),
  );
}

export const shopDrawings = (project: Project, client: Client, date: Date): PrintJob =>
  a4Document({
    title: `Shop drawings: ${project.title}`,
    body: html`${shopSheets(project, client, date).map((marks) => html`<div class="sheet">${toSvg(marks, SHEET)}</div>`)}`,
    css: '.document .sheet { break-inside: avoid; } .document .sheet + .sheet { break-before: page; }',
    landscape: true,
    marginMm: MARGIN_MM,
  });
