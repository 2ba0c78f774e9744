import { LIMITS } from '@/constants/limits';
import { distanceTo } from '@/lib/geometry/contact';
import { best } from '@/lib/geometry/loop';
import { distance, dot, type Point } from '@/lib/geometry/point';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { CornerAngle, Cutout, Piece, Segment, Station } from '@/lib/model/piece';
import { checkLength } from '@/lib/units/length';

import { drawnBetween, drawnSpans, endOf, startOf, windingOf, withSegments } from '../drawn';
import { placeCutouts } from '../parts/cutouts';
import type { SolvedSide } from '../shapes';
import { solveOutline } from '../solve/solve-outline';
import { sideById, stationAt, stationPoint } from '../station';
import { withoutBrokenTies } from './broken-ties';
import { standAt } from './cutouts';

/**
 * The sides as they are on screen, for an edit that draws the outline anew: a finger works on what it sees.
 * Refused while the measurements disagree, since the new drawing would hide that.
 */
export function sidesAsShown(piece: Piece): Outcome<Segment[]> {
  const { sides, faults } = solveOutline(piece);
  const unsettled = faults.find(({ kind }) => kind === 'gap' || kind === 'freed-corner' || kind === 'missed');
  return unsettled
    ? refuse(`Mend this first. ${unsettled.message}`)
    : accept(sides.map(({ segment, from, to }) => drawnBetween(segment, from, to)));
}

const seenFromOutside = (angle: CornerAngle): CornerAngle =>
  'degrees' in angle ? { degrees: 360 - angle.degrees } : { ...angle, reflex: !angle.reflex };

/** Gives a piece a new outline. Whatever referred to a side or corner that is gone goes too. */
export function redraw(piece: Piece, segments: Segment[]): Outcome<Piece> {
  if (segments.length > LIMITS.sidesPerPiece)
    return refuse(`A piece can have up to ${LIMITS.sidesPerPiece} sides.`);
  for (const segment of segments) {
    const length = checkLength(Math.round(distance(startOf(segment), endOf(segment)) * 1e6) / 1e6);
    if (!length.ok) return length;
  }
  const ids = new Set(segments.map(({ id }) => id));
  const cutouts = piece.cutouts.filter(({ sideId }) => ids.has(sideId));
  const drawn = withSegments(
    {
      ...piece,
      regular: undefined,
      diagonals: piece.diagonals.filter(({ cornerIds }) => cornerIds.every((id) => ids.has(id))),
      cutouts: cutouts.map((each) =>
        cutouts.some(({ id }) => id === each.tiedToId) ? each : { ...each, tiedToId: undefined },
      ),
      seams: piece.seams.filter(({ sideId }) => ids.has(sideId)),
    },
    segments,
  );
  const redrawn = withoutBrokenTies(drawn, solveOutline(piece).sides);
  if (windingOf(drawnSpans(redrawn)) === solveOutline(piece).winding) return accept(redrawn);
  // An outline that is still growing can change which side the stone is on. Its corners must not move for that.
  const turned = redrawn.segments.map((each) => ({
    ...each,
    cornerAngle: each.cornerAngle && seenFromOutside(each.cornerAngle),
  }));
  return accept({ ...redrawn, segments: turned });
}

/** As `redraw`, where sides are broken up and nothing else moves: cut-outs and seams stay where they are in the stone. */
export function redrawInPlace(piece: Piece, segments: Segment[], brokenIds: string[]): Outcome<Piece> {
  const outcome = redraw(piece, segments);
  if (!outcome.ok) return outcome;
  const before = solveOutline(piece).sides;
  const after = solveOutline(outcome.value).sides;
  const heirs = after.filter(
    ({ segment }) => brokenIds.includes(segment.id) || !piece.segments.some(({ id }) => id === segment.id),
  );

  const heirOf = (station: Station): { side: SolvedSide; foot: Point } => {
    const old = sideById(before, station.sideId);
    const foot = stationPoint(old, station);
    const parallel = heirs.filter(({ outward }) => dot(outward, old.outward) > 1 - 1e-9);
    const abreast = (side: SolvedSide): number =>
      distanceTo(side, stationPoint(side, stationAt(side, foot, false)));
    return { side: best(parallel.length ? parallel : heirs, (side) => -abreast(side)) ?? old, foot };
  };
  const restand = (cutout: Cutout): Cutout => {
    const leader = piece.cutouts.find(({ id }) => id === cutout.tiedToId) ?? cutout;
    return standAt(cutout, heirOf(leader).side, placeCutouts([cutout], before)[0].centre, leader.fromEnd);
  };
  return accept({
    ...outcome.value,
    cutouts: piece.cutouts.map((cutout) => (brokenIds.includes(cutout.sideId) ? restand(cutout) : cutout)),
    seams: piece.seams.map((seam) => {
      if (!brokenIds.includes(seam.sideId)) return seam;
      const { side, foot } = heirOf(seam);
      return { ...seam, ...stationAt(side, foot, seam.fromEnd) };
    }),
  });
}
