import { chooseLogo } from '@/lib/data/quote/logo';
import { settingsChanged } from '@/lib/data/settings';
import { hideUnitPrices } from '@/lib/quote/terms';
import kitchen from '@/testing/fixtures/quotes/quote-terms.json';
import { must, rectangle } from '@/testing/jobs';
import { startQuote } from '@/testing/quote-store';

const pagesOf = (paper: string) =>
  paper
    .split('<div class="leaf">')
    .slice(1)
    .map((page) => page.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' '));

test('a kitchen has its total on the first page, and what is included and the signature on the second', async () => {
  const { dispatch, save, paper } = await startQuote(kitchen);
  const company = {
    companyName: 'Marmi Bianchi',
    companyAddress: 'Via Roma 1\n54033 Carrara',
    companyPhone: '0585 1',
    taxNumber: 'IT1',
  };
  dispatch(settingsChanged({ ...company, terms: 'Fitting is not included.' }));
  save();
  const [first, second, ...more] = pagesOf(paper());
  expect(first).toMatch(/Total €4,302.64 Deposit 40% 1,721.06 Balance 2,581.58/);
  expect(first).toMatch(/Carrara €4,302.64 Nero Assoluto €4,455.88/);
  expect(second).toMatch(
    /What is included.*Undermount sink cut-out.*Fitting is not included.*I accept quote 2027-001 for €4,302.64/,
  );
  expect(more).toEqual([]);
});

test('what is included has a line for the top, one for its splashes and one for its cut-outs', async () => {
  const splash = (splashMm: number) => ({ edge: 'backsplash', splashMm, splash: { thicknessMm: 12 } });
  const cutouts = [{ kind: 'hole', side: 0, alongMm: 500, setbackMm: 300, widthMm: 35 }];
  const pieces = [
    { name: 'Top', outline: rectangle(3000, 600), sides: { 2: splash(600), 3: splash(100) }, cutouts },
  ];
  const { paper } = await startQuote({ material: 'Nero', pieces });
  expect(paper()).toContain(
    'Nero 20 mm · 3000 × 600 mm overall\nBack splash in Nero 12 mm: 3000 × 600, 588 × 100\nHole Ø35',
  );
});

test('no name is cut short', async () => {
  const long = (what: string) =>
    `${what} of the Worshipful Company of Marblers and Paviours, north wing, second floor`;
  const pieces = [{ name: long('Top'), outline: rectangle(3000, 600) }, ...kitchen.pieces];
  const { paper } = await startQuote({ ...kitchen, title: long('Kitchen'), material: long('Stone'), pieces });
  const pages = pagesOf(paper());
  for (const page of pages) expect(page).toContain(long('Kitchen'));
  for (const name of ['Top', 'Stone']) expect(pages.join()).toContain(long(name));
  expect(pages.join()).not.toContain('…');
});

test('with unit prices hidden, no line gives its price away', async () => {
  const { edit, paper } = await startQuote();
  edit(hideUnitPrices(true));
  const [page] = pagesOf(paper());
  expect(page).toMatch(/Area 1.80 m² Straight cut 7.20 m Subtotal 414.00 Tax 22% 91.08 Total €505.08/);
  expect(page).not.toMatch(/Unit price|150\.00|270\.00/);
});

test('yen have decimals only where an amount is not whole', async () => {
  const { dispatch, paper } = await startQuote({
    prices: { area: '21000', straight: '2501' },
    taxPercent: '0',
  });
  dispatch(settingsChanged({ currency: 'JPY' }));
  expect(pagesOf(paper())[0]).toMatch(
    /1.80 m² 21,000 37,800 Straight cut 7.20 m 2,501 18,007.20 .* Tax 0% 0 Total ¥55,807.20/,
  );
});

test.each(['رخام كرارا', 'שיש קררה'])(
  'the material %s is set apart from the figures beside it',
  async (material) => {
    const { paper } = await startQuote({
      material,
      priceList: [{ appliesTo: 'area', price: '200', material }],
    });
    expect(paper()).toContain(`\u200e\u2068${material}\u2069\u200e 20 mm`);
    expect(paper()).not.toContain(`${material} 20`);
  },
);

test('a saved quote keeps its logo when the company takes another', async () => {
  const { dispatch, getState, save, project } = await startQuote();
  must(await dispatch(chooseLogo()));
  const { logo } = save().heading.company;
  must(await dispatch(chooseLogo()));
  expect(getState().settings.logo.uri).not.toBe(logo.uri);
  expect(project().quote.heading.company.logo).toEqual(logo);
  expect((await dispatch((_, __, { files }) => files.read(logo.uri))).length).toBeGreaterThan(0);
});
