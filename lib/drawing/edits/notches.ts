import { LIMITS, TOLERANCE } from '@/constants/limits';
import { around, best } from '@/lib/geometry/loop';
import { chordOf } from '@/lib/geometry/span';
import type { NewId, Source } from '@/lib/model/fields';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import {
  edgeCount,
  type Notch,
  type NotchSize,
  type Piece,
  type SideNotch,
  type StretchEnds,
} from '@/lib/model/piece';
import { checkLength } from '@/lib/units/length';

import { wholeOf } from '../along';
import { countedAlong, lengthByStretches, sameStretch } from '../notches/layout';
import { notchedOutline } from '../notches/notched-outline';
import type { PlacedNotch } from '../shapes';
import { solveOutline } from '../solve/solve-outline';
import { alongSide, neat } from '../station';
import { onOutline, onSide, patchSide, type PieceEdit } from './change';

export type NotchSizes = Partial<Record<NotchSize | 'farDepthMm', number>>;

export const NOTCH_SIZES: Record<Notch['kind'], readonly NotchSize[]> = {
  notch: ['alongMm', 'widthMm', 'depthMm'],
  'bump-out': ['alongMm', 'widthMm', 'depthMm'],
  corner: ['beforeMm', 'afterMm'],
};

const [STARTING_WIDTH_MM, STARTING_DEPTH_MM] = [300, 100];

export const onNotch =
  (notchId: string, edit: (piece: Piece, placed: PlacedNotch) => Outcome<Piece>): PieceEdit =>
  (piece) => {
    const placed = notchedOutline(piece).notches.find(({ notch }) => notch.id === notchId);
    return placed ? edit(piece, placed) : refuse('That notch is no longer there.');
  };

const withNotch = (piece: Piece, notch: Notch): Piece => ({
  ...piece,
  notches: piece.notches.map((each) => (each.id === notch.id ? notch : each)),
});

/** A size in range is stored even if the notch then does not fit: its side may not be measured yet. */
function withSizes(piece: Piece, notch: Notch, sizes: NotchSizes): Outcome<Piece> {
  const refusal = Object.values(sizes)
    .map((mm) => checkLength(mm))
    .find((length) => !length.ok);
  const guessed = notch.guessed.filter((size) => !(size in sizes));
  return refusal ?? accept(withNotch(piece, { ...notch, ...sizes, guessed }));
}

function added(piece: Piece, notch: Notch, sizes: NotchSizes): Outcome<Piece> {
  const notched = { ...piece, notches: [...piece.notches, notch] };
  return edgeCount(notched) > LIMITS.sidesPerPiece
    ? refuse(`A piece can have up to ${LIMITS.sidesPerPiece} sides, those of its notches included.`)
    : withSizes(notched, notch, sizes);
}

const newEdges = (count: number, newId: NewId): Notch['edges'] =>
  Array.from({ length: count }, () => ({ id: newId() }));

/** A size that is left out is a guess. The notch then starts a third of the way along the side's longest stretch. */
export const addNotch = (kind: SideNotch['kind'], sideId: string, sizes: NotchSizes = {}): PieceEdit =>
  onSide(sideId, (piece, edge, newId) => {
    if (edge.sweep || edge.notch) return refuse('Only a straight side takes a notch or a bump-out.');
    const side = wholeOf(edge);
    const stretches = notchedOutline(piece).edges.filter(({ stretch }) => stretch?.sideId === sideId);
    const free = best(stretches, chordOf) ?? edge;
    const thirdMm = Math.ceil(chordOf(free) / 30) * 10;
    const notch: Notch = {
      id: newId(),
      kind,
      sideId: side.segment.id,
      fromEnd: false,
      alongMm: Math.round(alongSide(side, free.from)) + thirdMm,
      widthMm: Math.min(STARTING_WIDTH_MM, thirdMm),
      depthMm: STARTING_DEPTH_MM,
      guessed: [...NOTCH_SIZES[kind]],
      edges: newEdges(4, newId),
    };
    return added(piece, notch, sizes);
  });

/** Takes a block out of a corner. Its angle and diagonals stay, since the sides still run to it; its radius goes. */
export const addCornerNotch = (cornerId: string, sizes: NotchSizes = {}): PieceEdit =>
  onOutline(cornerId, (piece, after, newId) => {
    const before = around(solveOutline(piece).sides, after.segment.order, -1);
    if ((after.cornerDeg ?? 180) > 180 - TOLERANCE.parallelDeg || before.sweep || after.sweep)
      return refuse('A corner notch needs an outside corner between two straight sides.');
    if (isNotchedCorner(piece, cornerId)) return refuse('This corner has a notch already.');
    const [beforeMm, afterMm] = [before, after].map((side) =>
      Math.min(STARTING_DEPTH_MM, Math.ceil(chordOf(side) / 3)),
    );
    const notch: Notch = {
      id: newId(),
      kind: 'corner',
      sideId: cornerId,
      beforeMm,
      afterMm,
      guessed: [...NOTCH_SIZES.corner],
      edges: newEdges(2, newId),
    };
    return andThen(patchSide(piece, after, { cornerTreatment: undefined }), (sharp) =>
      added(sharp, notch, sizes),
    );
  });

/** No tape reaches such a corner. */
export const isNotchedCorner = ({ notches }: Piece, cornerId: string): boolean =>
  notches.some(({ kind, sideId }) => kind === 'corner' && sideId === cornerId);

export const sizeNotch = (notchId: string, sizes: NotchSizes): PieceEdit =>
  onNotch(notchId, (piece, { notch }) => withSizes(piece, notch, sizes));

/** Makes the far cheek as deep as the near one again. */
export const evenNotch = (notchId: string): PieceEdit =>
  onNotch(notchId, (piece, { notch }) =>
    accept(notch.kind === 'corner' ? piece : withNotch(piece, { ...notch, farDepthMm: undefined })),
  );

/** Exchanges what a corner notch takes off its two sides. */
export const swapCornerNotch = (notchId: string): PieceEdit =>
  onNotch(notchId, (piece, { notch }) => {
    if (notch.kind !== 'corner') return accept(piece);
    const guessed = notch.guessed.map((size) => (size === 'afterMm' ? 'beforeMm' : 'afterMm'));
    return accept(withNotch(piece, { ...notch, beforeMm: notch.afterMm, afterMm: notch.beforeMm, guessed }));
  });

/** The same notch, counted from the side's other corner. */
export const fromOtherEnd = (notch: SideNotch, sideMm: number): SideNotch => ({
  ...notch,
  fromEnd: !notch.fromEnd,
  alongMm: neat(sideMm - notch.alongMm - notch.widthMm),
  ...(notch.farDepthMm && { depthMm: notch.farDepthMm, farDepthMm: notch.depthMm }),
});

/** Nothing moves, unless `asTyped`: then the figures stay, as they were meant from that corner. */
export const countNotchFrom = (notchId: string, fromEnd: boolean, asTyped = false): PieceEdit =>
  onNotch(notchId, (piece, { notch, side, alongMm }) => {
    if (notch.kind === 'corner' || notch.fromEnd === fromEnd) return accept(piece);
    const turned = fromOtherEnd({ ...notch, alongMm }, chordOf(side));
    if (asTyped || turned.alongMm < LIMITS.minLengthMm)
      return accept(withNotch(piece, { ...notch, fromEnd }));
    const recounted = withNotch(piece, turned);
    // With stretches, the old distance or the new one can be part of what gives the side its length.
    const [wasMm, nowMm] = [piece, recounted].map(
      (each) => side.segment.measuredMm ?? lengthByStretches(each, notch.sideId) ?? 0,
    );
    return Math.abs(nowMm - wasMm) > TOLERANCE.closingMm
      ? refuse(`Measure the whole of side ${side.letter} first, then count from its other end.`)
      : accept(recounted);
  });

export const clearStretch =
  (ends: StretchEnds): PieceEdit =>
  (piece) =>
    accept({ ...piece, stretches: piece.stretches.filter((each) => !sameStretch(each, ends)) });

/** The stretch between a notch and the corner that it counts from is that notch's distance, and is stored as such. */
export const measureStretch =
  ({ sideId, fromId, toId }: StretchEnds, mm: number, source: Source = 'manual'): PieceEdit =>
  (piece) =>
    andThen(checkLength(mm), (measuredMm) => {
      const stretch = { sideId, fromId, toId, measuredMm, source };
      const [stretches, notch] = [
        piece.stretches.filter((each) => !sameStretch(each, stretch)),
        countedAlong(piece, stretch),
      ];
      return notch
        ? withSizes({ ...piece, stretches }, notch, { alongMm: measuredMm })
        : accept({ ...piece, stretches: [...stretches, stretch] });
    });

/** The same shape with no stretches typed on these sides: what they gave becomes the side's length and its notches' distances. */
export function withoutStretches(piece: Piece, sideIds: string[]): Piece {
  const typedOn = (id: string): boolean =>
    sideIds.includes(id) && piece.stretches.some(({ sideId }) => sideId === id);
  if (!sideIds.some(typedOn)) return piece;
  const placed = notchedOutline(piece).notches.reduce(
    (result, { notch, alongMm, guessed }) =>
      notch.kind !== 'corner' && typedOn(notch.sideId)
        ? withNotch(result, { ...notch, alongMm, guessed })
        : result,
    piece,
  );
  return {
    ...placed,
    segments: piece.segments.map((each) =>
      typedOn(each.id) ? { ...each, measuredMm: each.measuredMm ?? lengthByStretches(piece, each.id) } : each,
    ),
    stretches: piece.stretches.filter(({ sideId }) => !typedOn(sideId)),
  };
}
