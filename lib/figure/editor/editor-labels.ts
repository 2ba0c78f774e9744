import { sameStretch } from '@/lib/drawing/notches/layout';
import type { PlacedCutout, PlacedNotch, SolvedDiagonal, SolvedSide } from '@/lib/drawing/shapes';
import { baseOf, zeroOf, type Reference } from '@/lib/drawing/station';
import { around } from '@/lib/geometry/loop';
import { midpoint, times, type Point } from '@/lib/geometry/point';
import { chordOf, lengthOf, line, pointAt, type Span } from '@/lib/geometry/span';
import { writeDegrees } from '@/lib/units/angle';
import { sizeText, writeMm } from '@/lib/units/length';
import { joined } from '@/lib/units/text';

import { clearanceOf, labelSelected, LEADERS, ROWS, type FeatureOptions } from './label-options';
import { sideOnScreen, type Context } from '../core/draw-piece';
import { outwardAt, spanOnScreen } from '../core/screen-spans';
import { toScreen } from '../core/viewport';
import { stationOn, setbackFrom } from '../labels/cutout-position';
import {
  dimension,
  writeAngle,
  writeCornerCut,
  writeCutout,
  writeRun,
  type LeaderOptions,
} from '../labels/dimensions';
import {
  alongside,
  aroundPoint,
  exactly,
  HORIZONTAL,
  inOrder,
  visibleStretch,
} from '../labels/label-candidates';
import type { LabelText } from '../labels/labeller';
import {
  angleText,
  bracketed,
  curveText,
  cutoutLabels,
  cutoutSizeText,
  enteredMm,
  TEXT,
  isMeasured,
  isRound,
  named,
  sideWorkText,
  styleOf,
  treatmentText,
} from '../labels/wording';

/** In points: the shortest side that a crowded drawing labels, and the shortest that it letters too. */
const [LEAST_LABELLED, LEAST_LETTERED] = [14, 50];

/** Messages name sides by letter, so each carries its own. The bare figure is for when nothing more fits. */
function sideLabels(
  { cut }: Context,
  side: SolvedSide,
): { full: LabelText[]; lettered: LabelText; bare: LabelText } {
  const round = isRound(cut);
  const sign = round ? 'Ø' : '';
  const figure = { ...styleOf(side), text: bracketed(side, sign + writeMm(enteredMm(side))) };
  const length = round ? figure : { ...figure, text: named(side.letter, figure.text) };
  // A notched side is cut as several edges, so it has no one length as cut.
  const cutMm = chordOf(cut.sides.find(({ solved }) => solved.segment === side.segment) ?? side);
  const differs = Math.abs(cutMm - chordOf(side)) >= 0.5;
  const more = joined(
    ' · ',
    !round && curveText(side, side),
    side.segment.riseMm !== undefined && `rise ${writeMm(side.segment.riseMm)}`,
    side.segment.runDepthMm !== undefined && `${writeMm(side.segment.runDepthMm)} deep`,
    differs && `cut ${sign}${writeMm(cutMm)}`,
    sideWorkText(side),
  );
  const full = more
    ? [[{ ...length, text: `${length.text} · ${more}` }], [length, { ...TEXT.quiet, size: 10, text: more }]]
    : [[length]];
  return { full, lettered: [length], bare: [figure] };
}

/** On a crowded drawing, a figure beside something this small could not be told from its neighbour's. */
const isTooSmall = (
  { view }: Context,
  { leaders }: FeatureOptions,
  least: number,
  ...sides: SolvedSide[]
): boolean => leaders.length === 0 && sides.some((side) => lengthOf(side) * view.scale < least);

function labelSide(context: Context, options: FeatureOptions, side: SolvedSide): void {
  if (isTooSmall(context, options, LEAST_LABELLED, side)) return;
  const { full, lettered, bare } = sideLabels(context, side);
  const span = sideOnScreen(context, side);
  const write = (tried: LabelText[]): boolean =>
    dimension(context.labeller, span, tried, { ...options, clearance: clearanceOf(context, side) });
  if (
    (!isTooSmall(context, options, LEAST_LETTERED, side) &&
      (write(full) || (full.length > 1 && write([lettered])))) ||
    write([bare])
  )
    return;
  if (options.selected || !isMeasured(side)) return labelSelected(context, lettered, options);
  // A typed number is worth a leader that crosses the outline.
  const gaps = [...options.leaders, ...options.leaders.map((gap) => gap + 28)];
  const candidates = aroundPoint(pointAt(span, 0.5), outwardAt(span, 0.5), {
    gaps,
    leaderFrom: 0,
    free: true,
  });
  context.labeller.write(lettered, candidates, { ...options, overlap: 'crossing' });
}

function labelCorner(context: Context, options: FeatureOptions, index: number): void {
  const sides = context.cut.notched.edges;
  const { cornerDeg, segment } = sides[index];
  if (isTooSmall(context, options, LEAST_LABELLED, around(sides, index, -1), sides[index])) return;
  const wanted = options.selected || options.faulty;
  const angle = wanted && cornerDeg !== undefined ? `${writeDegrees(cornerDeg)}°` : angleText(cornerDeg);
  if (angle && sides.length > 2) {
    const label = [{ ...(segment.cornerAngle ? TEXT.strong : TEXT.quiet), text: angle }];
    if (!writeAngle(context, sides, index, label, options)) labelSelected(context, label, options);
  }
  if (!segment.cornerTreatment) return;
  const label = [{ ...TEXT.note, text: treatmentText(segment.cornerTreatment) }];
  writeCornerCut(context, segment.id, label, { leaders: options.leaders, feature: options.feature });
}

/** The distance along the side as measured, which is the one that was typed. Gives the side. */
function writeStation(context: Context, station: Reference, point: Point): SolvedSide {
  const { references } = context.cut.notched;
  const [side, zero] = [baseOf(references, station), zeroOf(references, station)];
  const counted = station.fromEnd ? line(side.from, zero) : line(zero, side.to);
  const { run, mm, foot } = stationOn(counted, station, point);
  const label = [{ ...TEXT.part, size: 12, text: writeMm(mm) }];
  const clearance = clearanceOf(context, side);
  if (chordOf(run) > 0.05)
    dimension(context.labeller, sideOnScreen(context, run), [label], {
      rows: ROWS,
      leaders: LEADERS,
      clearance,
    });
  context.labeller.thinLine('centreLine', spanOnScreen(context.view, line(point, foot)));
  return side;
}

function labelCutout(context: Context, options: FeatureOptions, placed: PlacedCutout): void {
  const { cutout, name, centre } = placed;
  const hole = cutout.kind === 'hole';
  const short = [{ ...TEXT.quiet, text: hole ? cutoutSizeText(cutout) : name }];
  const leaders = options.selected || options.faulty || !hole ? options.leaders : [];
  const versions = options.selected || options.faulty ? [short] : cutoutLabels(placed);
  if (!writeCutout(context, placed, versions, { ...options, leaders }))
    labelSelected(context, short, options);
  if (!options.selected) return;
  const setback = setbackFrom(writeStation(context, cutout, centre), placed);
  const figure = [{ ...TEXT.part, size: 12, text: writeMm(setback.mm) }];
  writeRun(context.labeller, spanOnScreen(context.view, setback.run), figure, 'chosen');
}

/** On the line itself, as for a diagonal or a gap; failing that beside it, or over other lines. */
export function writeOnLine(
  { labeller }: Context,
  span: Span,
  label: LabelText,
  options: LeaderOptions,
): boolean {
  const seen = visibleStretch(labeller.bounds, span);
  if (!seen) return false;
  const gaps = options.leaders.length > 0 ? [6, ...options.leaders, 44] : [6];
  const beside = aroundPoint(pointAt(seen, 0.5), outwardAt(seen, 0.5), { gaps, leaderFrom: 20, free: true });
  const candidates = inOrder(alongside(span, { gaps: [0] }), beside);
  return Boolean(
    labeller.write(label, candidates, options) ??
    labeller.write(label, candidates, { ...options, overlap: 'any' }),
  );
}

function labelDiagonal(context: Context, options: FeatureOptions, span: SolvedDiagonal): void {
  const label = [{ ...TEXT.strong, text: writeMm(span.diagonal.measuredMm) }];
  if (!writeOnLine(context, spanOnScreen(context.view, span), label, options))
    labelSelected(context, label, options);
}

/** Its sizes in one label, since its edges are mostly too short for their own; when selected, its distance too. */
function labelNotch(
  context: Context,
  options: FeatureOptions,
  { notch, side, edges, guessed }: PlacedNotch,
): void {
  const sizes =
    notch.kind === 'corner'
      ? sizeText(notch.beforeMm, notch.afterMm)
      : joined(
          '/',
          sizeText(notch.widthMm, notch.depthMm),
          notch.farDepthMm !== undefined && writeMm(notch.farDepthMm),
        );
  const label = [
    guessed.length > 0 ? { ...TEXT.quiet, text: `(${sizes})` } : { ...TEXT.strong, text: sizes },
  ];
  const middle = toScreen(context.view, midpoint(edges[0].from, edges[1].to));
  const back = toScreen(context.view, pointAt(edges[1], notch.kind === 'corner' ? 0 : 0.5));
  const inward = times(outwardAt(sideOnScreen(context, side), 0.5), -1);
  const candidates = inOrder(
    exactly(middle, HORIZONTAL),
    alongside(sideOnScreen(context, edges[1]), { gaps: [-4], overhang: 20 }),
    aroundPoint(back, inward, { gaps: [4], leaderFrom: Infinity, fan: 3 }),
    aroundPoint(middle, inward, { gaps: options.leaders, leaderFrom: 0, free: true }),
  );
  if (!context.labeller.write(label, candidates, options)) labelSelected(context, label, options);
  if (options.selected && notch.kind !== 'corner')
    writeStation(context, notch, notch.fromEnd ? edges[2].to : edges[0].from);
}

/** The typed lengths between notches, on the part, since the whole side's length lies outside. */
export function writeStretches(context: Context): void {
  for (const edge of context.cut.notched.edges)
    if (context.cut.piece.stretches.some((typed) => edge.stretch && sameStretch(typed, edge.stretch)))
      context.labeller.write(
        [{ ...TEXT.strong, text: writeMm(enteredMm(edge)) }],
        alongside(sideOnScreen(context, edge), { gaps: [-4] }),
        { feature: { kind: 'side', id: edge.segment.id } },
      );
}

export function labelFeature(context: Context, options: FeatureOptions): void {
  const { kind, id } = options.feature;
  const { outline, notched, cutouts, seams } = context.cut;
  const side = kind === 'side' && notched.references.find(({ segment }) => segment.id === id);
  if (side) labelSide(context, options, side);
  const corner = kind === 'corner' ? notched.edges.findIndex(({ segment }) => segment.id === id) : -1;
  if (corner >= 0) labelCorner(context, options, corner);
  const notch = kind === 'notch' && notched.notches.find((each) => each.notch.id === id);
  if (notch) labelNotch(context, options, notch);
  const placed = kind === 'cutout' && cutouts.find(({ cutout }) => cutout.id === id);
  if (placed) labelCutout(context, options, placed);
  const diagonal = kind === 'diagonal' && outline.diagonals.find((each) => each.diagonal.id === id);
  if (diagonal) labelDiagonal(context, options, diagonal);
  const seam = kind === 'seam' && options.selected && seams.find((each) => each.seam.id === id);
  if (seam) {
    labelSelected(context, [{ ...TEXT.strong, text: 'Seam' }], options);
    writeStation(context, seam.seam, seam.corner ?? seam.from);
  }
}
