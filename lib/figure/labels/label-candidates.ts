import type { Box } from '@/lib/geometry/box';
import { best, signedArea, sum } from '@/lib/geometry/loop';
import { advance, rotate, type Point } from '@/lib/geometry/point';
import { directionAt, fractionAt, lengthOf, line, pointAt, type Span } from '@/lib/geometry/span';

import { reachOf } from './plots';
import { offsetSpan, outwardAt, stretchesIn } from '../core/screen-spans';
import type { Frame } from '../core/viewport';

/** A place where a label might go. */
export type Spot = {
  at: Point;
  along: Point;
  /** The way from what is labelled. An outline across it would make the label seem to belong elsewhere. */
  tether?: Span;
  /** A line to draw from what is labelled. */
  leader?: Span;
  /** A dimension line to draw, and the span to join it to with witness lines. */
  rule?: { line: Span; of?: Span };
};

/** The places for a label of a given size, best first. */
export type Spots = (size: Frame, room: Box) => Iterable<Spot>;

export const LEVEL: Point = { x: 1, y: 0 };
export const UPRIGHT: Point = { x: 0, y: -1 };

const SLIDES = [0.5, 0.25, 0.75, 0, 1];
const TURNS = [0, 1, -1, 2, -2, 3, -3, 4].map((eighths) => (eighths * Math.PI) / 4);
const END_ROOM = 4;
/** A tether starts this far out, clear of the line that it leaves. */
const SLACK = 3.5;

export const seenStretch = (room: Box, span: Span): Span | undefined =>
  best(stretchesIn(room, span), lengthOf);

type Rows = {
  /** From the span to the label's near side: outward, or inward if negative. */
  gaps: readonly number[];
  /** What lies outside the span, such as a back splash, and must be stepped over. */
  clearance?: number;
  /** Draws a dimension line through the label, if the span is straight. */
  ruled?: 'bare' | 'witnessed';
  /** How much longer than the span the label may be. */
  overhang?: number;
};

/** Parallel to the part of a span that is in view. */
export const alongside = (span: Span, { gaps, clearance = 0, ruled, overhang = 0 }: Rows): Spots =>
  function* (size, room) {
    for (const gap of gaps) {
      const sign = gap < 0 ? -1 : 1;
      const skip = gap > 0 ? clearance : 0;
      const track = offsetSpan(span, gap && gap + sign * (skip + size.height / 2));
      const seen = seenStretch(room, track);
      const length = seen ? lengthOf(seen) : 0;
      const spare = length - size.width - 2 * END_ROOM;
      if (!seen || !length || spare + overhang < 0) continue;
      for (const slide of spare > 0 ? SLIDES : [0.5]) {
        const at = pointAt(seen, 0.5 + ((slide - 0.5) * spare) / length);
        const fraction = fractionAt(track, at);
        const foot = advance(pointAt(span, fraction), outwardAt(span, fraction), sign * (skip + SLACK));
        yield {
          at,
          along: directionAt(track, fraction),
          tether: gap ? line(foot, at) : undefined,
          rule:
            ruled && !span.sweep ? { line: track, of: ruled === 'witnessed' ? span : undefined } : undefined,
        };
      }
    }
  };

type Rings = {
  gaps: readonly number[];
  /** Gaps from this one up get a leader. */
  leaderFrom: number;
  /** How many of the eight directions to try, fanning out from the best. */
  fan?: number;
  /** The leader may cross an outline. */
  free?: boolean;
};

/** Level labels round a point. */
export const roundAbout = (
  anchor: Point,
  direction: Point,
  { gaps, leaderFrom, fan = 8, free }: Rings,
): Spots =>
  function* (size) {
    for (const gap of gaps)
      for (const turn of TURNS.slice(0, fan)) {
        const way = rotate(direction, turn);
        const at = advance(anchor, way, gap + reachOf(size, LEVEL, way));
        yield {
          at,
          along: LEVEL,
          tether: free ? undefined : line(advance(anchor, way, SLACK), at),
          leader: gap >= leaderFrom ? line(anchor, at) : undefined,
        };
      }
  };

export const exactly =
  (at: Point, ...directions: Point[]): Spots =>
  () =>
    directions.map((along) => ({ at, along }));

export const either = (...choices: Spots[]): Spots =>
  function* (size, room) {
    for (const spots of choices) yield* spots(size, room);
  };

const STONE_SLIDES = [0.5, 0.3, 0.7, 0.15, 0.85, 0.07, 0.93];

/** Inside a loop on screen, reached from its longest edges: half way across the stone, or else close to an edge. */
export const onStone = (loop: readonly Span[]): Spots =>
  function* (size, room) {
    const edges = loop
      .flatMap((edge) => seenStretch(room, edge) ?? [])
      .sort((a, b) => lengthOf(b) - lengthOf(a));
    const halfWay = (1.3 * Math.abs(signedArea(loop))) / sum(loop, lengthOf);
    for (const along of [LEVEL, UPRIGHT])
      for (const depth of [halfWay, size.height / 2 + 6])
        for (const edge of edges.slice(0, 4))
          for (const slide of STONE_SLIDES) {
            const [foot, outward] = [pointAt(edge, slide), outwardAt(edge, slide)];
            const at = advance(foot, outward, -depth);
            yield { at, along, tether: line(advance(foot, outward, -SLACK), at) };
          }
  };
