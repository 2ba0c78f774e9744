import { printedHeading } from '@/lib/documents/quote-document';
import { accept } from '@/lib/model/outcome';
import { priceQuote } from '@/lib/quote/price-quote';
import { setDeposit } from '@/lib/quote/terms';
import libraries from '@/testing/fixtures/libraries-format-1.json';
import { must } from '@/testing/jobs';
import { Phone } from '@/testing/phone';
import { wholeContents } from '@/testing/stored-library';

import { changeProject } from '../../../project/change-project';
import { openProject } from '../../../project/open-project';
import { editQuote, saveQuote } from '../../../quote/quoting';
import { readHistory } from '../../../sending/history';
import { readSource } from '../../../sending/source';
import { settingsChanged } from '../../../settings';

async function opened({ documents, files }) {
  const phone = new Phone();
  for (const [key, document] of Object.entries(documents))
    phone.devices.storage.items.set(key, JSON.stringify(document));
  for (const path of files) phone.devices.files.items.set(path, Uint8Array.of(1));
  return { phone, ...(await wholeContents(await phone.start())) };
}

test.each(libraries)('the saved quotes of $name behave as saved quotes do', async (library) => {
  const { phone, projects } = await opened(library);
  const { terms } = phone.store.getState().settings;
  phone.dispatch(settingsChanged({ terms: 'New terms' }));
  const state = phone.store.getState();
  const saved = projects.filter((project) => priceQuote(project, state).standing === 'saved');
  expect(saved.length).toBeGreaterThan(2);

  for (const project of saved) {
    const { id, status, thicknessMm, quote } = project;
    const parties = { project, client: state.clients[project.clientId], settings: state.settings };
    expect(printedHeading(parties, priceQuote(project, state)).company.terms).toBe(terms);

    const thicken = (mm: number) =>
      must(phone.dispatch(changeProject(id, (old) => accept({ ...old, thicknessMm: mm }))));
    expect(thicken(77).status).toBe('measured');
    const back = thicken(thicknessMm);
    expect([back.status, priceQuote(back, state).standing]).toEqual([status, 'saved']);

    const changed = must(phone.dispatch(editQuote(id, setDeposit('40'))));
    expect(priceQuote(changed, state)).toMatchObject({ standing: 'changed', total: quote.total });
  }
});

test('a quote that was accepted and never sent can be had again after it is revised', async () => {
  let tried = 0;
  for (const library of libraries) {
    const unsent = JSON.parse(JSON.stringify(library));
    for (const { value } of Object.values(unsent.documents))
      if (value.quote?.acceptedAt) delete value.quote.sentAt;
    const { phone, projects } = await opened(unsent);
    await phone.start();
    for (const project of projects) {
      const { id, quote } = project;
      if (!quote?.acceptedAt || priceQuote(project, phone.store.getState()).standing !== 'saved') continue;
      tried++;
      expect(must(await phone.dispatch(openProject(id)))).toEqual(project);
      must(phone.dispatch(editQuote(id, setDeposit('40'))));
      const revised = must(phone.dispatch(saveQuote(id)));
      expect(revised.quote.revision).toBe(quote.revision + 1);
      const again = must(await phone.dispatch(readHistory(revised))).find(
        ({ event }) => event === 'accepted',
      );
      expect(again).toMatchObject({ at: quote.acceptedAt, quote: { revision: quote.revision } });
      const source = must(
        await phone.dispatch(readSource({ projectId: id, recipient: 'client', items: ['quote'], again })),
      );
      expect([source.quote.project.quote, source.quote.priced.total]).toEqual([quote, quote.total]);
    }
  }
  expect(tried).toBeGreaterThan(0);
});
