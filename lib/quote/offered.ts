import type { WorkingType } from '@/lib/model/quote';
import type { OwnStone } from '@/lib/model/work';
import { nameKey } from '@/lib/parts/stone';
import { ascending } from '@/lib/units/text';

import { KINDS } from './kinds';
import { describeType } from './wording';
import { typesOfKind } from './working-types';

const USUAL_PROFILES = ['Pencil', 'Bevel', 'Half bullnose', 'Bullnose', 'Ogee'];

function distinct<T>(items: T[], keyOf: (item: T) => string): T[] {
  const keys = items.map(keyOf);
  return items.filter((_, index) => keys.indexOf(keys[index]) === index);
}

const distinctNames = (names: (string | undefined)[]): string[] =>
  distinct(
    names.flatMap((name) => name ?? []),
    (name) => nameKey(name),
  );

/** The stones that area prices name, by material. One priced at any thickness has none. */
export const offeredStones = (prices: readonly WorkingType[]): (OwnStone & { material: string })[] =>
  distinct(
    typesOfKind(prices, 'area').flatMap(({ material, thicknessMm }) =>
      material ? { material, thicknessMm } : [],
    ),
    ({ material, thicknessMm }) => `${nameKey(material)} ${thicknessMm}`,
  ).sort((a, b) => a.material.localeCompare(b.material) || (a.thicknessMm ?? 0) - (b.thicknessMm ?? 0));

export const offeredMaterials = (prices: readonly WorkingType[]): string[] =>
  distinctNames(offeredStones(prices).map(({ material }) => material));

export const offeredProfiles = (prices: readonly WorkingType[]): string[] =>
  distinctNames([...USUAL_PROFILES, ...prices.map(({ profile }) => profile)]);

/** The names of the work that a side, a cut-out or a piece can carry. Only a side has metres to count. */
export const offeredExtras = (prices: readonly WorkingType[], alongSide: boolean): string[] =>
  distinctNames(
    typesOfKind(prices, 'manual')
      .filter(({ unit }) => alongSide || unit !== 'm')
      .map(({ name }) => name),
  );

/** The prices that have every word of the query, those for any stone first and the rest by stone. */
export function findPrices(prices: readonly WorkingType[], query: string): WorkingType[] {
  const words = nameKey(query).split(' ');
  return prices
    .map((type) => ({
      type,
      text: nameKey(`${KINDS[type.appliesTo].name} ${describeType(type)} ${type.thicknessMm ?? ''}mm`),
      order: `${nameKey(type.profile)}\n${nameKey(type.material)}`,
    }))
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .sort((a, b) => ascending(a.order, b.order) || (a.type.thicknessMm ?? 0) - (b.type.thicknessMm ?? 0))
    .map(({ type }) => type);
}
