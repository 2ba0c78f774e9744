import { confirmSeam, countSeamFrom, moveSeam, turnCornerSeam } from '@/lib/drawing/edits/seams';
import { sideById } from '@/lib/drawing/station';
import type { Seam } from '@/lib/model/piece';
import type { Landmark } from '@/lib/parts/features';

import type { Editor, Panel } from '../state';
import { edit, remove, select } from '../steps';
import { stationControls } from './station';

export function seamPanel(editor: Editor, seam: Seam, landmark: Landmark): Panel {
  const { id, sideId, alongMm } = seam;
  const { distance, chips } = stationControls(editor, 'Distance', seam, {
    moveTo: (mm) => moveSeam(id, mm),
    countFrom: (fromEnd) => countSeamFrom(id, fromEnd),
    confirm: seam.unplaced ? confirmSeam(id) : undefined,
  });
  const caption = `Seam · ${alongMm === 0 ? 'at the corner of' : 'along'} side ${sideById(editor.cut.notched.references, sideId).letter}`;
  const spare = alongMm === 0 ? { label: 'Turn', run: edit(turnCornerSeam(id)) } : distance.spare;
  const toSide = select({ kind: 'side', id: sideId });
  return {
    pad: { fields: [{ ...distance, caption, spare }], nextLabel: 'Done', next: toSide, previous: toSide },
    chips,
    button: { label: 'Delete this seam', icon: 'trash-2', run: remove(landmark) },
  };
}
