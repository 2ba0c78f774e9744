import type { KeepingDevices } from '@/lib/data/keeping/devices';

import { encodePhoto } from './encode-photo';
import { files } from './files';
import { pickPhoto, recoverPhotos } from './pick-photo';
import { claimStorage, storage } from './storage';

export const keepingDevices: KeepingDevices = {
  storage,
  claimStorage,
  files,
  photos: { pick: pickPhoto, recover: recoverPhotos, encode: encodePhoto },
};
