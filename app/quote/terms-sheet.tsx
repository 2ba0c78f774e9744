import { useRef, type ReactNode } from 'react';

import { useAppDispatch } from '@/components/records/store-hooks';
import { Sheet } from '@/components/sheets/sheet';
import { Button } from '@/components/ui/button';
import { Entry } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { Pair } from '@/components/ui/pair';
import { SavingBox, type Committer } from '@/components/ui/saving-box';
import { Words } from '@/components/ui/words';
import { editQuote } from '@/lib/data/quote/quoting';
import type { Project } from '@/lib/model/project';
import type { PricedQuote } from '@/lib/quote/price-quote';
import { hideUnitPrices, setDeposit, setDiscount } from '@/lib/quote/terms';
import { writeMoney } from '@/lib/units/money-display';

import { useQuoteEdit } from './use-quote';

const PER_CENT = { placeholder: 'None', inputMode: 'decimal', selectTextOnFocus: true } as const;

type Props = { project: Project; priced: PricedQuote; onClose: () => void };

export function TermsSheet({ project: { id, quoteTerms = {} }, priced, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const edit = useQuoteEdit(id);
  const discountBox = useRef<Committer>(null);
  const depositBox = useRef<Committer>(null);
  const { total, deposit, currency } = priced;
  const hidden = quoteTerms.hideUnitPrices ?? false;
  return (
    <Sheet title="Discount and deposit" onClose={onClose}>
      <Pair>
        <SavingBox
          {...PER_CENT}
          ref={discountBox}
          label="Discount, %"
          value={quoteTerms.discountPercent ?? ''}
          save={(typed) => dispatch(editQuote(id, setDiscount(typed)))}
        />
        <SavingBox
          {...PER_CENT}
          ref={depositBox}
          label="Deposit, %"
          value={quoteTerms.depositPercent ?? ''}
          save={(typed) => dispatch(editQuote(id, setDeposit(typed)))}
        />
      </Pair>
      <Words as="item" tone="ink" aria-live="polite">
        {`Total ${writeMoney(total, currency)}${deposit ? `, deposit ${writeMoney(deposit.amount, currency)}` : ''}`}
      </Words>
      <Entry
        title="Hide unit prices"
        detail="The PDF shows quantities and the totals, and no line’s price."
        ticked={hidden}
        lead={<Icon name={hidden ? 'check-square' : 'square'} />}
        onPress={() => edit(hideUnitPrices(!hidden))}
      />
      <Button
        label="Done"
        look="filled"
        onPress={() => discountBox.current?.commit() && depositBox.current?.commit() && onClose()}
      />
    </Sheet>
  );
}
