import { createStore, del, get, keys, set } from 'idb-keyval';

import type { StorageDevices, KeyStore } from '@/lib/data/storage/devices';

const LOCK = 'stone-library';
const documents = createStore('stone-documents', 'items');

/** IndexedDB, since localStorage holds only 5 MB. */
export const storage: KeyStore = {
  getItem: async (key) => (await get<string>(key, documents)) ?? null,
  setItem: (key, value) => set(key, value, documents),
  removeItem: (key) => del(key, documents),
  getAllKeys: () => keys<string>(documents),
};

/** A tab holds the lock until it closes, so a second one waits and cannot overwrite its work. */
export const claimStorage: StorageDevices['claimStorage'] = (onWait) =>
  new Promise((claimed, failed) => {
    const hold = (): Promise<never> => new Promise(() => claimed());
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return hold();
        onWait();
        return navigator.locks.request(LOCK, hold);
      })
      .catch(failed);
  });
