import { heightOf, middleOf, widthOf, type Box } from '@/lib/geometry/box';
import { around } from '@/lib/geometry/loop';
import { chordOf } from '@/lib/geometry/span';
import { topsOf, type CutPiece } from '@/lib/parts/cut-piece';
import { writeMm } from '@/lib/units/length';

import type { Mark, TextStyle } from '../core/marks';
import { boxOfFrame, spanOnScreen, viewInto } from '../core/screen-spans';
import { drawStone, extentOf, fenceStone, sideOnScreen, type Scope } from '../core/stone';
import { clipText } from '../core/text-fit';
import type { Frame } from '../core/viewport';
import {
  bandOf,
  cornerOnScreen,
  dimension,
  writeAngle,
  writeCornerCut,
  writeCutout,
  writeParts,
  writeSplashNumbers,
} from '../labels/dimensions';
import { createDrafter } from '../labels/drafter';
import { cornerText, finishedAngle } from '../labels/finished-corners';
import { exactly, LEVEL } from '../labels/label-candidates';
import {
  angleText,
  bracketed,
  curveText,
  cutoutSizeText,
  FIGURES,
  isRound,
  joined,
  styleOf,
} from '../labels/wording';
import { shelve, type Shelving } from './shelves';

/** What surrounds each piece, in points. `drop` is from the piece down to its name. */
type Setting = { margin: number; caption: number; drop: number; leastWidth: number; dimensioned: boolean };

const ROOMY: Setting = { margin: 46, caption: 16, drop: 39, leastWidth: 190, dimensioned: true };
const TIGHT: Setting = { margin: 30, caption: 14, drop: 37, leastWidth: 110, dimensioned: true };
const NAMED: Setting = { margin: 7, caption: 13, drop: 11, leastWidth: 64, dimensioned: false };
const BARE: Setting = { margin: 2, caption: 0, drop: 0, leastWidth: 0, dimensioned: false };
const NAME: TextStyle = { size: 11, tone: 'ink', bold: true };
const REACH = { rows: [9, 4, 26], leaders: [14, 26] };

type Layout = Shelving & { scale: number; cells: Frame[]; setting: Setting };

/** The largest scale, common to all the pieces, at which they fit the frame. */
function layOut(boxes: readonly Box[], frame: Frame, setting: Setting): Layout {
  const at = (scale: number): Layout => {
    const cells = boxes.map((box) => ({
      width: Math.max(setting.leastWidth, widthOf(box) * scale + 2 * setting.margin),
      height: heightOf(box) * scale + 2 * setting.margin + setting.caption,
    }));
    return { ...shelve(cells, 0, frame.width), scale, cells, setting };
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

function writeSizes(scope: Scope): void {
  const { drafter, finished } = scope;
  const round = isRound(finished);
  const sides = finished.sides
    .slice(0, round ? 1 : undefined)
    .sort((a, b) => Math.round(chordOf(b) - chordOf(a)));
  const leaders = sides.length > 16 ? [] : REACH.leaders;
  for (const side of sides) {
    const length = bracketed(side.solved, joined('', round && 'Ø', writeMm(chordOf(side))));
    const wording = [
      {
        ...styleOf(side.solved),
        size: 12,
        text: joined(' · ', length, !round && curveText(side, side.solved)),
      },
    ];
    dimension(drafter, sideOnScreen(scope, side), [wording], {
      ...REACH,
      leaders,
      clearance: bandOf(side.solved),
    });
  }
  for (const placed of finished.cutouts) {
    const [name, size] = [placed.name, cutoutSizeText(placed.cutout)].map((text) => ({
      ...FIGURES.quiet,
      text,
    }));
    const hole = placed.cutout.kind === 'hole';
    writeCutout(scope, placed, hole ? [[size]] : [[name, size], [name]], hole ? leaders.slice(0, 1) : []);
  }
  finished.sides.forEach((side, index) => {
    const [angle, cut] = [angleText(finishedAngle(finished, index)), cornerText(finished, index)];
    if (angle)
      writeAngle(
        drafter,
        cornerOnScreen(scope, finished.sides, index),
        [{ ...FIGURES.note, text: angle }],
        leaders,
      );
    if (cut) writeCornerCut(scope, side.solved.segment.id, [{ ...FIGURES.note, text: cut }], leaders);
  });
  if (topsOf(finished).length > 1) writeParts(scope);
  writeSplashNumbers(scope);
}

function drawCell(finished: CutPiece, cell: Box, { scale, setting }: Layout): Mark[] {
  const drafter = createDrafter(cell, [], setting.dimensioned ? 1 : 0.65);
  const view = viewInto({ ...cell, maxY: cell.maxY - setting.caption }, middleOf(extentOf(finished)), scale);
  const scope = { drafter, view, finished };
  drawStone(drafter.pen, view, finished);
  if (finished.outline.gap) drafter.pen.stroke('gap', spanOnScreen(view, finished.outline.gap));
  if (setting.caption > 0) {
    const [{ piece, faults }, parts] = [finished, topsOf(finished)];
    const numbers =
      parts.length > 0 && joined('–', parts[0].number, parts.length > 1 && around(parts, 0, -1).number);
    const text = clipText(joined(' ', numbers, piece.name), NAME, widthOf(cell) - 6);
    const at = { x: middleOf(cell).x, y: cell.maxY - setting.caption - setting.margin + setting.drop };
    drafter.write([{ ...NAME, text, tone: faults.length > 0 ? 'fault' : NAME.tone }], exactly(at, LEVEL));
  }
  fenceStone(scope);
  if (setting.dimensioned) writeSizes(scope);
  else if (setting.caption > 0) writeParts(scope);
  return drafter.finish().marks;
}

/** Every piece at one scale, with finished sizes unless these would leave the pieces themselves too small. */
export function overviewFigure(pieces: readonly CutPiece[], frame: Frame, room = boxOfFrame(frame)): Mark[] {
  const boxes = pieces.map(extentOf);
  const space = { width: widthOf(room), height: heightOf(room) };
  const bare = layOut(boxes, space, BARE);
  const least = (setting: Setting): number => Math.min(0.08, bare.scale * (setting === ROOMY ? 0.75 : 0.45));
  const layout =
    [ROOMY, TIGHT, NAMED]
      .map((setting) => layOut(boxes, space, setting))
      .find(({ scale, setting }) => scale >= least(setting)) ?? bare;
  const [left, top] = [
    room.minX + (space.width - layout.width) / 2,
    room.minY + (space.height - layout.height) / 2,
  ];
  return pieces.flatMap((piece, index) => {
    const [{ x, y }, { width, height }] = [layout.corners[index], layout.cells[index]];
    return drawCell(
      piece,
      { minX: left + x, minY: top + y, maxX: left + x + width, maxY: top + y + height },
      layout,
    );
  });
}
