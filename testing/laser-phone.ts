import type * as ReactNative from 'react-native';

import type { Meter } from '@/lib/data/laser/devices';
import { holdLink, scanForMeters, watchReadings } from '@/lib/data/laser/link';
import type { AppStore } from '@/lib/data/store';
import type * as PhoneLaser from '@/lib/device/laser';

import { createFakeBle, type FakeBle } from './fake-ble';
import type { FakeMeter } from './fake-meters';
import { startTestStore } from './test-store';

type Options = { androidVersion?: number; allows?: boolean; development?: boolean };

type LaserPhone = {
  ble: FakeBle;
  store: AppStore;
  /** What a length field would have been given. */
  filled: number[];
  /** Each of Android's permission requests. */
  requests: string[][];
  openedSettings: string[];
  returnToApp: () => void;
  hold: (meter: Pick<FakeMeter, 'id'>) => Promise<() => void>;
  scan: () => Promise<{ meters: Meter[]; faults: string[]; stop: () => void }>;
};

export const pass = (ms: number): Promise<void> => jest.advanceTimersByTimeAsync(ms);

/** A freshly started phone: the real store, adapter and ble-plx over a fake native module. Timers become fake. */
export async function startLaserPhone(
  inRange: FakeMeter[],
  { androidVersion = 34, allows = true, development = false }: Options = {},
): Promise<LaserPhone> {
  jest.useRealTimers();
  jest.resetModules();
  const { AppState, DeviceEventEmitter, Linking, NativeModules, PermissionsAndroid, Platform } =
    jest.requireActual<typeof ReactNative>('react-native');
  const ble = createFakeBle(Platform.OS, (event, payload) => DeviceEventEmitter.emit(event, payload));
  ble.world.inRange = inRange;
  NativeModules.BlePlx = ble.native;

  const requests: string[][] = [];
  const openedSettings: string[] = [];
  let onAppState: (status: 'active') => void = () => {};
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(androidVersion);
  Object.assign(PermissionsAndroid, {
    check: async () => ble.world.permitted,
    requestMultiple: async (permissions: string[]) => {
      requests.push(permissions);
      await new Promise((resolve) => setTimeout(resolve, 100));
      ble.world.permitted = allows;
    },
  });
  Object.assign(AppState, {
    addEventListener: (_: string, listener: typeof onAppState) => (onAppState = listener),
  });
  Object.assign(Linking, {
    openSettings: async () => openedSettings.push('app'),
    sendIntent: async (action: string) => openedSettings.push(action),
  });

  Object.assign(globalThis, { __DEV__: development });
  const { laserDevices } = jest.requireActual<typeof PhoneLaser>('@/lib/device/laser');
  const store = await startTestStore({ simulator: undefined, ...laserDevices });
  jest.useFakeTimers();
  const filled: number[] = [];
  store.dispatch(watchReadings((mm) => filled.push(mm)));

  return {
    ble,
    store,
    filled,
    requests,
    openedSettings,
    returnToApp: () => onAppState('active'),
    hold: async ({ id }) => {
      const stop = store.dispatch(holdLink(id));
      await pass(2000);
      return stop;
    },
    scan: async () => {
      const meters: Meter[] = [];
      const faults: string[] = [];
      const stop = store.dispatch(
        scanForMeters(
          (meter) => meters.push(meter),
          (fault) => faults.push(fault),
        ),
      );
      await pass(200);
      return { meters, faults, stop };
    },
  };
}
