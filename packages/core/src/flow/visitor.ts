import { normaliseEmail, normalisePhone } from '../contacts/index.ts';
import type { Form, PersonDetails } from '../forms/index.ts';
import { sameName } from '../names/index.ts';
import type { ReturningMatch } from '../visits/index.ts';
import { type Draft, EMPTY_DRAFT, tidyDraft } from './draft.ts';
import { keptMatch, readContact, withoutPrefill, withPrefill } from './returning.ts';
import type { FlowState, Group, Visitor } from './state.ts';

/** What only one person can give, and only for one form. */
const UNSIGNED = {
  accepted: {},
  signature: null,
  photo: null,
  passAllowed: false,
} satisfies Partial<Visitor>;

export function newVisitor(group: Group | null): Visitor {
  return {
    ...UNSIGNED,
    contact: '',
    match: null,
    draft: {
      ...EMPTY_DRAFT,
      person: { ...EMPTY_DRAFT.person, company: group?.company ?? null },
      host: group?.host ?? null,
    },
    remember: true,
    passMisses: 0,
    closedVisitId: null,
    visitId: null,
  };
}

/** A match is made for one visitor type, so another type looks the visitor up again. What they typed stays. */
export function withOtherType(visitor: Visitor): Visitor {
  const { match, draft } = visitor;
  // A remembered phone typed no contact, and is known whatever the type.
  if (match && !visitor.contact) return { ...visitor, ...UNSIGNED };
  return {
    ...visitor,
    ...UNSIGNED,
    match: null,
    draft: match ? { ...EMPTY_DRAFT, host: draft.host } : draft,
  };
}

export function identified(
  { visitor, group, setup }: FlowState,
  form: Form,
  contact: string,
  match: ReturningMatch | null,
): Visitor {
  // Going back to look at the contact loses nothing. Turning out to be someone else loses everything.
  const samePerson = match ? keptMatch(visitor)?.name === match.name : keptMatch(visitor) === null;
  if (samePerson && contact === visitor.contact) return { ...visitor, match };
  const base = samePerson && !match ? visitor : newVisitor(group);

  const person = { ...base.draft.person };
  const earlier = readContact(form.type, base.contact, setup.country);
  const typed = readContact(form.type, contact, setup.country);
  if (earlier && person[earlier.kind] === base.contact.trim()) person[earlier.kind] = null;
  if (typed) person[typed.kind] = contact.trim();
  if (match) Object.assign(person, { name: match.name }, match.contacts);
  const draft = { ...base.draft, person };
  return { ...base, contact, match, draft: match ? withPrefill(form, draft, match) : draft };
}

export function edited({ visitor, group }: FlowState, form: Form, draft: Draft): Visitor {
  const [before, after] = [visitor.draft.person.name, draft.person.name];
  if (before === after || sameName(before, after)) return { ...visitor, draft };

  const renamed = { ...visitor, ...UNSIGNED, draft };
  const [lost, regained] = [keptMatch(visitor), keptMatch(renamed)];
  if (regained) return { ...renamed, draft: withPrefill(form, draft, regained) };
  return lost ? { ...renamed, draft: withoutPrefill(draft, lost, group?.company ?? null) } : renamed;
}

/** The person as a device compares them with its own lists. */
export function normalisedPerson({ visitor, setup }: FlowState, form: Form): PersonDetails {
  const { person } = tidyDraft(form, visitor.draft);
  return {
    ...person,
    email: person.email && normaliseEmail(person.email),
    phone: person.phone && normalisePhone(person.phone, setup.country),
  };
}
