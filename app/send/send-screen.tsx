import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FaultyPieces } from '@/app/quote/faulty-pieces';
import { useQuote } from '@/app/quote/use-quote';
import type { RouteProps } from '@/app/routes';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { WithProject } from '@/components/records/with-project';
import { toggled } from '@/components/records/work-choices';
import { useQuestions } from '@/components/sheets/questions';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Choices, type Choice } from '@/components/ui/choices';
import { EntryGroup } from '@/components/ui/entry';
import { Page } from '@/components/ui/page';
import { useLatest } from '@/components/ui/queued-events';
import { SavingBox, type Committer } from '@/components/ui/saving-box';
import { EMAIL_INPUT } from '@/components/ui/text-box';
import { FaultText, Words } from '@/components/ui/words';
import { space } from '@/constants/theme';
import { saveQuote } from '@/lib/data/quote/quoting';
import { HEAVY_BYTES, offeredAgain, USUAL_ITEMS } from '@/lib/data/sending/items';
import { bytesOf } from '@/lib/data/sending/packer';
import { addressOf } from '@/lib/data/sending/revisions';
import { NO_ADDRESS, rememberAddress, type Order } from '@/lib/data/sending/send-package';
import { writeBytes } from '@/lib/documents/file-names';
import type { Client } from '@/lib/model/client';
import { holds, type HistoryEntry, type Item, type Recipient } from '@/lib/model/history';
import type { Project } from '@/lib/model/project';
import { needsSaving } from '@/lib/quote/issue';
import { writeMoney } from '@/lib/units/money-display';
import { joined } from '@/lib/units/text';

import { Doubts } from './doubts';
import { ItemEntry } from './item-entry';
import { PreviewSheet } from './preview-sheet';
import { useOfferedItems, usePacked } from './use-package';
import { useSender } from './use-sender';

const RECIPIENTS: Choice<Recipient>[] = [
  { value: 'production', label: 'Production' },
  { value: 'client', label: 'Client' },
];
const PHOTO_FORMS: Choice<Item>[] = [
  { value: 'photo-list', label: 'Photos as a PDF' },
  { value: 'photo-images', label: 'Photos as images' },
];

type Props = { project: Project; client: Client; first: Recipient; again?: HistoryEntry; onSent: () => void };

function SendPage({ project, client, first, again, onSent }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  const settings = useAppSelector((state) => state.settings);
  const priced = useQuote(project);
  const current = useOfferedItems(project, priced);
  const offered = again ? offeredAgain(again) : current;
  const sender = useSender(project);
  const { packer, progress } = sender;
  const addressBox = useRef<Committer>(null);
  const [now] = useState(() => new Date());
  const [recipient, setRecipient, latestRecipient] = useLatest(first);
  const [ticks, setTicks, latestTicks] = useLatest(
    again ? { ...USUAL_ITEMS, [first]: again.items } : USUAL_ITEMS,
  );
  const [photoForm, setPhotoForm, latestPhotoForm] = useLatest<Item>('photo-list');
  const [previewed, setPreviewed] = useState<Item>();
  const [sending, setSending] = useState(false);
  const [unaddressed, setUnaddressed] = useState<Recipient>();

  const formOf = (item: Item, form: Item): Item => (item === 'photo-list' ? form : item);
  const itemsOf = (ticked: Item[], form: Item): Item[] =>
    offered.flatMap(({ item }) => (ticked.includes(item) ? formOf(item, form) : []));
  const isTicked = (item: Item): boolean => ticks[recipient].includes(item);
  const items = itemsOf(ticks[recipient], photoForm);
  const { packed, edition } = usePacked(packer, project, { items, recipient, again });
  const drawn = holds(items, 'drawing') ? edition : undefined;
  const files = items.flatMap((item) => (packed[item]?.ok ? packed[item].value : []));
  const bytes = bytesOf(files);
  const quoteUnsaved =
    !again &&
    offered.some(({ item, blocked }) => item === 'quote' && isTicked(item) && !blocked) &&
    needsSaving(project, priced, now);

  const toggle = (item: Item): void => {
    const [all, to] = [latestTicks(), latestRecipient()];
    setTicks({ ...all, [to]: toggled(all[to], item) });
  };
  const send = async (route: Order['route']): Promise<void> => {
    setUnaddressed(undefined);
    if (!addressBox.current?.commit()) return;
    setSending(true);
    const to = latestRecipient();
    const sent = await sender.send({
      recipient: to,
      items: itemsOf(latestTicks()[to], latestPhotoForm()),
      again,
      route,
    });
    setSending(false);
    if (!sent.ok && sent.reason === NO_ADDRESS) setUnaddressed(to);
    else if (report(sent) && sent.ok && sent.value) onSent();
  };

  return (
    <>
      <Page
        title={again ? 'Send again' : 'Send'}
        caption={progress ?? `${client.name} · ${project.title}`}
        bar={
          <>
            <Button grow label="Share instead" disabled={sending} onPress={() => void send('share')} />
            <Button
              grow
              label="Send"
              icon="send"
              look="filled"
              disabled={sending}
              onPress={() => void send('mail')}
            />
          </>
        }
      >
        <FaultyPieces project={project} />
        <View collapsable={false} style={[styles.form, sending && styles.held]}>
          <Choices
            label="Recipient"
            choices={RECIPIENTS}
            value={recipient}
            onChoose={(chosen) => addressBox.current?.commit() && setRecipient(chosen)}
          />
          <SavingBox
            key={recipient}
            ref={addressBox}
            label={recipient === 'client' ? 'Client’s e-mail' : 'Production e-mail'}
            placeholder="name@example.com"
            {...EMAIL_INPUT}
            value={addressOf({ client, settings }, recipient)}
            save={(typed) => dispatch(rememberAddress(client, recipient, typed))}
            onChange={() => setUnaddressed(undefined)}
          />
          {unaddressed === recipient && <FaultText>{NO_ADDRESS}</FaultText>}
          {quoteUnsaved && (
            <Banner
              text={`The quote of ${writeMoney(priced.total, priced.currency)} has to be saved before it is sent.`}
              action={{ label: 'Save quote', onPress: () => report(dispatch(saveQuote(project.id))) }}
            />
          )}
          {bytes > HEAVY_BYTES && (
            <Banner
              fault
              text={`Some mail servers refuse over ${writeBytes(HEAVY_BYTES)}. Leave something out, or share instead.`}
            />
          )}
          {drawn?.replaces && (
            <Banner
              text={`Drawing revision ${drawn.revision} replaces their revision ${drawn.replaces.revision}.`}
            />
          )}
          <EntryGroup
            caption={
              progress ??
              joined(' · ', 'Package', drawn && `revision ${drawn.revision}`, bytes > 0 && writeBytes(bytes))
            }
          >
            {offered.map((offer) => (
              <ItemEntry
                key={offer.item}
                offered={offer}
                packed={isTicked(offer.item) ? packed[formOf(offer.item, photoForm)] : undefined}
                ticked={isTicked(offer.item)}
                onTick={() => toggle(offer.item)}
                onPreview={() => setPreviewed(formOf(offer.item, photoForm))}
              />
            ))}
          </EntryGroup>
          {items.includes(photoForm) && (
            <Choices
              label="Form of the photo list"
              choices={PHOTO_FORMS}
              value={photoForm}
              onChoose={setPhotoForm}
            />
          )}
          {recipient === 'client' && (
            <Words as="detail">The client’s copy leaves out your notes for production.</Words>
          )}
          {!again && recipient === 'production' && <Doubts project={project} />}
        </View>
      </Page>
      {previewed && (
        <PreviewSheet
          {...{ project, sender, recipient, again }}
          item={previewed}
          onClose={() => setPreviewed(undefined)}
        />
      )}
      {sender.question}
    </>
  );
}

export function SendScreen({ route: { params }, navigation }: RouteProps<'Send'>): ReactNode {
  const leave = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  return (
    <WithProject projectId={params.projectId}>
      {(project, client) => (
        <SendPage
          project={project}
          client={client}
          first={params.recipient}
          again={params.again}
          onSent={leave}
        />
      )}
    </WithProject>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md }, held: { pointerEvents: 'none' } });
