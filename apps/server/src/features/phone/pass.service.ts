import { hash } from 'node:crypto';
import type { Pass } from '@visitor-sign/core/phone';
import { DAY, localTime, toIso } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import { newId } from '../../db/tables.ts';
import { conflict, HttpError } from '../../http/errors.ts';
import { bearerToken, type Guard } from '../../http/route.ts';
import { type Configuration, configurationOf } from '../configuration/index.ts';
import {
  findVisit,
  recordSignOut,
  type StoredVisit,
  type VisitChange,
  type VisitWrite,
} from '../visits/index.ts';
import { CALLS_PER_PASS } from './limits.ts';
import { passCode } from './proof.service.ts';

/** Longer than the longest stay that a visitor type can set. */
const PASS_LIFETIME = 45 * DAY;
/** Shorter than the time after which proxies give up on a silent request. */
const LONGEST_WAIT_MS = 25_000;

export interface PassHolder {
  ctx: Context;
  config: Configuration;
  visit: StoredVisit;
}

declare module '../../context.ts' {
  interface Feature {
    /** What this feature adds to a visitor's pass. Call `refreshPasses` when that changes. */
    onPass?(holder: PassHolder): Promise<Partial<Pass>>;
  }
}

export const passToken = (ctx: Context, { id, accountId }: StoredVisit): string =>
  ctx.tokens.sign('phone-pass', { sub: id, accountId }, PASS_LIFETIME);

const noPass = () => new HttpError(401, 'pass_unknown', 'This pass is no longer valid');

async function holderOf(ctx: Context, { id, accountId }: { id: string; accountId: string }) {
  const visit = await findVisit(ctx.db.read, accountId, id);
  if (!visit) throw noPass();
  return { ctx, visit, config: await configurationOf(ctx, visit) };
}

export const passHolder: Guard<PassHolder> = {
  allows: 'the phone that made the visit',
  async admit(ctx, request) {
    const claims = ctx.tokens.verify('phone-pass', bearerToken(request));
    if (!claims) throw noPass();
    await ctx.limits.spend(CALLS_PER_PASS, claims.sub);
    return holderOf(ctx, { id: claims.sub, accountId: String(claims.accountId) });
  },
};

export async function passOf(holder: PassHolder): Promise<Pass> {
  const { ctx, config, visit } = holder;
  const content = {
    visitId: visit.id,
    status: visit.status,
    name: visit.name,
    hostName: visit.hostName,
    code: passCode(ctx, visit.id),
    inTime: localTime(config.offsetsOf(visit.buildingId), visit.inAt).format('HH:mm'),
    inDay: visit.day,
    outAt: visit.outAt === null ? null : toIso(visit.outAt),
  };
  for (const feature of ctx.features) Object.assign(content, await feature.onPass?.(holder));
  return { ...content, version: hash('sha256', JSON.stringify(content), 'base64url').slice(0, 16) };
}

/** Has one visit's open pass, or every open pass of the account, look again. */
export function refreshPasses(ctx: Context, accountId: string, visitId?: string): void {
  ctx.bus.publish(accountId, { to: 'passes', visitId }, { type: 'changed', resource: 'pass' });
}

export async function wakePass({ ctx, tx }: VisitWrite, { before, after }: VisitChange): Promise<void> {
  if (before && after.channel === 'phone')
    tx.afterCommit(() => refreshPasses(ctx, after.accountId, after.id));
}

/** The pass, as soon as it is not the version `seen`. After a while, or once `gone`, it is given as it is. */
export async function nextPass({ ctx, visit }: PassHolder, seen: string, gone: AbortSignal): Promise<Pass> {
  const over = AbortSignal.any([gone, ctx.closing]);
  const deadline = performance.now() + LONGEST_WAIT_MS;
  for (;;) {
    // Listening starts before reading, so that no change falls between the two.
    const woken = Promise.withResolvers<void>();
    const wake = () => woken.resolve();
    const timer = setTimeout(wake, Math.max(0, deadline - performance.now()));
    over.addEventListener('abort', wake);
    const unsubscribe = ctx.bus.subscribe(visit.accountId, (notice) => {
      if (notice.kind === 'gap') wake();
      if (notice.kind !== 'event' || notice.audience.to !== 'passes') return;
      if ((notice.audience.visitId ?? visit.id) === visit.id) wake();
    });
    try {
      const pass = await passOf(await holderOf(ctx, visit));
      if (pass.version !== seen || over.aborted || performance.now() >= deadline) return pass;
      await woken.promise;
      if (over.aborted) return pass;
    } finally {
      clearTimeout(timer);
      over.removeEventListener('abort', wake);
      unsubscribe();
    }
  }
}

export async function signOutByPass({ ctx, config, visit }: PassHolder): Promise<Pass> {
  await ctx.db.write(async (tx) => {
    const { status, id, buildingId } = (await findVisit(tx.sql, visit.accountId, visit.id)) ?? visit;
    // Reception must not lose sight of someone whom it has yet to decide on.
    if (status === 'held') throw conflict('wrong_status', 'Please speak to reception before you leave');
    if (status !== 'signedIn') return;
    const signOut = { id: newId(), visitId: id, buildingId, at: ctx.now(), byName: null };
    await recordSignOut({ ctx, tx, config }, { ...signOut, source: 'phone' });
  });
  return passOf(await holderOf(ctx, visit));
}
