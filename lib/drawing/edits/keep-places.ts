import { TOLERANCE } from '@/constants/limits';
import { best } from '@/lib/geometry/loop';
import { distance, dot, minus, toRadians, type Point } from '@/lib/geometry/point';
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
  isInsideCorner,
  neat,
  sideById,
  stationAt,
  stationPoint,
  zeroOf,
  type Reference,
} from '../station';
import { standAt } from './cutouts';
import { fromOtherEnd } from './notches';

/** A seam may turn a little with a side that is joined to the next. Where the stone keeps its shape, it may not. */
const MOST_SEAM_TURN_DEG = { joined: 2, notched: 0.05 };

const near = (a: Point, b: Point): boolean => distance(a, b) <= TOLERANCE.closingMm;

const sameEnds = (a: SolvedSide, b?: SolvedSide): boolean =>
  b !== undefined && near(a.from, b.from) && near(a.to, b.to);

const facingAs = (sides: SolvedSide[], old: SolvedSide): SolvedSide[] =>
  sides.filter(
    ({ whole, outward }) => !whole && dot(outward, old.outward) > 0 && nearlyParallel(outward, old.outward),
  );

const offLineMm = (side: SolvedSide, point: Point): number =>
  Math.abs(dot(minus(point, side.from), side.outward));

const pastEndsMm = (side: SolvedSide, point: Point): number =>
  Math.max(0, -alongSide(side, point), alongSide(side, point) - chordOf(side));

/** Picks the side to measure from, given the point that a distance reached on the old one. */
type SideChoice = (sides: SolvedSide[], foot: Point, old: SolvedSide) => SolvedSide | undefined;

const sideInLine: SideChoice = (sides, foot) =>
  best(
    sides.filter((side) => offLineMm(side, foot) <= TOLERANCE.closingMm),
    (side) => -pastEndsMm(side, foot),
  );

/** Any parallel side can place a cut-out, but only one on the old line keeps its setback. */
const sideForCutout: SideChoice = (sides, foot, old) =>
  sideInLine(sides, foot, old) ?? best(sides, (side) => -offLineMm(side, foot) - pastEndsMm(side, foot));

/** A seam has to start on a side that took the place of its own: one with the corner that it snaps to, or else abreast of it. */
const sideForSeam =
  (before: SolvedSide[], after: SolvedSide[], mostTurnDeg: number): SideChoice =>
  (sides, foot, old) => {
    const replacing = sides.filter(
      (side) => !before.some((was) => !was.whole && sameEnds(side, was)) || sameEnds(side, old.whole),
    );
    const corners = after.filter(
      (corner) =>
        isInsideCorner(corner) &&
        Math.abs(alongSide(old, corner.from) - alongSide(old, foot)) <=
          TOLERANCE.seamSnapMm + TOLERANCE.touchMm,
    );
    const snaps = (side: SolvedSide): boolean =>
      corners.some((corner) => corner === side || near(corner.from, side.to));
    // Where a notch of its side has become sides, no side beside that notch can start a seam in it or at its corners.
    const wasNotch = ({ whole, segment }: SolvedSide): boolean => {
      const was = sideById(before, segment.id);
      return !whole && was?.notch !== undefined && was.whole?.segment.id === old.segment.id;
    };
    const abreast = best(replacing, (each) => -pastEndsMm(each, foot));
    const inNotch =
      abreast &&
      after.some(wasNotch) &&
      pastEndsMm(abreast, foot) > pastEndsMm(old, foot) + TOLERANCE.touchMm;
    const side = replacing.find(snaps) ?? (inNotch || corners.some(wasNotch) ? undefined : abreast);
    // From a side that slants away, such as the back of a tapered notch, it would run elsewhere.
    return side && distance(side.outward, old.outward) <= toRadians(mostTurnDeg) ? side : undefined;
  };

/** `edges` are those of the old outline, and `sides` those of the new one. */
function keptNotch(placed: PlacedNotch, edges: SolvedSide[], sides: SolvedSide[]): Notch[] {
  const { notch, side: old } = placed;
  const own = sideById(sides, notch.sideId);
  if (notch.kind === 'corner') return own ? [notch] : [];
  if (sameEnds(old, own)) return [notch];
  const mouth = placed.edges[0].from;
  const side = sideInLine(
    facingAs(sides, old).filter(({ sweep }) => !sweep),
    mouth,
    old,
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
  choose: SideChoice,
): Reference | undefined {
  const { fromEnd } = station;
  const [old, foot] = [baseOf(before, station), stationPoint(before, station)];
  const sides = after.filter(({ stretch }) => !stretch);
  const first = sides.find(({ segment, from }) => segment.id === station.sideId && near(from, old.from));
  const last = first && [first, ...(old.sweep ? sides : [])].find(({ to }) => near(to, old.to));
  const side = last ? first : choose(facingAs(sides, old), foot, old);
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
    const reference = newReference(asLeader, before, after, sideForCutout);
    if (!reference) return [];
    return [
      unchanged(cutout, reference) ??
        standAt(cutout, after, reference, placeCutouts([cutout], before)[0].centre),
    ];
  });
  const seams = piece.seams.flatMap((seam): Seam[] => {
    const reference = newReference(
      seam,
      before,
      after,
      sideForSeam(before, after, MOST_SEAM_TURN_DEG[withoutId ? 'notched' : 'joined']),
    );
    if (!reference) return [];
    return [
      unchanged(seam, reference) ?? { ...seam, ...stationAt(after, reference, stationPoint(before, seam)) },
    ];
  });
  return { ...redrawn, notches, cutouts, seams };
}
