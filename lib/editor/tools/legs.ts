import { clearAngle, measureAngleByLegs } from '@/lib/drawing/edits/measure';
import { around } from '@/lib/geometry/loop';

import type { EditorStep, ToolRules } from '../state';
import { edit, hold, set, take } from '../steps';
import { chain, lengthField } from '../typing';
import { selectTool } from './select';

const USUAL_LEGS_MM: [number, number] = [1000, 1000];

/** The selected corner's angle, from a mark on each side and the distance between the marks. */
export const legsTool: ToolRules<'legs'> = {
  panel: (editor, tool) => {
    const { sides } = editor.cut.outline;
    const side = sides.find(({ segment }) => segment.id === editor.selected?.id);
    if (!side) return selectTool.panel(editor, { name: 'select' });
    const { id, order, cornerAngle } = side.segment;
    const stored = cornerAngle && 'legsMm' in cornerAngle ? cornerAngle : undefined;
    const [before, after] = stored?.legsMm ?? tool.legsMm ?? USUAL_LEGS_MM;
    const measure = (legsMm: [number, number], acrossMm: number): EditorStep =>
      chain(edit(measureAngleByLegs(id, legsMm, acrossMm)), set({ tool: { name: 'legs' } }));
    // A leg that the stored distance cannot fit clears the angle, until that distance is entered again.
    const enterLegs =
      (legsMm: [number, number]): EditorStep =>
      (now) => {
        if (!stored) return hold({ name: 'legs', legsMm })(now);
        const measured = measure(legsMm, stored.acrossMm)(now);
        return measured.ok
          ? measured
          : chain(edit(clearAngle(id)), set({ tool: { name: 'legs', legsMm } }))(now);
      };
    const fields = [
      lengthField(`Leg on ${around(sides, order, -1).letter}`, before, (mm) => enterLegs([mm, after])),
      lengthField(`Leg on ${side.letter}`, after, (mm) => enterLegs([before, mm])),
      lengthField('Across', stored?.acrossMm, (mm) => measure([before, after], mm)),
    ];
    const done = take({ name: 'select' });
    return {
      pad: { fields, walk: true, even: true, nextLabel: 'Done', next: done, previous: done },
      hint: 'Mark each side at its leg from the corner, then measure between the marks.',
    };
  },
  tap: (editor, touch) => selectTool.tap(editor, touch, { name: 'select' }),
};
