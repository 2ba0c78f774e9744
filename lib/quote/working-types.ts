import type { AppliesTo, QuoteLine, WorkingType } from '@/lib/model/quote';
import { unaccented } from '@/lib/units/letters';

export const typesOfKind = (prices: readonly WorkingType[], kind: AppliesTo): WorkingType[] =>
  prices.filter(({ appliesTo }) => appliesTo === kind);

/** Between spaces, without case, accents or punctuation, so that one name can be sought in another by whole words. */
const wordsOf = (name: string): string => ` ${unaccented(name).toLowerCase()} `.replace(/[\s!-/:-@·]+/g, ' ');

export const sameName = (a: string, b: string): boolean => wordsOf(a) === wordsOf(b);

/** "Carrara" is named like "carrara" first, and then like "Carrara marble". Two that fit equally are no answer. */
function namedLike(types: readonly WorkingType[], material = ''): WorkingType | undefined {
  const wanted = wordsOf(material);
  if (!wanted.trim()) return undefined;
  const same = types.filter(({ name }) => wordsOf(name) === wanted);
  const near = types.filter(({ name }) => wordsOf(name).includes(wanted) || wanted.includes(wordsOf(name)));
  const found = same.length > 0 ? same : near;
  return found.length === 1 ? found[0] : undefined;
}

/** The working type of a kind's automatic line. A settled one stays until the material points elsewhere. */
export function automaticType(
  line: QuoteLine,
  types: readonly WorkingType[],
  material?: string,
): WorkingType | undefined {
  if (types.length <= 1) return types.at(0);
  const settled = types.find(({ id }) => id === line.workingTypeId);
  if (settled && line.material === material) return settled;
  return namedLike(types, material) ?? (namedLike(types, line.material) === settled ? undefined : settled);
}
