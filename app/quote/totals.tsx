import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import type { PricedQuote } from '@/lib/quote/price-quote';
import { writeAmount, writeMoney, writeTaxRate } from '@/lib/units/money-display';

export function Totals({ priced }: { priced: PricedQuote }): ReactNode {
  return (
    <View role="group" aria-label="Totals" style={styles.totals}>
      <View style={styles.row}>
        <Words tone="textSoft">Subtotal</Words>
        <Words as="item">{writeAmount(priced.subtotal)}</Words>
      </View>
      <View style={styles.row}>
        <Words tone="textSoft">{`Tax ${writeTaxRate(priced.taxRate)}`}</Words>
        <Words as="item">{writeAmount(priced.tax)}</Words>
      </View>
      <View style={styles.row}>
        <Words as="caption">Total</Words>
        <Words as="display" tone="ink" style={styles.total}>
          {writeMoney(priced.total, priced.currency)}
        </Words>
      </View>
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
  total: { flexShrink: 1, textAlign: 'right' },
});
