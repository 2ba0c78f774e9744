import { z } from 'zod';

import type { KeyStore } from './devices';
import { FORMAT, migrate } from './migrations/chain';

/** iOS replaces only values longer than 1,024 characters in one step. */
const LEAST_LENGTH = 1025;
/** Some Android phones write a larger value and then cannot read it. */
export const MOST_DOCUMENT_BYTES = 2 ** 20;

const envelopeSchema = z.object({ format: z.int().min(1), value: z.unknown() });
const encoder = new TextEncoder();

export const byteLength = (text: string): number => encoder.encode(text).length;

export type ReadFault = 'missing' | 'unread' | 'damaged' | 'newer';
export type Reading<T> = { ok: true; value: T } | { ok: false; fault: ReadFault };

const FAULT_WORDS: Record<ReadFault, string> = {
  missing: 'is missing from this device.',
  unread: 'could not be read. Nothing has been changed. Try again, or restart the app.',
  damaged: 'is damaged and cannot be opened. It has been left as it is.',
  newer: 'was saved by a newer version of the app. Update the app to open it.',
};

export const explainFault = (subject: string, fault: ReadFault): string => `${subject} ${FAULT_WORDS[fault]}`;

export const documentText = (value: unknown): string => JSON.stringify({ format: FORMAT, value });

export function parseDocument<T>(key: string, text: string, schema: z.ZodType<T>): Reading<T> {
  try {
    const { format, value } = envelopeSchema.parse(JSON.parse(text));
    return format > FORMAT
      ? { ok: false, fault: 'newer' }
      : { ok: true, value: schema.parse(migrate(key, format, value)) };
  } catch {
    return { ok: false, fault: 'damaged' };
  }
}

/** Versioned JSON over the key store. */
export class Documents {
  /** After a failed read, iOS answers null for that key. */
  private readonly failed = new Set<string>();

  constructor(private readonly storage: KeyStore) {}

  async read<T>(key: string, schema: z.ZodType<T>): Promise<Reading<T>> {
    try {
      const text = await this.storage.getItem(key);
      if (text !== null) return parseDocument(key, text, schema);
    } catch {
      this.failed.add(key);
    }
    return { ok: false, fault: this.failed.has(key) ? 'unread' : 'missing' };
  }

  async write(key: string, value: unknown): Promise<void> {
    const text = documentText(value).padEnd(LEAST_LENGTH);
    // A character is three bytes at most, so a short text needs no count.
    if (text.length * 3 > MOST_DOCUMENT_BYTES && byteLength(text) > MOST_DOCUMENT_BYTES)
      throw new Error(`${key} is too large.`);
    await this.storage.setItem(key, text);
  }

  remove(key: string): Promise<void> {
    return this.storage.removeItem(key);
  }

  /** What follows the prefix in every key that has it, unless the keys cannot be read. */
  async endingsOf(prefix: string): Promise<string[] | undefined> {
    const keys = await this.storage.getAllKeys().catch(() => undefined);
    return keys?.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  /** Keeps a copy of a damaged document, so that its key can be used again. */
  async setAside(key: string): Promise<void> {
    const text = await this.storage.getItem(key);
    if (text !== null) await this.storage.setItem(`damaged:${key}`, text.padEnd(LEAST_LENGTH));
  }
}
