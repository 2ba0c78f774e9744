import { LIMITS } from '@/constants/limits';
import { around } from '@/lib/geometry/loop';
import { andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { EdgeKind, Piece, Treatment } from '@/lib/model/piece';
import { ANY_LENGTH, checkLength, type LengthRange } from '@/lib/units/length';

import { onSide, patchSide, type PieceEdit } from './change';

export const SPLASH_RANGE: LengthRange = { ...ANY_LENGTH, noun: 'a height' };
export const ALLOWANCE_RANGE: LengthRange = { noun: 'an allowance', minMm: 0, maxMm: LIMITS.maxAllowanceMm };
export const TREATMENT_RANGE: LengthRange = { ...ANY_LENGTH, noun: 'a size' };

/** `splashMm` counts only for a back splash. Its stops, joints and sockets are kept for when the side has one again. */
export const setEdge = (sideId: string, edge: EdgeKind, splashMm: number): PieceEdit =>
  onSide(sideId, (piece, side) => {
    const others = edge === side.segment.edge ? {} : { profile: undefined, dropMm: undefined };
    const finish = (backsplashHeightMm?: number): Outcome<Piece> =>
      patchSide(piece, side, { ...others, edge, backsplashHeightMm });
    return edge === 'backsplash' ? andThen(checkLength(splashMm, SPLASH_RANGE), finish) : finish();
  });

/** Positive for an overhang, negative for a fitting gap, 0 for none. */
export const setAllowance = (sideId: string, mm: number): PieceEdit =>
  onSide(sideId, (piece, side) =>
    andThen(checkLength(Math.abs(mm), ALLOWANCE_RANGE), () =>
      patchSide(piece, side, { allowanceMm: mm || undefined }),
    ),
  );

export const setTreatment = (cornerId: string, cornerTreatment: Treatment | undefined): PieceEdit =>
  onSide(cornerId, (piece, side) => {
    if (!cornerTreatment) return patchSide(piece, side, { cornerTreatment });
    const curved = side.sweep || around(piece.segments, side.segment.order, -1).curved;
    if (!side.whole && (side.cornerDeg === undefined || curved)) {
      return refuse(`A ${cornerTreatment.kind} needs a corner between two straight sides.`);
    }
    return andThen(checkLength(cornerTreatment.sizeMm, TREATMENT_RANGE), () =>
      patchSide(piece, side, { cornerTreatment }),
    );
  });
