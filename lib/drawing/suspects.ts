import { TOLERANCE } from '@/constants/limits';
import { distance, dot, minus, towards } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import type { Piece } from '@/lib/model/piece';
import { checkLength, writeMm } from '@/lib/units/length';

import type { Feature } from './shapes';
import { cornersByEye } from './solve/loose-corner';
import { solveOutline } from './solve/solve-outline';
import { nearlyParallel } from './solve/traverse';
import { diagonalName, sideById } from './station';

/** A measured side or diagonal. */
type Reading = { feature: Feature; name: string; mm: number };

/** `closingMm` would close the outline in its place. `expectedMm` is what the sides alone make a diagonal. */
export type Suspect = Reading & { closingMm?: number; expectedMm?: number };

const MOST_SUSPECTS = 4;

function readingsOf(piece: Piece): Reading[] {
  const { sides } = solveOutline(piece);
  return sides.flatMap(({ letter, segment: { id, measuredMm: mm } }): Reading[] =>
    mm === undefined ? [] : [{ feature: { kind: 'side', id }, name: `side ${letter}`, mm }],
  );
}

function rereadAs(piece: Piece, { feature }: Reading, measuredMm: number): Piece {
  const reread = <T extends { id: string }>(each: T): T =>
    each.id === feature.id ? { ...each, measuredMm } : each;
  return { ...piece, segments: piece.segments.map(reread), diagonals: piece.diagonals.map(reread) };
}

/** The measurements in which a wrong number would leave this gap: those that run along it, or failing that, nearest to it. */
function gapSuspects(piece: Piece): Suspect[] {
  const { gap, sides } = solveOutline(piece);
  if (!gap || !piece.closed) return [];
  const way = towards(gap.from, gap.to);
  const pulling = readingsOf(piece).map((reading) => {
    const { from, to } = sideById(sides, reading.feature.id);
    return { reading, pull: towards(from, to) };
  });
  const parallel = pulling.filter(({ pull }) => nearlyParallel(pull, way));
  const nearest = (): typeof pulling =>
    pulling.sort((a, b) => Math.abs(dot(b.pull, way)) - Math.abs(dot(a.pull, way)));
  return (parallel.length > 0 ? parallel : nearest()).slice(0, MOST_SUSPECTS).map(({ reading, pull }) => {
    const mm = Number(writeMm(reading.mm + dot(minus(gap.to, gap.from), pull) / dot(pull, pull)));
    const closes = checkLength(mm).ok && solveOutline(rereadAs(piece, reading, mm)).closed;
    return { ...reading, closingMm: closes ? mm : undefined };
  });
}

/**
 * The numbers to check when there is a gap, a corner has moved far or a diagonal is missed. The sides are tried on
 * their own: a diagonal is suspect if it is further off than they are.
 */
export function suspectsOf(piece: Piece): Suspect[] {
  const bare = { ...piece, diagonals: [] };
  const freed = solveOutline(bare).faults.some(({ kind }) => kind.startsWith('freed-'));
  const segments = piece.segments.map((each) => ({ ...each, cornerAngle: undefined }));
  const held = freed ? { ...bare, segments } : bare;
  const { sides, gap } = solveOutline(held);
  const gapMm = gap && piece.closed ? chordOf(gap) : 0;
  const byEye = cornersByEye(held).length > 0;
  const missOf = ({ mm, expectedMm = mm }: Suspect): number => Math.abs(mm - expectedMm);
  const diagonals = piece.diagonals
    // Corners drawn by eye say nothing of what a diagonal should be.
    .filter(() => !byEye)
    .map(({ id, cornerIds, measuredMm }): Suspect => {
      const [a, b] = cornerIds.map((corner) => sideById(sides, corner));
      const name = `diagonal ${diagonalName(cornerIds, sides)}`;
      return {
        feature: { kind: 'diagonal', id },
        name,
        mm: measuredMm,
        expectedMm: distance(a.from, b.from),
      };
    })
    .filter((diagonal) => missOf(diagonal) > gapMm + TOLERANCE.diagonalMissMm)
    .sort((a, b) => missOf(b) - missOf(a));
  const sidesCleared = byEye
    ? solveOutline(piece).closed
    : diagonals.length > 0 && missOf(diagonals[0]) > 2 * gapMm;
  return [...diagonals.slice(0, MOST_SUSPECTS), ...(sidesCleared ? [] : gapSuspects(held))];
}
