import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { RouteProps } from '@/app/routes';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { useQuestions } from '@/components/sheets/questions';
import { useAppDispatch } from '@/components/records/store-hooks';
import { WithProject } from '@/components/records/with-project';
import { editQuote, markAccepted, saveQuote } from '@/lib/data/quote/quoting';
import { writeDay } from '@/lib/documents/dates';
import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';
import type { Quote } from '@/lib/model/quote';
import { resetQuantity, updatePrices } from '@/lib/quote/edits';
import { hasExpired, needsSaving } from '@/lib/quote/issue';
import { priceAfresh, quoteName, type PricedQuote } from '@/lib/quote/price-quote';
import { typesOfKind } from '@/lib/quote/working-types';
import { writeMoney } from '@/lib/units/money-display';

import { DrawnLineSheet } from './drawn-line-sheet';
import { FaultyPieces } from './faulty-pieces';
import { LineEntry } from './line-entry';
import { ManualLineSheet } from './manual-line-sheet';
import { Totals } from './totals';
import { useQuote, useTariff } from './use-quote';

const NEW_LINE = 'new';

function noticeOf(quote: Quote, { standing }: PricedQuote, now: Date): string | undefined {
  if (standing === 'stale') return 'This quote is stale: the drawing has changed since it was saved.';
  if (standing === 'changed') return 'This quote has changed since it was saved.';
  if (hasExpired(quote, now))
    return `This quote ran out on ${writeDay(quote.validUntil)}. Save it to renew it.`;
  if (quote.acceptedAt) return `Accepted on ${writeDay(quote.acceptedAt)}.`;
  return quote.sentAt && `Sent on ${writeDay(quote.sentAt)}.`;
}

type Props = { project: Project; client: Client; onSend: () => void };

function QuotePage({ project, client, onSend }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const tariff = useTariff();
  const priced = useQuote(project);
  const [now] = useState(() => new Date());
  const [openId, setOpenId] = useState<string>();

  const { id: projectId, quote } = project;
  const fresh = priceAfresh(project, tariff);
  const notice = quote && noticeOf(quote, priced, now);
  const unsaved = needsSaving(project, priced, now);
  const open = priced.lines.find(({ id }) => id === openId);
  const close = (): void => setOpenId(undefined);
  const update = async (): Promise<void> => {
    const change = `The total goes from ${writeMoney(priced.total, priced.currency)} to ${writeMoney(fresh.total, fresh.currency)}.`;
    if (await confirm('Use today’s prices?', change, 'Update prices'))
      report(dispatch(editQuote(projectId, updatePrices)));
  };

  return (
    <>
      <Page
        title={quote ? `Quote ${quoteName(quote)}` : 'Quote'}
        caption={`${client.name} · ${quote && !unsaved ? `valid until ${writeDay(quote.validUntil)}` : 'not saved'}`}
        bar={
          <>
            <Button
              grow
              label={unsaved ? 'Save quote' : 'Saved'}
              icon={unsaved ? undefined : 'check'}
              disabled={!unsaved}
              onPress={() => report(dispatch(saveQuote(projectId)))}
            />
            <Button grow label="Send to client" look="filled" onPress={onSend} />
          </>
        }
      >
        <FaultyPieces project={project} />
        {project.pieces.length === 0 && <Banner text="Draw a piece, and its lines will appear here." />}
        {notice ? <Banner text={notice} /> : null}
        {fresh.offer !== priced.offer && (
          <Banner
            text="Prices, tax or currency have changed. This quote keeps its own."
            action={{ label: 'Update', onPress: () => void update() }}
          />
        )}
        <View>
          {priced.lines.map((line) => (
            <LineEntry
              key={line.id}
              line={line}
              choosable={typesOfKind(tariff.prices, line.appliesTo).length > 0}
              onPress={() => setOpenId(line.id)}
              onReset={() => report(dispatch(editQuote(projectId, resetQuantity(line.id))))}
            />
          ))}
          <Button label="Add a line" icon="plus" look="quiet" onPress={() => setOpenId(NEW_LINE)} />
          <Totals priced={priced} />
        </View>
        {(unsaved || project.status !== 'accepted' || !quote?.acceptedAt) && (
          <Button label="Mark accepted" onPress={() => report(dispatch(markAccepted(projectId)))} />
        )}
      </Page>
      {open && open.appliesTo !== 'manual' && (
        <DrawnLineSheet project={project} line={open} kind={open.appliesTo} onClose={close} />
      )}
      {(openId === NEW_LINE || open?.appliesTo === 'manual') && (
        <ManualLineSheet projectId={projectId} lines={priced.lines} line={open} onClose={close} />
      )}
    </>
  );
}

export function QuoteScreen({ route, navigation }: RouteProps<'Quote'>): ReactNode {
  const { projectId } = route.params;
  return (
    <WithProject projectId={projectId}>
      {(project, client) => (
        <QuotePage
          project={project}
          client={client}
          onSend={() => navigation.navigate('Send', { projectId, recipient: 'client' })}
        />
      )}
    </WithProject>
  );
}
