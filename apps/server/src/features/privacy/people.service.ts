import type { PersonDetails } from '@visitor-sign/core/forms';
import { type Person, type PersonSummary, personInput } from '@visitor-sign/core/people';
import type { Context } from '../../context.ts';
import { newId, type Sql } from '../../db/tables.ts';
import { conflict, invalid, notFound, parse } from '../../http/errors.ts';
import type { StaffCaller } from '../access/index.ts';
import { buildings, type Configuration, configurationOf } from '../configuration/index.ts';
import * as people from '../people/index.ts';
import { correctVisits, listOfPerson, moveVisits, type VisitWrite } from '../visits/index.ts';
import { entriesMatching } from '../watchlist/index.ts';
import { announce, countVisits } from './erasure.service.ts';
import { hindranceOf, requirePerson, scopeOf, subjectOf, withExpressArrivals } from './subjects.service.ts';

export async function summarise(ctx: Context, caller: StaffCaller, id: string): Promise<PersonSummary> {
  const { read } = ctx.db;
  const person = await requirePerson(read, caller, id);
  const subject = await subjectOf(read, person);
  return {
    visits: countVisits(subject),
    hindrance: await hindranceOf(ctx, read, await withExpressArrivals(read, subject)),
    watchEntries: (await entriesMatching(read, subject)).map(({ id, name, kind }) => ({ id, name, kind })),
    lookalikes: await people.listLookalikes(read, scopeOf(caller), person),
  };
}

async function stored(sql: Sql, { accountId }: StaffCaller, id: string): Promise<people.Person> {
  const [person] = await people.findPeople(sql, accountId, 'id', id);
  if (!person) throw notFound('person');
  return person;
}

/** A phone number is read as one of the country of the building, or failing that of the first. */
function checked(config: Configuration, given: PersonDetails, buildingId?: string): PersonDetails {
  const building = config.find(buildings, buildingId) ?? config.all(buildings)[0];
  const details = people.normalised(given, building?.country ?? null);
  if (given.email && !details.email)
    throw invalid({ email: 'Must be an e-mail address such as ana@example.com' });
  if (given.phone && !details.phone)
    throw invalid({ phone: 'Must be a phone number such as +44 20 7946 0123' });
  return details;
}

/** Each change answers with the person as they then are. */
async function changing(ctx: Context, caller: StaffCaller, change: (write: VisitWrite) => Promise<string>) {
  const config = await configurationOf(ctx, caller);
  return ctx.db.write(async (tx): Promise<Person> => {
    const id = await change({ ctx, tx, config });
    tx.afterCommit(() => announce(ctx, config));
    return requirePerson(tx.sql, caller, id);
  });
}

/** For someone who was invited and never came, whose invitations can then be exported or erased. */
export const addPerson = (ctx: Context, caller: StaffCaller, input: PersonDetails) =>
  changing(ctx, caller, async ({ tx, config }) => {
    const { accountId } = caller;
    const details = checked(config, input);
    const known = await people.recognise(tx.sql, accountId, details);
    if (known) return known.id;
    const blank = { remembered: false, savedAnswers: {}, agreementVersions: {} };
    const person = {
      ...details,
      ...blank,
      id: newId(),
      accountId,
      detailsAt: ctx.now(),
      createdAt: ctx.now(),
    };
    await people.insertPerson(tx.sql, person);
    return person.id;
  });

export const correctPerson = (ctx: Context, caller: StaffCaller, id: string, changes: object) =>
  changing(ctx, caller, async (write) => {
    const { sql } = write.tx;
    const before = await stored(sql, caller, id);
    const latest = (await listOfPerson(sql, id)).at(-1);
    const details = checked(write.config, parse(personInput, { ...before, ...changes }), latest?.buildingId);
    const twin = await people.recognise(sql, caller.accountId, details, id);
    if (twin)
      throw conflict('duplicate', `${twin.name} already has these details. Merge the two instead.`, {
        personId: twin.id,
      });
    // Dated now, so that a sign-in which syncs late does not put the mistake back.
    await people.updatePerson(sql, { ...before, ...details, detailsAt: ctx.now() });
    await people.addFormerDetails(sql, id, [before]);
    await correctVisits(write, before, details, caller.name);
    return id;
  });

async function requireMergeable({ ctx, tx }: VisitWrite, person: Person): Promise<void> {
  if (person.erasureAskedAt) throw conflict('erasure_waiting', `${person.name} is about to be erased.`);
  // Two rows of a roll call would become one, and a mark on either would then clear both.
  if ((await hindranceOf(ctx, tx.sql, await subjectOf(tx.sql, person))) === 'emergency')
    throw conflict(
      'in_emergency',
      `${person.name} is on a roll call. Merge them when the emergency has ended.`,
    );
}

/** The person keeps their own details, and takes from the duplicate only what they lack. */
export const mergePeople = (ctx: Context, caller: StaffCaller, id: string, duplicateId: string) =>
  changing(ctx, caller, async (write) => {
    const { sql } = write.tx;
    if (id === duplicateId) throw invalid({ duplicateId: 'Must be another person' });
    for (const one of [id, duplicateId]) await requireMergeable(write, await requirePerson(sql, caller, one));
    const [kept, duplicate] = [await stored(sql, caller, id), await stored(sql, caller, duplicateId)];
    const [older, newer] = kept.detailsAt < duplicate.detailsAt ? [kept, duplicate] : [duplicate, kept];
    await people.updatePerson(sql, {
      ...kept,
      email: kept.email ?? duplicate.email,
      phone: kept.phone ?? duplicate.phone,
      company: kept.company ?? duplicate.company,
      remembered: newer.remembered,
      savedAnswers: newer.remembered ? { ...older.savedAnswers, ...newer.savedAnswers } : {},
      agreementVersions: { ...older.agreementVersions, ...newer.agreementVersions },
      detailsAt: newer.detailsAt,
      createdAt: Math.min(kept.createdAt, duplicate.createdAt),
    });
    await people.addFormerDetails(sql, id, [
      duplicate,
      ...(await people.listFormerDetails(sql, duplicateId)),
    ]);
    await moveVisits(write, duplicateId, id);
    await people.deletePerson(sql, duplicateId);
    return id;
  });
