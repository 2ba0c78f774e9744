import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { UnaddedLists } from '@/app/lists/unadded-lists';
import type { RouteProps } from '@/app/routes';
import { useAppDispatch } from '@/components/records/store-hooks';
import { WithProject } from '@/components/records/with-project';
import { useQuestions } from '@/components/sheets/questions';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { saveQuote } from '@/lib/data/quote/quoting';
import { recordAcceptance } from '@/lib/data/sending/revisions';
import { writeDay } from '@/lib/documents/dates';
import { unaddedLists } from '@/lib/drawing/lists';
import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';
import { lineConcerns } from '@/lib/quote/concerns';
import { resetQuantity } from '@/lib/quote/edits';
import { needsSaving } from '@/lib/quote/issue';
import { quoteName } from '@/lib/quote/price-quote';
import { MOST_ALTERNATIVES } from '@/lib/quote/terms';
import { writeMoney } from '@/lib/units/money-display';
import { isolated } from '@/lib/units/text';

import { Alternatives, AlternativeSheet } from './alternatives';
import { DrawnLineSheet } from './drawn-line-sheet';
import { FaultyPieces } from './faulty-pieces';
import { LineEntry } from './line-entry';
import { ManualLineSheet } from './manual-line-sheet';
import { Notices } from './notices';
import { TermsSheet } from './terms-sheet';
import { Totals } from './totals';
import { useQuote, useQuoteEdit } from './use-quote';

type Open = { sheet: 'new-line' | 'terms' | 'alternative' } | { sheet: 'line'; lineId: string };
type Props = { project: Project; client: Client; onSend: () => void };

function QuotePage({ project, client, onSend }: Props): ReactNode {
  const { id: projectId, quote } = project;
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const priced = useQuote(project);
  const edit = useQuoteEdit(projectId);
  const [now] = useState(() => new Date());
  const [open, setOpen] = useState<Open>();

  const unsaved = needsSaving(project, priced, now);
  const openLine = priced.lines.find(({ id }) => open?.sheet === 'line' && id === open.lineId);
  const close = (): void => setOpen(undefined);
  const accept = async (): Promise<void> => {
    const concerns = [...unaddedLists(project), ...lineConcerns(priced)].map(({ text }) => text);
    const title = `Accept at ${writeMoney(priced.total, priced.currency)}?`;
    if (concerns.length === 0 || (await confirm(title, concerns.join('\n'), 'Accept anyway')))
      report(await dispatch(recordAcceptance(projectId, 'accepted')));
  };
  const takeBack = async (): Promise<void> => {
    if (await confirm('Take back the acceptance?', 'The quote stays as it is saved.', 'Take it back'))
      report(await dispatch(recordAcceptance(projectId, 'taken-back')));
  };

  return (
    <>
      <Page
        title={quote ? `Quote ${quoteName(quote)}` : 'Quote'}
        caption={`${isolated(client.name)} · ${quote && !unsaved ? `valid until ${writeDay(quote.validUntil)}` : 'not saved'}`}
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
        <UnaddedLists project={project} />
        <FaultyPieces project={project} />
        {project.pieces.length === 0 && <Banner text="Draw a piece, and its lines will appear here." />}
        {quote && <Notices project={project} client={client} quote={quote} priced={priced} now={now} />}
        <View>
          {priced.lines.map((line) => (
            <LineEntry
              key={line.id}
              line={line}
              currency={priced.currency}
              onPress={() => setOpen({ sheet: 'line', lineId: line.id })}
              onReset={() => edit(resetQuantity(line.id))}
            />
          ))}
          <Button
            label="Add a line"
            icon="plus"
            look="quiet"
            onPress={() => setOpen({ sheet: 'new-line' })}
          />
          <Totals priced={priced} />
        </View>
        <Alternatives project={project} priced={priced} />
        <View>
          <Button
            label="Discount and deposit"
            icon="percent"
            look="quiet"
            onPress={() => setOpen({ sheet: 'terms' })}
          />
          {priced.alternatives.length < MOST_ALTERNATIVES && (
            <Button
              label="Compare another material"
              icon="columns"
              look="quiet"
              onPress={() => setOpen({ sheet: 'alternative' })}
            />
          )}
        </View>
        {quote?.acceptedAt && !unsaved && project.status === 'accepted' ? (
          <Button label="Take back acceptance" onPress={() => void takeBack()} />
        ) : (
          <Button once label="Mark accepted" onPress={() => void accept()} />
        )}
      </Page>
      {openLine && openLine.role !== 'manual' && (
        <DrawnLineSheet project={project} line={openLine} onClose={close} />
      )}
      {(open?.sheet === 'new-line' || openLine?.role === 'manual') && (
        <ManualLineSheet project={project} line={openLine} onClose={close} />
      )}
      {open?.sheet === 'terms' && <TermsSheet project={project} priced={priced} onClose={close} />}
      {open?.sheet === 'alternative' && <AlternativeSheet project={project} onClose={close} />}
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
