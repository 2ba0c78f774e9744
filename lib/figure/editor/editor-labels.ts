import type { PlacedCutout, SolvedSide } from '@/lib/drawing/shapes';
import { zeroOf } from '@/lib/drawing/station';
import { around } from '@/lib/geometry/loop';
import type { Point } from '@/lib/geometry/point';
import { chordOf, lengthOf, line } from '@/lib/geometry/span';
import type { Station } from '@/lib/model/piece';
import { writeDegrees } from '@/lib/units/angle';
import { writeMm } from '@/lib/units/length';

import { stationOn, setbackFrom } from '../labels/cutout-position';
import { labelDiagonal } from '../labels/diagonal-labels';
import {
  cornerOnScreen,
  dimension,
  writeAngle,
  writeCornerCut,
  writeCutout,
  writeRun,
} from '../labels/dimensions';
import type { Wording } from '../labels/drafter';
import {
  insist,
  leadersFor,
  optionsFor,
  reachFor,
  squeezeIn,
  toned,
  type Subject,
} from '../labels/label-subject';
import { spanOnScreen } from '../core/screen-spans';
import { sideOnScreen, type Scope } from '../core/stone';
import {
  angleText,
  bracketed,
  curveText,
  cutoutSizeText,
  enteredMm,
  FIGURES,
  isMeasured,
  isRound,
  joined,
  styleOf,
  treatmentText,
} from '../labels/wording';

/** In points: the shortest side that a crowded drawing labels, and the shortest that it letters too. */
const [LEAST_LABELLED, LEAST_LETTERED] = [14, 50];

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
  if ((!cramped && write(full)) || write([bare])) return;
  if (subject.chosen) insist(scope, subject, toned(subject, lettered));
  else if (isMeasured(side)) squeezeIn(scope, subject, toned(subject, lettered));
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
  const zero = zeroOf(scope.finished.outline.sides, station);
  const counted = station.fromEnd ? line(side.from, zero) : line(zero, side.to);
  const { run, mm, foot } = stationOn(counted, station, point);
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

export function labelFeature(scope: Scope, subject: Subject): void {
  const { kind, id } = subject.feature;
  const { outline, cutouts, seams } = scope.finished;
  const index = outline.sides.findIndex(({ segment }) => segment.id === id);
  if (kind === 'side' && index >= 0) labelSide(scope, subject, outline.sides[index]);
  if (kind === 'corner' && index >= 0) labelCorner(scope, subject, index);
  const placed = kind === 'cutout' && cutouts.find(({ cutout }) => cutout.id === id);
  if (placed) labelCutout(scope, subject, placed);
  const diagonal = kind === 'diagonal' && outline.diagonals.find((each) => each.diagonal.id === id);
  if (diagonal) labelDiagonal(scope, subject, diagonal);
  const seam = kind === 'seam' && subject.chosen && seams.find((each) => each.seam.id === id);
  if (seam) {
    insist(scope, subject, [{ ...FIGURES.strong, text: 'Seam' }]);
    writeStation(scope, subject, seam.seam, seam.from);
  }
}
