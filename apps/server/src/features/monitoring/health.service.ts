import type { Context } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import { hasAnyAccount } from '../accounts/index.ts';

const ANSWER_WITHIN_MS = 3000;

/** Null if the database fails or keeps silent, which is when a monitor most needs an answer. */
export async function unlessDatabaseDown<T>(ctx: Context, reading: Promise<T>): Promise<T | null> {
  const late = Promise.withResolvers<never>();
  const timer = setTimeout(() => late.reject(new Error('Timed out')), ANSWER_WITHIN_MS);
  try {
    return await Promise.race([reading, late.promise]);
  } catch (error) {
    ctx.log.warn({ err: error }, 'The database does not answer');
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** Once the server is stopping, every new request is answered 503 before it gets here. */
export async function requireReady(ctx: Context): Promise<void> {
  if ((await unlessDatabaseDown(ctx, hasAnyAccount(ctx.db.read))) === null)
    throw new HttpError(503, 'database_down', 'The database does not answer');
  if (ctx.db.peers?.isLinked === false)
    throw new HttpError(503, 'not_linked', "This process does not hear the others' events");
}
