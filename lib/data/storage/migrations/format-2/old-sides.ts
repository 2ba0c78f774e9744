import { degreesOf, drawnDegrees, drawnSpans, insideDegrees, windingOf } from '@/lib/drawing/drawn';
import { facingSides } from '@/lib/drawing/solve/facing';
import { shareAngles } from '@/lib/drawing/solve/share-angles';
import { solveOutline } from '@/lib/drawing/solve/solve-outline';
import { traverseOf } from '@/lib/drawing/solve/traverse';
import { neat } from '@/lib/drawing/station';
import { around, sum } from '@/lib/geometry/loop';
import { toRadians } from '@/lib/geometry/point';
import type { Piece, Segment } from '@/lib/model/piece';

import type { OldLength, OldPiece, OldSide } from './old-lengths';

/** For each old side, the place of the side whose direction it followed: its own, unless it was in a notch. */
function leadersOf(old: OldSide[]): number[] {
  const leaderOf = (side: OldSide, depth = old.length): number => {
    const followed = depth > 0 && old.find(({ id }) => id === side.followsId);
    return followed ? leaderOf(followed, depth - 1) : side.order;
  };
  return old.map((side) => leaderOf(side));
}

const withAngles = (piece: Piece, angles: (number | undefined)[]): Piece => ({
  ...piece,
  segments: piece.segments.map((side, at) => {
    const degrees = angles[at];
    return side.cornerAngle || !degrees ? side : { ...side, cornerAngle: { degrees: neat(degrees) } };
  }),
});

/** The angles of the corners within one wall. One that was typed in a notch was taken up within that notch. */
function anglesInWalls(piece: Piece, leaders: number[]): (number | undefined)[] {
  const inWall = leaders.map((leader, at) => leader === around(leaders, at, -1));
  const segments = drawnDegrees(piece).map((degrees, at) => ({
    ...piece.segments[at],
    measuredMm: undefined,
    ...(!inWall[at] && { cornerAngle: { degrees } }),
  }));
  const { sides } = solveOutline({ ...piece, segments, diagonals: [] });
  return sides.map(({ cornerDeg }, at) => (inWall[at] ? cornerDeg : undefined));
}

/** The edges of a corner notch ran beside its walls, so an angle typed at one of its three corners gives the others. */
function anglesInCorners({ segments }: Piece, leaders: number[]): (number | undefined)[] {
  const angles: (number | undefined)[] = [];
  segments.forEach((_, at) => {
    const [before, first, second, after] = [-1, 0, 1, 2].map((step) => around(leaders, at, step));
    const corners = [0, 1, 2].map((step) => around(segments, at, step));
    const typed = corners.find(({ cornerAngle }) => cornerAngle);
    if (first === before || first !== after || second !== before || !typed?.cornerAngle) return;
    const degrees = degreesOf(typed.cornerAngle);
    for (const corner of corners)
      angles[corner.order] = [corner, typed].includes(corners[1]) ? 360 - degrees : degrees;
  });
  return angles;
}

/** Every old side as an ordinary one. If any corner gives, it now takes angles to keep a notch true to its wall. */
export function asOrdinarySides(old: OldPiece, lengths: Map<string, OldLength>): Piece {
  const piece = {
    ...old,
    segments: old.segments.map(({ twinId, followsId, ...side }): Segment => ({
      ...side,
      measuredMm: lengths.get(side.id)?.mm,
    })),
    diagonals: old.diagonals.filter(({ overall }) => !overall),
    notches: [],
    stretches: [],
  };
  if (piece.diagonals.length === 0 && !old.segments.some(({ cornerAngle }) => cornerAngle)) return piece;
  const leaders = leadersOf(old.segments);
  return withAngles(withAngles(piece, anglesInWalls(piece, leaders)), anglesInCorners(piece, leaders));
}

/**
 * `ordinary`, made to solve to the old shape. A measured angle swung whole walls, and the sides of their notches
 * counted in choosing the corner that took it up.
 */
export function asItWasSolved(old: OldPiece, ordinary: Piece): Piece {
  if (!old.closed || !old.segments.some(({ cornerAngle }) => cornerAngle) || solveOutline(ordinary).freeing)
    return ordinary;
  const [spans, leaders] = [drawnSpans(ordinary), leadersOf(old.segments)];
  const [drawn, winding] = [traverseOf(spans), windingOf(spans)];
  const walls = leaders.filter((leader, at) => leader === at);
  const sidesOf = (wall: number): number[] => [...leaders.keys()].filter((at) => leaders[at] === wall);
  const facing = facingSides(spans, winding);
  const turns = walls.map((wall) => {
    const { cornerAngle } = ordinary.segments[wall];
    return cornerAngle && winding * toRadians(180 - degreesOf(cornerAngle)) - drawn.turns[wall];
  });
  const changes = shareAngles(
    {
      ...drawn,
      turns: walls.map(() => 0),
      lengths: walls.map((wall, at) => sum(drawn.lengths.slice(wall, walls[at + 1]), Number)),
    },
    { closed: true, turns, lengths: [], diagonals: [] },
    walls.map((wall) =>
      sidesOf(wall).flatMap((at) =>
        facing[at].map(({ other, weight }) => ({ other: walls.indexOf(leaders[other]), weight })),
      ),
    ),
  ).turns;
  const swings = leaders.map((leader) => sum(changes.slice(0, walls.indexOf(leader) + 1), Number));
  return withAngles(
    ordinary,
    drawn.turns.map((turn, at) => insideDegrees(turn + swings[at] - around(swings, at, -1), winding)),
  );
}
