import { createStore, get, promisifyRequest, set } from 'idb-keyval';

import { CACHE, type FileStore } from '@/lib/data/keeping/devices';

type StoredFile = { blob: Blob; writtenAt: number };

const TYPES: Record<string, string | undefined> = { jpg: 'image/jpeg', png: 'image/png', pdf: 'application/pdf' };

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

export const files: FileStore = {
  async write(path, bytes) {
    const type = TYPES[path.slice(path.lastIndexOf('.') + 1)] ?? 'application/octet-stream';
    const file: StoredFile = { blob: new Blob([bytes as BlobPart], { type }), writtenAt: Date.now() };
    await set(path, file, database);
    revoke(path);
  },
  read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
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
