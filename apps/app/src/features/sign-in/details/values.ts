import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type Draft, EMPTY_DRAFT } from '@visitor-sign/core/flow';
import type { Form, Problem } from '@visitor-sign/core/forms';
import type { Resolver } from 'react-hook-form';

export type DetailName = 'host' | `person.${keyof Draft['person']}` | `answers.${string}`;

/** Every answer is there, if only blank: react-hook-form shows the first value again in place of a missing one. */
export function toValues({ fields }: Form, given: Partial<Draft>): Draft {
  const { person = EMPTY_DRAFT.person, host = null, answers = {} } = given;
  const answered = fields.map(({ id, kind }) => [id, answers[id] ?? (kind === 'multi' ? [] : '')]);
  return { person: { ...person }, host, answers: Object.fromEntries(answered) };
}

/** The input that a path of core's or the server's speaks of. */
export function inputName({ fields }: Form, path: string): DetailName | undefined {
  const names: DetailName[] = ['person.name', 'person.company', 'person.email', 'person.phone'];
  for (const { id } of fields) names.push(`answers.${id}`);
  return path === 'hostUserId' ? 'host' : names.find((name) => name === path);
}

/** Hands core's rules to react-hook-form. A message is the problem's code, which the input puts into words. */
export function detailsResolver(form: Form, check: (draft: Draft) => Problem[]): Resolver<Draft> {
  return (draft, context, options) => {
    const issues = check(draft).map(({ path, code }) => ({
      message: code,
      path: inputName(form, path)?.split('.'),
    }));
    const validate = () => (issues.length > 0 ? { issues } : { value: draft });
    return standardSchemaResolver<Draft, unknown, Draft>({
      '~standard': { version: 1, vendor: 'visitor-sign', validate },
    })(draft, context, options);
  };
}
