import type { Feature, SolvedSide } from '@/lib/drawing/shapes';
import { middleOf } from '@/lib/geometry/box';
import { nearestOn } from '@/lib/geometry/contact';
import type { Point } from '@/lib/geometry/point';
import { pointAt } from '@/lib/geometry/span';

import { bandOf, type Reach } from './dimensions';
import type { LabelOptions, Wording } from './drafter';
import { spansOf } from '../editor/editor-marks';
import { outwardAt } from '../core/screen-spans';
import { either, LEVEL, roundAbout, seenStretch, type Spots } from './label-candidates';
import type { Scope } from '../core/stone';

/** A feature to label, and how it stands out. */
export type Subject = { feature: Feature; chosen: boolean; faulty: boolean };

export const ROWS = [11, 5, 28];
export const LEADERS = [14, 28];
/** With more sides than this, leaders would tangle: short sides wait for the user to zoom in. */
const FEW_SIDES = 16;
const MOST_CLEARANCE = 10;
/** Keeps a pinned label above the canvas's buttons. */
const PIN_MARGIN = { side: 4, bottom: 56 };

export const leadersFor = ({ finished }: Scope, { chosen, faulty }: Subject): number[] =>
  chosen || faulty || finished.outline.sides.length <= FEW_SIDES ? LEADERS : [];

export const optionsFor = ({ feature, chosen, faulty }: Subject): LabelOptions => ({
  feature,
  tag: chosen ? (faulty ? 'faultTag' : 'tag') : undefined,
});

export const toned = ({ faulty }: Subject, wording: Wording): Wording =>
  faulty ? wording.map((row) => ({ ...row, tone: 'fault' })) : wording;

const pinned =
  ({ x, y }: Point): Spots =>
  (size, room) => {
    const [across, down] = [size.width / 2 + PIN_MARGIN.side, size.height / 2 + PIN_MARGIN.side];
    const at = {
      x: Math.max(across, Math.min(room.maxX - across, x)),
      y: Math.max(down, Math.min(room.maxY - PIN_MARGIN.bottom - down, y)),
    };
    return [{ at, along: LEVEL }];
  };

/** What is selected is always labelled: over lines if it must be, and at the canvas's edge if it is out of view. */
export function insist(scope: Scope, subject: Subject, wording: Wording): void {
  const [span] = spansOf(scope, subject.feature);
  if (!subject.chosen || !span) return;
  const { room } = scope.drafter;
  const seen = seenStretch(room, span);
  const near = seen ? pointAt(seen, 0.5) : nearestOn(span, middleOf(room));
  const beside = roundAbout(near, outwardAt(span, 0.5), { gaps: seen ? [16] : [], leaderFrom: 0 });
  scope.drafter.write(wording, either(beside, pinned(near)), { ...optionsFor(subject), leeway: 'any' });
}

/** For a typed number that found no room beside its side: on a leader, which may cross the outline. */
export function squeezeIn(scope: Scope, subject: Subject, wording: Wording): void {
  const [span] = spansOf(scope, subject.feature);
  const gaps = leadersFor(scope, subject)
    .flatMap((gap) => [gap, gap + 28])
    .sort((a, b) => a - b);
  const spots = roundAbout(pointAt(span, 0.5), outwardAt(span, 0.5), { gaps, leaderFrom: 0, free: true });
  scope.drafter.write(wording, spots, { ...optionsFor(subject), leeway: 'crossing' });
}

export function reachFor(scope: Scope, subject: Subject, side: SolvedSide): Reach & { clearance: number } {
  const overhang = Math.max(0, side.segment.allowanceMm ?? 0) * scope.view.scale;
  const clearance = bandOf(side) + (overhang > MOST_CLEARANCE + ROWS[2] ? 0 : overhang);
  return { rows: ROWS, leaders: leadersFor(scope, subject), clearance };
}
