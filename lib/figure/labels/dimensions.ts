import type { Feature, PlacedCutout, SolvedSide } from '@/lib/drawing/shapes';
import { middleOf } from '@/lib/geometry/box';
import { around } from '@/lib/geometry/loop';
import { advance, ORIGIN, plus, times, towards, type Point } from '@/lib/geometry/point';
import { lengthOf, pointAt, type Span } from '@/lib/geometry/span';
import { splashesOf, topsOf } from '@/lib/parts/cut-piece';

import { BAND_WIDTH } from '../core/edge-marks';
import type { Nib } from '../core/pen';
import { holds, outwardAt, spanOnScreen } from '../core/screen-spans';
import { sideOnScreen, type Scope } from '../core/stone';
import { toScreen } from '../core/viewport';
import type { Drafter, LabelOptions, Wording } from './drafter';
import {
  alongside,
  either,
  exactly,
  LEVEL,
  onStone,
  roundAbout,
  seenStretch,
  UPRIGHT,
  type Spots,
} from './label-candidates';
import { FIGURES, overallText } from './wording';

export type Reach = {
  /** The rows outside the span in which a dimension line may lie, best first. */
  rows: readonly number[];
  /** How far away a label on a leader may be. */
  leaders: readonly number[];
  clearance?: number;
  /** Joins the dimension line to the span, as on paper. */
  witnessed?: boolean;
};

const INSIDE = [-7];
/** No figure fits between ticks that are nearer than this. */
const LEAST_RULED = 20;
const OVERHANG = 34;
const LEADER_FROM = 12;

/** The first wording that finds room. */
export const writeAny = (
  drafter: Drafter,
  wordings: readonly Wording[],
  spots: Spots,
  options?: LabelOptions,
): boolean => wordings.some((wording) => drafter.write(wording, spots, options));

export const bandOf = ({ segment }: SolvedSide): number => (segment.edge === 'backsplash' ? BAND_WIDTH : 0);

/**
 * Labels a span on screen: on a dimension line if it is long enough, else beside it, inside it or on a leader.
 * Wordings go from the best to the most compact.
 */
export function dimension(
  drafter: Drafter,
  span: Span,
  wordings: readonly Wording[],
  { rows, leaders, clearance = 0, witnessed }: Reach,
  options?: LabelOptions,
): boolean {
  const seen = seenStretch(drafter.room, span);
  if (!seen) return false;
  const [middle, outward] = [pointAt(seen, 0.5), outwardAt(seen, 0.5)];
  const anchor = advance(middle, outward, clearance);
  const compactFirst = [...wordings].reverse();
  const close = either(
    alongside(span, { gaps: [5, 9], clearance, overhang: OVERHANG }),
    alongside(span, { gaps: INSIDE, overhang: 6 }),
    roundAbout(anchor, outward, { gaps: [4], leaderFrom: LEADER_FROM, fan: 1 }),
  );
  const far = either(
    roundAbout(anchor, outward, { gaps: leaders, leaderFrom: 0, fan: 5 }),
    roundAbout(middle, times(outward, -1), { gaps: leaders, leaderFrom: 0, fan: 3 }),
  );
  const ruled = alongside(span, {
    gaps: span.sweep ? [8] : rows,
    clearance,
    ruled: witnessed ? 'witnessed' : 'bare',
  });
  return (
    (lengthOf(seen) >= LEAST_RULED &&
      (writeAny(drafter, wordings, ruled, options) ||
        writeAny(drafter, compactFirst, ruled, { ...options, leeway: 'crossing' }))) ||
    writeAny(drafter, compactFirst, close, options) ||
    writeAny(drafter, compactFirst, far, options)
  );
}

/** A letter that stands for a side. It stays level, since a turned Z is an N, and on the stone, clear of narrow notches. */
export function writeLetter(drafter: Drafter, span: Span, letter: string, leaders: readonly number[]): void {
  const [middle, outward] = [pointAt(span, 0.5), outwardAt(span, 0.5)];
  const ways = [times(outward, -1), outward];
  const spots = either(
    ...ways.map((way) => roundAbout(middle, way, { gaps: [2.5, 8], leaderFrom: LEADER_FROM, fan: 1 })),
    ...ways.map((way) => roundAbout(middle, way, { gaps: leaders, leaderFrom: 0, fan: 3 })),
  );
  drafter.write([{ ...FIGURES.strong, text: letter }], spots);
}

/** A short distance drawn where it lies, such as a setback, with its figure beside it. */
export function writeRun(drafter: Drafter, run: Span, wording: Wording, nib: Nib): void {
  const [middle, aside] = [pointAt(run, 0.5), outwardAt(run, 0.5)];
  const across: Spots = ({ width }) =>
    [1, -1].map((sign) => ({ at: advance(middle, aside, sign * (width / 2 + 3)), along: aside }));
  const led = roundAbout(middle, aside, { gaps: [14, 28], leaderFrom: 0, free: true });
  const beyond = roundAbout(run.from, towards(run.to, run.from), { gaps: [7], leaderFrom: 0, fan: 1 });
  drafter.rule(nib, run);
  drafter.write(wording, either(alongside(run, { gaps: [0], overhang: -12 }), across, beyond, led));
}

export type CornerOnScreen = { at: Point; outward: Point };

/** The corner at which side `index` starts. A radius or chamfer is pointed at where it is cut. */
export function cornerOnScreen(scope: Scope, sides: readonly Span[], index: number): CornerOnScreen {
  const [before, after] = [around(sides, index, -1), sides[index]].map((side) => sideOnScreen(scope, side));
  const turned = scope.finished.outline.winding < 0;
  const both = plus(outwardAt(before, turned ? 0 : 1), outwardAt(after, turned ? 1 : 0));
  return { at: toScreen(scope.view, sides[index].from), outward: towards(ORIGIN, both) };
}

export function writeAngle(
  drafter: Drafter,
  { at, outward }: CornerOnScreen,
  wording: Wording,
  leaders: readonly number[],
  options?: LabelOptions,
): boolean {
  const inward = times(outward, -1);
  const spots = either(
    roundAbout(at, inward, { gaps: [5, 10, 16], leaderFrom: 20, fan: 1 }),
    roundAbout(at, outward, { gaps: [7, ...leaders], leaderFrom: LEADER_FROM, fan: 5 }),
    roundAbout(at, inward, { gaps: leaders, leaderFrom: 0, fan: 3 }),
  );
  return holds(drafter.room, at) && drafter.write(wording, spots, options);
}

/** Names the radius, chamfer or step that is cut at a corner. */
export function writeCornerCut(
  { drafter, view, finished }: Scope,
  cornerId: string,
  wording: Wording,
  leaders: readonly number[],
  options?: LabelOptions,
): boolean {
  const edge = finished.edges.find(({ origin }) => origin.kind === 'corner' && origin.id === cornerId);
  const seen = edge && seenStretch(drafter.room, spanOnScreen(view, edge));
  if (!seen) return false;
  const [at, outward] = [pointAt(seen, 0.5), outwardAt(seen, 0.5)];
  const spots = [outward, times(outward, -1)].flatMap((way) => [
    roundAbout(at, way, { gaps: [6], leaderFrom: LEADER_FROM, fan: 1 }),
    roundAbout(at, way, { gaps: leaders, leaderFrom: 0, fan: 5 }),
  ]);
  return drafter.write(wording, either(spots[0], spots[2], spots[1], spots[3]), options);
}

/** Inside a cut-out if there is room, else beside it on a leader. */
export function writeCutout(
  { drafter, view }: Scope,
  { cutout, centre, along }: PlacedCutout,
  wordings: readonly Wording[],
  leaders: readonly number[],
  options: LabelOptions = {},
): boolean {
  const feature: Feature = { kind: 'cutout', id: cutout.id };
  const at = toScreen(view, centre);
  if (!holds(drafter.room, at)) return false;
  const [width, depth] = [cutout.widthMm * view.scale, cutout.depthMm * view.scale];
  const inside: Spots = (size, room) =>
    Math.min(width, depth) > size.height && Math.max(width, depth) > size.width
      ? exactly(at, LEVEL, UPRIGHT)(size, room)
      : [];
  const beside = (free: boolean): Spots =>
    either(
      ...[1, -1].map((sign) => {
        const way = { x: sign * along.x, y: -sign * along.y };
        const rings = { gaps: free ? leaders : [4, ...leaders], leaderFrom: LEADER_FROM, fan: 5, free };
        return roundAbout(advance(at, way, width / 2), way, rings);
      }),
    );
  const outside = cutout.kind === 'hole' ? wordings : wordings.slice(-1);
  return (
    writeAny(drafter, wordings, inside, { feature, ...options }) ||
    (leaders.length > 0 &&
      [false, true].some((free) => writeAny(drafter, outside, beside(free), { feature, ...options })))
  );
}

/** Each part's overall size on its stone, under its number if there are several. */
export function writeParts({ drafter, view, finished }: Scope): void {
  topsOf(finished).forEach((part) => {
    const spots = onStone(part.edges.map((edge) => spanOnScreen(view, edge)));
    const number = { ...FIGURES.part, text: part.number };
    const size = { ...FIGURES.note, text: overallText(part) };
    const middle = exactly(toScreen(view, middleOf(part.box)), LEVEL);
    if (topsOf(finished).length > 1) writeAny(drafter, [[number, size], [number]], spots);
    else drafter.write([{ ...size, size: 10 }], part.edges.length <= 4 ? middle : spots);
  });
}

/** Each back splash's number, on the stone in front of it. */
export function writeSplashNumbers({ drafter, view, finished }: Scope): void {
  for (const { number, run, copy } of splashesOf(finished))
    if (run && copy === 1)
      drafter.write(
        [{ ...FIGURES.quiet, size: 10, text: number }],
        alongside(spanOnScreen(view, run), { gaps: [-3] }),
      );
}
