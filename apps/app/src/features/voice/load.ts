import * as spoken from './spoken-sign-in';

export type Spoken = typeof spoken;

/** An installed app is one bundle, so there is nothing to fetch. */
export const loadSpoken = async (): Promise<Spoken> => spoken;
