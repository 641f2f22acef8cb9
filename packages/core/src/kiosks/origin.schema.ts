import * as z from 'zod';
import { id } from '../common/index.ts';

/** A clock that nobody can set. It starts again with each run of the app, and may stand still in sleep. */
export const uptime = z.object({ run: id, ms: z.int() });
export type Uptime = z.output<typeof uptime>;

/** What a tablet knew as it recorded a fact. By the time that the fact is sent, all of it may have changed. */
export const factOrigin = z.object({
  kioskId: id,
  /** The server's time at the last contact, and how far the tablet's clock was behind it. */
  lastSync: z.object({ at: z.int(), skew: z.int() }).nullable(),
  uptime,
});
export type FactOrigin = z.output<typeof factOrigin>;
