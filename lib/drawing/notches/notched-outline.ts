import { LIMITS, TOLERANCE } from '@/constants/limits';
import { around } from '@/lib/geometry/loop';
import { advance, bearing, leftOf, midpoint, times, towards, type Point } from '@/lib/geometry/point';
import { chordOf, pointAt } from '@/lib/geometry/span';
import type { CornerNotch, Notch, NotchEdge, NotchSize, Piece } from '@/lib/model/piece';

import type { Finding } from '../checks/findings';
import { insideDegrees, plainSegment } from '../drawn';
import type { Feature } from '../feature';
import type { NotchedOutline, PlacedNotch, SolvedOutline, SolvedSide } from '../shapes';
import { solveOutline } from '../solve/solve-outline';
import { neat } from '../station';
import { edgeWork } from './edge-work';
import { countedAlong, layOut, sameStretch, type NotchPlace } from './layout';

const NOTCH_NAMES: Record<Notch['kind'], string> = {
  notch: 'Notch',
  'bump-out': 'Bump-out',
  corner: 'Corner notch',
};

const LEAST_STRETCH_MM = LIMITS.minLengthMm - 1e-6;

function nameOf({ notches }: Piece, notch: Notch): string {
  const alike = notches.filter(({ kind }) => kind === notch.kind);
  return NOTCH_NAMES[notch.kind] + (alike.length > 1 ? ` ${alike.indexOf(notch) + 1}` : '');
}

/** Its letter and its corner are filled in once its neighbours are known. */
function edgeOf(
  whole: SolvedSide,
  own: NotchEdge,
  from: Point,
  to: Point,
  winding: number,
  notch?: Notch,
): SolvedSide {
  const { pieceId, order } = whole.segment;
  const work = edgeWork(own, whole.segment, notch);
  const segment = {
    ...plainSegment(own.id, from, to),
    pieceId,
    order,
    ...work,
    cornerTreatment: own.cornerTreatment,
  };
  const outward = times(leftOf(towards(from, to)), -winding);
  return { ...whole, from, to, segment, outward, whole, notch };
}

/** The edges of a notch, from its corners. Each is as long as the size named for it, or depends on that size. */
const notchEdges = (
  notch: Notch,
  wholes: SolvedSide[],
  corners: Point[],
  sizes: NotchSize[],
  winding: number,
): SolvedSide[] =>
  sizes.map((size, at) => {
    const edge = edgeOf(wholes[at], notch.edges[at], corners[at], corners[at + 1], winding, notch);
    edge.fixed = !notch.guessed.includes(size);
    if (edge.fixed) edge.segment.measuredMm = neat(chordOf(edge));
    return edge;
  });

function placeInSide(
  piece: Piece,
  side: SolvedSide,
  { notch, startMm, located }: NotchPlace,
  winding: number,
): PlacedNotch {
  const { fromEnd, widthMm, depthMm, farDepthMm = depthMm } = notch;
  const [a, d] = [startMm, startMm + widthMm].map((mm) =>
    advance(side.from, towards(side.from, side.to), mm),
  );
  const away = times(side.outward, notch.kind === 'bump-out' ? 1 : -1);
  const [firstMm, secondMm] = fromEnd ? [farDepthMm, depthMm] : [depthMm, farDepthMm];
  const corners = [a, advance(a, away, firstMm), advance(d, away, secondMm), d];
  return {
    notch,
    name: nameOf(piece, notch),
    side,
    edges: notchEdges(notch, [side, side, side], corners, ['depthMm', 'widthMm', 'depthMm'], winding),
    alongMm: neat(fromEnd ? chordOf(side) - startMm - widthMm : startMm),
    guessed: notch.guessed.filter((size) => size !== 'alongMm' || !located),
  };
}

/** Its first edge runs beside the side that starts at the corner, and its second beside the one that ends there. */
function placeInCorner(
  piece: Piece,
  before: SolvedSide,
  side: SolvedSide,
  notch: CornerNotch,
  winding: number,
): PlacedNotch {
  const a = advance(before.to, towards(before.to, before.from), notch.beforeMm);
  const beyond = [a, before.to].map((point) => advance(point, towards(side.from, side.to), notch.afterMm));
  const edges = notchEdges(notch, [side, before], [a, ...beyond], ['afterMm', 'beforeMm'], winding);
  return { notch, name: nameOf(piece, notch), side, edges, alongMm: 0, guessed: notch.guessed };
}

export const notchLandmark = ({
  name,
  notch,
  edges,
}: PlacedNotch): { name: string; at: Point; feature: Feature } => ({
  name,
  at: midpoint(edges[0].from, edges[1].to),
  feature: { kind: 'notch', id: notch.id },
});

/** The part of a side that a notch takes up. */
type Reach = { placed: PlacedNotch; fromMm: number; toMm: number };

/** Those that reach a corner that is not theirs, or an earlier notch. */
function misfits(side: SolvedSide, reaches: Reach[]): Finding[] {
  const sideMm = chordOf(side);
  let last: Reach | undefined;
  return reaches.flatMap((reach): Finding[] => {
    const { placed, fromMm, toMm } = reach;
    const spare = (placed.notch.kind === 'corner' ? Math.max : Math.min)(fromMm, sideMm - toMm);
    if (spare < LEAST_STRETCH_MM)
      return [
        { kind: 'notch-off-side', ...notchLandmark(placed), mm: sideMm - spare, side: side.letter, sideMm },
      ];
    if (last && fromMm - last.toMm < LEAST_STRETCH_MM)
      return [{ kind: 'notches-touch', ...notchLandmark(placed), other: last.placed.name }];
    last = reach;
    return [];
  });
}

/** What is left of a side between two of its notches. Where one is absent, the stretch runs to the corner. */
function stretchOf(
  piece: Piece,
  side: SolvedSide,
  winding: number,
  after?: PlacedNotch,
  before?: PlacedNotch,
): SolvedSide {
  const { id, cornerTreatment, cornerAngle } = side.segment;
  const own = after?.notch.edges[3] ?? { id, cornerTreatment };
  const from =
    after?.notch.kind === 'corner'
      ? advance(side.from, towards(side.from, side.to), after.notch.afterMm)
      : after?.edges[2].to;
  const edge = edgeOf(side, own, from ?? side.from, before?.edges[0].from ?? side.to, winding);
  const stretch = { sideId: id, fromId: after?.notch.id, toId: before?.notch.id };
  const typed = piece.stretches.find((each) => sameStretch(each, stretch));
  const counted = countedAlong(piece, stretch);
  const alongMm = counted?.guessed.includes('alongMm') ? undefined : counted?.alongMm;
  Object.assign(
    edge.segment,
    { measuredMm: typed?.measuredMm ?? alongMm },
    typed && { source: typed.source },
    !after && { cornerAngle },
  );
  return { ...edge, stretch, fixed: side.fixed || edge.segment.measuredMm !== undefined };
}

function cutNotches(piece: Piece, { sides, winding }: SolvedOutline): NotchedOutline {
  const inCorners = sides.map((side, index) => {
    const notch = piece.notches.find(({ kind, sideId }) => kind === 'corner' && sideId === side.segment.id);
    return notch?.kind === 'corner'
      ? { ...notch, placed: placeInCorner(piece, around(sides, index, -1), side, notch, winding) }
      : undefined;
  });
  const faults: Finding[] = [];
  const alongSides = sides.map((side, index) => {
    const [first, last, sideMm] = [inCorners[index], around(inCorners, index, 1), chordOf(side)];
    const { places, misses } = layOut(piece, side.segment.id, sideMm);
    const reaches: Reach[] = [
      ...(first ? [{ placed: first.placed, fromMm: 0, toMm: first.afterMm }] : []),
      ...places.map((place) => ({
        placed: placeInSide(piece, side, place, winding),
        fromMm: place.startMm,
        toMm: place.startMm + place.notch.widthMm,
      })),
      ...(last ? [{ placed: last.placed, fromMm: sideMm - last.beforeMm, toMm: sideMm }] : []),
    ];
    const place = {
      name: side.letter,
      at: pointAt(side, 0.5),
      feature: { kind: 'side', id: side.segment.id },
    } as const;
    for (const { stretch, overMm } of misses)
      if (neat(Math.abs(overMm)) > TOLERANCE.stretchMissMm)
        faults.push({
          kind: 'missed-stretch',
          ...place,
          entered: stretch.measuredMm,
          found: stretch.measuredMm + overMm,
        });
    faults.push(...misfits(side, reaches));
    return reaches.map(({ placed }) => placed);
  });

  const fits = ({ notch }: PlacedNotch): boolean => !faults.some(({ feature }) => feature?.id === notch.id);
  const edges = sides.flatMap((side, index) => {
    const notches = alongSides[index].filter(fits);
    if (notches.length === 0) return [{ ...side }];
    const run: SolvedSide[] = [];
    let after = notches[0] === inCorners[index]?.placed ? notches.shift() : undefined;
    for (const placed of notches) {
      run.push(stretchOf(piece, side, winding, after, placed), ...placed.edges);
      after = placed;
    }
    if (after !== around(inCorners, index, 1)?.placed) run.push(stretchOf(piece, side, winding, after));
    run.forEach((edge, at) => (edge.letter = side.letter + (at || '')));
    return run;
  });
  edges.forEach((edge, index) => {
    const before = around(edges, index, -1);
    if (!edge.notch && !before.notch) return;
    edge.cornerDeg = insideDegrees(bearing(edge.from, edge.to) - bearing(before.from, before.to), winding);
    edge.cornerName = `${before.letter}/${edge.letter}`;
  });

  const notches = [...new Set(alongSides.flat())];
  const added = edges.filter(({ whole, segment }) => whole && whole.segment.id !== segment.id);
  const leftOut = notches.flatMap((placed) => (fits(placed) ? [] : placed.edges));
  return { edges, notches, references: [...sides, ...added, ...leftOut], faults };
}

const remembered = new WeakMap<Piece, NotchedOutline>();

/** The solved outline with its notches cut in. One that does not fit its side is left out, and is a fault. */
export function notchedOutline(piece: Piece): NotchedOutline {
  const outline = solveOutline(piece);
  const notched =
    remembered.get(piece) ??
    (piece.notches.length > 0
      ? cutNotches(piece, outline)
      : { edges: outline.sides, notches: [], references: outline.sides, faults: [] });
  remembered.set(piece, notched);
  return notched;
}
