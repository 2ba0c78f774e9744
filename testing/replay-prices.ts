import { saveWorkingType } from '@/lib/data/quote/price-list';
import { editQuote } from '@/lib/data/quote/quoting';
import { typeSetting } from '@/lib/data/settings';
import type { AppDispatch } from '@/lib/data/store';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import { nameKey } from '@/lib/parts/stone';
import type { PriceEntry } from '@/lib/quote/forms';
import { ALL_KINDS, KINDS } from '@/lib/quote/kinds';
import { addAlternative, setDeposit, setDiscount } from '@/lib/quote/terms';

import type { Job } from './job-file';

/** A job's prices as they would be typed into the price form. */
function priceEntriesOf({ prices, priceList = [] }: Job): PriceEntry[] {
  const general: typeof priceList = ALL_KINDS.flatMap((appliesTo) => {
    const price = prices[appliesTo];
    return price === undefined ? [] : { appliesTo, price };
  });
  const all = [...general, ...priceList];
  const subjects = all.map(({ appliesTo, thicknessMm, name, material, profile }) =>
    [appliesTo, thicknessMm, nameKey(name), nameKey(material), nameKey(profile)].join('\n'),
  );
  // The form wants equal prices told apart by name, and a job need not give one.
  const numberOf = (index: number): string =>
    subjects.indexOf(subjects[index]) < index ? ` ${index + 1}` : '';
  return all.map(({ thicknessMm, wastePercent, slabMm, ...type }, index) => ({
    name: KINDS[type.appliesTo].name + numberOf(index),
    unit: KINDS[type.appliesTo].unit,
    ...type,
    thickness: thicknessMm?.toString(),
    waste: wastePercent,
    bySlab: slabMm !== undefined,
    slabLength: slabMm?.[0].toString(),
    slabWidth: slabMm?.[1].toString(),
  }));
}

/** Enters a job's price list, tax rate and minimum charge, and the terms of its quote. */
export function replayPrices(dispatch: AppDispatch, projectId: string, job: Job): Outcome<unknown> {
  const { taxPercent, minimum = '', discountPercent, depositPercent, alternatives = [] } = job;
  const terms = [
    ...(discountPercent ? [setDiscount(discountPercent)] : []),
    ...(depositPercent ? [setDeposit(depositPercent)] : []),
    ...alternatives.map(addAlternative),
  ];
  const outcomes = [
    ...priceEntriesOf(job).map((entry) => {
      const { value, faults } = dispatch(saveWorkingType(entry));
      return value ? accept(value) : refuse(Object.values(faults).join(' '));
    }),
    dispatch(typeSetting('defaultTaxRate', taxPercent)),
    dispatch(typeSetting('minimumCharge', minimum)),
    ...terms.map((edit) => dispatch(editQuote(projectId, edit))),
  ];
  return outcomes.find(({ ok }) => !ok) ?? accept(undefined);
}
