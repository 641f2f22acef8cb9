import { AsyncLocalStorage } from 'node:async_hooks';
import { actionOf, fieldNames } from '@visitor-sign/core/audit';
import { ROLES } from '@visitor-sign/core/users';
import * as z from 'zod';
import type { Database, Transaction } from '../../db/database.ts';
import { newId } from '../../db/tables.ts';
import type { Route } from '../../http/route.ts';
import type { StaffCaller } from '../access/index.ts';
import { type AuditEvent, audit } from './audit.service.ts';

/** A request that has yet to be logged. */
interface Trail {
  due: boolean;
  record(tx: Transaction, result: unknown): Promise<void>;
}

const trails = new AsyncLocalStorage<Trail | undefined>();

const withId = z.object({ id: z.string() });
const withRole = z.object({ role: z.enum(ROLES) });
const putOff = z.object({ waitsFor: z.string() });
const dryRun = z.object({ dryRun: z.literal([true, 'true']) });

/** The same database, but a logged request's first write to succeed also writes its entry. */
export function withAuditTrail(db: Database): Database {
  return {
    ...db,
    write(job) {
      const trail = trails.getStore();
      if (!trail) return db.write(job);
      // The writer also runs other requests' jobs and their effects, which must not inherit this trail.
      return trails.run(undefined, () =>
        db.write(async (tx) => {
          const result = await job(tx);
          if (trail.due) await trail.record(tx, result);
          return result;
        }),
      );
    },
  };
}

const idOf = (record: unknown) => withId.safeParse(record).data?.id;

async function handleAndLog(route: Route, action: string, call: Parameters<Route['handle']>[0]) {
  const { ctx, params, body, request, reply } = call;
  // Every route under an account admits only its staff.
  const actor = call.caller as StaffCaller;
  const event: AuditEvent = {
    accountId: actor.accountId,
    actor,
    action,
    targetId: idOf(params),
    fields: route.method === 'PATCH' ? fieldNames(body) : [],
    role: withRole.safeParse(body).data?.role,
    address: request.ip,
  };
  const entryId = newId();
  const trail: Trail = {
    due: true,
    async record(tx, result) {
      event.targetId ??= idOf(result);
      // What must wait gets an entry of its own when it is done.
      if (putOff.safeParse(result).success) event.action = `${action}.asked`;
      await audit(ctx, tx, event, entryId);
      trail.due = false;
    },
  };
  try {
    const result = await trails.run(trail, () => route.handle(call));
    // An export writes nothing, and some writes tell a new record's id only in their answer.
    if (trail.due || (!event.targetId && idOf(result))) await ctx.db.write((tx) => trail.record(tx, result));
    return result;
  } catch (error) {
    // An export that broke off has still let something out.
    if (trail.due && reply.raw.headersSent) await ctx.db.write((tx) => trail.record(tx, undefined));
    throw error;
  } finally {
    trail.due = false;
  }
}

/** The route, with its calls logged if they are of a kind that the audit log keeps. */
export function watchRoute(route: Route): Route {
  const action = actionOf(route.method, route.path);
  if (!action) return route;
  return {
    ...route,
    handle: (call) =>
      dryRun.safeParse(call.query).success || dryRun.safeParse(call.body).success
        ? route.handle(call)
        : handleAndLog(route, action, call),
  };
}
