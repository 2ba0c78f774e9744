import { strToU8 } from 'fflate';

import { drawingName, packageName } from '@/lib/documents/file-names';
import { mailText, type MailText } from '@/lib/documents/mail-text';
import { laidOutSlabs } from '@/lib/documents/slab';
import type { Client } from '@/lib/model/client';
import type { HistoryEntry, PackedFile, Recipient } from '@/lib/model/history';
import { accept, andThen, type Outcome } from '@/lib/model/outcome';
import type { SlabPhoto } from '@/lib/model/slab';
import { quoteName } from '@/lib/quote/price-quote';
import { readEmail } from '@/lib/units/text';

import type { Devices } from '../devices';
import { saveClient } from '../library/clients';
import { acceptDoubts } from '../project/doubts';
import { saveQuote } from '../quote/quoting';
import { settingsChanged } from '../settings';
import { projectFolder } from '../storage/records';
import { writeZip } from '../storage/zip-writer';
import type { Thunk } from '../store';
import { concernsOf, type Concern } from './concerns';
import { attempt, attemptOnce, openShareSheet, outboxPath, required } from './outbox';
import { bytesOf, type Packer } from './packer';
import { addressOf, fixRevisions, alignQuoteRevision, settleEntry } from './revisions';
import { readSource, replacedEntry, type Selection, type Source } from './source';

/** An export is shared like a package, but marks nothing as sent. `slab` narrows it to one slab's file. */
export type Order = Selection & { route: 'mail' | 'share' | 'export'; slab?: SlabPhoto };

/** What only the user can decide on the way. No is always safe. */
export type SendQuestions = {
  /** Yes saves an unsaved quote, and accepts the doubts. */
  goAhead: (concerns: Concern[]) => Promise<boolean>;
  wasSent: (address: string, route: Order['route']) => Promise<boolean>;
};

export const NO_ADDRESS = 'Enter the address to send to.';

/** An address entered for sending is kept: production's in Settings, a client's with the client. */
export const rememberAddress =
  (client: Client, recipient: Recipient, typed: string): Thunk<Outcome<unknown>> =>
  (dispatch) =>
    andThen<string, unknown>(readEmail(typed), (email) =>
      recipient === 'client'
        ? dispatch(saveClient({ ...client, email }, client.id))
        : accept(dispatch(settingsChanged({ productionEmail: email }))),
    );

function messageFor(source: Source, files: readonly PackedFile[]): MailText {
  const { recipient, items, drawing } = source;
  const quote = source.quote?.project.quote;
  return mailText(drawing ?? source.quote ?? source, {
    recipient,
    fileNames: files.map(({ name }) => name),
    edition: drawing?.edition,
    earlierDrawing: drawing && replacedEntry(source, 'drawing', drawing.edition.revision ?? 0),
    quote,
    earlierQuote: quote && replacedEntry(source, 'quote', quote.revision),
    loosePhotos: items.includes('photo-images'),
  });
}

/** The share sheet takes one file and no message, so several go as a ZIP that holds the message too. */
async function share(devices: Devices, source: Source, files: readonly PackedFile[]): Promise<void> {
  if (files.length === 1) return openShareSheet(devices, files[0]);
  const { subject, body } = messageFor(source, files);
  const what = source.recipient === 'client' ? 'Client package' : 'Package';
  const quote = source.quote?.project.quote;
  const ending = quote && `Quote ${quoteName(quote)}`;
  const name = source.drawing
    ? drawingName(source.drawing, 'zip', what, ending)
    : packageName(source, 'zip', what, ending);
  const uri = outboxPath(devices, projectFolder(source.projectId), name);
  const bytes = await writeZip(devices, uri, async (add) => {
    await add('Message.txt', strToU8(`${subject}\n\n${body}\n`.replace(/\n/g, '\r\n')));
    for (const file of files) await add(file.name, await devices.files.read(file.uri));
  });
  await openShareSheet(devices, { name, uri, bytes });
}

/** Gives the files to the mail app or the share sheet, and finds out what became of them. */
async function handOver(
  devices: Devices,
  source: Source,
  files: readonly PackedFile[],
  route: Order['route'],
  ask: SendQuestions,
): Promise<HistoryEntry['event']> {
  const to = addressOf(source, source.recipient);
  if (route === 'mail') {
    const mailed = required(
      await attempt('The mail app failed. Try “Share instead”.', async () => {
        const attachments = await Promise.all(files.map(({ uri }) => devices.files.locate(uri)));
        return devices.composeMail({ to, ...messageFor(source, files), attachments });
      }),
    );
    if (mailed === 'unknown') return (await ask.wasSent(to, 'mail')) ? 'sent' : 'cancelled';
    if (mailed !== 'no-mail-app') return mailed === 'sent' ? 'sent' : 'cancelled';
  }
  required(await attempt('The package could not be shared.', () => share(devices, source, files)));
  if (route === 'export') return 'exported';
  return (await ask.wasSent(to, 'share')) ? 'sent' : 'cancelled';
}

/** Puts the one question, and does what a yes means. */
const clearConcerns =
  (pack: Packer, order: Order, ask: SendQuestions, heard: Concern[] = []): Thunk<Promise<boolean>> =>
  async (dispatch) => {
    const { projectId, recipient, route } = order;
    const draft = required(await dispatch(readSource(order)));
    if (route === 'mail' && !addressOf(draft, recipient)) throw new Error(NO_ADDRESS);
    const concerns = await dispatch(
      concernsOf(draft, route === 'mail' ? bytesOf(required(await pack(draft))) : 0),
    );
    // A doubt can be mended from the question itself, which may change the quote. So the answer is checked afresh.
    if (
      concerns.some(
        ({ kind, text }) =>
          !heard.some((old) => old.kind === kind && (kind === 'doubt' || old.text === text)),
      )
    )
      return (await ask.goAhead(concerns)) && dispatch(clearConcerns(pack, order, ask, concerns));

    const has = (kind: Concern['kind']): boolean => concerns.some((concern) => concern.kind === kind);
    if (has('doubt') && !has('outdated')) dispatch(acceptDoubts(projectId));
    if (has('unsaved')) required(dispatch(saveQuote(projectId)));
    required(dispatch(alignQuoteRevision(draft)));
    return true;
  };

/** Resolves to whether the package was sent. */
export const sendPackage =
  (pack: Packer, order: Order, ask: SendQuestions): Thunk<Promise<Outcome<boolean>>> =>
  (dispatch, _, devices) =>
    attemptOnce(pack, '', async () => {
      const { projectId, route, slab } = order;
      if (order.items.length === 0) throw new Error('Tick at least one thing to send.');
      if (!(await dispatch(clearConcerns(pack, order, ask)))) return false;

      const source = required(await dispatch(readSource(order)));
      const packed = required(await pack(source));
      const files = slab
        ? [packed[laidOutSlabs(source.project).findIndex(({ id }) => id === slab.id)]]
        : packed;
      const entry = required(
        await dispatch(fixRevisions(source, route === 'export' ? 'exported' : 'unconfirmed', packed)),
      );
      const result = await attempt('', () => handOver(devices, source, files, route, ask));
      await dispatch(settleEntry(projectId, { ...entry, event: result.ok ? result.value : 'cancelled' }));
      return required(result) === 'sent';
    });
