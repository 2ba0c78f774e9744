import { TOLERANCE } from '@/constants/limits';
import { advance, distance, dot, minus, ORIGIN, towards, type Point } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import type { Piece } from '@/lib/model/piece';
import { checkLength, writeMm } from '@/lib/units/length';

import { drawnSpans, letterOf } from './drawn';
import type { Feature } from './shapes';
import { cornersByEye } from './solve/loose-corner';
import { knownLengths, sidesUnder } from './solve/overalls';
import { solveOutline } from './solve/solve-outline';
import { nearlyParallel } from './solve/traverse';
import { diagonalName, sideById } from './station';

/** A measured side, a diagonal, or the overall length of a notched side. */
type Reading = { feature: Feature; name: string; mm: number };

/** `closingMm` would close the outline in its place. `expectedMm` is what the sides alone make a diagonal. */
export type Suspect = Reading & { closingMm?: number; expectedMm?: number };

const MOST_SUSPECTS = 4;

function readingsOf(piece: Piece): Reading[] {
  const { sides } = solveOutline(piece);
  const overalls = piece.diagonals
    .filter(({ overall }) => overall)
    .map((overall): Reading => {
      const letters = sidesUnder(overall, piece).map(letterOf);
      const name = `the overall length from ${letters[0]} to ${letters.at(-1)}`;
      return { feature: { kind: 'diagonal', id: overall.id }, name, mm: overall.measuredMm };
    });
  const lengths = sides.flatMap(({ letter, segment: { id, measuredMm: mm } }): Reading[] =>
    mm === undefined ? [] : [{ feature: { kind: 'side', id }, name: `side ${letter}`, mm }],
  );
  return [...overalls, ...lengths];
}

function rereadAs(piece: Piece, { feature }: Reading, measuredMm: number): Piece {
  const reread = <T extends { id: string }>(each: T): T =>
    each.id === feature.id ? { ...each, measuredMm } : each;
  return { ...piece, segments: piece.segments.map(reread), diagonals: piece.diagonals.map(reread) };
}

/** How far the outline's end moves for a millimetre more. For a notch it does not: the rest of its side gives. */
function pullOf(piece: Piece, reading: Reading): Point {
  const drawn = drawnSpans(piece);
  const [before, after] = [piece, rereadAs(piece, reading, reading.mm + 1)].map(
    (each) => knownLengths(each, drawn).lengths,
  );
  return solveOutline(piece).sides.reduce(
    (pull, { from, to }, side) => advance(pull, towards(from, to), (after[side] ?? 0) - (before[side] ?? 0)),
    ORIGIN,
  );
}

/** The measurements in which a wrong number would leave this gap: those that run along it, or failing that, nearest to it. */
function gapSuspects(piece: Piece): Suspect[] {
  const { gap } = solveOutline(piece);
  if (!gap || !piece.closed) return [];
  const way = towards(gap.from, gap.to);
  const pulling = readingsOf(piece)
    .map((reading) => ({ reading, pull: pullOf(piece, reading) }))
    .filter(({ pull }) => distance(pull, ORIGIN) > 0.5);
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
  const bare = { ...piece, diagonals: piece.diagonals.filter(({ overall }) => overall) };
  const freed = solveOutline(bare).faults.some(({ kind }) => kind === 'freed-corner');
  const segments = piece.segments.map((each) => ({ ...each, cornerAngle: undefined }));
  const held = freed ? { ...bare, segments } : bare;
  const { sides, gap } = solveOutline(held);
  const gapMm = gap && piece.closed ? chordOf(gap) : 0;
  const byEye = cornersByEye(held).length > 0;
  const missOf = ({ mm, expectedMm = mm }: Suspect): number => Math.abs(mm - expectedMm);
  const diagonals = piece.diagonals
    // Corners drawn by eye say nothing of what a diagonal should be.
    .filter(({ overall }) => !overall && !byEye)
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
