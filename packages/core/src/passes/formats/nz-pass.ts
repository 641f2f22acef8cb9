import { base32nopad } from '@scure/base';
import { strFromU8 } from 'fflate';
import { dig, need } from '../decoding.ts';
import { nameOf, type Pass } from '../pass.ts';
import { isSignedById } from '../signatures.ts';
import { readCose } from './cose.ts';

/** New Zealand's pass, from what follows `NZCP:/1/`. It holds no dose. */
export function readNzPass(text: string): Pass {
  const { claims, keyId, signed } = readCose(base32nopad.decode(text));
  const holder = dig(claims, 'vc', 'credentialSubject');
  need(holder);
  return {
    kind: 'other',
    lastDose: null,
    names: nameOf(dig(holder, 'givenName'), dig(holder, 'familyName')),
    isSignedBy: (keys) =>
      isSignedById(keys, keyId instanceof Uint8Array ? strFromU8(keyId) : keyId, signed()),
  };
}
