import { LIMITS } from '@/constants/limits';
import { around } from '@/lib/geometry/loop';
import { andThen, refuse } from '@/lib/model/outcome';
import type { EdgeKind, Treatment } from '@/lib/model/piece';
import { ANY_LENGTH, checkLength, type LengthRange } from '@/lib/units/length';

import { onSide, patchSide, type PieceEdit } from './change';

export const SPLASH_RANGE: LengthRange = { ...ANY_LENGTH, noun: 'a height' };
export const ALLOWANCE_RANGE: LengthRange = { noun: 'an allowance', minMm: 0, maxMm: LIMITS.maxAllowanceMm };
export const TREATMENT_RANGE: LengthRange = { ...ANY_LENGTH, noun: 'a size' };

/** `splashMm` counts only for a back splash. */
export const setEdge = (sideId: string, edge: EdgeKind, splashMm: number): PieceEdit =>
  onSide(sideId, (piece, side) =>
    edge === 'backsplash'
      ? andThen(checkLength(splashMm, SPLASH_RANGE), (backsplashHeightMm) =>
          patchSide(piece, side, { edge, backsplashHeightMm }),
        )
      : patchSide(piece, side, { edge, backsplashHeightMm: undefined }),
  );

/** Positive for an overhang, negative for a fitting gap, 0 for none. */
export const setAllowance = (sideId: string, mm: number): PieceEdit =>
  onSide(sideId, (piece, side) =>
    side.sweep && mm
      ? refuse('Only a straight side takes an allowance.')
      : andThen(checkLength(Math.abs(mm), ALLOWANCE_RANGE), () =>
          patchSide(piece, side, { allowanceMm: mm || undefined }),
        ),
  );

export const setTreatment = (cornerId: string, cornerTreatment: Treatment | undefined): PieceEdit =>
  onSide(cornerId, (piece, side) => {
    if (!cornerTreatment) return patchSide(piece, side, { cornerTreatment });
    if (side.cornerDeg === undefined || side.sweep || around(piece.segments, side.segment.order, -1).curved) {
      return refuse(`A ${cornerTreatment.kind} needs a corner between two straight sides.`);
    }
    return andThen(checkLength(cornerTreatment.sizeMm, TREATMENT_RANGE), () =>
      patchSide(piece, side, { cornerTreatment }),
    );
  });
