import { createStore, get, promisifyRequest, set } from 'idb-keyval';

import type { SendingDevices } from '@/lib/data/sending/devices';
import { CACHE, type FileStore } from '@/lib/data/storage/devices';
import { mimeTypeOf } from '@/lib/documents/file-names';

type StoredFile = { blob: Blob; writtenAt: number };

const database = createStore('stone-files', 'items');
const addresses = new Map<string, string>();

const within = (folder: string): IDBKeyRange => IDBKeyRange.bound(folder, `${folder}\uffff`);

async function blobAt(path: string): Promise<Blob> {
  const file = await get<StoredFile>(path, database);
  if (!file) throw new Error(`${path} does not exist.`);
  return file.blob;
}

function revoke(path: string): void {
  for (const [located, address] of addresses) {
    if (located !== path && !located.startsWith(`${path}/`)) continue;
    URL.revokeObjectURL(address);
    addresses.delete(located);
  }
}

async function store(path: string, parts: BlobPart[]): Promise<void> {
  const file: StoredFile = { blob: new Blob(parts, { type: mimeTypeOf(path) }), writtenAt: Date.now() };
  await set(path, file, database);
  revoke(path);
}

/** A blob's bytes are the browser's to keep, outside the page's memory and on disk if need be. */
export const writeInParts: SendingDevices['writeInParts'] = async (path, fill) => {
  const parts: Blob[] = [];
  await fill((part) => parts.push(new Blob([part as BlobPart])));
  await store(path, parts);
};

export const readBase64: SendingDevices['readBase64'] = async (path) => {
  const reader = new FileReader();
  reader.readAsDataURL(await blobAt(path));
  await new Promise((onload, onerror) => Object.assign(reader, { onload, onerror }));
  return (reader.result as string).replace(/^[^,]*,/, '');
};

export const files: FileStore = {
  write: (path, bytes) => store(path, [bytes as BlobPart]),
  read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
  size: async (path) => (await get<StoredFile>(path, database))?.blob.size,
  async remove(path) {
    await database('readwrite', (items) => {
      items.delete(path);
      items.delete(within(`${path}/`));
      return promisifyRequest(items.transaction);
    });
    revoke(path);
  },
  async locate(path) {
    const blob = await blobAt(path);
    const address = addresses.get(path) ?? URL.createObjectURL(blob);
    addresses.set(path, address);
    return address;
  },
  sweepCache: (before) =>
    database('readwrite', (items) => {
      const request = items.openCursor(within(CACHE));
      request.onsuccess = () => {
        const cursor = request.result;
        if (cursor && (cursor.value as StoredFile).writtenAt < before.getTime()) cursor.delete();
        cursor?.continue();
      };
      return promisifyRequest(items.transaction);
    }),
};
