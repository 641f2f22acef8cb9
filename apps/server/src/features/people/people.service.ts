import { normaliseEmail, normalisePhone } from '@visitor-sign/core/contacts';
import type { Field } from '@visitor-sign/core/fields';
import { type Answers, isRemembered, type PersonDetails } from '@visitor-sign/core/forms';
import { sameName } from '@visitor-sign/core/names';
import { newId, type Sql } from '../../db/tables.ts';
import { findPeople, insertPerson, type Person, updatePerson } from './people.repository.ts';

/** The details with contacts normalised. A contact that cannot be read becomes null. */
export function normalised(details: PersonDetails, country: string | null): PersonDetails {
  const { name, company, email, phone } = details;
  return {
    name,
    company,
    email: email && normaliseEmail(email),
    phone: phone && normalisePhone(phone, country),
  };
}

/** Two names on one contact are two people, and someone with no contact is never recognised. */
export async function recognise(
  sql: Sql,
  accountId: string,
  details: PersonDetails,
  otherThan?: string,
): Promise<Person | undefined> {
  for (const by of ['email', 'phone'] as const) {
    const contact = details[by];
    const people = contact ? await findPeople(sql, accountId, by, contact) : [];
    const person = people.find(({ id, name }) => id !== otherThan && sameName(name, details.name));
    if (person) return person;
  }
  return undefined;
}

/** What one sign-in tells us of a person. */
export interface Sighting {
  accountId: string;
  at: number;
  details: PersonDetails;
  remember: boolean;
  fields: readonly Field[];
  answers: Answers;
  agreementVersions: Record<string, number>;
}

function savedAnswers(before: Answers, { remember, fields, answers }: Sighting): Answers {
  if (!remember) return {};
  const saved = { ...before };
  for (const field of fields) {
    const answer = answers[field.id];
    if (answer !== undefined && isRemembered(field)) saved[field.id] = answer;
    else delete saved[field.id];
  }
  return saved;
}

/** Creates the person, or brings a known one up to date. A sign-in that syncs late overwrites nothing newer. */
export async function recordSighting(
  sql: Sql,
  known: Person | undefined,
  sighting: Sighting,
): Promise<Person> {
  const { accountId, at, details } = sighting;
  if (known && known.detailsAt > at) {
    const person = {
      ...known,
      agreementVersions: { ...sighting.agreementVersions, ...known.agreementVersions },
    };
    await updatePerson(sql, person);
    return person;
  }
  const person: Person = {
    id: known?.id ?? newId(),
    accountId,
    name: details.name,
    email: details.email ?? known?.email ?? null,
    phone: details.phone ?? known?.phone ?? null,
    company: details.company ?? known?.company ?? null,
    remembered: sighting.remember,
    savedAnswers: savedAnswers(known?.savedAnswers ?? {}, sighting),
    agreementVersions: { ...known?.agreementVersions, ...sighting.agreementVersions },
    detailsAt: at,
    createdAt: known?.createdAt ?? at,
  };
  await (known ? updatePerson(sql, person) : insertPerson(sql, person));
  return person;
}
