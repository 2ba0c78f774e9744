import { useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { Picker } from '@/components/ui/picker';
import { useQuestions } from '@/components/sheets/questions';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { TextBox } from '@/components/ui/text-box';
import { useDiscardGuard, useDraft } from '@/components/records/use-draft';
import { Words } from '@/components/ui/words';
import { checkUnused, deleteWorkingType, saveWorkingType } from '@/lib/data/quote/price-list';
import type { WorkingType } from '@/lib/model/quote';
import type { PriceEntry } from '@/lib/quote/forms';
import { ALL_KINDS, KINDS } from '@/lib/quote/kinds';
import { typesOfKind } from '@/lib/quote/working-types';
import { UNIT_NAMES } from '@/lib/units/money-display';

import { UnitChoices } from './unit-choices';

const KIND_CHOICES = ALL_KINDS.map((value) => ({ value, label: KINDS[value].name }));

/** Starts on the first kind of work that has no price, so that a new list is filled by typing prices alone. */
const nextEntry = (prices: readonly WorkingType[]): PriceEntry => ({
  name: '',
  appliesTo: ALL_KINDS.find((kind) => typesOfKind(prices, kind).length === 0) ?? 'manual',
  unit: 'piece',
  price: '',
});

export function PriceFormScreen({ route, navigation }: RouteProps<'PriceForm'>): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const prices = useAppSelector((state) => state.prices);
  const currency = useAppSelector((state) => state.settings.currency);
  const [old] = useState(prices.find(({ id }) => id === route.params.workingTypeId));
  const [start] = useState(old ?? nextEntry(prices));
  const draft = useDraft<PriceEntry>(`price:${old?.id ?? 'new'}`, start);
  const entry = draft.fields;
  const [faults, setFaults] = useState<{ name?: string; price?: string }>({});
  const { isDone, leave } = useDiscardGuard(draft, 'Discard this price?');

  const change = (fields: Partial<PriceEntry>): void => {
    // The kind that a new price starts on may be another by the time this draft is taken up again.
    draft.change({ ...draft.latest(), ...fields });
    setFaults({});
  };
  const save = async (): Promise<void> => {
    const measuresOther = old && (old.appliesTo !== entry.appliesTo || old.unit !== entry.unit);
    if ((measuresOther && !report(await dispatch(checkUnused(old)))) || isDone()) return;
    const checked = dispatch(saveWorkingType(draft.latest(), old?.id));
    setFaults(checked.faults);
    if (checked.value) leave(navigation.goBack);
  };
  const remove = async (type: WorkingType): Promise<void> => {
    if (!report(await dispatch(checkUnused(type))) || !(await confirm(`Delete “${type.name}”?`))) return;
    if (report(await dispatch(deleteWorkingType(type)))) leave(navigation.goBack);
  };

  const kind = KINDS[entry.appliesTo];
  const manual = entry.appliesTo === 'manual';
  return (
    <Page
      title={old ? 'Edit price' : 'New price'}
      bar={<Button grow label="Save price" look="filled" onPress={() => void save()} />}
    >
      <Picker
        label="Applies to"
        choices={KIND_CHOICES}
        value={entry.appliesTo}
        onChoose={(appliesTo) => change({ appliesTo, unit: KINDS[appliesTo].unit })}
      />
      <Words as="detail">{kind.counts}</Words>
      {manual && <UnitChoices value={entry.unit} onChoose={(unit) => change({ unit })} />}
      <TextBox
        label={`Price per ${UNIT_NAMES[manual ? entry.unit : kind.unit]}, ${currency}`}
        inputMode="decimal"
        value={entry.price}
        fault={faults.price}
        onChangeText={(price) => change({ price })}
        onSubmitEditing={() => void save()}
      />
      <TextBox
        label="Name"
        placeholder={manual ? 'Fitting, transport…' : kind.name}
        value={entry.name}
        fault={faults.name}
        onChangeText={(name) => change({ name })}
      />
      {!manual && (
        <Words as="detail">
          With several prices for the same work, a quote takes the one named like the project’s material.
        </Words>
      )}
      {old && <Button label="Delete price" icon="trash-2" look="danger" onPress={() => void remove(old)} />}
    </Page>
  );
}
