import type { Unit } from '@/lib/model/quote';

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

export const writeAmount = (amount: string): string => write(amount, 2, 2);
export const writeMoney = (amount: string, currency: string): string => write(amount, 2, 2, currency);
export const writeTaxRate = (rate: string): string => `${write(rate, 0, 3)}%`;

export const writeMeasure = (quantity: string): string => write(quantity, 2, 3);

/** "7.20 m", "4.334 m²", or a bare "2" for pieces. */
export const writeQuantity = (quantity: string, unit: Unit): string =>
  unit === 'piece' ? write(quantity, 0, 3) : `${writeMeasure(quantity)} ${UNIT_NAMES[unit]}`;

export const writeCurrencySign = (currency: string): string =>
  write('0', 0, 0, currency).replace(/[\s\d\u0660\u06f0\u200e\u200f]/g, '');

/** As a field shows it for editing: with no grouping, which could not be read back. */
export const typedQuantity = (quantity: string): string => String(Number(quantity));
