import { maskEmail, maskPhone, normaliseEmail, normalisePhone } from '@visitor-sign/core/contacts';
import { isChoice } from '@visitor-sign/core/fields';
import { type Answers, checkAnswer, type Form, isRemembered } from '@visitor-sign/core/forms';
import { sameName } from '@visitor-sign/core/names';
import type { Arrival, ReturningMatch, ReturningQuery } from '@visitor-sign/core/visits';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/tables.ts';
import { invalid } from '../../http/errors.ts';
import type { RateLimit } from '../../http/rate-limits.ts';
import type { KioskCaller } from '../access/index.ts';
import { buildings, configurationOf } from '../configuration/index.ts';
import { findPeople, type Person } from './people.repository.ts';

/** Faster than a queue of visitors can type, and too slow for working through a list of addresses. */
const LOOK_UPS_PER_KIOSK: RateLimit = { name: 'people.look-ups-per-kiosk', tries: 60, seconds: 5 * 60 };
const MAX_MATCHES = 3;

/** The saved answers that this form may use again. */
export function reusableAnswers(person: Person, form: Form): Answers {
  return Object.fromEntries(
    form.fields.flatMap((field) => {
      const answer = person.savedAnswers[field.id];
      return answer !== undefined && isRemembered(field) && !checkAnswer(field, answer)
        ? [[field.id, answer]]
        : [];
    }),
  );
}

/** It has no expiry, since it may wait in an offline tablet's queue. */
export const returningToken = (ctx: Context, { id }: Pick<Person, 'id'>): string =>
  ctx.tokens.sign('returning', { sub: id });

function toMatch(ctx: Context, person: Person, form: Form, typed: 'email' | 'phone'): ReturningMatch {
  const shown = new Set(form.fields.filter(({ kind }) => isChoice(kind)).map(({ id }) => id));
  const saved = Object.entries(reusableAnswers(person, form));
  const signed = form.agreements.filter(({ id, version }) => person.agreementVersions[id] === version);
  return {
    token: returningToken(ctx, person),
    name: person.name,
    company: person.company,
    maskedEmail: typed !== 'email' && person.email ? maskEmail(person.email) : null,
    maskedPhone: typed !== 'phone' && person.phone ? maskPhone(person.phone) : null,
    answers: Object.fromEntries(saved.filter(([id]) => shown.has(id))),
    maskedFieldIds: saved.map(([id]) => id).filter((id) => !shown.has(id)),
    agreementVersions: Object.fromEntries(signed.map(({ id, version }) => [id, version])),
  };
}

export async function findReturning(
  ctx: Context,
  kiosk: KioskCaller,
  query: ReturningQuery,
): Promise<ReturningMatch[]> {
  await ctx.limits.spend(LOOK_UPS_PER_KIOSK, kiosk.id);
  const config = await configurationOf(ctx, kiosk);
  const form = config.formOf(query.visitorTypeId);
  if (form?.type.buildingId !== kiosk.buildingId)
    throw invalid({ visitorTypeId: 'No visitor type here has this id' });
  const email = normaliseEmail(query.contact);
  const contact =
    email ?? normalisePhone(query.contact, config.find(buildings, kiosk.buildingId)?.country ?? null);
  if (!contact) return [];
  const by = email ? 'email' : 'phone';
  return (await findPeople(ctx.db.read, kiosk.accountId, by, contact))
    .filter((person) => person.remembered)
    .sort((a, b) => b.detailsAt - a.detailsAt)
    .slice(0, MAX_MATCHES)
    .map((person) => toMatch(ctx, person, form, by));
}

/** Who the returning check found, unless the visitor has since given another name. */
export async function returningPerson(
  ctx: Context,
  sql: Sql,
  accountId: string,
  arrival: Arrival,
): Promise<Person | undefined> {
  const claims = arrival.returning && ctx.tokens.verify('returning', arrival.returning.token);
  const [person] = claims ? await findPeople(sql, accountId, 'id', claims.sub) : [];
  return person && sameName(person.name, arrival.person?.name ?? '') ? person : undefined;
}
