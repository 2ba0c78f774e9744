import { measureAngle } from '@/lib/drawing/edits/measure';
import { addCornerSeam, addSeam } from '@/lib/drawing/edits/seams';
import { isInsideCorner, sideById } from '@/lib/drawing/station';

import { addAndSelect, referenceAt, roundedAlong } from '../panels/station';
import type { ToolRules } from '../state';
import { edit, remove, select, selectedIn } from '../steps';
import { chain } from '../typing';

export const seamTool: ToolRules<'seam'> = {
  panel: () => ({ hint: 'Tap a side or an inside corner.' }),
  tap: ({ cut }, { at, pick }) => {
    const [corner, side] = [pick({ kinds: ['corner'] }), pick({ kinds: ['side'] })];
    if (corner && isInsideCorner(sideById(cut.notched.references, corner.id)))
      return addAndSelect('seam', addCornerSeam(corner.id));
    if (!side) return undefined;
    const along = referenceAt(cut, side.id);
    return addAndSelect(
      'seam',
      addSeam({ sideId: along.segment.id, alongMm: roundedAlong(along, at), fromEnd: false, unplaced: true }),
    );
  },
};

export const deleteTool: ToolRules<'delete'> = {
  panel: () => ({ hint: 'Tap what should go. You will be asked first.' }),
  tap: ({ cut }, { pick }) => {
    const selected = pick();
    const landmark = selected && selectedIn({ cut, selected });
    return landmark && remove(landmark);
  },
};

export const squareTool: ToolRules<'square'> = {
  panel: () => ({ hint: 'Tap the corner that is square. The others will give.' }),
  tap: ({ cut: { notched } }, { pick }) => {
    const corner = pick({ kinds: ['corner'] });
    if (!corner) return undefined;
    const degrees = isInsideCorner(sideById(notched.references, corner.id)) ? 270 : 90;
    return chain(edit(measureAngle(corner.id, degrees)), select(corner));
  },
};
