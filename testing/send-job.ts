import type { Devices } from '@/lib/data/devices';
import { saveQuote } from '@/lib/data/quote/quoting';
import { USUAL_ITEMS } from '@/lib/data/sending/items';
import { createPacker, type Packer } from '@/lib/data/sending/packer';
import { sendPackage, type Order, type SendQuestions } from '@/lib/data/sending/send-package';
import { settingsChanged } from '@/lib/data/settings';
import type { Outcome } from '@/lib/model/outcome';

import { startJobStore, type JobStore } from './job-store';
import { must, readJob } from './jobs';

type Question = keyof SendQuestions;

export type SendJob = JobStore & {
  packer: Packer;
  steps: (string | undefined)[];
  asked: Question[];
  /** Sends the usual package to production. The user answers yes, except to `declining`. */
  send: (order?: Partial<Order>, declining?: Question) => Promise<Outcome<boolean>>;
};

/** The reference kitchen with two photos, a saved quote and an address for production. */
export async function startSendJob(devices: Partial<Devices> = {}): Promise<SendJob> {
  const store = await startJobStore(readJob('parts-kitchen'), devices);
  const { dispatch, projectId } = store;
  await store.takePhotos(2);
  must(dispatch(saveQuote(projectId)));
  dispatch(settingsChanged({ productionEmail: 'saw@example.com' }));
  const [steps, asked]: [SendJob['steps'], Question[]] = [[], []];
  const packer = dispatch(createPacker(projectId, (step) => steps.push(step)));

  const send: SendJob['send'] = (order, declining) => {
    const answer = (question: Question) => async () => {
      asked.push(question);
      return question !== declining;
    };
    const questions = {
      sendQuote: answer('sendQuote'),
      sendLayout: answer('sendLayout'),
      sendHeavy: answer('sendHeavy'),
      wasSent: answer('wasSent'),
    };
    const usual: Order = { recipient: 'production', items: USUAL_ITEMS.production, route: 'mail' };
    return dispatch(sendPackage(packer, { ...usual, ...order }, questions));
  };
  return { ...store, packer, steps, asked, send };
}
