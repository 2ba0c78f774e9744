import type { Devices } from '@/lib/data/devices';
import { changeProject } from '@/lib/data/project/change-project';
import { addPhotos } from '@/lib/data/project/photos';
import type { AppStore } from '@/lib/data/store';
import { accept } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import { priceQuote, type PricedQuote } from '@/lib/quote/price-quote';

import { fakeSendingDevices, type FakeSending } from './fake-sending';
import { fakeStorageDevices, type FakeStorageDevices } from './fake-storage';
import type { Job } from './job-file';
import { must } from './jobs';
import { replayJob } from './replay-job';
import { startTestStore } from './test-store';

export type JobStore = AppStore & {
  projectId: string;
  stored: FakeStorageDevices;
  sending: FakeSending;
  project: () => Project;
  priced: () => PricedQuote;
  amend: (fields: Partial<Project>) => void;
  takePhotos: (count: number) => Promise<void>;
};

/** The store with one job entered, its prices too, for a client named Rossi. */
export async function startJobStore(job: Job, devices: Partial<Devices> = {}): Promise<JobStore> {
  const stored = fakeStorageDevices();
  const sending = fakeSendingDevices(stored.files);
  const store = await startTestStore({ ...stored, ...sending, ...devices });
  const projectId = must(replayJob(store.dispatch, job, 'Rossi'));
  const project = (): Project => store.getState().projects[projectId] as Project;
  return {
    ...store,
    ...{ projectId, stored, sending, project },
    priced: () => priceQuote(project(), store.getState()),
    amend: (fields) =>
      void must(store.dispatch(changeProject(projectId, (old) => accept({ ...old, ...fields })))),
    async takePhotos(count) {
      for (let taken = 0; taken < count; taken++) must(await store.dispatch(addPhotos(projectId, 'camera')));
    },
  };
}
