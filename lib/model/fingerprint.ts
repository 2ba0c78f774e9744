import stringify from 'fast-json-stable-stringify';
import murmur from 'imurmurhash';

/** One hash has 32 bits, which two drawings of a large library could share. */
const SEEDS = [1, 2];

/** A short text that is the same for the same content, whatever the order of its keys. Records store it. */
export function fingerprint(content: unknown): string {
  const text = typeof content === 'string' ? content : stringify(content);
  return SEEDS.map((seed) => murmur(text, seed).result().toString(36)).join('-');
}
