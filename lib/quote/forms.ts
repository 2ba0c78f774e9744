import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { AppliesTo, Unit, WorkingType } from '@/lib/model/quote';
import { readPrice, readQuantity, readSignedPrice } from '@/lib/units/money';
import { oneLine, readName } from '@/lib/units/text';

import type { ManualFields } from './edits';
import { KINDS } from './kinds';
import { sameName, typesOfKind } from './working-types';

/** A form as read: its record, or what is wrong with each field. */
export type Checked<T> = { value?: T; faults: Partial<Record<keyof T, string>> };

export type PriceEntry = { name: string; appliesTo: AppliesTo; unit: Unit; price: string };

function checkFields<T extends object>(fields: { [Field in keyof T]: Outcome<T[Field]> }): Checked<T> {
  const read = Object.entries<Outcome<unknown>>(fields);
  const faults = read.flatMap(([field, each]) => (each.ok ? [] : [[field, each.reason]]));
  const values = read.map(([field, each]) => [field, each.ok && each.value]);
  return {
    value: faults.length > 0 ? undefined : Object.fromEntries(values),
    faults: Object.fromEntries(faults),
  };
}

function uniqueName(entry: PriceEntry, others: readonly WorkingType[]): Outcome<string> {
  const drawnName = entry.appliesTo === 'manual' ? '' : KINDS[entry.appliesTo].name;
  const name = readName(oneLine(entry.name) || drawnName);
  if (!name.ok) return name;
  return typesOfKind(others, entry.appliesTo).some((other) => sameName(other.name, name.value))
    ? refuse(`“${name.value}” already has a price. Give this one another name.`)
    : accept(name.value);
}

/** The drawing's quantities have their own units, so only a manual price takes the unit entered. */
export function checkWorkingType(
  id: string,
  entry: PriceEntry,
  prices: readonly WorkingType[],
): Checked<WorkingType> {
  const { appliesTo } = entry;
  const others = prices.filter((type) => type.id !== id);
  const { value, faults } = checkFields({ name: uniqueName(entry, others), price: readPrice(entry.price) });
  const unit = appliesTo === 'manual' ? entry.unit : KINDS[appliesTo].unit;
  return { value: value && { id, appliesTo, unit, ...value }, faults };
}

export function checkManualLine(entry: ManualFields): Checked<ManualFields> {
  const text = oneLine(entry.description);
  const { value, faults } = checkFields({
    description: text ? readName(text) : refuse('Say what the line is for.'),
    quantity: readQuantity(entry.quantity, entry.unit),
    unitPrice: readSignedPrice(entry.unitPrice),
  });
  return { value: value && { ...entry, ...value }, faults };
}
