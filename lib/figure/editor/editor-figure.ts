import { isFault } from '@/lib/drawing/checks/findings';
import type { Feature } from '@/lib/drawing/feature';
import type { Box } from '@/lib/geometry/box';
import { chordOf } from '@/lib/geometry/span';
import { topsOf, type CutPiece } from '@/lib/parts/cut-piece';
import { writeMm } from '@/lib/units/length';

import { labelFeature, writeOnLine, writeStretches } from './editor-labels';
import { dotGrid, drawFindings, drawHandles, drawMeasurements, type Emphasis } from './editor-marks';
import { LEADERS, optionsFor } from './label-options';
import { sameFeature } from './pick';
import { drawPiece, keepLabelsOff, sideOnScreen, type Context } from '../core/draw-piece';
import { boxOfFrame } from '../core/screen-spans';
import type { Frame, Viewport } from '../core/viewport';
import { largestFirst, writeParts, writeSplashNumbers } from '../labels/dimensions';
import { createLabeller, type Labelled } from '../labels/labeller';
import { TEXT, isMeasured, isRound, sideWorkText } from '../labels/wording';

/** The zoom buttons and Validate, which lie over the canvas's lower corners. */
const buttonsOver = ({ width, height }: Frame): Box[] => [
  { minX: 0, minY: height - 40, maxX: 128, maxY: height },
  { minX: width - 114, minY: height - 52, maxX: width, maxY: height },
];

/** A regular polygon, of which one side and one corner say all. */
const isUniform = ({ piece, outline, faults }: CutPiece): boolean =>
  piece.regular === true &&
  faults.length === 0 &&
  piece.diagonals.length === 0 &&
  new Set(outline.sides.map(sideWorkText)).size === 1 &&
  piece.segments.every(({ allowanceMm, cornerAngle, curved }) => !allowanceMm && !cornerAngle && !curved);

/** In the order in which they get room: measured sides before derived ones, and long before short. */
function featuresOf(cut: CutPiece, selected: Feature | undefined): Feature[] {
  const { sides, diagonals } = cut.outline;
  const ranked = [...sides].sort(
    (a, b) => Number(isMeasured(b)) - Number(isMeasured(a)) || Math.round(chordOf(b) - chordOf(a)),
  );
  const alike = isRound(cut) || isUniform(cut);
  const labelled = alike ? ranked.slice(0, selected?.kind === 'side' ? 0 : 1) : ranked;
  const corners = cut.notched.edges.filter(
    ({ segment, notch }, index) => segment.cornerTreatment || (!notch && (!alike || index === 0)),
  );
  return [
    ...labelled.map(({ segment }): Feature => ({ kind: 'side', id: segment.id })),
    ...cut.notched.notches.map(({ notch }): Feature => ({ kind: 'notch', id: notch.id })),
    ...largestFirst(cut.cutouts).map(({ cutout }): Feature => ({ kind: 'cutout', id: cutout.id })),
    ...diagonals.map(({ diagonal }): Feature => ({ kind: 'diagonal', id: diagonal.id })),
    ...corners.map(({ segment }): Feature => ({ kind: 'corner', id: segment.id })),
  ];
}

function writeGap(context: Context, { findings }: Emphasis): void {
  const { gap, sides } = context.cut.outline;
  if (!gap || sides.length < 2) return;
  const faulty = findings.some(({ kind }) => kind === 'gap' || kind === 'open');
  const style = faulty ? { ...TEXT.measured, tone: 'fault' as const } : TEXT.quiet;
  writeOnLine(context, sideOnScreen(context, gap), [{ ...style, text: `Gap ${writeMm(chordOf(gap))} mm` }], {
    leaders: LEADERS,
  });
}

/** The editor's canvas, and where its labels lie so that they can be tapped. */
export function editorFigure(cut: CutPiece, view: Viewport, emphasis: Emphasis): Labelled {
  const { selected, findings } = emphasis;
  const labeller = createLabeller(boxOfFrame(view), buttonsOver(view));
  const context = { labeller, view, cut };
  const unsure = findings.flatMap(({ kind, feature }) =>
    kind === 'starting-size' && feature ? [feature.id] : [],
  );
  drawPiece(labeller.pen, view, cut, unsure);
  keepLabelsOff(context);
  drawMeasurements(context);
  drawFindings(context, findings);
  drawHandles(context, selected);

  const faults = findings.filter(
    (finding) => isFault(finding) && finding.kind !== 'gap' && finding.kind !== 'open',
  );
  const isFaulty = (feature: Feature): boolean => faults.some((fault) => sameFeature(fault.feature, feature));
  if (selected) labelFeature(context, optionsFor(context, selected, true, isFaulty(selected)));
  writeGap(context, emphasis);
  if (topsOf(cut).length > 1) writeParts(context);
  const others = featuresOf(cut, selected).filter((feature) => !sameFeature(selected, feature));
  for (const faulty of [true, false])
    for (const feature of others)
      if (isFaulty(feature) === faulty) labelFeature(context, optionsFor(context, feature, false, faulty));
  writeStretches(context);
  writeSplashNumbers(context);

  const { marks, labels } = labeller.result();
  return { marks: [dotGrid(view), ...marks], labels };
}
