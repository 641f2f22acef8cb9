import { keyedHash } from '../common/index.ts';

/** Tablets check these with no network. `key` is the account's hash key. */
export const pinHash = (key: string, userId: string, pin: string): string =>
  keyedHash(key, 'pin', `${userId}:${pin}`);

export const passHash = (key: string, passSecret: string): string => keyedHash(key, 'pass', passSecret);
