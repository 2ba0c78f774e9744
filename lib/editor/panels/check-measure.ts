import { measureCheck, removeCheck } from '@/lib/drawing/edits/check-measure';
import { diagonalName } from '@/lib/drawing/station';

import type { Editor, EditorField, Panel } from '../state';
import { edit, set, take } from '../steps';
import { chain, lengthField } from '../typing';

/** The field starts empty: a check is worth nothing to someone who has just read the answer. */
export function checkMeasurePanel({ cut: { piece, outline } }: Editor, [a, b]: string[]): Panel {
  const { checkMeasure } = piece;
  const measured = checkMeasure?.cornerIds.every((id) => id === a || id === b) ? checkMeasure : undefined;
  const field: EditorField = {
    ...lengthField('Check measure', measured?.measuredMm, (mm, source) =>
      edit(measureCheck(a, b, mm, source)),
    ),
    caption: `Check measure ${diagonalName([a, b], outline.sides)}`,
    spare: measured && { label: 'Clear', run: edit(removeCheck) },
  };
  const done = chain(take({ name: 'select' }), set({ sheet: 'findings' }));
  return {
    pad: { fields: [field], nextLabel: 'Done', next: done, previous: done },
    hint: 'Measure between the marked corners, before any overhang, or tap two others.',
  };
}
