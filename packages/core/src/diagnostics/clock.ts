import { MINUTE } from '../time/index.ts';

/** Whether a device's clock is far enough from the server's to be worth setting. */
export const isClockWrong = (skewMs: number): boolean => Math.abs(skewMs) >= 2 * MINUTE;
