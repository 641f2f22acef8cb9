import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { PublicKey } from '../trust-lists/index.ts';
import { need, toBase64Url } from './decoding.ts';
import type { Signed } from './signatures.ts';

/** Object identifiers, as their bytes in DER. */
const RSA_KEYS = ['2a864886f70d010101', '2a864886f70d01010a'];
const RSA_PSS = '2a864886f70d01010a';
const CURVE_NAMES: Record<string, 'P-256' | 'P-384' | 'P-521'> = {
  '2a8648ce3d030107': 'P-256',
  '2b81040022': 'P-384',
  '2b81040023': 'P-521',
};
const ALGORITHMS: Record<string, string> = {
  '2a864886f70d01010b': 'RS256',
  '2a864886f70d01010c': 'RS384',
  '2a864886f70d01010d': 'RS512',
  '2a8648ce3d040302': 'ES256',
  '2a8648ce3d040303': 'ES384',
  '2a8648ce3d040304': 'ES512',
};
const PSS_BY_HASH: Record<string, string> = {
  '608648016503040201': 'PS256',
  '608648016503040202': 'PS384',
  '608648016503040203': 'PS512',
};
const VERSION_TAG = 0xa0;

interface Element {
  whole: Uint8Array;
  content: Uint8Array;
}

/** One level of DER. Nothing here calls itself, so nesting costs nothing. */
function elementsOf(bytes: Uint8Array | undefined): Element[] {
  need(bytes);
  const elements: Element[] = [];
  for (let at = 0; at < bytes.length; ) {
    const first = bytes[at + 1] ?? 0;
    const start = at + 2 + (first < 0x80 ? 0 : first - 0x80);
    const length = first < 0x80 ? first : bytes.subarray(at + 2, start).reduce((sum, n) => sum * 256 + n, 0);
    need(start + length <= bytes.length);
    elements.push({
      whole: bytes.subarray(at, start + length),
      content: bytes.subarray(start, start + length),
    });
    at = start + length;
  }
  return elements;
}

const inside = (element: Element | undefined) => elementsOf(element?.content);
const hexOf = (element: Element | undefined) => (element ? bytesToHex(element.content) : '');
const shortDigest = (bytes: Uint8Array) => toBase64Url(sha256(bytes).subarray(0, 8));

function keyOf(info: Element | undefined): PublicKey {
  const [algorithm, bits] = inside(info);
  const [kind, curve] = inside(algorithm);
  need(bits);
  if (RSA_KEYS.includes(hexOf(kind))) {
    const [n, e] = inside(elementsOf(bits.content.subarray(1))[0]);
    need(n && e);
    return { kty: 'RSA', n: toBase64Url(n.content), e: toBase64Url(e.content) };
  }
  const crv = CURVE_NAMES[hexOf(curve)];
  need(crv && bits.content[1] === 4);
  const point = bits.content.subarray(2);
  const half = point.length / 2;
  return { kty: 'EC', crv, x: toBase64Url(point.subarray(0, half)), y: toBase64Url(point.subarray(half)) };
}

function algorithmOf(identifier: Element): string | undefined {
  const [kind, parameters] = inside(identifier);
  if (hexOf(kind) !== RSA_PSS) return ALGORITHMS[hexOf(kind)];
  const [hash] = inside(inside(parameters)[0]);
  return hash && PSS_BY_HASH[hexOf(inside(hash)[0])];
}

export interface Certificate {
  /** The key id of EU passes. */
  id: string;
  subject: string;
  issuer: string;
  key: PublicKey;
  signed: Signed;
}

/** Reads what a signature check needs from an X.509 certificate. Dates and extensions are not among it. */
export function readCertificate(der: Uint8Array): Certificate {
  const [body, algorithm, signature] = inside(elementsOf(der)[0]);
  const fields = inside(body);
  const [, , issuer, , subject, keyInfo] = fields.slice(fields[0]?.whole[0] === VERSION_TAG ? 1 : 0);
  need(body && algorithm && signature && issuer && subject);
  return {
    id: shortDigest(der),
    subject: shortDigest(subject.whole),
    issuer: shortDigest(issuer.whole),
    key: keyOf(keyInfo),
    signed: {
      algorithm: algorithmOf(algorithm),
      message: body.whole,
      signature: signature.content.subarray(1),
      der: true,
    },
  };
}
