import { LIMITS } from '@/constants/limits';
import { around } from '@/lib/geometry/loop';
import { advance, towards, type Point } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import { andThen, refuse } from '@/lib/model/outcome';
import type { Segment } from '@/lib/model/piece';
import { writeMm } from '@/lib/units/length';

import { drawnBetween, plainSegment } from '../drawn';
import { solveOutline } from '../solve/solve-outline';
import { ANGLE_UNMEASURED, onSide, type PieceEdit } from './change';
import { redrawInPlace, sidesAsShown } from './redraw';

export type Notch = { alongMm: number; widthMm: number; depthMm: number; outward: boolean; fromEnd: boolean };

/** A new measured side with the finish and allowance of the one that it is in. */
const within = (
  { edge, backsplashHeightMm, allowanceMm }: Segment,
  id: string,
  from: Point,
  to: Point,
  measuredMm?: number,
): Segment => ({
  ...plainSegment(id, from, to),
  edge,
  backsplashHeightMm,
  allowanceMm,
  measuredMm,
});

/** What is left of a measured side is known exactly, so the overall length still holds. */
const leftOver = ({ measuredMm }: Segment, takenMm: number): number | undefined =>
  measuredMm && Math.round((measuredMm - takenMm) * 1e6) / 1e6;

/** A notch into a side, as for a pillar, or a bump-out from it. `alongMm` is from a corner to its near edge. */
export const notchSide = (
  sideId: string,
  { alongMm, widthMm, depthMm, outward, fromEnd }: Notch,
): PieceEdit =>
  onSide(sideId, (piece, side, newId) =>
    andThen(sidesAsShown(piece), (shown) => {
      if (side.sweep) return refuse('Only a straight side takes a notch or a bump-out.');
      const whole = shown[side.segment.order];
      if (alongMm + widthMm > (whole.measuredMm ?? chordOf(side)) - LIMITS.minLengthMm) {
        return refuse(
          `That reaches ${writeMm(alongMm + widthMm)} mm along a side of ${writeMm(chordOf(side))} mm. At a corner, tap the corner instead.`,
        );
      }
      const along = towards(side.from, side.to);
      const startMm = fromEnd ? chordOf(side) - alongMm - widthMm : alongMm;
      const restMm = leftOver(whole, alongMm + widthMm);
      const [a, d] = [startMm, startMm + widthMm].map((mm) => advance(side.from, along, mm));
      const [b, c] = [a, d].map((point) => advance(point, side.outward, outward ? depthMm : -depthMm));
      const parts: Segment[] = [
        { ...drawnBetween(whole, side.from, a), measuredMm: fromEnd ? restMm : alongMm, source: 'manual' },
        within(whole, newId(), a, b, depthMm),
        within(whole, newId(), b, c, widthMm),
        within(whole, newId(), c, d, depthMm),
        within(whole, newId(), d, side.to, fromEnd ? alongMm : restMm),
      ];
      return redrawInPlace(
        piece,
        shown.flatMap((each) => (each === whole ? parts : [each])),
        [sideId],
      );
    }),
  );

/** Takes a block out of a corner: `beforeMm` off the side that ends there, `afterMm` off the one that starts there. */
export const notchCorner = (cornerId: string, beforeMm: number, afterMm: number): PieceEdit =>
  onSide(cornerId, (piece, after, newId) =>
    andThen(sidesAsShown(piece), (shown) => {
      const before = around(solveOutline(piece).sides, after.segment.order, -1);
      if (after.cornerDeg === undefined || before.sweep || after.sweep)
        return refuse('A notch needs a corner between two straight sides.');
      for (const [side, mm] of [
        [before, beforeMm],
        [after, afterMm],
      ] as const) {
        if (mm <= (side.segment.measuredMm ?? chordOf(side)) - LIMITS.minLengthMm) continue;
        return refuse(
          `A notch of ${writeMm(mm)} mm does not fit side ${side.letter}, which is ${writeMm(chordOf(side))} mm long.`,
        );
      }
      const onward = towards(after.from, after.to);
      const a = advance(after.from, towards(before.to, before.from), beforeMm);
      const [b, c] = [a, after.from].map((point) => advance(point, onward, afterMm));
      const segments = shown.flatMap((each): Segment[] => {
        if (each.id === cornerId) {
          const rest = {
            ...drawnBetween(each, c, after.to),
            ...ANGLE_UNMEASURED,
            cornerTreatment: undefined,
          };
          return [{ ...rest, measuredMm: leftOver(each, afterMm) }];
        }
        if (each.id !== before.segment.id) return [each];
        return [
          { ...drawnBetween(each, before.from, a), measuredMm: leftOver(each, beforeMm) },
          within(after.segment, newId(), a, b, afterMm),
          within(each, newId(), b, c, beforeMm),
        ];
      });
      const diagonals = piece.diagonals.filter(({ cornerIds }) => !cornerIds.includes(cornerId));
      // The corner is gone, and with it its diagonals; the outline as shown no longer needs them.
      const settled = { ...piece, segments: shown, diagonals };
      return redrawInPlace(settled, segments, [before.segment.id, cornerId]);
    }),
  );
