import { boxOf, type Box } from '@/lib/geometry/box';
import { reverseLoop } from '@/lib/geometry/loop';
import { reverseSpan, type Span } from '@/lib/geometry/span';
import type { CutPiece } from '@/lib/parts/cut-piece';

import type { Drafter } from '../labels/drafter';
import { BAND_WIDTH, drawEdges, type MarkedEdge } from './edge-marks';
import type { Pen } from './pen';
import { loopPath, offsetSpan, spanOnScreen } from './screen-spans';
import type { Viewport } from './viewport';

/** A piece being drawn: with what, and through which window. */
export type Scope = { drafter: Drafter; view: Viewport; finished: CutPiece };

/** The finished loop or, while the piece is open or at fault, its sides as far as they go. */
function edgesOf({ edges, outline }: CutPiece): MarkedEdge[] {
  if (edges.length > 0) return edges;
  const sides = outline.sides.map(({ from, to, sweep, segment }) => ({
    from,
    to,
    sweep,
    finish: segment.edge,
  }));
  return outline.winding > 0 ? sides : reverseLoop(sides);
}

export const extentOf = (finished: CutPiece): Box => boxOf(edgesOf(finished));

/** A side on screen, turned if need be to run anticlockwise round the stone as `outwardAt` expects. */
export const sideOnScreen = ({ view, finished }: Scope, { from, to, sweep }: Span): Span =>
  spanOnScreen(view, finished.outline.winding > 0 ? { from, to, sweep } : reverseSpan({ from, to, sweep }));

/** The stone with its edge marks, cut-outs and seams. Cut-outs named in `unsure` are dashed. */
export function drawStone(
  pen: Pen,
  view: Viewport,
  finished: CutPiece,
  unsure: readonly string[] = [],
): void {
  const edges = edgesOf(finished).map((edge) => spanOnScreen(view, edge));
  if (finished.piece.closed || finished.outline.closed) pen.add('stone', loopPath(edges));
  drawEdges(pen, edges);
  for (const { cutout, loop } of finished.cutouts) {
    const shown = loop.map((span) => spanOnScreen(view, span));
    pen.add('opening', loopPath(shown));
    for (const span of shown) pen.stroke(unsure.includes(cutout.id) ? 'doubt' : 'plain', span);
  }
  for (const seam of finished.seams) pen.stroke('seam', spanOnScreen(view, seam));
}

/** Keeps labels off what `drawStone` draws. */
export function fenceStone({ drafter, view, finished }: Scope): void {
  for (const edge of edgesOf(finished)) {
    const shown = spanOnScreen(view, edge);
    drafter.fence(shown, edge.finish === 'polished' ? 3 : 1);
    if (edge.finish === 'backsplash') drafter.avoid(offsetSpan(shown, BAND_WIDTH / 2), BAND_WIDTH);
    if (edge.finish === 'mitre45') drafter.avoid(offsetSpan(shown, -BAND_WIDTH / 2), BAND_WIDTH / 2);
  }
  for (const { loop } of finished.cutouts) for (const span of loop) drafter.fence(spanOnScreen(view, span));
  for (const seam of finished.seams) drafter.fence(spanOnScreen(view, seam), 2);
}
