import type {
  FileStore,
  Jpeg,
  StorageDevices,
  KeyStore,
  PhotoDevice,
  PhotoSource,
  PickedPhoto,
} from '@/lib/data/storage/devices';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';

const IOS_INLINE_LENGTH = 1024;
const ANDROID_READABLE_BYTES = 2 ** 20;

/** What storage and files have in common: they can fill up, and the app can be killed between any two writes. */
export class FakeDisk {
  full = false;
  /** Once this many more writes and removals have landed, no other does. */
  writesLeft = Infinity;
  writes = 0;

  land(grows: boolean): void {
    if (this.writesLeft <= 0) throw new Error('The app was killed.');
    if (grows && this.full) throw new Error('database or disk is full');
    this.writesLeft--;
    this.writes++;
  }
}

/** AsyncStorage with the faults of both platforms. */
export class FakeStorage implements KeyStore {
  readonly items = new Map<string, string>();
  /** The next read of each of these keys fails. As on iOS, later ones then answer null until `restart`. */
  readonly failing = new Set<string>();
  readonly reads: string[] = [];
  readonly written: { key: string; bytes: number }[] = [];
  private readonly forgotten = new Set<string>();

  constructor(private readonly disk = new FakeDisk()) {}

  restart(): void {
    this.forgotten.clear();
  }

  async getItem(key: string): Promise<string | null> {
    this.reads.push(key);
    if (this.failing.delete(key)) {
      this.forgotten.add(key);
      throw new Error('Failed to read storage file.');
    }
    const value = this.forgotten.has(key) ? undefined : this.items.get(key);
    if (value && Buffer.byteLength(value) > ANDROID_READABLE_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return value ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    // iOS deletes a long value's file before it saves a short one in its place.
    if (value.length <= IOS_INLINE_LENGTH && (this.items.get(key)?.length ?? 0) > IOS_INLINE_LENGTH)
      await this.removeItem(key);
    this.disk.land(true);
    this.items.set(key, value);
    this.written.push({ key, bytes: Buffer.byteLength(value) });
  }

  async removeItem(key: string): Promise<void> {
    this.disk.land(false);
    this.items.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    this.reads.push('every key');
    return [...this.items.keys()];
  }
}

export class FakeFiles implements FileStore {
  readonly items = new Map<string, Uint8Array>();
  readonly sweeps: Date[] = [];
  root = 'file:///documents/';

  constructor(private readonly disk = new FakeDisk()) {}

  async write(path: string, bytes: Uint8Array): Promise<void> {
    this.disk.land(true);
    this.items.set(path, bytes);
  }

  async read(path: string): Promise<Uint8Array> {
    const bytes = this.items.get(path);
    if (!bytes) throw new Error(`${path} does not exist.`);
    return bytes;
  }

  async size(path: string): Promise<number | undefined> {
    return this.items.get(path)?.length;
  }

  async remove(path: string): Promise<void> {
    this.disk.land(false);
    for (const key of this.items.keys())
      if (key === path || key.startsWith(`${path}/`)) this.items.delete(key);
  }

  async locate(path: string): Promise<string> {
    return this.root + path;
  }

  async sweepCache(before: Date): Promise<void> {
    this.sweeps.push(before);
  }
}

/** A camera and a photo library whose pictures are all 4032 × 3024. The JPEG's bytes name its source. */
export class FakePhotos implements PhotoDevice {
  /** What the user picks next; empty to cancel. */
  offered: PickedPhoto[] = [{ uri: 'file:///cache/picked.heic' }];
  pending: PickedPhoto[] = [];
  readonly refused = new Set<PhotoSource>();

  constructor(private readonly files: FakeFiles) {}

  async pick(source: PhotoSource, most: number): Promise<Outcome<PickedPhoto[]>> {
    return this.refused.has(source)
      ? refuse(`The ${source} is not allowed.`)
      : accept(this.offered.slice(0, most));
  }

  async encode(uri: string, longSidePx: number): Promise<Jpeg> {
    if (uri.startsWith(this.files.root)) await this.files.read(uri.slice(this.files.root.length));
    if (uri.endsWith('.txt')) throw new Error('Not an image.');
    const widthPx = Math.min(4032, longSidePx);
    const bytes = Uint8Array.from([0xff, 0xd8, ...Buffer.from(uri), 0xff, 0xd9]);
    return { bytes, widthPx, heightPx: Math.round(widthPx * 0.75) };
  }

  async recover(): Promise<PickedPhoto[]> {
    return this.pending.splice(0);
  }
}

export type FakeStorageDevices = StorageDevices & {
  disk: FakeDisk;
  storage: FakeStorage;
  files: FakeFiles;
  photos: FakePhotos;
  /** Files outside the app, by address. The document picker gives the last one. */
  outside: Map<string, Uint8Array>;
};

export function fakeStorageDevices(): FakeStorageDevices {
  const disk = new FakeDisk();
  const files = new FakeFiles(disk);
  const outside = new Map<string, Uint8Array>();
  return {
    disk,
    storage: new FakeStorage(disk),
    files,
    photos: new FakePhotos(files),
    claimStorage: async () => {},
    outside,
    pickFile: async () => [...outside.keys()].map((uri) => ({ uri, name: uri })).at(-1),
    async openPickedFile(uri) {
      const bytes = outside.get(uri);
      if (!bytes) throw new Error(`${uri} does not exist.`);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close() {},
      };
    },
  };
}
