import { LIMITS, TOLERANCE } from '@/constants/limits';
import { around } from '@/lib/geometry/loop';
import { toDegrees } from '@/lib/geometry/point';
import { chordOf, radiusOf, sweepForRise } from '@/lib/geometry/span';
import { andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Piece, Segment } from '@/lib/model/piece';
import { checkLength, type LengthRange } from '@/lib/units/length';

import type { SolvedSide } from '../shapes';
import { ARC_UNSHAPED, onOutline, patchSide, STRAIGHT, type PieceEdit } from './change';
import { solveOutline } from '../solve/solve-outline';

export const STARTING_SWEEP_DEG = 60;

export const RISE_RANGE: LengthRange = {
  noun: 'a rise',
  minMm: LIMITS.minLengthMm,
  maxMm: LIMITS.maxLengthMm,
};

export const radiusRange = (side: SolvedSide): LengthRange => ({
  noun: 'a radius of at least half the chord,',
  minMm: Math.ceil((chordOf(side) - TOLERANCE.chordSlackMm) * 5 + 1e-6) / 10,
  maxMm: LIMITS.maxRadiusMm,
});

export const outwardBulge = (piece: Piece): 'left' | 'right' =>
  solveOutline(piece).winding === 1 ? 'right' : 'left';

/** Radii and chamfers belong to straight sides, so they go when a side is curved. */
function curve(piece: Piece, side: SolvedSide, shape: Partial<Segment>): Outcome<Piece> {
  const next = around(piece.segments, side.segment.order, 1);
  if (
    piece.notches.some(
      ({ kind, sideId }) => sideId === side.segment.id || (kind === 'corner' && sideId === next.id),
    )
  )
    return refuse(
      `Side ${side.letter} has a notch. Remove it, or make it into ordinary sides, before curving the side.`,
    );
  const segments = piece.segments.map((each) =>
    each === next ? { ...each, cornerTreatment: undefined } : each,
  );
  return patchSide({ ...piece, segments }, side, {
    ...ARC_UNSHAPED,
    curved: true,
    bulge: side.segment.bulge ?? outwardBulge(piece),
    cornerTreatment: undefined,
    ...shape,
  });
}

export const curveSide = (sideId: string): PieceEdit =>
  onOutline(sideId, (piece, side) => {
    // No deeper than a bowed front, so that a long side does not swallow the drawing.
    const sweepDeg = Math.min(STARTING_SWEEP_DEG, Math.round(toDegrees(sweepForRise(chordOf(side), 150))));
    return side.sweep ? patchSide(piece, side, {}) : curve(piece, side, { sweepDeg });
  });

export const straightenSide = (sideId: string): PieceEdit =>
  onOutline(sideId, (piece, side) => patchSide(piece, side, STRAIGHT));

export const isMajor = ({ sweep, segment }: SolvedSide): boolean =>
  segment.major ?? Math.abs(sweep) > Math.PI + 1e-9;

export const setRadius = (sideId: string, mm: number): PieceEdit =>
  onOutline(sideId, (piece, side) =>
    andThen(checkLength(mm, radiusRange(side)), (radiusMm) =>
      curve(piece, side, { radiusMm, major: isMajor(side) }),
    ),
  );

export const confirmCurve = (sideId: string): PieceEdit =>
  onOutline(sideId, (piece, side) => curve(piece, side, { radiusMm: radiusOf(side), major: isMajor(side) }));

export const setRise = (sideId: string, mm: number): PieceEdit =>
  onOutline(sideId, (piece, side) =>
    andThen(checkLength(mm, RISE_RANGE), (riseMm) => curve(piece, side, { riseMm })),
  );

export const setBulge = (sideId: string, bulge: 'left' | 'right'): PieceEdit =>
  onOutline(sideId, (piece, side) => patchSide(piece, side, { bulge }));

/** Takes the other way round the same circle. */
export const setMajor = (sideId: string, major: boolean): PieceEdit =>
  onOutline(sideId, (piece, side) => {
    if (!side.sweep) return refuse('Only an arc can go past a half circle.');
    if (major === isMajor(side)) return patchSide(piece, side, {});
    if (side.segment.radiusMm) return patchSide(piece, side, { major });
    return curve(piece, side, { sweepDeg: 360 - toDegrees(Math.abs(side.sweep)) });
  });
