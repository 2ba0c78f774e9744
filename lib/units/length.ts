import { LIMITS } from '@/constants/limits';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';

import { readNumber, tidy } from './read-number';

export type LengthRange = { noun: string; minMm: number; maxMm: number };

export const ANY_LENGTH: LengthRange = {
  noun: 'a length',
  minMm: LIMITS.minLengthMm,
  maxMm: LIMITS.maxLengthMm,
};
export const ANY_DISTANCE: LengthRange = { ...ANY_LENGTH, noun: 'a distance', minMm: 0 };

const MM_PER_UNIT: Record<string, number> = { mm: 1, cm: 10, m: 1000 };

/** To a tenth of a millimetre, with a point and no grouping in every locale, as drawings are written. */
export const writeMm = (mm: number): string => String(Math.round(mm * 10) / 10 + 0);

export const writeCount = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

const rangeHint = ({ noun, minMm, maxMm }: LengthRange): string =>
  `Enter ${noun} between ${writeCount(minMm)} and ${writeCount(maxMm)} mm.`;

export const checkLength = (mm: number, range: LengthRange = ANY_LENGTH): Outcome<number> =>
  mm >= range.minMm && mm <= range.maxMm ? accept(mm) : refuse(rangeHint(range));

/** Reads millimetres, or centimetres or metres where the unit is typed. */
export function readLength(typed: string, range: LengthRange = ANY_LENGTH): Outcome<number> {
  const text = tidy(typed).toLowerCase();
  const unit = / ?(mm|cm|m)\.?$/.exec(text);
  const factor = MM_PER_UNIT[unit?.[1] ?? 'mm'];
  const hint = rangeHint(range);
  const number = readNumber(text.slice(0, unit?.index), { hint, thousandsLikely: factor < 1000 });
  if (!number.ok && number.reason !== hint)
    return refuse(`${number.reason} Leave it out, or add “m” for metres.`);
  return andThen(number, (value) => checkLength(value.times(factor).toNumber(), range));
}
