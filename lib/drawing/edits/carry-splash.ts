import { TOLERANCE } from '@/constants/limits';
import { lengthOf, pointAt, type Span } from '@/lib/geometry/span';
import type { Piece } from '@/lib/model/piece';
import type { Along, Splash } from '@/lib/model/work';
import { counted } from '@/lib/units/count';

import { alongWall, fromFirstCorner } from '../along';
import type { SolvedSide } from '../shapes';
import { neat } from '../station';

/**
 * The splash of a side that takes the place of others, or of a part of one. Stops, joints and sockets stay where
 * they are on the wall, and only those on the new side come with it. A side wholly beyond a stop has no splash.
 */
export function carrySplash(sources: SolvedSide[], onto: Span): { splash?: Splash; edge?: 'plain' } {
  if (!sources.some(({ segment }) => segment.splash)) return {};
  const length = lengthOf(onto);
  const carried = <T extends Along>(source: SolvedSide, entry: T): T => {
    const mm = alongWall(onto, pointAt(source, fromFirstCorner(source, entry) / lengthOf(source)));
    return { ...entry, alongMm: neat(entry.fromEnd ? length - mm : mm) };
  };
  const afterStart = (entry: Along): boolean => fromFirstCorner(onto, entry) > TOLERANCE.touchMm;
  const beforeEnd = (entry: Along): boolean => fromFirstCorner(onto, entry) < length - TOLERANCE.touchMm;
  const all = <T extends Along>(entries: (splash: Splash) => T[]): T[] =>
    sources.flatMap((source) =>
      (source.segment.splash ? entries(source.segment.splash) : []).map((entry) => carried(source, entry)),
    );

  const [first, last] = [sources[0], sources[sources.length - 1]];
  const start = first.segment.splash?.start && carried(first, first.segment.splash.start);
  const end = last.segment.splash?.end && carried(last, last.segment.splash.end);
  if ((start && !beforeEnd(start)) || (end && !afterStart(end)))
    return first.segment.edge === 'backsplash' ? { splash: undefined, edge: 'plain' } : { splash: undefined };
  return {
    splash: {
      ...first.segment.splash,
      start: start && fromFirstCorner(onto, start) > -TOLERANCE.touchMm ? start : undefined,
      end: end && fromFirstCorner(onto, end) < length + TOLERANCE.touchMm ? end : undefined,
      joints: all(({ joints }) => joints).filter((joint) => afterStart(joint) && beforeEnd(joint)),
      // One that is centred on a new corner goes to the side before it, where it shows as a fault.
      sockets: all(({ sockets }) => sockets).filter(
        (socket) => afterStart(socket) && fromFirstCorner(onto, socket) <= length + TOLERANCE.touchMm,
      ),
    },
  };
}

const COUNTS: Record<string, (splash: Splash) => number> = {
  stop: ({ start, end }) => [start, end].filter(Boolean).length,
  joint: ({ joints }) => joints.length,
  socket: ({ sockets }) => sockets.length,
};

/** The stops, joints and sockets that an edit would clear. */
export const splashLosses = (before: Piece, after: Piece): string[] =>
  Object.entries(COUNTS).flatMap(([noun, count]) => {
    const [had, has] = [before, after].map(({ segments }) =>
      segments.reduce((total, { splash }) => total + (splash ? count(splash) : 0), 0),
    );
    return had > has ? `${counted(had - has, noun)} of a back splash` : [];
  });
