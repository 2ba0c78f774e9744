import { LIMITS } from '@/constants/limits';
import { best, sum } from '@/lib/geometry/loop';
import { advance, dot, towards } from '@/lib/geometry/point';
import { chordOf, line, type Span } from '@/lib/geometry/span';
import type { Diagonal, Piece } from '@/lib/model/piece';

import { nearlyParallel } from './traverse';

type Term = { side: number; sign: number };

/** The places of the sides between an overall length's two corners. */
export function sidesUnder({ cornerIds }: Diagonal, { segments }: Piece): number[] {
  const [first, last] = cornerIds.map((id) => segments.findIndex((segment) => segment.id === id));
  const count = (last - first + segments.length) % segments.length;
  return Array.from({ length: count }, (_, step) => (first + step) % segments.length);
}

/** Those of them that run its way, or back. */
function termsOf(overall: Diagonal, piece: Piece, spans: Span[]): Term[] {
  const under = sidesUnder(overall, piece);
  const way = towards(spans[under[0]].from, spans[under[0]].to);
  return under.flatMap((side) => {
    const direction = towards(spans[side].from, spans[side].to);
    return nearlyParallel(way, direction) ? { side, sign: Math.sign(dot(way, direction)) } : [];
  });
}

/** What an overall length comes to on an outline, as a line along its side. */
export function overallSpan(overall: Diagonal, piece: Piece, spans: Span[]): Span {
  const terms = termsOf(overall, piece, spans);
  const { from, to } = spans[terms[0].side];
  return line(
    from,
    advance(
      from,
      towards(from, to),
      sum(terms, ({ side, sign }) => sign * chordOf(spans[side])),
    ),
  );
}

/** Sides in `guessed` were never measured, and only keep their drawn length. */
type Known = { lengths: (number | undefined)[]; guessed: Set<number> };

/**
 * The measured lengths, and those that a notch ties to them: what is left of a side that was measured overall, and
 * the second side of the notch itself.
 */
export function knownLengths(piece: Piece, drawn: Span[]): Known {
  const { segments } = piece;
  const lengths = segments.map(({ measuredMm }) => measuredMm);
  const guessed = new Set<number>();
  const guess = (side: number): number => {
    if (lengths[side] === undefined) guessed.add(side);
    return (lengths[side] ??= chordOf(drawn[side]));
  };
  segments.forEach(({ twinId }, side) => {
    const twin = twinId ? segments.findIndex(({ id }) => id === twinId) : -1;
    if (twin < 0) return;
    lengths[twin] ??= lengths[side];
    lengths[side] ??= guess(twin);
  });
  const runs = piece.diagonals
    .filter(({ overall }) => overall)
    .map((overall) => ({ mm: overall.measuredMm, terms: termsOf(overall, piece, drawn) }))
    .sort((a, b) => a.terms.length - b.terms.length);
  for (const { mm, terms } of runs) {
    const rest = best(
      terms.filter(({ side }) => lengths[side] === undefined),
      ({ side }) => chordOf(drawn[side]),
    );
    if (!rest) continue;
    const others = sum(terms, (term) => (term === rest ? 0 : term.sign * guess(term.side)));
    if ((mm - others) * rest.sign >= LIMITS.minLengthMm) lengths[rest.side] = (mm - others) * rest.sign;
  }
  return { lengths, guessed };
}
