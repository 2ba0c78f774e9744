import { advance, distance, minus } from '@/lib/geometry/point';
import { directionAt, lengthOf, line, pointAt, turnBetween, type Span } from '@/lib/geometry/span';
import type { EdgeKind } from '@/lib/model/piece';

import type { Pen } from './pen';
import { offsetSpan, outwardAt, stretchesIn, pointData } from './screen-spans';

export type MarkedEdge = Span & { finish: EdgeKind };

export const EDGE_NAMES: Record<EdgeKind, string> = {
  plain: 'Plain',
  polished: 'Polished',
  mitre45: '45° mitre',
  backsplash: 'Back splash',
};

export const BAND_WIDTH = 6;
const HATCH_STEP = 4.5;
const MITRE_INSET = 4;

/** How far a band's outer line runs on, in band widths, to meet the next round a corner. A joint ends both. */
function overrun(before: Span | undefined, after: Span | undefined): number | undefined {
  if (!before || !after) return undefined;
  const turn = turnBetween(before, after);
  return Math.abs(turn) < 1e-6 ? undefined : Math.max(-2, Math.min(2, Math.tan(-turn / 2)));
}

function drawBand(pen: Pen, edge: Span, atStart?: number, atEnd?: number): void {
  const width = BAND_WIDTH * pen.weight;
  const { from, to, sweep } = offsetSpan(edge, width);
  const outer = {
    from: advance(from, directionAt(edge, 0), -width * (atStart ?? 0)),
    to: advance(to, directionAt(edge, 1), width * (atEnd ?? 0)),
    sweep,
  };
  pen.stroke('hatch', outer);
  if (atStart === undefined) pen.stroke('hatch', line(edge.from, outer.from));
  if (atEnd === undefined) pen.stroke('hatch', line(edge.to, outer.to));
  for (const stretch of stretchesIn(pen.clip, edge)) {
    const length = lengthOf(stretch);
    const last = length - width * (1 - Math.min(1, atEnd ?? 0));
    for (let along = 0; along < length && along <= last; along += HATCH_STEP * Math.sqrt(pen.weight)) {
      const foot = pointAt(stretch, along / length);
      const head = advance(
        advance(foot, outwardAt(stretch, along / length), width),
        directionAt(stretch, along / length),
        width,
      );
      pen.add('hatch', `M${pointData(foot)}l${pointData(minus(head, foot))}`);
    }
  }
}

/** The hatched band of a back splash outside each run. The runs are on screen. */
export function drawBands(pen: Pen, runs: readonly Span[]): void {
  const meet = (before: Span, after: Span): boolean =>
    before !== after && distance(before.to, after.from) < 0.5;
  for (const run of runs) {
    const [before, after] = [runs.find((other) => meet(other, run)), runs.find((other) => meet(run, other))];
    drawBand(pen, run, overrun(before, run), overrun(run, after));
  }
}

/** The app's one vocabulary of edge marks. The edges are on screen. */
export function drawEdges(pen: Pen, edges: readonly MarkedEdge[]): void {
  for (const edge of edges) {
    pen.stroke(edge.finish === 'polished' ? 'polished' : 'plain', edge);
    if (edge.finish === 'mitre45') pen.stroke('mitre', offsetSpan(edge, -MITRE_INSET * pen.weight));
  }
}
