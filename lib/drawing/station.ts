import { TOLERANCE } from '@/constants/limits';
import { around } from '@/lib/geometry/loop';
import {
  advance,
  bearing,
  cross,
  dot,
  minus,
  rotate,
  times,
  towards,
  type Point,
} from '@/lib/geometry/point';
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

/** The side that a distance runs along. An arc that has been split since has the chord of the whole, and several `sideIds`. */
export type Base = SolvedSide & { sideIds: string[] };

export function baseOf(sides: SolvedSide[], { sideId, lastSideId }: Reference): Base {
  const first = sideById(sides, sideId);
  if (!lastSideId) return { ...first, sideIds: [sideId] };
  const [ring, { to, segment }] = [sides.filter(({ whole }) => !whole), sideById(sides, lastSideId)];
  const count = ((segment.order - first.segment.order + ring.length) % ring.length) + 1;
  const sideIds = Array.from(
    { length: count },
    (_, step) => around(ring, first.segment.order, step).segment.id,
  );
  return {
    ...first,
    to,
    outward: rotate(first.outward, bearing(first.from, to) - bearing(first.from, first.to)),
    sideIds,
  };
}

/** The point that a distance counts from: an end of its side, or where that side's line meets its datum. */
export function zeroOf(sides: SolvedSide[], reference: Reference): Point {
  const [side, { fromEnd, datumId }] = [baseOf(sides, reference), reference];
  if (!datumId) return fromEnd ? side.to : side.from;
  const datum = sideById(sides, datumId);
  const [way, across] = [side, datum].map(({ from, to }) => towards(from, to));
  const corner = fromEnd ? datum.from : datum.to;
  const mm = nearlyParallel(way, across)
    ? alongSide(side, corner)
    : cross(minus(corner, side.from), across) / cross(way, across);
  return advance(side.from, way, mm);
}

function directionOf(sides: SolvedSide[], reference: Reference): Point {
  const { from, to } = baseOf(sides, reference);
  return reference.fromEnd ? towards(to, from) : towards(from, to);
}

export const stationPoint = (sides: SolvedSide[], station: Station): Point =>
  advance(zeroOf(sides, station), directionOf(sides, station), station.alongMm);

export function stationAt(sides: SolvedSide[], reference: Reference, point: Point): Station {
  const { sideId, fromEnd, datumId, lastSideId } = reference;
  const alongMm = neat(dot(minus(point, zeroOf(sides, reference)), directionOf(sides, reference)));
  return { sideId, fromEnd, datumId, lastSideId, alongMm };
}

/** What a side's first and last end are called, as the drawing lies. */
export function endNames({ from, to }: SolvedSide): [string, string] {
  const run = minus(to, from);
  if (Math.abs(run.x) >= Math.abs(run.y)) return run.x > 0 ? ['left', 'right'] : ['right', 'left'];
  return run.y > 0 ? ['bottom', 'top'] : ['top', 'bottom'];
}
