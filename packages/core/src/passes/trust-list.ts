import type { PublicKey, TrustKey, TrustListContent } from '../trust-lists/index.ts';
import { readCertificate } from './certificate.ts';
import { asBase64Url, attempt, dig, fromBase64, listOf, need, parseJson } from './decoding.ts';
import { CURVES, pointOf } from './signatures.ts';

/** A smaller modulus can be factored, and larger numbers would stall a tablet. */
const RSA_BYTES = { least: 256, most: 1025, exponent: 8 };

type Entries = { format: TrustListContent['format']; entries: (() => TrustKey)[] };

function usable(key: PublicKey): PublicKey {
  if (key.kty === 'EC') CURVES[key.crv].Point.fromBytes(pointOf(key));
  else {
    const { length } = fromBase64(key.n);
    need(length >= RSA_BYTES.least && length <= RSA_BYTES.most);
    need(fromBase64(key.e).length <= RSA_BYTES.exponent);
  }
  return key;
}

function ofCertificate(base64: unknown): TrustKey {
  const { id, subject, key } = readCertificate(fromBase64(base64));
  return { ids: [id], subject, key: usable(key) };
}

function bareKey(jwk: unknown): PublicKey {
  const [kty, crv, x, y, n, e] = ['kty', 'crv', 'x', 'y', 'n', 'e'].map((member) => dig(jwk, member));
  if (kty === 'RSA' && typeof n === 'string' && typeof e === 'string') return usable({ kty, n, e });
  need(kty === 'EC' && typeof x === 'string' && typeof y === 'string');
  need(crv === 'P-256' || crv === 'P-384' || crv === 'P-521');
  return usable({ kty, crv, x, y });
}

function ofJwk(jwk: unknown, otherId?: string): TrustKey {
  const certified = attempt(() => ofCertificate(dig(jwk, 'x5c', 0)));
  const named = [dig(jwk, 'kid'), otherId].filter((id) => typeof id === 'string').map(asBase64Url);
  const ids = [...new Set([...named, ...(certified?.ids ?? [])])];
  need(ids.length > 0 && ids.every((id) => id.length <= 200));
  return { ...certified, ids, key: certified?.key ?? bareKey(jwk) };
}

function ofDidMethod(method: unknown): TrustKey {
  const id = dig(method, 'id');
  const fragment = typeof id === 'string' ? id.split('#')[1] : undefined;
  return ofJwk(dig(method, 'publicKeyJwk'), fragment && decodeURIComponent(fragment));
}

function ofVciIssuer(info: unknown): Entries['entries'] {
  const issuer = dig(info, 'issuer', 'iss');
  return listOf(dig(info, 'keys')).map((jwk) => () => {
    need(typeof issuer === 'string');
    return { ...ofJwk(jwk), issuer };
  });
}

function entriesOf(text: string): Entries | null {
  const json = attempt(() => parseJson(text));
  const [methods, issuers, jwks] = ['verificationMethod', 'issuerInfo', 'keys'].map((key) => dig(json, key));
  if (Array.isArray(methods)) return { format: 'did', entries: methods.map((one) => () => ofDidMethod(one)) };
  if (Array.isArray(issuers)) return { format: 'vci', entries: issuers.flatMap(ofVciIssuer) };
  if (Array.isArray(jwks)) return { format: 'jwks', entries: jwks.map((jwk) => () => ofJwk(jwk)) };
  const blocks = text.split('-----BEGIN CERTIFICATE-----').slice(1);
  const entries = blocks.map((block) => () => ofCertificate(block.split('-----END')[0]));
  return entries.length > 0 ? { format: 'pem', entries } : null;
}

/** Takes the public keys, and nothing else, from a file in its publisher's format. */
export function readTrustList(
  text: string,
  maxKeys: number,
): Omit<TrustListContent, 'name'> | 'unknown_format' | 'too_many_keys' | 'no_keys' {
  const found = entriesOf(text);
  if (!found) return 'unknown_format';
  if (found.entries.length > maxKeys) return 'too_many_keys';
  const keys = found.entries.flatMap((read) => attempt(read) ?? []);
  return keys.length > 0
    ? { format: found.format, keys, skipped: found.entries.length - keys.length }
    : 'no_keys';
}
