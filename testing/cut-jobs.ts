import { wordFinding } from '@/lib/drawing/checks/findings';
import { heightOf, widthOf } from '@/lib/geometry/box';
import { cutPiece, type CutPiece } from '@/lib/parts/cut-piece';
import type { Part } from '@/lib/parts/part';

import { pieceOf } from './jobs';

type Entered = Parameters<typeof pieceOf>[0];

/** Anticlockwise, with its inside corner at 600, 600. */
export const L_OUTLINE: [number, number][] = [
  [0, 0],
  [3000, 0],
  [3000, 600],
  [600, 600],
  [600, 2000],
  [0, 2000],
  [0, 0],
];

/** A piece written as in a job file, cut from 20 mm stone. */
export const cutOf = (job: Entered): CutPiece => cutPiece(pieceOf(job), { thicknessMm: 20 });

export const faultsOf = (job: Entered): string[] => cutOf(job).faults.map(wordFinding);

export const sizesOf = (parts: readonly Part[]): number[][] =>
  parts.map(({ box }) => [widthOf(box), heightOf(box)].map((mm) => Math.round(mm * 100) / 100));
