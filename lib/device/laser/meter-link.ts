import { toByteArray } from 'base64-js';
import type { BleManager, Subscription } from 'react-native-ble-plx';

import type { LaserReading, LinkWatcher } from '@/lib/data/laser/devices';
import { decodeReading } from '@/lib/laser/decode';
import { profileAmong, sameUuid } from '@/lib/laser/profiles';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';

import { boschProtocol, leicaProtocol } from './protocols';

/** One attempt at one meter. Once closed it is never opened again. */
export type MeterLink = { open: (manager: BleManager) => Promise<Outcome<unknown>>; close: () => void };

type LinkEvents = LinkWatcher & { onReading: (reading: LaserReading) => void };

/** A first connection to a GLM 50 C has taken 64 s. */
const CONNECT_TIMEOUT_MS = 90_000;

const UNREACHABLE = refuse('The meter cannot be reached. Switch it on, and close its maker’s app.');
const UNSUPPORTED = refuse('This is not a supported meter.');
const SILENT = refuse('The meter does not answer. Switch it off and on again.');

export function createMeterLink(deviceId: string, events: LinkEvents): MeterLink {
  const subscriptions: Subscription[] = [];
  let bluetooth: BleManager | undefined;
  let [ready, closed] = [false, false];

  const release = (): void => {
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
    // Rejects when the link is already gone, which is all that was wanted.
    bluetooth?.cancelDeviceConnection(deviceId).catch(() => {});
  };
  const close = (): void => {
    if (closed) return;
    closed = true;
    release();
  };
  // One loss is told twice, by the monitor and by the device, and again when the monitor is removed.
  const lose = (): void => {
    if (closed) return;
    close();
    if (ready) events.onDrop();
  };

  const prepare = async (manager: BleManager): Promise<Outcome<unknown>> => {
    const device = await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
    if (closed) {
      release();
      return UNREACHABLE;
    }
    subscriptions.push(device.onDisconnected(lose));
    await device.discoverAllServicesAndCharacteristics();
    const services = await device.services();
    const offered = (
      await Promise.all(services.map(({ uuid }) => device.characteristicsForService(uuid)))
    ).flat();
    const profile = profileAmong(offered.map(({ uuid }) => uuid));
    const carrier = profile && offered.find(({ uuid }) => sameUuid(uuid, profile.characteristic));
    if (closed) return UNREACHABLE;
    if (!carrier) return UNSUPPORTED;

    const protocol = profile.format === 'bosch' ? boschProtocol(carrier) : leicaProtocol(profile, offered);
    const receive = (frame: Uint8Array): void => {
      const distanceMm = protocol.admit(frame) ? decodeReading(carrier.uuid, frame) : null;
      if (distanceMm === null) return;
      events.onReading({ deviceId, distanceMm, receivedAt: new Date().toISOString(), stale: !ready });
      void protocol.caution(frame).then((caution) => !closed && events.onCaution(caution));
    };
    subscriptions.push(
      device.monitorCharacteristicForService(carrier.serviceUUID, carrier.uuid, (error, update) => {
        if (error) lose();
        else if (update?.value && !closed) receive(toByteArray(update.value));
      }),
    );
    const answered = await protocol.handshake(() => closed);
    if (closed) return UNREACHABLE;
    if (protocol.keepAwake) subscriptions.push(protocol.keepAwake());
    return answered ? accept(profile) : SILENT;
  };

  return {
    open: async (manager) => {
      if (closed) return UNREACHABLE;
      bluetooth = manager;
      const outcome = await prepare(manager).catch(() => UNREACHABLE);
      ready = outcome.ok;
      if (!ready) close();
      return outcome;
    },
    close,
  };
}
