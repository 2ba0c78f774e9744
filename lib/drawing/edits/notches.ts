import { LIMITS } from '@/constants/limits';
import { around } from '@/lib/geometry/loop';
import { advance, towards, type Point } from '@/lib/geometry/point';
import { chordOf, type Span } from '@/lib/geometry/span';
import type { NewId } from '@/lib/model/fields';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Diagonal, Piece, Segment } from '@/lib/model/piece';
import { writeMm } from '@/lib/units/length';

import { drawnBetween, plainSegment } from '../drawn';
import { solveOutline } from '../solve/solve-outline';
import { breakSides } from './break-sides';
import { ANGLE_UNMEASURED, onSide, UNMEASURED, type PieceEdit } from './change';
import { sidesAsShown } from './redraw';

type Sizes = { alongMm: number; widthMm: number; depthMm: number };

/** A size that is left out is drawn at its starting value, and stays derived. */
export type Notch = Partial<Sizes> & { outward: boolean; fromEnd: boolean };

export function startingNotch(side: Span): Sizes {
  const third = Math.ceil(chordOf(side) / 30) * 10;
  return { alongMm: third, widthMm: Math.min(300, third), depthMm: 100 };
}

export const startingCornerNotchMm = (side: Span): number => Math.min(100, Math.ceil(chordOf(side) / 2));

/** A new side with the finish and allowance of the one that it is in, and true to it. */
const within = (
  { id: followsId, edge, backsplashHeightMm, allowanceMm }: Segment,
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
  followsId,
});

/** A measured side keeps its length as an overall one, from which what is left of it is derived. */
function overallOf(
  { measuredMm, source }: Segment,
  from: string,
  to: string | undefined,
  newId: NewId,
): Diagonal[] {
  return measuredMm && to ? [{ id: newId(), cornerIds: [from, to], overall: true, measuredMm, source }] : [];
}

const cornerAfter = ({ segments, closed }: Piece, { order }: Segment): string | undefined =>
  (segments[order + 1] ?? (closed ? segments[0] : undefined))?.id;

/** Adds overall lengths to a notched piece, which already has the sides that they run along. */
const withOveralls = (outcome: Outcome<Piece>, overalls: Diagonal[]): Outcome<Piece> =>
  andThen(outcome, (piece) => accept({ ...piece, diagonals: [...piece.diagonals, ...overalls] }));

/** A notch into a side, as for a pillar, or a bump-out from it. `alongMm` is from a corner to its near edge. */
export const notchSide = (sideId: string, { outward, fromEnd, ...typed }: Notch): PieceEdit =>
  onSide(sideId, (piece, side, newId) =>
    andThen(sidesAsShown(piece), (shown) => {
      if (side.sweep) return refuse('Only a straight side takes a notch or a bump-out.');
      const whole = shown[side.segment.order];
      const start = startingNotch(side);
      const { alongMm = start.alongMm, widthMm = start.widthMm, depthMm = start.depthMm } = typed;
      if (alongMm + widthMm > (whole.measuredMm ?? chordOf(side)) - LIMITS.minLengthMm) {
        return refuse(
          `That reaches ${writeMm(alongMm + widthMm)} mm along a side of ${writeMm(chordOf(side))} mm. At a corner, tap the corner instead.`,
        );
      }
      const along = towards(side.from, side.to);
      const startMm = fromEnd ? chordOf(side) - alongMm - widthMm : alongMm;
      const [a, d] = [startMm, startMm + widthMm].map((mm) => advance(side.from, along, mm));
      const [b, c] = [a, d].map((point) => advance(point, side.outward, outward ? depthMm : -depthMm));
      const into = within(whole, newId(), a, b, typed.depthMm);
      const parts: Segment[] = [
        {
          ...drawnBetween(whole, side.from, a),
          ...UNMEASURED,
          measuredMm: fromEnd ? undefined : typed.alongMm,
        },
        into,
        within(whole, newId(), b, c, typed.widthMm),
        { ...within(whole, newId(), c, d), twinId: into.id },
        within(whole, newId(), d, side.to, fromEnd ? typed.alongMm : undefined),
      ];
      const segments = shown.flatMap((each) => (each === whole ? parts : [each]));
      return withOveralls(
        breakSides(piece, segments, [sideId]),
        overallOf(whole, sideId, cornerAfter(piece, whole), newId),
      );
    }),
  );

/** Takes a block out of a corner: one length off the side that ends there, and one off the side that starts there. */
export const notchCorner = (cornerId: string, typedBeforeMm?: number, typedAfterMm?: number): PieceEdit =>
  onSide(cornerId, (piece, after, newId) =>
    andThen(sidesAsShown(piece), (shown) => {
      const before = around(solveOutline(piece).sides, after.segment.order, -1);
      if (after.cornerDeg === undefined || before.sweep || after.sweep)
        return refuse('A notch needs a corner between two straight sides.');
      const beforeMm = typedBeforeMm ?? startingCornerNotchMm(before);
      const afterMm = typedAfterMm ?? startingCornerNotchMm(after);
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
      const step = within(after.segment, newId(), a, b, typedAfterMm);
      const segments = shown.flatMap((each): Segment[] => {
        if (each.id === cornerId) {
          const rest = {
            ...drawnBetween(each, c, after.to),
            ...ANGLE_UNMEASURED,
            cornerTreatment: undefined,
          };
          return [{ ...rest, ...UNMEASURED }];
        }
        if (each.id !== before.segment.id) return [each];
        return [
          { ...drawnBetween(each, before.from, a), ...UNMEASURED },
          step,
          within(each, newId(), b, c, typedBeforeMm),
        ];
      });
      // The corner is gone, and its diagonals with it. An overall length that started there now starts at the notch.
      const kept = piece.diagonals.filter(
        ({ cornerIds, overall }) => !cornerIds.includes(cornerId) || (overall && cornerIds[0] !== cornerId),
      );
      const restarted = piece.diagonals
        .filter(({ cornerIds, overall }) => overall && cornerIds[0] === cornerId)
        .map((overall): Diagonal => ({ ...overall, cornerIds: [step.id, overall.cornerIds[1]] }));
      const settled = { ...piece, segments: shown, diagonals: kept };
      return withOveralls(breakSides(settled, segments, [before.segment.id, cornerId]), [
        ...restarted,
        ...overallOf(before.segment, before.segment.id, cornerId, newId),
        ...overallOf(after.segment, step.id, cornerAfter(piece, after.segment), newId),
      ]);
    }),
  );
