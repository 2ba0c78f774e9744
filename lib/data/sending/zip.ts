import { deflateSync, strToU8, Zip, ZipPassThrough } from 'fflate';

import type { MailText } from '@/lib/documents/mail-text';
import type { PackedFile } from '@/lib/model/delivery';

import type { Devices } from '../devices';
import { outboxPath } from './outbox';

const DEFLATE = 8;

/**
 * Pictures and PDFs are compressed already, but readers that stream a ZIP refuse a stored entry whose size comes last.
 * fflate's own ZipDeflate keeps each entry's buffer to the end.
 */
class WholeEntry extends ZipPassThrough {
  override compression = DEFLATE;

  protected override process(content: Uint8Array): void {
    this.ondata(null, deflateSync(content, { level: 0 }), true);
  }
}

/** The files and their message as one ZIP in the outbox, with one file in memory at a time. */
export async function zipUp(
  devices: Devices,
  name: string,
  files: readonly PackedFile[],
  { subject, body }: MailText,
): Promise<PackedFile> {
  const zipped = { name, uri: outboxPath(devices, name), bytes: 0 };
  await devices.writeInParts(zipped.uri, async (write) => {
    const zip = new Zip((error, part) => {
      if (error) throw error;
      zipped.bytes += part.length;
      write(part);
    });
    const add = (entryName: string, content: Uint8Array): void => {
      const entry = new WholeEntry(entryName);
      zip.add(entry);
      entry.push(content, true);
    };
    add('Message.txt', strToU8(`${subject}\n\n${body}\n`.replace(/\n/g, '\r\n')));
    for (const file of files) add(file.name, await devices.files.read(file.uri));
    zip.end();
  });
  return zipped;
}
