import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';
import { Entry } from '@/components/ui/entry';
import { Words } from '@/components/ui/words';
import type { PricedLine } from '@/lib/quote/lines';
import { writeAmount, writeQuantity } from '@/lib/units/money-display';

type Props = {
  line: PricedLine;
  /** Whether the price list has something for this kind of work. */
  choosable: boolean;
  onPress: () => void;
  onReset: () => void;
};

export function LineEntry({ line, choosable, onPress, onReset }: Props): ReactNode {
  const { description, unit, unitPrice, drawn, overridden } = line;
  const quantity = writeQuantity(line.quantity, unit);
  const sum = unitPrice === undefined ? quantity : `${quantity} × ${writeAmount(unitPrice)}`;
  const beside = overridden && drawn ? ` · drawn ${writeQuantity(drawn, unit)}` : '';
  const lack = choosable ? 'which price? tap to choose' : 'no price yet, tap to set';
  const total = unitPrice === undefined ? undefined : writeAmount(line.total);
  return (
    <Entry
      title={description}
      label={`${description}, ${sum}${beside}, ${total ?? lack}`}
      detail={
        <>
          {sum + beside}
          {!total && ' · '}
          {!total && (
            <Words as="detail" tone="fault" style={{ fontWeight: '600' }}>
              {lack}
            </Words>
          )}
        </>
      }
      trail={<Words as="item">{total ?? '–'}</Words>}
      aside={overridden && <IconButton icon="rotate-ccw" label={`Reset ${description}`} onPress={onReset} />}
      onPress={onPress}
    />
  );
}
