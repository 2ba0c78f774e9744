import type { ReactNode } from 'react';

import { Words } from '@/components/ui/words';
import { clearAngle, measureAngleByLegs } from '@/lib/drawing/edits/measure';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { around } from '@/lib/geometry/loop';
import { andThen, type Outcome } from '@/lib/model/outcome';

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
  /** The stored angle always follows the three numbers on screen. A leg that they cannot fit clears it. */
  const enter = (patch: Partial<typeof numbers>): Outcome<unknown> => {
    const { before: a, after: b, across } = { ...latest(), ...patch };
    const outcome = across === undefined ? undefined : editor.apply(measureAngleByLegs(id, [a, b], across));
    if (!outcome || outcome.ok) return set(patch);
    return 'across' in patch
      ? outcome
      : andThen(editor.apply(clearAngle(id)), () => set({ ...patch, across: undefined }));
  };
  const leave = (): void => editor.take({ name: 'select' });
  return (
    <EditorPad
      editor={editor}
      subject={`legs ${id}`}
      walk
      nextLabel="Done"
      measures={[
        lengthMeasure(`Leg on ${before.letter}`, numbers.before, (mm) => enter({ before: mm })),
        lengthMeasure(`Leg on ${side.letter}`, numbers.after, (mm) => enter({ after: mm })),
        lengthMeasure('Across', numbers.across, (across) => enter({ across })),
      ]}
      even
      onNext={leave}
      onPrevious={leave}
    >
      <Words as="detail">Mark each side at its leg from the corner, then measure between the marks.</Words>
    </EditorPad>
  );
}
