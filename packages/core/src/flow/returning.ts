import { normaliseEmail, normalisePhone } from '../contacts/index.ts';
import { type Answers, answerPath, answerValues, type Form, isRemembered } from '../forms/index.ts';
import { sameName, shortName } from '../names/index.ts';
import type { VisitorType } from '../visitor-types/index.ts';
import type { ReturningMatch } from '../visits/index.ts';
import type { Draft } from './draft.ts';
import type { Visitor } from './state.ts';

export type ContactKind = 'email' | 'phone';

export const contactKinds = (type: VisitorType): ContactKind[] =>
  (['email', 'phone'] as const).filter((kind) => type[kind] !== 'off');

/** What was typed at the returning check, normalised, or null if it is no contact that this type asks for. */
export function readContact(
  type: VisitorType,
  typed: string,
  country: string | null,
): { kind: ContactKind; value: string } | null {
  const kind = typed.includes('@') ? 'email' : 'phone';
  if (type[kind] === 'off') return null;
  const value = kind === 'email' ? normaliseEmail(typed) : normalisePhone(typed, country);
  return value ? { kind, value } : null;
}

/** How to offer one of several people, as in "Are you…?": by a short name, unless two of them share it. */
export function matchLabel(match: { name: string }, all: readonly { name: string }[]): string {
  const short = shortName(match.name);
  return all.some((other) => other !== match && shortName(other.name) === short) ? match.name : short;
}

/** The earlier visit that this one draws on. Someone who changes the name is another person, and gets nothing of it. */
export const keptMatch = ({ match, draft }: Visitor): ReturningMatch | null =>
  match && sameName(match.name, draft.person.name) ? match : null;

/** The questions whose masked answers stand unless they are typed over. */
export const maskedFieldIds = (form: Form, match: ReturningMatch): string[] =>
  form.fields
    .filter((field) => isRemembered(field) && match.maskedFieldIds.includes(field.id))
    .map((field) => field.id);

/** What stands in for each detail that the server holds and does not show, by its path. */
export function maskedDetails(form: Form, match: ReturningMatch | null): Record<string, string> {
  if (!match) return {};
  const masks = Object.fromEntries(maskedFieldIds(form, match).map((id) => [answerPath(id), '••••••••']));
  if (match.maskedEmail) masks['person.email'] = match.maskedEmail;
  if (match.maskedPhone) masks['person.phone'] = match.maskedPhone;
  return masks;
}

/** Fills what is still blank from the earlier visit. */
export function withPrefill(form: Form, draft: Draft, match: ReturningMatch): Draft {
  const answers = { ...draft.answers };
  for (const { id } of form.fields.filter(isRemembered)) {
    const saved = match.answers[id];
    if (saved && answerValues(answers[id]).length === 0) answers[id] = saved;
  }
  return { ...draft, person: { ...draft.person, company: draft.person.company || match.company }, answers };
}

/** Takes out what still is as the earlier visit had it. `company` is what to fall back on. */
export function withoutPrefill(draft: Draft, match: ReturningMatch, company: string | null): Draft {
  const text = (answer: Answers[string] | undefined) => answerValues(answer).join('\n');
  const own = Object.entries(draft.answers).filter(
    ([id, answer]) => text(answer) !== text(match.answers[id]),
  );
  const person = draft.person.company === match.company ? { ...draft.person, company } : draft.person;
  return { ...draft, person, answers: Object.fromEntries(own) };
}
