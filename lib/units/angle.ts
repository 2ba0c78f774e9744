import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';

import { readFraction, readNumber, tidy } from './read-number';

const CORNER_HINT = 'Enter an angle between 1 and 359°.';
const HEADING_HINT = 'Enter a direction between -360 and 360°.';

export const writeDegrees = (degrees: number): string => String(Math.round(degrees * 100) / 100 + 0);

function readDegrees(typed: string, hint: string): Outcome<number> {
  // NFKC turns the ordinal º, which some keyboards offer for degrees, into o.
  const text = tidy(typed).replace(/ ?(°|o|deg|degrees)$/i, '');
  const [, whole, minutes] = /^(\d{1,3}) ?[°o] ?([0-5]?\d) ?'$/.exec(text) ?? [];
  if (minutes) return accept(Number(whole) + Number(minutes) / 60);
  const fraction = readFraction(text);
  return andThen(fraction ? accept(fraction) : readNumber(text, { hint, thousandsLikely: false }), (value) =>
    accept(value.toNumber()),
  );
}

export const checkCornerAngle = (degrees: number): Outcome<number> =>
  degrees >= 1 && degrees <= 359 ? accept(degrees) : refuse(CORNER_HINT);

export const readCornerAngle = (typed: string): Outcome<number> =>
  andThen(readDegrees(typed, CORNER_HINT), checkCornerAngle);

export const readHeading = (typed: string): Outcome<number> =>
  andThen(readDegrees(typed, HEADING_HINT), (degrees) =>
    Math.abs(degrees) <= 360 ? accept(degrees) : refuse(HEADING_HINT),
  );
