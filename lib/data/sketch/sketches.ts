import { LIMITS } from '@/constants/limits';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import { sketchSchema, type Sketch } from '@/lib/model/sketch';

import { storedBytes, UNSTORABLE } from '../storage/limits';
import { recordChanged } from '../storage/slice';
import type { Thunk } from '../store';

export const saveSketch =
  (sketch: Sketch): Thunk<Outcome<Sketch>> =>
  (dispatch, _, { repository }) => {
    const { id, projectId, clientId = '' } = sketch;
    if (repository.isDeleted({ collection: 'sketches', id })) return refuse('This sketch has been deleted.');
    if (
      repository.isDeleted(
        projectId ? { collection: 'projects', id: projectId } : { collection: 'clients', id: clientId },
      )
    )
      return refuse('That project or client has been deleted.');
    if (storedBytes(sketch) > LIMITS.bytesPerDocument)
      return refuse('A sketch holds up to 1 MB of lines. Start another sketch for the rest.');
    if (!sketchSchema.safeParse(sketch).success) return refuse(UNSTORABLE);
    dispatch(recordChanged({ collection: 'sketches', record: sketch }));
    return accept(sketch);
  };
