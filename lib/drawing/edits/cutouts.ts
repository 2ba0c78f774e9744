import { advance, dot, minus, type Point } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Cutout, Piece } from '@/lib/model/piece';
import { ANY_DISTANCE, ANY_LENGTH, checkLength, writeMm, type LengthRange } from '@/lib/units/length';

import { centreOffset, placeCutouts } from '../place-cutouts';
import type { PlacedCutout, SolvedSide } from '../shapes';
import { solveOutline } from '../solve/solve-outline';
import { inwardOf, neat, sideById, stationAt, type Reference } from '../station';
import { onSide, type PieceEdit } from './change';

export type CutoutNumbers = Partial<
  Pick<Cutout, 'alongMm' | 'setbackMm' | 'widthMm' | 'depthMm' | 'radiusMm'>
>;

export const STARTING: Record<Cutout['kind'], Required<Omit<CutoutNumbers, 'alongMm'>>> = {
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

/** The same cut-out, with its centre at a point and counted in the given way. */
export function standAt(cutout: Cutout, sides: SolvedSide[], reference: Reference, centre: Point): Cutout {
  const side = sideById(sides, reference.sideId);
  const setbackMm = dot(minus(centre, side.from), inwardOf(side)) - centreOffset(cutout);
  return { ...cutout, ...stationAt(sides, reference, centre), setbackMm: neat(setbackMm) };
}

const backOf = ({ centre, inward, cutout }: PlacedCutout): Point =>
  advance(centre, inward, cutout.depthMm / 2);

/** Replaces a cut-out. The holes tied to it keep their place behind it. */
function replace(piece: Piece, before: Cutout, after: Cutout): Piece {
  const { sides } = solveOutline(piece);
  const [was, now] = placeCutouts([before, after], sides);
  const follow = (hole: Cutout): Cutout => {
    const offset = minus(placeCutouts([hole], sides)[0].centre, backOf(was));
    const centre = advance(
      advance(backOf(now), now.along, dot(offset, was.along)),
      now.inward,
      dot(offset, was.inward),
    );
    return standAt(hole, sides, after, centre);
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
    const { sides } = solveOutline(piece);
    const changed = change(placeCutouts([cutout], sides)[0], sides, piece);
    return changed.ok ? accept(replace(piece, cutout, changed.value)) : changed;
  };

function checked(cutout: Cutout, numbers: CutoutNumbers): Outcome<Cutout> {
  for (const [name, mm] of Object.entries(numbers)) {
    const inRange = checkLength(mm, RANGES[name as keyof CutoutNumbers]);
    if (!inRange.ok) return inRange;
  }
  // One size typed says nothing of the other.
  const given = (size: 'widthMm' | 'depthMm'): boolean =>
    size in numbers || cutout[size] !== STARTING[cutout.kind][size];
  const sized = cutout.sized || (given('widthMm') && (cutout.kind === 'hole' || given('depthMm')));
  const next = { ...cutout, ...numbers, sized };
  if (next.kind === 'hole') return accept({ ...next, depthMm: next.widthMm });
  const most = Math.min(next.widthMm, next.depthMm) / 2;
  return next.radiusMm <= most
    ? accept(next)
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
export const addCentredCutout = (kind: Cutout['kind'], sideId: string): PieceEdit =>
  onSide(sideId, (piece, side, newId) => {
    const setbackMm = kind === 'hole' ? 0 : -STARTING[kind].depthMm / 2;
    return addCutout(kind, sideId, { alongMm: chordOf(side) / 2, setbackMm })(piece, newId);
  });

export const setCutout = (cutoutId: string, numbers: CutoutNumbers): PieceEdit =>
  onCutout(cutoutId, ({ cutout }) => checked(cutout, numbers));

export const confirmCutoutSize = (cutoutId: string): PieceEdit =>
  onCutout(cutoutId, ({ cutout }) => accept({ ...cutout, sized: true }));

/** By dragging: to whole millimetres, and never behind the end that it counts from. */
export const moveCutout = (cutoutId: string, centre: Point): PieceEdit =>
  onCutout(cutoutId, ({ cutout }, sides) => {
    const { alongMm, setbackMm } = standAt(cutout, sides, cutout, centre);
    return checked(cutout, {
      alongMm: Math.max(0, Math.round(alongMm)),
      setbackMm: Math.round(setbackMm) + 0,
    });
  });

/** Counts from the other end of the reference side. Nothing moves. */
export const countCutoutFrom = (cutoutId: string, fromEnd: boolean): PieceEdit =>
  onCutout(cutoutId, ({ cutout, centre }, sides) =>
    accept(
      fromEnd === cutout.fromEnd
        ? cutout
        : standAt(cutout, sides, { sideId: cutout.sideId, fromEnd }, centre),
    ),
  );

export const untieHole = (holeId: string): PieceEdit =>
  onCutout(holeId, ({ cutout }) => accept({ ...cutout, tiedToId: undefined }));

export const addTapHole =
  (sinkId: string): PieceEdit =>
  (piece, newId) => {
    const sink = piece.cutouts.find(({ id }) => id === sinkId);
    if (!sink) return refuse('That cut-out is no longer there.');
    const setbackMm = sink.setbackMm + sink.depthMm + TAP_BEHIND_SINK_MM;
    const hole: Cutout = {
      ...sink,
      ...STARTING.hole,
      id: newId(),
      kind: 'hole',
      setbackMm,
      sized: false,
      tiedToId: sinkId,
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
