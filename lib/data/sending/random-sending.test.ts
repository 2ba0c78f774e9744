import * as fc from 'fast-check';

import { must } from '@/testing/jobs';
import { CLIENT_ADDRESS, SendingPhone } from '@/testing/sending-phone';

import { offeredAgain } from './items';
import { recordAcceptance } from './revisions';
import { namePiece, notePiece } from '../project/pieces';
import { undoOrRedo } from '../project/undo';
import { saveManualLine, saveQuote } from '../quote/quoting';
import { settingsChanged } from '../settings';
import { flushSaves } from '../storage/library';

const recipientOf = (dice: number) => (dice % 2 ? 'client' : 'production');

async function mail(phone: SendingPhone, dice: number, result: SendingPhone['mailResult']) {
  phone.mailResult = result;
  const items = ([['dxf', 'rendering', 'quote'], ['rendering'], ['quote']] as const)[dice % 3];
  must(await phone.send({ recipient: recipientOf(dice), items, route: 'mail' }));
}

const STEPS: Record<string, (phone: SendingPhone, dice: number) => unknown> = {
  edit: (phone, dice) => phone.setLength(3000 + (dice % 3)),
  undo: ({ dispatch, projectId }) => dispatch(undoOrRedo(projectId, 'undo')),
  note: ({ dispatch, project }, dice) =>
    dispatch(notePiece(project.id, project.pieces[0].id, `Secret ${dice % 2}`)),
  name: ({ dispatch, project }, dice) =>
    dispatch(namePiece(project.id, project.pieces[0].id, `Top ${dice % 2}`)),
  terms: ({ dispatch }, dice) => dispatch(settingsChanged({ terms: `Pay within ${dice} days` })),
  line: ({ dispatch, projectId }, dice) =>
    must(
      dispatch(
        saveManualLine(projectId, {
          description: 'Fitting',
          quantity: '1',
          unit: 'piece',
          unitPrice: `${dice}`,
        }),
      ),
    ),
  save: ({ dispatch, projectId }) => must(dispatch(saveQuote(projectId))),
  accept: async ({ dispatch, projectId }) => must(await dispatch(recordAcceptance(projectId, 'accepted'))),
  takeBack: async ({ dispatch, project }) =>
    project.status === 'accepted' && must(await dispatch(recordAcceptance(project.id, 'taken-back'))),
  export: async (phone) =>
    must(await phone.send({ recipient: 'production', items: ['dxf'], route: 'export' })),
  send: (phone, dice) => mail(phone, dice, 'sent'),
  cancel: (phone, dice) => mail(phone, dice, 'not-sent'),
  async sendAgain(phone, dice) {
    const history = await phone.history();
    const again = history[dice % history.length];
    if (!again) return;
    const items = offeredAgain(again).map(({ item }) => item);
    must(await phone.send({ recipient: recipientOf(dice), items, again, route: 'mail' }));
  },
  async restart(phone) {
    await phone.dispatch(flushSaves());
    await phone.restart();
  },
};

/** Remembers the first value under each key, and requires every later one to be the same. */
function unchanging() {
  const seen = new Map<string, unknown>();
  return (key: string, value: unknown) => {
    if (!seen.has(key)) seen.set(key, value);
    expect([key, value]).toEqual([key, seen.get(key)]);
  };
}

test('a number always means one content, kept files never change, and no note reaches the client', async () => {
  const names = [...Object.keys(STEPS), 'edit', 'send', 'send'];
  const runs = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(59)), { minLength: 20, maxLength: 30 });
  let highest = 0;
  await fc.assert(
    fc.asyncProperty(runs, async (run) => {
      const phone = await new SendingPhone().enterJob();
      const same = unchanging();
      let last = { drawing: '', revision: 0 };
      for (const [step, dice] of run) {
        await STEPS[step](phone, dice);
        const [{ name, note, segments }] = phone.project.pieces;
        const drawing = JSON.stringify([name, note, segments]);

        for (const { to, message, files } of phone.left.splice(0)) {
          for (const [fileName, text] of Object.entries(files)) same(fileName, text);
          if (to === CLIENT_ADDRESS) expect(message + Object.values(files).join()).not.toContain('Secret');
          if (step === 'sendAgain') continue;
          const revision = /(?:Drawing|endering)-rev-(\d+)/.exec(Object.keys(files).join())?.[1];
          if (!revision) continue;
          last = { drawing, revision: last.revision + Number(drawing !== last.drawing) };
          expect(Number(revision)).toBe(last.revision);
        }

        const history = await phone.history();
        for (const { uri } of history.flatMap(({ files }) => files))
          same(uri, Buffer.from(await phone.devices.files.read(uri)).toString());
        const quotes = new Map(
          history.flatMap(({ quote }) => (quote ? [[quote.revision, quote.content]] : [])),
        );
        for (const [revision, content] of quotes) {
          same(`quote ${revision}`, content);
          expect(quotes.has(revision - 1)).toBe(revision > 1);
          expect(quotes.get(revision - 1)).not.toBe(content);
        }
      }
      highest = Math.max(highest, last.revision);
    }),
    { numRuns: 40 },
  );
  expect(highest).toBeGreaterThan(3);
}, 120_000);
