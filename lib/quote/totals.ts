import { Big } from 'big.js';

import type { Figures, PricedLine, QuoteTerms } from '@/lib/model/quote';

type Totals = Pick<Figures, 'linesTotal' | 'discount' | 'topUp' | 'subtotal' | 'tax' | 'total' | 'deposit'>;

/** Adding zero drops the sign of a negative zero. */
export const toCents = (amount: Big): string => amount.round(2, Big.roundHalfUp).plus(0).toFixed(2);

export const percentOf = (amount: Big | string, percent: string): Big =>
  new Big(amount).times(percent).times('0.01');

/** After the lines: the discount, the top-up to the minimum charge, then tax. */
export function totalsOf(
  lines: PricedLine[],
  { taxRate, minimum }: Pick<Figures, 'taxRate' | 'minimum'>,
  { discountPercent, depositPercent }: QuoteTerms = {},
): Totals {
  const share = (amount: Big, percent?: string): Figures['discount'] =>
    percent ? { percent, amount: toCents(percentOf(amount, percent)) } : undefined;

  const linesTotal = lines.reduce((sum, { total }) => sum.plus(total), new Big(0));
  const discount = share(linesTotal, discountPercent);
  const discounted = linesTotal.minus(discount?.amount ?? 0);
  const isShort = minimum && lines.length > 0 && discounted.lt(minimum);
  const subtotal = isShort ? new Big(minimum) : discounted;
  const tax = toCents(percentOf(subtotal, taxRate));
  const total = subtotal.plus(tax);
  const deposit = share(total, depositPercent);
  return {
    linesTotal: toCents(linesTotal),
    discount,
    topUp: isShort ? toCents(subtotal.minus(discounted)) : undefined,
    subtotal: toCents(subtotal),
    tax,
    total: toCents(total),
    deposit: deposit && { ...deposit, balance: toCents(total.minus(deposit.amount)) },
  };
}
