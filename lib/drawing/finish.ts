import type { Piece } from '@/lib/model/piece';

import type { FinishedPiece } from './shapes';

export function finishPiece(piece: Piece, _thicknessMm: number): FinishedPiece {
  const outline = { sides: [], winding: 1 as const, closed: piece.closed, diagonals: [], faults: [] };
  return {
    piece,
    outline,
    sides: [],
    edges: [],
    cutouts: [],
    seams: [],
    parts: [],
    splashes: [],
    faults: [],
  };
}
