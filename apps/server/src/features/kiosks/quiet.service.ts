import { isSilenceNews, QUIET_AFTER } from '@visitor-sign/core/kiosks';
import { localTime, MINUTE } from '@visitor-sign/core/time';
import { type Context, perServer } from '../../context.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { buildings, configurationOf, entryPoints } from '../configuration/index.ts';
import { addressesOf, type Composer, queueMessages } from '../notifications/index.ts';
import { listUsersWithRole } from '../users/index.ts';
import { findKiosk, type KioskRow, listUntoldQuiet, markQuietTold } from './kiosks.repository.ts';

/** A longer gap between two looks means that the server was away, and so could not have heard anyone. */
const LONGEST_GAP = 5 * MINUTE;

const watch = perServer((ctx) => ({ since: ctx.now(), lastLook: ctx.now() }));

async function tellAdmins(ctx: Context, { id, accountId, buildingId, lastSeenAt }: KioskRow): Promise<void> {
  const config = await configurationOf(ctx, { accountId });
  const hours = config.find(buildings, buildingId)?.openingHours ?? [];
  if (lastSeenAt === null || !isSilenceNews(lastSeenAt, hours, config.offsetsOf(buildingId), ctx.now()))
    return;
  await ctx.db.write(async (tx) => {
    if (!(await markQuietTold(tx.sql, id, lastSeenAt, ctx.now()))) return;
    const admins = await listUsersWithRole(tx.sql, accountId, ['admin', 'owner'], buildingId);
    const outgoing = { accountId, buildingId, kind: 'kioskQuiet', payload: { id, lastSeenAt } };
    await queueMessages(ctx, tx, outgoing, addressesOf(admins));
  });
}

export const quietKiosks: Job = {
  name: 'quiet-kiosks',
  everyMs: MINUTE,
  async run(ctx) {
    const [now, watched] = [ctx.now(), watch(ctx)];
    if (now - watched.lastLook > LONGEST_GAP) watched.since = now;
    watched.lastLook = now;
    if (now - watched.since < QUIET_AFTER) return false;
    for (const kiosk of await listUntoldQuiet(ctx.db.read, now - QUIET_AFTER)) await tellAdmins(ctx, kiosk);
    return false;
  },
};

export const composeKioskQuiet: Composer = async (ctx, { accountId, payload }) => {
  const { id, lastSeenAt }: { id: string; lastSeenAt: number } = JSON.parse(payload);
  const kiosk = await findKiosk(ctx.db.read, accountId, id);
  if (kiosk?.lastSeenAt !== lastSeenAt) return null;
  const config = await configurationOf(ctx, { accountId });
  const place = [config.find(entryPoints, kiosk.entryPointId), config.find(buildings, kiosk.buildingId)]
    .map((one) => one?.name)
    .join(', ');
  const since = localTime(config.offsetsOf(kiosk.buildingId), lastSeenAt).format('D MMM HH:mm');
  return {
    subject: `${kiosk.label} at ${place} has gone quiet`,
    lead: `${kiosk.label} at ${place} has not been heard from since ${since}. Check its power and network.`,
    paragraphs: [
      'If it is still on, it goes on signing people in. Until it is back, their hosts are not told and they are on no other device’s roll call.',
      'You will not be told again unless it comes back and goes quiet once more.',
    ],
    actions: [{ label: 'Open Diagnostics', url: `${ctx.publicUrl}/admin/diagnostics` }],
  };
};
