import { TOLERANCE } from '@/constants/limits';
import { bearing, toDegrees, wrapAngle } from '@/lib/geometry/point';
import { chordOf, type Span } from '@/lib/geometry/span';
import type { Diagonal, Piece, Segment } from '@/lib/model/piece';

import { drawnSpans } from '../drawn';
import type { SolvedSide } from '../shapes';
import { overallSpan } from '../solve/overalls';

const agrees = (span: Span, mm: number): boolean =>
  Math.abs(chordOf(span) - mm) <= TOLERANCE.closingMm + TOLERANCE.touchMm;

/** What ties a notch to its side, where a new drawing no longer bears it out, must not pull that drawing back. */
export function withoutBrokenTies(piece: Piece, before: SolvedSide[]): Piece {
  const spans = drawnSpans(piece);
  const orderOf = (id: string | undefined): number =>
    piece.segments.findIndex((segment) => segment.id === id);
  const swingOf = (order: number): number => {
    const was = before.find(({ segment }) => segment.id === piece.segments[order].id);
    return was ? bearing(spans[order].from, spans[order].to) - bearing(was.from, was.to) : 0;
  };
  const holds = (diagonal: Diagonal): boolean =>
    (piece.closed || orderOf(diagonal.cornerIds[0]) < orderOf(diagonal.cornerIds[1])) &&
    agrees(overallSpan(diagonal, piece, spans), diagonal.measuredMm);
  const untied = (side: Segment): Segment => {
    const [twin, leader] = [side.twinId, side.followsId].map(orderOf);
    const even = twin >= 0 && agrees(spans[side.order], chordOf(spans[twin]));
    const follows =
      leader >= 0 &&
      Math.abs(toDegrees(wrapAngle(swingOf(side.order) - swingOf(leader)))) <= TOLERANCE.squareDeg;
    return {
      ...side,
      twinId: even ? side.twinId : undefined,
      followsId: follows ? side.followsId : undefined,
    };
  };
  return {
    ...piece,
    diagonals: piece.diagonals.filter((diagonal) => !diagonal.overall || holds(diagonal)),
    segments: piece.segments.map(untied),
  };
}
