import { must } from '@/testing/jobs';
import { SendingPhone } from '@/testing/sending-phone';
import { wholeContents } from '@/testing/stored-library';

import { offeredAgain } from './items';
import { recordAcceptance } from './revisions';
import { flushSaves } from '../storage/library';

const PACKAGE = { recipient: 'production', items: ['dxf', 'rendering', 'quote'], route: 'mail' } as const;

const WAYS: Record<string, (phone: SendingPhone) => Promise<unknown>> = {
  sending: (phone) => phone.send(PACKAGE),
  exporting: (phone) => phone.send({ ...PACKAGE, items: ['dxf'], route: 'export' }),
  accepting: ({ dispatch, projectId }) => dispatch(recordAcceptance(projectId, 'accepted')),
};

const CASES = Object.keys(WAYS).flatMap((way) => [1, 2].map((revision) => [way, revision] as const));

test.each(CASES)(
  'killed at every write of %s revision %i, no number is lost or given twice',
  async (way, revision) => {
    let finished = false;
    for (let writes = 0; !finished; writes++) {
      const phone = await new SendingPhone().enterJob();
      if (revision === 2) must(await phone.send(PACKAGE));
      phone.setLength(3100);
      await phone.dispatch(flushSaves());
      phone.devices.disk.writesLeft = writes;
      await WAYS[way](phone);
      finished = phone.devices.disk.writesLeft > 0;

      await phone.restart();
      await wholeContents(phone);
      const known = (await phone.history()).flatMap(({ files }) =>
        files.map(({ name }) => name.split('_').pop()),
      );
      expect(known).toEqual(expect.arrayContaining(phone.left.flatMap(({ files }) => Object.keys(files))));

      phone.setLength(3200);
      must(await phone.send(PACKAGE));
      const history = await phone.history();
      for (const paper of ['drawing', 'quote'] as const) {
        const numbers = history.flatMap((entry) => entry[paper]?.revision ?? []).reverse();
        expect(numbers).toEqual(numbers.map((_, index) => index + 1));
      }
      for (const again of history)
        must(await phone.send({ ...PACKAGE, again, items: offeredAgain(again).map(({ item }) => item) }));
      const files = phone.left.flatMap((departure) => Object.entries(departure.files));
      expect(new Set(files.map(String)).size).toBe(new Map(files).size);
    }
  },
  60_000,
);
