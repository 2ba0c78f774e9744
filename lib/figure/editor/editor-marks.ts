import { isFault, type Finding } from '@/lib/drawing/checks/findings';
import type { Feature } from '@/lib/drawing/feature';
import { around } from '@/lib/geometry/loop';
import { advance, distance, type Point } from '@/lib/geometry/point';
import { chordOf, directionAt, line, type Span } from '@/lib/geometry/span';

import type { Context } from '../core/draw-piece';
import { rounded, type PathMark } from '../core/marks';
import type { LineStyle } from '../core/pen';
import { spanOnScreen } from '../core/screen-spans';
import { toScreen, type Viewport } from '../core/viewport';
import { HORIZONTAL } from '../labels/label-candidates';

export type Emphasis = { selected?: Feature; findings: readonly Finding[] };

const [CORNER, HANDLE, FAULT_RING] = [2.5, 5, 10];
/** Corner handles nearer together than this would hide the outline. */
const CROWDED = 9;
const ARM = 18;
const LEAST_STEP = 16;
const DOT = 1.4;

/** Dots at a round number of millimetres. Each row is one dashed line, which keeps the path short. */
export function dotGrid(view: Viewport): PathMark {
  const decade = 10 ** Math.floor(Math.log10(LEAST_STEP / view.scale));
  const factor = [1, 2, 5].find((each) => each * decade * view.scale >= LEAST_STEP) ?? 10;
  const step = factor * decade * view.scale;
  const origin = toScreen(view, { x: 0, y: 0 });
  const left = rounded((origin.x % step) - step - DOT / 2);
  let d = '';
  for (let y = origin.y % step; y < view.height; y += step) d += `M${left} ${rounded(y)}H${view.width}`;
  return {
    kind: 'path',
    d,
    stroke: 'rule',
    width: DOT,
    dash: `${DOT} ${(step - DOT).toFixed(3)}`,
    opacity: 0.7,
  };
}

/** A ring that labels keep off. */
function encircle({ labeller }: Context, style: LineStyle, at: Point, radius: number): void {
  labeller.pen.ring(style, at, radius);
  labeller.avoid(line(advance(at, HORIZONTAL, -radius), advance(at, HORIZONTAL, radius)), 2 * radius);
}

/** The lines on screen that stand for a feature. For a corner, the start of each side that meets there. */
export function spansOf({ view, cut }: Context, { kind, id }: Feature): Span[] {
  const [{ diagonals }, { edges: sides, notches, references }] = [cut.outline, cut.notched];
  const shown = (spans: readonly Span[]): Span[] => spans.map((span) => spanOnScreen(view, span));
  if (kind === 'diagonal') return shown(diagonals.filter(({ diagonal }) => diagonal.id === id));
  if (kind === 'seam') return shown(cut.seams.filter(({ seam }) => seam.id === id));
  if (kind === 'cutout') return shown(cut.cutouts.find(({ cutout }) => cutout.id === id)?.loop ?? []);
  if (kind === 'notch') return shown(notches.find(({ notch }) => notch.id === id)?.edges ?? []);
  if (kind === 'side') return shown(references.filter(({ segment }) => segment.id === id));
  const index = sides.findIndex(({ segment }) => segment.id === id);
  if (index < 0) return [];
  const [side, before] = shown([sides[index], around(sides, index, -1)]);
  const arm = (of: Span, end: number, sign: number): Span =>
    line(side.from, advance(side.from, directionAt(of, end), sign * Math.min(ARM, chordOf(of))));
  return sides[index].cornerDeg === undefined ? [arm(side, 0, 1)] : [arm(side, 0, 1), arm(before, 1, -1)];
}

/** The outline as measured, where an allowance has moved the finished one off it, and the measured diagonals. */
export function drawMeasurements({ labeller, view, cut }: Context): void {
  if (cut.edges.length > 0)
    for (const { from, to, solved } of cut.sides)
      if (distance(from, solved.from) + distance(to, solved.to) > 0.01)
        labeller.pen.stroke('measured', spanOnScreen(view, solved));
  for (const span of cut.outline.diagonals) labeller.thinLine('centreLine', spanOnScreen(view, span));
}

export function drawHandles(context: Context, selected: Feature | undefined): void {
  const { labeller, view, cut } = context;
  const [{ closed }, sides] = [cut.outline, cut.notched.edges];
  sides.forEach((side, index) => {
    const nearest = Math.min(chordOf(side), chordOf(around(sides, index, -1))) * view.scale;
    if (nearest > CROWDED) labeller.pen.ring('corner', toScreen(view, side.from), CORNER);
  });
  const last = sides.at(-1);
  if (last && !closed && !cut.piece.closed) encircle(context, 'handle', toScreen(view, last.to), HANDLE + 1);
  if (!selected) return;
  const spans = spansOf(context, selected);
  for (const span of spans) labeller.pen.stroke('glow', span);
  if (selected.kind === 'cutout' || selected.kind === 'notch' || spans.length === 0) return;
  encircle(context, 'handle', spans[0].from, HANDLE);
  if (selected.kind !== 'corner') encircle(context, 'handle', spans[0].to, HANDLE);
}

/** A guessed side has its brackets and a cut-out at its starting size its dashes, so neither needs a ring. */
export function drawFindings(context: Context, findings: readonly Finding[]): void {
  const { labeller, view, cut } = context;
  const { gap, sides } = cut.outline;
  const isGap = ({ kind }: Finding): boolean => kind === 'gap' || kind === 'open';
  if (gap && sides.length > 1)
    labeller.thinLine(findings.some(isGap) ? 'gap' : 'doubt', spanOnScreen(view, gap));
  for (const finding of findings) {
    const { at, feature } = finding;
    if (!isFault(finding)) continue;
    // A gap too small to see is ringed; a wide one shows itself.
    const plain = isGap(finding) && (!gap || chordOf(gap) * view.scale > 2 * FAULT_RING);
    if (at && !plain && feature?.kind !== 'cutout')
      encircle(context, 'fault', toScreen(view, at), FAULT_RING);
    if (feature && !isGap(finding))
      for (const span of spansOf(context, feature)) {
        labeller.pen.stroke('faultGlow', span);
        labeller.pen.stroke('fault', span);
      }
  }
}
