import { LIMITS, TOLERANCE } from '@/constants/limits';
import { around } from '@/lib/geometry/loop';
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
import { centreOf, chordOf, fractionAt, pointAt, respan, type Span } from '@/lib/geometry/span';
import type { NewId, Source } from '@/lib/model/fields';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Piece, Segment } from '@/lib/model/piece';
import { checkLength } from '@/lib/units/length';

import { wholeOf } from '../along';
import { wordFinding } from '../checks/findings';
import { drawnBetween, endOf, plainSegment, startOf } from '../drawn';
import { edgeWork } from '../notches/edge-work';
import { notchedOutline } from '../notches/notched-outline';
import type { SolvedSide } from '../shapes';
import { squareBeforeClosing } from '../snap';
import { solveOutline } from '../solve/solve-outline';
import { neat } from '../station';
import { splashOnJoined, splashOnPart } from './carry-splash';
import { ANGLE_REDRAWN, ARC_UNSHAPED, onOutline, STRAIGHT, UNMEASURED, type PieceEdit } from './change';
import { outwardBulge, STARTING_SWEEP_DEG } from './curve';
import { keepPlaces } from './keep-places';
import { withoutStretches } from './notches';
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
  extend((shown, fresh) => [...shown, { ...fresh(looseEnd(shown, start), to), tapped: true }], curved);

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

type Reshape = (piece: Piece, side: SolvedSide, shown: Segment[], newId: NewId) => Outcome<Piece>;

/** An edit that changes the length of a side, or with `atCorner` of both sides at its corner, starting from what is shown. */
const reshape = (sideId: string, atCorner: boolean, change: Reshape): PieceEdit =>
  onOutline(sideId, (entered, side, newId) => {
    const beforeId = around(entered.segments, side.segment.order, -1).id;
    const piece = withoutStretches(entered, atCorner ? [beforeId, sideId] : [sideId]);
    return andThen(sidesAsShown(entered), (shown) => change(piece, side, shown, newId));
  });

export const moveCorner = (cornerId: string, to: Point): PieceEdit =>
  reshape(cornerId, true, (piece, { segment: { order } }, shown) => {
    const [before, after] = [-1, 1].map((step) => neighbour(shown, piece.closed, order, step));
    const segments = shown.map((each, index) => ({
      ...drawnBetween(each, index === order ? to : startOf(each), index === before ? to : endOf(each)),
      ...((index === before || index === order) && UNMEASURED),
      ...([before, order, after].includes(index) && ANGLE_REDRAWN),
    }));
    return redraw(piece, segments, { stillTrue: (cornerIds) => !cornerIds.includes(cornerId) });
  });

export const splitSide = (sideId: string, near: Point): PieceEdit =>
  reshape(sideId, false, (piece, side, shown, newId) => {
    const whole = shown[side.segment.order];
    const at = pointAt(side, Math.round(fractionAt(side, near) * chordOf(side)) / chordOf(side));
    const { edges, faults } = notchedOutline(piece);
    if (faults.length > 0) return refuse(`Mend this first. ${wordFinding(faults[0])}`);
    const within = (span: Span): boolean =>
      (0.5 - Math.abs(fractionAt(span, at) - 0.5)) * chordOf(span) > LIMITS.minLengthMm - 1e-6;
    const split = edges.find((edge) => wholeOf(edge).segment.id === sideId && !edge.notch && within(edge));
    if (!split)
      return refuse(
        `Split a side between its two corners${piece.notches.length ? ', and not in a notch' : ''}.`,
      );
    const half = (span: Span): Segment => ({
      ...drawnBetween(whole, span.from, span.to),
      ...UNMEASURED,
      ...(whole.curved && { ...ARC_UNSHAPED, ...ANGLE_REDRAWN, sweepDeg: Math.abs(toDegrees(span.sweep)) }),
    });
    const [first, second] = [respan(side, side.from, at), respan(side, at, side.to)];
    const halves = [
      { ...half(first), ...splashOnPart(side, first) },
      {
        ...half(second),
        ...edgeWork({}, split.segment),
        ...splashOnPart(side, second),
        ...ANGLE_REDRAWN,
        id: newId(),
        cornerTreatment: undefined,
      },
    ];
    // The angles at an arc's ends are those of its chord, which is no longer there.
    const after = whole.curved ? neighbour(shown, piece.closed, whole.order, 1) : -1;
    const segments = shown.flatMap((each, index) =>
      each === whole ? halves : { ...each, ...(index === after && ANGLE_REDRAWN) },
    );
    return andThen(redraw(piece, segments), (redrawn) => accept(keepPlaces(piece, redrawn)));
  });

/** A closed outline opens there. In an open one, the sides that follow slide up. */
export const deleteSide = (sideId: string): PieceEdit =>
  onOutline(sideId, (entered, { segment: { order } }) => {
    const piece = withoutStretches(
      entered,
      [-1, 1].map((step) => around(entered.segments, order, step).id),
    );
    const { sides } = solveOutline(piece);
    const [before, after] = [sides.slice(0, order), sides.slice(order + 1)];
    const kept = piece.closed ? [...after, ...before] : [...before, ...after];
    const following = piece.closed ? kept[0] : after[0];
    let end = kept[0]?.from;
    const segments = kept.map((side) => {
      const from = end;
      end = plus(from, minus(side.to, side.from));
      return { ...drawnBetween(side.segment, from, end), ...(side === following && ANGLE_REDRAWN) };
    });
    const slid = (id: string): boolean => !piece.closed && after.some(({ segment }) => segment.id === id);
    return redraw(piece, segments, {
      stillTrue: ([a, b]) => slid(a) === slid(b),
      lostCornerId: following?.segment.id,
    });
  });

/** Two arcs of one circle, as a split leaves them. */
const oneArc = (a: Span, b: Span): boolean =>
  a.sweep * b.sweep > 0 &&
  distance(centreOf(a), centreOf(b)) <= TOLERANCE.closingMm &&
  distance(a.from, b.to) >= LIMITS.minLengthMm;

/** Its two sides become one: straight, unless they are parts of one arc. */
export const deleteCorner =
  (cornerId: string): PieceEdit =>
  (entered, newId) =>
    (!entered.closed && entered.segments[0]?.id === cornerId ? deleteSide : joinSides)(cornerId)(
      entered,
      newId,
    );

const joinSides = (cornerId: string): PieceEdit =>
  reshape(cornerId, true, (piece, second, shown) => {
    const { order } = second.segment;
    const first = around(solveOutline(piece).sides, order, -1);
    const span = {
      from: first.from,
      to: second.to,
      sweep: oneArc(first, second) ? first.sweep + second.sweep : 0,
    };
    if (piece.closed && shown.length <= (span.sweep ? 2 : 3))
      return refuse('A closed piece needs at least three corners.');
    const straightOn =
      !first.sweep && !second.sweep && Math.abs((second.cornerDeg ?? 0) - 180) <= TOLERANCE.squareDeg;
    const joined: Segment = {
      ...drawnBetween(shown[first.segment.order], span.from, span.to),
      ...(span.sweep ? { ...ARC_UNSHAPED, sweepDeg: neat(Math.abs(toDegrees(span.sweep))) } : STRAIGHT),
      ...UNMEASURED,
      ...(!straightOn && ANGLE_REDRAWN),
      ...splashOnJoined(first, second, span),
    };
    const after = straightOn ? -1 : neighbour(shown, piece.closed, order, 1);
    const segments = shown.flatMap((each, index) => {
      if (index === order) return [];
      return each.id === joined.id ? joined : { ...each, ...(index === after && ANGLE_REDRAWN) };
    });
    return andThen(redraw(piece, segments), (redrawn) => accept(keepPlaces(piece, redrawn)));
  });
