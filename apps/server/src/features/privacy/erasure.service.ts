import { relative } from 'node:path';
import { type ErasureResult, type Hindrance, identityKeys, type Person } from '@visitor-sign/core/people';
import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/scheduler.ts';
import type { StaffCaller } from '../access/index.ts';
import { audit, SYSTEM } from '../audit/index.ts';
import { buildings, type Configuration, configurationOf } from '../configuration/index.ts';
import {
  type Erasure,
  findRecord,
  listAwaitingErasure,
  type Subject,
  setErasureAsked,
} from '../people/index.ts';
import type { VisitWrite } from '../visits/index.ts';
import { entriesMatching } from '../watchlist/index.ts';
import { doChores } from './chores.service.ts';
import { erasedKey } from './late-facts.service.ts';
import { addErasedKeys, addFileChores, renewScrubChores } from './privacy.repository.ts';
import { hindranceOf, requirePerson, subjectOf, withExpressArrivals } from './subjects.service.ts';

/** Runs the features' hooks, and stores with their changes what they leave to be done. */
export async function erasing<T>(write: VisitWrite, work: (erasure: Erasure) => Promise<T>): Promise<T> {
  const { ctx, tx, config } = write;
  const [paths, keys]: [string[], string[]] = [[], []];
  const result = await work({
    ...write,
    discard: (path) => paths.push(relative(ctx.settings.dataFolder, path)),
    disown: (id) => keys.push(erasedKey(ctx, config.account.id, id)),
  });
  await addFileChores(tx.sql, paths);
  await addErasedKeys(tx.sql, config.account.id, keys, ctx.now());
  return result;
}

export async function eraseEverywhere(erasure: Erasure, subject: Subject): Promise<void> {
  for (const { personalData } of erasure.ctx.features) await personalData?.erase?.(erasure, subject);
}

/** Has every console and tablet drop its copies. One that is offline does so when it is back. */
export function announce({ bus }: Context, config: Configuration): void {
  const accountId = config.account.id;
  for (const resource of ['people', 'visits', 'pre-auths', 'notifications', 'emergencies', 'print-jobs'])
    bus.changed(accountId, resource);
  for (const resource of ['presence', 'invitations']) bus.refreshKiosks(accountId, resource);
  bus.publish(accountId, { to: 'passes' }, { type: 'changed', resource: 'pass' });
  for (const { id: buildingId } of config.all(buildings)) {
    const event = { type: 'rollCall', buildingId, reload: true } as const;
    bus.publish(accountId, { to: 'staff', least: 'reception', buildingId }, event);
    bus.publish(accountId, { to: 'kiosks', buildingId }, event);
  }
}

/** Gives the reason if a fire list still needs the name. `keys` are what late tablets and restores know the erasure by. */
export async function eraseUnlessNeeded(
  write: VisitWrite,
  subject: Subject,
  keys: string[] = [],
): Promise<Hindrance | null> {
  const { ctx, tx, config } = write;
  const hindrance = await hindranceOf(ctx, tx.sql, subject);
  if (hindrance) return hindrance;
  await erasing(write, (erasure) => {
    for (const key of keys) erasure.disown(key);
    return eraseEverywhere(erasure, subject);
  });
  await renewScrubChores(tx.sql);
  tx.afterCommit(() => announce(ctx, config));
  return null;
}

async function eraseOrAwait(write: VisitWrite, person: Person): Promise<ErasureResult> {
  const { ctx, tx } = write;
  const own = await subjectOf(tx.sql, person);
  const subject = await withExpressArrivals(tx.sql, own);
  const entries = await entriesMatching(tx.sql, subject);
  const waitsFor = await eraseUnlessNeeded(write, subject, identityKeys(subject));
  if (waitsFor && !person.erasureAskedAt) {
    await setErasureAsked(tx.sql, person.id, ctx.now());
    tx.afterCommit(() => ctx.bus.changed(person.accountId, 'people'));
  }
  return {
    waitsFor,
    visits: countVisits(own),
    watchEntries: entries.map(({ id, name, kind }) => ({ id, name, kind })),
  };
}

export const countVisits = ({ visits }: Subject): number => visits.filter(({ aliasOf }) => !aliasOf).length;

/** Someone who may be inside keeps their name on the fire list, and is erased as soon as they no longer need it. */
export async function erasePerson(ctx: Context, caller: StaffCaller, id: string): Promise<ErasureResult> {
  const config = await configurationOf(ctx, caller);
  const result = await ctx.db.write(async (tx) =>
    eraseOrAwait({ ctx, tx, config }, await requirePerson(tx.sql, caller, id)),
  );
  if (!result.waitsFor) await doChores(ctx);
  return result;
}

export function callOffErasure(ctx: Context, caller: StaffCaller, id: string): Promise<void> {
  return ctx.db.write(async (tx) => {
    await requirePerson(tx.sql, caller, id);
    await setErasureAsked(tx.sql, id, null);
    tx.afterCommit(() => ctx.bus.changed(caller.accountId, 'people'));
  });
}

export const waitingErasures: Job = {
  name: 'erase-waiting',
  everyMs: 10_000,
  async run(ctx) {
    for (const { id, accountId } of await listAwaitingErasure(ctx.db.read)) {
      const config = await configurationOf(ctx, { accountId });
      const erased = await ctx.db.write(async (tx) => {
        const person = await findRecord(tx.sql, { accountId, buildingIds: [] }, id);
        if (!person?.erasureAskedAt || (await eraseOrAwait({ ctx, tx, config }, person)).waitsFor)
          return false;
        await audit(ctx, tx, { accountId, actor: SYSTEM, action: 'people.remove', targetId: id });
        return true;
      });
      if (erased) await doChores(ctx);
    }
    return false;
  },
};
