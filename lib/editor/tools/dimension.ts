import { sideBetween, tapeReaches } from '@/lib/drawing/edits/measure';

import { checkMeasurePanel } from '../panels/check-measure';
import { diagonalPanel } from '../panels/diagonal';
import type { Editor, ToolNamed, ToolRules } from '../state';
import { select, take } from '../steps';

/** Undo can take away a corner that was tapped. */
const cornersOf = ({ cut }: Editor, { cornerIds }: ToolNamed<'dimension'>): string[] =>
  cornerIds.filter((cornerId) => cut.piece.segments.some(({ id }) => id === cornerId));

export const dimensionTool: ToolRules<'dimension'> = {
  panel: (editor, tool) => {
    const corners = cornersOf(editor, tool);
    if (corners.length === 2) return (tool.check ? checkMeasurePanel : diagonalPanel)(editor, corners);
    return { hint: corners.length ? 'Tap the second corner.' : 'Tap two corners to measure between them.' };
  },
  tap: (editor, { pick }, tool) => {
    const id = pick({ kinds: ['corner'] })?.id;
    if (!id) return undefined;
    const reachable = tapeReaches(editor.cut.piece, id);
    if (!reachable.ok) return () => reachable;
    const [first, second] = cornersOf(editor, tool);
    if (!first || second) return take({ ...tool, cornerIds: [id] });
    const sideId = sideBetween(editor.cut.piece, first, id);
    if (sideId && !tool.check) return select({ kind: 'side', id: sideId });
    return take({ ...tool, cornerIds: first === id ? [] : [first, id] });
  },
};
