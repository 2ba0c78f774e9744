import { boxesMeet, boxOf } from './box';
import { crossings } from './contact';
import { cross, distance, dot, type Point } from './point';
import { directionAt, type Span } from './span';

/** A crossing this near to a shared corner is that corner. */
const CORNER_MM = 0.05;

function foldsBack(before: Span, after: Span): boolean {
  const [into, onward] = [directionAt(before, 1), directionAt(after, 0)];
  return dot(into, onward) < 0 && Math.abs(cross(into, onward)) < 1e-7;
}

/** A point at which a closed loop crosses or touches itself. */
export function selfContact(loop: readonly Span[]): Point | undefined {
  const boxes = loop.map((span) => boxOf([span]));
  const last = loop.length - 1;
  for (let i = 0; i < last; i++) {
    for (let j = i + 1; j <= last; j++) {
      if (!boxesMeet(boxes[i], boxes[j], CORNER_MM)) continue;
      const [a, b] = [loop[i], loop[j]];
      const joints = [...(j === i + 1 ? [b.from] : []), ...(i === 0 && j === last ? [a.from] : [])];
      if (joints.length > 0 && !a.sweep && !b.sweep) {
        if (j === i + 1 ? foldsBack(a, b) : foldsBack(b, a)) return joints[0];
        continue;
      }
      const contact = crossings(a, b).find((point) =>
        joints.every((joint) => distance(joint, point) > CORNER_MM),
      );
      if (contact) return contact;
    }
  }
  return undefined;
}
