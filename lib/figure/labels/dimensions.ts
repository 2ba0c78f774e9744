import type { PlacedCutout, SolvedSide } from '@/lib/drawing/shapes';
import { middleOf } from '@/lib/geometry/box';
import { around } from '@/lib/geometry/loop';
import { advance, ORIGIN, plus, times, towards } from '@/lib/geometry/point';
import { lengthOf, line, pointAt, type Span } from '@/lib/geometry/span';
import { splashesOf, topsOf } from '@/lib/parts/cut-piece';

import {
  alongside,
  inOrder,
  exactly,
  HORIZONTAL,
  insideLoop,
  aroundPoint,
  visibleStretch,
  VERTICAL,
  type Candidates,
} from './label-candidates';
import type { Labeller, LabelOptions, LabelText } from './labeller';
import { angleText, cornerText, TEXT, finishedAngle, overallText } from './wording';
import { sideOnScreen, type Context } from '../core/draw-piece';
import { BAND_WIDTH } from '../core/edge-marks';
import type { TextStyle } from '../core/marks';
import type { LineStyle } from '../core/pen';
import { holds, outwardAt, spanOnScreen } from '../core/screen-spans';
import { toScreen } from '../core/viewport';

/** `leaders` are the lengths that a leader may have, best first. */
export type LeaderOptions = LabelOptions & { leaders: readonly number[] };

export type DimensionOptions = LeaderOptions & {
  /** The rows outside the span in which a dimension line may lie, best first. */
  rows: readonly number[];
  clearance?: number;
  /** Joins the dimension line to the span, as on paper. */
  witnessed?: boolean;
};

const INSIDE = [-7];
/** No figure fits between ticks that are nearer than this. */
const LEAST_RULED = 20;
const OVERHANG = 34;
const LEADER_FROM = 12;

/** The first version that finds room. */
export const writeAny = (
  labeller: Labeller,
  versions: readonly LabelText[],
  candidates: Candidates,
  options?: LabelOptions,
): boolean => versions.some((label) => labeller.write(label, candidates, options));

export const bandOf = ({ segment }: SolvedSide): number => (segment.edge === 'backsplash' ? BAND_WIDTH : 0);

/** How many points the bump-outs of a side stand out from it. */
export const bumpOutOf = ({ cut, view }: Context, { segment }: SolvedSide): number =>
  view.scale *
  Math.max(
    0,
    ...cut.piece.notches.flatMap((notch) =>
      notch.kind === 'bump-out' && notch.sideId === segment.id ? [notch.depthMm, notch.farDepthMm ?? 0] : [],
    ),
  );

/**
 * Labels a span on screen: on a dimension line if it is long enough, else beside it, inside it or on a leader.
 * Versions go from the best to the most compact.
 */
export function dimension(
  labeller: Labeller,
  span: Span,
  versions: readonly LabelText[],
  { rows, leaders, clearance = 0, witnessed, ...options }: DimensionOptions,
): boolean {
  const seen = visibleStretch(labeller.bounds, span);
  if (!seen) return false;
  const [middle, outward] = [pointAt(seen, 0.5), outwardAt(seen, 0.5)];
  const anchor = advance(middle, outward, clearance);
  const compactFirst = [...versions].reverse();
  const close = inOrder(
    alongside(span, { gaps: [5, 9], clearance, overhang: OVERHANG }),
    alongside(span, { gaps: INSIDE, overhang: 6 }),
    aroundPoint(anchor, outward, { gaps: [4], leaderFrom: LEADER_FROM, fan: 1 }),
  );
  const far = inOrder(
    aroundPoint(anchor, outward, { gaps: leaders, leaderFrom: 0, fan: 5 }),
    aroundPoint(middle, times(outward, -1), { gaps: leaders, leaderFrom: 0, fan: 3 }),
  );
  const ruled = alongside(span, {
    gaps: span.sweep ? [8] : rows,
    clearance,
    ruled: witnessed ? 'witnessed' : 'bare',
  });
  return (
    (lengthOf(seen) >= LEAST_RULED &&
      (writeAny(labeller, versions, ruled, options) ||
        writeAny(labeller, compactFirst, ruled, { ...options, overlap: 'crossing' }))) ||
    writeAny(labeller, compactFirst, close, options) ||
    writeAny(labeller, compactFirst, far, options)
  );
}

/** A letter that stands for a side. It stays level, since a turned Z is an N, and on the part, clear of narrow notches. */
export function writeLetter(
  labeller: Labeller,
  span: Span,
  letter: string,
  leaders: readonly number[],
): void {
  const [middle, outward] = [pointAt(span, 0.5), outwardAt(span, 0.5)];
  const ways = [times(outward, -1), outward];
  const candidates = inOrder(
    ...ways.map((way) => aroundPoint(middle, way, { gaps: [2.5, 8], leaderFrom: LEADER_FROM, fan: 1 })),
    ...ways.map((way) => aroundPoint(middle, way, { gaps: leaders, leaderFrom: 0, fan: 3 })),
  );
  labeller.write([{ ...TEXT.strong, text: letter }], candidates);
}

/** A short distance drawn where it lies, such as a setback, with its figure beside it. */
export function writeRun(labeller: Labeller, run: Span, label: LabelText, style: LineStyle): void {
  const [middle, aside] = [pointAt(run, 0.5), outwardAt(run, 0.5)];
  const across: Candidates = ({ width }) =>
    [1, -1].map((sign) => ({ at: advance(middle, aside, sign * (width / 2 + 3)), along: aside }));
  const led = aroundPoint(middle, aside, { gaps: [14, 28], leaderFrom: 0, free: true });
  const beyond = aroundPoint(run.from, towards(run.to, run.from), { gaps: [7], leaderFrom: 0, fan: 1 });
  labeller.rule(style, run);
  labeller.write(label, inOrder(alongside(run, { gaps: [0], overhang: -12 }), across, beyond, led));
}

/** At the corner where side `index` starts. */
export function writeAngle(
  context: Context,
  sides: readonly Span[],
  index: number,
  label: LabelText,
  options: LeaderOptions,
): boolean {
  const [before, after] = [around(sides, index, -1), sides[index]].map((side) => sideOnScreen(context, side));
  const turned = context.cut.outline.winding < 0;
  const outward = towards(ORIGIN, plus(outwardAt(before, turned ? 0 : 1), outwardAt(after, turned ? 1 : 0)));
  const [at, inward] = [toScreen(context.view, sides[index].from), times(outward, -1)];
  const candidates = inOrder(
    aroundPoint(at, inward, { gaps: [5, 10, 16], leaderFrom: 20, fan: 1 }),
    aroundPoint(at, outward, { gaps: [7, ...options.leaders], leaderFrom: LEADER_FROM, fan: 5 }),
    aroundPoint(at, inward, { gaps: options.leaders, leaderFrom: 0, fan: 3 }),
  );
  return holds(context.labeller.bounds, at) && writeAny(context.labeller, [label], candidates, options);
}

/** Names the radius, chamfer or step that is cut at a corner. */
export function writeCornerCut(
  { labeller, view, cut }: Context,
  cornerId: string,
  label: LabelText,
  options: LeaderOptions,
): boolean {
  const edge = cut.edges.find(({ origin }) => origin.kind === 'corner' && origin.id === cornerId);
  const seen = edge && visibleStretch(labeller.bounds, spanOnScreen(view, edge));
  if (!seen) return false;
  const [at, outward] = [pointAt(seen, 0.5), outwardAt(seen, 0.5)];
  const ways = [outward, times(outward, -1)];
  const candidates = inOrder(
    ...ways.map((way) => aroundPoint(at, way, { gaps: [6], leaderFrom: LEADER_FROM, fan: 1 })),
    ...ways.map((way) => aroundPoint(at, way, { gaps: options.leaders, leaderFrom: 0, fan: 5 })),
  );
  return writeAny(labeller, [label], candidates, options);
}

/** Each angle that is not square, and each radius, chamfer and step. Says whether all found room. */
export function writeCorners(context: Context, style: TextStyle, leaders: readonly number[]): boolean {
  const { sides } = context.cut;
  const placed = sides.flatMap(({ solved }, index) => {
    const [angle, treatment] = [angleText(finishedAngle(context.cut, index)), cornerText(context.cut, index)];
    return [
      !angle || writeAngle(context, sides, index, [{ ...style, text: angle }], { leaders }),
      !treatment || writeCornerCut(context, solved.segment.id, [{ ...style, text: treatment }], { leaders }),
    ];
  });
  return placed.every(Boolean);
}

/** The order in which to label cut-outs. */
export const largestFirst = (cutouts: readonly PlacedCutout[]): PlacedCutout[] =>
  [...cutouts].sort((a, b) => b.cutout.widthMm - a.cutout.widthMm);

/** Inside a cut-out if there is room, else beside it on a leader. */
export function writeCutout(
  { labeller, view }: Context,
  { cutout, centre, along }: PlacedCutout,
  versions: readonly LabelText[],
  { leaders, ...options }: LeaderOptions,
): boolean {
  const at = toScreen(view, centre);
  if (!holds(labeller.bounds, at)) return false;
  const [width, depth] = [cutout.widthMm * view.scale, cutout.depthMm * view.scale];
  const inside: Candidates = (size, bounds) =>
    Math.min(width, depth) > size.height && Math.max(width, depth) > size.width
      ? exactly(at, HORIZONTAL, VERTICAL)(size, bounds)
      : [];
  const beside = (free: boolean): Candidates =>
    inOrder(
      ...[1, -1].map((sign) => {
        const way = { x: sign * along.x, y: -sign * along.y };
        const rings = { gaps: free ? leaders : [4, ...leaders], leaderFrom: LEADER_FROM, fan: 5, free };
        return aroundPoint(advance(at, way, width / 2), way, rings);
      }),
    );
  const outside = cutout.kind === 'hole' ? versions : versions.slice(-1);
  const written = writeAny(labeller, versions, inside, options);
  // Any other label in a sink would seem to be the sink's.
  const across = line(
    advance(centre, along, -cutout.widthMm / 2),
    advance(centre, along, cutout.widthMm / 2),
  );
  labeller.avoid(spanOnScreen(view, across), depth);
  return (
    written ||
    (leaders.length > 0 && [false, true].some((free) => writeAny(labeller, outside, beside(free), options)))
  );
}

/** Each part's overall size on its part, under its number if there are several. */
export function writeParts({ labeller, view, cut }: Context): void {
  topsOf(cut).forEach((part) => {
    const candidates = insideLoop(part.edges.map((edge) => spanOnScreen(view, edge)));
    const number = { ...TEXT.part, text: part.number };
    const size = { ...TEXT.note, text: overallText(part) };
    const middle = exactly(toScreen(view, middleOf(part.box)), HORIZONTAL);
    if (topsOf(cut).length > 1) writeAny(labeller, [[number, size], [number]], candidates);
    else labeller.write([{ ...size, size: 10 }], part.edges.length <= 4 ? middle : candidates);
  });
}

/** Each back splash's number, on the part in front of it. */
export function writeSplashNumbers({ labeller, view, cut }: Context): void {
  for (const { number, run, copy } of splashesOf(cut))
    if (run && copy === 1)
      labeller.write(
        [{ ...TEXT.quiet, size: 10, text: number }],
        alongside(spanOnScreen(view, run), { gaps: [-3] }),
      );
}
