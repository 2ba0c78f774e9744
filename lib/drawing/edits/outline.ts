import { TOLERANCE } from '@/constants/limits';
import {
  advance,
  bearing,
  distance,
  minus,
  ORIGIN,
  plus,
  toDegrees,
  toRadians,
  unitAt,
  wrapAngle,
  type Point,
} from '@/lib/geometry/point';
import { chordOf, fractionAt, pointAt, respan, type Span } from '@/lib/geometry/span';
import type { Source } from '@/lib/model/fields';
import { andThen, refuse } from '@/lib/model/outcome';
import type { Segment } from '@/lib/model/piece';
import { checkLength } from '@/lib/units/length';

import { drawnBetween, endOf, plainSegment, startOf } from '../drawn';
import { squareBeforeClosing } from '../snap';
import { solveOutline } from '../solve/solve-outline';
import { breakSides } from './break-sides';
import { ANGLE_UNMEASURED, ARC_UNSHAPED, onSide, STRAIGHT, UNMEASURED, type PieceEdit } from './change';
import { outwardBulge, STARTING_SWEEP_DEG } from './curve';
import { redraw, sidesAsShown } from './redraw';

const extend =
  (
    grow: (shown: Segment[], fresh: (from: Point, to: Point) => Segment) => Segment[],
    curved: boolean,
  ): PieceEdit =>
  (piece, newId) => {
    if (piece.closed) return refuse('This outline is closed. Split or delete a side to change it.');
    const arc = curved ? { curved, bulge: outwardBulge(piece), sweepDeg: STARTING_SWEEP_DEG } : {};
    return andThen(sidesAsShown(piece), (shown) =>
      redraw(
        piece,
        grow(shown, (from, to) => ({ ...plainSegment(newId(), from, to), ...arc })),
      ),
    );
  };

const looseEnd = (shown: Segment[], start: Point): Point =>
  shown.length ? endOf(shown[shown.length - 1]) : start;

/** Continues an open outline to a point. `start` counts only for its first side. */
export const drawTo = (to: Point, { start = ORIGIN, curved = false } = {}): PieceEdit =>
  extend((shown, fresh) => [...shown, fresh(looseEnd(shown, start), to)], curved);

/** Continues an open outline with a measured side. 0° runs to the right and 90° up. */
export const drawMeasured =
  (
    mm: number,
    headingDeg: number,
    { start = ORIGIN, curved = false, source = 'manual' as Source } = {},
  ): PieceEdit =>
  (piece, newId) =>
    andThen(checkLength(mm), (measuredMm) =>
      extend((shown, fresh) => {
        const from = looseEnd(shown, start);
        const last = shown.at(-1);
        const turn = last && wrapAngle(toRadians(headingDeg) - bearing(startOf(last), from));
        const cornerConfirmedDeg = turn ? 180 + toDegrees(turn) : undefined;
        return [
          ...shown,
          {
            ...fresh(from, advance(from, unitAt(toRadians(headingDeg)), mm)),
            measuredMm,
            source,
            cornerConfirmedDeg,
          },
        ];
      }, curved)(piece, newId),
    );

export const closeOutline =
  (curved = false): PieceEdit =>
  (piece, newId) => {
    const bowed = curved || piece.segments.some((segment) => segment.curved);
    if (piece.segments.length < (bowed ? 1 : 2)) return refuse('Draw at least two sides before closing.');
    return extend((shown, fresh) => {
      const [first, last] = [startOf(shown[0]), shown[shown.length - 1]];
      if (distance(first, endOf(last)) <= TOLERANCE.closingMm) return shown;
      const end = last.measuredMm === undefined && !curved ? squareBeforeClosing(shown) : endOf(last);
      return [...shown.slice(0, -1), drawnBetween(last, startOf(last), end), fresh(end, first)];
    }, curved)(piece, newId);
  };

/** The position of the side or corner `step` places on, or -1 past the end of an open outline. */
const neighbour = (shown: Segment[], closed: boolean, index: number, step: number): number =>
  closed ? (index + step + shown.length) % shown.length : index + step < shown.length ? index + step : -1;

export const moveCorner = (cornerId: string, to: Point): PieceEdit =>
  onSide(cornerId, (piece, { segment: { order } }) =>
    andThen(sidesAsShown(piece), (shown) => {
      const [before, after] = [-1, 1].map((step) => neighbour(shown, piece.closed, order, step));
      const segments = shown.map((each, index) => {
        const moved = drawnBetween(
          each,
          index === order ? to : startOf(each),
          index === before ? to : endOf(each),
        );
        return {
          ...moved,
          ...((index === before || index === order) && UNMEASURED),
          ...([before, order, after].includes(index) && ANGLE_UNMEASURED),
        };
      });
      return redraw(piece, segments, (cornerIds) => !cornerIds.includes(cornerId));
    }),
  );

export const splitSide = (sideId: string, near: Point): PieceEdit =>
  onSide(sideId, (piece, side, newId) =>
    andThen(sidesAsShown(piece), (shown) => {
      const whole = shown[side.segment.order];
      const at = pointAt(side, Math.round(fractionAt(side, near) * chordOf(side)) / chordOf(side));
      if (Math.abs(fractionAt(side, at) - 0.5) >= 0.5) return refuse('Split a side between its two corners.');
      const half = (span: Span): Segment => ({
        ...drawnBetween(whole, span.from, span.to),
        ...UNMEASURED,
        ...(whole.curved && { ...ARC_UNSHAPED, sweepDeg: Math.abs(toDegrees(span.sweep)) }),
      });
      const first = half(respan(side, side.from, at));
      const second = {
        ...half(respan(side, at, side.to)),
        ...ANGLE_UNMEASURED,
        id: newId(),
        cornerTreatment: undefined,
      };
      // The angles at an arc's ends are those of its chord, which is no longer there.
      const after = neighbour(shown, piece.closed, whole.order, 1);
      const segments = shown
        .map((each, index) => (whole.curved && index === after ? { ...each, ...ANGLE_UNMEASURED } : each))
        .flatMap((each) =>
          each.id === sideId ? [{ ...first, ...(whole.curved && ANGLE_UNMEASURED) }, second] : [each],
        );
      return breakSides(piece, segments, [sideId]);
    }),
  );

/** A closed outline opens there. In an open one, the sides that follow slide up. */
export const deleteSide = (sideId: string): PieceEdit =>
  onSide(sideId, (piece, { segment: { order } }) => {
    const { sides } = solveOutline(piece);
    const [before, after] = [sides.slice(0, order), sides.slice(order + 1)];
    const kept = piece.closed ? [...after, ...before] : [...before, ...after];
    const following = piece.closed ? kept[0] : after[0];
    let end = kept[0]?.from;
    const segments = kept.map((side) => {
      const from = end;
      end = plus(from, minus(side.to, side.from));
      return { ...drawnBetween(side.segment, from, end), ...(side === following && ANGLE_UNMEASURED) };
    });
    const slid = (id: string): boolean => !piece.closed && after.some(({ segment }) => segment.id === id);
    return redraw(piece, segments, ([a, b]) => slid(a) === slid(b));
  });

/** Its two sides become one straight one. */
export const deleteCorner = (cornerId: string): PieceEdit =>
  onSide(cornerId, (piece, { segment: { order } }, newId) => {
    if (!piece.closed && order === 0) return deleteSide(cornerId)(piece, newId);
    if (piece.closed && piece.segments.length <= 3)
      return refuse('A closed piece needs at least three corners.');
    return andThen(sidesAsShown(piece), (shown) => {
      const [before, after] = [-1, 1].map((step) => neighbour(shown, piece.closed, order, step));
      const segments = shown.flatMap((each, index): Segment[] => {
        if (index === order) return [];
        if (index === after) return [{ ...each, ...ANGLE_UNMEASURED }];
        if (index !== before) return [each];
        return [
          {
            ...drawnBetween(each, startOf(each), endOf(shown[order])),
            ...STRAIGHT,
            ...UNMEASURED,
            ...ANGLE_UNMEASURED,
          },
        ];
      });
      return redraw(piece, segments);
    });
  });
