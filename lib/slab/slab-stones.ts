import { boxOf, type Box } from '@/lib/geometry/box';
import { polygon } from '@/lib/geometry/loop';
import { ORIGIN, type Point } from '@/lib/geometry/point';
import { moveSpan, type Span } from '@/lib/geometry/span';
import type { Piece } from '@/lib/model/piece';

import { cutList, type Drawing } from '@/lib/parts/cut-list';
import type { CutEdge } from '@/lib/drawing/shapes';

/** One thing that the saw cuts from a slab: a part or a back splash. */
export type Stone = {
  piece: Piece;
  kind: 'part' | 'splash';
  /** Its key in the piece's placements. */
  key: string;
  number: string;
  edges: Omit<CutEdge, 'origin'>[];
  openings: Span[][];
  box: Box;
};

export const rectangleOf = (width: number, height: number): Span[] =>
  polygon([ORIGIN, { x: width, y: 0 }, { x: width, y: height }, { x: 0, y: height }]);

/** Every part in the job, then every back splash. */
export function stonesOf(drawing: Drawing): Stone[] {
  const listed = cutList(drawing);
  const parts = listed.flatMap(({ piece, parts }) =>
    parts.map(({ key, number, edges, cutouts, box }): Stone => {
      return { piece, kind: 'part', key, number, edges, openings: cutouts.map(({ loop }) => loop), box };
    }),
  );
  const splashes = listed.flatMap(({ piece, splashes }) =>
    splashes.map(({ key, number, lengthMm, heightMm }): Stone => {
      const edges = rectangleOf(lengthMm, heightMm).map((span) => ({ ...span, finish: 'plain' as const }));
      return { piece, kind: 'splash', key, number, edges, openings: [], box: boxOf(edges) };
    }),
  );
  return [...parts, ...splashes];
}

export function moveStone(stone: Stone, move: (point: Point) => Point): Stone {
  const edges = stone.edges.map((edge) => moveSpan(edge, move));
  const openings = stone.openings.map((loop) => loop.map((span) => moveSpan(span, move)));
  return { ...stone, edges, openings, box: boxOf(edges) };
}
