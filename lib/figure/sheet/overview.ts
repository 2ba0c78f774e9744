import { heightOf, middleOf, widthOf, type Box } from '@/lib/geometry/box';
import { chordOf } from '@/lib/geometry/span';
import type { Piece } from '@/lib/model/piece';
import { splashesOf, topsOf, type CutPiece } from '@/lib/parts/cut-piece';
import { stoneKey, writeStone, type Stone } from '@/lib/parts/stone';
import { writeMm } from '@/lib/units/length';
import { joined } from '@/lib/units/text';

import { drawElevation, elevationBox, type Elevation } from './elevation';
import { layOutInRows, type RowLayout } from './rows';
import { drawPiece, extentOf, keepLabelsOff, sideOnScreen, type Context } from '../core/draw-piece';
import type { Mark, TextStyle } from '../core/marks';
import { boxOfFrame, spanOnScreen, viewInto } from '../core/screen-spans';
import { clipText } from '../core/text-fit';
import type { Frame, Viewport } from '../core/viewport';
import {
  bandOf,
  dimension,
  largestFirst,
  writeCorners,
  writeCutout,
  writeParts,
  writeSplashNumbers,
} from '../labels/dimensions';
import { exactly, HORIZONTAL } from '../labels/label-candidates';
import { createLabeller, type Labeller } from '../labels/labeller';
import {
  bracketed,
  curveText,
  cutoutLabels,
  TEXT,
  isRound,
  numbersOf,
  sideWorkText,
  styleOf,
} from '../labels/wording';

/** What surrounds each piece, in points. `nameGap` is from the piece down to its name. */
type CellStyle = { margin: number; caption: number; nameGap: number; leastWidth: number; sizes: boolean };

const WIDE_MARGINS: CellStyle = { margin: 46, caption: 16, nameGap: 39, leastWidth: 190, sizes: true };
const NARROW_MARGINS: CellStyle = { margin: 30, caption: 14, nameGap: 37, leastWidth: 110, sizes: true };
const NAMES_ONLY: CellStyle = { margin: 7, caption: 13, nameGap: 11, leastWidth: 64, sizes: false };
const OUTLINES_ONLY: CellStyle = { margin: 2, caption: 0, nameGap: 0, leastWidth: 0, sizes: false };
const NAME: TextStyle = { size: 11, tone: 'ink', bold: true };
/** Under a name: the stone, if the job has several, and extra work on the whole piece. */
const DETAIL: TextStyle = { size: 10, tone: 'textSoft' };
const DETAIL_HEIGHT = 12;
const ROWS = [9, 4, 26];
const LEADERS = [14, 26];

/** A piece, or a splash or apron. */
type Item = {
  title: string;
  piece: Piece;
  stone: Stone;
  box: Box;
  extras?: string[];
  faulty?: boolean;
  draw: (labeller: Labeller, view: Viewport, style: CellStyle) => void;
};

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
    const splash = splashesOf(cut).find((part) => part.side === side.solved);
    const work = joined(
      ' · ',
      splash && `splash ${writeMm(heightOf(splash.box))}`,
      sideWorkText(side.solved),
    );
    const versions = [...new Set([joined(' · ', text, work), text])].map((text) => [
      { ...styleOf(side.solved), size: 12, text },
    ]);
    dimension(labeller, sideOnScreen(context, side), versions, options);
  }
  for (const placed of largestFirst(cut.cutouts))
    writeCutout(context, placed, cutoutLabels(placed), { leaders });
  writeCorners(context, TEXT.note, leaders);
  if (topsOf(cut).length > 1) writeParts(context);
  writeSplashNumbers(context);
}

function pieceItem(cut: CutPiece): Item {
  const draw: Item['draw'] = (labeller, view, style) => {
    const context = { labeller, view, cut };
    drawPiece(labeller.pen, view, cut);
    if (cut.outline.gap) labeller.pen.stroke('gap', spanOnScreen(view, cut.outline.gap));
    keepLabelsOff(context);
    if (style.sizes) writeSizes(context);
    else if (style.caption > 0) writeParts(context);
  };
  const title = joined(' ', numbersOf(cut.parts.filter(({ role }) => role === 'top')), cut.piece.name);
  return {
    title,
    piece: cut.piece,
    stone: cut.stone,
    box: extentOf(cut),
    faulty: cut.faults.length > 0,
    extras: cut.piece.extras,
    draw,
  };
}

const elevationItem = ({ sections, copies }: Elevation): Item => ({
  title: `${numbersOf(copies)} ${copies[0].name}`,
  piece: copies[0].piece,
  stone: copies[0].stone,
  box: elevationBox(sections),
  draw: (labeller, view, style) => drawElevation(labeller, view, sections, style.sizes),
});

function drawCell(item: Item, detail: string, cell: Box, { scale, style }: Layout): Mark[] {
  const labeller = createLabeller(cell, [], style.sizes ? 1 : 0.65);
  if (style.caption > 0) {
    const { quantity = 1 } = item.piece;
    const label = [
      { ...NAME, text: joined(' ', quantity > 1 && `${quantity} ×`, item.title) },
      ...(detail ? [{ ...DETAIL, text: detail }] : []),
    ].map((line) => ({ ...line, text: clipText(line.text, line, widthOf(cell) - 6) }));
    const y = cell.maxY - style.caption - style.margin + style.nameGap + (detail ? DETAIL_HEIGHT / 2 : 0);
    labeller.write(label, exactly({ x: middleOf(cell).x, y }, HORIZONTAL), {
      tone: item.faulty ? 'fault' : undefined,
    });
  }
  item.draw(
    labeller,
    viewInto({ ...cell, maxY: cell.maxY - style.caption }, middleOf(item.box), scale),
    style,
  );
  return labeller.result().marks;
}

/** Every piece at one scale, with finished sizes unless these would leave the pieces themselves too small. */
export function overviewFigure(
  pieces: readonly CutPiece[],
  frame: Frame,
  bounds = boxOfFrame(frame),
  elevations: readonly Elevation[] = [],
): Mark[] {
  const items = [...pieces.map(pieceItem), ...elevations.map(elevationItem)];
  const boxes = items.map(({ box }) => box);
  const severalStones = new Set(items.map(({ stone }) => stoneKey(stone))).size > 1;
  const details = items.map(({ stone, extras = [] }) =>
    joined(' · ', severalStones && writeStone(stone), ...extras),
  );
  const withDetails = (style: CellStyle): CellStyle => ({
    ...style,
    caption: style.caption + (details.some(Boolean) ? DETAIL_HEIGHT : 0),
  });
  const space = { width: widthOf(bounds), height: heightOf(bounds) };
  const bare = layOut(boxes, space, OUTLINES_ONLY);
  const least = (style: CellStyle): number =>
    Math.min(0.08, bare.scale * (style.margin === WIDE_MARGINS.margin ? 0.75 : 0.45));
  const layout =
    [WIDE_MARGINS, NARROW_MARGINS, NAMES_ONLY]
      .map((style) => layOut(boxes, space, withDetails(style)))
      .find(({ scale, style }) => scale >= least(style)) ?? bare;
  const [left, top] = [middleOf(bounds).x - layout.width / 2, middleOf(bounds).y - layout.height / 2];
  return items.flatMap((item, index) => {
    const [{ x, y }, { width, height }] = [layout.corners[index], layout.cells[index]];
    const cell = { minX: left + x, minY: top + y, maxX: left + x + width, maxY: top + y + height };
    return drawCell(item, details[index], cell, layout);
  });
}
