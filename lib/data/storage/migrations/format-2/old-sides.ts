import { degreesOf } from '@/lib/drawing/drawn';
import { solveOutline } from '@/lib/drawing/solve/solve-outline';
import { neat } from '@/lib/drawing/station';
import { around } from '@/lib/geometry/loop';
import type { Piece, Segment } from '@/lib/model/piece';

import type { OldLength, OldPiece, OldSide } from './old-lengths';

/** By the place of each corner of a notch: the angle that it kept in format 1, where the entries tell. */
function notchAngles(old: OldSide[], piece: Piece): Map<number, number> {
  const wallOf = (side: OldSide, depth = old.length): string => {
    const followed = depth > 0 && old.find(({ id }) => id === side.followsId);
    return followed ? wallOf(followed, depth - 1) : side.id;
  };
  const walls = old.map((side) => wallOf(side));
  const inSide = (at: number): boolean =>
    old[at].followsId !== undefined && walls[at] === around(walls, at, -1);
  // An angle typed in a notch was taken up within it.
  const segments = piece.segments.map((side, at) => ({
    ...side,
    measuredMm: undefined,
    cornerAngle: inSide(at) ? side.cornerAngle : undefined,
  }));
  const { sides } = solveOutline({ ...piece, segments, diagonals: [] });
  const angles = new Map([...old.keys()].filter(inSide).map((at) => [at, sides[at].cornerDeg ?? 0]));

  // The edges of a corner notch ran beside its walls, so one angle gives all three.
  old.forEach((_, at) => {
    const [before, first, second, after] = [-1, 0, 1, 2].map((step) => around(walls, at, step));
    if (first === before || first !== after || second !== before) return;
    const corners = [0, 1, 2].map((step) => around(old, at, step));
    const seen = (degrees: number, corner: OldSide): number =>
      corner === corners[1] ? 360 - degrees : degrees;
    const typed = corners.find(({ cornerAngle }) => cornerAngle);
    if (typed?.cornerAngle)
      for (const corner of corners)
        angles.set(corner.order, seen(seen(degreesOf(typed.cornerAngle), typed), corner));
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
  const angles = notchAngles(old.segments, piece);
  const segments = piece.segments.map((side, at) => {
    const degrees = angles.get(at);
    return side.cornerAngle || !degrees ? side : { ...side, cornerAngle: { degrees: neat(degrees) } };
  });
  return { ...piece, segments };
}
