import { keyedHash } from '../common/index.ts';

/** Lets a tablet see that someone is already signed in without holding their normalised e-mail or phone. */
export const contactHash = (hashKey: string, contact: string): string =>
  keyedHash(hashKey, 'contact', contact);
