import type { AppliesTo, SlabSize, WorkingType } from '@/lib/model/quote';
import { nameKey, type Stone } from '@/lib/parts/stone';

/** What a price is sought for: a row of the take-off. Extra work is `manual`, and has a name. */
export type Work = { kind: AppliesTo; stone: Stone; profile?: string; name?: string };

export const typesOfKind = (prices: readonly WorkingType[], kind: AppliesTo): WorkingType[] =>
  prices.filter(({ appliesTo }) => appliesTo === kind);

// Every edit of the drawing compares these names with the whole price list.
const keys = new WeakMap<WorkingType, { material: string; variety: string }>();

function keysOf(type: WorkingType): { material: string; variety: string } {
  const known = keys.get(type) ?? {
    material: nameKey(type.material),
    variety: nameKey(type.appliesTo === 'manual' ? type.name : type.profile),
  };
  keys.set(type, known);
  return known;
}

/** Those of the work's kind and profile that name no other material or thickness. */
export function typesFitting(
  { kind, stone, profile, name }: Work,
  prices: readonly WorkingType[],
): WorkingType[] {
  const [material, variety] = [nameKey(stone.material), nameKey(profile ?? name)];
  return typesOfKind(prices, kind).filter((type) => {
    const named = keysOf(type);
    return (
      named.variety === variety &&
      (!named.material || named.material === material) &&
      (type.thicknessMm ?? stone.thicknessMm) === stone.thicknessMm
    );
  });
}

/** Between spaces and without punctuation, so that one name can be sought in another by whole words. */
const wordsOf = (name?: string): string => ` ${nameKey(name)} `.replace(/[\s!-/:-@·]+/g, ' ');

/** "Carrara" is named like "carrara" first, and then like "Carrara marble". */
export function namedLike(types: readonly WorkingType[], material?: string): WorkingType[] {
  const wanted = wordsOf(material);
  if (!wanted.trim()) return [];
  const near = types.filter(({ name }) => wordsOf(name).includes(wanted) || wanted.includes(wordsOf(name)));
  const same = near.filter(({ name }) => wordsOf(name) === wanted);
  return same.length > 0 ? same : near;
}

const closeness = ({ material, thicknessMm }: WorkingType): number =>
  (material ? 2 : 0) + (thicknessMm ? 1 : 0);

/** One working type is the work's price. Several are a question for the user. */
export function bestFits(work: Work, prices: readonly WorkingType[]): WorkingType[] {
  const { kind, stone } = work;
  // A shop that prices stone by material would sell an unlisted one at a loss under its general price.
  const byMaterial =
    kind === 'area' && stone.material && typesOfKind(prices, kind).some((type) => type.material);
  const fitting = typesFitting(work, prices).filter(({ material }) => material || !byMaterial);
  const closest = Math.max(...fitting.map(closeness));
  const equals = fitting.filter((type) => closeness(type) === closest);
  const named = equals.length > 1 ? namedLike(equals, stone.material) : [];
  return named.length === 1 ? named : equals;
}

/** The slab that a stone is sold by, if its price says. */
export function slabSizeOf(prices: readonly WorkingType[], stone: Stone): SlabSize | undefined {
  const types = bestFits({ kind: 'area', stone }, prices);
  return types.length === 1 ? types[0].slabMm : undefined;
}
