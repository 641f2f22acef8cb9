import { normaliseEmail, normalisePhone } from '../contacts/index.ts';
import { type Field, isChoice, MAX_ANSWER_LENGTH } from '../fields/index.ts';
import { foldName } from '../names/index.ts';
import type { Answers, Form, PersonDetails } from './forms.schema.ts';

export type ProblemCode = 'required' | 'tooLong' | 'notAnOption' | 'oneOnly' | 'email' | 'phone';

/** `path` is `person.name`, `person.email`, `person.phone`, `person.company`, `hostUserId` or `answers.<field id>`. */
export interface Problem {
  path: string;
  code: ProblemCode;
}

export interface Details {
  person: PersonDetails;
  hostUserId: string | null;
  answers: Answers;
}

export interface CheckOptions {
  /** The building's country, for phone numbers. */
  country: string | null;
  /** Paths that count as answered although they are empty here, such as a returning visitor's masked answers. */
  settled?: readonly string[];
}

export const answerPath = (fieldId: string): string => `answers.${fieldId}`;

/** An answer as a list: empty if there is none. */
export function answerValues(answer: Answers[string] | undefined): string[] {
  return [answer ?? []].flat().filter((value) => value.trim() !== '');
}

export function checkAnswer(field: Field, answer: Answers[string] | undefined): ProblemCode | null {
  const values = answerValues(answer);
  const [first] = values;
  if (first === undefined) return field.required ? 'required' : null;
  if (field.kind !== 'multi' && values.length > 1) return 'oneOnly';
  if (isChoice(field.kind))
    return values.every((value) => field.options.includes(value)) ? null : 'notAnOption';
  return first.trim().length > MAX_ANSWER_LENGTH[field.kind] ? 'tooLong' : null;
}

function checkDetail(
  required: boolean,
  typed: string | null,
  check: (value: string) => ProblemCode | null = () => null,
): ProblemCode | null {
  if (typed?.trim()) return check(typed);
  return required ? 'required' : null;
}

/** Everything that keeps these details from being accepted, in the order in which the form asks. */
export function checkDetails({ type, fields }: Form, details: Details, options: CheckOptions): Problem[] {
  const { name, email, phone, company } = details.person;
  const checks: [string, ProblemCode | null][] = [
    ['person.name', foldName(name) ? null : 'required'],
    ['person.company', checkDetail(type.company === 'required', company)],
    [
      'person.email',
      checkDetail(type.email === 'required', email, (value) => (normaliseEmail(value) ? null : 'email')),
    ],
    [
      'person.phone',
      checkDetail(type.phone === 'required', phone, (value) =>
        normalisePhone(value, options.country) ? null : 'phone',
      ),
    ],
    ['hostUserId', checkDetail(type.host === 'required', details.hostUserId)],
    ...fields.map((field): [string, ProblemCode | null] => [
      answerPath(field.id),
      checkAnswer(field, details.answers[field.id]),
    ]),
  ];
  return checks.flatMap(([path, code]) =>
    code === null || (code === 'required' && options.settled?.includes(path)) ? [] : [{ path, code }],
  );
}
