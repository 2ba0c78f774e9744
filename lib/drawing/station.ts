import { advance, dot, minus, times, towards, type Point } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import type { Station } from '@/lib/model/piece';

import type { SolvedSide } from './shapes';

/** For ids that the piece itself holds: every edit keeps them pointing at a side. */
export const sideById = (sides: SolvedSide[], id: string): SolvedSide =>
  sides.find(({ segment }) => segment.id === id) as SolvedSide;

export const inwardOf = (side: SolvedSide): Point => times(side.outward, -1);

/** Between a distance from the first corner and one from the station's own end; it works both ways. */
const turned = (side: SolvedSide, mm: number, fromEnd: boolean): number =>
  fromEnd ? chordOf(side) - mm : mm;

export const alongFromStart = (side: SolvedSide, { alongMm, fromEnd }: Station): number =>
  turned(side, alongMm, fromEnd);

export const stationPoint = (side: SolvedSide, station: Station): Point =>
  advance(side.from, towards(side.from, side.to), alongFromStart(side, station));

export const alongSide = (side: SolvedSide, point: Point): number =>
  dot(minus(point, side.from), towards(side.from, side.to));

export const stationAt = (side: SolvedSide, point: Point, fromEnd: boolean): Station => ({
  sideId: side.segment.id,
  alongMm: turned(side, alongSide(side, point), fromEnd),
  fromEnd,
});

/** What a side's first and last end are called, as the drawing lies. */
export function endNames({ from, to }: SolvedSide): [string, string] {
  const run = minus(to, from);
  if (Math.abs(run.x) >= Math.abs(run.y)) return run.x > 0 ? ['left', 'right'] : ['right', 'left'];
  return run.y > 0 ? ['bottom', 'top'] : ['top', 'bottom'];
}
