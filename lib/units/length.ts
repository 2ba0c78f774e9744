import type { Big } from 'big.js';

import { LIMITS } from '@/constants/limits';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';

import { readFraction, readNumber, tidy } from './read-number';

export type LengthRange = { noun: string; minMm: number; maxMm: number };

export const ANY_LENGTH: LengthRange = {
  noun: 'a length',
  minMm: LIMITS.minLengthMm,
  maxMm: LIMITS.maxLengthMm,
};
export const ANY_DISTANCE: LengthRange = { ...ANY_LENGTH, noun: 'a distance', minMm: 0 };

const MM_PER_INCH = 25.4;
const METRIC_UNIT =
  / ?(?:(mm|millimet(?:re|er)s?|мм|مم|毫米)|(cm|centimet(?:re|er)s?|см|سم|厘米)|(m|met(?:re|er)s?|м|م|米))\.?$/;
/** Three digits after an apostrophe are Swiss thousands, 2'345. */
const FEET = /^([\d.,]+) ?(?:'(?!\d{3})|ft\.?|feet|foot) ?-? ?/;
/** Some meters put the fraction after the mark: 25" 1/2. */
const INCH_MARK = / ?(?:"|inch(?:es)?|in\.?) ?(\d+\/\d+)?$/;

/** To a tenth of a millimetre, with a point and no grouping in every locale, as drawings are written. */
export const writeMm = (mm: number): string => String(Math.round(mm * 10) / 10 + 0);

export const sizeText = (...lengthsMm: number[]): string => lengthsMm.map(writeMm).join(' × ');

export const writeCount = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

const rangeHint = ({ noun, minMm, maxMm }: LengthRange): string =>
  `Enter ${noun} between ${writeCount(minMm)} and ${writeCount(maxMm)} mm.`;

export const checkLength = (mm: number, range: LengthRange = ANY_LENGTH): Outcome<number> =>
  mm >= range.minMm && mm <= range.maxMm ? accept(mm) : refuse(rangeHint(range));

function readFeetAndInches(text: string, hint: string): Outcome<Big> {
  const [feetText = '', feet = '0'] = FEET.exec(text) ?? [];
  const rest = text.slice(feetText.length).replace(INCH_MARK, ' $1').trim() || (feetText && '0');
  const rule = { hint, thousandsLikely: false };
  const fraction = readFraction(rest);
  return andThen(readNumber(feet, rule), (wholeFeet) =>
    andThen(fraction ? accept(fraction) : readNumber(rest, rule), (inches) =>
      inches.lt(0) || (wholeFeet.gt(0) && inches.gte(12))
        ? refuse(hint)
        : accept(wholeFeet.times(12).plus(inches).times(MM_PER_INCH)),
    ),
  );
}

/** The remedy for an ambiguous length is in millimetres, since the keypad has no key for a unit. */
function readMetric(text: string, hint: string): Outcome<Big> {
  const unit = METRIC_UNIT.exec(text);
  const factor = unit?.[3] ? 1000 : unit?.[2] ? 10 : 1;
  const digits = text.slice(0, unit?.index);
  const fraction = readFraction(digits);
  if (fraction && unit) return accept(fraction.times(factor));
  if (fraction) {
    const [inches, mm] = [MM_PER_INCH, 1].map((by) => writeMm(fraction.toNumber() * by));
    return refuse(`“${digits}” is ambiguous: it has no unit. Type ${inches} if it is inches, or ${mm}.`);
  }
  const number = readNumber(digits, { hint, thousandsLikely: factor < 1000 });
  if (number.ok) return number.value.lt(0) ? refuse(hint) : accept(number.value.times(factor));
  if (number.reason === hint) return number;
  const thousands = Number(digits.replace(/\D/g, '')) * factor;
  return refuse(`${number.reason} Type ${thousands} or ${writeMm(thousands / 1000)}.`);
}

/** Reads millimetres; or centimetres, metres, feet and inches where the unit is typed. */
export function readLength(typed: string, range: LengthRange = ANY_LENGTH): Outcome<number> {
  const [, minus, text] = /^(-?)\+? ?(.*)$/.exec(tidy(typed).toLowerCase()) ?? ['', '', ''];
  const read = FEET.test(text) || INCH_MARK.test(text) ? readFeetAndInches : readMetric;
  return andThen(read(text, rangeHint(range)), (mm) =>
    checkLength(mm.toNumber() * (minus ? -1 : 1) + 0, range),
  );
}
