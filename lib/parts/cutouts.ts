import { TOLERANCE } from '@/constants/limits';
import type { Finding } from '@/lib/drawing/checks/findings';
import { boxesMeet, boxOf } from '@/lib/geometry/box';
import { encloses, narrowest } from '@/lib/geometry/contact';
import type { Point } from '@/lib/geometry/point';
import type { Span } from '@/lib/geometry/span';

import type { PartCutout } from './part';

export function cutoutFaults(cutouts: PartCutout[], edges: Span[], seams: Span[]): Finding[] {
  const boxes = cutouts.map(({ loop }) => boxOf(loop));
  return cutouts.flatMap(({ cutout, name, centre, loop }, index): Finding[] => {
    const place = { name, at: centre, feature: { kind: 'cutout', id: cutout.id } } as const;
    const touch = (others: Span[]): Point | undefined => narrowest(loop, others, TOLERANCE.touchMm)?.at;
    const onEdge = touch(edges);
    if (onEdge) return [{ kind: 'cutout-on-edge', ...place, at: onEdge }];
    if (!encloses(edges, loop[0].from)) return [{ kind: 'cutout-outside', ...place }];
    const onSeam = touch(seams);
    if (onSeam) return [{ kind: 'cutout-on-seam', ...place, at: onSeam }];
    const other = cutouts.find(
      (earlier, place) =>
        place < index &&
        boxesMeet(boxes[place], boxes[index], TOLERANCE.touchMm) &&
        (touch(earlier.loop) || encloses(earlier.loop, loop[0].from) || encloses(loop, earlier.loop[0].from)),
    );
    return other ? [{ kind: 'cutouts-touch', ...place, other: other.name }] : [];
  });
}
