import { Big } from 'big.js';

import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';

import { writeCount } from './length';
import { CURRENCIES } from './money-currencies';
import { readNumber, tidy } from './read-number';

// The largest price times the largest quantity still has every digit as a binary number, for display.
const MOST_PRICE = 99_999_999;
const MOST_QUANTITY = 10_000;

const SIGN = `(?:(?:a|au|c|ca|hk|nz|r|s|us)?[$¢£¥\u20a0-\u20bf]|${Object.keys(CURRENCIES).join('|')}|euros?|s?fr\\.?|kr\\.?|zł|kč|ft|lei)`;
const SIGN_BEFORE = new RegExp(`^([+-]?) ?${SIGN} ?`, 'i');
const SIGN_AFTER = new RegExp(` ?${SIGN}$`, 'i');
const PER_UNIT = / ?(?:(?:\/|per) ?(?:m2?|pcs?|piece)|each)$/i;
/** "150,-" and "150.–" are how a round sum is written in much of Europe. */
const NO_CENTS = /[.,]--?$/;

const hasPlaces = (value: Big, places: number): boolean => value.round(places).eq(value);

function readMoney(typed: string, least: number, hint: string): Outcome<string> {
  const text = tidy(typed)
    .replace(PER_UNIT, '')
    .replace(SIGN_BEFORE, '$1')
    .replace(SIGN_AFTER, '')
    .replace(NO_CENTS, '');
  const number = readNumber(text, { hint, thousandsLikely: true });
  if (!number.ok && number.reason !== hint)
    return refuse(`${number.reason} Leave it out, or write two decimals.`);
  return andThen(number, (value) => {
    if (value.lt(least) || value.gt(MOST_PRICE)) return refuse(hint);
    return hasPlaces(value, 2)
      ? accept(value.plus(0).toFixed(2))
      : refuse('A price has two decimals at most.');
  });
}

export const readPrice = (typed: string): Outcome<string> =>
  readMoney(typed, 0, `Enter a price between 0 and ${writeCount(MOST_PRICE)}, such as 150.50.`);

/** The price of a manual line, which is negative for a discount. */
export const readSignedPrice = (typed: string): Outcome<string> =>
  readMoney(typed, -MOST_PRICE, `Enter an amount of up to ${writeCount(MOST_PRICE)}, such as 150.50 or -50.`);

export function readPercent(typed: string, noun: string): Outcome<string> {
  const hint = `Enter ${noun} between 0 and 100%, with three decimals at most.`;
  const text = tidy(typed).replace(/^[%٪] ?| ?[%٪]$/, '');
  return andThen(readNumber(text, { hint, thousandsLikely: false }), (rate) =>
    rate.gte(0) && rate.lte(100) && hasPlaces(rate, 3) ? accept(rate.abs().toFixed()) : refuse(hint),
  );
}

export const readTaxRate = (typed: string): Outcome<string> => readPercent(typed, 'a tax rate');

/** For a figure that may be left out: an empty field and 0 both mean none. */
export const unlessNone = (typed: string, read: Outcome<string>): Outcome<string | undefined> =>
  typed.trim() ? andThen(read, (figure) => accept(Number(figure) ? figure : undefined)) : accept(undefined);

/** Metres and square metres are quoted to three decimals, so only a count of pieces can be ambiguous. */
export function readQuantity(typed: string, unit: 'm' | 'm2' | 'piece'): Outcome<string> {
  const hint = `Enter a quantity between 0 and ${writeCount(MOST_QUANTITY)}.`;
  const text = tidy(typed).replace(
    unit === 'piece' ? / ?(pcs?|pieces?|x|×)$/i : new RegExp(` ?${unit}$`, 'i'),
    '',
  );
  return andThen(readNumber(text, { hint, thousandsLikely: unit === 'piece' }), (quantity) =>
    quantity.gte(0) && quantity.lte(MOST_QUANTITY)
      ? accept(quantity.abs().toFixed(3, Big.roundHalfUp))
      : refuse(hint),
  );
}
