import { saveClient } from '@/lib/data/library/clients';
import { changeProject } from '@/lib/data/project/change-project';
import { addRectangles } from '@/lib/data/project/pieces';
import { createProject } from '@/lib/data/project/projects';
import type { AppDispatch } from '@/lib/data/store';
import { stairRectangles } from '@/lib/drawing/lists';
import { accept, andThen, type Outcome } from '@/lib/model/outcome';

import type { Job } from './job-file';
import { replayPieces } from './replay-pieces';
import { replayPrices } from './replay-prices';

/** Enters a job's prices, a client, the project and its pieces. Gives the project's id. */
export function replayJob(dispatch: AppDispatch, job: Job, clientName = 'Reference client'): Outcome<string> {
  const { title, material, thicknessMm } = job;
  const client = dispatch(saveClient({ name: clientName }));
  const blank = andThen(client, ({ id }) => dispatch(createProject(id)));
  const project = andThen(blank, ({ id }) =>
    dispatch(changeProject(id, (old) => accept({ ...old, title, material, thicknessMm }))),
  );
  const priced = andThen(project, ({ id }) => andThen(replayPrices(dispatch, id, job), () => accept(id)));
  const drawn = andThen(priced, (id) => andThen(replayPieces(dispatch, id, job.pieces), () => accept(id)));
  return (job.stairs ?? []).reduce(
    (before, { steps: rows, ...sizes }) =>
      andThen(before, (id) =>
        andThen(stairRectangles({ ...sizes, rows }), (all) =>
          andThen(dispatch(addRectangles(id, all)), () => accept(id)),
        ),
      ),
    drawn,
  );
}
