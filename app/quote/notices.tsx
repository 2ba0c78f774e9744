import type { ReactNode } from 'react';

import { useAppDispatch } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { Banner } from '@/components/ui/banner';
import { saveQuote } from '@/lib/data/quote/quoting';
import { writeDay } from '@/lib/documents/dates';
import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';
import type { Figures, Quote } from '@/lib/model/quote';
import { lapseOf } from '@/lib/quote/concerns';
import { undoPriceUpdate, updatePrices } from '@/lib/quote/edits';
import { hasExpired, headingOf, sameHeading, savedHeading } from '@/lib/quote/issue';
import { priceAfresh, type PricedQuote } from '@/lib/quote/price-quote';
import { writeMoney } from '@/lib/units/money-display';

import { useQuoteEdit, useTariff } from './use-quote';

function noticeOf(quote: Quote, { standing }: PricedQuote, now: Date): string | undefined {
  const lapse = lapseOf(quote);
  if (standing === 'stale') return `This quote is stale: the drawing has changed since it was saved.${lapse}`;
  if (standing === 'changed') return `This quote has changed since it was saved.${lapse}`;
  if (hasExpired(quote, now))
    return `This quote ran out on ${writeDay(quote.validUntil)}. Save it to renew it.`;
  if (quote.acceptedAt) return `Accepted on ${writeDay(quote.acceptedAt)}.`;
  return quote.sentAt && `Sent on ${writeDay(quote.sentAt)}.`;
}

type Props = { project: Project; client: Client; quote: Quote; priced: PricedQuote; now: Date };

/** Where a saved quote stands, and what it has kept that is no longer today's. */
export function Notices({ project, client, quote, priced, now }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const edit = useQuoteEdit(project.id);
  const tariff = useTariff();

  const notice = noticeOf(quote, priced, now);
  const fresh = priceAfresh(project, tariff);
  const keepsHeading =
    priced.standing === 'saved' &&
    !quote.acceptedAt &&
    !sameHeading(savedHeading(project, client, tariff.settings), headingOf(project, client, tariff.settings));
  const update = async ({ total, currency }: Figures): Promise<void> => {
    const change = `The total goes from ${writeMoney(priced.total, priced.currency)} to ${writeMoney(total, currency)}.`;
    if (await confirm('Use today’s prices?', change, 'Update prices')) edit(updatePrices);
  };
  return (
    <>
      {notice ? (
        <Banner
          text={notice}
          action={quote.repricing && { label: 'Undo update', onPress: () => edit(undoPriceUpdate) }}
        />
      ) : null}
      {fresh && (
        <Banner
          text="Prices, tax or currency have changed. This quote keeps its own."
          action={{ label: 'Update', onPress: () => void update(fresh) }}
        />
      )}
      {keepsHeading && (
        <Banner
          text="This quote prints the names, logo and terms that it was saved with."
          action={{ label: 'Use today’s', onPress: () => report(dispatch(saveQuote(project.id))) }}
        />
      )}
    </>
  );
}
