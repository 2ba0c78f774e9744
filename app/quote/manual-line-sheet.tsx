import { useState, type ReactNode } from 'react';

import { TypeEntry } from '@/app/prices/type-entry';
import { UnitChoices } from '@/app/prices/unit-choices';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useDraft } from '@/components/records/use-draft';
import { useQuestions } from '@/components/sheets/questions';
import { Sheet } from '@/components/sheets/sheet';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/choices';
import { EntryGroup } from '@/components/ui/entry';
import { Pair } from '@/components/ui/pair';
import { TextBox } from '@/components/ui/text-box';
import { saveManualLine } from '@/lib/data/quote/quoting';
import type { Project } from '@/lib/model/project';
import type { PricedLine } from '@/lib/model/quote';
import { checkManualLine, type ManualEntry } from '@/lib/quote/forms';
import { findPrices } from '@/lib/quote/offered';
import { ratesOf } from '@/lib/quote/rates';
import { typesOfKind } from '@/lib/quote/working-types';
import { typedQuantity } from '@/lib/units/money-display';

import { DeleteLine } from './delete-line';
import { useTariff } from './use-quote';

type Props = { project: Project; line?: PricedLine; onClose: () => void };

const entryOf = (line?: PricedLine): ManualEntry => ({
  description: line?.description ?? '',
  quantity: typedQuantity(line?.quantity ?? '1'),
  unit: line?.unit ?? 'piece',
  unitPrice: line?.unitPrice?.replace('-', '') ?? '',
  discount: Number(line?.unitPrice) < 0,
  workingTypeId: line?.workingTypeId,
});

/** Edits a manual line, or adds one: by hand or from the price list. */
export function ManualLineSheet({ project, line, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const { prices, currency, priceOf } = ratesOf(project, useTariff());
  const draft = useDraft(`line:${project.id}:${line?.id ?? 'new'}`, entryOf(line));
  const entry = draft.fields;
  const [faults, setFaults] = useState<ReturnType<typeof checkManualLine>['faults']>({});

  const change = (fields: Partial<ManualEntry>): void => {
    draft.change(fields);
    setFaults({});
  };
  const close = (): void => {
    draft.clear();
    onClose();
  };
  const save = (): void => {
    const checked = checkManualLine(draft.latest());
    setFaults(checked.faults);
    if (checked.value && report(dispatch(saveManualLine(project.id, checked.value, line?.id)))) close();
  };
  const leave = async (): Promise<void> => {
    if (!draft.changed || (await confirm('Discard what you typed?', undefined, 'Discard'))) close();
  };

  const listed =
    line || entry.unitPrice
      ? []
      : findPrices(typesOfKind(prices, 'manual').filter(priceOf), entry.description);
  return (
    <Sheet title={line ? 'Edit line' : 'Add a line'} onClose={() => void leave()}>
      <TextBox
        label="Description"
        value={entry.description}
        fault={faults.description}
        onChangeText={(description) => change({ description })}
      />
      <Pair>
        <TextBox
          label="Quantity"
          inputMode="decimal"
          selectTextOnFocus
          value={entry.quantity}
          fault={faults.quantity}
          onChangeText={(quantity) => change({ quantity })}
        />
        <TextBox
          label="Unit price"
          placeholder={currency}
          inputMode="decimal"
          value={entry.unitPrice}
          fault={faults.unitPrice}
          onChangeText={(unitPrice) => change({ unitPrice })}
        />
      </Pair>
      <UnitChoices value={entry.unit} onChoose={(unit) => change({ unit })} />
      <ChipRow>
        {/* The decimal keypad of an iPhone has no minus. */}
        <Chip
          role="checkbox"
          label="Take off as a discount"
          on={entry.discount}
          onPress={() => change({ discount: !draft.latest().discount })}
        />
      </ChipRow>
      <Button label="Save line" look="filled" onPress={save} />
      {line && <DeleteLine projectId={project.id} line={line} onDeleted={close} />}
      {listed.length > 0 && (
        <EntryGroup caption="Or from the price list">
          {listed.map((type) => (
            <TypeEntry
              key={type.id}
              type={type}
              currency={currency}
              onPress={() =>
                change({
                  description: type.name,
                  unit: type.unit,
                  unitPrice: type.price,
                  workingTypeId: type.id,
                })
              }
            />
          ))}
        </EntryGroup>
      )}
    </Sheet>
  );
}
