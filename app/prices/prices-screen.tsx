import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { SettingBox } from '@/components/records/setting-box';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyNote } from '@/components/ui/empty-note';
import { Page } from '@/components/ui/page';
import { Pair } from '@/components/ui/pair';
import { Picker } from '@/components/ui/picker';
import { SearchBox } from '@/components/ui/search-box';
import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import { settingsChanged } from '@/lib/data/settings';
import type { AppliesTo } from '@/lib/model/quote';
import { ALL_KINDS, KINDS } from '@/lib/quote/kinds';
import { findPrices } from '@/lib/quote/offered';
import { describeType } from '@/lib/quote/wording';
import { typesOfKind } from '@/lib/quote/working-types';
import { CURRENCIES } from '@/lib/units/money-currencies';

import { TypeEntry } from './type-entry';

const CURRENCY_CHOICES = Object.entries(CURRENCIES).map(([value, name]) => ({
  value,
  label: `${value} · ${name}`,
}));

/** A longer list gets a search field, and a longer group starts with a few of its prices. */
const SHORT = 8;
const FEW = 4;

export function PricesScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { confirm } = useQuestions();
  const prices = useAppSelector((state) => state.prices);
  const currency = useAppSelector((state) => state.settings.currency);
  const [query, setQuery] = useState('');
  const [opened, setOpened] = useState<AppliesTo[]>([]);

  const setCurrency = async (chosen: string): Promise<void> => {
    const warning = 'The prices in the list are not converted. Saved quotes keep their own currency.';
    if (
      prices.length === 0 ||
      chosen === currency ||
      (await confirm(`Change from ${currency} to ${chosen}?`, warning, `Use ${chosen}`))
    )
      dispatch(settingsChanged({ currency: chosen }));
  };

  const found = findPrices(prices, query);
  const groups = ALL_KINDS.flatMap((kind) => {
    const types = typesOfKind(found, kind);
    const isWhole = query !== '' || types.length <= SHORT || opened.includes(kind);
    return types.length > 0
      ? { key: kind, count: types.length, data: isWhole ? types : types.slice(0, FEW) }
      : [];
  });
  const add = (
    <Button
      label="Add a price"
      icon="plus"
      look="filled"
      onPress={() => navigation.navigate('PriceForm', {})}
    />
  );
  const rates = (
    <View style={styles.rates}>
      <Picker
        label="Currency"
        choices={CURRENCY_CHOICES}
        value={currency}
        onChoose={(chosen) => void setCurrency(chosen)}
      />
      <Pair>
        <SettingBox field="defaultTaxRate" label="Tax rate, %" inputMode="decimal" selectTextOnFocus />
        <SettingBox
          field="minimumCharge"
          label="Minimum charge"
          placeholder="None"
          inputMode="decimal"
          selectTextOnFocus
        />
      </Pair>
    </View>
  );
  return (
    <Page home title="Prices" body="list" actions={prices.length > 0 && add}>
      {(prices.length > SHORT || query !== '') && (
        <SearchBox label="Search prices" query={query} onChange={setQuery} />
      )}
      <SectionList
        sections={groups}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled
        initialNumToRender={16}
        contentContainerStyle={styles.list}
        ListHeaderComponent={query ? null : rates}
        ListEmptyComponent={
          prices.length > 0 ? (
            <EmptyNote text="No price has those words." />
          ) : (
            <EmptyNote text="Add your first working price.">{add}</EmptyNote>
          )
        }
        renderSectionHeader={({ section }) => (
          <Words as="caption" role="heading" aria-level={2} style={styles.caption}>
            {KINDS[section.key].name}
          </Words>
        )}
        renderItem={({ item: type }) => (
          <TypeEntry
            type={type}
            currency={currency}
            aside={
              <IconButton
                icon="copy"
                tone="textSoft"
                label={`Copy ${describeType(type)} for another stone`}
                onPress={() => navigation.navigate('PriceForm', { copyOfId: type.id })}
              />
            }
            onPress={() => navigation.navigate('PriceForm', { workingTypeId: type.id })}
          />
        )}
        renderSectionFooter={({ section: { key, count, data } }) =>
          data.length < count ? (
            <Button
              label={`${KINDS[key].name}: show all ${count}`}
              word={`Show all ${count}`}
              icon="chevron-down"
              look="quiet"
              onPress={() => setOpened([...opened, key])}
            />
          ) : null
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.xl },
  rates: { gap: space.sm, paddingTop: space.sm },
  caption: {
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: size.hairline,
    borderColor: tint.hairline,
    backgroundColor: tint.page,
  },
});
