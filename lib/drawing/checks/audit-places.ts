import { TOLERANCE } from '@/constants/limits';
import { boxOf, heightOf, middleOf, widthOf } from '@/lib/geometry/box';
import { distanceTo } from '@/lib/geometry/contact';
import { around } from '@/lib/geometry/loop';
import { cross, distance, dot, minus, toRadians, towards, type Point } from '@/lib/geometry/point';
import { chordOf, line, moveSpan, type Span } from '@/lib/geometry/span';
import type { CornerNotch, Cutout, Piece, Seam, SideNotch, Station, Stretch } from '@/lib/model/piece';

import type { Feature } from '../feature';
import type { CutEdge, NotchedOutline, PlacedCutout, PlacedSeam, SolvedOutline, SolvedSide } from '../shapes';
import { misses } from './audit';
import type { Finding } from './findings';

// The audit of what is placed along a side. Like that of the outline, it uses none of the code that did the placing.

type Result = {
  piece: Piece;
  outline: SolvedOutline;
  notched: NotchedOutline;
  edges: CutEdge[];
  cutouts: PlacedCutout[];
  seams: PlacedSeam[];
};

type Size = [figure: string, entered: number, found: number, tolerance?: number];

/** Stands for what the result lacks, so that every size of it is missed. */
const LACKING = line({ x: NaN, y: NaN }, { x: NaN, y: NaN });

const spanOf = (sides: SolvedSide[], id: string): Span =>
  sides.find(({ segment }) => segment.id === id) ?? LACKING;

/** Reads a point as a tape would: x along the side from where the distance counts, and y into the stone. */
function tapeFrom(
  { outline, notched }: Result,
  { sideId, lastSideId, datumId, fromEnd }: Omit<Station, 'alongMm'>,
): (point: Point) => Point {
  const [{ from }, { to }] = [sideId, lastSideId ?? sideId].map((id) => spanOf(notched.references, id));
  const way = towards(from, to);
  const local = (point: Point): Point => ({
    x: dot(way, minus(point, from)),
    y: outline.winding * cross(way, minus(point, from)),
  });
  let zero = fromEnd ? distance(from, to) : 0;
  if (datumId) {
    const datum = moveSpan(spanOf(notched.references, datumId), local);
    const [corner, run] = [fromEnd ? datum.from : datum.to, towards(datum.from, datum.to)];
    const crosses = Math.abs(run.y) > Math.sin(toRadians(TOLERANCE.parallelDeg));
    zero = corner.x - (crosses ? (corner.y * run.x) / run.y : 0);
  }
  return (point) => {
    const { x, y } = local(point);
    return { x: fromEnd ? zero - x : x - zero, y };
  };
}

function sideNotchSizes(result: Result, notch: SideNotch): Size[] {
  const [first, , second] = notch.edges.map(({ id }) => spanOf(result.notched.edges, id));
  const corners = [first.from, first.to, second.from, second.to].map(tapeFrom(result, notch));
  const [near, nearBack, farBack, far] = notch.fromEnd ? corners.reverse() : corners;
  const inward = notch.kind === 'notch' ? 1 : -1;
  // Typed stretches overrule a distance that is only a guess.
  const alongMm = notch.guessed.includes('alongMm') ? near.x : notch.alongMm;
  return [
    ['distance', alongMm, near.x],
    ['distance', alongMm, nearBack.x],
    ['width', notch.widthMm, far.x - near.x],
    ['width', notch.widthMm, farBack.x - nearBack.x],
    ['depth', notch.depthMm, inward * nearBack.y],
    ['far depth', notch.farDepthMm ?? notch.depthMm, inward * farBack.y],
  ];
}

/** It may run past notches that were made after it was typed. */
function stretchSizes(
  { piece, outline, notched }: Result,
  { sideId, fromId, toId, measuredMm }: Stretch,
): Size[] {
  const side = spanOf(outline.sides, sideId);
  const [after, before] = [fromId, toId].map((id) => piece.notches.find((notch) => notch.id === id));
  const from = after ? spanOf(notched.edges, after.edges[3]?.id ?? sideId).from : side.from;
  const to = before ? spanOf(notched.edges, before.edges[0].id).from : side.to;
  return [['length', measuredMm, distance(from, to), TOLERANCE.stretchMissMm]];
}

function cornerNotchSizes({ outline, notched }: Result, notch: CornerNotch): Size[] {
  const corner = spanOf(outline.sides, notch.sideId).from;
  const [first, second] = notch.edges.map(({ id }) => spanOf(notched.edges, id));
  return [
    ['first length', notch.beforeMm, distance(corner, first.from)],
    ['first length', notch.beforeMm, chordOf(second)],
    ['second length', notch.afterMm, distance(corner, second.to)],
    ['second length', notch.afterMm, chordOf(first)],
  ];
}

function cutoutSizes(result: Result, cutout: Cutout, loop: Span[] = [LACKING]): Size[] {
  const tape = tapeFrom(result, cutout);
  const hand = result.outline.winding * (cutout.fromEnd ? -1 : 1);
  const box = boxOf(
    loop.map(({ from, to, sweep }) => ({ from: tape(from), to: tape(to), sweep: hand * sweep })),
  );
  return [
    ['distance', cutout.alongMm, middleOf(box).x],
    ['setback', cutout.setbackMm, cutout.kind === 'hole' ? middleOf(box).y : box.minY],
    ['width', cutout.widthMm, widthOf(box)],
    ['depth', cutout.depthMm, heightOf(box)],
  ];
}

/** A snapped seam is typed near an inside corner as measured, and runs through an end of a finished side that meets there. */
function seamSizes(result: Result, seam: Seam): Size[] {
  const tape = tapeFrom(result, seam);
  const placed = result.seams.find((each) => each.seam.id === seam.id);
  const { from, to } = moveSpan(placed ?? LACKING, tape);
  const square: Size = ['far end', from.x, to.x];
  const sides = result.notched.edges;
  const isSnappedTo = (side: SolvedSide, index: number): boolean => {
    if (!placed || misses(seam.alongMm, tape(side.from).x, TOLERANCE.seamSnapMm + TOLERANCE.touchMm))
      return false;
    const before = around(sides, index, -1);
    const inside =
      result.outline.winding * cross(minus(before.to, before.from), minus(side.to, side.from)) < 0;
    return (
      inside &&
      result.edges.some(
        (edge) =>
          [before, side].some(({ segment }) => segment.id === edge.origin.id) &&
          Math.min(distanceTo(placed, edge.from), distanceTo(placed, edge.to)) <= TOLERANCE.auditMm,
      )
    );
  };
  return sides.some(isSnappedTo) ? [square] : [['distance', seam.alongMm, from.x], square];
}

/** The notches, stretches, cut-outs and seams that a result with no other fault misses. */
export function auditPlaces(result: Result): Finding[] {
  const { piece, cutouts } = result;
  const held = (name: string, feature: Feature, sizes: Size[]): Finding[] => {
    const size = sizes.find(([, entered, found, tolerance]) =>
      misses(entered, found, tolerance ?? TOLERANCE.auditMm),
    );
    return size
      ? [{ kind: 'missed-size', name, figure: size[0], entered: size[1], found: size[2], feature }]
      : [];
  };
  return [
    ...piece.notches.flatMap((notch) =>
      held(
        'a notch',
        { kind: 'notch', id: notch.id },
        notch.kind === 'corner' ? cornerNotchSizes(result, notch) : sideNotchSizes(result, notch),
      ),
    ),
    ...piece.stretches.flatMap((stretch) =>
      held('a stretch', { kind: 'side', id: stretch.sideId }, stretchSizes(result, stretch)),
    ),
    ...piece.cutouts.flatMap((cutout) => {
      const placed = cutouts.find((each) => each.cutout.id === cutout.id);
      return held('a cut-out', { kind: 'cutout', id: cutout.id }, cutoutSizes(result, cutout, placed?.loop));
    }),
    ...piece.seams.flatMap((seam) => held('a seam', { kind: 'seam', id: seam.id }, seamSizes(result, seam))),
  ];
}
