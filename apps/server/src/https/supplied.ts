import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { StartupError } from '../settings.ts';
import type { Https } from './index.ts';
import { type Credentials, keepRenewed } from './renewal.ts';

async function readPem<T>(setting: string, file: string, parse: (pem: string) => T) {
  try {
    const pem = await readFile(file, 'utf8');
    return { pem, parsed: parse(pem) };
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    const fault = syscall ? `cannot be read (${code})` : 'is not in PEM form, or needs a passphrase';
    throw new StartupError(`${file}, which ${setting} names, ${fault}.`);
  }
}

/** A certificate that something else obtains and renews, such as certbot. */
export async function openSupplied(certFile: string, keyFile: string): Promise<Https> {
  async function read(): Promise<Credentials> {
    const cert = await readPem('VISITOR_SIGN_TLS_CERT', certFile, (pem) => new X509Certificate(pem));
    const key = await readPem('VISITOR_SIGN_TLS_KEY', keyFile, createPrivateKey);
    // Also true for a moment during a renewal, when only one of the files is new.
    if (!cert.parsed.checkPrivateKey(key.parsed))
      throw new StartupError(
        `The key in ${keyFile} does not belong to the first certificate in ${certFile}.`,
      );
    return { cert: cert.pem, key: key.pem };
  }
  const credentials = await read();
  return {
    credentials,
    attach: (server, ctx) => keepRenewed(server, ctx, credentials, read),
    advice(ctx) {
      const end = new X509Certificate(credentials.cert).validToDate;
      const day = end.toISOString().slice(0, 10);
      return [
        end.getTime() < ctx.now()
          ? `The certificate expired on ${day}, so devices refuse it. Replace ${certFile}.`
          : `The certificate lasts until ${day}. A renewed one is taken up without a restart.`,
      ];
    },
  };
}
