import type { Server } from 'node:net';
import type { Context } from '../context.ts';
import { type Settings, StartupError } from '../settings.ts';
import type { Credentials } from './renewal.ts';

export interface Https {
  credentials: Credentials;
  /** Lines for whoever started the server, once it is attached. */
  advice(ctx: Context): string[];
  /** Keeps the listening server's certificate current. */
  attach(server: Server, ctx: Context): void;
}

/** Nothing, where the server speaks plain HTTP. */
export async function openHttps(settings: Settings, now: () => number): Promise<Https | undefined> {
  const { lan, tlsCert, tlsKey } = settings;
  if (!tlsCert && !tlsKey) return lan ? (await import('./lan.ts')).openLan(settings, now) : undefined;
  if (lan)
    throw new StartupError(
      '--lan makes its own certificate. Leave it out, or unset VISITOR_SIGN_TLS_CERT and VISITOR_SIGN_TLS_KEY.',
    );
  if (!tlsCert || !tlsKey) throw new StartupError('Set both VISITOR_SIGN_TLS_CERT and VISITOR_SIGN_TLS_KEY.');
  return (await import('./supplied.ts')).openSupplied(tlsCert, tlsKey);
}
