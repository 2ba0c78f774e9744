import type { ReactNode } from 'react';

import { Words } from '@/components/words';
import { diagonalBetween, measureDiagonal, removeDiagonal } from '@/lib/drawing/edits/measure';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { distance } from '@/lib/geometry/point';
import { writeMm } from '@/lib/units/length';

import type { Editor } from '../use-editor';
import { EditorPad } from './editor-pad';
import { lengthMeasure } from './measures';

/** The distance between two corners, which a measured one replaces. */
export function DiagonalPanel({ editor, ends }: { editor: Editor; ends: SolvedSide[] }): ReactNode {
  const [a, b] = ends.map(({ segment }) => segment.id);
  const measured = diagonalBetween(editor.finished.piece, a, b);
  const drawnMm = distance(ends[0].from, ends[1].from);
  const diagonal = {
    ...lengthMeasure('Diagonal', measured?.measuredMm ?? drawnMm, (mm, source) =>
      editor.apply(measureDiagonal(a, b, mm, source)),
    ),
    caption: `Diagonal · ${measured ? (measured.source === 'laser' ? 'laser' : 'typed') : 'derived'}`,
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
