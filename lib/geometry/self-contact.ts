import { boxesMeet, boxOfSpan } from './box';
import { crossings } from './contact';
import { cross, distance, dot, minus, type Point } from './point';
import type { Span } from './span';

/** A crossing this near to a shared corner is that corner. */
const CORNER_MM = 0.05;

function foldsBack(before: Span, after: Span): boolean {
  const into = minus(before.to, before.from);
  const onward = minus(after.to, after.from);
  return Math.abs(cross(into, onward)) < -1e-7 * dot(into, onward);
}

function contactBetween(loop: readonly Span[], i: number, j: number): Point | undefined {
  const a = loop[i];
  const b = loop[j];
  const follows = j === i + 1;
  const closes = i === 0 && j === loop.length - 1;
  if (!a.sweep && !b.sweep) {
    if (follows) return foldsBack(a, b) ? b.from : undefined;
    if (closes) return foldsBack(b, a) ? a.from : undefined;
  }
  const atJoint = (point: Point): boolean =>
    (follows && distance(b.from, point) <= CORNER_MM) || (closes && distance(a.from, point) <= CORNER_MM);
  return crossings(a, b).find((point) => !atJoint(point));
}

/** A point at which a closed loop crosses or touches itself. */
export function selfContact(loop: readonly Span[]): Point | undefined {
  // From left to right, so that each span is held only against those that start before it ends.
  const swept = loop
    .map((span, index) => ({ box: boxOfSpan(span), index }))
    .sort((a, b) => a.box.minX - b.box.minX);
  for (let at = 0; at < swept.length; at++) {
    const { box, index } = swept[at];
    for (let next = at + 1; next < swept.length && swept[next].box.minX <= box.maxX + CORNER_MM; next++) {
      const other = swept[next];
      if (!boxesMeet(box, other.box, CORNER_MM)) continue;
      const contact = contactBetween(loop, Math.min(index, other.index), Math.max(index, other.index));
      if (contact) return contact;
    }
  }
  return undefined;
}
