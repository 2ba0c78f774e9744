import type { NewId } from '@/lib/model/fields';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Piece, Segment } from '@/lib/model/piece';

import { edgeRecord } from '../notches/edge-work';
import { notchedOutline } from '../notches/notched-outline';
import type { SolvedSide } from '../shapes';

/** Every change to a piece is one of these. A refused one returns its reason and changes nothing. */
export type PieceEdit = (piece: Piece, newId: NewId) => Outcome<Piece>;

type SideEdit = (piece: Piece, side: SolvedSide, newId: NewId) => Outcome<Piece>;

/** An edit of one side or one edge of a notch, or of the corner at which it starts. */
export const onSide =
  (sideId: string, edit: SideEdit): PieceEdit =>
  (piece, newId) => {
    const side = notchedOutline(piece).references.find(({ segment }) => segment.id === sideId);
    return side ? edit(piece, side, newId) : refuse('That side is no longer there.');
  };

/** As `onSide`, for what shapes the outline, which a notch's edges are no part of. */
export const onOutline = (sideId: string, edit: SideEdit): PieceEdit =>
  onSide(sideId, (piece, side, newId) =>
    side.whole
      ? refuse(`${side.letter} belongs to a notch. Make the notch into ordinary sides first.`)
      : edit(piece, side, newId),
  );

export function patchSide(
  piece: Piece,
  { segment, whole, notch }: SolvedSide,
  patch: Partial<Segment>,
): Outcome<Piece> {
  if (!whole)
    return accept({
      ...piece,
      segments: piece.segments.map((each) => (each.id === segment.id ? { ...each, ...patch } : each)),
    });
  const record = edgeRecord({ ...segment, ...patch }, whole.segment, notch);
  const notches = piece.notches.map((each) => ({
    ...each,
    edges: each.edges.map((edge) => (edge.id === segment.id ? record : edge)),
  }));
  return accept({ ...piece, notches });
}

export const composeEdits =
  (...edits: PieceEdit[]): PieceEdit =>
  (piece, newId) =>
    edits.reduce<Outcome<Piece>>(
      (outcome, edit) => (outcome.ok ? edit(outcome.value, newId) : outcome),
      accept(piece),
    );

export const UNMEASURED = { measuredMm: undefined, source: 'manual' } as const;
export const ANGLE_UNMEASURED = { cornerAngle: undefined, cornerConfirmedDeg: undefined } as const;
export const ANGLE_REDRAWN = { ...ANGLE_UNMEASURED, cornerDrawnDeg: undefined } as const;
export const ARC_UNSHAPED = {
  radiusMm: undefined,
  major: undefined,
  riseMm: undefined,
  sweepDeg: undefined,
} as const;
export const STRAIGHT = { ...ARC_UNSHAPED, curved: false, bulge: undefined } as const;
