import { TOLERANCE } from '@/constants/limits';
import { advance, cross, dot, minus, times, towards, type Point } from '@/lib/geometry/point';
import type { Station } from '@/lib/model/piece';

import type { SolvedSide } from './shapes';
import { nearlyParallel } from './solve/traverse';

/** For ids that the piece itself holds: every edit keeps them pointing at a side. */
export const sideById = (sides: SolvedSide[], id: string): SolvedSide =>
  sides.find(({ segment }) => segment.id === id) as SolvedSide;

/** Takes off the noise of a projection, so that a typed distance comes back as it was. */
export const neat = (mm: number): number => Math.round(mm * 1e6) / 1e6 + 0;

export const diagonalName = (cornerIds: string[], sides: SolvedSide[]): string =>
  cornerIds.map((id) => sideById(sides, id).cornerName).join(' to ');

export const isInsideCorner = ({ cornerDeg = 0 }: SolvedSide): boolean =>
  cornerDeg > 180 + TOLERANCE.parallelDeg;

export const inwardOf = (side: SolvedSide): Point => times(side.outward, -1);

export const alongSide = (side: SolvedSide, point: Point): number =>
  dot(minus(point, side.from), towards(side.from, side.to));

/** Along which side a distance runs, and from where. */
export type Reference = Omit<Station, 'alongMm'>;

/** The point that a distance counts from: an end of its side, or where that side's line meets its datum. */
export function zeroOf(sides: SolvedSide[], { sideId, fromEnd, datumId }: Reference): Point {
  const side = sideById(sides, sideId);
  if (!datumId) return fromEnd ? side.to : side.from;
  const datum = sideById(sides, datumId);
  const [way, across] = [side, datum].map(({ from, to }) => towards(from, to));
  const corner = fromEnd ? datum.from : datum.to;
  const mm = nearlyParallel(way, across)
    ? alongSide(side, corner)
    : cross(minus(corner, side.from), across) / cross(way, across);
  return advance(side.from, way, mm);
}

function directionOf(sides: SolvedSide[], { sideId, fromEnd }: Reference): Point {
  const { from, to } = sideById(sides, sideId);
  return fromEnd ? towards(to, from) : towards(from, to);
}

export const stationPoint = (sides: SolvedSide[], station: Station): Point =>
  advance(zeroOf(sides, station), directionOf(sides, station), station.alongMm);

export function stationAt(sides: SolvedSide[], reference: Reference, point: Point): Station {
  const { sideId, fromEnd, datumId } = reference;
  const alongMm = neat(dot(minus(point, zeroOf(sides, reference)), directionOf(sides, reference)));
  return { sideId, fromEnd, datumId, alongMm };
}

/** What a side's first and last end are called, as the drawing lies. */
export function endNames({ from, to }: SolvedSide): [string, string] {
  const run = minus(to, from);
  if (Math.abs(run.x) >= Math.abs(run.y)) return run.x > 0 ? ['left', 'right'] : ['right', 'left'];
  return run.y > 0 ? ['bottom', 'top'] : ['top', 'bottom'];
}
