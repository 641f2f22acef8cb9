import { type Hindrance, hindrance, identityOf, type Person } from '@visitor-sign/core/people';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/tables.ts';
import { notFound } from '../../http/errors.ts';
import { buildingLimit, type StaffCaller } from '../access/index.ts';
import { findPeople, findRecord, listFormerDetails, type Scope, type Subject } from '../people/index.ts';
import { listExpressNamed, listOfPerson } from '../visits/index.ts';

export const scopeOf = (caller: StaffCaller): Scope => ({
  accountId: caller.accountId,
  buildingIds: buildingLimit(caller),
});

export async function requirePerson(sql: Sql, caller: StaffCaller, id: string): Promise<Person> {
  const person = await findRecord(sql, scopeOf(caller), id);
  if (!person) throw notFound('person');
  return person;
}

export async function subjectOf(sql: Sql, person: Person): Promise<Subject> {
  const { id: personId, accountId } = person;
  const visits = await listOfPerson(sql, personId);
  const identity = identityOf([person, ...(await listFormerDetails(sql, personId)), ...visits]);
  const shared = [];
  for (const by of ['email', 'phone'] as const)
    for (const contact of identity[`${by}s`])
      if ((await findPeople(sql, accountId, by, contact)).some(({ id }) => id !== personId))
        shared.push(contact);
  return { accountId, personId, visits, shared, ...identity };
}

export function subjectOfVisits(accountId: string, visits: Subject['visits']): Subject {
  return { accountId, personId: null, names: [], emails: [], phones: [], shared: [], visits };
}

/** An express arrival under their name may be a namesake's: enough to erase by, and not enough to hand over. */
export async function withExpressArrivals(sql: Sql, subject: Subject): Promise<Subject> {
  const express = await listExpressNamed(sql, subject.accountId, subject.names);
  return { ...subject, visits: [...subject.visits, ...express] };
}

export async function listNeeded(ctx: Context, sql: Sql, subject: Subject) {
  const needed = [];
  for (const { personalData } of ctx.features)
    needed.push(...((await personalData?.needed?.(ctx, sql, subject)) ?? []));
  return needed;
}

export async function hindranceOf(ctx: Context, sql: Sql, subject: Subject): Promise<Hindrance | null> {
  const needed = await listNeeded(ctx, sql, subject);
  return hindrance.options.find((one) => needed.some(({ reason }) => reason === one)) ?? null;
}
