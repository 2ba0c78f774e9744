import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnitChoices } from '@/app/prices/unit-choices';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/choices';
import { EntryGroup } from '@/components/ui/entry';
import { useQuestions } from '@/components/sheets/questions';
import { Sheet } from '@/components/sheets/sheet';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useDraft } from '@/components/records/use-draft';
import { TextBox } from '@/components/ui/text-box';
import { space } from '@/constants/theme';
import { addTypeLine, saveManualLine } from '@/lib/data/quote/quoting';
import type { WorkingType } from '@/lib/model/quote';
import type { ManualFields } from '@/lib/quote/edits';
import { checkManualLine } from '@/lib/quote/forms';
import type { PricedLine } from '@/lib/quote/lines';
import { typedQuantity } from '@/lib/units/money-display';

import { DeleteLine } from './delete-line';
import { TypeEntry } from './type-entry';

type Props = { projectId: string; lines: PricedLine[]; line?: PricedLine; onClose: () => void };

const MINUS = /^\s*[-−]\s*/;

const fieldsOf = (line?: PricedLine): ManualFields => ({
  description: line?.description ?? '',
  quantity: typedQuantity(line?.quantity ?? '1'),
  unit: line?.unit ?? 'piece',
  unitPrice: line?.unitPrice ?? '',
  workingTypeId: line?.workingTypeId,
});

/** Edits a manual line, or adds a line: by hand or from the price list. */
export function ManualLineSheet({ projectId, lines, line, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const prices = useAppSelector((state) => state.prices);
  const draft = useDraft(`line:${projectId}:${line?.id ?? 'new'}`, fieldsOf(line));
  const entry = draft.fields;
  const [faults, setFaults] = useState<ReturnType<typeof checkManualLine>['faults']>({});

  const change = (fields: Partial<ManualFields>): void => {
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
    if (checked.value && report(dispatch(saveManualLine(projectId, checked.value, line?.id)))) close();
  };
  const leave = async (): Promise<void> => {
    if (!draft.changed || (await confirm('Discard what you typed?', undefined, 'Discard'))) close();
  };
  const take = (type: WorkingType): void => {
    if (type.appliesTo === 'manual')
      change({ description: type.name, unit: type.unit, unitPrice: type.price, workingTypeId: type.id });
    else if (report(dispatch(addTypeLine(projectId, type)))) onClose();
  };

  const discount = MINUS.test(entry.unitPrice);
  const addable = prices.filter(
    ({ id, appliesTo }) =>
      appliesTo === 'manual' ||
      (lines.some((other) => other.appliesTo === appliesTo && other.workingTypeId) &&
        lines.every(({ workingTypeId }) => workingTypeId !== id)),
  );
  return (
    <Sheet title={line ? 'Edit line' : 'Add a line'} onClose={() => void leave()}>
      <TextBox
        label="Description"
        value={entry.description}
        fault={faults.description}
        onChangeText={(description) => change({ description })}
      />
      <View style={styles.pair}>
        <View style={styles.half}>
          <TextBox
            label="Quantity"
            inputMode="decimal"
            selectTextOnFocus
            value={entry.quantity}
            fault={faults.quantity}
            onChangeText={(quantity) => change({ quantity })}
          />
        </View>
        <View style={styles.half}>
          <TextBox
            label="Unit price"
            inputMode="decimal"
            value={entry.unitPrice}
            fault={faults.unitPrice}
            onChangeText={(unitPrice) => change({ unitPrice })}
          />
        </View>
      </View>
      <UnitChoices value={entry.unit} onChoose={(unit) => change({ unit })} />
      <ChipRow>
        {/* The decimal keypad of an iPhone has no minus. */}
        <Chip
          role="checkbox"
          label="Take off as a discount"
          on={discount}
          onPress={() =>
            change({ unitPrice: discount ? entry.unitPrice.replace(MINUS, '') : `-${entry.unitPrice}` })
          }
        />
      </ChipRow>
      <Button label="Save line" look="filled" onPress={save} />
      {line && <DeleteLine line={line} onDeleted={close} />}
      {!line && !draft.changed && addable.length > 0 && (
        <EntryGroup caption="Or from the price list">
          {addable.map((type) => (
            <TypeEntry key={type.id} type={type} onPress={() => take(type)} />
          ))}
        </EntryGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.sm }, half: { flex: 1 } });
