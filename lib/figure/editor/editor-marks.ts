import { isFault, type Finding } from '@/lib/drawing/checks/findings';
import type { Feature } from '@/lib/drawing/shapes';
import { around } from '@/lib/geometry/loop';
import { advance, type Point } from '@/lib/geometry/point';
import { chordOf, directionAt, line, type Span } from '@/lib/geometry/span';

import type { Nib } from '../core/pen';
import { spanOnScreen } from '../core/screen-spans';
import { LEVEL } from '../labels/label-candidates';
import type { Scope } from '../core/stone';
import { toScreen } from '../core/viewport';

export type Emphasis = { selected?: Feature; findings: readonly Finding[] };

const [CORNER, HANDLE, FAULT_RING] = [2.5, 5, 10];
/** Corner handles nearer together than this would hide the outline. */
const CROWDED = 9;
const ARM = 18;

/** A ring that labels keep off. */
function encircle({ drafter }: Scope, nib: Nib, at: Point, radius: number): void {
  drafter.pen.ring(nib, at, radius);
  drafter.avoid(line(advance(at, LEVEL, -radius), advance(at, LEVEL, radius)), 2 * radius);
}

/** The lines on screen that stand for a feature. For a corner, the start of each side that meets there. */
export function spansOf({ view, finished }: Scope, { kind, id }: Feature): Span[] {
  const { sides, diagonals } = finished.outline;
  const shown = (spans: readonly Span[]): Span[] => spans.map((span) => spanOnScreen(view, span));
  if (kind === 'diagonal') return shown(diagonals.filter(({ diagonal }) => diagonal.id === id));
  if (kind === 'seam') return shown(finished.seams.filter(({ seam }) => seam.id === id));
  if (kind === 'cutout') return shown(finished.cutouts.find(({ cutout }) => cutout.id === id)?.loop ?? []);
  const index = sides.findIndex(({ segment }) => segment.id === id);
  if (index < 0) return [];
  const [side, before] = shown([sides[index], around(sides, index, -1)]);
  if (kind === 'side') return [side];
  const arm = (of: Span, end: number, sign: number): Span =>
    line(side.from, advance(side.from, directionAt(of, end), sign * Math.min(ARM, chordOf(of))));
  return sides[index].cornerDeg === undefined ? [arm(side, 0, 1)] : [arm(side, 0, 1), arm(before, 1, -1)];
}

/** The outline as measured, where an allowance has moved the finished one off it, and the measured diagonals. */
export function drawMeasurements({ drafter, view, finished }: Scope): void {
  const { sides, diagonals } = finished.outline;
  if (finished.edges.length > 0 && sides.some(({ segment }) => segment.allowanceMm))
    for (const side of sides) drafter.pen.stroke('measured', spanOnScreen(view, side));
  for (const span of diagonals)
    if (!span.diagonal.overall) drafter.thin('centreLine', spanOnScreen(view, span));
}

export function drawHandles(scope: Scope, selected: Feature | undefined): void {
  const { drafter, view, finished } = scope;
  const { sides, closed } = finished.outline;
  sides.forEach((side, index) => {
    const nearest = Math.min(chordOf(side), chordOf(around(sides, index, -1))) * view.scale;
    if (nearest > CROWDED) drafter.pen.ring('corner', toScreen(view, side.from), CORNER);
  });
  const last = sides.at(-1);
  if (last && !closed && !finished.piece.closed)
    encircle(scope, 'handle', toScreen(view, last.to), HANDLE + 1);
  if (!selected) return;
  const spans = spansOf(scope, selected);
  for (const span of spans) drafter.pen.stroke('glow', span);
  if (selected.kind === 'cutout' || spans.length === 0) return;
  encircle(scope, 'handle', spans[0].from, HANDLE);
  if (selected.kind !== 'corner') encircle(scope, 'handle', spans[0].to, HANDLE);
}

/** A guessed side has its brackets and a cut-out at its starting size its dashes, so neither needs a ring. */
export function drawFindings(scope: Scope, findings: readonly Finding[]): void {
  const { drafter, view, finished } = scope;
  const { gap, sides } = finished.outline;
  const isGap = ({ kind }: Finding): boolean => kind === 'gap' || kind === 'open';
  if (gap && sides.length > 1) drafter.thin(findings.some(isGap) ? 'gap' : 'doubt', spanOnScreen(view, gap));
  for (const finding of findings) {
    const { kind, at, feature } = finding;
    if (kind === 'narrow' && at) encircle(scope, 'doubt', toScreen(view, at), FAULT_RING);
    if (!isFault(finding)) continue;
    // A gap too small to see is ringed; a wide one shows itself.
    const plain = isGap(finding) && (!gap || chordOf(gap) * view.scale > 2 * FAULT_RING);
    if (at && !plain && feature?.kind !== 'cutout') encircle(scope, 'fault', toScreen(view, at), FAULT_RING);
    if (feature && !isGap(finding))
      for (const span of spansOf(scope, feature)) {
        drafter.pen.stroke('faultGlow', span);
        drafter.pen.stroke('fault', span);
      }
  }
}
