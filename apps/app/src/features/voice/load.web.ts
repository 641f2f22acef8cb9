import type { Spoken } from './load';

export const loadSpoken = (): Promise<Spoken> => import('./spoken-sign-in');
