import { THICKNESS_RANGE } from '@/lib/drawing/edits/piece-work';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { AppliesTo, Unit, WorkingType } from '@/lib/model/quote';
import type { ShopRules } from '@/lib/model/settings';
import { nameKey } from '@/lib/parts/stone';
import { readLength } from '@/lib/units/length';
import { readPercent, readPrice, readQuantity, readSignedPrice, unlessNone } from '@/lib/units/money';
import { oneLine, readName, readText } from '@/lib/units/text';

import type { ManualFields } from './edits';
import { KINDS } from './kinds';
import { describeType } from './wording';

/** A form as read: its record, or what is wrong with each field. */
export type Checked<T, Entry = T> = { value?: T; faults: Partial<Record<keyof Entry, string>> };

/** The price form, as typed. A field that its kind does not have is ignored. */
export type PriceEntry = {
  name: string;
  appliesTo: AppliesTo;
  unit: Unit;
  price: string;
  material?: string;
  thickness?: string;
  profile?: string;
  waste?: string;
  bySlab?: boolean;
  slabLength?: string;
  slabWidth?: string;
};

export type ManualEntry = ManualFields & { discount?: boolean };

function checkFields<T extends object>(fields: { [Field in keyof T]: Outcome<T[Field]> }): Checked<T> {
  const read = Object.entries<Outcome<unknown>>(fields);
  const faults = read.flatMap(([field, each]) => (each.ok ? [] : [[field, each.reason]]));
  const values = read.map(([field, each]) => [field, each.ok && each.value]);
  return {
    value: faults.length > 0 ? undefined : Object.fromEntries(values),
    faults: Object.fromEntries(faults),
  };
}

const ifTyped = <T>(
  typed: string | false | undefined,
  read: (text: string) => Outcome<T>,
): Outcome<T | undefined> => (typed && oneLine(typed) ? read(oneLine(typed)) : accept(undefined));

export const identityOf = ({ appliesTo, name, material, thicknessMm, profile }: WorkingType): string =>
  [appliesTo, thicknessMm, ...[name, material, profile].map((each) => nameKey(each))].join('\n');

/** The drawing's quantities have their own units, so only a manual price takes the unit entered. */
export function checkWorkingType(
  id: string,
  entry: PriceEntry,
  prices: readonly WorkingType[],
): Checked<WorkingType, PriceEntry> {
  const { appliesTo } = entry;
  const [isManual, bySlab] = [appliesTo === 'manual', appliesTo === 'area' && entry.bySlab];
  const slabSide = (typed = ''): Outcome<number> => (bySlab ? readLength(typed) : accept(0));
  const { value, faults } = checkFields({
    name: readName(oneLine(entry.name) || (isManual ? '' : KINDS[appliesTo].name)),
    price: readPrice(entry.price),
    material: ifTyped(entry.material, readText),
    thickness: ifTyped(entry.thickness, (typed) => readLength(typed, THICKNESS_RANGE)),
    profile: ifTyped(appliesTo === 'polished' && entry.profile, readText),
    waste: ifTyped(appliesTo === 'area' && !bySlab && entry.waste, (typed) =>
      unlessNone(typed, readPercent(typed, 'waste')),
    ),
    slabLength: slabSide(entry.slabLength),
    slabWidth: slabSide(entry.slabWidth),
  });
  if (!value) return { faults };

  const { thickness: thicknessMm, waste: wastePercent, slabLength, slabWidth, ...named } = value;
  const type: WorkingType = {
    id,
    appliesTo,
    ...named,
    thicknessMm,
    wastePercent,
    unit: isManual ? entry.unit : KINDS[appliesTo].unit,
    ...(bySlab && { unit: 'piece', slabMm: [slabLength, slabWidth] }),
  };
  const identity = identityOf(type);
  if (prices.every((other) => other.id === id || identityOf(other) !== identity))
    return { value: type, faults };
  const taken = `“${describeType(type)}” already has a price. Give this one another stone or name.`;
  return { faults: type.material ? { material: taken } : { name: taken } };
}

/** A slab starts at the shop's usual size. */
export const priceEntryOf = (type: WorkingType, shop: ShopRules): Required<PriceEntry> => ({
  name: type.name === KINDS[type.appliesTo].name ? '' : type.name,
  appliesTo: type.appliesTo,
  unit: type.unit,
  price: type.price,
  material: type.material ?? '',
  thickness: String(type.thicknessMm ?? ''),
  profile: type.profile ?? '',
  waste: type.wastePercent ?? '',
  bySlab: type.slabMm !== undefined,
  slabLength: String(type.slabMm?.[0] ?? (shop.slabLengthMm || '')),
  slabWidth: String(type.slabMm?.[1] ?? (shop.slabWidthMm || '')),
});

export function checkManualLine({ discount, ...entry }: ManualEntry): Checked<ManualFields> {
  const text = oneLine(entry.description);
  const { value, faults } = checkFields({
    description: text ? readName(text) : refuse('Say what the line is for.'),
    quantity: readQuantity(entry.quantity, entry.unit),
    unitPrice: andThen(readSignedPrice(entry.unitPrice), (price) =>
      accept(discount && Number(price) > 0 ? `-${price}` : price),
    ),
  });
  return { value: value && { ...entry, ...value }, faults };
}
