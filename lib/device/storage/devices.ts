import { getDocumentAsync } from 'expo-document-picker';

import type { StorageDevices } from '@/lib/data/storage/devices';

import { files } from './files';
import { claimStorage, storage } from './key-store';
import { openPickedFile } from './picked-file';
import { encodePhoto } from '../photos/encode-photo';
import { pickPhoto, recoverPhotos } from '../photos/pick-photo';

export const storageDevices: StorageDevices = {
  storage,
  claimStorage,
  files,
  openPickedFile,
  async pickFile() {
    // Any type, since chat and mail apps label a ZIP in many ways. The picker's own copy would be made on Android's
    // main thread, and the browser's base64 would hold the whole file.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false, base64: false });
    return assets?.map(({ uri, name }) => ({ uri, name })).at(0);
  },
  photos: { pick: pickPhoto, recover: recoverPhotos, encode: encodePhoto },
};
