import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context.ts';

const ASK_EVERY_MS = 50;

/** Whether this process is the one that does the work. On SQLite there is no other. */
export const hasDuty = async ({ db }: Pick<Context, 'db'>, duty: string): Promise<boolean> =>
  db.peers?.claim(duty) ?? true;

/** Waits until no other process is doing work of this name. Within a process, the caller must take turns. */
export async function inTurnWithPeers<T>(ctx: Context, duty: string, work: () => Promise<T>): Promise<T> {
  while (!(await hasDuty(ctx, duty))) await sleep(ASK_EVERY_MS, null, { signal: ctx.closing });
  return work().finally(() => ctx.db.peers?.release(duty));
}
