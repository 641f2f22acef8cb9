import {
  doorTime,
  type Fact,
  type FactResult,
  fact as factSchema,
  type SyncRequest,
  type SyncResponse,
} from '@visitor-sign/core/kiosks';
import { MINUTE } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import { HttpError, parse } from '../../http/errors.ts';
import type { KioskCaller } from '../access/index.ts';
import { endGroup } from '../alerts/index.ts';
import { type Configuration, configurationOf, entryPoints } from '../configuration/index.ts';
import { recordRefusal } from '../diagnostics/index.ts';
import { prepareSignIn, recordSignOut, type StoredVisit } from '../visits/index.ts';
import { toPresence } from './cache.service.ts';
import { updateKiosk } from './kiosks.repository.ts';
import { requireKiosk } from './kiosks.service.ts';

/** Queues one fact's write as soon as it is called, and gives the visits that the fact touched. */
type Apply = () => Promise<StoredVisit[]>;

async function prepare(
  ctx: Context,
  config: Configuration,
  kiosk: KioskCaller,
  fact: Fact,
  time: ReturnType<typeof doorTime>,
): Promise<Apply> {
  const { accountId, buildingId } = kiosk;
  switch (fact.kind) {
    case 'signIn': {
      const { id, arrival } = fact;
      const record = await prepareSignIn(ctx, config, {
        id,
        arrival,
        entryPoint: config.referenced(entryPoints, kiosk.entryPointId, 'entryPointId'),
        channel: arrival.channel === 'voice' ? 'voice' : 'kiosk',
        at: time.at,
        clockCorrected: time.corrected,
        kioskId: kiosk.id,
      });
      return () =>
        record().then(({ visit, changed }) => [visit, ...changed.filter((other) => other.id !== id)]);
    }
    case 'signOut': {
      const signOut = {
        id: fact.id,
        visitId: fact.visitId,
        buildingId,
        at: time.at,
        source: 'kiosk',
        byName: kiosk.name,
      } as const;
      return () => ctx.db.write((tx) => recordSignOut({ ctx, tx, config }, signOut));
    }
    case 'groupEnd':
      return () => ctx.db.write((tx) => endGroup(ctx, tx, accountId, fact.groupId)).then(() => []);
  }
}

/**
 * Applies a tablet's facts in order, each once however often it is sent. A fact that cannot be applied is
 * refused alone. A fault of ours fails the whole request, and the tablet sends it again.
 */
export async function syncKiosk(
  ctx: Context,
  kiosk: KioskCaller,
  request: SyncRequest,
  receivedAt: number,
): Promise<SyncResponse> {
  const config = await configurationOf(ctx, kiosk);
  const before = await requireKiosk(ctx.db.read, kiosk, kiosk.id);
  const skew = receivedAt - request.sentAt;
  let { lastSeq, lastFactAt } = before;

  const steps: { id: string; apply: Apply }[] = [];
  for (const sent of request.facts) {
    try {
      const fact = parse(factSchema, sent);
      const isLatest = fact.seq > lastSeq;
      // A tablet that was paired again may still hold facts from before, so its pairing bounds nothing.
      const notBefore = isLatest && lastFactAt !== null ? lastFactAt + 1 : config.account.createdAt - MINUTE;
      const time = doorTime(fact.at, { skew, notBefore, now: ctx.now() });
      if (isLatest) [lastSeq, lastFactAt] = [fact.seq, time.at];
      steps.push({ id: sent.id, apply: await prepare(ctx, config, kiosk, fact, time) });
    } catch (error) {
      steps.push({ id: sent.id, apply: () => Promise.reject(error) });
    }
  }

  const results = await Promise.all(
    steps.map(async ({ id, apply }): Promise<FactResult> => {
      try {
        return { id, status: 'applied', presence: (await apply()).map((visit) => toPresence(config, visit)) };
      } catch (error) {
        if (!(error instanceof HttpError)) throw error;
        await recordRefusal(ctx, kiosk, `Sync of ${id}`, error);
        return { id, status: 'refused', code: error.body.code, message: error.body.message };
      }
    }),
  );

  const report = {
    lastSeenAt: ctx.now(),
    clockSkewMs: skew,
    lastSeq,
    lastFactAt,
    device: JSON.stringify(request.device),
  };
  await ctx.db.write(({ sql }) => updateKiosk(sql, kiosk.id, report));
  return { serverTime: ctx.now(), results };
}
