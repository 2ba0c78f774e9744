import { LIMITS, TOLERANCE } from '@/constants/limits';
import { alongWall, fromFirstCorner, wholeOf } from '@/lib/drawing/along';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { around } from '@/lib/geometry/loop';
import { cross, distance, minus, toRadians } from '@/lib/geometry/point';
import { directionAt, lengthOf, turnBetween } from '@/lib/geometry/span';

import type { SideRun } from './side-runs';
import { stoneOf, type Stone } from './stone';

/** What a stop takes off one end, and what comes off it as cut: more at a room's corner, less than 0 at a pillar's. */
export type StripEnd = { stopMm: number; cutMm: number; polished: boolean };

/** The splash on one edge, before its joints. Seen from the room, the edge runs from right to left. */
export type Strip = SideRun & { stone: Stone; heightMm: number; left: StripEnd; right: StripEnd };

const CORNER = toRadians(TOLERANCE.parallelDeg);
const NO_STOPS = [-Infinity, Infinity];

/** How far from an edge's left end a place lies that is counted from its side's first corner. */
export function fromLeft({ edge, side }: SideRun, mm: number): number {
  const [left, right] = [edge.to, edge.from].map((end) => alongWall(wholeOf(side), end));
  return ((mm - left) / (right - left)) * lengthOf(edge);
}

/** Between which distances from its first corner a side has its splash. */
export function stopsOf(whole: SolvedSide): [number, number] {
  const { start, end } = whole.segment.splash ?? {};
  return [start ? fromFirstCorner(whole, start) : -Infinity, end ? fromFirstCorner(whole, end) : Infinity];
}

const measuredEnds = ({ side }: SideRun): number[] =>
  [side.from, side.to].map((end) => alongWall(wholeOf(side), end));

/** A notch's cheek runs across its side, so no distance along the side falls on it. */
function isCheek(run: SideRun): boolean {
  const [from, to] = measuredEnds(run);
  return Math.abs(to - from) < lengthOf(run.side) * Math.sin(CORNER);
}

/** A strip may run on past a cheek, in front of the next. A place on the wall is that of the one edge it was measured on. */
export function holdsPlace(run: SideRun, mm: number, slackMm: number): boolean {
  if (isCheek(run)) return false;
  const [from, to] = measuredEnds(run);
  const [first, last] = [from <= TOLERANCE.touchMm, to >= lengthOf(wholeOf(run.side)) - TOLERANCE.touchMm];
  return (first || mm >= from - slackMm) && (last || mm <= to + slackMm);
}

function isPastStop(run: SideRun): boolean {
  const [[start, end], ends] = [stopsOf(wholeOf(run.side)), measuredEnds(run)];
  return Math.max(...ends) < start + TOLERANCE.touchMm || Math.min(...ends) > end - TOLERANCE.touchMm;
}

function stripOn(run: SideRun, onLeft: SideRun, onRight: SideRun, pieceStone: Stone): Strip | undefined {
  if (run.edge.finish !== 'backsplash' || isPastStop(run)) return undefined;
  const whole = wholeOf(run.side);
  const stops = isCheek(run)
    ? NO_STOPS
    : stopsOf(whole).map((mm, at) =>
        fromLeft(run, holdsPlace(run, mm, TOLERANCE.touchMm) ? mm : NO_STOPS[at]),
      );
  const endOf = (offMm: number, neighbour: SideRun): StripEnd => {
    const stopMm = offMm > TOLERANCE.touchMm ? offMm : 0;
    const stopped = stopMm > 0 || (wholeOf(neighbour.side) === whole && isPastStop(neighbour));
    const { finish } = neighbour.edge;
    return { stopMm, cutMm: stopMm, polished: stopped || finish === 'polished' || finish === 'mitre45' };
  };
  return {
    ...run,
    stone: stoneOf(whole.segment.splash, pieceStone),
    heightMm: run.side.segment.backsplashHeightMm ?? 0,
    left: endOf(Math.min(...stops), onLeft),
    right: endOf(lengthOf(run.edge) - Math.max(...stops), onRight),
  };
}

const stoppedLength = ({ edge, left, right }: Strip): number => lengthOf(edge) - left.stopMm - right.stopMm;
const cutLength = ({ edge, left, right }: Strip): number => lengthOf(edge) - left.cutMm - right.cutMm;

/** One of two strips at a corner: its end there, and what a radius or chamfer has taken off that end. */
type Meeting = { strip: Strip; end: StripEnd; takenMm: number };

/** The two strips at a corner, with the one that changes first: the lower, then by length, then the later. */
function meet(before: Strip, after: Strip, first: 'shorter' | 'longer'): [Meeting, Meeting] {
  const [into, onward] = [directionAt(before.edge, 1), directionAt(after.edge, 0)];
  const between = minus(after.edge.from, before.edge.to);
  const a = { strip: before, end: before.left, takenMm: cross(between, onward) / cross(into, onward) };
  const b = { strip: after, end: after.right, takenMm: cross(into, between) / cross(into, onward) };
  const longerBy = stoppedLength(before) - stoppedLength(after);
  const byLength = Math.abs(longerBy) <= TOLERANCE.touchMm ? 0 : first === 'shorter' ? longerBy : -longerBy;
  return (before.heightMm - after.heightMm || byLength || after.order - before.order) < 0 ? [a, b] : [b, a];
}

function buttInRoomCorner(before: Strip, after: Strip): void {
  const [lower, other] = meet(before, after, 'shorter');
  const stoppedClear =
    other.end.stopMm > 0 && other.end.stopMm + other.takenMm >= lower.strip.stone.thicknessMm;
  if (!stoppedClear)
    lower.end.cutMm = Math.max(lower.end.stopMm, other.strip.stone.thicknessMm - lower.takenMm);
}

function lapRoundPillar(before: Strip, after: Strip): void {
  const [lower, other] = meet(before, after, 'longer');
  const apartMm = distance(before.edge.to, after.edge.from) + lower.end.stopMm + other.end.stopMm;
  // Beside a step shallower than the stone, it would run into the splash on the wall behind.
  if (apartMm > TOLERANCE.touchMm || cutLength(other.strip) < -TOLERANCE.touchMm) return;
  lower.end.cutMm = -other.strip.stone.thicknessMm;
  lower.end.polished = true;
}

/** The strips of a piece in the order of their sides, stopped and fitted to each other at the corners. */
export function stripsOf(runs: SideRun[], pieceStone: Stone): Strip[] {
  const ring = runs.map((run, index) =>
    stripOn(run, around(runs, index, 1), around(runs, index, -1), pieceStone),
  );
  const corners = ring.flatMap((before, index) => {
    const after = around(ring, index, 1);
    return before && after ? { before, after, turn: turnBetween(before.edge, after.edge) } : [];
  });
  for (const { before, after, turn } of corners) if (turn > CORNER) buttInRoomCorner(before, after);
  for (const { before, after, turn } of corners) if (turn < -CORNER) lapRoundPillar(before, after);
  // A step no deeper than the stone is covered by its neighbour's end.
  return ring
    .flatMap((strip) => (strip && cutLength(strip) >= LIMITS.minLengthMm ? strip : []))
    .sort((a, b) => a.order - b.order);
}
