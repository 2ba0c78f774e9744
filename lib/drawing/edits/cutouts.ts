import { advance, distance, dot, minus, type Point } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Cutout, Piece } from '@/lib/model/piece';
import { ANY_DISTANCE, ANY_LENGTH, checkLength, writeMm, type LengthRange } from '@/lib/units/length';

import { notchedOutline } from '../notches/notched-outline';
import { centreOffset, placeCutouts } from '../place-cutouts';
import type { PlacedCutout, SolvedSide } from '../shapes';
import { baseOf, inwardOf, neat, stationAt, type Reference } from '../station';
import { onSide, type PieceEdit } from './change';

export type CutoutNumbers = Partial<
  Pick<Cutout, 'alongMm' | 'setbackMm' | 'widthMm' | 'depthMm' | 'radiusMm'>
>;

const STARTING: Record<Cutout['kind'], Required<Omit<CutoutNumbers, 'alongMm'>>> = {
  sink: { widthMm: 500, depthMm: 400, radiusMm: 10, setbackMm: 90 },
  undermount: { widthMm: 500, depthMm: 400, radiusMm: 10, setbackMm: 90 },
  hob: { widthMm: 560, depthMm: 490, radiusMm: 5, setbackMm: 60 },
  hole: { widthMm: 35, depthMm: 35, radiusMm: 0, setbackMm: 60 },
};
/** A setback is negative on the far side of an arc's chord, as in one half of a circle. */
export const RANGES: Record<keyof CutoutNumbers, LengthRange> = {
  alongMm: ANY_DISTANCE,
  setbackMm: { ...ANY_DISTANCE, minMm: -ANY_DISTANCE.maxMm },
  widthMm: ANY_LENGTH,
  depthMm: ANY_LENGTH,
  radiusMm: ANY_DISTANCE,
};
const TAP_BEHIND_SINK_MM = 60;
const BETWEEN_TAPS_MM = 100;

/** The same cut-out, with its centre at a point and counted in the given way. */
export function standAt(cutout: Cutout, sides: SolvedSide[], reference: Reference, centre: Point): Cutout {
  const side = baseOf(sides, reference);
  const setbackMm = dot(minus(centre, side.from), inwardOf(side)) - centreOffset(cutout);
  return { ...cutout, ...stationAt(sides, reference, centre), setbackMm: neat(setbackMm) };
}

const backOf = ({ centre, inward, cutout }: PlacedCutout): Point =>
  advance(centre, inward, cutout.depthMm / 2);

/** Replaces a cut-out. The holes tied to it keep their place behind it, but a setback that was typed stays. */
function replace(piece: Piece, before: Cutout, after: Cutout): Piece {
  const sides = notchedOutline(piece).references;
  const [was, now] = placeCutouts([before, after], sides);
  const follow = (hole: Cutout): Cutout => {
    const offset = minus(placeCutouts([hole], sides)[0].centre, backOf(was));
    const centre = advance(
      advance(backOf(now), now.along, dot(offset, was.along)),
      now.inward,
      dot(offset, was.inward),
    );
    const countedAlike = hole.sideId === before.sideId && hole.fromEnd === before.fromEnd;
    const moved = standAt(hole, sides, countedAlike ? after : hole, centre);
    return hole.typed?.includes('setbackMm') ? { ...moved, setbackMm: hole.setbackMm } : moved;
  };
  return {
    ...piece,
    cutouts: piece.cutouts.map((each) =>
      each === before ? after : each.tiedToId === before.id ? follow(each) : each,
    ),
  };
}

const onCutout =
  (
    cutoutId: string,
    change: (placed: PlacedCutout, sides: SolvedSide[], piece: Piece) => Outcome<Cutout>,
  ): PieceEdit =>
  (piece) => {
    const cutout = piece.cutouts.find(({ id }) => id === cutoutId);
    if (!cutout) return refuse('That cut-out is no longer there.');
    const sides = notchedOutline(piece).references;
    const changed = change(placeCutouts([cutout], sides)[0], sides, piece);
    return changed.ok ? accept(replace(piece, cutout, changed.value)) : changed;
  };

function checked(cutout: Cutout, numbers: CutoutNumbers): Outcome<Cutout> {
  for (const [name, mm] of Object.entries(numbers)) {
    const inRange = checkLength(mm, RANGES[name as keyof CutoutNumbers]);
    if (!inRange.ok) return inRange;
  }
  const typed = [...new Set([...(cutout.typed ?? []), ...(Object.keys(numbers) as (keyof CutoutNumbers)[])])];
  const sized =
    cutout.sized || (typed.includes('widthMm') && (cutout.kind === 'hole' || typed.includes('depthMm')));
  const next = { ...cutout, ...numbers, typed, sized, ...('alongMm' in numbers && { unplaced: undefined }) };
  if (next.kind === 'hole') return accept({ ...next, depthMm: next.widthMm });
  const most = Math.min(next.widthMm, next.depthMm) / 2;
  return next.oval || next.radiusMm <= most
    ? accept({ ...next, radiusMm: Math.min(next.radiusMm, most) })
    : refuse(
        `A corner radius of ${writeMm(next.radiusMm)} mm does not fit: it can be between 0 and ${writeMm(most)} mm.`,
      );
}

export const addCutout = (
  kind: Cutout['kind'],
  sideId: string,
  numbers: CutoutNumbers & { alongMm: number },
): PieceEdit =>
  onSide(sideId, (piece, _, newId) => {
    const cutout = checked(
      { id: newId(), kind, sideId, alongMm: 0, fromEnd: false, sized: false, ...STARTING[kind] },
      numbers,
    );
    return cutout.ok ? accept({ ...piece, cutouts: [...piece.cutouts, cutout.value] }) : cutout;
  });

/** A circle has no front edge, so a cut-out starts in its middle. */
export const addCentredCutout = (kind: Cutout['kind'], sideId: string, size: CutoutNumbers = {}): PieceEdit =>
  onSide(sideId, (piece, side, newId) => {
    const setbackMm = kind === 'hole' ? 0 : -(size.depthMm ?? STARTING[kind].depthMm) / 2;
    return addCutout(kind, sideId, { ...size, alongMm: chordOf(side) / 2, setbackMm })(piece, newId);
  });

export const setCutout = (cutoutId: string, numbers: CutoutNumbers): PieceEdit =>
  onCutout(cutoutId, ({ cutout }) => checked(cutout, numbers));

export const confirmCutoutSize = (cutoutId: string): PieceEdit =>
  onCutout(cutoutId, ({ cutout }) => accept({ ...cutout, sized: true }));

export const guessCutoutPlace = (cutoutId: string): PieceEdit =>
  onCutout(cutoutId, ({ cutout }) => accept({ ...cutout, unplaced: true }));

export const confirmCutoutPlace = (cutoutId: string): PieceEdit =>
  onCutout(cutoutId, ({ cutout }) => accept({ ...cutout, unplaced: undefined }));

/** By dragging: to whole millimetres, and never behind the end that it counts from. */
export const moveCutout = (cutoutId: string, centre: Point): PieceEdit =>
  onCutout(cutoutId, ({ cutout }, sides) => {
    const { alongMm, setbackMm } = standAt(cutout, sides, cutout, centre);
    const place = { alongMm: Math.max(0, Math.round(alongMm)), setbackMm: Math.round(setbackMm) + 0 };
    const typed = cutout.typed?.filter((name) => !(name in place));
    return andThen(checked(cutout, place), (moved) => accept({ ...moved, typed, unplaced: true }));
  });

/** Counts from the other end of the reference side. Nothing moves. */
export const countCutoutFrom = (cutoutId: string, fromEnd: boolean): PieceEdit =>
  onCutout(cutoutId, ({ cutout, centre }, sides) =>
    accept(
      fromEnd === cutout.fromEnd
        ? cutout
        : standAt(cutout, sides, { ...cutout, datumId: undefined, fromEnd }, centre),
    ),
  );

export const untieHole = (holeId: string): PieceEdit =>
  onCutout(holeId, ({ cutout }, _, { cutouts }) => {
    const unplaced = cutout.unplaced ?? cutouts.find(({ id }) => id === cutout.tiedToId)?.unplaced;
    return accept({ ...cutout, tiedToId: undefined, unplaced });
  });

/** Behind the sink's middle. Further ones stand beside the first, on either hand in turn. */
export const addTapHole =
  (sinkId: string): PieceEdit =>
  (piece, newId) => {
    const sink = piece.cutouts.find(({ id }) => id === sinkId);
    if (!sink) return refuse('That cut-out is no longer there.');
    const setbackMm = sink.setbackMm + sink.depthMm + TAP_BEHIND_SINK_MM;
    const first = piece.cutouts.find(({ tiedToId }) => tiedToId === sinkId) ?? {
      ...sink,
      ...STARTING.hole,
      kind: 'hole',
      setbackMm,
      oval: undefined,
      typed: undefined,
      sized: false,
    };
    const sides = notchedOutline(piece).references;
    const [{ centre, along }, ...holes] = placeCutouts(
      [first, ...piece.cutouts.filter(({ kind }) => kind === 'hole')],
      sides,
    );
    const placeAt = (steps: number): Point => advance(centre, along, steps * BETWEEN_TAPS_MM);
    let steps = 0;
    while (holes.some((hole) => distance(hole.centre, placeAt(steps)) < BETWEEN_TAPS_MM - 1))
      steps = steps > 0 ? -steps : 1 - steps;
    const hole = {
      ...standAt(first, sides, first, placeAt(steps)),
      id: newId(),
      tiedToId: sinkId,
      unplaced: undefined,
      extras: undefined,
    };
    return accept({ ...piece, cutouts: [...piece.cutouts, hole] });
  };

/** A sink takes its tap hole with it. */
export const removeCutout =
  (cutoutId: string): PieceEdit =>
  (piece) =>
    accept({
      ...piece,
      cutouts: piece.cutouts.filter(({ id, tiedToId }) => id !== cutoutId && tiedToId !== cutoutId),
    });
