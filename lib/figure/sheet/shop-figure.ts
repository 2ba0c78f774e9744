import type { CutSide, PlacedCutout } from '@/lib/drawing/shapes';
import { heightOf, widthOf, type Box } from '@/lib/geometry/box';
import { advance, type Point } from '@/lib/geometry/point';
import { chordOf, line, pointAt, riseOf } from '@/lib/geometry/span';
import type { Station } from '@/lib/model/piece';
import { topsOf, type CutPiece } from '@/lib/parts/cut-piece';
import { writeMm } from '@/lib/units/length';

import type { Mark } from '../core/marks';
import { fitInto, holds, spanOnScreen } from '../core/screen-spans';
import { drawPiece, extentOf, keepLabelsOff, sideOnScreen, type Context } from '../core/draw-piece';
import { setbackFrom, sideIndexOf, stationOn } from '../labels/cutout-position';
import {
  bandOf,
  dimension,
  writeAny,
  writeCorners,
  writeCutout,
  writeLetter,
  writeParts,
  writeRun,
} from '../labels/dimensions';
import { createLabeller, type LabelText } from '../labels/labeller';
import { alongside } from '../labels/label-candidates';
import {
  bracketed,
  curveText,
  cutoutSizeText,
  TEXT,
  isRound,
  joined,
  numbersOf,
  overallText,
  sideWorkText,
  styleOf,
} from '../labels/wording';

/** `complete` says that every side and corner found room for its figures, so that no table of sides is needed. */
export type ShopFigure = { marks: Mark[]; complete: boolean };

const ROW = 22;
const MOST_ROWS = 3;
const LEADERS = [16, 30, 48];
/** With more than this share of the sides unlabelled, letters alone read better. */
const MOST_MISSED = 0.2;
const LEAST_MM = 0.05;

const rowsFrom = (first: number, count: number): number[] =>
  Array.from({ length: count }, (_, row) => first + row * ROW);

type Located = { station: Station; point: Point; to: string };

/** The centre lines and seams that are dimensioned along one side, nearest first, each place once. */
function stationsOn(cut: CutPiece, side: CutSide): (Located & { mm: number })[] {
  const all: Located[] = [
    ...cut.cutouts.map(({ cutout, centre }) => ({ station: cutout, point: centre, to: 'centre' })),
    ...cut.seams.map(({ seam, from }) => ({ station: seam, point: from, to: 'seam' })),
  ];
  return all
    .filter(({ station }) => station.sideId === side.solved.segment.id)
    .map((each) => ({ ...each, mm: stationOn(side, each.station, each.point).mm }))
    .filter(({ mm }) => Math.abs(mm) > LEAST_MM && Math.abs(mm - chordOf(side)) > LEAST_MM)
    .sort((a, b) => a.mm - b.mm)
    .filter((each, index, sorted) => {
      const last = sorted[index - 1];
      return !last || each.mm - last.mm > LEAST_MM || last.station.fromEnd !== each.station.fromEnd;
    });
}

const stationRows = (cut: CutPiece, side: CutSide): number =>
  side.sweep ? 0 : Math.min(MOST_ROWS, stationsOn(cut, side).length);

function writeStations(context: Context, side: CutSide): void {
  const { labeller, view, cut } = context;
  const gaps = rowsFrom(12, stationRows(cut, side));
  for (const { station, point, to, mm } of stationsOn(cut, side)) {
    const run = sideOnScreen(context, stationOn(side, station, point).run);
    const versions = [`${writeMm(mm)} to ${to}`, writeMm(mm)].map((text) => [{ ...TEXT.strong, text }]);
    const clearance = bandOf(side.solved);
    writeAny(
      labeller,
      versions,
      alongside(run, { gaps: side.sweep ? [-8] : gaps, clearance, ruled: 'witnessed' }),
    );
  }
  const located = cut.cutouts.filter(({ cutout }) => cutout.sideId === side.solved.segment.id);
  for (const { cutout, centre } of located)
    labeller.thinLine('centreLine', spanOnScreen(view, line(centre, stationOn(side, cutout, centre).foot)));
  if (side.sweep && (located.length > 0 || !isRound(cut)))
    labeller.thinLine('measured', spanOnScreen(view, line(side.from, side.to)));
}

function sideLabels(cut: CutPiece, side: CutSide): LabelText[] {
  const { solved } = side;
  const round = isRound(cut);
  const length = bracketed(solved, joined('', round && 'Ø', writeMm(chordOf(side))));
  const arc = side.sweep !== 0 && !round;
  const main = { ...styleOf(solved), text: joined(' ', solved.letter, arc && 'chord', length) };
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

function writeSide(context: Context, side: CutSide, lettersOnly: boolean): boolean {
  const { labeller, cut } = context;
  const span = sideOnScreen(context, side);
  const first = 16 + ROW * stationRows(cut, side);
  const options = {
    rows: [...rowsFrom(first, 2), first - 8],
    leaders: LEADERS,
    clearance: bandOf(side.solved),
    witnessed: true,
  };
  if (!lettersOnly && dimension(labeller, span, sideLabels(cut, side), options)) return true;
  writeLetter(labeller, span, side.solved.letter, LEADERS);
  return false;
}

function writeCutoutSizes(context: Context, placed: PlacedCutout): void {
  const { labeller, view, cut } = context;
  const side = cut.sides[sideIndexOf(cut, placed.cutout)];
  const setback = setbackFrom(side, placed);
  const name = { ...TEXT.strong, text: placed.name };
  const size = { ...TEXT.note, text: cutoutSizeText(placed.cutout) };
  if (placed.cutout.kind === 'hole') {
    const from = side.sweep ? [] : [{ ...size, text: `${writeMm(setback.mm)} from ${side.solved.letter}` }];
    const named = { ...size, text: `${name.text} ${size.text}` };
    const oneLine = { ...size, text: joined(' · ', named.text, from[0]?.text) };
    writeCutout(context, placed, [[oneLine], [named, ...from], [name]], { leaders: LEADERS });
    return;
  }
  writeCutout(context, placed, [[name, size], [name]], { leaders: LEADERS });
  writeRun(labeller, spanOnScreen(view, setback.run), [{ ...size, text: writeMm(setback.mm) }], 'dimension');
}

function draw(
  cut: CutPiece,
  bounds: Box,
  margin: number,
  lettersOnly: boolean,
): ShopFigure & { missed: number } {
  const extent = extentOf(cut);
  const nearby = Math.max(widthOf(extent), heightOf(extent)) / 8;
  // A side that faces into an L or a U has its rows of dimensions there, and needs no margin for them.
  const outer = cut.sides.filter(
    (side) => !holds(extent, advance(pointAt(side, 0.5), side.solved.outward, nearby)),
  );
  const view = fitInto(
    bounds,
    extent,
    margin + ROW * Math.max(0, ...outer.map((side) => stationRows(cut, side))),
  );
  const labeller = createLabeller(bounds);
  const context = { labeller, view, cut };
  drawPiece(labeller.pen, view, cut);
  keepLabelsOff(context);

  const longestFirst = [...cut.sides].sort((a, b) => Math.round(chordOf(b) - chordOf(a)));
  for (const side of cut.sides) writeStations(context, side);
  const missed = longestFirst.filter((side) => !writeSide(context, side, lettersOnly)).length;
  const allCorners = !lettersOnly && writeCorners(context, TEXT.strong, LEADERS);
  for (const placed of cut.cutouts) writeCutoutSizes(context, placed);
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
