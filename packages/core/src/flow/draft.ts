import { type Answers, checkDetails, type Form, type PersonDetails, type Problem } from '../forms/index.ts';

export interface Host {
  id: string;
  name: string;
  department?: string | null;
}

/** The details step's answers, as typed so far. */
export interface Draft {
  person: PersonDetails;
  host: Host | null;
  answers: Answers;
}

export const EMPTY_DRAFT: Draft = {
  person: { name: '', email: null, phone: null, company: null },
  host: null,
  answers: {},
};

/** A paste can bring in control characters, for which the server would refuse the whole sign-in. */
export const tidyText = (typed: string | null): string =>
  (typed ?? '').replace(/[^\P{Cc}\t\r\n]/gu, '').trim();

/** The draft trimmed, and without anything that this form does not ask. */
export function tidyDraft({ type, fields }: Form, { person, host, answers }: Draft): Draft {
  const asked = (key: 'email' | 'phone' | 'company') =>
    (type[key] !== 'off' && tidyText(person[key])) || null;
  const given: Answers = {};
  for (const { id } of fields) {
    const answer = answers[id];
    if (answer) given[id] = typeof answer === 'string' ? tidyText(answer) : answer;
  }
  return {
    person: {
      name: tidyText(person.name),
      email: asked('email'),
      phone: asked('phone'),
      company: asked('company'),
    },
    host: type.host === 'off' ? null : host,
    answers: given,
  };
}

export function checkDraft(
  form: Form,
  draft: Draft,
  country: string | null,
  settled: readonly string[] = [],
): Problem[] {
  const { person, host, answers } = tidyDraft(form, draft);
  return checkDetails(form, { person, hostUserId: host?.id ?? null, answers }, { country, settled });
}
