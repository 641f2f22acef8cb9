import type { Reach } from '@visitor-sign/core/emergency';
import { MINUTE } from '@visitor-sign/core/time';
import { type Context, perServer } from '../../context.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { configurationOf } from '../configuration/index.ts';
import { alarmTopic, contact } from './contacts.service.ts';
import { type EmergencyRow, findRunning, listRunning } from './emergencies.repository.ts';
import { silentKiosksOf } from './lists.service.ts';
import { personOf } from './people.model.ts';
import { listNotReached, listOutcomes, listToContactAgain, updatePeople } from './people.repository.ts';
import { publishChange } from './publish.service.ts';

const CONTACT_EVERY = 5 * MINUTE;

/** The time of each person's last contact is on their row, so a restart loses no round. */
async function contactAgain(ctx: Context, emergency: EmergencyRow): Promise<void> {
  const { id, buildingId } = emergency;
  const config = await configurationOf(ctx, emergency);
  await ctx.db.write(async (tx) => {
    if ((await findRunning(tx.sql, buildingId))?.id !== id) return;
    const due = await listToContactAgain(tx.sql, id, ctx.now() - CONTACT_EVERY);
    await contact({ ctx, tx, config }, emergency, due, { repeat: true });
  });
}

function reachFrom(outcomes: { status: string }[] = []): Reach {
  if (outcomes.some(({ status }) => status === 'sent')) return 'sent';
  return outcomes.length > 0 && outcomes.every(({ status }) => status === 'failed') ? 'failed' : 'waiting';
}

async function noteReach(ctx: Context, emergency: EmergencyRow): Promise<void> {
  const { id: emergencyId, accountId, buildingId } = emergency;
  const rows = await listNotReached(ctx.db.read, emergencyId);
  if (rows.length === 0) return;
  const outcomes = Map.groupBy(
    await listOutcomes(ctx.db.read, alarmTopic(emergency)),
    ({ personKey }) => personKey,
  );
  const changed = rows.flatMap((row) => {
    const reach = reachFrom(outcomes.get(row.id));
    return reach === row.reach ? [] : [{ ...row, reach }];
  });
  if (changed.length === 0) return;
  await ctx.db.write(async (tx) => {
    for (const [reach, group] of Map.groupBy(changed, (row) => row.reach))
      await updatePeople(
        tx.sql,
        emergencyId,
        group.map(({ id }) => id),
        { reach },
      );
    publishChange({ ctx, tx }, accountId, { buildingId, emergencyId, people: changed.map(personOf) });
  });
}

const lastSilent = perServer(() => new Map<string, string>());

async function noteSilentKiosks(ctx: Context, { accountId, buildingId }: EmergencyRow): Promise<void> {
  const silentKiosks = await silentKiosksOf(ctx, buildingId);
  const told = JSON.stringify(silentKiosks);
  if (lastSilent(ctx).get(buildingId) === told) return;
  lastSilent(ctx).set(buildingId, told);
  await ctx.db.write(async (tx) => publishChange({ ctx, tx }, accountId, { buildingId, silentKiosks }));
}

export const followUp: Job = {
  name: 'follow-emergencies',
  everyMs: 2000,
  async run(ctx) {
    for (const emergency of await listRunning(ctx.db.read)) {
      await contactAgain(ctx, emergency);
      await noteReach(ctx, emergency);
      await noteSilentKiosks(ctx, emergency);
    }
    return false;
  },
};
