import { fromByteArray, toByteArray } from 'base64-js';
import type { Characteristic, Subscription } from 'react-native-ble-plx';

import { ENABLING_COMMAND, isEnabledReply, isFromRearEdge, isMeasurement } from '@/lib/laser/bosch';
import { LEICA_UNIT_CHARACTERISTIC, sameUuid, type MeterProfile } from '@/lib/laser/profiles';

/** What one maker's meters need beyond having their frames decoded. */
type Protocol = {
  /** Runs after subscribing, and says whether the meter is ready. A reading before that is stale. */
  handshake: (closed: () => boolean) => Promise<boolean>;
  /** Sees every frame, and says whether it is worth decoding. */
  admit: (frame: Uint8Array) => boolean;
  caution: (reading: Uint8Array) => Promise<string | undefined>;
  /** Keeps a ready meter from switching itself off, until removed. */
  keepAwake?: () => Subscription;
};

const ENABLING_PAUSE_MS = 500;
const ENABLING_TRIES = 10;
/** A GLM switches off after five idle minutes, even while connected. */
const KEEP_AWAKE_MS = 4 * 60_000;
const STALE_WITHIN_MS = 1000;
const LAST_METRIC_UNIT = 3;

const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

export function boschProtocol(carrier: Characteristic): Protocol {
  const command = fromByteArray(ENABLING_COMMAND);
  const enable = (): Promise<unknown> =>
    carrier.isWritableWithResponse
      ? carrier.writeWithResponse(command)
      : carrier.writeWithoutResponse(command);
  let answered = false;
  let previous: string | undefined;
  return {
    // Nothing says when the subscription is in place, so the command is repeated until its reply is heard.
    handshake: async (closed) => {
      await pause(ENABLING_PAUSE_MS);
      for (let tries = 0; tries < ENABLING_TRIES && !answered && !closed(); tries++) {
        await enable();
        await pause(ENABLING_PAUSE_MS);
      }
      return answered;
    },
    admit: (frame) => {
      answered ||= isEnabledReply(frame) || isMeasurement(frame);
      if (!isMeasurement(frame) || frame.join() === previous) return false;
      previous = frame.join();
      return true;
    },
    caution: async (reading) =>
      isFromRearEdge(reading) ? undefined : 'The meter is not measuring from its rear edge.',
    keepAwake: () => {
      // A write fails when the link is lost, which the link hears of by itself.
      const timer = setInterval(() => enable().catch(() => {}), KEEP_AWAKE_MS);
      return { remove: () => clearInterval(timer) };
    },
  };
}

export function leicaProtocol(profile: MeterProfile, offered: Characteristic[]): Protocol {
  // Newer models number their units differently.
  const unit =
    profile.format === 'leica-0101'
      ? offered.find(({ uuid, isReadable }) => isReadable && sameUuid(uuid, LEICA_UNIT_CHARACTERISTIC))
      : undefined;
  return {
    // A DISTO may resend its previous measurement on being subscribed to.
    handshake: () => pause(STALE_WITHIN_MS).then(() => true),
    admit: () => true,
    caution: async () => {
      // The reading has been given already, and a unit that cannot be read is no reason to doubt it.
      const code = await unit?.read().catch(() => undefined);
      const [low = 0, high = 0] = toByteArray(code?.value ?? '');
      return low + 256 * high > LAST_METRIC_UNIT
        ? 'The meter may not be showing a length in metres. Compare its display.'
        : undefined;
    },
  };
}
