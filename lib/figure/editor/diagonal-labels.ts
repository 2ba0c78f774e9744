import type { SolvedDiagonal } from '@/lib/drawing/shapes';
import { sidesUnder } from '@/lib/drawing/solve/overalls';
import { dot, minus } from '@/lib/geometry/point';
import { pointAt, type Span } from '@/lib/geometry/span';
import { writeMm } from '@/lib/units/length';

import type { LabelOptions, LabelText } from '../labels/labeller';
import { clearanceOf, labelSelected, LEADERS, ROWS, type FeatureOptions } from './label-options';
import { outwardAt, spanOnScreen } from '../core/screen-spans';
import { alongside, inOrder, aroundPoint, visibleStretch } from '../labels/label-candidates';
import { sideOnScreen, type Context } from '../core/draw-piece';
import { TEXT, joined } from '../labels/wording';

const OVERALL_ROWS = [29, 47];

/** On the line itself, as for a diagonal or a gap. */
export function writeOnLine(context: Context, span: Span, label: LabelText, options?: LabelOptions): boolean {
  const seen = visibleStretch(context.labeller.bounds, span);
  if (!seen) return false;
  const beside = aroundPoint(pointAt(seen, 0.5), outwardAt(seen, 0.5), {
    gaps: [6, ...LEADERS, 44],
    leaderFrom: 20,
    free: true,
  });
  const candidates = inOrder(alongside(span, { gaps: [0] }), beside);
  return Boolean(
    context.labeller.write(label, candidates, options) ||
    context.labeller.write(label, candidates, { ...options, overlap: 'any' }),
  );
}

/** On a dimension line beyond those of its sides, or else beside one of them. A leader would seem to point at the notch. */
function writeOverall(
  context: Context,
  options: FeatureOptions,
  span: SolvedDiagonal,
  label: LabelText,
): boolean {
  const { piece, outline } = context.cut;
  const under = sidesUnder(span.diagonal, piece).map((place) => outline.sides[place]);
  const depths = under.map(({ to }) => dot(minus(to, span.from), under[0].outward) * context.view.scale);
  const clearance = Math.max(0, ...depths) + clearanceOf(context, under[0]);
  const runs = under
    .filter(({ outward }) => dot(outward, under[0].outward) > 0.9)
    .map((side) => sideOnScreen(context, side));
  const candidates = inOrder(
    alongside(sideOnScreen(context, span), { gaps: OVERALL_ROWS, clearance, ruled: 'bare' }),
    ...runs.map((run) => alongside(run, { gaps: [-4], overhang: 10 })),
    ...runs.map((run) =>
      aroundPoint(pointAt(run, 0.5), outwardAt(run, 0.5), { gaps: ROWS, leaderFrom: Infinity, free: true }),
    ),
  );
  return Boolean(context.labeller.write(label, candidates, { ...options, overlap: 'crossing' }));
}

export function labelDiagonal(context: Context, options: FeatureOptions, span: SolvedDiagonal): void {
  const { measuredMm, overall } = span.diagonal;
  const text = joined(' ', writeMm(measuredMm), overall && 'overall');
  const label = [{ ...TEXT.strong, text }];
  if (overall && writeOverall(context, options, span, label)) return;
  if (!writeOnLine(context, spanOnScreen(context.view, span), label, options))
    labelSelected(context, label, options);
}
