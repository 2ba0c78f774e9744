import { AppState, Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

import type { LaserService, Radio } from '@/lib/data/laser/devices';

import { createListeners } from './listeners';

type BluetoothRadio = Pick<LaserService, 'onRadio' | 'openSettings'> & {
  /** Asks for Android's permissions if need be. Nothing if they are refused. */
  permittedManager: () => Promise<BleManager | undefined>;
};

const RADIO: Record<State, Radio> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'absent',
  [State.Unauthorized]: 'refused',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

const ANDROID_12 = 31;

function neededPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
}

async function holdsPermissions(): Promise<boolean> {
  const held = await Promise.all(neededPermissions().map((needed) => PermissionsAndroid.check(needed)));
  return held.every(Boolean);
}

/** The phone's Bluetooth state, with Android's permissions folded in: its state never says that they were refused. */
export function createBluetoothRadio(): BluetoothRadio {
  const changes = createListeners<Radio>();
  let manager: BleManager | undefined;
  let state = State.Unknown;
  let refused = false;
  let asking: Promise<unknown> | undefined;

  const radio = (): Radio => (refused ? 'refused' : RADIO[state]);
  const checkPermissions = async (): Promise<void> => {
    refused = !(await holdsPermissions());
    changes.tell(radio());
  };
  // Put off until it is needed, since iOS asks for permission when the manager is made.
  const start = (): BleManager => {
    if (manager) return manager;
    manager = new BleManager();
    manager.onStateChange((next) => {
      state = next;
      changes.tell(radio());
    }, true);
    AppState.addEventListener('change', (status) => {
      if (status === 'active' && refused) void checkPermissions();
    });
    return manager;
  };

  return {
    onRadio: (listener) => {
      start();
      listener(radio());
      return changes.add(listener);
    },
    openSettings: () => {
      if (Platform.OS === 'android' && !refused)
        void Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS');
      else void Linking.openSettings();
    },
    permittedManager: async () => {
      if (!(await holdsPermissions())) {
        // Android shows one request at a time, and a scan and a connection may start together.
        await (asking ??= PermissionsAndroid.requestMultiple(neededPermissions()));
        asking = undefined;
        await checkPermissions();
      }
      return refused ? undefined : start();
    },
  };
}
