import type { CutEdge, FinishedPiece } from '@/lib/drawing/shapes';
import { signedArea, sum } from '@/lib/geometry/loop';
import { lengthOf } from '@/lib/geometry/span';
import { writeMm } from '@/lib/units/length';

import { DRAWN_KINDS, type DrawnKind } from './kinds';

export const ARC_STEPS = 64;
/** Far below any measurement, and far above the binary noise that could tip an exact half downwards. */
const NOISE = 1e-6;

/** One thing that counts, in thousandths of the kind's unit. Its label is written only when it is asked for. */
type Term = { thousandths: number; label: () => string };

function edgeName({ outline }: FinishedPiece, { origin }: CutEdge): string {
  if (origin.kind !== 'side') return origin.kind;
  return outline.sides.find(({ segment }) => segment.id === origin.id)?.letter ?? 'side';
}

const edgesWhere =
  (counts: (edge: CutEdge) => boolean) =>
  (finished: FinishedPiece): Term[] =>
    finished.parts
      .flatMap(({ edges }) => edges.filter(counts))
      .map((edge) => ({
        thousandths: lengthOf(edge),
        label: () => `${edgeName(finished, edge)} ${writeMm(lengthOf(edge))}`,
      }));

const cutoutsWhere =
  (round: boolean) =>
  ({ cutouts }: FinishedPiece): Term[] =>
    cutouts
      .filter(({ cutout }) => (cutout.kind === 'hole') === round)
      .map(({ name }) => ({ thousandths: 1000, label: () => name }));

const TERMS: Record<DrawnKind, (finished: FinishedPiece) => Term[]> = {
  area: ({ parts }) =>
    parts.map(({ edges, box }) => ({
      thousandths: Math.abs(signedArea(edges, ARC_STEPS)) / 1000,
      label: () => `${writeMm(box.maxX - box.minX)} × ${writeMm(box.maxY - box.minY)} overall`,
    })),
  straight: edgesWhere(({ sweep, finish }) => !sweep && (finish === 'plain' || finish === 'polished')),
  mitre45: edgesWhere(({ finish }) => finish === 'mitre45'),
  curved: edgesWhere(({ sweep }) => Boolean(sweep)),
  polished: edgesWhere(({ finish }) => finish === 'polished'),
  backsplash: ({ splashes }) =>
    splashes.map(({ side, edge, heightMm }) => ({
      thousandths: (lengthOf(edge) * heightMm) / 1000,
      label: () => `${side.letter} ${writeMm(lengthOf(edge))} × ${writeMm(heightMm)}`,
    })),
  cutout: cutoutsWhere(false),
  hole: cutoutsWhere(true),
  splashEdge: () => [],
  undermount: () => [],
  socket: () => [],
};

/** A piece at fault adds nothing: its figures would be wrong. */
const termsOf = (finished: FinishedPiece, kind: DrawnKind): Term[] =>
  finished.faults.length > 0 ? [] : TERMS[kind](finished);

// An edit makes one new finished piece; the others are summed from here.
const tallies = new WeakMap<FinishedPiece, Map<DrawnKind, number>>();

function tally(finished: FinishedPiece, kind: DrawnKind): number {
  const known =
    tallies.get(finished) ??
    new Map(DRAWN_KINDS.map((each) => [each, sum(termsOf(finished, each), (term) => term.thousandths)]));
  tallies.set(finished, known);
  return known.get(kind) ?? 0;
}

/** Summed over the pieces, then rounded half up to three decimals. */
export function drawnQuantity(pieces: readonly FinishedPiece[], kind: DrawnKind): string {
  const thousandths = sum(pieces, (finished) => tally(finished, kind));
  return (Math.round(thousandths + NOISE) / 1000).toFixed(3);
}

export type QuantitySource = { pieceId: string; name: string; quantity: string; terms: string };

/** Where a quantity comes from, piece by piece. */
export const sourcesOf = (pieces: readonly FinishedPiece[], kind: DrawnKind): QuantitySource[] =>
  pieces
    .filter((finished) => tally(finished, kind) > 0)
    .map((finished) => ({
      pieceId: finished.piece.id,
      name: finished.piece.name,
      quantity: drawnQuantity([finished], kind),
      terms: termsOf(finished, kind)
        .map(({ label }) => label())
        .join(' + '),
    }));
