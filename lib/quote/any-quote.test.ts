import { Big } from 'big.js';
import * as fc from 'fast-check';

import { pricesChanged } from '@/lib/data/quote/prices';
import { editQuote, saveManualLine, saveQuote } from '@/lib/data/quote/quoting';
import { settingsChanged } from '@/lib/data/settings';
import kitchen from '@/testing/fixtures/quotes/quote-terms.json';
import { must, readJob } from '@/testing/jobs';
import { startQuote } from '@/testing/quote-store';

import { overrideQuantity } from './edits';
import { ALL_KINDS } from './kinds';
import { chooseAlternative } from './terms';

const MATERIALS = ['Carrara', 'Nero Assoluto', 'Onyx', 'Quartz'];
const RUNS = { numRuns: 60 };

const decimal = (min: number, max: number, places: number) =>
  fc.integer({ min, max }).map((units) => new Big(units).div(10 ** places).toFixed(places));
const sometimes = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });
const [price, percent] = [decimal(0, 1e6, 2), decimal(0, 100_000, 3)];
const soldAs = fc.oneof(
  fc.constant({}),
  fc.record({ wastePercent: percent }),
  fc.constant({ slabMm: [3300, 2100] }),
);

const anyJob = fc.record({
  pieces: fc
    .constantFrom(kitchen, ...['parts-kitchen', 'core-circle', 'core-half-cent'].map(readJob))
    .map(({ pieces }) => pieces),
  material: fc.constant(MATERIALS[0]),
  alternatives: fc.subarray(MATERIALS.slice(1), { minLength: 1 }),
  prices: fc.record(
    Object.fromEntries(ALL_KINDS.map((kind) => [kind, kind === 'polished' ? sometimes(price) : price])),
  ),
  priceList: fc.tuple(
    ...MATERIALS.map((material) =>
      fc.tuple(price, soldAs).map(([each, sold]) => ({ appliesTo: 'area', material, price: each, ...sold })),
    ),
    fc.record({ appliesTo: fc.constant('straight'), material: fc.constantFrom(...MATERIALS), price }),
  ),
  taxPercent: decimal(0, 30_000, 3),
  discountPercent: sometimes(percent),
  depositPercent: sometimes(percent),
  minimum: sometimes(decimal(0, 3e7, 2)),
});

const anyChange = fc.record({
  factor: decimal(0, 300, 2),
  waste: sometimes(percent),
  settings: fc.record({
    currency: fc.constantFrom('EUR', 'JPY'),
    defaultTaxRate: percent,
    minimumCharge: sometimes(price),
    companyName: fc.string(),
    terms: fc.string(),
    quoteValidDays: fc.integer({ min: 1, max: 365 }),
  }),
});

function changeEverything({ dispatch, getState, price: addPrice }, { factor, waste, settings }) {
  const changed = getState().prices.map((type) => ({
    ...type,
    name: `New ${type.name}`,
    price: Big(type.price).times(factor).toFixed(2),
    ...(type.appliesTo === 'area' && { unit: 'm2', slabMm: undefined, wastePercent: waste }),
  }));
  dispatch(pricesChanged(changed));
  for (const material of MATERIALS)
    for (const kind of ['area', 'straight', 'polished'])
      addPrice(kind, '', '1', { material, thickness: '20' });
  dispatch(settingsChanged(settings));
}

// Whatever the locale of the machine, the last mark before the decimals is the decimal one.
const MARK = (1.5).toLocaleString().charAt(1);
const read = (printed: string) =>
  new Big(
    printed
      .replace('−', '-')
      .replace(new RegExp(`[^\\d${MARK}-]`, 'g'), '')
      .replace(MARK, '.'),
  );

/** The rows of a class, each as its first cell's words and the figures of the others. */
const rowsOn = (paper: string, name: string) =>
  [...paper.matchAll(new RegExp(`<div class="${name}">(.*?)</div>`, 'gs'))].map(([, row]) => {
    const [words, ...figures] = [...row.matchAll(/<p[^>]*>(.*?)<\/p>/gs)].map(([, cell]) => cell.trim());
    return [words, ...figures.map(read)];
  });

test('on paper, quantity × price is each total, and the totals add up', async () => {
  const manuals = fc.array(
    fc.record({ quantity: decimal(0, 10_000_000, 3), unitPrice: decimal(-1e6, 1e8, 2) }),
    { maxLength: 4 },
  );
  await fc.assert(
    fc.asyncProperty(anyJob, manuals, async (job, typed) => {
      const { dispatch, projectId, priced, paper } = await startQuote(job);
      for (const fields of typed)
        must(dispatch(saveManualLine(projectId, { description: 'Fitting', unit: 'm', ...fields })));
      const lines = rowsOn(paper(), 'line item');
      expect(lines).toHaveLength(priced().lines.length);
      const same = (a: Big, b: Big) => expect(a.round(2).plus(0).toFixed(2)).toBe(b.toFixed(2));
      for (const [, quantity, each, total] of lines) same(quantity.times(each), total);

      const sums = rowsOn(paper(), 'line(?: total)?');
      const figure = (start: string, otherwise = new Big(0)) =>
        sums.find(([words]) => words.startsWith(start))?.[1] ?? otherwise;
      const share = (amount: Big, rate = '0') => amount.times(rate).div(100);
      const ofLines = lines.reduce((sum, line) => sum.plus(line[3]), new Big(0));
      const [subtotal, total] = [figure('Subtotal'), figure('Total')];
      const discounted = ofLines.plus(figure('Discount'));
      same(ofLines, figure('Stone and work', subtotal));
      same(share(ofLines, job.discountPercent).neg(), figure('Discount'));
      same(discounted.plus(figure('To the minimum')), subtotal);
      same(Number(job.minimum) && discounted.lt(job.minimum) ? Big(job.minimum) : discounted, subtotal);
      same(share(subtotal, job.taxPercent), figure('Tax'));
      same(subtotal.plus(figure('Tax')), total);
      same(share(total, job.depositPercent), figure('Deposit'));
      same(figure('Deposit').plus(figure('Balance', total)), total);
    }),
    RUNS,
  );
});

test('an alternative’s total is what the job costs once it is chosen, whatever has changed since it was saved', async () => {
  await fc.assert(
    fc.asyncProperty(anyJob, sometimes(anyChange), async (job, change) => {
      const quote = await startQuote(job);
      const { alternatives, total } = change ? quote.save() : quote.priced();
      if (change) changeEverything(quote, change);
      for (const alternative of [...alternatives, { material: job.material, total, flaws: [] }]) {
        quote.edit(chooseAlternative(alternative.material));
        expect([quote.priced().total, alternative.flaws]).toEqual([alternative.total, []]);
      }
    }),
    RUNS,
  );
});

test('no change to Prices or Settings alters a saved quote', async () => {
  await fc.assert(
    fc.asyncProperty(anyJob, anyChange, sometimes(decimal(0, 9999, 3)), async (job, change, override) => {
      const quote = await startQuote(job);
      const { dispatch, projectId, priced, paper, project } = quote;
      if (override) must(dispatch(editQuote(projectId, overrideQuantity(priced().lines[0].id, override))));
      must(dispatch(saveQuote(projectId)));
      const before = [priced(), paper(), project()];
      changeEverything(quote, change);
      expect([priced(), paper(), project()]).toEqual(before);
      expect(quote.save().total).toBe(before[0].total);
    }),
    RUNS,
  );
});
