import type { FakeMeter } from './fake-meters';

type Link = {
  meter: FakeMeter;
  discovered?: boolean;
  enabled?: boolean;
  autoOff?: ReturnType<typeof setTimeout>;
  monitor?: { transaction: string; uuid: string; live: boolean; end: (error: Error) => void };
};

export type FakeBle = {
  /** Takes the place of ble-plx's native module, so that the library's own JavaScript runs. */
  native: object;
  world: {
    started: boolean;
    permitted: boolean;
    locationOn: boolean;
    scanning: boolean;
    inRange: FakeMeter[];
    /** How long a subscription takes to be in place. What a meter sends before that is lost. */
    subscribingMs: number;
  };
  setState: (state: string) => void;
  press: (meter: FakeMeter, frame: Uint8Array) => void;
  drop: (meter: FakeMeter) => void;
  connected: () => string[];
};

const CODE = { cancelled: 2, unauthorised: 101, off: 102, failed: 200, dropped: 201, notConnected: 205 };
const [NO_SERVICE, WRITE_FAILED, LOCATION_OFF] = [302, 401, 601];
const ENABLING = 'wFUCAQAa';
const CONNECTING_MS = 200;
const AUTO_OFF_MS = 5 * 60_000;

const failure = (errorCode: number): Error => new Error(JSON.stringify({ errorCode }));
const base64 = (bytes: Uint8Array): string => Buffer.from(bytes).toString('base64');

export function createFakeBle(platform: string, emit: (event: string, payload: unknown) => void): FakeBle {
  const android = platform === 'android';
  const world: FakeBle['world'] = {
    started: false,
    permitted: !android,
    locationOn: true,
    scanning: false,
    inRange: [],
    subscribingMs: 100,
  };
  const links = new Map<string, Link>();
  let state = 'PoweredOn';

  const linkTo = (id: string): Link => {
    const link = links.get(id);
    if (!link) throw failure(CODE.notConnected);
    return link;
  };
  const notify = ({ monitor }: Link, frame?: Uint8Array): void => {
    if (monitor?.live && frame) emit('ReadEvent', [null, { value: base64(frame) }, monitor.transaction]);
  };
  const end = (id: string): void => {
    links.get(id)?.monitor?.end(failure(CODE.dropped));
    clearTimeout(links.get(id)?.autoOff);
    links.delete(id);
    emit('DisconnectionEvent', [null, { id }]);
  };
  const ownerOf = (handle: string): Link => linkTo(handle.split('/')[0]);

  const native = {
    ReadEvent: 'ReadEvent',
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: () => {},
    removeListeners: () => {},
    createClient: () => {
      world.started = true;
    },
    state: async () => state,
    startDeviceScan: async (filter: string[] | null) => {
      const fault = !world.permitted ? CODE.unauthorised : !world.locationOn && LOCATION_OFF;
      if (fault) return emit('ScanEvent', [failure(fault).message, null]);
      world.scanning = true;
      for (const { id, name, service, advertisesService } of world.inRange) {
        const serviceUUIDs = advertisesService ? [service] : null;
        if (!filter || (advertisesService && filter.includes(service)))
          emit('ScanEvent', [null, { id, name, localName: null, rssi: -60, serviceUUIDs }]);
      }
    },
    stopDeviceScan: async () => {
      world.scanning = false;
    },
    isDeviceConnected: async (id: string) => links.has(id),
    connectToDevice: async (id: string) => {
      if (!world.permitted) throw failure(CODE.unauthorised);
      await new Promise((resolve) => setTimeout(resolve, CONNECTING_MS));
      const meter = world.inRange.find((near) => near.id === id);
      if (state !== 'PoweredOn' || !meter) {
        if (android) end(id);
        throw failure(meter ? CODE.off : CODE.failed);
      }
      links.set(id, { meter });
      return { id };
    },
    cancelDeviceConnection: async (id: string) => {
      end(linkTo(id).meter.id);
      return { id };
    },
    discoverAllServicesAndCharacteristicsForDevice: async (id: string) => {
      linkTo(id).discovered = true;
      return { id };
    },
    servicesForDevice: async (id: string) => {
      const { meter, discovered } = linkTo(id);
      if (!discovered) throw failure(NO_SERVICE);
      return [{ uuid: meter.service, deviceID: id }];
    },
    characteristicsForDevice: async (id: string, serviceUUID: string) => {
      const { characteristics, takes } = linkTo(id).meter;
      const abilities = { isReadable: !takes, isWritableWithResponse: takes === 'with response' };
      return characteristics.map((uuid) => ({ id: `${id}/${uuid}`, uuid, serviceUUID, ...abilities }));
    },
    monitorCharacteristicForDevice: (id: string, service: string, uuid: string, transaction: string) =>
      new Promise((_, reject) => {
        const link = linkTo(id);
        if (service !== link.meter.service) throw failure(NO_SERVICE);
        const monitor = { transaction, uuid, live: false, end: reject };
        link.monitor = monitor;
        setTimeout(() => {
          monitor.live = uuid === link.meter.characteristics[0];
          notify(link, link.meter.onSubscribing);
        }, world.subscribingMs);
      }),
    cancelTransaction: async (transaction: string) => {
      for (const link of links.values()) {
        if (link.monitor?.transaction !== transaction) continue;
        if (android) link.monitor.end(failure(CODE.cancelled));
        link.monitor = undefined;
      }
    },
    writeCharacteristic: async (handle: string, value: string, withResponse: boolean) => {
      const link = ownerOf(handle);
      if (link.meter.takes !== (withResponse ? 'with response' : 'without response'))
        throw failure(WRITE_FAILED);
      link.enabled ||= value === ENABLING && link.meter.reply !== undefined;
      clearTimeout(link.autoOff);
      link.autoOff = setTimeout(() => end(link.meter.id), AUTO_OFF_MS).unref();
      if (link.enabled) notify(link, link.meter.reply);
      return {};
    },
    readCharacteristic: async (handle: string) => ({
      value: base64(Uint8Array.of(ownerOf(handle).meter.unitCode ?? 0, 0)),
    }),
  };

  return {
    native,
    world,
    setState: (next) => {
      state = next;
      emit('StateChangeEvent', next);
      if (next !== 'PoweredOn') [...links.keys()].forEach(end);
    },
    press: ({ id }, frame) => {
      const link = links.get(id);
      if (link && (link.enabled || !link.meter.takes)) notify(link, frame);
    },
    drop: ({ id }) => end(id),
    connected: () => [...links.keys()],
  };
}
