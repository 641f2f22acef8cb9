import type { Server } from 'node:net';
import { Server as TlsServer } from 'node:tls';
import type { Context } from '../context.ts';

export interface Credentials {
  cert: string;
  key: string;
}

export const LOOK_EVERY_MS = 10_000;

/** Gives new connections whichever certificate is current. Open ones, kiosks' sockets among them, carry on. */
export function keepRenewed(
  server: Server,
  ctx: Context,
  first: Credentials,
  current: () => Promise<Credentials>,
) {
  let serving = first.cert;
  let warned = false;
  async function look() {
    try {
      const credentials = await current();
      warned = false;
      if (credentials.cert === serving || !(server instanceof TlsServer)) return;
      server.setSecureContext(credentials);
      serving = credentials.cert;
      ctx.log.info('Serving a new certificate');
    } catch (error) {
      if (!warned)
        ctx.log.warn({ err: error }, 'No new certificate can be had, so the last one stays in use');
      warned = true;
    }
  }
  const timer = setInterval(look, LOOK_EVERY_MS);
  ctx.closing.addEventListener('abort', () => clearInterval(timer));
}
