import type { Unit } from '@/lib/model/quote';

import { WITHOUT_CENTS } from './money-currencies';

export const UNIT_NAMES: Record<Unit, string> = { m: 'm', m2: 'm²', piece: 'piece' };

// Making a format costs far more than using one.
const formats = new Map<string, Intl.NumberFormat>();

/** In the device's locale. The decimal is already rounded: `Intl` only chooses the marks. */
function write(decimal: string, least: number, most: number, currency?: string): string {
  const key = `${least} ${most} ${currency}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(undefined, {
      minimumFractionDigits: least,
      maximumFractionDigits: most,
      ...(currency && { style: 'currency', currency }),
    });
  formats.set(key, format);
  return format.format(Number(decimal) + 0);
}

/** Money is rounded to two decimals in every currency, and a currency without cents shows them only if there are any. */
const placesOf = (amount: string, currency: string): number =>
  WITHOUT_CENTS.includes(currency) && Number.isInteger(Number(amount)) ? 0 : 2;

export const writeAmount = (amount: string, currency: string): string =>
  write(amount, placesOf(amount, currency), 2);
export const writeMoney = (amount: string, currency: string): string =>
  write(amount, placesOf(amount, currency), 2, currency);
export const writePercent = (rate: string): string => `${write(rate, 0, 3)}%`;

export const writeMeasure = (quantity: string): string => write(quantity, 2, 3);

/** "7.20 m", "4.334 m²", or a bare "2" for pieces. */
export const writeQuantity = (quantity: string, unit: Unit): string =>
  unit === 'piece' ? write(quantity, 0, 3) : `${writeMeasure(quantity)} ${UNIT_NAMES[unit]}`;

export const writeCurrencySign = (currency: string): string =>
  write('0', 0, 0, currency).replace(/[\s\d\u0660\u06f0\u200e\u200f]/g, '');

/** As a field shows it for editing: with no grouping, which could not be read back. */
export const typedQuantity = (quantity: string): string => String(Number(quantity));
