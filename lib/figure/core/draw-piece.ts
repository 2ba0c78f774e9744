import { boxOf, type Box } from '@/lib/geometry/box';
import { reverseLoop } from '@/lib/geometry/loop';
import { reverseSpan, type Span } from '@/lib/geometry/span';
import { splashesOf, type CutPiece } from '@/lib/parts/cut-piece';

import { BAND_WIDTH, drawBands, drawEdges, type MarkedEdge } from './edge-marks';
import type { Pen } from './pen';
import { loopPath, offsetSpan, spanOnScreen } from './screen-spans';
import type { Viewport } from './viewport';
import type { Labeller } from '../labels/labeller';

/** A piece being drawn: with what, and through which window. */
export type Context = { labeller: Labeller; view: Viewport; cut: CutPiece };

/** The finished loop or, while the piece is open or at fault, its sides as far as they go. */
function edgesOf({ edges, outline, notched }: CutPiece): MarkedEdge[] {
  if (edges.length > 0) return edges;
  const sides = notched.edges.map(({ from, to, sweep, segment }) => ({
    from,
    to,
    sweep,
    finish: segment.edge,
  }));
  return outline.winding > 0 ? sides : reverseLoop(sides);
}

/** Where back splashes stand, between their stops and joints. Until there are parts, along their whole sides. */
const bandsOf = (cut: CutPiece): Span[] =>
  cut.parts.length > 0
    ? splashesOf(cut).flatMap(({ run, copy }) => (run && copy === 1 ? run : []))
    : edgesOf(cut).filter(({ finish }) => finish === 'backsplash');

export const extentOf = (cut: CutPiece): Box => boxOf(edgesOf(cut));

/** A side on screen, turned if need be to run anticlockwise round the part as `outwardAt` expects. */
export const sideOnScreen = ({ view, cut }: Context, { from, to, sweep }: Span): Span =>
  spanOnScreen(view, cut.outline.winding > 0 ? { from, to, sweep } : reverseSpan({ from, to, sweep }));

/** The piece with its edge marks, cut-outs and seams. Cut-outs named in `unsure` are dashed. */
export function drawPiece(pen: Pen, view: Viewport, cut: CutPiece, unsure: readonly string[] = []): void {
  const edges = edgesOf(cut).map((edge) => spanOnScreen(view, edge));
  if (cut.piece.closed || cut.outline.closed) pen.add('face', loopPath(edges));
  drawEdges(pen, edges);
  drawBands(
    pen,
    bandsOf(cut).map((run) => spanOnScreen(view, run)),
  );
  for (const { cutout, loop } of cut.cutouts) {
    const shown = loop.map((span) => spanOnScreen(view, span));
    pen.add('opening', loopPath(shown));
    if (unsure.includes(cutout.id)) for (const span of shown) pen.stroke('doubt', span);
    else drawEdges(pen, shown);
  }
  for (const seam of cut.seams) pen.stroke('seam', spanOnScreen(view, seam));
}

/** Keeps labels off what `drawPiece` draws. */
export function keepLabelsOff({ labeller, view, cut }: Context): void {
  for (const edge of edgesOf(cut)) {
    const shown = spanOnScreen(view, edge);
    labeller.addOutline(shown, edge.finish === 'polished' ? 3 : 1);
    if (edge.finish === 'backsplash') labeller.avoid(offsetSpan(shown, BAND_WIDTH / 2), BAND_WIDTH);
    if (edge.finish === 'mitre45') labeller.avoid(offsetSpan(shown, -BAND_WIDTH / 2), BAND_WIDTH / 2);
  }
  for (const { loop } of cut.cutouts) for (const span of loop) labeller.addOutline(spanOnScreen(view, span));
  for (const seam of cut.seams) labeller.addOutline(spanOnScreen(view, seam), 2);
}
