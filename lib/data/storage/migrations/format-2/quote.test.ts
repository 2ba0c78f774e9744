import { printedHeading } from '@/lib/documents/quote-document';
import { accept } from '@/lib/model/outcome';
import { priceQuote } from '@/lib/quote/price-quote';
import { setDeposit } from '@/lib/quote/terms';
import libraries from '@/testing/fixtures/libraries-format-1.json';
import { must } from '@/testing/jobs';
import { Phone } from '@/testing/phone';
import { wholeContents } from '@/testing/stored-library';

import { changeProject } from '../../../project/change-project';
import { editQuote } from '../../../quote/quoting';
import { settingsChanged } from '../../../settings';

test.each(libraries)('the saved quotes of $name behave as saved quotes do', async ({ documents, files }) => {
  const phone = new Phone();
  for (const [key, document] of Object.entries(documents))
    phone.devices.storage.items.set(key, JSON.stringify(document));
  for (const path of files) phone.devices.files.items.set(path, Uint8Array.of(1));
  const { projects } = await wholeContents(await phone.start());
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
