import { LIMITS, TOLERANCE } from '@/constants/limits';
import { distance, toRadians } from '@/lib/geometry/point';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import { edgeCount, type CornerAngle, type Piece, type Segment, type Station } from '@/lib/model/piece';
import { checkLength } from '@/lib/units/length';

import { isMisreading, wordFinding } from '../checks/findings';
import {
  drawnBetween,
  drawnDegrees,
  drawnSpans,
  endOf,
  isSquare,
  startOf,
  windingOf,
  withSegments,
} from '../drawn';
import { notchedOutline } from '../notches/notched-outline';
import { isSketched } from '../solve/loose-corner';
import { depthBehind, isRunFront } from '../solve/run-depths';
import { solveOutline } from '../solve/solve-outline';
import { traverseOf } from '../solve/traverse';
import { neat, stationAt, stationPoint } from '../station';

/**
 * The sides as they are on screen, for an edit that draws the outline anew: a finger works on what it sees.
 * Refused while the measurements disagree, since the new drawing would hide that.
 */
export function sidesAsShown(piece: Piece): Outcome<Segment[]> {
  const { sides, faults, closed, looseCorner, winding } = solveOutline(piece);
  const unsettled = [...faults, ...notchedOutline(piece).faults].find(isMisreading);
  if (unsettled) return refuse(`Mend this first. ${wordFinding(unsettled)}`);
  if (closed && windingOf(sides) !== winding)
    return refuse('Mend this first. The measurements turn the outline inside out.');
  // A corner that the measurements have fixed is no guess, and one that they have only moved was still not sketched.
  const [known, drawn] = [closed && looseCorner === undefined, drawnDegrees(piece)];
  return accept(
    sides.map(({ segment, from, to, cornerDeg = 0 }, at) => ({
      ...drawnBetween(segment, from, to),
      ...(known && !isSquare(cornerDeg) && { cornerConfirmedDeg: cornerDeg }),
      ...(!isSquare(cornerDeg) &&
        !isSketched(piece, at, toRadians(180 - drawn[at])) && { cornerDrawnDeg: drawn[at] }),
    })),
  );
}

const seenFromOutside = (angle: CornerAngle): CornerAngle =>
  'degrees' in angle ? { degrees: 360 - angle.degrees } : { ...angle, reflex: !angle.reflex };

type Changes = {
  /** Whether the distance between two corners is as it was. */
  stillTrue?: (cornerIds: string[]) => boolean;
  /** A corner that is gone, though the side that started there is not. */
  lostCornerId?: string;
};

/** Drops whatever on `drawn` refers to a side, a corner or a notch that `piece` had and it has not. */
function withoutDangling(
  piece: Piece,
  drawn: Piece,
  { stillTrue = () => true, lostCornerId }: Changes,
): Piece {
  const ids = new Set<string | undefined>([undefined, ...drawn.segments.map(({ id }) => id)]);
  const notches = piece.notches.filter(
    ({ kind, sideId }) => ids.has(sideId) && !(kind === 'corner' && sideId === lostCornerId),
  );
  for (const notch of notches) for (const { id } of [notch, ...notch.edges]) ids.add(id);
  const remain = (...wanted: (string | undefined)[]): boolean => wanted.every((id) => ids.has(id));
  const holds = ({ cornerIds }: { cornerIds: string[] }): boolean =>
    remain(...cornerIds) && stillTrue(cornerIds);
  const { references } = notchedOutline(piece);
  const kept = <S extends Station>(stations: S[]): S[] =>
    stations
      .filter(({ sideId, lastSideId }) => remain(sideId, lastSideId))
      .map((each) =>
        remain(each.datumId)
          ? each
          : {
              ...each,
              ...stationAt(references, { ...each, datumId: undefined }, stationPoint(references, each)),
            },
      );
  const cutouts = kept(piece.cutouts);
  return {
    ...drawn,
    diagonals: piece.diagonals.filter(holds),
    checkMeasure: piece.checkMeasure && holds(piece.checkMeasure) ? piece.checkMeasure : undefined,
    notches,
    stretches: piece.stretches.filter(({ sideId, fromId, toId }) => remain(sideId, fromId, toId)),
    cutouts: cutouts.map((each) =>
      cutouts.some(({ id }) => id === each.tiedToId) ? each : { ...each, tiedToId: undefined },
    ),
    seams: kept(piece.seams),
  };
}

/** A run's depth is kept for as long as the drawing has that run, at that depth. */
function withTrueDepths(piece: Piece): Piece {
  const spans = drawnSpans(piece);
  const segments = piece.segments.map((segment, side) => {
    if (!segment.runDepthMm) return segment;
    const [walk, winding] = [traverseOf(spans), windingOf(spans)];
    const missMm = Math.abs(depthBehind(walk, side, winding) - segment.runDepthMm);
    const holds = piece.closed && isRunFront(walk, side, winding) && missMm <= TOLERANCE.diagonalMissMm;
    return holds ? segment : { ...segment, runDepthMm: undefined };
  });
  return { ...piece, segments };
}

/** Gives a piece a new outline. */
export function redraw(piece: Piece, segments: Segment[], changes: Changes = {}): Outcome<Piece> {
  for (const segment of segments) {
    const length = checkLength(neat(distance(startOf(segment), endOf(segment))));
    if (!length.ok) return length;
  }
  const drawn = withSegments({ ...piece, regular: undefined, confirmedGap: undefined }, segments);
  const redrawn = withoutDangling(piece, withTrueDepths(drawn), changes);
  if (edgeCount(redrawn) > LIMITS.sidesPerPiece)
    return refuse(`A piece can have up to ${LIMITS.sidesPerPiece} sides.`);
  if (windingOf(drawnSpans(redrawn)) === solveOutline(piece).winding) return accept(redrawn);
  // An outline that is still growing can change which side the stone is on. Its corners must not move for that.
  const turned = redrawn.segments.map((each) => ({
    ...each,
    cornerAngle: each.cornerAngle && seenFromOutside(each.cornerAngle),
    cornerDrawnDeg: each.cornerDrawnDeg && 360 - each.cornerDrawnDeg,
  }));
  return accept({ ...redrawn, segments: turned });
}
