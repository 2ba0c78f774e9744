import { Zip, ZipPassThrough } from 'fflate';

import type { Devices } from '../devices';

const DEFLATE = 8;
/** The most that an uncompressed block of a deflate stream holds. */
const BLOCK_BYTES = 0xffff;
/** Each write opens the file, and even the smallest entry comes in four parts. */
const WRITE_BYTES = 2 ** 18;
const LONGEST_HOLD_MS = 25;

/**
 * Pictures and PDFs are compressed already, but readers that stream a ZIP refuse a stored entry whose size comes last.
 * So each slice goes as an uncompressed deflate block. fflate's own ZipDeflate keeps each entry's buffer to the end.
 */
class UncompressedEntry extends ZipPassThrough {
  override compression = DEFLATE;

  protected override process(block: Uint8Array<ArrayBuffer>, last: boolean): void {
    const { length } = block;
    this.ondata(null, Uint8Array.of(Number(last), length, length >> 8, ~length, ~length >> 8), false);
    this.ondata(null, block, last);
  }
}

type AddFile = (name: string, content: Uint8Array) => Promise<void>;

/** Writes the files that `fill` adds as one ZIP, with one of them in memory at a time. Gives its size in bytes. */
export async function writeZip(
  { writeInParts }: Pick<Devices, 'writeInParts'>,
  path: string,
  fill: (add: AddFile) => Promise<void>,
): Promise<number> {
  let [bytes, heldSince] = [0, Date.now()];
  await writeInParts(path, async (write) => {
    const buffer = new Uint8Array(WRITE_BYTES);
    let filled = 0;
    const flush = (): void => {
      if (filled > 0) write(buffer.slice(0, filled));
      filled = 0;
    };
    const zip = new Zip((error, part) => {
      if (error) throw error;
      bytes += part.length;
      if (filled + part.length > WRITE_BYTES) flush();
      if (part.length > WRITE_BYTES) return write(part);
      buffer.set(part, filled);
      filled += part.length;
    });
    await fill(async (name, content) => {
      const entry = new UncompressedEntry(name);
      zip.add(entry);
      for (let start = 0; start === 0 || start < content.length; start += BLOCK_BYTES) {
        entry.push(content.slice(start, start + BLOCK_BYTES), start + BLOCK_BYTES >= content.length);
        // The checksum is worked out in JavaScript, so the screen is given its turn.
        if (Date.now() - heldSince < LONGEST_HOLD_MS) continue;
        await new Promise((resume) => setTimeout(resume));
        heldSince = Date.now();
      }
    });
    zip.end();
    flush();
  });
  return bytes;
}
