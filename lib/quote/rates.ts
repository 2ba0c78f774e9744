import type { Project } from '@/lib/model/project';
import type { Quote, WorkingType } from '@/lib/model/quote';
import type { Settings } from '@/lib/model/settings';

/** Today's price list and settings. */
export type Tariff = { prices: readonly WorkingType[]; settings: Settings };

/** What one project is priced from. */
export type Rates = Pick<Quote, 'currency' | 'taxRate' | 'minimum' | 'rowTypes'> & {
  prices: readonly WorkingType[];
  isToday: boolean;
  /** Nothing for a working type that is priced in another currency. */
  priceOf: (type: WorkingType) => string | undefined;
};

/** A saved quote keeps its own rates, and takes from today's list only what it has no price for. */
export function ratesOf({ quote }: Project, { prices, settings }: Tariff): Rates {
  const rowTypes = quote?.rowTypes ?? {};
  if (!quote || quote.repricing) {
    const { currency, defaultTaxRate: taxRate, minimumCharge: minimum } = settings;
    return { currency, taxRate, minimum, prices, rowTypes, isToday: true, priceOf: ({ price }) => price };
  }
  const { currency, taxRate, minimum } = quote;
  const kept = new Set(quote.prices.map(({ id }) => id));
  return {
    currency,
    taxRate,
    minimum,
    rowTypes,
    isToday: false,
    prices: [...quote.prices, ...prices.filter(({ id }) => !kept.has(id))],
    priceOf: ({ id, price }) => (kept.has(id) || currency === settings.currency ? price : undefined),
  };
}

export const typeIn = ({ prices }: Rates, typeId?: string): WorkingType | undefined =>
  prices.find(({ id }) => id === typeId);
