import { TOLERANCE } from '@/constants/limits';
import { around, signedArea } from '@/lib/geometry/loop';
import { bearing, distance, toDegrees, toRadians, wrapAngle, type Point } from '@/lib/geometry/point';
import { line, sweepForRadius, sweepForRise, type Span } from '@/lib/geometry/span';
import type { CornerAngle, Piece, Segment } from '@/lib/model/piece';

export const startOf = (segment: Segment): Point => ({ x: segment.x1, y: segment.y1 });
export const endOf = (segment: Segment): Point => ({ x: segment.x2, y: segment.y2 });

export const drawnBetween = (segment: Segment, from: Point, to: Point): Segment => ({
  ...segment,
  x1: from.x,
  y1: from.y,
  x2: to.x,
  y2: to.y,
});

export const plainSegment = (id: string, from: Point, to: Point): Segment => ({
  id,
  pieceId: '',
  order: 0,
  x1: from.x,
  y1: from.y,
  x2: to.x,
  y2: to.y,
  source: 'manual',
  curved: false,
  edge: 'plain',
});

/** The piece with another run of sides, and the fields that follow from them brought up to date. */
export const withSegments = (piece: Piece, segments: Segment[]): Piece => ({
  ...piece,
  closed:
    segments.length > 1 &&
    distance(startOf(segments[0]), endOf(segments[segments.length - 1])) <= TOLERANCE.closingMm,
  segments: segments.map((segment, order) => ({ ...segment, pieceId: piece.id, order })),
});

export function sweepOf(
  { curved, bulge, radiusMm, major, riseMm, sweepDeg }: Segment,
  chord: number,
): number {
  if (!curved) return 0;
  const sign = bulge === 'left' ? -1 : 1;
  if (radiusMm) return sign * sweepForRadius(chord, radiusMm, major ?? false);
  return sign * (riseMm ? sweepForRise(chord, riseMm) : toRadians(sweepDeg ?? 0));
}

/** The outline as drawn. If it is closed, its last side ends on the first point exactly. */
export const drawnSpans = ({ segments, closed }: Piece): Span[] =>
  segments.map((segment, index) => {
    const from = startOf(segment);
    const to = closed && index === segments.length - 1 ? startOf(segments[0]) : endOf(segment);
    return { from, to, sweep: sweepOf(segment, distance(from, to)) };
  });

/** An outline with no area yet counts as clockwise, like the templates. */
export function windingOf(spans: Span[]): 1 | -1 {
  if (spans.length === 0) return -1;
  return signedArea([...spans, line(spans[spans.length - 1].to, spans[0].from)]) > TOLERANCE.touchMm ? 1 : -1;
}

export const insideDegrees = (turn: number, winding: number): number =>
  180 - winding * toDegrees(wrapAngle(turn));

/** Each corner's angle inside the stone, before any measurement moved it. */
export function drawnDegrees(piece: Piece): number[] {
  const spans = drawnSpans(piece);
  const [headings, winding] = [spans.map(({ from, to }) => bearing(from, to)), windingOf(spans)];
  return piece.segments.map(
    ({ cornerDrawnDeg }, at) =>
      cornerDrawnDeg ?? insideDegrees(headings[at] - around(headings, at, -1), winding),
  );
}

export function degreesOf(angle: CornerAngle): number {
  if ('degrees' in angle) return angle.degrees;
  const [a, b] = angle.legsMm;
  const cosine = (a * a + b * b - angle.acrossMm ** 2) / (2 * a * b);
  const degrees = toDegrees(Math.acos(Math.max(-1, Math.min(1, cosine))));
  return angle.reflex ? 360 - degrees : degrees;
}

/** Inside or out, or running straight on. */
export const isSquare = (degrees: number): boolean =>
  Math.abs(degrees - 90 * Math.round(degrees / 90)) <= TOLERANCE.squareDeg;

/** A to Z, then AA, AB… */
export const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** A corner is called after the two sides that meet in it. */
export const cornerName = (index: number, sideCount: number): string =>
  `${letterOf((index + sideCount - 1) % sideCount)}/${letterOf(index)}`;
