import type { Devices } from '@/lib/data/devices';
import { acceptDoubts } from '@/lib/data/project/doubts';
import { saveQuote } from '@/lib/data/quote/quoting';
import type { Concern } from '@/lib/data/sending/concerns';
import { readHistory } from '@/lib/data/sending/history';
import { USUAL_ITEMS } from '@/lib/data/sending/items';
import { createPacker, type Packer } from '@/lib/data/sending/packer';
import { sendPackage, type Order, type SendQuestions } from '@/lib/data/sending/send-package';
import { settingsChanged } from '@/lib/data/settings';
import type { HistoryEntry } from '@/lib/model/history';
import type { Outcome } from '@/lib/model/outcome';

import { startJobStore, type JobStore } from './job-store';
import { must, readJob } from './jobs';

type Question = Concern['kind'] | 'wasSent';

export type SendJob = JobStore & {
  packer: Packer;
  steps: (string | undefined)[];
  /** The kinds of row in each question. */
  asked: Question[];
  history: () => Promise<HistoryEntry[]>;
  /** Sends the usual package to production. The user answers yes, except to `declining`. */
  send: (order?: Partial<Order>, declining?: Question) => Promise<Outcome<boolean>>;
};

/** The reference kitchen with two photos, a saved quote, no open doubt and an address for production. */
export async function startSendJob(devices: Partial<Devices> = {}): Promise<SendJob> {
  const store = await startJobStore(readJob('parts-kitchen'), devices);
  const { dispatch, projectId } = store;
  await store.takePhotos(2);
  dispatch(settingsChanged({ productionEmail: 'saw@example.com', companyName: 'Marmi Bianchi' }));
  must(dispatch(acceptDoubts(projectId)));
  must(dispatch(saveQuote(projectId)));
  const [steps, asked]: [SendJob['steps'], Question[]] = [[], []];
  const packer = dispatch(createPacker((step) => steps.push(step)));

  const send: SendJob['send'] = (order, declining) => {
    const answer = async (kinds: Question[]): Promise<boolean> => {
      asked.push(...new Set(kinds));
      return !kinds.some((kind) => kind === declining);
    };
    const questions: SendQuestions = {
      goAhead: (concerns) => answer(concerns.map(({ kind }) => kind)),
      wasSent: () => answer(['wasSent']),
    };
    const usual: Order = { projectId, recipient: 'production', items: USUAL_ITEMS.production, route: 'mail' };
    return dispatch(sendPackage(packer, { ...usual, ...order }, questions));
  };
  return {
    ...store,
    packer,
    steps,
    asked,
    send,
    history: async () => must(await dispatch(readHistory(store.project()))),
  };
}
