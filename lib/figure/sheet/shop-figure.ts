import type { CutSide, PlacedCutout } from '@/lib/drawing/shapes';
import { heightOf, widthOf, type Box } from '@/lib/geometry/box';
import { advance, type Point } from '@/lib/geometry/point';
import { chordOf, line, pointAt, riseOf } from '@/lib/geometry/span';
import type { Station } from '@/lib/model/piece';
import { splashesOf, topsOf, type CutPiece } from '@/lib/parts/cut-piece';
import { writeMm } from '@/lib/units/length';

import type { Mark } from '../core/marks';
import { holds, spanOnScreen, viewInto } from '../core/screen-spans';
import { drawStone, extentOf, fenceStone, sideOnScreen, type Scope } from '../core/stone';
import { fitViewport } from '../core/viewport';
import { setbackFrom, sideIndexOf, stationOn } from '../labels/cutout-position';
import {
  bandOf,
  cornerOnScreen,
  dimension,
  writeAngle,
  writeAny,
  writeCornerCut,
  writeCutout,
  writeLetter,
  writeParts,
  writeRun,
} from '../labels/dimensions';
import { createDrafter, type Wording } from '../labels/drafter';
import { cornerText, finishedAngle } from '../labels/finished-corners';
import { alongside } from '../labels/label-candidates';
import {
  angleText,
  bracketed,
  curveText,
  cutoutSizeText,
  FIGURES,
  isRound,
  joined,
  overallText,
  styleOf,
} from '../labels/wording';

/** `complete` says that every side and corner found room for its figures, so that no table of sides is needed. */
export type ShopFigure = { marks: Mark[]; complete: boolean };

type Sheet = Scope;

const MARGIN = 58;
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
function stationsOn(finished: CutPiece, side: CutSide): (Located & { mm: number })[] {
  const all: Located[] = [
    ...finished.cutouts.map(({ cutout, centre }) => ({ station: cutout, point: centre, to: 'centre' })),
    ...finished.seams.map(({ seam, from }) => ({ station: seam, point: from, to: 'seam' })),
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

const stationRows = (finished: CutPiece, side: CutSide): number =>
  side.sweep ? 0 : Math.min(MOST_ROWS, stationsOn(finished, side).length);

function writeStations(sheet: Sheet, side: CutSide): void {
  const { drafter, view, finished } = sheet;
  const gaps = rowsFrom(12, stationRows(finished, side));
  for (const { station, point, to, mm } of stationsOn(finished, side)) {
    const run = sideOnScreen(sheet, stationOn(side, station, point).run);
    const wordings = [`${writeMm(mm)} to ${to}`, writeMm(mm)].map((text) => [{ ...FIGURES.strong, text }]);
    const clearance = bandOf(side.solved);
    writeAny(
      drafter,
      wordings,
      alongside(run, { gaps: side.sweep ? [-8] : gaps, clearance, ruled: 'witnessed' }),
    );
  }
  const located = finished.cutouts.filter(({ cutout }) => cutout.sideId === side.solved.segment.id);
  for (const { cutout, centre } of located)
    drafter.thin('centreLine', spanOnScreen(view, line(centre, stationOn(side, cutout, centre).foot)));
  if (side.sweep && (located.length > 0 || !isRound(finished)))
    drafter.thin('measured', spanOnScreen(view, line(side.from, side.to)));
}

function sideWordings(finished: CutPiece, side: CutSide): Wording[] {
  const { solved } = side;
  const round = isRound(finished);
  const length = bracketed(solved, joined('', round && 'Ø', writeMm(chordOf(side))));
  const arc = side.sweep !== 0 && !round;
  const main = { ...styleOf(solved), text: joined(' ', solved.letter, arc && 'chord', length) };
  const curve = arc && `${curveText(side, side.solved)} · rise ${writeMm(riseOf(side))}`;
  const splash = splashesOf(finished).find((each) => each.side === solved);
  const stacked = (more: string): Wording => (more ? [main, { ...FIGURES.note, text: more }] : [main]);
  const whole = joined(' · ', main.text, curve, splash && `splash ${splash.number} ${overallText(splash)}`);
  if (whole === main.text) return [[main]];
  return [[{ ...main, text: whole }], stacked(joined(' · ', curve, splash?.number))];
}

function writeSide(sheet: Sheet, side: CutSide, lettersOnly: boolean): boolean {
  const { drafter, finished } = sheet;
  const span = sideOnScreen(sheet, side);
  const first = 16 + ROW * stationRows(finished, side);
  const reach = {
    rows: [...rowsFrom(first, 2), first - 8],
    leaders: LEADERS,
    clearance: bandOf(side.solved),
    witnessed: true,
  };
  if (!lettersOnly && dimension(drafter, span, sideWordings(finished, side), reach)) return true;
  writeLetter(drafter, span, side.solved.letter, LEADERS);
  return false;
}

function writeCorner(sheet: Sheet, index: number): boolean {
  const { drafter, finished } = sheet;
  const [angle, cut] = [angleText(finishedAngle(finished, index)), cornerText(finished, index)];
  const corner = cornerOnScreen(sheet, finished.sides, index);
  return [
    !angle || writeAngle(drafter, corner, [{ ...FIGURES.strong, text: angle }], LEADERS),
    !cut ||
      writeCornerCut(
        sheet,
        finished.sides[index].solved.segment.id,
        [{ ...FIGURES.strong, text: cut }],
        LEADERS,
      ),
  ].every(Boolean);
}

function writeOpening(sheet: Sheet, placed: PlacedCutout): void {
  const { drafter, view, finished } = sheet;
  const side = finished.sides[sideIndexOf(finished, placed.cutout)];
  const setback = setbackFrom(side, placed);
  const name = { ...FIGURES.strong, text: placed.name };
  const size = { ...FIGURES.note, text: cutoutSizeText(placed.cutout) };
  if (placed.cutout.kind === 'hole') {
    const from = side.sweep ? [] : [{ ...size, text: `${writeMm(setback.mm)} from ${side.solved.letter}` }];
    const named = { ...size, text: `${name.text} ${size.text}` };
    writeCutout(
      sheet,
      placed,
      [[{ ...size, text: joined(' · ', named.text, from[0]?.text) }], [named, ...from], [name]],
      LEADERS,
    );
    return;
  }
  writeCutout(sheet, placed, [[name, size], [name]], LEADERS);
  writeRun(
    drafter,
    spanOnScreen(view, setback.run),
    [{ ...FIGURES.note, text: writeMm(setback.mm) }],
    'dimension',
  );
}

function draw(finished: CutPiece, room: Box, lettersOnly: boolean): ShopFigure & { missed: number } {
  const extent = extentOf(finished);
  const nearby = Math.max(widthOf(extent), heightOf(extent)) / 8;
  // A side that faces into an L or a U has its rows of dimensions there, and needs no margin for them.
  const outer = finished.sides.filter(
    (side) => !holds(extent, advance(pointAt(side, 0.5), side.solved.outward, nearby)),
  );
  const margin = MARGIN + ROW * Math.max(0, ...outer.map((side) => stationRows(finished, side)));
  const fitted = fitViewport(extent, { width: widthOf(room), height: heightOf(room) }, margin);
  const view = viewInto(room, fitted.centre, fitted.scale);
  const drafter = createDrafter(room);
  const sheet = { drafter, view, finished };
  drawStone(drafter.pen, view, finished);
  fenceStone(sheet);

  const longestFirst = [...finished.sides].sort((a, b) => Math.round(chordOf(b) - chordOf(a)));
  for (const side of finished.sides) writeStations(sheet, side);
  const missed = longestFirst.filter((side) => !writeSide(sheet, side, lettersOnly)).length;
  const corners = lettersOnly ? [] : finished.sides.map((_, index) => writeCorner(sheet, index));
  for (const placed of finished.cutouts) writeOpening(sheet, placed);
  for (const seam of finished.seams) {
    const wordings = [`Seam ${writeMm(chordOf(seam))}`, 'Seam'].map((text) => [{ ...FIGURES.note, text }]);
    writeAny(drafter, wordings, alongside(spanOnScreen(view, seam), { gaps: [4, -4] }));
  }
  if (topsOf(finished).length > 1) writeParts(sheet);
  return { marks: drafter.finish().marks, missed, complete: missed === 0 && corners.every(Boolean) };
}

/** A sound piece with its finished sizes, as large as fits the room. */
export function shopFigure(finished: CutPiece, room: Box): ShopFigure {
  const full = draw(finished, room, false);
  return full.missed > MOST_MISSED * finished.sides.length ? draw(finished, room, true) : full;
}
