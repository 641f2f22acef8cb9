import * as later from './later';

export type LaterSteps = typeof later;

/** An installed app is one bundle, so there is nothing to fetch. */
export const loadLater = async (): Promise<LaterSteps> => later;
