import { keyedHash } from '../common/index.ts';
import { normaliseEmail } from '../contacts/index.ts';
import { nameKeys } from '../names/index.ts';

interface Identity {
  name: string;
  email: string | null;
}

/** A visitor matches an entry when the two share a key: the whole name, or the e-mail address. */
export function watchKeys({ name, email }: Identity): string[] {
  const address = email && normaliseEmail(email);
  return address ? [...nameKeys(name), address] : nameKeys(name);
}

export const watchHash = (hashKey: string, watchKey: string): string => keyedHash(hashKey, 'watch', watchKey);

export function isBlocked(hashKey: string, hashes: ReadonlySet<string>, visitor: Identity): boolean {
  return hashes.size > 0 && watchKeys(visitor).some((key) => hashes.has(watchHash(hashKey, key)));
}

/** For a console, which may read the entries themselves. */
export function isBlockedBy(entries: readonly (Identity & { kind: string })[], visitor: Identity): boolean {
  const keys = new Set(watchKeys(visitor));
  return entries.some((entry) => entry.kind === 'blocked' && watchKeys(entry).some((key) => keys.has(key)));
}
