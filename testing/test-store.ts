import type { Devices } from '@/lib/data/devices';
import { openLibrary } from '@/lib/data/storage/start';
import { createAppStore, type AppStore } from '@/lib/data/store';

import { fakeLaserDevices } from './fake-laser';
import { fakeSendingDevices } from './fake-sending';
import { fakeStorageDevices } from './fake-storage';
import { countingIds } from './ids';

/** The real store on devices that live in memory, ready for work. */
export async function startTestStore(devices: Partial<Devices> = {}): Promise<AppStore> {
  const store = createAppStore({
    ...fakeStorageDevices(),
    ...fakeSendingDevices(),
    ...fakeLaserDevices(),
    newId: countingIds(),
    now: () => new Date('2027-01-06T09:00:00Z'),
    ...devices,
  });
  await store.dispatch(openLibrary());
  return store;
}
