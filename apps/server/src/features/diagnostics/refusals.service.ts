import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import { newId } from '../../db/tables.ts';
import { type Actor, type HttpError, NotPermitted } from '../../http/errors.ts';
import { insertRefusal } from './refusals.repository.ts';

export async function recordRefusal(
  ctx: Context,
  { accountId, name }: Actor,
  action: string,
  error: HttpError,
): Promise<void> {
  const { code, message } = error.body;
  await ctx.db.write(({ sql }) =>
    insertRefusal(sql, { id: newId(), accountId, at: ctx.now(), actor: name, action, code, message }),
  );
  ctx.bus.changed(accountId, 'refusals');
}

/** Notes a request that failed, if it was a write that its caller may not make. */
export async function recordRefusedWrite(ctx: Context, error: Error, request: FastifyRequest): Promise<void> {
  if (!(error instanceof NotPermitted) || ['GET', 'HEAD'].includes(request.method)) return;
  const action = `${request.method} ${request.routeOptions.url?.replace('/accounts/:accountId', '')}`;
  await recordRefusal(ctx, error.actor, action, error).catch((failure) =>
    ctx.log.error({ err: failure }, 'Refusal not recorded'),
  );
}
