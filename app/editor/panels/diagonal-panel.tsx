import type { ReactNode } from 'react';

import { Words } from '@/components/ui/words';
import {
  diagonalBetween,
  measureDiagonal,
  remeasureDiagonal,
  removeDiagonal,
} from '@/lib/drawing/edits/measure';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { diagonalName } from '@/lib/drawing/station';
import { distance } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';
import { writeMm } from '@/lib/units/length';

import type { Editor } from '../use-editor';
import { EditorPad } from './editor-pad';
import { lengthMeasure } from './measures';

/** The distance between two corners, which a measured one replaces; or the overall length of a notched side. */
export function DiagonalPanel({
  editor,
  ends,
  id,
}: {
  editor: Editor;
  ends: SolvedSide[];
  id?: string;
}): ReactNode {
  const { piece, outline } = editor.finished;
  const [a, b] = ends.map(({ segment }) => segment.id);
  const solved = outline.diagonals.find(
    ({ diagonal }) => diagonal.id === (id ?? diagonalBetween(piece, a, b)?.id),
  );
  const measured = solved?.diagonal;
  const drawnMm = solved ? chordOf(solved) : distance(ends[0].from, ends[1].from);
  const label = measured?.overall ? 'Overall length' : 'Diagonal';
  const diagonal = {
    ...lengthMeasure(label, measured?.measuredMm ?? drawnMm, (mm, source) =>
      editor.apply(measured ? remeasureDiagonal(measured.id, mm, source) : measureDiagonal(a, b, mm, source)),
    ),
    caption: `${measured?.overall ? label : `${label} ${diagonalName([a, b], outline.sides)}`} · ${measured ? (measured.source === 'laser' ? 'laser' : 'typed') : 'derived'}`,
    derived: !measured,
    spare: measured && { label: 'Clear', onPress: () => editor.act(removeDiagonal(measured.id)) },
  };
  const done = (): void => editor.select({ kind: 'side', id: a });
  return (
    <EditorPad
      editor={editor}
      subject={`${a} ${b}`}
      nextLabel="Done"
      measures={[diagonal]}
      onNext={done}
      onPrevious={done}
    >
      <Words as="detail">
        {measured
          ? `The outline makes it ${writeMm(drawnMm)} mm.`
          : 'Type the diagonal as measured, and the corners follow.'}
      </Words>
    </EditorPad>
  );
}
