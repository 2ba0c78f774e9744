import type { NewId } from '@/lib/model/fields';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Piece, Segment } from '@/lib/model/piece';

import type { SolvedSide } from '../shapes';
import { solveOutline } from '../solve/solve-outline';

/** Every change to a piece is one of these. A refused one returns its reason and changes nothing. */
export type PieceEdit = (piece: Piece, newId: NewId) => Outcome<Piece>;

type SideEdit = (piece: Piece, side: SolvedSide, newId: NewId) => Outcome<Piece>;

/** An edit of one side, or of the corner at which it starts. */
export const onSide =
  (sideId: string, edit: SideEdit): PieceEdit =>
  (piece, newId) => {
    const side = solveOutline(piece).sides.find(({ segment }) => segment.id === sideId);
    return side ? edit(piece, side, newId) : refuse('That side is no longer there.');
  };

export const patchSide = (piece: Piece, { segment }: SolvedSide, patch: Partial<Segment>): Outcome<Piece> =>
  accept({
    ...piece,
    segments: piece.segments.map((each) => (each.id === segment.id ? { ...each, ...patch } : each)),
  });

export const composeEdits =
  (...edits: PieceEdit[]): PieceEdit =>
  (piece, newId) =>
    edits.reduce<Outcome<Piece>>(
      (outcome, edit) => (outcome.ok ? edit(outcome.value, newId) : outcome),
      accept(piece),
    );

export const UNMEASURED = { measuredMm: undefined, twinId: undefined, source: 'manual' } as const;
export const ANGLE_UNMEASURED = { cornerAngle: undefined, cornerConfirmedDeg: undefined } as const;
export const ARC_UNSHAPED = {
  radiusMm: undefined,
  major: undefined,
  riseMm: undefined,
  sweepDeg: undefined,
} as const;
export const STRAIGHT = { ...ARC_UNSHAPED, curved: false, bulge: undefined } as const;
