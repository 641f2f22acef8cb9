import {
  answerPath,
  checkDetails,
  type Details,
  type Form,
  type ProblemCode,
} from '@visitor-sign/core/forms';
import type { Sql } from '../../db/tables.ts';
import { invalid } from '../../http/errors.ts';
import { findUsersEver } from '../users/index.ts';

const MESSAGES: Record<ProblemCode, string> = {
  required: 'Is required',
  tooLong: 'Is too long',
  notAnOption: 'Must be one of the options',
  oneOnly: 'Must be a single answer',
  email: 'Must be an e-mail address such as ana@example.com',
  phone: 'Must be a phone number such as +44 20 7946 0123',
};

/** What is wrong with a sign-in. A request is refused for it; a kiosk's fact is recorded and flagged. */
export class Faults {
  readonly #byPath = new Map<string, string>();

  get any(): boolean {
    return this.#byPath.size > 0;
  }

  add(path: string, message: string): void {
    if (!this.#byPath.has(path)) this.#byPath.set(path, message);
  }

  /** The same rules as on the screens. Check-only answers never reach the server. */
  checkDetails(form: Form, details: Details, country: string | null, settled: string[] = []): void {
    const checkOnly = form.fields.filter((field) => field.checkOnly).map((field) => answerPath(field.id));
    for (const { path, code } of checkDetails(form, details, {
      country,
      settled: [...checkOnly, ...settled],
    })) {
      const label = form.fields.find((field) => answerPath(field.id) === path)?.label;
      this.add(path, label ? `${MESSAGES[code]} (${label})` : MESSAGES[code]);
    }
    for (const id of Object.keys(details.answers))
      if (!form.fields.some((field) => field.id === id))
        this.add(answerPath(id), 'Is not a field of this visitor type');
  }

  /** The user, even if archived, since a tablet may not have heard yet. */
  async user(sql: Sql, accountId: string, id: string | null | undefined, path: string) {
    const [user] = await findUsersEver(sql, accountId, id ? [id] : []);
    if (id && (!user || user.archivedAt !== null)) this.add(path, 'No user has this id');
    return user;
  }

  throwIfAny(): void {
    if (this.any) throw invalid(Object.fromEntries(this.#byPath));
  }
}
