import {
  diagonalBetween,
  measureDiagonal,
  remeasureDiagonal,
  removeDiagonal,
} from '@/lib/drawing/edits/measure';
import { diagonalName } from '@/lib/drawing/station';
import { distance } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import { writeMm } from '@/lib/units/length';

import type { Editor, EditorField, Panel } from '../state';
import { edit, select } from '../steps';
import { lengthField } from '../typing';

/** The distance between two corners, which a measured one replaces. */
export function diagonalPanel({ cut: { piece, outline } }: Editor, cornerIds: string[], id?: string): Panel {
  const ends = outline.sides.filter(({ segment }) => cornerIds.includes(segment.id));
  const [a, b] = ends.map(({ segment }) => segment.id);
  const diagonalId = id ?? diagonalBetween(piece, a, b)?.id;
  const solved = outline.diagonals.find(({ diagonal }) => diagonal.id === diagonalId);
  const measured = solved?.diagonal;
  const drawnMm = solved ? chordOf(solved) : distance(ends[0].from, ends[1].from);
  const name = `Diagonal ${diagonalName([a, b], outline.sides)}`;
  const field: EditorField = {
    ...lengthField('Diagonal', measured?.measuredMm ?? drawnMm, (mm, source) =>
      edit(measured ? remeasureDiagonal(measured.id, mm, source) : measureDiagonal(a, b, mm, source)),
    ),
    caption: `${name} · ${measured ? (measured.source === 'laser' ? 'laser' : 'typed') : 'derived'}`,
    derived: !measured,
    spare: measured && { label: 'Clear', run: edit(removeDiagonal(measured.id)) },
  };
  const done = select({ kind: 'side', id: a });
  return {
    pad: { fields: [field], nextLabel: 'Done', next: done, previous: done },
    hint: measured
      ? `The outline makes it ${writeMm(drawnMm)} mm.`
      : 'Type the diagonal as measured, and the corners follow.',
  };
}
