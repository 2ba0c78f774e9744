import { wordFinding } from '@/lib/drawing/checks/findings';
import type { Project } from '@/lib/model/project';

import { cutPiece, partNumbers, type CutPiece } from './cut-piece';
import type { Part } from './part';

export type Drawing = Pick<Project, 'pieces' | 'material' | 'thicknessMm'>;

/** Every piece, with the numbers that its parts have throughout the job. */
export function cutList(drawing: Drawing): CutPiece[] {
  const nextNumber = partNumbers();
  return drawing.pieces.map((piece) => {
    const cut = cutPiece(piece, drawing);
    return { ...cut, parts: cut.parts.map((part) => ({ ...part, number: nextNumber(part.role) })) };
  });
}

/** What can be cut, in the order of its numbers. A piece at fault adds nothing: its figures would be wrong. */
export function partsOf(drawing: Drawing): Part[] {
  const parts = cutList(drawing).flatMap(({ parts, faults }) => (faults.length > 0 ? [] : parts));
  return parts.sort((a, b) => Number(a.role === 'splash') - Number(b.role === 'splash'));
}

export const listedPiece = (drawing: Drawing, pieceId: string): CutPiece | undefined =>
  cutList(drawing).find(({ piece }) => piece.id === pieceId);

export const faultyPieces = (drawing: Drawing): CutPiece[] =>
  cutList(drawing).filter(({ faults }) => faults.length > 0);

/** Why the job cannot be quoted or exported yet, naming each piece at fault. */
export function blockage(drawing: Drawing): string | undefined {
  if (drawing.pieces.length === 0) return 'Draw a piece first.';
  const lines = faultyPieces(drawing).map(({ piece, faults }) => `${piece.name}: ${wordFinding(faults[0])}`);
  return lines.join('\n') || undefined;
}
