import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import type { ByteSource } from './devices';

const SIGNATURE = { directory: 0x02014b50, end: 0x06054b50, zip64Locator: 0x07064b50 };
const LENGTH = { local: 30, directory: 46, end: 22, zip64Locator: 20, zip64End: 56, longestComment: 0xffff };
const STORED = 0;
const DEFLATE = 8;
const ENCRYPTED = 1;
const ZIP64_FIELD = 1;
/** Stands in for a figure that is in the entry's ZIP64 field. */
const IN_ZIP64 = 0xffffffff;
const MOST_DIRECTORY_BYTES = 50_000_000;
/** A slice can inflate to a thousand times its size before its entry's length is checked. */
const SLICE_BYTES = 2 ** 15;
const WINDOW_BYTES = 2 ** 20;

export class ZipFault extends Error {
  constructor(
    readonly kind: 'foreign' | 'cut-off' | 'damaged' | 'unsupported',
    readonly entryName?: string,
  ) {
    super(kind);
  }
}

export type ZipEntry = {
  name: string;
  bytes: number;
  packedBytes: number;
  offset: number;
  crc: number;
  method: number;
};

/** Entries are mostly small and read in order, so one read of the file serves many of them. */
export function buffered(source: ByteSource): ByteSource {
  let held: { start: number; bytes: Uint8Array } = { start: 0, bytes: new Uint8Array() };
  return {
    ...source,
    async read(offset, length) {
      if (length > WINDOW_BYTES) return source.read(offset, length);
      if (offset < held.start || offset + length > held.start + held.bytes.length)
        held = { start: offset, bytes: await source.read(offset, WINDOW_BYTES) };
      return held.bytes.subarray(offset - held.start, offset - held.start + length);
    },
  };
}

/** Little-endian numbers from a stretch of the file. */
type Fields = {
  bytes: Uint8Array;
  u16(at: number): number;
  u32(at: number): number;
  u64(at: number): number;
};

async function fieldsAt(
  source: ByteSource,
  offset: number,
  length: number,
  entryName?: string,
): Promise<Fields> {
  if (offset + length > source.size) throw new ZipFault('damaged', entryName);
  const bytes = await source.read(offset, length);
  const u16 = (at: number): number => bytes[at] | (bytes[at + 1] << 8);
  const u32 = (at: number): number => u16(at) + u16(at + 2) * 2 ** 16;
  return { bytes, u16, u32, u64: (at) => u32(at) + u32(at + 4) * 2 ** 32 };
}

async function findDirectory(source: ByteSource): Promise<[offset: number, length: number]> {
  const length = Math.min(source.size, LENGTH.zip64Locator + LENGTH.end + LENGTH.longestComment);
  const tail = await fieldsAt(source, source.size - length, length);
  for (let at = length - LENGTH.end; at >= 0; at--) {
    // A photo may hold the signature too, but not with a comment that ends where the file does.
    if (tail.u32(at) !== SIGNATURE.end || at + LENGTH.end + tail.u16(at + 20) !== length) continue;
    if (tail.u32(at - LENGTH.zip64Locator) !== SIGNATURE.zip64Locator)
      return [tail.u32(at + 16), tail.u32(at + 12)];
    const end = await fieldsAt(source, tail.u64(at - 12), LENGTH.zip64End);
    return [end.u64(48), end.u64(40)];
  }
  throw new ZipFault(strFromU8(await source.read(0, 2)) === 'PK' ? 'cut-off' : 'foreign');
}

/** The entries by the central directory, which alone can be trusted for names and sizes. */
export async function listZip(source: ByteSource): Promise<ZipEntry[]> {
  const [start, length] = await findDirectory(source);
  if (length > MOST_DIRECTORY_BYTES) throw new ZipFault('damaged');
  const { bytes: directory, u16, u32, u64 } = await fieldsAt(source, start, length);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < length;) {
    if (u32(at) !== SIGNATURE.directory) throw new ZipFault('damaged');
    const nameEnd = at + LENGTH.directory + u16(at + 28);
    const extrasEnd = nameEnd + u16(at + 30);
    let extra = nameEnd;
    while (extra < extrasEnd && u16(extra) !== ZIP64_FIELD) extra += 4 + u16(extra + 2);
    let widened = 0;
    const [bytes, packedBytes, offset] = [u32(at + 24), u32(at + 20), u32(at + 42)].map((figure) =>
      figure === IN_ZIP64 ? u64(extra + 4 + 8 * widened++) : figure,
    );
    // Windows PowerShell writes backslashes.
    const name = strFromU8(directory.subarray(at + LENGTH.directory, nameEnd)).replaceAll('\\', '/');
    if (u16(at + 8) & ENCRYPTED) throw new ZipFault('unsupported');
    entries.push({ name, bytes, packedBytes, offset, crc: u32(at + 16), method: u16(at + 10) });
    at = extrasEnd + u16(at + 32);
  }
  return entries;
}

/** One entry, checked against its stated size and CRC. `onSlice` is told of the bytes as they come, and is waited for. */
export async function readZipEntry(
  source: ByteSource,
  { name, bytes, packedBytes, offset, crc, method }: ZipEntry,
  onSlice: (bytes: number) => Promise<void>,
): Promise<Uint8Array> {
  if (method !== STORED && method !== DEFLATE) throw new ZipFault('unsupported');
  if (packedBytes > 2 * bytes + 1024) throw new ZipFault('damaged', name);
  const { u16 } = await fieldsAt(source, offset, LENGTH.local, name);
  const { bytes: packed } = await fieldsAt(
    source,
    offset + LENGTH.local + u16(26) + u16(28),
    packedBytes,
    name,
  );

  const content = new Uint8Array(bytes);
  // fflate works out a CRC only for an entry that is being written. `set` throws past the stated size.
  const sum = new ZipPassThrough(name);
  sum.ondata = (_, chunk) => content.set(chunk, sum.size - chunk.length);
  const sink = method === STORED ? sum : new Inflate((chunk, last) => sum.push(chunk, last));
  for (let start = 0; start < packed.length; start += SLICE_BYTES) {
    const before = sum.size;
    try {
      sink.push(packed.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= packed.length);
    } catch {
      throw new ZipFault('damaged', name);
    }
    await onSlice(sum.size - before);
  }
  if (sum.size !== bytes || sum.crc >>> 0 !== crc) throw new ZipFault('damaged', name);
  return content;
}
