import type { Finding } from '@/lib/drawing/checks/findings';
import { notchLandmark } from '@/lib/drawing/notches/notched-outline';
import type { NotchedOutline } from '@/lib/drawing/shapes';
import { distanceTo } from '@/lib/geometry/contact';
import { best } from '@/lib/geometry/loop';
import { selfContact } from '@/lib/geometry/self-contact';

/** For an outline that is sound without its notches: the notch that reaches another edge, if one does. */
export function notchThroughEdge({ edges, notches }: NotchedOutline): Finding | undefined {
  const at = notches.length > 0 && selfContact(edges);
  const culprit =
    at && best(notches, (placed) => -Math.min(...placed.edges.map((edge) => distanceTo(edge, at))));
  return culprit ? { kind: 'notch-too-deep', ...notchLandmark(culprit), at } : undefined;
}
