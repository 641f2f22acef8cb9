import type { SendMailOptions } from 'nodemailer';
import {
  type Delivery,
  type Envelope,
  PermanentFailure,
  reasonOf,
  Throttled,
  withoutSecrets,
} from './delivery.ts';
import type { FileStore } from './file-store.ts';
import type { Post } from './http-post.ts';
import { fetchAccessToken, type OAuthClient } from './oauth.ts';

export interface Mailer {
  send(mail: SendMailOptions, envelope: Envelope): Promise<Delivery>;
  close(): void;
}

export interface Relay {
  server:
    | { url: string }
    | { host: string; port: number; secure: boolean; requireTLS: boolean; ignoreTLS: boolean };
  connections: number;
  login?: { user: string; password: string } | { user: string; oauth: OAuthClient };
}

/** Low enough that a second attempt still comes within a minute of the sign-in. */
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

/** SMTP has no code for "slow down", so it is known by the words of a deferral. */
const RATE_LIMITED = /\brate\b|throttl|concurrent|too many/i;
const RATE_PAUSE_MS = 20_000;

function judge(error: Error & { responseCode?: number }, secret?: string): Error {
  const reason = withoutSecrets(reasonOf(error), [secret]);
  const code = error.responseCode ?? 0;
  if (code >= 500) return new PermanentFailure(reason);
  // A 450 or 452 is about one mailbox, and must not pause everyone's mail.
  const aboutServer = code >= 400 && code !== 450 && code !== 452;
  return aboutServer && RATE_LIMITED.test(reason) ? new Throttled(reason, RATE_PAUSE_MS) : new Error(reason);
}

type Auth = { user: string; pass: string } | { type: 'OAuth2'; user: string; accessToken: string };

async function pooledMailer({ server, connections }: Relay, auth?: Auth): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');
  const pool = { pool: true, maxConnections: connections, maxMessages: 1000, maxRequeues: 1 } as const;
  const transport = createTransport({ ...server, ...(auth && { auth }), ...pool, ...TIMEOUTS });
  return {
    async send(mail) {
      await transport.sendMail(mail).catch((error) => {
        throw judge(error, auth && ('pass' in auth ? auth.pass : auth.accessToken));
      });
      return { status: 'sent' };
    },
    close: () => transport.close(),
  };
}

export interface OpenMailer {
  mailer: Mailer;
  /** When its access token runs out. */
  until: number;
}

export async function smtpMailer(relay: Relay, post: Post): Promise<OpenMailer> {
  const { login } = relay;
  if (login && 'oauth' in login) {
    const { token, until } = await fetchAccessToken(post, login.oauth);
    return {
      mailer: await pooledMailer(relay, { type: 'OAuth2', user: login.user, accessToken: token }),
      until,
    };
  }
  const auth = login && { user: login.user, pass: login.password };
  return { mailer: await pooledMailer(relay, auth), until: Number.POSITIVE_INFINITY };
}

export async function outboxMailer(outbox: FileStore): Promise<Mailer> {
  const { default: MailComposer } = await import('nodemailer/lib/mail-composer');
  return {
    async send(mail, { id }) {
      const outboxFile = `email/${id}.eml`;
      await outbox.put(outboxFile, await new MailComposer(mail).compile().build());
      return { status: 'waiting', outboxFile };
    },
    close() {},
  };
}
