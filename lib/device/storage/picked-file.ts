import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { CACHE, type StorageDevices } from '@/lib/data/storage/devices';

/** Reads from a copy: what Android hands over may be a stream from a cloud drive, which cannot be read by offset. */
export const openPickedFile: StorageDevices['openPickedFile'] = async (uri) => {
  const folder = new Directory(Paths.cache, CACHE, randomUUID());
  folder.create({ intermediates: true });
  const copy = new File(folder, 'picked');
  try {
    await new File(uri).copy(copy);
  } catch (error) {
    folder.delete();
    throw error;
  }
  const handle = copy.open(FileMode.ReadOnly);
  return {
    size: copy.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      if (folder.exists) folder.delete();
    },
  };
};
