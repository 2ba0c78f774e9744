import { Directory, File, Paths } from 'expo-file-system';

import type { SendingDevices } from '@/lib/data/sending/devices';
import { CACHE, type FileStore } from '@/lib/data/storage/devices';

/** The app's own part of the cache, and those that the picker, the manipulator and printing fill. */
const SWEPT = [CACHE, 'ImagePicker', 'ImageManipulator', 'Print'];

/** Looked up on each use: iOS moves the folders when it updates the app. */
const rootOf = (path: string): Directory => (path.startsWith(CACHE) ? Paths.cache : Paths.document);
const fileAt = (path: string): File => new File(rootOf(path), path);

function sweep(folder: Directory, before: number): void {
  for (const entry of folder.list()) {
    if (entry instanceof Directory) {
      sweep(entry, before);
      if (entry.list().length === 0) entry.delete();
    } else if ((entry.lastModified ?? 0) < before) entry.delete();
  }
}

function emptyFileAt(path: string): File {
  const file = fileAt(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const writeInParts: SendingDevices['writeInParts'] = async (path, fill) => {
  const file = emptyFileAt(path);
  await fill((part) => file.write(part, { append: true }));
};

export const readBase64: SendingDevices['readBase64'] = async (path) => fileAt(path).base64();

export const files: FileStore = {
  write: async (path, bytes) => emptyFileAt(path).write(bytes),
  read: async (path) => fileAt(path).bytes(),
  size: async (path) => (fileAt(path).exists ? fileAt(path).size : undefined),
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(rootOf(path), path));
    if (exists) (isDirectory ? new Directory(rootOf(path), path) : fileAt(path)).delete();
  },
  locate: async (path) => fileAt(path).uri,
  async sweepCache(before) {
    for (const name of SWEPT) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) sweep(folder, before.getTime());
    }
  },
};
