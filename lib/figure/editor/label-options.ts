import type { Feature } from '@/lib/drawing/feature';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { middleOf } from '@/lib/geometry/box';
import { nearestOn } from '@/lib/geometry/contact';
import { pointAt } from '@/lib/geometry/span';

import type { Context } from '../core/draw-piece';
import { outwardAt } from '../core/screen-spans';
import { bandOf, bumpOutOf, type DimensionOptions } from '../labels/dimensions';
import {
  inOrder,
  HORIZONTAL,
  aroundPoint,
  visibleStretch,
  type Candidates,
} from '../labels/label-candidates';
import type { LabelText } from '../labels/labeller';
import { clamp } from '../photo';
import { spansOf } from './editor-marks';

export type FeatureOptions = DimensionOptions & { feature: Feature; selected: boolean; faulty: boolean };

export const ROWS = [11, 5, 28];
export const LEADERS = [14, 28];
/** With more sides than this, leaders would tangle: short sides wait for the user to zoom in. */
const FEW_SIDES = 16;
/** A side's figure steps over an overhang or a bump-out up to this wide, and lies on a wider one. */
const MOST_CLEARANCE = 38;
/** Keeps a pinned label above the canvas's buttons. */
const PIN_MARGIN = { side: 4, bottom: 56 };

export function optionsFor(
  { cut }: Context,
  feature: Feature,
  selected: boolean,
  faulty: boolean,
): FeatureOptions {
  const leaders = selected || faulty || cut.sides.length <= FEW_SIDES ? LEADERS : [];
  const tag = selected ? (faulty ? 'faultTag' : 'tag') : undefined;
  return { feature, selected, faulty, leaders, rows: ROWS, tag, tone: faulty ? 'fault' : undefined };
}

export function clearanceOf(context: Context, side: SolvedSide): number {
  const overhang = Math.max(0, side.segment.allowanceMm ?? 0) * context.view.scale + bumpOutOf(context, side);
  return bandOf(side) + (overhang > MOST_CLEARANCE ? 0 : overhang);
}

/** What is selected is always labelled: over lines if it must be, and at the canvas's edge if it is out of view. */
export function labelSelected(context: Context, label: LabelText, options: FeatureOptions): void {
  const [span] = options.selected ? spansOf(context, options.feature) : [];
  if (!span) return;
  const { bounds } = context.labeller;
  const seen = visibleStretch(bounds, span);
  const near = seen ? pointAt(seen, 0.5) : nearestOn(span, middleOf(bounds));
  const beside = aroundPoint(near, outwardAt(span, 0.5), { gaps: seen ? [16] : [], leaderFrom: 0 });
  const pinned: Candidates = ({ width, height }) => {
    const [across, down] = [width / 2 + PIN_MARGIN.side, height / 2 + PIN_MARGIN.side];
    const y = clamp(near.y, down, bounds.maxY - PIN_MARGIN.bottom - down);
    return [{ at: { x: clamp(near.x, across, bounds.maxX - across), y }, along: HORIZONTAL }];
  };
  context.labeller.write(label, inOrder(beside, pinned), { ...options, overlap: 'any' });
}
