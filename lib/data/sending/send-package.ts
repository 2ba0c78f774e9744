import { packageName } from '@/lib/documents/file-names';
import type { Parties } from '@/lib/documents/letterhead';
import { mailText } from '@/lib/documents/mail-text';
import { layoutTroubles } from '@/lib/documents/slab';
import { blockage } from '@/lib/parts/cut-list';
import type { Recipient } from '@/lib/model/delivery';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import { needsSaving } from '@/lib/quote/issue';
import type { PricedQuote } from '@/lib/quote/price-quote';
import { readEmail } from '@/lib/units/text';

import { saveClient } from '../library/clients';
import type { Devices } from '../devices';
import { flushSaves } from '../storage/library';
import { saveQuote } from '../quote/quoting';
import { settingsChanged } from '../settings';
import type { Thunk } from '../store';
import { recordDelivery } from './deliveries';
import { HEAVY_BYTES, needsDrawing, type Item } from './items';
import { attempt, openShareSheet } from './outbox';
import { bytesOf, CLOSED, packAll, partiesOf, type Packed, type Packer } from './packer';
import { zipUp } from './zip';

export type Order = { recipient: Recipient; items: readonly Item[]; route: 'mail' | 'share' };

/** What only the user can decide on the way. No is always safe. */
export type SendQuestions = {
  /** Asked when the quote is unsaved or has unpriced lines. Yes saves it. */
  sendQuote: (priced: PricedQuote, unsaved: boolean) => Promise<boolean>;
  /** Asked when stones overlap or leave their slab. */
  sendLayout: (troubles: string) => Promise<boolean>;
  sendHeavy: (bytes: number) => Promise<boolean>;
  wasSent: (address: string, route: Order['route']) => Promise<boolean>;
};

export const NO_ADDRESS = 'Enter the address to send to.';

export const addressOf = (
  { client, settings }: Pick<Parties, 'client' | 'settings'>,
  recipient: Recipient,
): string => (recipient === 'client' ? (client.email ?? '') : settings.productionEmail);

/** An address entered for sending is kept: production's in Settings, a client's with the client. */
export const rememberAddress =
  (client: Parties['client'], recipient: Recipient, typed: string): Thunk<Outcome<unknown>> =>
  (dispatch) =>
    andThen<string, unknown>(readEmail(typed), (email) =>
      recipient === 'client'
        ? dispatch(saveClient({ ...client, email }, client.id))
        : accept(dispatch(settingsChanged({ productionEmail: email }))),
    );

/** The system may empty the cache at any time, and Android would mail an attachment that is gone. */
async function packPresent(
  { files }: Devices,
  packer: Packer,
  { items, recipient }: Omit<Order, 'route'>,
): Promise<Packed> {
  const packed = await packAll(packer, items, recipient);
  try {
    for (const { uri } of packed.ok ? packed.value : []) await files.read(uri);
    return packed;
  } catch {
    packer.forget();
    return packAll(packer, items, recipient);
  }
}

const send =
  (
    packer: Packer,
    { recipient, items, route }: Order,
    ask: SendQuestions,
  ): Thunk<Promise<Outcome<boolean>>> =>
  async (dispatch, getState, devices) => {
    const before = partiesOf(getState(), packer.projectId);
    if (!before) return refuse(CLOSED);
    if (items.length === 0) return refuse('Tick at least one thing to send.');
    const blocked = items.some(needsDrawing) && blockage(before.project);
    if (blocked) return refuse(blocked);
    const address = addressOf(before, recipient);
    if (route === 'mail' && !address) return refuse(NO_ADDRESS);
    const troubles = items.some((item) => item.startsWith('slab')) && layoutTroubles(before.project);
    if (troubles && !(await ask.sendLayout(troubles))) return accept(false);

    if (items.includes('quote')) {
      const unsaved = needsSaving(before.project, before.priced, devices.now());
      if ((unsaved || before.priced.unpriced.length > 0) && !(await ask.sendQuote(before.priced, unsaved)))
        return accept(false);
      const saved = unsaved && dispatch(saveQuote(packer.projectId));
      if (saved && !saved.ok) return saved;
    }

    const parties = partiesOf(getState(), packer.projectId) ?? before;
    const { id, drawingRevision } = parties.project;
    const packed = await packPresent(devices, packer, { items, recipient });
    if (!packed.ok) return packed;
    const files = packed.value;
    if (getState().projects[id]?.drawingRevision !== drawingRevision)
      return refuse('The drawing changed while the package was being made. Send it again.');
    if (bytesOf(files) > HEAVY_BYTES && route === 'mail' && !(await ask.sendHeavy(bytesOf(files))))
      return accept(false);

    const quote = items.includes('quote') ? parties.project.quote : undefined;
    const fileNames = files.map(({ name }) => name);
    const text = mailText(parties, {
      recipient,
      fileNames,
      quote,
      loosePhotos: items.includes('photo-images'),
    });
    // Android may shut the app down while another is in front.
    await dispatch(flushSaves());

    const mailed = await attempt('The mail app failed. Try “Share instead”.', async () => {
      if (route === 'share') return 'no-mail-app';
      const attachments = await Promise.all(files.map(({ uri }) => devices.files.locate(uri)));
      return devices.composeMail({ to: address, ...text, attachments });
    });
    if (!mailed.ok) return mailed;
    if (mailed.value === 'no-mail-app') {
      const shared = await attempt('The package could not be shared.', async () =>
        openShareSheet(
          devices,
          // The share sheet takes one file and no message.
          files.length === 1
            ? files[0]
            : await zipUp(devices, packageName(parties, 'zip', 'Package'), files, text),
        ),
      );
      if (!shared.ok) return shared;
    }
    if (mailed.value === 'not-sent') return accept(false);
    if (
      mailed.value !== 'sent' &&
      !(await ask.wasSent(address, mailed.value === 'unknown' ? 'mail' : 'share'))
    )
      return accept(false);

    const drawn = items.some((item) => needsDrawing(item) && item !== 'quote');
    const recorded = await dispatch(
      recordDelivery(id, { recipient, address, files, ...(drawn && { drawingRevision }) }, quote),
    );
    return andThen(recorded, () => accept(true));
  };

const underWay = new WeakSet<Packer>();

/** Resolves to whether the package went. A second call while one is under way, as from a double tap, does nothing. */
export const sendPackage =
  (packer: Packer, order: Order, ask: SendQuestions): Thunk<Promise<Outcome<boolean>>> =>
  async (dispatch) => {
    if (underWay.has(packer)) return accept(false);
    underWay.add(packer);
    try {
      return await dispatch(send(packer, order, ask));
    } finally {
      underWay.delete(packer);
    }
  };
