import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Entry } from '@/components/ui/entry';
import { Words } from '@/components/ui/words';
import type { PricedLine } from '@/lib/model/quote';
import { noteOf, writeDrawn, writeLineQuantity } from '@/lib/quote/wording';
import { writeAmount } from '@/lib/units/money-display';
import { joined } from '@/lib/units/text';

const PROMPTS: Record<NonNullable<PricedLine['lacks']>, string> = {
  price: 'no price yet, tap to set',
  choice: 'which price? tap to choose',
  currency: 'priced in another currency',
  count: 'a part fits no slab, tap to count',
};

type Props = { line: PricedLine; currency: string; onPress: () => void; onReset: () => void };

export function LineEntry({ line, currency, onPress, onReset }: Props): ReactNode {
  const { description, unitPrice, drawn, overridden, lacks, outOfDate } = line;
  const quantity =
    lacks === 'count'
      ? writeDrawn(line)
      : writeLineQuantity(line, line.quantity) + (line.waste && !overridden ? ` (${noteOf(line)})` : '');
  const detail = joined(
    ' · ',
    unitPrice && !lacks ? `${quantity} × ${writeAmount(unitPrice, currency)}` : quantity,
    overridden && drawn && `drawn ${writeDrawn(line)}`,
    line.inSlabs && noteOf(line),
  );
  const prompt = lacks ? PROMPTS[lacks] : outOfDate && 'out of date, tap to check';
  const total = lacks ? undefined : writeAmount(line.total, currency);
  return (
    <Entry
      title={description}
      label={joined(', ', description, detail, total, prompt)}
      detail={
        <>
          {prompt ? `${detail} · ` : detail}
          {prompt && (
            <Words as="detail" tone="fault" style={styles.prompt}>
              {prompt}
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

const styles = StyleSheet.create({ prompt: { fontWeight: '600' } });
