import type { Box } from '@/lib/geometry/box';
import { sum } from '@/lib/geometry/loop';

import type { Mark, TextStyle } from '../core/marks';
import { textLine, wrapText } from '../core/text-fit';

/** `starts` are the cells' distances from the column's left. A row's last cell runs to the column's right. */
export type Table = { caption: string; starts: readonly number[]; rows: readonly (readonly string[])[] };

type Line = { cells: { text: string; x: number; style: TextStyle }[]; kind: 'caption' | 'first' | 'more' };
export type Column = Line[];

export const COLUMN_WIDTH = 264;
export const CAPTION: TextStyle = { size: 9, tone: 'textFaint', bold: true, face: 'caption' };

const PADDING = 12;
const GUTTER = 4;
const TEXT_WIDTH = COLUMN_WIDTH - 2 * PADDING;
const CELL: TextStyle = { size: 11, tone: 'text' };
const HEIGHTS: Record<Line['kind'], number> = { caption: 28, first: 16, more: 13 };

function linesOf(row: readonly string[], starts: readonly number[]): Line[] {
  const cells = row.map((text, place) => {
    const style = { ...CELL, bold: place === 0 && row.length > 1 };
    const end = place + 1 < row.length ? starts[place + 1] - GUTTER : TEXT_WIDTH;
    return { x: starts[place], style, texts: wrapText(text, style, end - starts[place]) };
  });
  return Array.from({ length: Math.max(...cells.map(({ texts }) => texts.length)) }, (_, depth) => ({
    kind: depth === 0 ? 'first' : 'more',
    cells: cells.flatMap(({ x, style, texts }) => (texts[depth] ? [{ x, style, text: texts[depth] }] : [])),
  }));
}

const heightOfLines = (lines: readonly Line[]): number => sum(lines, ({ kind }) => HEIGHTS[kind]);

/** Runs tables down columns of a given height. A row is split only if it is long, and a table's caption is repeated. */
export function flowTables(tables: readonly Table[]): (height: number) => Column[] {
  // Wrapped once, however many heights are tried.
  const blocks = tables.flatMap(({ caption, starts, rows }) => {
    const heading: Line = { kind: 'caption', cells: [{ text: caption.toUpperCase(), x: 0, style: CAPTION }] };
    return rows
      .map((row) => linesOf(row, starts))
      .flatMap((lines) => (lines.length > 6 ? lines.map((each) => [each]) : [lines]))
      .map((lines, index) => ({ heading, lines, first: index === 0 }));
  });
  return (height) => {
    const columns: Column[] = [];
    let left = 0;
    for (const { heading, lines, first } of blocks) {
      let added = first ? [heading, ...lines] : lines;
      if (heightOfLines(added) > left) {
        columns.push([]);
        [left, added] = [height - PADDING, [heading, ...lines]];
      }
      columns[columns.length - 1].push(...added);
      left -= heightOfLines(added);
    }
    return columns;
  };
}

/** A column with a rule down its left. */
export function columnMarks(column: Column, { minX, minY, maxY }: Omit<Box, 'maxX'>): Mark[] {
  let y = minY - 6;
  const texts = column.flatMap(({ kind, cells }) => {
    y += HEIGHTS[kind];
    return cells.map(({ text, x, style }) => textLine(text, style, minX + PADDING + x, y));
  });
  return [{ kind: 'path', d: `M${minX} ${minY}V${maxY}`, stroke: 'rule' }, ...texts];
}
