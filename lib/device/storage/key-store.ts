import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageDevices, KeyStore } from '@/lib/data/storage/devices';

export const storage: KeyStore = AsyncStorage;

/** A phone runs one copy of the app. */
export const claimStorage: StorageDevices['claimStorage'] = () => Promise.resolve();
