import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import type { PricedQuote } from '@/lib/quote/price-quote';
import { sumRows, type SumRow } from '@/lib/quote/wording';
import { writeMoney } from '@/lib/units/money-display';

const row = ({ name, amount }: SumRow): ReactNode => (
  <View key={name} style={styles.row}>
    <Words tone="textSoft" style={styles.name}>
      {name}
    </Words>
    <Words as="item">{amount}</Words>
  </View>
);

export function Totals({ priced }: { priced: PricedQuote }): ReactNode {
  const { above, below } = sumRows(priced);
  return (
    <View role="group" aria-label="Totals" style={styles.totals}>
      {above.map(row)}
      <View style={styles.row}>
        <Words as="caption">Total</Words>
        <Words as="display" tone="ink" style={styles.total}>
          {writeMoney(priced.total, priced.currency)}
        </Words>
      </View>
      {below.map(row)}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    gap: space.xs,
    paddingTop: space.sm + space.xs,
    borderTopWidth: size.hairline,
    borderColor: tint.text,
  },
  row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: space.md },
  name: { flexShrink: 1 },
  total: { flexShrink: 1, textAlign: 'right' },
});
