import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteProps } from '@/app/routes';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useDiscardGuard, useDraft } from '@/components/records/use-draft';
import { useQuestions } from '@/components/sheets/questions';
import { Button } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { Page } from '@/components/ui/page';
import { Picker } from '@/components/ui/picker';
import { Suggestions } from '@/components/ui/suggestions';
import { TextBox, type TextBoxProps } from '@/components/ui/text-box';
import { Words } from '@/components/ui/words';
import { space } from '@/constants/theme';
import { checkUnused, deleteWorkingType, saveWorkingType } from '@/lib/data/quote/price-list';
import type { WorkingType } from '@/lib/model/quote';
import { priceEntryOf, type PriceEntry } from '@/lib/quote/forms';
import { ALL_KINDS, KINDS } from '@/lib/quote/kinds';
import { offeredMaterials, offeredProfiles } from '@/lib/quote/offered';
import { describeType } from '@/lib/quote/wording';
import { typesOfKind } from '@/lib/quote/working-types';
import { UNIT_NAMES } from '@/lib/units/money-display';

import { UnitChoices } from './unit-choices';

const KIND_CHOICES = ALL_KINDS.map((value) => ({ value, label: KINDS[value].name }));
const SOLD_BY = [
  { value: false, label: 'By the m²' },
  { value: true, label: 'By the slab' },
];

type TypedField = Exclude<keyof PriceEntry, 'appliesTo' | 'unit' | 'bySlab'>;

/** Starts on the first kind of work that has no price, so that a new list is filled by typing prices alone. */
const nextType = (prices: readonly WorkingType[], material?: string): WorkingType => ({
  material,
  id: '',
  name: '',
  appliesTo:
    ALL_KINDS.find((kind) => (material ? kind === 'area' : typesOfKind(prices, kind).length === 0)) ??
    'manual',
  unit: 'piece',
  price: '',
});

export function PriceFormScreen({ route, navigation }: RouteProps<'PriceForm'>): ReactNode {
  const { workingTypeId, copyOfId, material } = route.params;
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const prices = useAppSelector((state) => state.prices);
  const { currency, shopRules } = useAppSelector((state) => state.settings);
  const [source] = useState(
    prices.find(({ id }) => id === (workingTypeId ?? copyOfId)) ?? nextType(prices, material),
  );
  const old = workingTypeId ? source : undefined;
  const draft = useDraft(
    `price:${workingTypeId ?? `new${copyOfId ?? material ?? ''}`}`,
    priceEntryOf(source, shopRules),
  );
  const entry = draft.fields;
  const [faults, setFaults] = useState<Partial<Record<keyof PriceEntry, string>>>({});
  const [namesStone, setNamesStone] = useState(Boolean(copyOfId ?? (entry.material || entry.thickness)));
  const { isDone, leave } = useDiscardGuard(draft, 'Discard this price?');

  const change = (fields: Partial<PriceEntry>): void => {
    // The kind that a new price starts on may be another by the time this draft is taken up again.
    draft.change({ ...draft.latest(), ...fields });
    setFaults({});
  };
  const save = async (): Promise<void> => {
    const typed = draft.latest();
    const measuresOther =
      old && (old.appliesTo !== typed.appliesTo || (old.appliesTo === 'manual' && old.unit !== typed.unit));
    if ((measuresOther && !report(await dispatch(checkUnused(old)))) || isDone()) return;
    const checked = dispatch(saveWorkingType(typed, old?.id));
    setFaults(checked.faults);
    if (checked.value) leave(navigation.goBack);
  };
  const remove = async (type: WorkingType): Promise<void> => {
    if (!report(await dispatch(checkUnused(type))) || !(await confirm(`Delete “${describeType(type)}”?`)))
      return;
    if (report(await dispatch(deleteWorkingType(type)))) leave(navigation.goBack);
  };
  const box = (field: TypedField, props: TextBoxProps): ReactNode => (
    <TextBox
      autoCorrect={false}
      {...props}
      value={entry[field]}
      fault={faults[field]}
      onChangeText={(text) => change({ [field]: text })}
    />
  );
  const figure = (field: TypedField, label: string, placeholder?: string): ReactNode => (
    <View style={styles.narrow}>
      {box(field, { label, placeholder, inputMode: 'decimal', selectTextOnFocus: true })}
    </View>
  );

  const kind = KINDS[entry.appliesTo];
  const [isArea, isManual] = [entry.appliesTo === 'area', entry.appliesTo === 'manual'];
  const bySlab = isArea && entry.bySlab;
  return (
    <Page
      title={old ? 'Edit price' : 'New price'}
      bar={<Button grow label="Save price" look="filled" onPress={() => void save()} />}
    >
      <Picker
        label="Applies to"
        choices={KIND_CHOICES}
        value={entry.appliesTo}
        onChoose={(appliesTo) => change({ appliesTo })}
      />
      {isManual && box('name', { label: 'Name', placeholder: 'Fitting, drip groove…' })}
      {isArea || namesStone || entry.material || entry.thickness ? (
        <>
          <View style={styles.pair}>
            <View style={styles.wide}>
              {box('material', {
                label: 'For material',
                placeholder: 'Any',
                autoCapitalize: 'words',
                selectTextOnFocus: true,
              })}
            </View>
            {figure('thickness', 'Thickness, mm', 'Any')}
          </View>
          <Suggestions
            names={isArea && !entry.material ? [] : offeredMaterials(prices)}
            typed={entry.material}
            onChoose={(name) => change({ material: name })}
          />
        </>
      ) : (
        <Button label="Only for one stone" icon="plus" look="quiet" onPress={() => setNamesStone(true)} />
      )}
      {entry.appliesTo === 'polished' && (
        <>
          {box('profile', { label: 'For profile', placeholder: 'None: a flat polished edge' })}
          <Suggestions
            names={offeredProfiles(prices)}
            typed={entry.profile}
            onChoose={(profile) => change({ profile })}
          />
        </>
      )}
      {isManual && <UnitChoices value={entry.unit} onChoose={(unit) => change({ unit })} />}
      {isArea && (
        <Choices
          label="Sold"
          choices={SOLD_BY}
          value={entry.bySlab}
          onChoose={(chosen) => change({ bySlab: chosen })}
        />
      )}
      <View style={styles.pair}>
        <View style={styles.wide}>
          {box('price', {
            label: `Price per ${bySlab ? 'slab' : UNIT_NAMES[isManual ? entry.unit : kind.unit]}, ${currency}`,
            inputMode: 'decimal',
            selectTextOnFocus: true,
            onSubmitEditing: () => void save(),
          })}
        </View>
        {isArea && !bySlab && figure('waste', 'Waste, %', 'None')}
      </View>
      {bySlab && (
        <View style={styles.pair}>
          {figure('slabLength', 'Usable length, mm')}
          {figure('slabWidth', 'Usable width, mm')}
        </View>
      )}
      <Words as="detail">
        {bySlab
          ? 'The slabs are counted for each stone, back splashes included. The count can be changed on the quote.'
          : kind.counts}
      </Words>
      {!isManual && box('name', { label: 'Name', placeholder: (isArea && entry.material) || kind.name })}
      {old && <Button label="Delete price" icon="trash-2" look="danger" onPress={() => void remove(old)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  wide: { flex: 3 },
  narrow: { flex: 2 },
});
