import { Big } from 'big.js';
import * as fc from 'fast-check';

import { quoteDocument } from '@/lib/documents/quote-document';
import { FRESH_SETTINGS } from '@/lib/model/settings';
import { cutList } from '@/lib/parts/cut-list';
import { JOB_NAMES, pieceOf, projectOfJob, readJob, rectangle } from '@/testing/jobs';

import { ALL_KINDS, DRAWN_KINDS, KINDS } from './kinds';
import { blankLine } from './lines';
import { priceQuote } from './price-quote';
import { drawnQuantity, sourcesOf } from './quantities';

const tariffOf = (prices: Record<string, string>, defaultTaxRate = '22') => ({
  prices: ALL_KINDS.filter((kind) => kind in prices).map((kind) => ({
    ...KINDS[kind],
    id: kind,
    appliesTo: kind,
    price: prices[kind],
  })),
  settings: { ...FRESH_SETTINGS, defaultTaxRate },
});
const withPieces = (...pieces) => ({
  ...projectOfJob('core-rectangle'),
  pieces: pieces.map((job) => pieceOf(job)),
});
const quantities = (project) =>
  Object.fromEntries(DRAWN_KINDS.map((kind) => [kind, drawnQuantity(cutList(project), kind)]));

test.each(JOB_NAMES.filter((name) => readJob(name).expect.total))(
  '%s is priced as worked out by formula',
  (name) => {
    const job = readJob(name);
    const { lines, subtotal, tax, total } = priceQuote(
      projectOfJob(name),
      tariffOf(job.prices, job.taxPercent),
    );
    expect({ subtotal, tax, total }).toEqual({
      subtotal: job.expect.subtotal,
      tax: job.expect.tax,
      total: job.expect.total,
    });
    expect(lines).toHaveLength(job.expect.lines.length);
    for (const line of job.expect.lines) expect(lines).toContainEqual(expect.objectContaining(line));
  },
);

test('an exact half rounds up, wherever the piece lies and however it is turned', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), fc.integer({ min: -5000, max: 5000 }), (degrees, shift) => {
      const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
      const outline = rectangle(1000.5, 1000).map(([x, y]) => [x * cos - y * sin + shift, x * sin + y * cos]);
      const { area, mitre45 } = quantities(withPieces({ outline, sides: { 0: { edge: 'mitre45' } } }));
      expect([area, mitre45]).toEqual(['1.001', '1.001']);
    }),
  );
});

test('a mitred arc counts as both 45° and curved, and not as straight', () => {
  const sides = { 0: { edge: 'mitre45', radiusMm: 500, bulge: 'right' } };
  expect(quantities(withPieces({ outline: rectangle(1000, 600), sides }))).toMatchObject({
    mitre45: '1.571',
    curved: '1.571',
    straight: '2.200',
  });
});

test('a piece at fault adds nothing', () => {
  const open = { outline: rectangle(1000, 600).slice(0, 4) };
  expect(quantities(withPieces(open, { outline: rectangle(1000, 500) }))).toMatchObject({
    area: '0.500',
    straight: '3.000',
  });
});

test('a quantity is traced to its pieces and sides', () => {
  const pieces = cutList(projectOfJob('parts-kitchen'));
  expect(sourcesOf(pieces, 'backsplash')).toMatchObject([
    { name: 'Worktop', quantity: '0.500', terms: 'A 3000 × 100 + F 2000 × 100' },
  ]);
  expect(sourcesOf(pieces, 'curved')).toMatchObject([
    { name: 'Worktop', terms: 'corner 47.1 + corner 15.7' },
    { name: 'Island', terms: 'corner 78.5' },
  ]);
});

test('polishing has a line only when it has a price; other work has one regardless', () => {
  const { lines, total } = priceQuote(projectOfJob('parts-kitchen'), tariffOf({}));
  expect(lines.map(({ appliesTo }) => appliesTo)).toEqual([
    'area',
    'straight',
    'mitre45',
    'curved',
    'backsplash',
    'cutout',
    'hole',
  ]);
  expect(total).toBe('0.00');
});

test('on paper, quantity × price is each total, and the totals add up', () => {
  const decimal = (min: number, max: number, places: number) =>
    fc.integer({ min, max }).map((units) => new Big(units).div(10 ** places).toFixed(places));
  const manual = fc.record({ quantity: decimal(0, 10_000_000, 3), unitPrice: decimal(-1e6, 1e9, 2) });
  const prices = fc.record(Object.fromEntries(DRAWN_KINDS.map((kind) => [kind, decimal(0, 1e6, 2)])));
  const projects = ['parts-kitchen', 'core-circle', 'site-alcove', 'core-half-cent'].map(projectOfJob);
  // Whatever the locale of the machine, the last mark before the decimals is the decimal one.
  const mark = (1.5).toLocaleString().charAt(1);
  const read = (printed: string) =>
    new Big(
      printed
        .replace(/ m²?$/, '')
        .replace('−', '-')
        .replace(new RegExp(`[^\\d${mark}-]`, 'g'), '')
        .replace(mark, '.'),
    );

  const anyQuote = [
    fc.constantFrom(...projects),
    prices,
    decimal(0, 30_000, 3),
    fc.array(manual, { maxLength: 4 }),
  ];
  fc.assert(
    fc.property(...anyQuote, (drawn, priceList, taxRate, manuals) => {
      const quoteLines = manuals.map((fields, index) => ({
        ...blankLine(`${index}`, drawn.id, 'manual'),
        ...fields,
      }));
      const [project, tariff] = [{ ...drawn, quoteLines }, tariffOf(priceList, taxRate)];
      const priced = priceQuote(project, tariff);
      const { html } = quoteDocument(
        { project, client: { name: 'Rossi' }, settings: tariff.settings },
        priced,
      );
      const rows = (name: string) =>
        [...html.matchAll(new RegExp(`<div class="${name}">(.*?)</div>`, 'gs'))].map(([, row]) =>
          [...row.matchAll(/<p[^>]*>([^<]*)<\/p>/g)].slice(1).map(([, cell]) => read(cell)),
        );
      const lines = rows('line whole');
      expect(lines).toHaveLength(priced.lines.length);
      for (const [quantity, price, total] of lines)
        expect(quantity.times(price).round(2).eq(total)).toBe(true);
      const [[subtotal], [tax], [total]] = [...rows('line'), ...rows('line total')];
      expect(lines.reduce((sum, line) => sum.plus(line[2]), new Big(0)).eq(subtotal)).toBe(true);
      expect(subtotal.times(taxRate).div(100).round(2).eq(tax)).toBe(true);
      expect(subtotal.plus(tax).eq(total)).toBe(true);
    }),
  );
});
