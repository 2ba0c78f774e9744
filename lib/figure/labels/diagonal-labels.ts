import type { SolvedDiagonal } from '@/lib/drawing/shapes';
import { sidesUnder } from '@/lib/drawing/solve/overalls';
import { dot, minus } from '@/lib/geometry/point';
import { pointAt, type Span } from '@/lib/geometry/span';
import { writeMm } from '@/lib/units/length';

import type { LabelOptions, Wording } from './drafter';
import { insist, LEADERS, optionsFor, reachFor, ROWS, toned, type Subject } from './label-subject';
import { outwardAt, spanOnScreen } from '../core/screen-spans';
import { alongside, either, roundAbout, seenStretch } from './label-candidates';
import { sideOnScreen, type Scope } from '../core/stone';
import { FIGURES, joined } from './wording';

const OVERALL_ROWS = [29, 47];

/** On the line itself, as for a diagonal or a gap. */
export function writeOnLine(scope: Scope, span: Span, wording: Wording, options?: LabelOptions): boolean {
  const seen = seenStretch(scope.drafter.room, span);
  if (!seen) return false;
  const beside = roundAbout(pointAt(seen, 0.5), outwardAt(seen, 0.5), {
    gaps: [6, ...LEADERS, 44],
    leaderFrom: 20,
    free: true,
  });
  const spots = either(alongside(span, { gaps: [0] }), beside);
  return (
    scope.drafter.write(wording, spots, options) ||
    scope.drafter.write(wording, spots, { ...options, leeway: 'any' })
  );
}

/** On a dimension line beyond those of its sides, or else beside one of them. A leader would seem to point at the notch. */
function writeOverall(scope: Scope, subject: Subject, span: SolvedDiagonal, wording: Wording): boolean {
  const { piece, outline } = scope.finished;
  const under = sidesUnder(span.diagonal, piece).map((place) => outline.sides[place]);
  const depths = under.map(({ to }) => dot(minus(to, span.from), under[0].outward) * scope.view.scale);
  const clearance = Math.max(0, ...depths) + reachFor(scope, subject, under[0]).clearance;
  const runs = under
    .filter(({ outward }) => dot(outward, under[0].outward) > 0.9)
    .map((side) => sideOnScreen(scope, side));
  const spots = either(
    alongside(sideOnScreen(scope, span), { gaps: OVERALL_ROWS, clearance, ruled: 'bare' }),
    ...runs.map((run) => alongside(run, { gaps: [-4], overhang: 10 })),
    ...runs.map((run) =>
      roundAbout(pointAt(run, 0.5), outwardAt(run, 0.5), { gaps: ROWS, leaderFrom: Infinity, free: true }),
    ),
  );
  return scope.drafter.write(wording, spots, { ...optionsFor(subject), leeway: 'crossing' });
}

export function labelDiagonal(scope: Scope, subject: Subject, span: SolvedDiagonal): void {
  const { measuredMm, overall } = span.diagonal;
  const text = joined(' ', writeMm(measuredMm), overall && 'overall');
  const wording = toned(subject, [{ ...FIGURES.strong, text }]);
  if (overall && writeOverall(scope, subject, span, wording)) return;
  if (!writeOnLine(scope, spanOnScreen(scope.view, span), wording, optionsFor(subject)))
    insist(scope, subject, wording);
}
