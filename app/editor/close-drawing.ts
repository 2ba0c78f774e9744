import { joinEnds, nearMissMm } from '@/lib/drawing/edits/near-miss';
import { closeOutline } from '@/lib/drawing/edits/outline';
import { solveOutline } from '@/lib/drawing/solve/solve-outline';
import type { Piece } from '@/lib/model/piece';
import { writeMm } from '@/lib/units/length';

import type { Editor } from './use-editor';

/** Once the outline is closed, measuring starts on its first side, or with the gap that is left. */
export function afterDrawing(editor: Editor, piece: Piece | undefined): void {
  if (!piece?.closed) return;
  editor.select(undefined);
  if (solveOutline(piece).gap) editor.open('findings');
}

/** `piece` is for a caller that has only just changed it. */
export async function closeDrawing(editor: Editor, piece: Piece = editor.finished.piece): Promise<void> {
  const addSide = closeOutline(editor.tool.name === 'arc');
  const missedMm = nearMissMm(piece);
  const edit = missedMm
    ? await editor.ask({
        title: 'Should these sides meet?',
        message: `The last side ends ${writeMm(missedMm)} mm from the first corner. A number may be wrong, or a wall out of square.`,
        answers: [
          { label: 'They should meet', value: joinEnds, look: 'filled' },
          { label: `Add a side of ${writeMm(missedMm)} mm`, value: addSide },
        ],
      })
    : addSide;
  if (edit) afterDrawing(editor, editor.act(edit));
}
