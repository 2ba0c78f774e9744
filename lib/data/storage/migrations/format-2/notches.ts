import { TOLERANCE } from '@/constants/limits';
import { drawnBetween, drawnDegrees, endOf, startOf, withSegments } from '@/lib/drawing/drawn';
import { sidesAsShown } from '@/lib/drawing/edits/redraw';
import { edgeRecord } from '@/lib/drawing/notches/edge-work';
import { notchedOutline } from '@/lib/drawing/notches/notched-outline';
import { solveOutline } from '@/lib/drawing/solve/solve-outline';
import { neat } from '@/lib/drawing/station';
import { around, sum } from '@/lib/geometry/loop';
import { advance, distance, minus, ORIGIN, plus, towards, type Point } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import type { Notch, NotchSize, Piece, Segment, Station, Stretch } from '@/lib/model/piece';

import {
  oldLengths,
  overallsOf,
  type OldLength,
  type OldPiece,
  type OldSide,
  type Overall,
} from './old-lengths';
import { asItWasSolved, asOrdinarySides } from './old-sides';
import { parallel, wallsOf, type Wall } from './old-walls';

/** What an old side came to, and the angle at which it started. */
type Result = (side: OldSide) => OldLength & { degrees: number };

/** A wall's notches in the drawn direction, each as its four old sides. */
const notchesIn = ({ sides }: Wall): OldSide[][] =>
  Array.from({ length: (sides.length - 1) / 4 }, (_, notch) => sides.slice(4 * notch + 1, 4 * notch + 5));

const notchId = ([first]: OldSide[]): string => `${first.id}:notch`;

/** The old sides whose lengths add up to a wall's. */
const lengthwise = ({ sides, corner = [] }: Wall, next: Wall): OldSide[] => [
  ...corner.slice(0, 1),
  ...sides.filter((_, at) => at % 2 === 0),
  ...(next.corner?.slice(1) ?? []),
];

/** The lengths that were typed from one corner or notch of a wall to another. One with neither end named is the wall's own. */
function stretchesOf(wall: Wall, next: Wall, typed: Overall[]): Stretch[] {
  const [line, notches] = [lengthwise(wall, next), notchesIn(wall)];
  const stretches = wall.sides.filter((_, at) => at % 4 === 0);
  const [notchesBefore, notchesAfter] = [
    [wall.corner, ...notches],
    [...notches, next.corner],
  ];
  return typed.flatMap(({ sides, measuredMm, source }) => {
    const [first, last] = [sides[0], sides[sides.length - 1]];
    const [from, to] = [notchesBefore[stretches.indexOf(first)], notchesAfter[stretches.indexOf(last)]];
    if (!(from || first === line[0]) || !(to || last === line.at(-1))) return [];
    return {
      sideId: wall.sides[0].id,
      fromId: from && notchId(from),
      toId: to && notchId(to),
      measuredMm,
      source,
    };
  });
}

const guessedOf = (sizes: Partial<Record<NotchSize, OldSide>>, resultOf: Result): NotchSize[] =>
  Object.entries(sizes).flatMap(([size, side]) => (resultOf(side).measured ? [] : (size as NotchSize)));

/** A stretch from a notch to a corner becomes that notch's distance, and is taken out of `stretches`. */
function sideNotch(
  edges: OldSide[],
  line: OldSide[],
  side: OldSide,
  stretches: Set<Stretch>,
  resultOf: Result,
): Notch {
  const [id, [cheek, back]] = [notchId(edges), edges];
  const toCorner =
    [...stretches].find(({ fromId, toId }) => toId === id && !fromId) ??
    [...stretches].find(({ fromId, toId }) => fromId === id && !toId);
  if (toCorner) stretches.delete(toCorner);
  const notch: Notch = {
    id,
    kind: resultOf(cheek).degrees > 180 ? 'bump-out' : 'notch',
    sideId: side.id,
    fromEnd: toCorner?.fromId === id,
    alongMm:
      toCorner?.measuredMm ?? neat(sum(line.slice(0, line.indexOf(back)), (each) => resultOf(each).mm)),
    widthMm: resultOf(back).mm,
    depthMm: resultOf(cheek).mm,
    guessed: [
      ...(toCorner ? [] : ['alongMm' as const]),
      ...guessedOf({ widthMm: back, depthMm: cheek }, resultOf),
    ],
    edges: [],
  };
  return { ...notch, edges: edges.map((edge, at) => edgeRecord(edge, side, at < 3 ? notch : undefined)) };
}

function cornerNotch([first, second]: OldSide[], before: OldSide, after: OldSide, resultOf: Result): Notch {
  const notch: Notch = {
    id: notchId([first]),
    kind: 'corner',
    sideId: after.id,
    beforeMm: resultOf(second).mm,
    afterMm: resultOf(first).mm,
    guessed: guessedOf({ beforeMm: second, afterMm: first }, resultOf),
    edges: [],
  };
  return { ...notch, edges: [edgeRecord(first, after, notch), edgeRecord(second, before, notch)] };
}

/** The same figures from the same point, along the whole wall where they ran along one of its stretches. */
function onWalls<S extends Station>(station: S, { segments }: OldPiece, walls: Wall[]): S {
  const wallAt = (id?: string): number =>
    walls.findIndex(({ sides }) => sides.some((side, at) => at % 4 === 0 && side.id === id));
  const wholeId = (id?: string): string | undefined => walls[wallAt(id)]?.sides[0].id ?? id;
  const [at, step] = [wallAt(station.sideId), station.fromEnd ? 1 : -1];
  if (at < 0) return { ...station, datumId: wholeId(station.datumId) };
  const beside = around(
    segments,
    segments.findIndex(({ id }) => id === station.sideId),
    step,
  );
  const datumId = wholeId(station.datumId ?? beside.id);
  const atCorner = datumId === around(walls, at, step).sides[0].id;
  return { ...station, sideId: walls[at].sides[0].id, datumId: atCorner ? undefined : datumId };
}

/** Draws each wall from corner to corner, along the old sides as they are given. The first old side keeps its start. */
function drawnAlong(piece: Piece, walls: Wall[], sides: Segment[]): Piece {
  const offCorner = (edges?: OldSide[]): Point =>
    edges ? minus(endOf(sides[edges[0].order]), startOf(sides[edges[0].order])) : ORIGIN;
  const starts = walls.map(({ sides: [first], corner }) =>
    minus(startOf(sides[first.order]), offCorner(corner)),
  );
  const ends = [...starts.slice(1), piece.closed ? starts[0] : endOf(sides[sides.length - 1])];
  const [notch] = piece.notches;
  const typedOff = walls[0].corner && notch.kind === 'corner' ? notch.afterMm : 0;
  const shift = advance(offCorner(walls[0].corner), towards(starts[0], ends[0]), -typedOff);
  const segments = piece.segments.map((side, at) => {
    const { cornerConfirmedDeg, cornerDrawnDeg } = sides[walls[at].sides[0].order];
    return {
      ...drawnBetween(side, plus(starts[at], shift), plus(ends[at], shift)),
      cornerConfirmedDeg,
      cornerDrawnDeg,
    };
  });
  return withSegments(piece, segments);
}

/** A notch becomes a record on its side, and its overall length that side's. */
export function withNotchRecords(old: OldPiece): Piece {
  const overalls = overallsOf(old);
  if (overalls.length === 0 && !old.segments.some(({ followsId, twinId }) => followsId || twinId))
    return { ...old, notches: [], stretches: [] };
  const lengths = oldLengths(old, overalls);
  const ordinary = asOrdinarySides(old, lengths);
  const [degrees, oldShape] = [drawnDegrees(ordinary), asItWasSolved(old, ordinary)];
  const resultOf: Result = ({ id, order }) => {
    const { mm, measured } = lengths.get(id) ?? {
      mm: chordOf(solveOutline(oldShape).sides[order]),
      measured: false,
    };
    return { mm: neat(mm), measured, degrees: degrees[order] };
  };

  const walls = wallsOf(old, (side) => resultOf(side).mm);
  const onAnyWall = (typed: Overall[]): Stretch[] =>
    walls.flatMap((wall, at) => stretchesOf(wall, around(walls, at, 1), typed));
  // An overall length that runs over several new sides cannot be stored, so what followed from it is.
  const followed = overalls.flatMap((overall) => (onAnyWall([overall]).length > 0 ? [] : overall.sides));
  const single = old.segments.flatMap((side): Overall[] => {
    const inOverall = overalls.some(({ sides }) => sides.includes(side)) && !followed.includes(side);
    const measuredMm = side.measuredMm ?? (!inOverall && lengths.get(side.id)?.measured && resultOf(side).mm);
    return measuredMm ? [{ sides: [side], measuredMm, source: side.source }] : [];
  });
  const typed = onAnyWall([...overalls, ...single]);
  const stretches = new Set(typed.filter(({ fromId, toId }) => fromId || toId));

  const segments = walls.map(({ sides: [{ id, order }] }): Segment => {
    const length = typed.find(({ sideId, fromId, toId }) => sideId === id && !fromId && !toId);
    return {
      ...ordinary.segments[order],
      measuredMm: length?.measuredMm,
      source: length?.source ?? 'manual',
    };
  });
  const notches = walls.flatMap((wall, at) => [
    ...(wall.corner
      ? [cornerNotch(wall.corner, around(walls, at, -1).sides[0], wall.sides[0], resultOf)]
      : []),
    ...notchesIn(wall).map((edges) =>
      sideNotch(edges, lengthwise(wall, around(walls, at, 1)), wall.sides[0], stretches, resultOf),
    ),
  ]);
  const cutouts = old.cutouts.map((cutout) => onWalls(cutout, old, walls));
  const seams = old.seams.map((seam) => onWalls(seam, old, walls));
  const records = { ...ordinary, segments, notches, stretches: [...stretches], cutouts, seams };
  const piece = drawnAlong(records, walls, ordinary.segments);

  // Where the measurements leave a choice, it can fall otherwise without the notches. Then the old shape is drawn in.
  const shown = sidesAsShown(oldShape);
  const { edges } = notchedOutline(piece);
  const moved = (side: Segment): boolean =>
    !edges.some(({ from }) => distance(from, startOf(side)) <= TOLERANCE.touchMm);
  const square =
    (sides: Segment[]) =>
    ({ corner }: Wall, at: number): boolean =>
      !corner ||
      [0, 1].every((edge) =>
        parallel(sides[corner[edge].order], sides[around(walls, at, -edge).sides[0].order]),
      );
  return shown.ok && shown.value.some(moved) && walls.every(square(shown.value))
    ? drawnAlong(records, walls, shown.value)
    : piece;
}
