import { wholeOf } from '@/lib/drawing/along';
import type { CutSide, PlacedCutout } from '@/lib/drawing/shapes';
import { heightOf, widthOf, type Box } from '@/lib/geometry/box';
import { advance, dot, times } from '@/lib/geometry/point';
import { chordOf, line, pointAt, riseOf } from '@/lib/geometry/span';
import { topsOf, type CutPiece } from '@/lib/parts/cut-piece';
import { writeMm } from '@/lib/units/length';
import { joined } from '@/lib/units/text';

import { ROW, stationRows, stationsOf, writeStations } from './stations';
import { drawPiece, extentOf, keepLabelsOff, sideOnScreen, type Context } from '../core/draw-piece';
import type { Mark } from '../core/marks';
import { fitInto, holds, outwardAt, spanOnScreen } from '../core/screen-spans';
import { datumOf, setbackFrom, stationOn, type Datum } from '../labels/cutout-position';
import {
  bandOf,
  bumpOutOf,
  dimension,
  largestFirst,
  writeAny,
  writeCorners,
  writeCutout,
  writeLetter,
  writeParts,
  writeRun,
  type DimensionOptions,
} from '../labels/dimensions';
import { alongside, aroundPoint, inOrder } from '../labels/label-candidates';
import { createLabeller, type LabelText } from '../labels/labeller';
import {
  bracketed,
  curveText,
  cutoutSizeText,
  TEXT,
  isRound,
  named,
  numbersOf,
  overallText,
  sideWorkText,
  styleOf,
} from '../labels/wording';

/** `complete` says that every side and corner found room for its figures, so that no table of sides is needed. */
export type ShopFigure = { marks: Mark[]; complete: boolean };

const LEADERS = [16, 30, 48];
/** With more than this share of the sides unlabelled, letters alone read better. */
const MOST_MISSED = 0.2;

/** Each side that a notch interrupts, from corner to corner. */
const notchedSides = (cut: CutPiece): Datum[] =>
  [...new Set(cut.piece.notches.flatMap(({ kind, sideId }) => (kind === 'corner' ? [] : sideId)))].map(
    (sideId) => datumOf(cut, { sideId, fromEnd: false }),
  );

function sideLabels(cut: CutPiece, side: CutSide): LabelText[] {
  const { solved } = side;
  const round = isRound(cut);
  const length = bracketed(solved, joined('', round && 'Ø', writeMm(chordOf(side))));
  const arc = side.sweep !== 0 && !round;
  const main = { ...styleOf(solved), text: named(solved.letter, joined(' ', arc && 'chord', length)) };
  const curve = arc && `${curveText(side, side.solved)} · rise ${writeMm(riseOf(side))}`;
  const attached = cut.parts.filter((part) => part.side === solved && part.copy === 1);
  const [work, numbers] = [sideWorkText(solved), numbersOf(attached)];
  const splash =
    attached.at(0)?.role === 'splash' &&
    joined(' ', 'splash', numbers, attached.length === 1 && overallText(attached[0]));
  const whole = joined(' · ', main.text, curve, work, splash || numbers);
  if (whole === main.text) return [[main]];
  // The tables repeat all but the curve.
  const stacked = (more: string | false): LabelText => (more ? [main, { ...TEXT.note, text: more }] : [main]);
  return [[{ ...main, text: whole }], stacked(joined(' · ', curve, work, numbers)), stacked(curve)];
}

function lengthOptions(side: CutSide, rowsTaken: number): DimensionOptions {
  const first = 16 + ROW * rowsTaken;
  return {
    rows: [first, first + ROW, first - 8],
    leaders: LEADERS,
    clearance: bandOf(side.solved),
    witnessed: true,
  };
}

function writeOverall(context: Context, datum: Datum, rowsTaken: number): void {
  const whole = wholeOf(datum.solved);
  const label = [{ ...styleOf(whole), text: `${bracketed(whole, writeMm(chordOf(datum)))} overall` }];
  const options = {
    ...lengthOptions(datum, rowsTaken + 1),
    clearance: bandOf(whole) + bumpOutOf(context, whole),
  };
  dimension(context.labeller, sideOnScreen(context, datum), [label], options);
}

function writeSide(context: Context, side: CutSide, rowsTaken: number, lettersOnly: boolean): boolean {
  const { labeller, cut } = context;
  const span = sideOnScreen(context, side);
  // Dimension lines would cross each other in a notch, so its figures lie on the part.
  const inNotch = side.solved.notch && side.solved.notch.kind !== 'bump-out';
  const beside = inOrder(
    alongside(span, { gaps: [-4], overhang: 14 }),
    aroundPoint(pointAt(span, 0.5), times(outwardAt(span, 0.5), -1), {
      gaps: [4],
      leaderFrom: Infinity,
      fan: 1,
    }),
  );
  if (!lettersOnly && inNotch && writeAny(labeller, sideLabels(cut, side), beside)) return true;
  const options = lengthOptions(side, rowsTaken);
  if (!lettersOnly && dimension(labeller, span, sideLabels(cut, side), options)) return true;
  writeLetter(labeller, span, side.solved.letter, LEADERS);
  return false;
}

function writeCutoutSizes(context: Context, placed: PlacedCutout): void {
  const { labeller, view, cut } = context;
  const side = datumOf(cut, placed.cutout);
  const { foot } = stationOn(side, placed.cutout, placed.centre);
  labeller.thinLine('centreLine', spanOnScreen(view, line(placed.centre, foot)));
  const setback = setbackFrom(side, placed);
  const name = { ...TEXT.strong, text: placed.name };
  const size = { ...TEXT.note, text: cutoutSizeText(placed.cutout) };
  if (placed.cutout.kind === 'hole') {
    const from = side.sweep ? [] : [{ ...size, text: `${writeMm(setback.mm)} from ${side.solved.letter}` }];
    const sized = { ...size, text: `${name.text} ${size.text}` };
    const oneLine = { ...size, text: joined(' · ', sized.text, from[0]?.text) };
    writeCutout(context, placed, [[oneLine], [sized, ...from], [sized], [name]], { leaders: LEADERS });
    return;
  }
  writeCutout(context, placed, [[name, size], [name]], { leaders: LEADERS });
  writeRun(labeller, spanOnScreen(view, setback.run), [{ ...size, text: writeMm(setback.mm) }], 'dimension');
}

/** What is left of `bounds` inside the further rows of dimensions on each hand. */
function withinRows(
  cut: CutPiece,
  { minX, minY, maxX, maxY }: Box,
  rowsBeside: (side: CutSide) => number,
): Box {
  const extent = extentOf(cut);
  const nearby = Math.max(widthOf(extent), heightOf(extent)) / 8;
  // A side that faces into an L or a U has its rows there.
  const outer = cut.sides.filter(
    (side) => !holds(extent, advance(pointAt(side, 0.5), side.solved.outward, nearby)),
  );
  // The end of a thin strip has its figure across it, which takes a further row.
  const rows = (side: CutSide): number =>
    rowsBeside(side) || Number(chordOf(side) < nearby / 2 && cut.sides.length <= 4);
  const room = (x: number, y: number): number =>
    ROW * Math.max(0, ...outer.map((side) => (dot(side.solved.outward, { x, y }) > 0.3 ? rows(side) : 0)));
  return {
    minX: minX + room(-1, 0),
    maxX: maxX - room(1, 0),
    minY: minY + room(0, 1),
    maxY: maxY - room(0, -1),
  };
}

function draw(
  cut: CutPiece,
  bounds: Box,
  margin: number,
  lettersOnly: boolean,
): ShopFigure & { missed: number } {
  const [stations, overalls] = [stationsOf(cut), notchedSides(cut)];
  const rowsBeside = (side: CutSide): number =>
    stationRows(stations, side) + Number(overalls.some(({ edges }) => edges.includes(side)));
  const view = fitInto(withinRows(cut, bounds, rowsBeside), extentOf(cut), margin);
  const labeller = createLabeller(bounds);
  const context = { labeller, view, cut };
  drawPiece(labeller.pen, view, cut);
  keepLabelsOff(context);

  const longestFirst = [...cut.sides].sort((a, b) => Math.round(chordOf(b) - chordOf(a)));
  for (const each of stations) writeStations(context, each);
  for (const { from, to, sweep } of isRound(cut) ? [] : cut.sides)
    if (sweep) labeller.thinLine('measured', spanOnScreen(view, line(from, to)));
  const missed = longestFirst.filter(
    (side) => !writeSide(context, side, stationRows(stations, side), lettersOnly),
  ).length;
  for (const datum of overalls) writeOverall(context, datum, stationRows(stations, datum.edges[0]));
  const allCorners = !lettersOnly && writeCorners(context, TEXT.strong, LEADERS);
  for (const placed of largestFirst(cut.cutouts)) writeCutoutSizes(context, placed);
  for (const seam of cut.seams) {
    const versions = [`Seam ${writeMm(chordOf(seam))}`, 'Seam'].map((text) => [{ ...TEXT.note, text }]);
    writeAny(labeller, versions, alongside(spanOnScreen(view, seam), { gaps: [4, -4] }));
  }
  if (topsOf(cut).length > 1) writeParts(context);
  return { marks: labeller.result().marks, missed, complete: missed === 0 && allCorners };
}

/** A sound piece with its finished sizes, as large as fits. */
export function shopFigure(cut: CutPiece, bounds: Box, margin: number): ShopFigure {
  const full = draw(cut, bounds, margin, false);
  return full.missed > MOST_MISSED * cut.sides.length ? draw(cut, bounds, margin, true) : full;
}
