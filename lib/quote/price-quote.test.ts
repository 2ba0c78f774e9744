import * as fc from 'fast-check';

import { FRESH_SETTINGS } from '@/lib/model/settings';
import bySlab from '@/testing/fixtures/quotes/quote-by-the-slab.json';
import minimum from '@/testing/fixtures/quotes/quote-minimum.json';
import terms from '@/testing/fixtures/quotes/quote-terms.json';
import waste from '@/testing/fixtures/quotes/quote-waste.json';
import { JOB_NAMES, pieceOf, projectOfJob, readJob, rectangle } from '@/testing/jobs';
import { startQuote } from '@/testing/quote-store';

import { priceQuote } from './price-quote';
import { ratesOf } from './rates';
import { pricedRows, sourcesOf } from './rows';

const NO_PRICES = { prices: [], settings: FRESH_SETTINGS };

function quantities(...pieces) {
  const project = { ...projectOfJob('core-rectangle'), pieces: pieces.map((job) => pieceOf(job)) };
  return Object.fromEntries(
    priceQuote(project, NO_PRICES).lines.map(({ appliesTo, quantity }) => [appliesTo, quantity]),
  );
}

test.each([...JOB_NAMES.map(readJob), bySlab, minimum, terms, waste].filter((job) => job.expect.total))(
  '“$title” is priced as worked out by formula',
  async (job) => {
    const { priced, save } = await startQuote(job);
    const sums = ({ lines, subtotal, tax, total }) => [
      lines.map(({ appliesTo, quantity, total }) => `${appliesTo} ${quantity} ${total}`).sort(),
      { subtotal, tax, total },
    ];
    for (const figures of [priced(), save()]) {
      expect(sums(figures)).toEqual(sums(job.expect));
      expect(figures.deposit?.amount).toBe(job.expect.deposit);
      expect(figures.alternatives.map(({ material, total }) => [material, total])).toEqual(
        Object.entries(job.expect.alternatives ?? {}),
      );
    }
  },
);

test('an exact half rounds up, wherever the piece lies and however it is turned', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), fc.integer({ min: -5000, max: 5000 }), (degrees, shift) => {
      const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
      const outline = rectangle(1000.5, 1000).map(([x, y]) => [x * cos - y * sin + shift, x * sin + y * cos]);
      const { area, mitre45 } = quantities({ outline, sides: { 0: { edge: 'mitre45' } } });
      expect([area, mitre45]).toEqual(['1.001', '1.001']);
    }),
  );
});

test('a mitred arc counts as both 45° and curved, and not as straight', () => {
  const sides = { 0: { edge: 'mitre45', radiusMm: 500, bulge: 'right' } };
  expect(quantities({ outline: rectangle(1000, 600), sides })).toMatchObject({
    mitre45: '1.571',
    curved: '1.571',
    straight: '2.200',
  });
});

test('a piece at fault adds nothing', () => {
  const open = { outline: rectangle(1000, 600).slice(0, 4) };
  expect(quantities(open, { outline: rectangle(1000, 500) })).toEqual({ area: '0.500', straight: '3.000' });
});

test('a quantity is traced to its pieces and sides', () => {
  const project = projectOfJob('parts-kitchen');
  const rows = pricedRows(project, ratesOf(project, NO_PRICES));
  const traced = (kind) => sourcesOf(rows.filter((row) => row.kind === kind));
  expect(traced('backsplash')).toMatchObject([
    { piece: { name: 'Worktop' }, quantity: '0.500', terms: 'A 3000 × 100 + F 2000 × 100' },
  ]);
  expect(traced('curved')).toMatchObject([
    { piece: { name: 'Worktop' }, terms: 'corner 47.1 + corner 15.7' },
    { piece: { name: 'Island' }, terms: 'corner 78.5' },
  ]);
});

test('polishing has a line only when it has a price; other work has one regardless', () => {
  const { lines, total } = priceQuote(projectOfJob('parts-kitchen'), NO_PRICES);
  expect(lines.map(({ appliesTo }) => appliesTo).join()).toBe(
    'area,straight,mitre45,curved,backsplash,cutout,hole',
  );
  expect(total).toBe('0.00');
});
