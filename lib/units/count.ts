import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';

import { readNumber, tidy } from './read-number';

export function readCount(typed: string, least: number, most: number): Outcome<number> {
  const hint = `Enter a whole number between ${least} and ${most}.`;
  return andThen(readNumber(tidy(typed), { hint, thousandsLikely: true }), (value) =>
    value.mod(1).eq(0) && value.gte(least) && value.lte(most) ? accept(value.toNumber()) : refuse(hint),
  );
}

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;
