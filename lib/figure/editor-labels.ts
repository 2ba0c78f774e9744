import type { Feature, PlacedCutout, SolvedSide } from '@/lib/drawing/shapes';
import { middleOf } from '@/lib/geometry/box';
import { nearestOn } from '@/lib/geometry/contact';
import { around } from '@/lib/geometry/loop';
import type { Point } from '@/lib/geometry/point';
import { chordOf, lengthOf, line, pointAt, type Span } from '@/lib/geometry/span';
import type { Station } from '@/lib/model/piece';
import { writeDegrees } from '@/lib/units/angle';
import { writeMm } from '@/lib/units/length';

import { stationOn, setbackFrom } from './cutout-position';
import {
  bandOf,
  cornerOnScreen,
  dimension,
  writeAngle,
  writeCornerCut,
  writeCutout,
  writeRun,
  type Reach,
} from './dimensions';
import type { LabelOptions, Wording } from './drafter';
import { spansOf } from './editor-marks';
import { outwardAt, spanOnScreen } from './screen-spans';
import { alongside, either, LEVEL, roundAbout, seenStretch, type Spots } from './spots';
import { sideOnScreen, type Scope } from './stone';
import {
  angleText,
  bracketed,
  curveText,
  cutoutSizeText,
  enteredMm,
  FIGURES,
  isRound,
  joined,
  styleOf,
  treatmentText,
} from './wording';

/** A feature to label, and how it stands out. */
export type Subject = { feature: Feature; chosen: boolean; faulty: boolean };

const ROWS = [11, 5, 28];
const LEADERS = [14, 28];
/** With more sides than this, leaders would tangle: short sides wait for the user to zoom in. */
const FEW_SIDES = 16;
/** In points: the shortest side that a crowded drawing labels, and the shortest that it letters too. */
const [LEAST_LABELLED, LEAST_LETTERED] = [14, 50];
const MOST_CLEARANCE = 10;
/** Keeps a pinned label above the canvas's buttons. */
const PIN_MARGIN = { side: 4, bottom: 56 };

const leadersFor = ({ finished }: Scope, { chosen, faulty }: Subject): number[] =>
  chosen || faulty || finished.outline.sides.length <= FEW_SIDES ? LEADERS : [];

const optionsFor = ({ feature, chosen, faulty }: Subject): LabelOptions => ({
  feature,
  tag: chosen ? (faulty ? 'faultTag' : 'tag') : undefined,
});

const toned = ({ faulty }: Subject, wording: Wording): Wording =>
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
function insist(scope: Scope, subject: Subject, wording: Wording): void {
  const [span] = spansOf(scope, subject.feature);
  if (!subject.chosen || !span) return;
  const { room } = scope.drafter;
  const seen = seenStretch(room, span);
  const near = seen ? pointAt(seen, 0.5) : nearestOn(span, middleOf(room));
  const beside = roundAbout(near, outwardAt(span, 0.5), { gaps: seen ? [16] : [], leaderFrom: 0 });
  scope.drafter.write(wording, either(beside, pinned(near)), { ...optionsFor(subject), leeway: 'any' });
}

/** Messages name sides by letter, so each carries its own. The bare figure is for when nothing more fits. */
function sideWordings(
  { finished }: Scope,
  side: SolvedSide,
): { full: Wording[]; lettered: Wording; bare: Wording } {
  const round = isRound(finished);
  const sign = round ? 'Ø' : '';
  const figure = { ...styleOf(side), text: bracketed(side, sign + writeMm(enteredMm(side))) };
  const length = round ? figure : { ...figure, text: `${side.letter} ${figure.text}` };
  const cut = finished.sides[side.segment.order];
  const differs = Math.abs(chordOf(cut) - chordOf(side)) >= 0.5;
  const more = joined(
    ' · ',
    !round && curveText(side, side),
    side.segment.riseMm !== undefined && `rise ${writeMm(side.segment.riseMm)}`,
    differs && `cut ${sign}${writeMm(chordOf(cut))}`,
  );
  const full = more
    ? [
        [{ ...length, text: `${length.text} · ${more}` }],
        [length, { ...FIGURES.quiet, size: 10, text: more }],
      ]
    : [[length]];
  return { full, lettered: [length], bare: [figure] };
}

function reachFor(scope: Scope, subject: Subject, side: SolvedSide): Reach {
  const overhang = Math.max(0, side.segment.allowanceMm ?? 0) * scope.view.scale;
  const clearance = bandOf(side) + (overhang > MOST_CLEARANCE + ROWS[2] ? 0 : overhang);
  return { rows: ROWS, leaders: leadersFor(scope, subject), clearance };
}

/** On a crowded drawing, a figure beside something this small could not be told from its neighbour's. */
const isLost = (scope: Scope, subject: Subject, least: number, ...sides: SolvedSide[]): boolean =>
  leadersFor(scope, subject).length === 0 && sides.some((side) => lengthOf(side) * scope.view.scale < least);

function labelSide(scope: Scope, subject: Subject, side: SolvedSide): void {
  if (isLost(scope, subject, LEAST_LABELLED, side)) return;
  const { full, lettered, bare } = sideWordings(scope, side);
  const write = (tried: Wording[]): boolean =>
    dimension(
      scope.drafter,
      sideOnScreen(scope, side),
      tried.map((wording) => toned(subject, wording)),
      reachFor(scope, subject, side),
      optionsFor(subject),
    );
  const cramped = isLost(scope, subject, LEAST_LETTERED, side);
  if ((cramped || !write(full)) && !write([bare])) insist(scope, subject, toned(subject, lettered));
}

function labelCorner(scope: Scope, subject: Subject, index: number): void {
  const { sides } = scope.finished.outline;
  const { cornerDeg, segment } = sides[index];
  if (isLost(scope, subject, LEAST_LABELLED, around(sides, index, -1), sides[index])) return;
  const leaders = leadersFor(scope, subject);
  const wanted = subject.chosen || subject.faulty;
  const angle = wanted && cornerDeg !== undefined ? `${writeDegrees(cornerDeg)}°` : angleText(cornerDeg);
  if (angle && sides.length > 2) {
    const wording = toned(subject, [
      { ...(segment.cornerAngle ? FIGURES.strong : FIGURES.quiet), text: angle },
    ]);
    if (
      !writeAngle(scope.drafter, cornerOnScreen(scope, sides, index), wording, leaders, optionsFor(subject))
    )
      insist(scope, subject, wording);
  }
  if (!segment.cornerTreatment) return;
  const wording = [{ ...FIGURES.note, text: treatmentText(segment.cornerTreatment) }];
  writeCornerCut(scope, segment.id, wording, leaders, { feature: subject.feature });
}

/** The distance along the side as measured, which is the one that was typed. Gives the side. */
function writeStation(
  scope: Scope,
  subject: Subject,
  station: Station,
  point: Point,
): SolvedSide | undefined {
  const side = scope.finished.outline.sides.find(({ segment }) => segment.id === station.sideId);
  if (!side) return undefined;
  const { run, mm, foot } = stationOn(side, station, point);
  const wording = [{ ...FIGURES.part, size: 12, text: writeMm(mm) }];
  if (chordOf(run) > 0.05)
    dimension(scope.drafter, sideOnScreen(scope, run), [wording], reachFor(scope, subject, side));
  scope.drafter.thin('centreLine', spanOnScreen(scope.view, line(point, foot)));
  return side;
}

function labelCutout(scope: Scope, subject: Subject, placed: PlacedCutout): void {
  const { cutout, name, centre } = placed;
  const label = cutout.kind === 'hole' ? cutoutSizeText(cutout) : name;
  const wording = toned(subject, [{ ...FIGURES.quiet, text: label }]);
  const sized =
    cutout.kind === 'hole' ? [] : [[...wording, { ...FIGURES.quiet, text: cutoutSizeText(cutout) }]];
  const leaders =
    subject.chosen || subject.faulty || cutout.kind !== 'hole' ? leadersFor(scope, subject) : [];
  if (!writeCutout(scope, placed, [...(subject.chosen ? [] : sized), wording], leaders, optionsFor(subject)))
    insist(scope, subject, wording);
  const side = subject.chosen ? writeStation(scope, subject, cutout, centre) : undefined;
  if (!side) return;
  const setback = setbackFrom(side, placed);
  const figure = [{ ...FIGURES.part, size: 12, text: writeMm(setback.mm) }];
  writeRun(scope.drafter, spanOnScreen(scope.view, setback.run), figure, 'chosen');
}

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

export function labelFeature(scope: Scope, subject: Subject): void {
  const { kind, id } = subject.feature;
  const { outline, cutouts, seams } = scope.finished;
  const index = outline.sides.findIndex(({ segment }) => segment.id === id);
  if (kind === 'side' && index >= 0) labelSide(scope, subject, outline.sides[index]);
  if (kind === 'corner' && index >= 0) labelCorner(scope, subject, index);
  const placed = kind === 'cutout' && cutouts.find(({ cutout }) => cutout.id === id);
  if (placed) labelCutout(scope, subject, placed);
  const diagonal = kind === 'diagonal' && outline.diagonals.find((each) => each.diagonal.id === id);
  if (diagonal) {
    const wording = toned(subject, [
      {
        ...FIGURES.strong,
        text: joined(' ', writeMm(diagonal.diagonal.measuredMm), diagonal.diagonal.overall && 'overall'),
      },
    ]);
    if (!writeOnLine(scope, spanOnScreen(scope.view, diagonal), wording, optionsFor(subject)))
      insist(scope, subject, wording);
  }
  const seam = kind === 'seam' && subject.chosen && seams.find((each) => each.seam.id === id);
  if (seam) {
    insist(scope, subject, [{ ...FIGURES.strong, text: 'Seam' }]);
    writeStation(scope, subject, seam.seam, seam.from);
  }
}
