import type { Outcome } from '@/lib/model/outcome';

export type KeyStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Only for finding the records of a page of rows that has been lost. */
  getAllKeys(): Promise<readonly string[]>;
};

export const CACHE = 'cache/';

/** Paths are relative to the document folder, or to the cache when they start with `cache/`. */
export type FileStore = {
  /** Makes the folders on the way. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when the file is missing. */
  read(path: string): Promise<Uint8Array>;
  /** In bytes. Undefined when the file is missing. */
  size(path: string): Promise<number | undefined>;
  /** Removes a file or a whole folder; a missing one is no error. */
  remove(path: string): Promise<void>;
  /** An address that an image view or another app can open. */
  locate(path: string): Promise<string>;
  /** Removes what was put in the cache before this time. */
  sweepCache(before: Date): Promise<void>;
};

export const JPEG_QUALITY = 0.75;
export const CAMERA_REFUSED =
  'The app is not allowed to use the camera. Allow it in the system settings, or choose a photo from the library.';

export type PhotoSource = 'camera' | 'library';
export type PickedPhoto = { uri: string; takenAt?: string };
export type Jpeg = { bytes: Uint8Array; widthPx: number; heightPx: number };

export type PhotoDevice = {
  /** Empty when cancelled; refused when permission is. */
  pick(source: PhotoSource, most: number): Promise<Outcome<PickedPhoto[]>>;
  /** Upright, and shrunk if need be to `longSidePx`. Only a PNG keeps a clear ground. */
  encode(uri: string, longSidePx: number, format?: 'jpeg' | 'png'): Promise<Jpeg>;
  /** What the camera took while Android had shut the app down. It is given once. */
  recover(): Promise<PickedPhoto[]>;
};

export type PickedFile = { uri: string; name: string };

/** A file that may be too large to hold in memory. */
export type ByteSource = {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
};

export type StorageDevices = {
  storage: KeyStore;
  files: FileStore;
  photos: PhotoDevice;
  /** The document picker. Undefined when cancelled. */
  pickFile(): Promise<PickedFile | undefined>;
  openPickedFile(uri: string): Promise<ByteSource>;
  /** Resolves once no other copy of the app is using the storage, and calls `onWait` if one is. */
  claimStorage(onWait: () => void): Promise<void>;
};
