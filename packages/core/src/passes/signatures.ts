import { p256, p384, p521 } from '@noble/curves/nist.js';
import { bytesToNumberBE, equalBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import type { PublicKey, TrustKey } from '../trust-lists/index.ts';
import { asBase64Url, attempt, fromBase64, need } from './decoding.ts';

export const CURVES = { 'P-256': p256, 'P-384': p384, 'P-521': p521 };

/** With the DigestInfo header that PKCS #1 puts before each. */
const HASHES = {
  256: { hash: sha256, header: '3031300d060960864801650304020105000420' },
  384: { hash: sha384, header: '3041300d060960864801650304020205000430' },
  512: { hash: sha512, header: '3051300d060960864801650304020305000440' },
};

export interface Signed {
  /** A name from JOSE: ES, PS or RS, and the size of the hash. */
  algorithm: unknown;
  message: Uint8Array;
  signature: Uint8Array;
  /** Certificates write an ECDSA signature in DER, and passes as two plain numbers. */
  der?: boolean;
}

type RsaKey = Extract<PublicKey, { kty: 'RSA' }>;

export const pointOf = ({ x, y }: { x: string; y: string }): Uint8Array =>
  concatBytes(Uint8Array.of(4), fromBase64(x), fromBase64(y));

function openRsa(key: RsaKey, signature: Uint8Array): { opened: bigint; bits: number } {
  const modulus = bytesToNumberBE(fromBase64(key.n));
  let base = bytesToNumberBE(signature);
  need(base < modulus);
  let opened = 1n;
  for (let exponent = bytesToNumberBE(fromBase64(key.e)); exponent > 0n; exponent >>= 1n) {
    if (exponent & 1n) opened = (opened * base) % modulus;
    base = (base * base) % modulus;
  }
  return { opened, bits: modulus.toString(2).length };
}

/** RFC 8017, section 9.1.2, with a salt of any length. */
function isPss(opened: bigint, bits: number, digest: Uint8Array, hash: (data: Uint8Array) => Uint8Array) {
  const encoded = numberToBytesBE(opened, Math.ceil((bits - 1) / 8));
  const seed = encoded.subarray(-digest.length - 1, -1);
  const masked = encoded.subarray(0, -digest.length - 1);
  const mask = concatBytes(
    ...Array.from({ length: Math.ceil(masked.length / digest.length) }, (_, counter) =>
      hash(concatBytes(seed, numberToBytesBE(counter, 4))),
    ),
  );
  const usedBits = 0xff >> (8 * encoded.length - bits + 1);
  const block = masked.map((byte, at) => (byte ^ (mask[at] ?? 0)) & (at === 0 ? usedBits : 0xff));
  const start = block.findIndex((byte) => byte !== 0);
  return (
    opened >> BigInt(bits - 1) === 0n &&
    encoded[encoded.length - 1] === 0xbc &&
    block[start] === 1 &&
    equalBytes(seed, hash(concatBytes(new Uint8Array(8), digest, block.subarray(start + 1))))
  );
}

function verify(key: PublicKey, { algorithm, message, signature, der }: Signed): boolean {
  const [, family, size] = (typeof algorithm === 'string' && /^(ES|PS|RS)(\d+)$/.exec(algorithm)) || [];
  need(size === '256' || size === '384' || size === '512');
  need((family === 'ES') === (key.kty === 'EC'));
  const { hash, header } = HASHES[size];
  const digest = hash(message);
  if (key.kty === 'EC') {
    // Issuers do not normalise S, and the library's default would refuse half of them.
    const options = { prehash: false, lowS: false, format: der ? 'der' : 'compact' } as const;
    return CURVES[key.crv].verify(signature, digest, pointOf(key), options);
  }
  const { opened, bits } = openRsa(key, signature);
  if (family === 'PS') return isPss(opened, bits, digest, hash);
  const tail = concatBytes(Uint8Array.of(0), hexToBytes(header), digest);
  const padding = new Uint8Array(Math.ceil(bits / 8) - tail.length - 2).fill(0xff);
  return opened === bytesToNumberBE(concatBytes(Uint8Array.of(1), padding, tail));
}

export const isSignedWith = (key: PublicKey, signed: Signed): boolean =>
  attempt(() => verify(key, signed)) ?? false;

/** Whether a key of that id signed it. Ids are short, so two keys may share one. */
export function isSignedById(keys: readonly TrustKey[], id: unknown, signed: Signed): boolean {
  if (typeof id !== 'string') return false;
  const wanted = asBase64Url(id);
  return keys.some(({ ids, key }) => ids.includes(wanted) && isSignedWith(key, signed));
}
