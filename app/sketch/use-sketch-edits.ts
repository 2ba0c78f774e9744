import { useState } from 'react';

import { useAppDispatch } from '@/components/records/store-hooks';
import { changeStrokes, type StrokeChange, type StrokeStep } from '@/lib/data/sketch/sketching';
import { accept, type Outcome } from '@/lib/model/outcome';
import type { Sketch } from '@/lib/model/sketch';

type SketchEdits = {
  change: (change: StrokeChange) => Outcome<StrokeStep>;
  /** Missing when there is nothing to undo. */
  undo?: () => Outcome<unknown>;
};

/** Saves each change to the lines, and keeps the way back for as long as the screen is open. */
export function useSketchEdits({ id, strokes }: Sketch): SketchEdits {
  const dispatch = useAppDispatch();
  const [steps, setSteps] = useState<StrokeStep[]>([]);
  const last = steps.at(-1);
  return {
    change: (change) => {
      const step = dispatch(changeStrokes(id, change));
      if (step.ok && step.value.after !== step.value.before) setSteps((earlier) => [...earlier, step.value]);
      return step;
    },
    // The editor can open the same sketch above this screen, and what was drawn there must not be undone from here.
    undo:
      last?.after === strokes
        ? () => {
            setSteps(steps.slice(0, -1));
            return dispatch(changeStrokes(id, () => accept(last.before)));
          }
        : undefined,
  };
}
