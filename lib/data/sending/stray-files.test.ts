import { must } from '@/testing/jobs';
import type { Phone } from '@/testing/phone';
import { phoneInUse, wholeContents } from '@/testing/stored-library';

import { addSlab, deleteSlab } from '../project/slabs';
import { refreshLibrary } from '../storage/library';

/** Each sets a project up, and gives the work that is then cut short. */
const CASES: Record<
  string,
  (phone: Phone, projectId: string) => Promise<(restarted: Phone) => Promise<unknown>>
> = {
  async 'deleting a slab'({ dispatch }, projectId) {
    const slab = must(await dispatch(addSlab(projectId, 'library')))!;
    return (restarted) => restarted.dispatch(deleteSlab(slab));
  },
};

test.each(Object.keys(CASES))('killed at every write of %s, no file is stray or missing', async (name) => {
  let finished = false;
  for (let writes = 0; !finished; writes++) {
    const { phone, kitchen } = await phoneInUse();
    const work = await CASES[name](phone, kitchen);
    await phone.dispatch(refreshLibrary());
    // A restart forgets the files that the set-up noted as loose.
    await wholeContents(await phone.start());
    const { disk } = phone.devices;
    disk.writesLeft = writes;
    await work(phone);
    finished = disk.writesLeft > 0;
    expect((await wholeContents(await phone.start())).projects).toHaveLength(3);
  }
});
