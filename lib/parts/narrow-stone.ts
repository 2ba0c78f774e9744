import { TOLERANCE } from '@/constants/limits';
import type { Finding } from '@/lib/drawing/checks/findings';
import type { CutEdge } from '@/lib/drawing/shapes';
import { boxesMeet, boxOf, boxOfSpan } from '@/lib/geometry/box';
import { encloses, narrowest, nearestOn } from '@/lib/geometry/contact';
import { around } from '@/lib/geometry/loop';
import { cross, distance, dot, toRadians, towards, type Point } from '@/lib/geometry/point';
import { directionAt, fractionAt } from '@/lib/geometry/span';
import type { ShopRules } from '@/lib/model/settings';

import type { Part, PartCutout } from './part';

/** Edges that run against each other to within 20° face each other. */
const FACING_COSINE = -Math.cos(toRadians(20));

export const isSinkOrHob = ({ cutout: { kind } }: PartCutout): boolean =>
  kind !== 'hole' && kind !== 'socket';

/** The narrowest place beside each cut-out, where it is under the shop's least. */
export function narrowBesideCutouts({ edges, cutouts }: Part, rules: ShopRules): Finding[] {
  const boxes = cutouts.map(({ loop }) => boxOf(loop));
  return cutouts.flatMap((placed, index): Finding[] => {
    const least = (large: boolean): number =>
      (large && isSinkOrHob(placed) ? rules.besideCutoutMm : rules.narrowMm) - TOLERANCE.touchMm;
    let found = narrowest(placed.loop, edges, least(true));
    for (let other = 0; other < index; other++) {
      const within = Math.min(least(isSinkOrHob(cutouts[other])), found?.mm ?? Infinity);
      if (boxesMeet(boxes[index], boxes[other], within))
        found = narrowest(placed.loop, cutouts[other].loop, within) ?? found;
    }
    const feature = { kind: 'cutout', id: placed.cutout.id } as const;
    return found ? [{ kind: 'narrow', name: placed.name, ...found, feature }] : [];
  });
}

/** Whether the outline comes no nearer to something in that direction, either way along from this point of an edge. */
function isNearest(edges: CutEdge[], index: number, point: Point, across: Point): boolean {
  const edge = edges[index];
  const own = directionAt(edge, fractionAt(edge, point));
  const into =
    distance(point, edge.from) < TOLERANCE.touchMm ? directionAt(around(edges, index, -1), 1) : own;
  const onward = distance(point, edge.to) < TOLERANCE.touchMm ? directionAt(around(edges, index, 1), 0) : own;
  return dot(into, across) > -1e-6 && dot(onward, across) < 1e-6;
}

/** The two sides of a small radius or chamfer are near each other too, but they neither face nor make a neck. */
function haveStoneBetween(edges: CutEdge[], i: number, j: number, middle: Point): boolean {
  const [a, b] = [nearestOn(edges[i], middle), nearestOn(edges[j], middle)];
  const wayA = directionAt(edges[i], fractionAt(edges[i], a));
  const wayB = directionAt(edges[j], fractionAt(edges[j], b));
  const [across, back] = [towards(a, b), towards(b, a)];
  const face = dot(wayA, wayB) < FACING_COSINE && cross(wayA, across) > 0 && cross(wayB, back) > 0;
  return face || (isNearest(edges, i, a, across) && isNearest(edges, j, b, back) && encloses(edges, middle));
}

/** `between` are the places of its edges in the loop. */
type NarrowPlace = { mm: number; at: Point; between: number[] };

/** Each finger, neck and thin point of a part's outline, once. */
export function narrowInOutline(edges: CutEdge[], leastMm: number): Finding[] {
  if (!leastMm) return [];
  const boxes = edges.map(boxOfSpan);
  const places: NarrowPlace[] = [];
  edges.forEach((edge, i) => {
    const before = around(edges, i, -1);
    // A little way along, so that a cusp between a line and an arc has a hand too.
    const [into, onward] = [directionAt(before, 0.999), directionAt(edge, 0.001)];
    if (dot(into, onward) < FACING_COSINE && cross(into, onward) > 0)
      places.push({ mm: 0, at: edge.from, between: [i] });
    for (let j = i + 2; j < edges.length; j++) {
      if (edges[j] === before || !boxesMeet(boxes[i], boxes[j], leastMm)) continue;
      const found = narrowest([edge], [edges[j]], leastMm - TOLERANCE.touchMm);
      if (found && haveStoneBetween(edges, i, j, found.at)) places.push({ ...found, between: [i, j] });
    }
  });
  const neighbours = (i: number, j: number): boolean =>
    [-1, 0, 1].some((step) => around(edges, i, step) === edges[j]);
  const isSame = (a: NarrowPlace, b: NarrowPlace): boolean =>
    distance(a.at, b.at) < leastMm || a.between.every((i) => b.between.some((j) => neighbours(i, j)));
  return places
    .sort((a, b) => Math.round(10 * (a.mm - b.mm)))
    .filter((place) => places.find((other) => isSame(place, other)) === place)
    .map(({ mm, at, between }) => ({
      kind: 'narrow',
      mm,
      at,
      feature: edges[between[0]].origin,
    }));
}
