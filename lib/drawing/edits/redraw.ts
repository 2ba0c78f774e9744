import { LIMITS, TOLERANCE } from '@/constants/limits';
import { bearing, distance, toDegrees, wrapAngle } from '@/lib/geometry/point';
import { chordOf, type Span } from '@/lib/geometry/span';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { CornerAngle, Diagonal, Piece, Segment, Station } from '@/lib/model/piece';
import { checkLength } from '@/lib/units/length';

import { isMisreading, wordFinding } from '../checks/findings';
import { drawnBetween, drawnSpans, endOf, isSquare, startOf, windingOf, withSegments } from '../drawn';
import type { SolvedSide } from '../shapes';
import { overallSpan } from '../solve/overalls';
import { solveOutline } from '../solve/solve-outline';
import { stationAt, stationPoint } from '../station';

/**
 * The sides as they are on screen, for an edit that draws the outline anew: a finger works on what it sees.
 * Refused while the measurements disagree, since the new drawing would hide that.
 */
export function sidesAsShown(piece: Piece): Outcome<Segment[]> {
  const { sides, faults, closed, looseCorner } = solveOutline(piece);
  const unsettled = faults.find(isMisreading);
  if (unsettled) return refuse(`Mend this first. ${wordFinding(unsettled)}`);
  // A corner that the measurements have fixed is not taken for one drawn by eye.
  const known = closed && looseCorner === undefined;
  return accept(
    sides.map(({ segment, from, to, cornerDeg = 0 }) => ({
      ...drawnBetween(segment, from, to),
      ...(known && !isSquare(cornerDeg) && { cornerConfirmedDeg: cornerDeg }),
    })),
  );
}

const agrees = (span: Span, mm: number): boolean =>
  Math.abs(chordOf(span) - mm) <= TOLERANCE.closingMm + TOLERANCE.touchMm;

/** What ties a notch to its side, where a new drawing no longer bears it out, must not pull that drawing back. */
function withoutBrokenTies(piece: Piece, before: SolvedSide[]): Piece {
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

const seenFromOutside = (angle: CornerAngle): CornerAngle =>
  'degrees' in angle ? { degrees: 360 - angle.degrees } : { ...angle, reflex: !angle.reflex };

/** Gives a piece a new outline. Whatever referred to a side or corner that is gone goes too. */
export function redraw(piece: Piece, segments: Segment[], stillTrue = (_: string[]) => true): Outcome<Piece> {
  if (segments.length > LIMITS.sidesPerPiece)
    return refuse(`A piece can have up to ${LIMITS.sidesPerPiece} sides.`);
  for (const segment of segments) {
    const length = checkLength(Math.round(distance(startOf(segment), endOf(segment)) * 1e6) / 1e6);
    if (!length.ok) return length;
  }
  const ids = new Set(segments.map(({ id }) => id));
  const { sides, winding } = solveOutline(piece);
  const kept = <S extends Station>(stations: S[]): S[] =>
    stations
      .filter(({ sideId }) => ids.has(sideId))
      .map((each) =>
        !each.datumId || ids.has(each.datumId)
          ? each
          : { ...each, ...stationAt(sides, { ...each, datumId: undefined }, stationPoint(sides, each)) },
      );
  const holds = ({ cornerIds }: Diagonal): boolean =>
    cornerIds.every((id) => ids.has(id)) && stillTrue(cornerIds);
  const cutouts = kept(piece.cutouts);
  const drawn = withSegments(
    {
      ...piece,
      regular: undefined,
      diagonals: piece.diagonals.filter(holds),
      cutouts: cutouts.map((each) =>
        cutouts.some(({ id }) => id === each.tiedToId) ? each : { ...each, tiedToId: undefined },
      ),
      seams: kept(piece.seams),
    },
    segments,
  );
  const redrawn = withoutBrokenTies(drawn, sides);
  if (windingOf(drawnSpans(redrawn)) === winding) return accept(redrawn);
  // An outline that is still growing can change which side the stone is on. Its corners must not move for that.
  const turned = redrawn.segments.map((each) => ({
    ...each,
    cornerAngle: each.cornerAngle && seenFromOutside(each.cornerAngle),
  }));
  return accept({ ...redrawn, segments: turned });
}
