import type { LookupAddress } from 'node:dns';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { pauseAskedBy } from '@visitor-sign/core/notifications';
import { allowedAddresses } from './address-guard.ts';
import { Throttled, withoutSecrets } from './delivery.ts';

const TIMEOUT_SECONDS = 15;
const MAX_ANSWER_LENGTH = 16_384;
const MAX_QUOTE_LENGTH = 200;
/** Shorter parts of an address are words such as "services", which hide nothing. */
const SECRET_PART = /[\w%-]{12,}/g;

export interface Posting {
  url: string;
  body: string | URLSearchParams;
  headers?: Record<string, string>;
}

export interface Answer {
  status: number;
  text: string;
}

/** Posts JSON or a form to an address that an admin chose. It follows no redirect, and a 429 is thrown. */
export type Post = (posting: Posting) => Promise<Answer>;

function open(url: URL, addresses: LookupAddress[], { body, headers }: Posting, signal: AbortSignal) {
  const type = typeof body === 'string' ? 'application/json' : 'application/x-www-form-urlencoded';
  return new Promise<IncomingMessage>((resolve, reject) => {
    (url.protocol === 'https:' ? https : http)
      .request(url, {
        method: 'POST',
        headers: { 'content-type': type, 'user-agent': 'Visitor-Sign', ...headers },
        agent: false,
        lookup: (_host, { all }, done) =>
          all ? done(null, addresses) : done(null, addresses[0]?.address ?? '', addresses[0]?.family),
        signal,
      })
      .on('response', resolve)
      .on('error', reject)
      .end(body.toString());
  });
}

async function readStart(response: IncomingMessage): Promise<string> {
  let text = '';
  for await (const chunk of response.setEncoding('utf8')) {
    text += chunk;
    if (text.length > MAX_ANSWER_LENGTH) break;
  }
  return text;
}

export function createPost(networks: readonly string[], closing: AbortSignal): Post {
  return async (posting) => {
    const url = new URL(posting.url);
    const timeout = AbortSignal.timeout(TIMEOUT_SECONDS * 1000);
    try {
      const addresses = await allowedAddresses(url, networks);
      const response = await open(url, addresses, posting, AbortSignal.any([timeout, closing]));
      const secrets = `${url.pathname}${url.search}`.match(SECRET_PART) ?? [];
      const text = withoutSecrets(await readStart(response), secrets);
      if (response.statusCode === 429)
        throw new Throttled(
          `${url.host} answered 429: too many messages at once`,
          pauseAskedBy(response.headers['retry-after'], Date.now()),
        );
      return { status: response.statusCode ?? 0, text };
    } catch (error) {
      throw timeout.aborted
        ? new Error(`${url.host} did not answer within ${TIMEOUT_SECONDS} seconds`)
        : error;
    }
  };
}

export const isSuccess = ({ status }: Answer) => status >= 200 && status < 300;

export function describeRefusal(who: string, { status, text }: Answer): string {
  if (status >= 300 && status < 400) return `${who} answered ${status}, and redirects are not followed`;
  return `${who} answered ${status}${text && `: ${text.slice(0, MAX_QUOTE_LENGTH)}`}`;
}

/** An answer's JSON, or undefined if it is something else. */
export function jsonOf({ text }: Answer): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
