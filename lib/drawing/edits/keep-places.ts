import { TOLERANCE } from '@/constants/limits';
import { best } from '@/lib/geometry/loop';
import { distance, dot, minus, type Point } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import type { Cutout, Notch, Piece, Seam, Station } from '@/lib/model/piece';

import { edgeRecord } from '../notches/edge-work';
import { notchedOutline } from '../notches/notched-outline';
import { placeCutouts } from '../place-cutouts';
import type { PlacedNotch, SolvedSide } from '../shapes';
import { solveOutline } from '../solve/solve-outline';
import { nearlyParallel } from '../solve/traverse';
import {
  alongSide,
  baseOf,
  neat,
  sideById,
  stationAt,
  stationPoint,
  zeroOf,
  type Reference,
} from '../station';
import { standAt } from './cutouts';
import { fromOtherEnd } from './notches';

const near = (a: Point, b: Point): boolean => distance(a, b) <= TOLERANCE.closingMm;

/**
 * Of the sides that face the way `old` did, the nearest to a point on its line. With `inLine`, those on that line come
 * first, so that a setback holds. Otherwise those abreast of the point do, since a seam has to start on its side.
 */
const sideAt = (
  sides: SolvedSide[],
  old: SolvedSide,
  point: Point,
  inLine: boolean,
): SolvedSide | undefined =>
  best(
    sides.filter(({ outward }) => dot(outward, old.outward) > 0 && nearlyParallel(outward, old.outward)),
    (side) => {
      const offMm = Math.abs(dot(minus(point, side.from), side.outward));
      const beyondMm = Math.max(0, -alongSide(side, point), alongSide(side, point) - chordOf(side));
      return (
        -Math.hypot(offMm, beyondMm) -
        ((inLine ? offMm > TOLERANCE.closingMm : beyondMm > TOLERANCE.touchMm) ? 1e6 : 0)
      );
    },
  );

/** `edges` are those of the old outline, and `sides` those of the new one. */
function keptNotch(placed: PlacedNotch, edges: SolvedSide[], sides: SolvedSide[]): Notch[] {
  const { notch, side: old } = placed;
  const own = sideById(sides, notch.sideId);
  if (notch.kind === 'corner') return own ? [notch] : [];
  if (own && near(own.from, old.from) && near(own.to, old.to)) return [notch];
  const mouth = placed.edges[0].from;
  const side = sideAt(
    sides.filter(({ sweep }) => !sweep),
    old,
    mouth,
    true,
  );
  if (!side) return [];

  const startMm = alongSide(side, mouth);
  const moved: typeof notch = {
    ...notch,
    sideId: side.segment.id,
    alongMm: neat(notch.fromEnd ? chordOf(side) - startMm - notch.widthMm : startMm),
    edges: notch.edges.map((record) => {
      const edge = sideById(edges, record.id);
      return edge ? edgeRecord(edge.segment, side.segment, edge.notch) : record;
    }),
  };
  const [counted, other] = notch.fromEnd ? (['to', 'from'] as const) : (['from', 'to'] as const);
  if (near(side[counted], old[counted])) return [{ ...moved, alongMm: notch.alongMm }];
  // A corner that a split made has not been measured, so the notch counts from the old corner beyond it.
  const shortened = chordOf(side) < chordOf(old) && near(side[other], old[other]);
  const recounted = shortened ? fromOtherEnd(moved, chordOf(side)) : moved;
  return [
    old.fixed ? recounted : { ...recounted, guessed: [...new Set([...notch.guessed, 'alongMm' as const])] },
  ];
}

/** How a station is counted on the new outline: along the side that it now lies by, from the same point if that is a corner. */
function newReference(
  station: Station,
  before: SolvedSide[],
  after: SolvedSide[],
  inLine: boolean,
): Reference | undefined {
  const { fromEnd } = station;
  const [old, foot] = [baseOf(before, station), stationPoint(before, station)];
  const sides = after.filter(({ stretch }) => !stretch);
  const first = sides.find(({ segment, from }) => segment.id === station.sideId && near(from, old.from));
  const last = first && [first, ...(old.sweep ? sides : [])].find(({ to }) => near(to, old.to));
  const side = last
    ? first
    : sideAt(
        sides.filter(({ notch }) => !notch),
        old,
        foot,
        inLine,
      );
  if (!side) return undefined;

  const plain = {
    sideId: side.segment.id,
    lastSideId: last === first ? undefined : last?.segment.id,
    fromEnd,
  };
  const zero = zeroOf(before, station);
  const meeting = [...before, ...sides].filter(
    (each) => !each.stretch && each.segment.id !== plain.sideId && near(fromEnd ? each.from : each.to, zero),
  );
  const datumIds = [undefined, station.datumId, ...meeting.map(({ segment }) => segment.id)];
  const same = datumIds
    .filter((id) => !id || sideById(after, id))
    .map((datumId) => ({ ...plain, datumId }))
    .find(
      (reference) =>
        Math.abs(stationAt(after, reference, foot).alongMm - station.alongMm) <= TOLERANCE.closingMm,
    );
  return same ?? (stationAt(after, plain, foot).alongMm < 0 ? { ...plain, fromEnd: !fromEnd } : plain);
}

/**
 * For an edit that breaks up or joins sides. Gives `redrawn` the notches, cut-outs and seams of `piece`, each where it
 * was in the stone. What no side is left to place is dropped, and so is the notch `withoutId`.
 */
export function keepPlaces(piece: Piece, redrawn: Piece, withoutId?: string): Piece {
  const { references: before, notches: placed } = notchedOutline(piece);
  const notches = piece.notches.flatMap((notch) => {
    const each = placed.find((other) => other.notch === notch && notch.id !== withoutId);
    return each ? keptNotch(each, before, solveOutline(redrawn).sides) : [];
  });
  const after = notchedOutline({ ...redrawn, notches }).references;

  /** Figures that still hold are not worked out anew, so that they stay as typed. */
  function unchanged<S extends Station>(station: S, reference: Reference): S | undefined {
    const same = { ...station, datumId: undefined, ...reference };
    return near(stationPoint(after, same), stationPoint(before, station)) ? same : undefined;
  }
  const cutouts = piece.cutouts.flatMap((cutout): Cutout[] => {
    const leader = piece.cutouts.find(({ id }) => id === cutout.tiedToId) ?? cutout;
    const asLeader = stationAt(before, cutout, stationPoint(before, leader));
    const reference = newReference(asLeader, before, after, true);
    if (!reference) return [];
    return [
      unchanged(cutout, reference) ??
        standAt(cutout, after, reference, placeCutouts([cutout], before)[0].centre),
    ];
  });
  const seams = piece.seams.flatMap((seam): Seam[] => {
    const reference = newReference(seam, before, after, false);
    if (!reference) return [];
    return [
      unchanged(seam, reference) ?? { ...seam, ...stationAt(after, reference, stationPoint(before, seam)) },
    ];
  });
  return { ...redrawn, notches, cutouts, seams };
}
