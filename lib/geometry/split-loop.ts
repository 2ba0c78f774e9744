import { boxesMeet, boxOf, boxOfSpan, heightOf, widthOf } from './box';
import { crossings, distanceTo, encloses } from './contact';
import { best } from './loop';
import { advance, distance, midpoint, type Point } from './point';
import { line, respan, type Span } from './span';

const SAME_MM = 0.01;

const cornerNear = (loop: readonly Span[], point: Point): Point | undefined =>
  loop.find(({ from }) => distance(from, point) <= SAME_MM)?.from;

/** From a point on a loop, straight across its inside to where it is next met. Nothing if that way is not inside. */
export function spanAcross(loop: readonly Span[], start: Point, direction: Point): Span | undefined {
  if (!loop.some((span) => distanceTo(span, start) <= SAME_MM)) return undefined;
  const box = boxOf(loop);
  const ray = line(start, advance(start, direction, widthOf(box) + heightOf(box)));
  const grazed = loop.map(({ from }) => from).filter((corner) => distanceTo(ray, corner) <= SAME_MM);
  const reach = boxOfSpan(ray);
  const near = loop.filter((span) => boxesMeet(reach, boxOfSpan(span), SAME_MM));
  const hits = [...grazed, ...near.flatMap((span) => crossings(ray, span))];
  const end = best(
    hits.filter((hit) => distance(hit, start) > 2 * SAME_MM),
    (hit) => -distance(hit, start),
  );
  if (!end) return undefined;
  const middle = midpoint(start, end);
  if (loop.some((span) => distanceTo(span, middle) <= SAME_MM) || !encloses(loop, middle)) return undefined;
  return line(cornerNear(loop, start) ?? start, cornerNear(loop, end) ?? end);
}

function withCornerAt<S extends Span>(loop: readonly S[], point: Point): S[] {
  if (cornerNear(loop, point)) return [...loop];
  const broken = best(loop, (span) => -distanceTo(span, point));
  return loop.flatMap((span) =>
    span === broken ? [respan(span, span.from, point), respan(span, point, span.to)] : [span],
  );
}

/** The two runs of a loop between the ends of a span across it: from its start to its end, and on round to its start. */
export function splitLoop<S extends Span>(loop: readonly S[], across: Span): [S[], S[]] {
  const broken = withCornerAt(withCornerAt(loop, across.from), across.to);
  const indexAt = (spans: S[], point: Point): number =>
    spans.findIndex(({ from }) => distance(from, point) <= SAME_MM);
  const first = indexAt(broken, across.from);
  const turned = [...broken.slice(first), ...broken.slice(0, first)];
  const second = indexAt(turned, across.to);
  return [turned.slice(0, second), turned.slice(second)];
}
