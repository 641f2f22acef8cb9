import { randomUUID } from 'expo-crypto';

/** A random UUID. Hermes has no `crypto` of its own. */
export function randomId(): string {
  return randomUUID();
}
