import type { CutEdge, SolvedSide } from '@/lib/drawing/shapes';

/** A side's own edge in the anticlockwise loop, without the radii and chamfers at its ends. */
export type SideRun = {
  edge: CutEdge;
  side: SolvedSide;
  /** The side's place in the order in which they were drawn. */
  order: number;
};

export function sideRuns(edges: CutEdge[], sides: SolvedSide[]): SideRun[] {
  const orders = new Map(sides.map(({ segment }, order) => [segment.id, order]));
  return edges.flatMap((edge) => {
    const order = edge.origin.kind === 'side' ? orders.get(edge.origin.id) : undefined;
    return order === undefined ? [] : { edge, side: sides[order], order };
  });
}
