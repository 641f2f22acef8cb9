import { needsSignature } from '@visitor-sign/core/flow';
import { type Answers, answerPath, checkAnswer, type Form } from '@visitor-sign/core/forms';
import { isAskedAtDoor, type Prepared } from '@visitor-sign/core/invitations';
import { sameName } from '@visitor-sign/core/names';
import type { Sql } from '../../db/tables.ts';
import { findPeople, findPeopleByEmails, type Person, reusableAnswers } from '../people/index.ts';
import type { StoredInvitation } from './invitations.model.ts';

/** What need not be asked of an invited visitor, and the part of that which a tablet may hold. */
export interface Known {
  phone: string | null;
  company: string | null;
  answers: Answers;
  prepared: Prepared;
}

/** Someone who asked to be remembered. A bare address stands for a person only if nobody shares it. */
function returningOf({ personName }: StoredInvitation, atAddress: Person[] = []) {
  const matches = atAddress.filter(({ name }) => !personName || sameName(name, personName));
  return matches.length === 1 && matches[0]?.remembered ? matches[0] : undefined;
}

function answersOf({ registration }: StoredInvitation, person: Person | undefined, form: Form): Answers {
  const saved = person ? reusableAnswers(person, form) : {};
  return Object.fromEntries(
    form.fields.flatMap((field) => {
      const answer = (registration?.askedFieldIds.includes(field.id) ? registration.answers : saved)[
        field.id
      ];
      return answer && !isAskedAtDoor(field) && !checkAnswer(field, answer) ? [[field.id, answer]] : [];
    }),
  );
}

/** Draws on the registration, then on the host's words, then on an earlier visit. */
export async function knownOf(
  sql: Sql,
  invitation: StoredInvitation,
  form: Form | undefined,
): Promise<Known> {
  const people = await findPeople(sql, invitation.accountId, 'email', invitation.personEmail);
  return knownFrom(invitation, returningOf(invitation, people), form);
}

/** `knownOf` for any of these invitations, from one look-up. */
export async function knownOfEach(sql: Sql, accountId: string, invitations: StoredInvitation[]) {
  const emails = new Set(invitations.map(({ personEmail }) => personEmail));
  const people = Map.groupBy(await findPeopleByEmails(sql, accountId, [...emails]), ({ email }) => email);
  return (invitation: StoredInvitation, form: Form | undefined): Known =>
    knownFrom(invitation, returningOf(invitation, people.get(invitation.personEmail)), form);
}

/** A link can be forwarded, so its holder draws on no earlier visit. */
export const knownByLink = (invitation: StoredInvitation, form: Form | undefined): Known =>
  knownFrom(invitation, undefined, form);

function knownFrom(invitation: StoredInvitation, person: Person | undefined, form: Form | undefined): Known {
  const { registration } = invitation;
  const phone = registration?.phone ?? person?.phone ?? null;
  const company = registration?.company ?? invitation.company ?? person?.company ?? null;
  const answers = form ? answersOf(invitation, person, form) : {};
  const skipped = (key: 'phone' | 'company') => registration !== null && form?.type[key] !== 'required';
  const answered = form?.fields.filter(
    ({ id, required }) => answers[id] || (!required && registration?.askedFieldIds.includes(id)),
  );
  const signedBefore = person?.agreementVersions ?? {};
  const signed = form?.agreements.filter(({ id, version }) =>
    [signedBefore[id], registration?.agreementVersions[id]].includes(version),
  );
  const prepared: Prepared = {
    name: invitation.personName ?? person?.name ?? null,
    vouched: Boolean(registration ?? person),
    settled: [
      ...(phone || skipped('phone') ? ['person.phone'] : []),
      ...(company || skipped('company') ? ['person.company'] : []),
      ...(registration?.photo === 'declined' ? ['photo'] : []),
      ...(answered ?? []).map(({ id }) => answerPath(id)),
    ],
    agreementVersions: Object.fromEntries((signed ?? []).map(({ id, version }) => [id, version])),
    signed: Boolean(registration?.signed || (form && !needsSignature(form, signedBefore))),
    hasPhoto: registration?.photo === 'given',
    remember: registration?.remember ?? Boolean(person),
  };
  return { phone, company, answers, prepared };
}
