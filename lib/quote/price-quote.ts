import { Big } from 'big.js';

import type { Project } from '@/lib/model/project';
import type { Quote, WorkingType } from '@/lib/model/quote';
import type { Settings } from '@/lib/model/settings';

import { pricedLines, toCents, type PricedLine } from './lines';

/** What a quote is priced from, besides its project. */
export type Tariff = {
  prices: readonly WorkingType[];
  settings: Pick<Settings, 'currency' | 'defaultTaxRate' | 'quoteValidDays'>;
};

export type PricedQuote = Pick<Quote, 'currency' | 'taxRate' | 'subtotal' | 'tax' | 'total' | 'offer'> & {
  lines: PricedLine[];
  unpriced: PricedLine[];
  /** Only a `saved` quote is sent. `stale` follows a drawing change, and `changed` a change to the lines. */
  standing: 'new' | 'saved' | 'stale' | 'changed';
};

function standingOf(quote: Quote | undefined, offer: string): PricedQuote['standing'] {
  if (!quote) return 'new';
  if (quote.stale) return 'stale';
  return quote.offer === offer ? 'saved' : 'changed';
}

export function priceQuote(project: Project, { prices, settings }: Tariff): PricedQuote {
  const lines = pricedLines(project, prices, settings.currency);
  const currency = project.quote?.currency ?? settings.currency;
  const taxRate = project.quote?.taxRate ?? settings.defaultTaxRate;
  const subtotal = lines.reduce((total, line) => total.plus(line.total), new Big(0));
  const tax = toCents(subtotal.times(taxRate).times('0.01'));
  const offer = JSON.stringify([
    [currency, taxRate, project.material ?? '', project.thicknessMm],
    ...lines.map(({ description, quantity, unit, unitPrice }) => [description, quantity, unit, unitPrice]),
  ]);
  return {
    lines,
    unpriced: lines.filter(({ unitPrice }) => unitPrice === undefined),
    currency,
    taxRate,
    subtotal: toCents(subtotal),
    tax,
    total: toCents(subtotal.plus(tax)),
    offer,
    standing: standingOf(project.quote, offer),
  };
}

/** The same quote at today's prices, tax rate and currency. */
export const priceAfresh = (project: Project, tariff: Tariff): PricedQuote =>
  priceQuote({ ...project, quote: undefined }, tariff);

/** "2027-014", or "2027-014 rev. 2". */
export const quoteName = ({ number, revision }: Quote): string =>
  revision > 1 ? `${number} rev. ${revision}` : number;
