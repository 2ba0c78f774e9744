import type { Feature } from '@/lib/drawing/feature';
import type { PlacedCutout } from '@/lib/drawing/shapes';
import { distanceToBox, type Box } from '@/lib/geometry/box';
import { distanceTo, encloses } from '@/lib/geometry/contact';
import { around } from '@/lib/geometry/loop';
import { distance, type Point } from '@/lib/geometry/point';
import { chordOf, type Span } from '@/lib/geometry/span';
import type { CutPiece } from '@/lib/parts/cut-piece';

import { fromScreen, type Viewport } from '../core/viewport';

/** Half a fingertip, in points. It is the same at every zoom. */
export const REACH = 24;
/** Features this near to the best are offered in turn by tapping again. */
const CLOSE_CALL = 8;

export type Label = { feature: Feature; box: Box };
/** `off` is how far the touch is from it, in points. */
type Hit = { feature: Feature; off: number };

export const sameFeature = (a?: Feature, b?: Feature): boolean => a?.kind === b?.kind && a?.id === b?.id;

const hit = (kind: Feature['kind'], id: string, off: number): Hit => ({ feature: { kind, id }, off });

/** Everything within reach of a touch, likeliest first. */
function hitsNear(
  { outline, notched, sides, cutouts, seams }: CutPiece,
  labels: Label[],
  view: Viewport,
  touch: Point,
): Hit[] {
  const at = fromScreen(view, touch);
  const from = (...spans: Span[]): number =>
    Math.min(...spans.map((span) => distanceTo(span, at))) * view.scale;
  const fromCutout = ({ loop, cutout, centre }: PlacedCutout): number => {
    if (cutout.kind === 'hole')
      return Math.max(0, distance(centre, at) - cutout.widthMm / 2) * view.scale - 3;
    return distance(centre, at) < cutout.widthMm + cutout.depthMm && encloses(loop, at)
      ? 2
      : from(...loop) + 2;
  };
  const corners = notched.edges.map((side, index) => {
    // A corner wins over its own sides, but leaves the middle of a short one to that side.
    const shortest = Math.min(chordOf(side), chordOf(around(notched.edges, index, -1))) * view.scale;
    const points = distance(side.from, at) * view.scale;
    const off = points <= REACH ? points - Math.min(REACH * 0.75, shortest / 5) : Infinity;
    return hit('corner', side.segment.id, off);
  });
  return [
    ...corners,
    ...sides.map((side) => hit('side', side.solved.segment.id, from(side, side.solved))),
    // One that does not fit its side has no edges in the outline.
    ...notched.notches.flatMap(({ notch, edges }) =>
      notched.edges.includes(edges[0]) ? [] : hit('notch', notch.id, from(...edges)),
    ),
    ...cutouts.map((placed) => hit('cutout', placed.cutout.id, fromCutout(placed))),
    ...seams.map((span) => hit('seam', span.seam.id, from(span))),
    ...outline.diagonals.map((span) => hit('diagonal', span.diagonal.id, from(span) + 3)),
    // On a crowded drawing a diagonal's label lies over sides, and a touch on one of those means the side.
    ...labels.map(({ feature, box }) => ({
      feature,
      off: distanceToBox(box, touch) * 1.5 + (feature.kind === 'diagonal' ? 5 : -1),
    })),
  ]
    .filter(({ off }) => off <= REACH)
    .sort((a, b) => a.off - b.off);
}

type Wanted = { kinds?: Feature['kind'][]; selected?: Feature };

/** What a touch means. Where several lie close together, touching the selected one again gives the next. */
export function pickFeature(
  cut: CutPiece,
  labels: Label[],
  view: Viewport,
  touch: Point,
  { kinds, selected }: Wanted = {},
): Feature | undefined {
  const near = hitsNear(cut, labels, view, touch).filter(
    ({ feature }) => !kinds || kinds.includes(feature.kind),
  );
  if (!sameFeature(near[0]?.feature, selected)) return near[0]?.feature;
  return (
    near.find(({ feature, off }) => off - near[0].off < CLOSE_CALL && !sameFeature(feature, selected))
      ?.feature ?? selected
  );
}
