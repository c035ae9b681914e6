import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stableStringify from 'fast-json-stable-stringify';
import { inReadingOrder } from './delta';
import type { Content } from './schemas';

/** SHA-256 in hexadecimal, independent of the order of keys. */
export function hashJson(value: unknown): string {
  return bytesToHex(sha256(utf8ToBytes(stableStringify(value))));
}

/**
 * A cursor is a fingerprint of the whole content. Unlike a counter or a time, it can't come to mean
 * something else after a backup is restored, and a fresh install can name the copy it shipped with.
 */
export function contentCursor(content: Content): string {
  return hashJson(inReadingOrder(content)).slice(0, 32);
}
