import type { StorageDevices } from '@/lib/data/storage/devices';

import { encodePhoto } from '../photos/encode-photo';
import { files } from './files';
import { pickPhoto, recoverPhotos } from '../photos/pick-photo';
import { claimStorage, storage } from './key-store';

export const storageDevices: StorageDevices = {
  storage,
  claimStorage,
  files,
  photos: { pick: pickPhoto, recover: recoverPhotos, encode: encodePhoto },
};
