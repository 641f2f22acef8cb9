import 'reflect-metadata';
import { createPrivateKey, KeyObject, randomBytes, type webcrypto, X509Certificate } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { dirname, join } from 'node:path';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { DAY } from '@visitor-sign/core/time';
import { StartupError } from '../settings.ts';
import { machineName, PRIVATE_DOMAINS, PRIVATE_NETWORKS } from './addresses.ts';
import type { Credentials } from './renewal.ts';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY_LIFE = 3650 * DAY;
/** Apple refuses a certificate of more than 825 days, and from public authorities one of more than 398. */
export const CERTIFICATE_LIFE = 365 * DAY;

export interface Authority {
  /** As a device's settings list it. */
  name: string;
  certificate: X509Certificate;
  issue(names: string[], now: number): Promise<Credentials>;
}

const newKeys = () => crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
const pemOf = (key: webcrypto.CryptoKey) =>
  String(KeyObject.from(key).export({ type: 'pkcs8', format: 'pem' }));
const forServers = () => new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);

/** From yesterday, for a tablet whose clock is slow. */
const validity = (now: number, life: number) => ({
  notBefore: new Date(now - DAY),
  notAfter: new Date(now + life),
});

/** A device that trusts the authority then believes it about no public site, even if its key is stolen. */
function privateNamesOnly() {
  const names = [
    ...PRIVATE_NETWORKS.map((iPAddress) => ({ iPAddress })),
    ...PRIVATE_DOMAINS.map((dNSName) => ({ dNSName })),
  ];
  const permittedSubtrees = new GeneralSubtrees(
    names.map((name) => new GeneralSubtree({ base: new GeneralName(name) })),
  );
  return new x509.Extension(
    id_ce_nameConstraints,
    true,
    AsnConvert.serialize(new NameConstraints({ permittedSubtrees })),
  );
}

async function createAuthority(file: string, now: number): Promise<string> {
  const keys = await newKeys();
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    // The suffix tells two installations on one machine apart.
    name: [{ CN: [`Visitor Sign on ${machineName()} ${randomBytes(2).toString('hex')}`] }],
    keys,
    signingAlgorithm: ALGORITHM,
    ...validity(now, AUTHORITY_LIFE),
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      forServers(),
      privateNamesOnly(),
    ],
  });
  const pem = `${certificate.toString('pem')}\n${pemOf(keys.privateKey)}`;
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  await writeFile(`${file}.new`, pem, { mode: 0o600, flush: true });
  await rename(`${file}.new`, file);
  return pem;
}

async function authorityFrom(pem: string): Promise<Authority> {
  const certificate = new X509Certificate(pem);
  const issuer = new x509.X509Certificate(new Uint8Array(certificate.raw));
  const key = createPrivateKey(pem).export({ type: 'pkcs8', format: 'der' });
  const signingKey = await crypto.subtle.importKey('pkcs8', key, ALGORITHM, false, ['sign']);
  const issuerKeyId = await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey);
  return {
    name: issuer.subjectName.getField('CN').join(),
    certificate,
    async issue(names, now) {
      const keys = await newKeys();
      const issued = await x509.X509CertificateGenerator.create({
        subject: 'CN=Visitor Sign server',
        issuer: issuer.subjectName,
        publicKey: keys.publicKey,
        signingKey,
        signingAlgorithm: ALGORITHM,
        ...validity(now, CERTIFICATE_LIFE),
        extensions: [
          new x509.BasicConstraintsExtension(false, undefined, true),
          new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
          new x509.SubjectAlternativeNameExtension(
            names.map((value): x509.JsonGeneralName => ({ type: isIP(value) ? 'ip' : 'dns', value })),
          ),
          issuerKeyId,
          forServers(),
        ],
      });
      return { cert: issued.toString('pem'), key: pemOf(keys.privateKey) };
    },
  };
}

/** The data folder's own certificate authority. It is made on first use, and again once it has expired. */
export async function openAuthority(dataFolder: string, now: number): Promise<Authority> {
  const file = join(dataFolder, 'tls', 'authority.pem');
  try {
    const kept = await readFile(file, 'utf8').catch((error) => {
      if (error.code !== 'ENOENT') throw error;
    });
    const lasts = kept && new X509Certificate(kept).validToDate.getTime() > now;
    return await authorityFrom(lasts ? kept : await createAuthority(file, now));
  } catch (error) {
    throw new StartupError(
      `Cannot use the certificate authority in ${file} (${error}). Remove the file to get a new one, which every device must then trust.`,
    );
  }
}
