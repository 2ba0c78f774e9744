import { LIMITS } from '@/constants/limits';
import { endOf, startOf } from '@/lib/drawing/drawn';
import { nearlyParallel } from '@/lib/drawing/solve/traverse';
import { neat } from '@/lib/drawing/station';
import { around, best, sum } from '@/lib/geometry/loop';
import { distance, dot, towards, type Point } from '@/lib/geometry/point';
import type { Diagonal, Piece, Segment } from '@/lib/model/piece';

/** In format 1 a notch was ordinary sides. Each followed a side's direction, and the second cheek was the first's twin. */
export type OldSide = Segment & { twinId?: string; followsId?: string };

/** An `overall` diagonal was the length that a side had before it was notched. */
export type OldPiece = Omit<Piece, 'segments' | 'diagonals' | 'notches' | 'stretches'> & {
  segments: OldSide[];
  diagonals: (Diagonal & { overall?: boolean })[];
};

/** A measured length, and the sides that add up to it. */
export type Overall = Pick<Diagonal, 'measuredMm' | 'source'> & { sides: OldSide[] };

export const directionOf = (side: Segment): Point => towards(startOf(side), endOf(side));
const drawnMm = (side: Segment): number => distance(startOf(side), endOf(side));

/** The innermost first. */
export const overallsOf = ({ segments, diagonals }: OldPiece): Overall[] =>
  diagonals
    .filter(({ overall }) => overall)
    .map(({ cornerIds, measuredMm, source }) => {
      const [first, last] = cornerIds.map((id) => segments.findIndex((side) => side.id === id));
      const count = (last - first + segments.length) % segments.length;
      const sides = Array.from({ length: count }, (_, step) => around(segments, first, step)).filter((side) =>
        nearlyParallel(directionOf(side), directionOf(segments[first])),
      );
      return { measuredMm, source, sides };
    })
    .sort((a, b) => a.sides.length - b.sides.length);

/** Unless `measured`, it rests on a size that was never typed. */
export type OldLength = { mm: number; measured: boolean };

/** By side: the lengths that were typed, or that a twin or an overall length gave. The longest side under one took the rest. */
export function oldLengths({ segments }: OldPiece, overalls: Overall[]): Map<string, OldLength> {
  const lengths = new Map<string, OldLength>();
  const keep = (side: OldSide, length: OldLength = { mm: drawnMm(side), measured: false }): OldLength =>
    lengths.get(side.id) ?? (lengths.set(side.id, length) && length);
  for (const side of segments) if (side.measuredMm) keep(side, { mm: side.measuredMm, measured: true });
  for (const side of segments) {
    const twin = segments.find(({ id }) => id === side.twinId);
    if (twin) keep(side, keep(twin, lengths.get(side.id)));
  }
  for (const { measuredMm, sides } of overalls) {
    const rest = best(
      sides.filter(({ id }) => !lengths.has(id)),
      drawnMm,
    );
    if (!rest) continue;
    const sign = (side: OldSide): number => Math.sign(dot(directionOf(side), directionOf(sides[0])));
    const others = sides.filter((side) => side !== rest);
    const mm = neat(sign(rest) * (measuredMm - sum(others, (side) => sign(side) * keep(side).mm)));
    if (mm >= LIMITS.minLengthMm) keep(rest, { mm, measured: others.every((side) => keep(side).measured) });
  }
  return lengths;
}
