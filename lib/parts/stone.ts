import { THICKNESS_RANGE } from '@/lib/drawing/edits/piece-work';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { OwnStone } from '@/lib/model/work';
import { readLength, writeMm } from '@/lib/units/length';
import { unaccented } from '@/lib/units/letters';
import { oneLine } from '@/lib/units/text';

export type Stone = { material?: string; thicknessMm: number };

/** Materials, profiles and extra work go by name. Case, accents and spacing do not tell two apart. */
export const nameKey = (name = ''): string => unaccented(oneLine(name).toLowerCase()).toUpperCase();

export const stoneKey = ({ material, thicknessMm }: Stone): string => `${nameKey(material)}|${thicknessMm}`;

export const sameStone = (a: Stone, b: Stone): boolean => stoneKey(a) === stoneKey(b);

/** A piece's stone under its project's, or a splash's under its piece's. */
export const stoneOf = (own: OwnStone | undefined, inherited: Stone): Stone => ({
  material: own?.material || inherited.material || undefined,
  thicknessMm: own?.thicknessMm ?? inherited.thicknessMm,
});

/** "Nero Assoluto 30 mm", or "30 mm" with no material. */
export const writeStone = ({ material = '', thicknessMm }: Stone): string =>
  oneLine(`${material} ${writeMm(thicknessMm)} mm`);

export const readThickness = (typed: string): Outcome<number> =>
  andThen(readLength(typed, THICKNESS_RANGE), (mm) =>
    Number.isInteger(mm) ? accept(mm) : refuse('Enter the thickness in whole millimetres.'),
  );
