import { TOLERANCE } from '@/constants/limits';
import { distanceTo } from '@/lib/geometry/contact';
import { around, best } from '@/lib/geometry/loop';
import { distance, dot, minus } from '@/lib/geometry/point';
import { accept, andThen, type Outcome } from '@/lib/model/outcome';
import type { Cutout, Piece, Segment, Station } from '@/lib/model/piece';

import { placeCutouts } from '../place-cutouts';
import type { SolvedSide } from '../shapes';
import { solveOutline } from '../solve/solve-outline';
import { sideById, stationAt, stationPoint, zeroOf, type Reference } from '../station';
import { standAt } from './cutouts';
import { redraw } from './redraw';

/**
 * As `redraw`, where sides are broken up and nothing else moves. Cut-outs and seams stay where they are in the stone,
 * and go on counting from the corner that they were measured from.
 */
export const breakSides = (piece: Piece, segments: Segment[], brokenIds: string[]): Outcome<Piece> =>
  andThen(redraw(piece, segments), (redrawn) => {
    const [before, after] = [piece, redrawn].map((each) => solveOutline(each).sides);
    const fresh = after.filter(({ segment }) => !sideById(before, segment.id));

    /** A seam has to start on its side. A cut-out keeps to the line that its setback was taken from. */
    function newSideOf(station: Station, keepsLine: boolean): SolvedSide {
      const [old, foot] = [sideById(before, station.sideId), stationPoint(before, station)];
      const own = sideById(after, station.sideId);
      if (!brokenIds.includes(station.sideId)) return own;
      const along = ({ segment }: SolvedSide): Station =>
        stationAt(after, { sideId: segment.id, fromEnd: station.fromEnd }, foot);
      const parallel = [own, ...fresh].filter(({ outward }) => dot(outward, old.outward) > 1 - 1e-9);
      const inLine = parallel.filter(
        (side) =>
          Math.abs(dot(minus(side.from, foot), old.outward)) <= TOLERANCE.closingMm &&
          along(side).alongMm >= 0,
      );
      const candidates = [keepsLine ? inLine : [], parallel, [own, ...fresh]].find(
        ({ length }) => length > 0,
      );
      return best(candidates ?? [], (side) => -distanceTo(side, stationPoint(after, along(side)))) ?? own;
    }

    function referenceOf(station: Station, keepsLine: boolean): Reference {
      const { fromEnd } = station;
      const old = sideById(before, station.sideId);
      const plain = { sideId: newSideOf(station, keepsLine).segment.id, fromEnd };
      const neighbour = around(before, old.segment.order, fromEnd ? 1 : -1);
      const met = piece.closed || neighbour.segment.order === old.segment.order + (fromEnd ? 1 : -1);
      const parted = distance(zeroOf(after, plain), zeroOf(before, station)) > TOLERANCE.closingMm;
      const datumId = station.datumId ?? (met && !old.sweep ? neighbour.segment.id : undefined);
      return parted ? { ...plain, datumId } : plain;
    }

    const isBroken = ({ sideId, datumId = sideId }: Station): boolean =>
      brokenIds.includes(sideId) || brokenIds.includes(datumId);
    const placedAgain = (cutout: Cutout): Cutout => {
      const leader = piece.cutouts.find(({ id }) => id === cutout.tiedToId) ?? cutout;
      return standAt(cutout, after, referenceOf(leader, true), placeCutouts([cutout], before)[0].centre);
    };
    return accept({
      ...redrawn,
      cutouts: piece.cutouts.map((cutout) => (isBroken(cutout) ? placedAgain(cutout) : cutout)),
      seams: piece.seams.map((seam) =>
        isBroken(seam)
          ? { ...seam, ...stationAt(after, referenceOf(seam, false), stationPoint(before, seam)) }
          : seam,
      ),
    });
  });
