import type { Box } from '@/lib/geometry/box';
import { best, signedArea, sum } from '@/lib/geometry/loop';
import { advance, rotate, type Point } from '@/lib/geometry/point';
import { directionAt, fractionAt, lengthOf, line, pointAt, type Span } from '@/lib/geometry/span';

import { reachOf } from './rotated-rect';
import { offsetSpan, outwardAt, stretchesIn } from '../core/screen-spans';
import type { Frame } from '../core/viewport';

/** A place where a label might go. */
export type Candidate = {
  at: Point;
  along: Point;
  /** The way from what is labelled. An outline across it would make the label seem to belong elsewhere. */
  sightLine?: Span;
  /** A line to draw from what is labelled. */
  leader?: Span;
  /** A dimension line to draw, and the span to join it to with witness lines. */
  rule?: { line: Span; of?: Span };
};

/** The places for a label of a given size, best first. */
export type Candidates = (size: Frame, bounds: Box) => Iterable<Candidate>;

export const HORIZONTAL: Point = { x: 1, y: 0 };
export const VERTICAL: Point = { x: 0, y: -1 };

const FRACTIONS = [0.5, 0.25, 0.75, 0, 1];
const TURNS = [0, 1, -1, 2, -2, 3, -3, 4].map((eighths) => (eighths * Math.PI) / 4);
const END_ROOM = 4;
/** A sightLine starts this far out, clear of the line that it leaves. */
const SLACK = 3.5;

export const visibleStretch = (bounds: Box, span: Span): Span | undefined =>
  best(stretchesIn(bounds, span), lengthOf);

type AlongsideOptions = {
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
export const alongside = (
  span: Span,
  { gaps, clearance = 0, ruled, overhang = 0 }: AlongsideOptions,
): Candidates =>
  function* (size, bounds) {
    for (const gap of gaps) {
      const sign = gap < 0 ? -1 : 1;
      const skip = gap > 0 ? clearance : 0;
      const track = offsetSpan(span, gap && gap + sign * (skip + size.height / 2));
      const seen = visibleStretch(bounds, track);
      const length = seen ? lengthOf(seen) : 0;
      const spare = length - size.width - 2 * END_ROOM;
      if (!seen || !length || spare + overhang < 0) continue;
      for (const slide of spare > 0 ? FRACTIONS : [0.5]) {
        const at = pointAt(seen, 0.5 + ((slide - 0.5) * spare) / length);
        const fraction = fractionAt(track, at);
        const foot = advance(pointAt(span, fraction), outwardAt(span, fraction), sign * (skip + SLACK));
        yield {
          at,
          along: directionAt(track, fraction),
          sightLine: gap ? line(foot, at) : undefined,
          rule:
            ruled && !span.sweep ? { line: track, of: ruled === 'witnessed' ? span : undefined } : undefined,
        };
      }
    }
  };

type AroundOptions = {
  gaps: readonly number[];
  /** Gaps from this one up get a leader. */
  leaderFrom: number;
  /** How many of the eight directions to try, fanning out from the best. */
  fan?: number;
  /** The leader may cross an outline. */
  free?: boolean;
};

/** Level labels round a point. */
export const aroundPoint = (
  anchor: Point,
  direction: Point,
  { gaps, leaderFrom, fan = 8, free }: AroundOptions,
): Candidates =>
  function* (size) {
    for (const gap of gaps)
      for (const turn of TURNS.slice(0, fan)) {
        const way = rotate(direction, turn);
        const at = advance(anchor, way, gap + reachOf(size, HORIZONTAL, way));
        yield {
          at,
          along: HORIZONTAL,
          sightLine: free ? undefined : line(advance(anchor, way, SLACK), at),
          leader: gap >= leaderFrom ? line(anchor, at) : undefined,
        };
      }
  };

export const exactly =
  (at: Point, ...directions: Point[]): Candidates =>
  () =>
    directions.map((along) => ({ at, along }));

export const inOrder = (...choices: Candidates[]): Candidates =>
  function* (size, bounds) {
    for (const candidates of choices) yield* candidates(size, bounds);
  };

const EDGE_FRACTIONS = [0.5, 0.3, 0.7, 0.15, 0.85, 0.07, 0.93];

/** Inside a loop on screen, reached from its longest edges: half way across the part, or else close to an edge. */
export const insideLoop = (loop: readonly Span[]): Candidates =>
  function* (size, bounds) {
    const edges = loop
      .flatMap((edge) => visibleStretch(bounds, edge) ?? [])
      .sort((a, b) => lengthOf(b) - lengthOf(a));
    const halfWay = (1.3 * Math.abs(signedArea(loop))) / sum(loop, lengthOf);
    for (const along of [HORIZONTAL, VERTICAL])
      for (const depth of [halfWay, size.height / 2 + 6])
        for (const edge of edges.slice(0, 4))
          for (const slide of EDGE_FRACTIONS) {
            const [foot, outward] = [pointAt(edge, slide), outwardAt(edge, slide)];
            const at = advance(foot, outward, -depth);
            yield { at, along, sightLine: line(advance(foot, outward, -SLACK), at) };
          }
  };
