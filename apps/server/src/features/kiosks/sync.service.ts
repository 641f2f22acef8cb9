import {
  type DoorTime,
  type Fact,
  type FactResult,
  fact as factSchema,
  type SyncRequest,
  type SyncResponse,
} from '@visitor-sign/core/kiosks';
import type { Context } from '../../context.ts';
import { inChunks } from '../../db/chunks.ts';
import { parse } from '../../http/errors.ts';
import type { Caller, KioskCaller, StaffCaller } from '../access/index.ts';
import { endGroup } from '../alerts/index.ts';
import { type Configuration, configurationOf, entryPoints } from '../configuration/index.ts';
import { resultOfFact } from '../diagnostics/index.ts';
import { applyKioskFact } from '../emergency/index.ts';
import { recordPrintReport } from '../printing/index.ts';
import { prepareSignIn, recordSignOut, type StoredVisit } from '../visits/index.ts';
import { toPresence } from './cache.service.ts';
import { updateKiosk } from './kiosks.repository.ts';
import { requireKiosk } from './kiosks.service.ts';
import { originFinder } from './origins.service.ts';
import { latestUnnoted, type TimedFact, timeFacts } from './timing.service.ts';

/** Their photos share the cores and the waits for the disk. */
const PREPARED_AT_ONCE = 8;

/** Queues one fact's write as soon as it is called, and gives the visits that the fact touched. */
type Apply = () => Promise<StoredVisit[]>;

async function prepare(
  ctx: Context,
  config: Configuration,
  kiosk: KioskCaller,
  fact: Fact,
  time: DoorTime,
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
      return () =>
        ctx.db.write((tx) => recordSignOut({ ctx, tx, config, entryPointId: kiosk.entryPointId }, signOut));
    }
    case 'print':
      return () => recordPrintReport(ctx, kiosk, fact.report).then(() => []);
    case 'groupEnd':
      return () => ctx.db.write((tx) => endGroup(ctx, tx, accountId, fact.groupId)).then(() => []);
    default:
      return () => applyKioskFact(ctx, config, kiosk, fact, time.at).then(() => []);
  }
}

/** Applies a tablet's facts in order, each once however often it is sent. */
async function applyFacts(
  ctx: Context,
  config: Configuration,
  caller: Caller,
  facts: TimedFact[],
): Promise<FactResult[]> {
  const kioskOf = originFinder(ctx, caller);
  async function stepOf(one: TimedFact): Promise<TimedFact & { apply: Apply }> {
    try {
      const fact = parse(factSchema, one.sent);
      return { ...one, apply: await prepare(ctx, config, await kioskOf(one.origin), fact, one.time) };
    } catch (error) {
      return { ...one, apply: () => Promise.reject(error) };
    }
  }
  const steps = await inChunks(facts, (some) => Promise.all(some.map(stepOf)), PREPARED_AT_ONCE);

  return Promise.all(
    steps.map(({ sent: { id }, isRepeat, apply }) =>
      resultOfFact(ctx, caller, { id, isNew: !isRepeat }, async () =>
        (await apply()).map((visit) => toPresence(config, visit)),
      ),
    ),
  );
}

export async function syncKiosk(
  ctx: Context,
  kiosk: KioskCaller,
  request: SyncRequest,
  receivedAt: number,
): Promise<SyncResponse> {
  const config = await configurationOf(ctx, kiosk);
  const noted = await requireKiosk(ctx.db.read, kiosk, kiosk.id);
  const recovered = await latestUnnoted(ctx.db.read, noted, request);
  const { facts, latest } = timeFacts(config, request, receivedAt, recovered ?? noted);
  const results = await applyFacts(ctx, config, kiosk, facts);
  const device = JSON.stringify(request.device);
  const report = {
    ...(latest ?? recovered),
    lastSeenAt: ctx.now(),
    clockSkewMs: receivedAt - request.sentAt,
    device,
  };
  await ctx.db.write(({ sql }) => updateKiosk(sql, kiosk.id, report));
  return { serverTime: ctx.now(), results };
}

/** An admin's credential stands in for the one that was revoked. */
export async function recoverFacts(
  ctx: Context,
  admin: StaffCaller,
  request: SyncRequest,
  receivedAt: number,
): Promise<SyncResponse> {
  const config = await configurationOf(ctx, admin);
  const { facts } = timeFacts(config, request, receivedAt, { lastSeq: -1, lastFactAt: null });
  const results = await applyFacts(ctx, config, admin, facts);
  return { serverTime: ctx.now(), results };
}
