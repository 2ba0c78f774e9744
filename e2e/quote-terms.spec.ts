import { expect, test, type Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { pricesChanged } from '@/lib/data/quote/prices';
import { markAccepted } from '@/lib/data/quote/quoting';
import { settingsChanged } from '@/lib/data/settings';
import { measureSide } from '@/lib/drawing/edits/measure';
import { overrideQuantity } from '@/lib/quote/edits';
import slabJob from '@/testing/fixtures/quotes/quote-by-the-slab.json';
import kitchen from '@/testing/fixtures/quotes/quote-terms.json';
import { startQuote } from '@/testing/quote-store';

import { touch } from './support/drawing';
import { chooseFiles, openStep, testPhoto } from './support/library';
import { downloaded, openJob, readPdf } from './support/package';
import { button, choose, field, key, openTab, tap } from './support/touch';

const totals = (page: Page) => page.getByRole('group', { name: 'Totals' });
const status = (page: Page, name: string) => page.getByText(`Kitchen · ${name}`).filter({ visible: true });
const unpriced = ({ title, material, thicknessMm, pieces }) =>
  startQuote({ title, material, thicknessMm, pieces, prices: {}, taxPercent: '0' });

async function fill(page: Page, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) await field(page, new RegExp(`^${label}`)).fill(text);
}

test('from an empty price list to a kitchen with a discount, a deposit and an alternative, on screen and on paper', async ({
  page,
}) => {
  test.slow();
  await openJob(page, await unpriced(kitchen));
  await tap(page, /^Quote/);
  const onLines = {
    'Carrara 30 mm': '290',
    'Nero Assoluto 20 mm': '340',
    'Straight cut': '20',
    '45° cut': '45',
    'Curved cut': '60',
    'Back splash': '١٨٠',
    'Sink and hob cut-outs': '85',
    'Undermount sink cut-outs': '160',
    Holes: '12',
    'Socket cut-outs': '18',
  };
  for (const [line, price] of Object.entries(onLines)) {
    await tap(page, new RegExp(`^${line}, .*no price yet`));
    await fill(page, { 'Price per': price });
    await tap(page, 'Done');
  }

  await tap(page, 'Go back', 'Go back');
  await openTab(page, 'Prices');
  await fill(page, { 'Tax rate': '22', 'Minimum charge': '250' });
  for (const price of ['22,50', '9']) {
    await tap(page, 'Add a price');
    await fill(page, { 'Price per': price });
    await tap(page, 'Save price');
  }
  await tap(page, 'Copy Straight cut for another stone');
  await fill(page, { Thickness: '30', 'Price per': '26' });
  await tap(page, 'Save price', 'Copy Nero Assoluto 20 mm for another stone', 'Save price');
  await expect(page.getByRole('alert')).toContainText('already has a price');
  await fill(page, { Thickness: '30' });
  await tap(page, 'Save price');
  await openTab(page, 'Settings');
  await fill(page, { 'Company name': 'Marmi Bianchi' });
  await chooseFiles(page, 'Add a logo for quotes', testPhoto(900, 300));
  await expect(page.getByRole('img', { name: 'Company logo', exact: true })).toBeVisible();

  await openTab(page, 'Library');
  await tap(page, /^Kitchen with an island/, /^Quote/, 'Discount and deposit');
  await fill(page, { Discount: '7,5', Deposit: '40 %' });
  await tap(page, 'Done', 'Compare another material', 'Nero Assoluto');
  const figures = [
    'Discount 7.5%',
    '-285.95',
    'Subtotal',
    '3,526.75',
    'Tax 22%',
    '775.89',
    'Total',
    '4,302.64',
    'Deposit 40%',
    '1,721.06',
    'Balance',
    '2,581.58',
  ];
  const inOrder = new RegExp(figures.join('\\D{0,3}'), 'i');
  await expect(totals(page)).toHaveText(inOrder);
  await expect(button(page, 'Nero Assoluto, €4,455.88')).toBeVisible();

  await tap(page, 'Save quote', 'Send to client');
  const files = unzipSync((await downloaded(page, 'Share instead')).bytes);
  const [, pdf] = Object.entries(files).find(([name]) => name.includes('Quote'))!;
  const { text, pages } = readPdf(pdf);
  expect(text).toMatch(inOrder);
  for (const { total } of kitchen.expect.lines) expect(text.replace(/,/g, '')).toContain(total);
  expect(text).toMatch(/Marmi Bianchi[^]*Nero Assoluto\D+4,455.88[^]*PAGE 2 OF 2/);
  expect(pages).toHaveLength(2);
  expect(Buffer.from(pdf).toString('latin1')).toMatch(/\/Width 600\s+\/Height 200/);
});

test('stone by the slab is counted, pictured and overridden', async ({ page }) => {
  await openJob(page, await unpriced(slabJob));
  await tap(page, 'Go back');
  await openTab(page, 'Prices');
  await tap(page, 'Add a price');
  await choose(page, 'By the slab');
  await fill(page, { 'For material': 'calacatta', 'Price per slab': '1450' });
  await tap(page, 'Save price');
  await openTab(page, 'Library');
  await tap(page, /^Three runs/, 'Quote, €2,900.00', 'Calacatta 20 mm, 2 slabs × 1,450.00, 2,900.00');
  await expect(page.getByRole('img', { name: /^Slab \d: P/ })).toHaveCount(2);
  await field(page, 'Slabs').fill('1.5');
  await tap(page, 'Done');
  await expect(button(page, 'Calacatta 20 mm, 1.5 slabs × 1,450.00 · drawn 2 slabs, 2,175.00')).toBeVisible();
});

test('in a list of 200 prices, every group and any price is a moment away', async ({ page }) => {
  const job = await startQuote();
  const stones = Array.from({ length: 198 }, (_, n) => ({
    ...job.type('Area'),
    id: `stone-${n}`,
    material: `Granité ${n >> 1}`,
    thicknessMm: n % 2 ? 30 : 20,
  }));
  job.dispatch(pricesChanged([...job.getState().prices, ...stones]));
  await openJob(page, job);
  await tap(page, 'Go back');
  await openTab(page, 'Prices');
  await expect(button(page, 'Area: show all 199')).toBeVisible();
  await expect(button(page, /^Straight cut/)).toBeVisible();
  await field(page, 'Search prices').fill('30mm granite 77');
  await expect(button(page, /per m/)).toHaveText(/^Granité 77 30 mm/);
});

test('accepting with an unpriced line asks first, and can be taken back', async ({ page }) => {
  await openJob(page, await startQuote({ prices: {} }));
  await tap(page, /^Quote/, 'Mark accepted');
  await expect(page.getByRole('dialog', { name: 'Accept at €0.00?' })).toContainText('Area: no price yet.');
  await tap(page, 'Accept anyway', 'Take back acceptance', 'Take it back', 'Go back');
  await expect(status(page, 'quoted')).toBeVisible();
});

test('an acceptance outlasts an undone change, a retyped material and a renamed price, but not a new total', async ({
  page,
}) => {
  const job = await startQuote({ material: 'Carrara' });
  job.dispatch(markAccepted(job.projectId));
  job.price('area', 'Stone', '150', { id: job.type('Area').id });
  await openJob(page, job);
  await openStep(page, 'Pieces');
  await tap(page, /, Closed/);
  await touch(page, 'Side A');
  await key(page, 2800);
  await tap(page, 'Next', 'Undo', 'Go back');
  await openStep(page, 'Info');
  await field(page, 'Material').fill('');
  await field(page, 'Material').pressSequentially('CARRARA');
  await openStep(page, 'Pieces');
  await expect(status(page, 'accepted')).toBeVisible();

  await tap(page, 'Quote, €505.08');
  await expect(page.getByText(/^Accepted on/)).toBeVisible();
  await expect(page.getByText(/changed/)).toHaveCount(0);
  await tap(page, 'Add a line');
  await page.getByRole('checkbox', { name: 'Take off as a discount' }).tap();
  await fill(page, { Description: 'Goodwill', 'Unit price': '14' });
  await expect(page.getByRole('checkbox', { name: 'Take off as a discount' })).toBeChecked();
  await tap(page, 'Save line', 'Save quote', 'Go back');
  await expect(status(page, 'quoted')).toBeVisible();
  await expect(button(page, 'Quote, €488.00')).toBeVisible();
});

test('sending asks about an out-of-date override, with both figures, and about a missing company name', async ({
  page,
}) => {
  const job = await startQuote();
  job.edit(overrideQuantity('area', '2.000'));
  job.draw(measureSide(job.side(0), 4000));
  await openJob(page, job);
  await tap(page, /^Quote/, 'Send to client', 'Share instead');
  await expect(page.getByRole('dialog')).toContainText(/typed 2.00 m².*gives 2.40 m².*no company name/);
});

test('yen show no cents, and a Hebrew material leaves its line in order', async ({ page }) => {
  const material = 'שיש קררה';
  const job = await startQuote({
    material,
    taxPercent: '10',
    prices: { straight: '2500' },
    priceList: [{ appliesTo: 'area', price: '20000', material }],
  });
  job.dispatch(settingsChanged({ currency: 'JPY' }));
  await openJob(page, job);
  await tap(page, 'Quote, JP¥59,400');
  await expect(totals(page)).toHaveText('Subtotal54,000Tax 10%5,400TotalJP¥59,400');
  const lefts = await button(page, /20 mm, 1.80 m²/)
    .getByText(material)
    .evaluate(({ firstChild: text }) =>
      ['ש', '2', 'm'].map((letter) => {
        const [range, at] = [document.createRange(), text.textContent.indexOf(letter)];
        range.setStart(text, at);
        range.setEnd(text, at + 1);
        return range.getBoundingClientRect().x;
      }),
    );
  expect(lefts).toEqual([...lefts].sort((a, b) => a - b));
});

test('the last currency of the list can be reached', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Prices');
  await tap(page, /^Currency/);
  const last = page.getByRole('dialog').getByRole('button').last();
  const name = await last.innerText();
  await last.tap();
  await expect(button(page, `Currency: ${name}`)).toBeVisible();
});
