import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { AppliesTo, Unit, WorkingType } from '@/lib/model/quote';
import { readPrice, readQuantity, readSignedPrice } from '@/lib/units/money';
import { oneLine, readName } from '@/lib/units/text';

import type { ManualFields } from './edits';
import { KINDS } from './kinds';
import { sameName, typesOfKind } from './working-types';

/** A form as read: its record, or what is wrong with each field. */
export type Checked<T, Field extends string> = { value?: T; faults: Partial<Record<Field, string>> };

export type PriceEntry = { name: string; appliesTo: AppliesTo; unit: Unit; price: string };

const faultOf = (outcome: Outcome<unknown>): string | undefined => (outcome.ok ? undefined : outcome.reason);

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
): Checked<WorkingType, 'name' | 'price'> {
  const { appliesTo } = entry;
  const name = uniqueName(
    entry,
    prices.filter((type) => type.id !== id),
  );
  const price = readPrice(entry.price);
  const unit = appliesTo === 'manual' ? entry.unit : KINDS[appliesTo].unit;
  return name.ok && price.ok
    ? { value: { id, name: name.value, appliesTo, unit, price: price.value }, faults: {} }
    : { faults: { name: faultOf(name), price: faultOf(price) } };
}

export function checkManualLine(
  entry: ManualFields,
): Checked<ManualFields, 'description' | 'quantity' | 'unitPrice'> {
  const text = oneLine(entry.description);
  const description = text ? readName(text) : refuse('Say what the line is for.');
  const quantity = readQuantity(entry.quantity, entry.unit);
  const unitPrice = readSignedPrice(entry.unitPrice);
  return description.ok && quantity.ok && unitPrice.ok
    ? {
        value: {
          ...entry,
          description: description.value,
          quantity: quantity.value,
          unitPrice: unitPrice.value,
        },
        faults: {},
      }
    : {
        faults: {
          description: faultOf(description),
          quantity: faultOf(quantity),
          unitPrice: faultOf(unitPrice),
        },
      };
}
