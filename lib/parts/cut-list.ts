import { wordFinding } from '@/lib/drawing/checks/findings';
import type { Project } from '@/lib/model/project';

import { finishPiece } from './finish';
import type { FinishedPiece, Part, Splash } from '@/lib/drawing/shapes';

export type Drawing = Pick<Project, 'pieces' | 'thicknessMm'>;

/** A piece with the numbers that its parts (P01…) and back splashes (S01…) have throughout the job. */
export type ListedPiece = Omit<FinishedPiece, 'parts' | 'splashes'> & {
  parts: (Part & { number: string })[];
  splashes: (Splash & { number: string })[];
};

const numbered = (prefix: string, count: number): string => `${prefix}${String(count).padStart(2, '0')}`;

export const finishPieces = ({ pieces, thicknessMm }: Drawing): FinishedPiece[] =>
  pieces.map((piece) => finishPiece(piece, thicknessMm));

export function cutList(drawing: Drawing): ListedPiece[] {
  let [parts, splashes] = [0, 0];
  return finishPieces(drawing).map((finished) => ({
    ...finished,
    parts: finished.parts.map((part) => ({ ...part, number: numbered('P', ++parts) })),
    splashes: finished.splashes.map((splash) => ({ ...splash, number: numbered('S', ++splashes) })),
  }));
}

export const listedPiece = (drawing: Drawing, pieceId: string): ListedPiece | undefined =>
  cutList(drawing).find(({ piece }) => piece.id === pieceId);

export const faultyPieces = (drawing: Drawing): FinishedPiece[] =>
  finishPieces(drawing).filter(({ faults }) => faults.length > 0);

/** Why the job cannot be quoted or exported yet, naming each piece at fault. */
export function blockage(drawing: Drawing): string | undefined {
  if (drawing.pieces.length === 0) return 'Draw a piece first.';
  const lines = faultyPieces(drawing).map(({ piece, faults }) => `${piece.name}: ${wordFinding(faults[0])}`);
  return lines.join('\n') || undefined;
}
