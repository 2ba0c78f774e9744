import { LIMITS } from '@/constants/limits';
import type { Point } from '@/lib/geometry/point';
import { writeDegrees } from '@/lib/units/angle';
import { sizeText, writeCount, writeMm } from '@/lib/units/length';

import type { Feature } from '../feature';

/** `name` is what the drawing calls it: a side's letter, a corner's two letters, "Sink 2". */
type Named = { name: string };
type Length = { mm: number };
type OnSide = { side: string };
/** A part other than a top goes by its side. */
type OfPart = { role?: 'top' | 'splash' | 'apron'; side?: string };
type Miss = { entered: number; found: number };

const mm = (length: number): string => `${writeMm(length)} mm`;
const degrees = (angle: number): string => `${writeDegrees(angle)}°`;
/** "the sink", but "sink 2". */
const the = (name: string): string => (/\d$/.test(name) ? '' : 'the ') + name.toLowerCase();
const size = (lengths: number[]): string => `${sizeText(...lengths)} mm`;
const part = ({ role, side }: OfPart): string =>
  `${role === 'splash' ? 'back splash' : 'apron'} on side ${side}`;
const aPart = (f: OfPart): string => (f.side ? `The ${part(f)}` : 'A part');
const outline = ({ finished }: { finished: boolean }): string =>
  finished ? 'With its allowances, radii and chamfers, the outline' : 'The outline';

/** Each kind of fault, with its figures and its sentence. A fault blocks quoting and export. */
const FAULTS = {
  empty: () => 'Not closed: nothing is drawn yet.',
  open: (f: Length) => `Not closed: the ends of the outline are ${mm(f.mm)} apart.`,
  gap: (f: Length) => `Not closed: the measurements leave a gap of ${mm(f.mm)}.`,
  crossing: (f: { finished: boolean }) => `${outline(f)} crosses itself.`,
  'no-area': (f: { finished: boolean }) => `${outline(f)} encloses no area.`,
  'freed-gap': (f: Length) =>
    `The corners had to give to close a gap of ${mm(f.mm)}. Check for a mistyped length, or confirm the shape.`,
  'freed-corner': (f: Named & { held: number; found: number; gapMm: number }) =>
    `Corner ${f.name} comes out at ${degrees(f.found)}, not ${degrees(f.held)}${f.gapMm > 1 ? `, to close a gap of ${mm(f.gapMm)}` : ''}. Check for a mistyped length, or confirm the angle.`,
  'missed-angle': (f: Named & Miss) =>
    `Corner ${f.name} was measured as ${degrees(f.entered)}, but the other measurements make it ${degrees(f.found)}.`,
  'missed-diagonal': (f: Miss) =>
    `A diagonal was measured as ${mm(f.entered)}, but the other measurements make it ${mm(f.found)}.`,
  'missed-size': (f: Named & Miss & { figure: string }) =>
    `The ${f.figure} of ${f.name} was entered as ${mm(f.entered)}, but the drawing ${Number.isNaN(f.found) ? 'lacks it' : `makes it ${mm(f.found)}`}.`,
  'missed-check': (f: Named & Miss) =>
    `The check measure ${f.name} is ${mm(f.entered)}, but the other measurements make it ${mm(f.found)}. One of them is wrong.`,
  'missed-stretch': (f: Named & Miss) =>
    `A stretch of side ${f.name} was measured as ${mm(f.entered)}, but the side and its notches make it ${mm(f.found)}.`,
  'notch-off-side': (f: Named & Length & { side: string; sideMm: number }) =>
    `${f.name} does not fit: it reaches ${mm(f.mm)} along side ${f.side}, which is ${mm(f.sideMm)} long.`,
  'notches-touch': (f: Named & { other: string }) => `${f.name} touches ${the(f.other)}.`,
  'notch-too-deep': (f: Named) => `${f.name} does not fit: it reaches another edge of the stone.`,
  'side-too-long': (f: Named & Length) =>
    `Side ${f.name} works out at ${mm(f.mm)}, over the ${writeCount(LIMITS.maxLengthMm)} mm limit.`,
  'side-no-length': (f: Named) => `Side ${f.name} works out with no length.`,
  'arc-misfit': (f: Named & Length & { radiusMm: number }) =>
    `Side ${f.name} spans ${mm(f.mm)}, too far for its radius of ${mm(f.radiusMm)}.`,
  'allowance-misfit': (f: Named & Length & { side: string }) =>
    `The allowance of ${mm(f.mm)} on side ${f.name} does not fit side ${f.side}.`,
  'treatment-misfit': (f: Named & Length & { treatment: string; side: string; sideMm: number }) =>
    `The ${f.treatment} at corner ${f.name} does not fit: ${
      Number.isFinite(f.mm)
        ? `${mm(f.mm)} would come off side ${f.side}, which is ${mm(f.sideMm)} long`
        : 'it needs two straight sides that meet'
    }.`,
  'seam-off-side': (f: Named) => `The seam from side ${f.name} lies beyond the end of that side.`,
  'seam-along-edge': (f: Named) => `The seam from side ${f.name} runs along an edge or another seam.`,
  'drop-on-arc': (f: Named) => `A drop needs a straight side, and side ${f.name} is curved.`,
  'drop-at-cut-corner': (f: Named) =>
    `The drop on side ${f.name} needs a sharp corner at each end, with no radius or chamfer.`,
  'drop-too-small': (f: Named & Length & { thicknessMm: number }) =>
    `The drop of ${mm(f.mm)} on side ${f.name} must be more than the stone’s thickness, ${mm(f.thicknessMm)}.`,
  'stop-off-side': (f: OnSide) => `The back splash on side ${f.side} is stopped beyond the end of that side.`,
  'stops-cross': (f: OnSide) => `The stops leave nothing of the back splash on side ${f.side}.`,
  'joint-misfit': (f: OnSide & Length) =>
    `The joint at ${mm(f.mm)} lies off the back splash on side ${f.side}, or on another joint.`,
  'socket-on-edge': (f: Named & OnSide) => `${f.name} reaches the edge of the back splash on side ${f.side}.`,
  'socket-on-joint': (f: Named & OnSide) => `${f.name} touches a joint of the back splash on side ${f.side}.`,
  'sockets-touch': (f: Named & OnSide & { other: string }) =>
    `${f.name} touches ${the(f.other)} in the back splash on side ${f.side}.`,
  'cutout-on-edge': (f: Named) => `${f.name} reaches the edge of the stone.`,
  'cutout-outside': (f: Named) => `${f.name} lies outside the stone.`,
  'cutout-on-seam': (f: Named) => `${f.name} touches a seam.`,
  'cutouts-touch': (f: Named & { other: string }) => `${f.name} touches ${the(f.other)}.`,
};

/** A doubt deserves a second look, and blocks nothing. */
const DOUBTS = {
  guess: (f: Named & Length) => `Side ${f.name} (${mm(f.mm)}) has not been measured.`,
  'guessed-curve': (f: Named & { radiusMm: number }) =>
    `The curve of side ${f.name} (R${writeMm(f.radiusMm)}) has not been measured.`,
  'guessed-corner': (f: Named & { degrees: number }) =>
    `Corner ${f.name} (${degrees(f.degrees)}) is still a guess. Measure its angle, or a diagonal.`,
  'guessed-cutout': (f: Named & Length & OnSide & { setbackMm: number }) =>
    `The place of ${the(f.name)} (${mm(f.mm)} along side ${f.side}, set back ${mm(f.setbackMm)}) has not been measured.`,
  'guessed-seam': (f: Length & OnSide) =>
    `The place of the seam (${mm(f.mm)} along side ${f.side}) has not been measured.`,
  'guessed-joint': (f: Length & OnSide) =>
    `The joint at ${mm(f.mm)} in the back splash on side ${f.side} has not been measured.`,
  'guessed-socket': (f: Named & OnSide) =>
    `${f.name} in the back splash on side ${f.side} has a figure that has not been measured.`,
  'may-have-changed': () =>
    'Its notches were drawn in an earlier version, which could work them out differently. Check its sizes and seams.',
  'guessed-notch': (f: Named) => `${f.name} has a size that has not been measured.`,
  'unchecked-gap': (f: Length) =>
    `The corners gave to close a gap of ${mm(f.mm)}, and no spare measurement rules out a mistyped length.`,
  'unchecked-corner': (f: Named & { found: number }) =>
    `Corner ${f.name} was sketched square, but the measurements make it ${degrees(f.found)}.`,
  'unchecked-diagonal': (f: Named & Length) =>
    `Diagonal ${f.name} is ${mm(f.mm)} off what the sides suggest, and no spare measurement bears it out.`,
  'starting-size': (f: Named & { untyped: 'size' | 'width' | 'depth'; sizeMm: number[] }) =>
    `${f.name} is still at its starting ${f.untyped}, ${f.sizeMm.length > 1 ? '' : 'Ø'}${size(f.sizeMm)}.`,
  'check-off': (f: Named & Miss) =>
    `The check measure ${f.name} is ${mm(f.entered)}, and the drawing makes it ${mm(f.found)}. The walls may be out of square.`,
  'no-material': () => 'No material is given.',
  narrow: (f: Partial<Named> & Length & OfPart) => {
    const where = f.side ? ` in the ${part(f)}` : '';
    if (f.name) return `Only ${mm(f.mm)} of stone is left beside ${the(f.name)}${where}.`;
    return f.mm
      ? `The stone is only ${mm(f.mm)} wide${where || ' in one place'}.`
      : `The stone runs out to a thin point${where}.`;
  },
  'sharp-corner': (f: Named & { cutout: boolean; radiusMm: number }) =>
    `${f.cutout ? `Each corner of ${the(f.name)}` : `Inside corner ${f.name}`} ${f.radiusMm ? `has a radius of only ${mm(f.radiusMm)}` : 'is sharp'}, and could start a crack.`,
  'seam-near-cutout': (f: Named & Length) => `A seam runs ${mm(f.mm)} from ${the(f.name)}.`,
  'over-slab': (f: OfPart & { sizeMm: number[]; slabMm: number[] }) =>
    `${aPart(f)} is ${size(f.sizeMm)}, and does not fit a slab of ${size(f.slabMm)}.`,
  heavy: (f: OfPart & { kg: number }) => `${aPart(f)} weighs ${Math.ceil(f.kg)} kg.`,
  small: (f: { sizeMm: number[] }) => `The piece is only ${size(f.sizeMm)}. Were centimetres typed?`,
};

const SENTENCES = { ...FAULTS, ...DOUBTS };

type Figures = {
  [K in keyof typeof SENTENCES]: (typeof SENTENCES)[K] extends (f: infer F) => string ? F : never;
};

/** What a check found on a piece: a kind, a place, and the figures that the kind's sentence takes. */
export type Finding<K extends keyof Figures = keyof Figures> = {
  [P in K]: { kind: P; at?: Point; feature?: Feature } & Figures[P];
}[K];

export const isFault = ({ kind }: Finding): boolean => kind in FAULTS;

/** The measurements disagree, so one of them may be mistyped. */
export const isMisreading = ({ kind }: Finding): boolean =>
  kind === 'gap' || kind.startsWith('freed-') || kind.startsWith('missed-');

/** It is mended on the back splash of the side that is its feature. */
export const isInSplash = (finding: Finding): boolean =>
  'role' in finding ? finding.role === 'splash' : /stop|joint|socket/.test(finding.kind);

/** A sentence with the figures, without the piece's name. */
export function wordFinding<K extends keyof Figures>(finding: Finding<K>): string {
  const sentences: { [P in keyof Figures]: (figures: Figures[P]) => string } = SENTENCES;
  return sentences[finding.kind](finding);
}
