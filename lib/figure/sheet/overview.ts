import { heightOf, middleOf, widthOf, type Box } from '@/lib/geometry/box';
import { around } from '@/lib/geometry/loop';
import { chordOf } from '@/lib/geometry/span';
import { topsOf, type CutPiece } from '@/lib/parts/cut-piece';
import { writeMm } from '@/lib/units/length';

import type { Mark, TextStyle } from '../core/marks';
import { boxOfFrame, spanOnScreen, viewInto } from '../core/screen-spans';
import { drawPiece, extentOf, keepLabelsOff, sideOnScreen, type Context } from '../core/draw-piece';
import { clipText } from '../core/text-fit';
import type { Frame } from '../core/viewport';
import {
  bandOf,
  dimension,
  writeCorners,
  writeCutout,
  writeParts,
  writeSplashNumbers,
} from '../labels/dimensions';
import { createLabeller } from '../labels/labeller';
import { exactly, HORIZONTAL } from '../labels/label-candidates';
import { bracketed, curveText, cutoutSizeText, TEXT, isRound, joined, styleOf } from '../labels/wording';
import { layOutInRows, type RowLayout } from './rows';

/** What surrounds each piece, in points. `nameGap` is from the piece down to its name. */
type CellStyle = { margin: number; caption: number; nameGap: number; leastWidth: number; sizes: boolean };

const WIDE_MARGINS: CellStyle = { margin: 46, caption: 16, nameGap: 39, leastWidth: 190, sizes: true };
const NARROW_MARGINS: CellStyle = { margin: 30, caption: 14, nameGap: 37, leastWidth: 110, sizes: true };
const NAMES_ONLY: CellStyle = { margin: 7, caption: 13, nameGap: 11, leastWidth: 64, sizes: false };
const OUTLINES_ONLY: CellStyle = { margin: 2, caption: 0, nameGap: 0, leastWidth: 0, sizes: false };
const NAME: TextStyle = { size: 11, tone: 'ink', bold: true };
const ROWS = [9, 4, 26];
const LEADERS = [14, 26];

type Layout = RowLayout & { scale: number; cells: Frame[]; style: CellStyle };

/** The largest scale, common to all the pieces, at which they fit the frame. */
function layOut(boxes: readonly Box[], frame: Frame, style: CellStyle): Layout {
  const at = (scale: number): Layout => {
    const cells = boxes.map((box) => ({
      width: Math.max(style.leastWidth, widthOf(box) * scale + 2 * style.margin),
      height: heightOf(box) * scale + 2 * style.margin + style.caption,
    }));
    return { ...layOutInRows(cells, 0, frame.width), scale, cells, style };
  };
  const fits = ({ width, height }: Frame): boolean => width <= frame.width && height <= frame.height;
  let [fitting, tooLarge] = [0, frame.width / Math.max(1, ...boxes.map(widthOf))];
  for (let step = 0; step < 16; step++) {
    const middle = (fitting + tooLarge) / 2;
    if (fits(at(middle))) fitting = middle;
    else tooLarge = middle;
  }
  // Just short of the limit, nearly equal pieces such as treads fall into equal rows.
  const eased = at(fitting * 0.97);
  return fits(eased) ? eased : at(fitting);
}

function writeSizes(context: Context): void {
  const { labeller, cut } = context;
  const round = isRound(cut);
  const sides = cut.sides.slice(0, round ? 1 : undefined).sort((a, b) => Math.round(chordOf(b) - chordOf(a)));
  const leaders = sides.length > 16 ? [] : LEADERS;
  for (const side of sides) {
    const length = bracketed(side.solved, joined('', round && 'Ø', writeMm(chordOf(side))));
    const text = joined(' · ', length, !round && curveText(side, side.solved));
    const options = { rows: ROWS, leaders, clearance: bandOf(side.solved) };
    dimension(
      labeller,
      sideOnScreen(context, side),
      [[{ ...styleOf(side.solved), size: 12, text }]],
      options,
    );
  }
  for (const placed of cut.cutouts) {
    const [name, size] = [placed.name, cutoutSizeText(placed.cutout)].map((text) => ({
      ...TEXT.quiet,
      text,
    }));
    const hole = placed.cutout.kind === 'hole';
    writeCutout(context, placed, hole ? [[size]] : [[name, size], [name]], {
      leaders: leaders.slice(0, hole ? 1 : 0),
    });
  }
  writeCorners(context, TEXT.note, leaders);
  if (topsOf(cut).length > 1) writeParts(context);
  writeSplashNumbers(context);
}

function drawCell(cut: CutPiece, cell: Box, { scale, style }: Layout): Mark[] {
  const labeller = createLabeller(cell, [], style.sizes ? 1 : 0.65);
  const view = viewInto({ ...cell, maxY: cell.maxY - style.caption }, middleOf(extentOf(cut)), scale);
  const context = { labeller, view, cut };
  drawPiece(labeller.pen, view, cut);
  if (cut.outline.gap) labeller.pen.stroke('gap', spanOnScreen(view, cut.outline.gap));
  if (style.caption > 0) {
    const [{ piece, faults }, parts] = [cut, topsOf(cut)];
    const numbers =
      parts.length > 0 && joined('–', parts[0].number, parts.length > 1 && around(parts, 0, -1).number);
    const text = clipText(joined(' ', numbers, piece.name), NAME, widthOf(cell) - 6);
    const at = { x: middleOf(cell).x, y: cell.maxY - style.caption - style.margin + style.nameGap };
    labeller.write(
      [{ ...NAME, text, tone: faults.length > 0 ? 'fault' : NAME.tone }],
      exactly(at, HORIZONTAL),
    );
  }
  keepLabelsOff(context);
  if (style.sizes) writeSizes(context);
  else if (style.caption > 0) writeParts(context);
  return labeller.result().marks;
}

/** Every piece at one scale, with finished sizes unless these would leave the pieces themselves too small. */
export function overviewFigure(
  pieces: readonly CutPiece[],
  frame: Frame,
  bounds = boxOfFrame(frame),
): Mark[] {
  const boxes = pieces.map(extentOf);
  const space = { width: widthOf(bounds), height: heightOf(bounds) };
  const bare = layOut(boxes, space, OUTLINES_ONLY);
  const least = (style: CellStyle): number =>
    Math.min(0.08, bare.scale * (style === WIDE_MARGINS ? 0.75 : 0.45));
  const layout =
    [WIDE_MARGINS, NARROW_MARGINS, NAMES_ONLY]
      .map((style) => layOut(boxes, space, style))
      .find(({ scale, style }) => scale >= least(style)) ?? bare;
  const [left, top] = [middleOf(bounds).x - layout.width / 2, middleOf(bounds).y - layout.height / 2];
  return pieces.flatMap((piece, index) => {
    const [{ x, y }, { width, height }] = [layout.corners[index], layout.cells[index]];
    const cell = { minX: left + x, minY: top + y, maxX: left + x + width, maxY: top + y + height };
    return drawCell(piece, cell, layout);
  });
}
