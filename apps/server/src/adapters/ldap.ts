import { isIP } from 'node:net';
import {
  type DirectoryEntry,
  type LdapFailure,
  type LdapSettings,
  type LdapStage,
  USUAL_FILTERS,
  usualPort,
} from '@visitor-sign/core/directory';
import { Client, type Entry, FilterParser, ResultCodeError } from 'ldapts';
import { reasonOf, withoutSecrets } from './delivery.ts';

const CONNECT_MS = 10_000;
const ANSWER_MS = 30_000;
/** Below the limits of OpenLDAP (500) and Active Directory (1,000) for one answer. */
const PAGE_SIZE = 250;
const MAX_PEOPLE = 100_000;

const ATTRIBUTES = [
  'objectGUID',
  'entryUUID',
  'displayName',
  'cn',
  'mail',
  'mobile',
  'telephoneNumber',
  'department',
  'departmentNumber',
  'ou',
];

/** By LDAP result code. */
const ADVICE: Record<number, string> = {
  3: 'The server stopped at its time limit before the list was whole.',
  4: 'The server stopped at its size limit before the list was whole. Let this account page through all people.',
  8: 'The server asks for an encrypted connection.',
  10: 'The base lies on another server.',
  11: 'The server stopped at one of its limits before the list was whole.',
  13: 'The server asks for an encrypted connection.',
  32: 'The base does not exist, or this account may not see it.',
  34: 'This is not a distinguished name such as ou=People,dc=example,dc=com.',
  49: 'The account or its password is wrong.',
  50: 'This account may not read the directory.',
};
const UNREACHABLE = /ECONNREFUSED|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|ETIMEDOUT|Connection timeout/;

function toEntry(entry: Entry): DirectoryEntry {
  // Servers answer in their own letter case, and with a list where there are several values.
  const values = new Map(
    Object.entries(entry).map(([name, value]) => [name.toLowerCase(), [value].flat()[0]]),
  );
  const first = (...names: string[]) =>
    names.map((name) => values.get(name)).find((value) => value?.length) ?? '';
  const key = first('objectguid', 'entryuuid', 'dn');
  return {
    key: typeof key === 'string' ? key.toLowerCase() : key.toString('hex'),
    name: String(first('displayname', 'cn')),
    email: String(first('mail')),
    phone: String(first('mobile', 'telephonenumber')),
    department: String(first('department', 'ou', 'departmentnumber')),
  };
}

/** Why the text is no search filter, or null if it is one. */
export function filterProblem(filter: string): string | null {
  try {
    FilterParser.parseString(filter);
    return null;
  } catch (error) {
    return reasonOf(error);
  }
}

function explain(error: unknown, reached: LdapStage, { security }: LdapSettings): LdapFailure {
  const reason = reasonOf(error);
  if (error instanceof ResultCodeError)
    return { stage: reached, message: `${ADVICE[error.code] ?? 'The server refused.'} (${reason})` };
  if (UNREACHABLE.test(reason))
    return { stage: 'connect', message: `The server cannot be reached. (${reason})` };
  // The first request opens the connection, so with LDAPS a failed handshake shows when binding.
  if (reached === 'tls' || (reached === 'bind' && security === 'ldaps'))
    return {
      stage: 'tls',
      message: `No trusted encrypted connection was made. Check the port and the CA certificate. (${reason})`,
    };
  return { stage: reached, message: reason };
}

/** Hands over every person, page by page. Unless it answers null, what it handed over is not the whole. */
export async function readDirectory(
  settings: LdapSettings & { password: string },
  signal: AbortSignal,
  onPage: (entries: DirectoryEntry[]) => void,
): Promise<LdapFailure | null> {
  const { ldapHost: host, security, password } = settings;
  // Many servers take an empty password as an anonymous bind, and report success.
  if (!password) return { stage: 'bind', message: 'The password is empty.' };

  const tlsOptions = {
    host,
    ca: settings.caCertificate ?? undefined,
    servername: isIP(host) ? undefined : host,
  };
  const client = new Client({
    url: `${security === 'ldaps' ? 'ldaps' : 'ldap'}://${host}:${settings.port ?? usualPort(security)}`,
    connectTimeout: CONNECT_MS,
    timeout: ANSWER_MS,
    ...(security === 'ldaps' && { tlsOptions }),
  });
  const hangUp = () => void client.unbind().catch(() => {});
  signal.addEventListener('abort', hangUp);
  let stage: LdapStage = 'tls';
  try {
    if (security === 'starttls') await client.startTLS(tlsOptions);
    stage = 'bind';
    await client.bind(settings.bindDn, password);
    stage = 'search';
    const pages = client.searchPaginated(settings.baseDn, {
      filter: settings.filter ?? USUAL_FILTERS[settings.kind],
      attributes: ATTRIBUTES,
      explicitBufferAttributes: ['objectGUID'],
      paged: { pageSize: PAGE_SIZE },
      timeLimit: 0,
    });
    let count = 0;
    for await (const { searchEntries } of pages) {
      signal.throwIfAborted();
      count += searchEntries.length;
      if (count > MAX_PEOPLE) throw new Error(`The filter finds more than ${MAX_PEOPLE} people. Narrow it.`);
      onPage(searchEntries.map(toEntry));
    }
    // The client reconnects by itself, as nobody, and then sees fewer people.
    if (!client.isBound) throw new Error('The connection broke before the list was whole.');
    return null;
  } catch (error) {
    const failure = explain(error, stage, settings);
    return { ...failure, message: withoutSecrets(failure.message, [password]) };
  } finally {
    signal.removeEventListener('abort', hangUp);
    hangUp();
  }
}
