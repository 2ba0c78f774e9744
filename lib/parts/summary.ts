import { sum } from '@/lib/geometry/loop';
import { chordOf } from '@/lib/geometry/span';
import { writeArea } from '@/lib/units/area';
import { counted } from '@/lib/units/count';
import { writeMm } from '@/lib/units/length';

import type { FinishedPiece } from '@/lib/drawing/shapes';

/** A piece's state in a few words: "Closed · 1.80 m²", "Open · gap 90 mm". */
export function stateOfPiece({ piece, outline, parts, faults }: FinishedPiece): string {
  if (piece.closed && outline.gap) return `Open · gap ${writeMm(chordOf(outline.gap))} mm`;
  if (!outline.closed) return `Open · ${counted(piece.segments.length, 'side')}`;
  if (faults.length > 0) return `Closed · ${counted(faults.length, 'fault')}`;
  return `Closed · ${writeArea(sum(parts, ({ areaMm2 }) => areaMm2))} m²`;
}
