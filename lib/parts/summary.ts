import { isChecked } from '@/lib/drawing/checks/check-measure';
import { boxOf, heightOf, widthOf } from '@/lib/geometry/box';
import { chordOf } from '@/lib/geometry/span';
import { counted } from '@/lib/units/count';
import { writeMm } from '@/lib/units/length';

import type { CutPiece } from './cut-piece';
import { areaOf } from './take-off';

/** A piece's state in a few words: "Closed · 1.80 m²", "Open · gap 90 mm". */
export function stateOfPiece(cut: CutPiece): string {
  const { piece, outline, parts, faults } = cut;
  if (piece.closed && outline.gap) return `Open · gap ${writeMm(chordOf(outline.gap))} mm`;
  if (!outline.closed) return `Open · ${counted(piece.segments.length, 'side')}`;
  if (faults.length > 0) return `Closed · ${counted(faults.length, 'fault')}`;
  return `${isChecked(cut) ? 'Checked' : 'Closed'} · ${areaOf(parts)} m²`;
}

/** The overall size as measured. A figure that rests on a guessed side is in brackets: "3000 × (600)". */
export function sizeOfPiece({ outline: { sides } }: CutPiece): string {
  return [widthOf, heightOf]
    .map((extent) => {
      const figure = writeMm(extent(boxOf(sides)));
      return sides.some((side) => !side.fixed && extent(boxOf([side])) >= 1) ? `(${figure})` : figure;
    })
    .join(' × ');
}
