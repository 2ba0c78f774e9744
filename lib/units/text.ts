import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';

import { writeCount } from './length';

export const readText = (typed: string): Outcome<string> =>
  typed.trim().length <= LIMITS.textLength
    ? accept(typed.trim())
    : refuse(`Keep this to ${writeCount(LIMITS.textLength)} characters or fewer.`);

export const readName = (typed: string): Outcome<string> =>
  andThen(readText(typed), (text) => (text ? accept(text) : refuse('Enter a name.')));

/** An address, or nothing. Takes one out of `Name <address>` or a mailto: link, as pasted from elsewhere. */
export const readEmail = (typed: string): Outcome<string> =>
  andThen(readText(typed), (text) => {
    const address = (/^[^<>]*<([^<>]*)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '').trim();
    return !text ||
      z.email({ pattern: /^[^\s@,;<>"]+@([^\s@,;<>".]+\.)+[^\s@,;<>".]{2,}$/ }).safeParse(address).success
      ? accept(address)
      : refuse('Enter one e-mail address, such as name@example.com.');
  });

/** For headers, labels and titles, where a line break or a control character would change the meaning. */
export const oneLine = (text: string): string => text.replace(/[\s\u0000-\u001f\u007f\u0085]+/g, ' ').trim();

/** A name in Arabic or Hebrew would turn round the figures beside it, and the whole line if it came first. */
export const isolated = (name: string): string =>
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(name) ? `\u200e\u2068${name}\u2069\u200e` : name;

/** Joins whichever of the texts there are. */
export const joined = (separator: string, ...texts: (string | false | undefined)[]): string =>
  texts.filter(Boolean).join(separator);

/** By code unit, so the order is the same in every locale. */
export const ascending = (a: string, b: string): number => Number(a > b) - Number(a < b);
