import { identityKeys, identityOf } from '@visitor-sign/core/people';
import { HOUR } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/scheduler.ts';
import { configurationOf } from '../configuration/index.ts';
import { findRecord, setErasureAsked } from '../people/index.ts';
import { findVisit, type VisitWrite } from '../visits/index.ts';
import { doChores } from './chores.service.ts';
import { eraseUnlessNeeded } from './erasure.service.ts';
import { erasedKey } from './late-facts.service.ts';
import { deleteChores, listChores, listErasedKeys } from './privacy.repository.ts';
import { subjectOf, subjectOfVisits, withExpressArrivals } from './subjects.service.ts';
import { eraseStay } from './visit-erasure.service.ts';
import { eachInvitation, eachPerson, eachVisit } from './walks.repository.ts';

/** When a record or an identity was last erased, or 0. */
type ErasedAt = (accountId: string, key: string) => number;

async function writeTo<T>(ctx: Context, accountId: string, work: (write: VisitWrite) => Promise<T>) {
  const config = await configurationOf(ctx, { accountId });
  return ctx.db.write((tx) => work({ ctx, tx, config }));
}

/** By name and contact too, since a duplicate may have been merged into them after the backup. */
async function erasePeople(ctx: Context, erasedAt: ErasedAt): Promise<void> {
  for await (const found of eachPerson(ctx.db.read, ctx.closing)) {
    const { id, accountId, createdAt } = found;
    const isSamePerson = (key: string) => erasedAt(accountId, key) > createdAt;
    if (!erasedAt(accountId, id) && !identityKeys(identityOf([found])).some(isSamePerson)) continue;
    await writeTo(ctx, accountId, async (write) => {
      const { sql } = write.tx;
      const person = await findRecord(sql, { accountId, buildingIds: [] }, id);
      if (!person) return;
      const subject = await withExpressArrivals(sql, await subjectOf(sql, person));
      // It adds no keys: dated now, they would take the name off a queued sign-in of someone who has come back since.
      if ((await eraseUnlessNeeded(write, subject)) && !person.erasureAskedAt)
        await setErasureAsked(sql, id, ctx.now());
    });
  }
}

/** Those of someone who first came after the backup, and so is no person in it. */
async function eraseInvitations(ctx: Context, erasedAt: ErasedAt): Promise<void> {
  for await (const { id, accountId, personName, personEmail } of eachInvitation(ctx.db.read, ctx.closing)) {
    if (!erasedAt(accountId, id)) continue;
    const invitee = identityOf([{ name: personName, email: personEmail, phone: null }]);
    await writeTo(ctx, accountId, (write) =>
      eraseUnlessNeeded(write, { ...subjectOfVisits(accountId, []), ...invitee }),
    );
  }
}

/** False if one has to wait, since the backup has its visitor inside. */
async function eraseVisits(ctx: Context, erasedAt: ErasedAt): Promise<boolean> {
  let waiting = 0;
  for await (const { id, accountId, name } of eachVisit(ctx.db.read, ctx.closing)) {
    if (name === null || !erasedAt(accountId, id)) continue;
    await writeTo(ctx, accountId, async (write) => {
      const visit = await findVisit(write.tx.sql, accountId, id);
      if (visit && (await eraseStay(write, visit))) waiting++;
    });
  }
  return waiting === 0;
}

/** A restore carries over the keys of later erasures, and leaves a chore. This erases whatever they stand for. */
export const eraseAgainJob: Job = {
  name: 'erase-after-restore',
  everyMs: HOUR,
  async run(ctx) {
    const chores = await listChores(ctx.db.read, 'restored');
    if (chores.length === 0) return false;
    const times = new Map((await listErasedKeys(ctx.db.read)).map(({ key, at }) => [key, at]));
    const erasedAt: ErasedAt = (accountId, key) => times.get(erasedKey(ctx, accountId, key)) ?? 0;
    await erasePeople(ctx, erasedAt);
    await eraseInvitations(ctx, erasedAt);
    const isDone = await eraseVisits(ctx, erasedAt);
    if (ctx.closing.aborted) return false;
    if (isDone) await ctx.db.write(({ sql }) => deleteChores(sql, chores));
    await doChores(ctx);
    return false;
  },
};
