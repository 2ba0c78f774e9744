import { Big } from 'big.js';

import { accept, refuse, type Outcome } from '@/lib/model/outcome';

/** Full-width digits, odd spaces and typographic minus signs, as keyboards and pasting give them. */
export const tidy = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\ufeff]/g, '')
    .replace(/[\u2212\u2012-\u2014]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

type NumberRule = {
  /** The message for text that is no number. */
  hint: string;
  /** Whether `1,250` could be meant as thousands here, and so must be asked about. */
  thousandsLikely: boolean;
};

const LONGEST = 32;
const GROUPED = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

/** Reads a decimal written with a point or a comma, with or without thousands marks. */
export function readNumber(text: string, rule: NumberRule): Outcome<Big> {
  const [, sign, digits] = /^([+-]?) ?(.*)$/.exec(text) ?? [];
  if (!digits || digits.length > LONGEST) return refuse(rule.hint);
  const value = (whole: string, fraction = ''): Outcome<Big> =>
    accept(new Big(`${sign === '-' ? '-' : ''}${whole.replace(/\D/g, '') || 0}.${fraction}0`));

  if (rule.thousandsLikely && /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) {
    const [whole, rest] = digits.split(/[.,]/);
    return refuse(
      `“${digits}” is ambiguous: the mark could be for thousands (${whole}${rest}) or for decimals.`,
    );
  }
  const plain = /^(\d*)(?:[.,](\d*))?$/.exec(digits);
  if (plain && /\d/.test(digits)) return value(plain[1], plain[2]);
  const grouped = GROUPED.exec(digits);
  return grouped && grouped[2] !== grouped[3] ? value(grouped[1], grouped[4]) : refuse(rule.hint);
}
