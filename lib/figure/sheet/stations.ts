import { alongWall, fromFirstCorner, wholeOf } from '@/lib/drawing/along';
import type { CutSide } from '@/lib/drawing/shapes';
import type { Reference } from '@/lib/drawing/station';
import { sum } from '@/lib/geometry/loop';
import type { Point } from '@/lib/geometry/point';
import { chordOf, lengthOf, line } from '@/lib/geometry/span';
import { splashesOf, type CutPiece } from '@/lib/parts/cut-piece';
import { writeMm } from '@/lib/units/length';

import { sideOnScreen, type Context } from '../core/draw-piece';
import { spanOnScreen } from '../core/screen-spans';
import { datumOf, stationOn, type Datum } from '../labels/cutout-position';
import { bandOf, writeAny } from '../labels/dimensions';
import { alongside } from '../labels/label-candidates';
import { TEXT } from '../labels/wording';

/** Between two rows of dimensions. */
export const ROW = 22;
const MOST_ROWS = 3;
const LEAST_MM = 0.05;

type Located = { station: Reference; point: Point; to: string };
/** What is dimensioned along one side: nearest first, each place once. */
type Stations = { datum: Datum; places: (Located & { mm: number })[] };

/** The ends of each stopped splash, from the nearer corner. */
const splashEnds = (cut: CutPiece): Located[] =>
  splashesOf(cut).flatMap(({ side, run, copy }) => {
    const { id: sideId = '', splash } = (side && wholeOf(side).segment) ?? {};
    if (!side || !run || copy > 1 || !splash) return [];
    const stops = [splash.start, splash.end].flatMap((stop) =>
      stop ? fromFirstCorner(wholeOf(side), stop) : [],
    );
    return [run.from, run.to].flatMap((point) => {
      const mm = alongWall(wholeOf(side), point);
      const station = { sideId, fromEnd: mm > lengthOf(wholeOf(side)) / 2 };
      return stops.some((stop) => Math.abs(stop - mm) < 1) ? { station, point, to: 'splash' } : [];
    });
  });

/** The centre lines, seams and splash stops of a piece, by the side that they are counted along. */
export function stationsOf(cut: CutPiece): Stations[] {
  const all: Located[] = [
    ...cut.cutouts.map(({ cutout, centre }) => ({ station: cutout, point: centre, to: 'centre' })),
    ...cut.seams.map(({ seam, from }) => ({ station: seam, point: from, to: 'seam' })),
    ...splashEnds(cut),
  ];
  const keyOf = ({ station }: Located): string => `${station.sideId} ${station.lastSideId}`;
  return [...new Set(all.map(keyOf))].map((key) => {
    const located = all.filter((each) => keyOf(each) === key);
    const datum = datumOf(cut, located[0].station);
    const places = located
      .map((each) => ({ ...each, mm: stationOn(datum, each.station, each.point).mm }))
      .filter(({ mm }) => Math.abs(mm) > LEAST_MM && Math.abs(mm - chordOf(datum)) > LEAST_MM)
      .sort((a, b) => a.mm - b.mm)
      .filter((each, index, sorted) => {
        const last = sorted[index - 1];
        return !last || each.mm - last.mm > LEAST_MM || last.station.fromEnd !== each.station.fromEnd;
      });
    return { datum, places };
  });
}

/** The rows of distances that lie between an edge and its own length. */
export const stationRows = (stations: readonly Stations[], side: CutSide): number =>
  side.sweep
    ? 0
    : Math.min(
        MOST_ROWS,
        sum(stations, ({ datum, places }) => (datum.edges.includes(side) ? places.length : 0)),
      );

export function writeStations(context: Context, { datum, places }: Stations): void {
  const { labeller, view } = context;
  const gaps = datum.sweep ? [-8] : places.slice(0, MOST_ROWS).map((_, row) => 12 + row * ROW);
  const options = { gaps, clearance: bandOf(datum.solved), ruled: 'witnessed' } as const;
  for (const { station, point, to, mm } of places) {
    const run = sideOnScreen(context, stationOn(datum, station, point).run);
    const figure = writeMm(Math.abs(mm));
    const versions = [`${figure} to ${to}`, figure].map((text) => [{ ...TEXT.strong, text }]);
    writeAny(labeller, versions, alongside(run, options));
  }
  if (datum.sweep) labeller.thinLine('measured', spanOnScreen(view, line(datum.from, datum.to)));
}
