import { strFromU8 } from 'fflate';
import type { z } from 'zod';

import { writeBytes } from '@/lib/documents/file-names';
import { sum } from '@/lib/geometry/loop';

import { readBundle, type Bundle } from './bundle';
import { BACKUP_LIMITS, documentEntry, fileEntry, INDEX_NAME, indexSchema, type Index } from './format';
import { RefusalError, type Advance } from './task';
import type { ByteSource } from '../storage/devices';
import { MOST_DOCUMENT_BYTES, parseDocument, type Reading } from '../storage/documents';
import { keyOf, type RecordRef } from '../storage/records';
import { buffered, listZip, readZipEntry, ZipFault, type ZipEntry } from '../storage/zip-reader';

const LONGEST_QUOTED = 120;

/** A name from a file that nobody vouches for. */
export const quoted = (name: string): string =>
  `“${name.length > LONGEST_QUOTED ? '…' : ''}${name.slice(-LONGEST_QUOTED)}”`;

export const outsideLibrary = (path: string): RefusalError =>
  new RefusalError(`It names a path outside the library: ${quoted(path)}.`);

export function explainZipFault({ kind, entryName }: ZipFault): string {
  return {
    foreign: 'It is not a backup or a project from this app.',
    'cut-off': 'Its end is missing. Copy or download it again.',
    damaged: `It is damaged${entryName ? ` at ${quoted(entryName)}` : ''}. Try another copy of it.`,
    unsupported: 'It has a password or an unusual compression. Unzip it, and zip it again plainly.',
  }[kind];
}

function mostBytesOf(name: string): number {
  if (name === INDEX_NAME) return BACKUP_LIMITS.indexBytes;
  return name.startsWith(fileEntry('')) ? BACKUP_LIMITS.fileBytes : MOST_DOCUMENT_BYTES;
}

/** A backup's ZIP, read an entry at a time. Whatever is wrong with it is thrown. */
export class Archive {
  /** Is told of the bytes that are read. */
  advance: Advance = async () => {};

  private constructor(
    private readonly source: ByteSource,
    private readonly entries: Map<string, ZipEntry>,
  ) {}

  /** A backup that was zipped again may lie in a folder, among files that the computer added. */
  static async open(source: ByteSource): Promise<{ archive: Archive; index: Index }> {
    const listed = await listZip(source);
    const escaping = listed.find(({ name }) => /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i.test(name));
    if (escaping) throw outsideLibrary(escaping.name);
    const indexes = listed.filter(({ name }) => `/${name}`.endsWith(`/${INDEX_NAME}`));
    if (indexes.length === 0) throw new ZipFault('foreign');
    if (indexes.length > 1)
      throw new RefusalError('It holds several backups. Zip and restore each one by itself.');

    const folder = indexes[0].name.slice(0, -INDEX_NAME.length);
    const byName = new Map(listed.map((entry) => [entry.name, entry]));
    const archive = new Archive(buffered(source), new Map());
    const admit = (name: string): void => {
      const entry = byName.get(folder + name);
      if (!entry) throw new RefusalError(`It lacks ${quoted(name)}. Try another copy of it.`);
      if (entry.bytes > mostBytesOf(name))
        throw new RefusalError(
          `${quoted(name)} unpacks to more than the limit of ${writeBytes(mostBytesOf(name))}.`,
        );
      archive.entries.set(name, entry);
    };
    admit(INDEX_NAME);
    const index = await archive.parse(INDEX_NAME, 'backup', indexSchema);
    index.entries.forEach(admit);
    if (archive.bytes > BACKUP_LIMITS.unpackedBytes)
      throw new RefusalError(`It unpacks to more than the limit of ${BACKUP_LIMITS.unpackedBytes / 1e9} GB.`);
    return { archive, index };
  }

  get bytes(): number {
    return sum([...this.entries.values()], ({ bytes }) => bytes);
  }

  async read<T>(key: string, schema: z.ZodType<T>): Promise<Reading<T>> {
    const name = documentEntry(key);
    return this.entries.has(name)
      ? { ok: true, value: await this.parse(name, key, schema) }
      : { ok: false, fault: 'missing' };
  }

  async bundle(ref: RecordRef): Promise<Bundle> {
    const reading = await readBundle(this, ref);
    if (reading.ok && reading.value.record.id === ref.id) return reading.value;
    throw new ZipFault('damaged', documentEntry(keyOf(ref)));
  }

  /** Undefined for a file that was already missing when the backup was made. */
  fileSize(path: string): number | undefined {
    return this.entries.get(fileEntry(path))?.bytes;
  }

  file(path: string): Promise<Uint8Array> {
    return this.content(fileEntry(path));
  }

  private content(name: string): Promise<Uint8Array> {
    return readZipEntry(this.source, this.entries.get(name) as ZipEntry, this.advance);
  }

  private async parse<T>(name: string, key: string, schema: z.ZodType<T>): Promise<T> {
    const reading = parseDocument(key, strFromU8(await this.content(name)), schema);
    if (reading.ok) return reading.value;
    if (reading.fault === 'newer')
      throw new RefusalError('It was made by a newer version of the app. Update the app to restore it.');
    throw new ZipFault('damaged', name);
  }
}
