import { TOLERANCE } from '@/constants/limits';
import { distance, toRadians } from '@/lib/geometry/point';
import { directionAt, lengthOf, type Span } from '@/lib/geometry/span';
import type { Piece } from '@/lib/model/piece';
import type { Along, SideWork, Splash } from '@/lib/model/work';
import { counted } from '@/lib/units/count';
import { writeMm } from '@/lib/units/length';

import { alongWall, fromFirstCorner } from '../along';
import type { SolvedSide } from '../shapes';
import { neat } from '../station';
import { PLAIN_SPLASH } from './splash';

/** What a side's splash has between the ends of another side that lies along it. Nothing if it is stopped short of that. */
function splashAlong(source: SolvedSide, splash: Splash, onto: Span): Splash | undefined {
  const [fromMm, toMm] = [onto.from, onto.to].map((end) => neat(alongWall(source, end)));
  const at = (entry: Along): number => neat(fromFirstCorner(source, entry));
  const recounted = <T extends Along>(entry: T): T => {
    const alongMm =
      ((entry.fromEnd ? toMm - at(entry) : at(entry) - fromMm) * lengthOf(onto)) / (toMm - fromMm);
    return { ...entry, alongMm: neat(alongMm) };
  };
  const { start, end, joints, sockets } = splash;
  if ((start && at(start) >= toMm) || (end && at(end) <= fromMm)) return undefined;
  return {
    ...splash,
    start: start && at(start) >= fromMm ? recounted(start) : undefined,
    end: end && at(end) <= toMm ? recounted(end) : undefined,
    joints: joints.filter((joint) => at(joint) > fromMm && at(joint) < toMm).map(recounted),
    // One that is centred on a new corner goes to the side before it, where it shows as a fault.
    sockets: sockets.filter((socket) => at(socket) > fromMm && at(socket) <= toMm).map(recounted),
  };
}

/** For a side that takes the place of a part of another. Stops, joints and sockets stay where they are on the wall. */
export function splashOnPart(whole: SolvedSide, part: SolvedSide): Partial<SideWork> {
  if (!whole.segment.splash) return {};
  const splash = splashAlong(whole, whole.segment.splash, part);
  return splash || part.segment.edge !== 'backsplash'
    ? { splash }
    : { splash, edge: 'plain', backsplashHeightMm: undefined };
}

/** For a side that takes the place of two. Unless they were in line it is another wall, and starts afresh. */
export function splashOnJoined(first: SolvedSide, second: SolvedSide, joined: Span): Partial<SideWork> {
  const splashed = [first, second].filter(({ segment }) => segment.edge === 'backsplash');
  const bent = distance(directionAt(first, 1), directionAt(second, 0)) > toRadians(TOLERANCE.angleMissDeg);
  if (bent || !splashed.some(({ segment }) => segment.splash)) {
    const { splash } = first.segment;
    return { splash: splash && { ...splash, ...PLAIN_SPLASH, start: undefined, end: undefined } };
  }
  const carried = splashed.flatMap((source) => {
    const [splash, stop] = [
      source.segment.splash ?? PLAIN_SPLASH,
      source === first ? 'end' : 'start',
    ] as const;
    // Beside a side with no splash, the corner that goes becomes a stop.
    const corner = splashed.length === 1 ? { alongMm: 0, fromEnd: source === first } : undefined;
    return splashAlong(source, { ...splash, [stop]: splash[stop] ?? corner }, joined) ?? [];
  });
  const splash = {
    ...carried[0],
    end: carried.at(-1)?.end,
    joints: carried.flatMap(({ joints }) => joints),
    sockets: carried.flatMap(({ sockets }) => sockets),
  };
  const { edge, backsplashHeightMm, profile, dropMm } = splashed[0].segment;
  return { edge, backsplashHeightMm, profile, dropMm, splash };
}

const ENTRIES: Record<string, (splash: Splash) => (Along | undefined)[]> = {
  stop: ({ start, end }) => [start, end],
  joint: ({ joints }) => joints,
  socket: ({ sockets }) => sockets,
};

/** The stops, joints and sockets that an edit would clear, or count from another corner. */
export const splashLosses = (before: Piece, after: Piece): string[] =>
  Object.entries(ENTRIES).flatMap(([noun, entriesOf]) => {
    const [had, has] = [before, after].map(({ segments }) =>
      segments
        .flatMap(({ splash }) => (splash ? entriesOf(splash) : []))
        .flatMap((entry) => entry?.alongMm ?? []),
    );
    const only = (these: number[], those: number[]): number[] =>
      these.filter((mm) => !those.some((other) => Math.abs(mm - other) <= TOLERANCE.touchMm));
    const [old, fresh] = [only(had, has), only(has, had)].map((figures) =>
      figures.map((mm) => writeMm(mm)).join(' and '),
    );
    return [
      ...(had.length > has.length ? [`${counted(had.length - has.length, noun)} of a back splash`] : []),
      ...(old && fresh
        ? [`the distance of a ${noun}, ${old} mm, which becomes ${fresh} mm on its new side`]
        : []),
    ];
  });
