import { dig, inflate, listOf, need, toBase64Url } from '../decoding.ts';
import { latestDay, nameOf, type Pass } from '../pass.ts';
import { isSignedById } from '../signatures.ts';
import { readCose } from './cose.ts';

export const BASE45 = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ $%*+-./:';
const HEALTH_CLAIM = -260;

/** RFC 9285. */
function fromBase45(text: string): Uint8Array {
  need(text.length % 3 !== 1);
  const bytes: number[] = [];
  for (let at = 0; at < text.length; at += 3) {
    const digits = Array.from(text.slice(at, at + 3), (character) => BASE45.indexOf(character));
    const value = digits.reduceRight((sum, digit) => sum * 45 + digit, 0);
    need(!digits.includes(-1) && value < 256 ** (digits.length - 1));
    if (digits.length === 3) bytes.push(value >> 8);
    bytes.push(value & 0xff);
  }
  return Uint8Array.from(bytes);
}

function unzlib(bytes: Uint8Array): Uint8Array {
  const [method = 0, flags = 0] = bytes;
  need((method & 0x0f) === 8 && (method * 256 + flags) % 31 === 0);
  return inflate(bytes.subarray(2, -4));
}

/** An EU Digital COVID Certificate, from what follows `HC1:`. */
export function readEuCertificate(text: string): Pass {
  const { claims, keyId, signed } = readCose(unzlib(fromBase45(text)));
  const certificate = dig(claims, HEALTH_CLAIM, 1);
  need(certificate instanceof Map);
  const has = (group: string) => listOf(certificate.get(group)).length > 0;
  const name = (part: string) => dig(certificate, 'nam', part);
  return {
    kind: has('v') ? 'vaccination' : has('t') ? 'test' : has('r') ? 'recovery' : 'other',
    lastDose: latestDay(listOf(certificate.get('v')).map((dose) => dig(dose, 'dt'))),
    names: [...nameOf(name('gn'), name('fn')), ...nameOf(name('gnt'), name('fnt'))],
    isSignedBy: (keys) => keyId instanceof Uint8Array && isSignedById(keys, toBase64Url(keyId), signed()),
  };
}
