import { changeProject } from '@/lib/data/project/change-project';
import { saveClient } from '@/lib/data/library/clients';
import { createProject } from '@/lib/data/project/projects';
import { saveWorkingType } from '@/lib/data/quote/price-list';
import { settingsChanged } from '@/lib/data/settings';
import type { AppDispatch } from '@/lib/data/store';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import { ALL_KINDS, KINDS } from '@/lib/quote/kinds';
import { readTaxRate } from '@/lib/units/money';

import { replayPieces } from './replay-pieces';
import type { Job } from './job-file';

function replayPrices(dispatch: AppDispatch, { prices, taxPercent }: Job): Outcome<unknown> {
  for (const appliesTo of ALL_KINDS) {
    const price = prices[appliesTo];
    if (price === undefined) continue;
    const { faults } = dispatch(saveWorkingType({ ...KINDS[appliesTo], appliesTo, price: String(price) }));
    if (faults.price) return refuse(faults.price);
  }
  return andThen(readTaxRate(String(taxPercent)), (rate) =>
    accept(dispatch(settingsChanged({ defaultTaxRate: rate }))),
  );
}

/** Enters a job's prices, a client, the project and its pieces. Gives the project's id. */
export function replayJob(dispatch: AppDispatch, job: Job, clientName = 'Reference client'): Outcome<string> {
  const { title, material, thicknessMm } = job;
  const client = andThen(replayPrices(dispatch, job), () => dispatch(saveClient({ name: clientName })));
  const blank = andThen(client, ({ id }) => dispatch(createProject(id)));
  const project = andThen(blank, ({ id }) =>
    dispatch(changeProject(id, (old) => accept({ ...old, title, material, thicknessMm }))),
  );
  return andThen(project, ({ id }) => andThen(replayPieces(dispatch, id, job.pieces), () => accept(id)));
}
