import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeepingDevices, KeyStore } from '@/lib/data/keeping/devices';

export const storage: KeyStore = AsyncStorage;

/** A phone runs one copy of the app. */
export const claimStorage: KeepingDevices['claimStorage'] = () => Promise.resolve();
