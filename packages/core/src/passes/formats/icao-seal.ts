import { strToU8 } from 'fflate';
import type { TrustKey } from '../../trust-lists/index.ts';
import { readCertificate } from '../certificate.ts';
import { dig, fromBase64, isObject, listOf, need, parseJson } from '../decoding.ts';
import { latestDay, nameOf, type Pass } from '../pass.ts';
import { isSignedWith } from '../signatures.ts';

/** RFC 8785. Its numbers and strings are JavaScript's own, so only the order of keys is left to do. */
function canonical(value: unknown): string {
  if (Array.isArray(value)) return `[${value.map(canonical).join()}]`;
  if (!isObject(value)) return JSON.stringify(value);
  const keys = Object.keys(value).sort();
  return `{${keys.map((key) => `${JSON.stringify(key)}:${canonical(value[key])}`).join()}}`;
}

/** A seal brings its own certificate, which counts only if it is listed, or a listed one has signed it. */
function isSealed(data: unknown, seal: unknown, keys: readonly TrustKey[]): boolean {
  const certificate = readCertificate(fromBase64(dig(seal, 'cer')));
  const signed = {
    algorithm: dig(seal, 'alg'),
    message: strToU8(canonical(data)),
    signature: fromBase64(dig(seal, 'sigvl')),
  };
  return keys.some(({ ids, subject, key }) =>
    ids.includes(certificate.id)
      ? isSignedWith(key, signed)
      : subject === certificate.issuer &&
        isSignedWith(key, certificate.signed) &&
        isSignedWith(certificate.key, signed),
  );
}

/** ICAO's Visible Digital Seal for non-constrained environments (VDS-NC). */
export function readIcaoSeal(text: string): Pass {
  const seal = parseJson(text);
  const data = dig(seal, 'data');
  const type = dig(data, 'hdr', 't');
  need(typeof type === 'string' && type.startsWith('icao.'));
  const events = type === 'icao.vacc' ? listOf(dig(data, 'msg', 've')) : [];
  return {
    kind: type === 'icao.vacc' ? 'vaccination' : type === 'icao.test' ? 'test' : 'other',
    lastDose: latestDay(events.flatMap((event) => listOf(dig(event, 'vd')).map((dose) => dig(dose, 'dvc')))),
    names: nameOf(dig(data, 'msg', 'pid', 'n')),
    isSignedBy: (keys) => isSealed(data, dig(seal, 'sig'), keys),
  };
}
