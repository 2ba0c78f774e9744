import { Big } from 'big.js';

import { accept, refuse, type Outcome } from '@/lib/model/outcome';

const DIGIT = /\p{Nd}/u;

/** Unicode gives every script its ten digits in a row, starting from zero. */
function plainDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) before++;
  return String(before % 10);
}

/** Other scripts' digits and marks, odd spaces and typographic signs, as keyboards and pasting give them. */
export const tidy = (typed: string): string =>
  typed
    // Normalising would make 251⁄2 of 25½.
    .replace(/(\p{Nd})(\p{No})/gu, '$1 $2')
    .normalize('NFKC')
    .replace(/(?!\d)\p{Nd}/gu, plainDigit)
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/\u060c/g, ',')
    .replace(/\u066c/g, ' ')
    .replace(/[\u2044\u2215]/g, '/')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”]|''/g, '"')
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
const GROUPED = /^([1-9]\d{0,2}([ .,'])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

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

/** `25 1/2`, `25-1/2` or `1/2`. Not `251/2`, which has lost its space. */
export function readFraction(text: string): Big | undefined {
  const [, whole = 0, over, under] = /^(?:(\d{1,6})[ -])?(\d{1,3})\/(\d{1,3})$/.exec(text) ?? [];
  return Number(over) < Number(under) ? new Big(over).div(under).plus(whole) : undefined;
}
