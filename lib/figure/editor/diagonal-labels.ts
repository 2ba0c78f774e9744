import type { SolvedDiagonal } from '@/lib/drawing/shapes';
import { pointAt, type Span } from '@/lib/geometry/span';
import { writeMm } from '@/lib/units/length';

import type { LabelOptions, LabelText } from '../labels/labeller';
import { labelSelected, LEADERS, type FeatureOptions } from './label-options';
import { outwardAt, spanOnScreen } from '../core/screen-spans';
import { alongside, inOrder, aroundPoint, visibleStretch } from '../labels/label-candidates';
import type { Context } from '../core/draw-piece';
import { TEXT } from '../labels/wording';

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

export function labelDiagonal(context: Context, options: FeatureOptions, span: SolvedDiagonal): void {
  const label = [{ ...TEXT.strong, text: writeMm(span.diagonal.measuredMm) }];
  if (!writeOnLine(context, spanOnScreen(context.view, span), label, options))
    labelSelected(context, label, options);
}
