import type { Mark } from '@/lib/figure/core/marks';
import { sheetFrame } from '@/lib/figure/sheet/sheet-frame';
import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';
import { cutList, partsOf } from '@/lib/parts/cut-list';

import { requireSound } from './dxf';
import type { Edition } from './edition';
import { a4Document, html, type PrintJob } from './html';
import { cutListSheets } from './sheets/cut-list-sheets';
import { pieceSheets } from './sheets/piece-sheets';
import { elevationSheets, isPlainRectangle, rectangleSheets } from './sheets/shared-sheets';
import { SHEET } from './sheets/sheet';
import { jobCells } from './sheets/title-cells';
import { toSvg } from './svg';

const MARGIN_MM = 10;

/** The cut list, a sheet for each shaped piece, then the splashes and aprons and the plain rectangles. Throws if a piece is at fault. */
export function shopSheets(project: Project, client: Client, edition: Edition): Mark[][] {
  requireSound(project);
  const forShop = edition.audience === 'production';
  const pieces = cutList(project);
  const rectangles = pieces.filter((cut) => isPlainRectangle(cut, forShop));
  const sharing = rectangles.length > 1 ? rectangles : [];
  const drawings = [
    ...pieces.flatMap((cut, index) =>
      sharing.includes(cut) ? [] : pieceSheets(cut, `Piece ${index + 1} of ${pieces.length}`, forShop),
    ),
    ...elevationSheets(pieces, forShop),
    ...rectangleSheets(sharing, forShop),
  ];
  const sheets = [...cutListSheets(partsOf(project), drawings, edition), ...drawings];
  return sheets.map(({ marks, parts, cells, remark }, index) => {
    const shared = jobCells(project, client, edition, parts, `Sheet ${index + 1}/${sheets.length}`);
    return [...marks, ...sheetFrame(SHEET, [...cells, ...shared], remark)];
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
