import { encode } from 'cborg';
import { dig, listOf, need, parseCbor } from '../decoding.ts';
import type { Signed } from '../signatures.ts';

const ALGORITHM = 1;
const KEY_ID = 4;
const ALGORITHMS = new Map<unknown, string>([
  [-7, 'ES256'],
  [-35, 'ES384'],
  [-36, 'ES512'],
  [-37, 'PS256'],
]);

/** Opens a COSE_Sign1 message (RFC 9052) whose payload is a set of claims. */
export function readCose(bytes: Uint8Array): { claims: unknown; keyId: unknown; signed(): Signed } {
  const [sealed, open, payload, signature] = listOf(parseCbor(bytes));
  need(sealed instanceof Uint8Array && payload instanceof Uint8Array && signature instanceof Uint8Array);
  const protectedHeader = sealed.length > 0 ? parseCbor(sealed) : null;
  const header = (label: number) => dig(protectedHeader, label) ?? dig(open, label);
  return {
    claims: parseCbor(payload),
    keyId: header(KEY_ID),
    signed: () => ({
      algorithm: ALGORITHMS.get(header(ALGORITHM)),
      message: encode(['Signature1', sealed, new Uint8Array(), payload]),
      signature,
    }),
  };
}
