import { constants, createHash, generateKeyPairSync, type KeyObject, sign } from 'node:crypto';

function der(tag: number, ...parts: Uint8Array[]): Buffer {
  const content = Buffer.concat(parts);
  const { length } = content;
  const size = length < 128 ? [length] : length < 256 ? [0x81, length] : [0x82, length >> 8, length & 255];
  return Buffer.concat([Buffer.from([tag, ...size]), content]);
}
const sequence = (...parts: Uint8Array[]) => der(0x30, ...parts);
const oid = (hex: string) => der(0x06, Buffer.from(hex, 'hex'));
const named = (name: string) => sequence(der(0x31, sequence(oid('550403'), der(0x0c, Buffer.from(name)))));

export interface Issuer {
  name: string;
  rsa: boolean;
  privateKey: KeyObject;
  certificate: Buffer;
  keyId: Buffer;
  pem: string;
  jwk: object;
  /** As passes are signed: ES256, or PS256 with an RSA key. */
  sign(message: Uint8Array | string): Buffer;
}

/** A new key with an X.509 certificate, signed by `parent` or by itself. */
export function makeIssuer(
  name: string,
  { rsa = false, parent }: { rsa?: boolean; parent?: Issuer } = {},
): Issuer {
  const { publicKey, privateKey } = rsa
    ? generateKeyPairSync('rsa', { modulusLength: 2048 })
    : generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signer = parent ?? { name, rsa, privateKey };
  const algorithm = signer.rsa
    ? sequence(oid('2a864886f70d01010b'), der(0x05))
    : sequence(oid('2a8648ce3d040302'));
  const body = sequence(
    der(0xa0, der(0x02, Buffer.of(2))),
    der(0x02, Buffer.of(1)),
    algorithm,
    named(signer.name),
    sequence(der(0x17, Buffer.from('210101000000Z')), der(0x17, Buffer.from('230101000000Z'))),
    named(name),
    publicKey.export({ type: 'spki', format: 'der' }),
  );
  const certificate = sequence(
    body,
    algorithm,
    der(0x03, Buffer.of(0), sign('sha256', body, signer.privateKey)),
  );
  const keyId = createHash('sha256').update(certificate).digest().subarray(0, 8);
  const lines = certificate.toString('base64').replace(/.{64}/g, '$&\n');
  const how = rsa
    ? { padding: constants.RSA_PKCS1_PSS_PADDING, saltLength: 32 }
    : { dsaEncoding: 'ieee-p1363' as const };
  return {
    name,
    rsa,
    privateKey,
    certificate,
    keyId,
    pem: `-----BEGIN CERTIFICATE-----\n${lines}\n-----END CERTIFICATE-----\n`,
    jwk: { ...publicKey.export({ format: 'jwk' }), kid: keyId.toString('base64url') },
    sign: (message) => sign('sha256', Buffer.from(message), { key: privateKey, ...how }),
  };
}
