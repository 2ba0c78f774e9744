import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyNote } from '@/components/ui/empty-note';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { Page } from '@/components/ui/page';
import { Picker } from '@/components/ui/picker';
import { SavingBox } from '@/components/ui/saving-box';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { Words } from '@/components/ui/words';
import { space } from '@/constants/theme';
import { settingsChanged } from '@/lib/data/settings';
import { accept, andThen } from '@/lib/model/outcome';
import { ALL_KINDS, KINDS } from '@/lib/quote/kinds';
import { typesOfKind } from '@/lib/quote/working-types';
import { readTaxRate } from '@/lib/units/money';
import { CURRENCIES } from '@/lib/units/money-currencies';
import { UNIT_NAMES, writeMoney } from '@/lib/units/money-display';

const CURRENCY_CHOICES = Object.entries(CURRENCIES).map(([value, name]) => ({
  value,
  label: `${value} · ${name}`,
}));

export function PricesScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const prices = useAppSelector((state) => state.prices);
  const { currency, defaultTaxRate } = useAppSelector((state) => state.settings);
  const add = (
    <Button
      label="Add a price"
      icon="plus"
      look="filled"
      onPress={() => navigation.navigate('PriceForm', {})}
    />
  );
  return (
    <Page home title="Prices" actions={prices.length > 0 && add}>
      <View style={styles.terms}>
        <View style={styles.currency}>
          <Picker
            label="Currency"
            choices={CURRENCY_CHOICES}
            value={currency}
            onChoose={(chosen) => dispatch(settingsChanged({ currency: chosen }))}
          />
        </View>
        <View style={styles.tax}>
          <SavingBox
            label="Tax rate, %"
            inputMode="decimal"
            selectTextOnFocus
            value={defaultTaxRate}
            save={(typed) =>
              andThen(readTaxRate(typed), (rate) =>
                accept(dispatch(settingsChanged({ defaultTaxRate: rate }))),
              )
            }
          />
        </View>
      </View>
      {prices.length === 0 ? (
        <EmptyNote text="Add your first working price.">{add}</EmptyNote>
      ) : (
        <EntryGroup caption="Working types">
          {ALL_KINDS.flatMap((kind) => typesOfKind(prices, kind)).map(
            ({ id, name, appliesTo, unit, price }) => {
              const [money, per] = [writeMoney(price, currency), `per ${UNIT_NAMES[unit]}`];
              return (
                <Entry
                  key={id}
                  title={name}
                  label={`${name}, ${money} ${per}`}
                  detail={name === KINDS[appliesTo].name ? per : `${KINDS[appliesTo].name} · ${per}`}
                  trail={<Words as="item">{money}</Words>}
                  onPress={() => navigation.navigate('PriceForm', { workingTypeId: id })}
                />
              );
            },
          )}
        </EntryGroup>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  terms: { flexDirection: 'row', gap: space.md },
  currency: { flex: 2 },
  tax: { flex: 1 },
});
