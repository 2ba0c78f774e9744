import { clearStretch, measureStretch } from '@/lib/drawing/edits/notches';
import { lengthByStretches, sameStretch } from '@/lib/drawing/notches/layout';
import { writeMm } from '@/lib/units/length';

import { stretchField } from '../panels/notch';
import type { EditorField, EditorStep, ToolRules } from '../state';
import { edit, select, take } from '../steps';
import { chain, lengthField } from '../typing';
import { selectTool } from './select';

/** Walks along a notched side, from the selected stretch to the next. */
export const stretchesTool: ToolRules<'stretches'> = {
  panel: (editor, tool) => {
    const { piece, notched } = editor.cut;
    const edge = notched.edges.find(({ segment }) => segment.id === editor.selected?.id);
    const ends = edge?.stretch;
    if (!ends || !edge.whole) return selectTool.panel(editor, { name: 'select' });
    const stretches = notched.edges.filter(({ stretch }) => stretch?.sideId === ends.sideId);
    const step = (by: number): EditorStep => {
      const next = stretches[stretches.indexOf(edge) + by];
      return next
        ? chain(select({ kind: 'side', id: next.segment.id }), take(tool))
        : select({ kind: 'side', id: ends.sideId });
    };
    // A stretch that was typed before another notch went into it now runs past that notch.
    const longer = piece.stretches
      .filter((each) => sameStretch(each, { ...ends, toId: each.toId }) && each.toId !== ends.toId)
      .map((each): EditorField => {
        const last = stretches.find(({ stretch }) => stretch?.toId === each.toId);
        const label = last ? `${edge.letter} to ${last.letter}` : 'To the corner';
        const field = lengthField(label, each.measuredMm, (mm, source) =>
          edit(measureStretch(each, mm, source)),
        );
        return { ...field, spare: { label: 'Clear', run: edit(clearStretch(each)) } };
      });
    const [totalMm, { letter, segment }] = [lengthByStretches(piece, ends.sideId), edge.whole];
    const typed = segment.measuredMm ? ` It was measured as ${writeMm(segment.measuredMm)}.` : '';
    return {
      pad: {
        fields: [stretchField(editor, edge, ends), ...longer],
        nextLabel: edge === stretches.at(-1) ? 'Done' : 'Next',
        next: step(1),
        previous: step(-1),
      },
      hint: totalMm
        ? `With its notches, side ${letter} adds up to ${writeMm(totalMm)} mm.${typed}`
        : `Type each stretch, and side ${letter} follows.`,
    };
  },
  tap: (editor, touch) => selectTool.tap(editor, touch, { name: 'select' }),
};
