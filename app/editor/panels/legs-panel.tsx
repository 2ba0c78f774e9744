import type { ReactNode } from 'react';

import { Words } from '@/components/words';
import { measureAngleByLegs } from '@/lib/drawing/edits/measure';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { around } from '@/lib/geometry/loop';
import { andThen } from '@/lib/model/outcome';

import type { Editor } from '../use-editor';
import { EditorPad } from './editor-pad';
import { lengthMeasure } from './measures';
import { useNumbers } from './use-numbers';

const USUAL_LEG_MM = 1000;

/** A corner's angle from a mark on each side and the distance between the marks. */
export function LegsPanel({ editor, side }: { editor: Editor; side: SolvedSide }): ReactNode {
  const { id, order, cornerAngle } = side.segment;
  const known = cornerAngle && 'legsMm' in cornerAngle ? cornerAngle : undefined;
  const { numbers, set, latest } = useNumbers({
    before: known?.legsMm[0] ?? USUAL_LEG_MM,
    after: known?.legsMm[1] ?? USUAL_LEG_MM,
    across: known?.acrossMm,
  });
  const before = around(editor.finished.outline.sides, order, -1);
  const leave = (): void => editor.take({ name: 'select' });
  return (
    <EditorPad
      editor={editor}
      subject={`legs ${id}`}
      walk
      nextLabel="Done"
      measures={[
        lengthMeasure(`Leg on ${before.letter}`, numbers.before, (mm) =>
          set({ before: mm, across: undefined }),
        ),
        lengthMeasure(`Leg on ${side.letter}`, numbers.after, (mm) => set({ after: mm, across: undefined })),
        lengthMeasure('Across', numbers.across, (across) =>
          andThen(editor.apply(measureAngleByLegs(id, [latest().before, latest().after], across)), () =>
            set({ across }),
          ),
        ),
      ]}
      even
      onNext={leave}
      onPrevious={leave}
    >
      <Words as="detail">Mark each side at its leg from the corner, then measure between the marks.</Words>
    </EditorPad>
  );
}
