import { isSquare } from '@/lib/drawing/drawn';
import { CUTOUT_NAMES } from '@/lib/drawing/place-cutouts';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { boxOf, heightOf, widthOf } from '@/lib/geometry/box';
import { around, signedArea } from '@/lib/geometry/loop';
import { bearing, toDegrees, wrapAngle } from '@/lib/geometry/point';
import { chordOf, radiusOf, type Span } from '@/lib/geometry/span';
import type { Treatment } from '@/lib/model/piece';
import type { CutPiece } from '@/lib/parts/cut-piece';
import type { Part, PartCutout } from '@/lib/parts/part';
import { areaOf } from '@/lib/parts/take-off';
import { writeDegrees } from '@/lib/units/angle';
import { counted } from '@/lib/units/count';
import { sizeText, writeMm } from '@/lib/units/length';
import { joined } from '@/lib/units/text';

import type { LabelText } from './labeller';
import type { TextStyle } from '../core/marks';

export const TEXT = {
  measured: { size: 13, tone: 'text', bold: true },
  derived: { size: 13, tone: 'textSoft' },
  note: { size: 11, tone: 'text' },
  strong: { size: 11, tone: 'text', bold: true },
  quiet: { size: 11, tone: 'textSoft' },
  part: { size: 13, tone: 'ink', bold: true },
} satisfies Record<string, TextStyle>;

/** More runs of part numbers than this are given by the first and the last. */
const MOST_RUNS = 4;

export const isMeasured = ({ segment }: SolvedSide): boolean => segment.measuredMm !== undefined;
export const styleOf = (side: SolvedSide): TextStyle => (isMeasured(side) ? TEXT.measured : TEXT.derived);

/** A colon keeps a name's own number apart from the figure: "A 300", but "A1: 300". */
export const named = (name: string, figure: string): string =>
  `${name}${/\d$/.test(name) ? ':' : ''} ${figure}`;

export const bracketed = (side: SolvedSide, text: string): string => (isMeasured(side) ? text : `(${text})`);

/** Two half circles, however they were drawn. They are known by their diameter. */
export const isRound = ({ outline: { sides, closed, winding } }: CutPiece): boolean =>
  closed && sides.length === 2 && sides.every(({ sweep }) => Math.abs(sweep - winding * Math.PI) < 1e-6);

/** A side's length as it was entered, or as it follows. */
export const enteredMm = (side: SolvedSide): number => side.segment.measuredMm ?? chordOf(side);

export const radiusText = (span: Span): string | undefined =>
  span.sweep ? `R${writeMm(radiusOf(span))}` : undefined;

/** A side's radius, in brackets unless it or the rise was typed. */
export function curveText(span: Span, { segment }: SolvedSide): string | undefined {
  const { radiusMm, riseMm, allowanceMm } = segment;
  const text = radiusMm && span.sweep && !allowanceMm ? `R${writeMm(radiusMm)}` : radiusText(span);
  return !text || radiusMm || riseMm ? text : `(${text})`;
}

/** Nothing for a square corner, inside or out, nor where a side runs straight on. */
export const angleText = (degrees: number | undefined): string | undefined =>
  degrees === undefined || isSquare(degrees) ? undefined : `${writeDegrees(degrees)}°`;

export const treatmentText = ({ kind, sizeMm }: Treatment): string =>
  kind === 'radius' ? `R${writeMm(sizeMm)}` : `Chamfer ${writeMm(sizeMm)}`;

export const overallText = ({ box }: Pick<Part, 'box'>): string => sizeText(widthOf(box), heightOf(box));

export function cutoutSizeText({ kind, widthMm, depthMm, radiusMm, oval }: PartCutout['cutout']): string {
  if (kind === 'hole') return `Ø${writeMm(widthMm)}`;
  return joined(' ', sizeText(widthMm, depthMm), oval ? 'oval' : radiusMm > 0 && `R${writeMm(radiusMm)}`);
}

export const cutoutText = ({ name, cutout }: PartCutout): string => named(name, cutoutSizeText(cutout));

/** For a small drawing, from the fullest label to the shortest. An undermount is still known by its heavy line. */
export function cutoutLabels({ name, cutout }: PartCutout): LabelText[] {
  const size = cutoutSizeText(cutout);
  const short =
    cutout.kind === 'undermount' ? [[name.replace(CUTOUT_NAMES.undermount, CUTOUT_NAMES.sink)]] : [];
  const versions = cutout.kind === 'hole' ? [[size]] : [[name, size], [name], ...short];
  return versions.map((lines) => lines.map((text) => ({ ...TEXT.quiet, text })));
}

/** It fills its box, so its overall size says all. */
export function isRectangle(loop: readonly Span[]): boolean {
  const box = boxOf(loop);
  return widthOf(box) * heightOf(box) - signedArea(loop) < 0.1;
}

/** For a list, where nothing else shows that a part is not a rectangle. */
export const listedSizeText = (part: Part): string =>
  joined(' ', overallText(part), !isRectangle(part.edges) && 'overall');

/** "P01", "P01, P03", "P01–P05". */
export function numbersOf(parts: readonly Part[]): string {
  const runs: string[][] = [];
  parts.forEach(({ number }, index) => {
    const follows = index > 0 && Number(number.slice(1)) === Number(parts[index - 1].number.slice(1)) + 1;
    if (follows) runs[runs.length - 1].push(number);
    else runs.push([number]);
  });
  const written = runs.map((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.join(', ')));
  return written.length > MOST_RUNS ? `${written[0]} … ${written.at(-1)}` : written.join(', ');
}

/** Splashes are counted apart, since the quote's area leaves them out. */
export function totalsText(parts: readonly Part[]): string {
  const splashes = parts.filter(({ role }) => role === 'splash').length;
  return joined(
    ' · ',
    parts.length > splashes && `${counted(parts.length - splashes, 'part')} · ${areaOf(parts)} m²`,
    splashes > 0 && `${splashes} back splash${splashes > 1 ? 'es' : ''}`,
  );
}

/** What a side's edge mark cannot show: its profile, its drop and its extra work. */
export function sideWorkText({ segment: { edge, profile, dropMm, extras = [] } }: SolvedSide): string {
  const drop = edge === 'mitre45' && dropMm !== undefined && `drop ${writeMm(dropMm)}`;
  return joined(' · ', edge === 'polished' && profile, drop, ...extras);
}

/** Inside the part where finished side `index` starts, between chords. An allowance beside an arc changes it. */
export function finishedAngle({ sides, outline }: CutPiece, index: number): number | undefined {
  if (sides.length < 3 || !outline.closed) return undefined;
  const [before, after] = [around(sides, index, -1), sides[index]];
  const turn = wrapAngle(bearing(after.from, after.to) - bearing(before.from, before.to));
  return 180 - outline.winding * toDegrees(turn);
}

/** What is cut where finished side `index` starts: a radius, a chamfer, or a step between two allowances. */
export function cornerText({ sides, edges }: CutPiece, index: number): string | undefined {
  const { id, cornerTreatment } = sides[index].solved.segment;
  const edge = edges.find(({ origin }) => origin.kind === 'corner' && origin.id === id);
  if (!edge) return undefined;
  return cornerTreatment ? treatmentText(cornerTreatment) : `Step ${writeMm(chordOf(edge))}`;
}
