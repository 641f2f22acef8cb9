import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Lets a tablet recognise a value without holding it. The purpose keeps the kinds of value apart. */
export function keyedHash(key: string, purpose: string, value: string): string {
  return bytesToHex(hmac(sha256, utf8ToBytes(key), utf8ToBytes(`${purpose}:${value}`)).subarray(0, 12));
}
