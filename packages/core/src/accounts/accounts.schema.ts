import * as z from 'zod';
import { id, instant, requiredText, text } from '../common/index.ts';
import { email } from '../contacts/index.ts';
import { password, user } from '../users/index.ts';

export const account = z.object({ id, name: z.string(), createdAt: instant });
export type Account = z.output<typeof account>;

export const setupInput = z.object({
  token: z.string().max(2000),
  accountName: requiredText(200),
  name: requiredText(200),
  email,
  password,
});
export type SetupInput = z.output<typeof setupInput>;

export const setupState = z.object({ needed: z.boolean() });

export const loginInput = z.object({
  email: text(254).toLowerCase().min(1, 'Must not be empty'),
  password: z.string().min(1, 'Must not be empty').max(200),
  /** From an authenticator app, or a recovery code. Needed once a try without it has given `code_required`. */
  code: text(40).optional(),
});
export type LoginInput = z.output<typeof loginInput>;

export const session = z.object({ token: z.string(), accountId: id });
export type Session = z.output<typeof session>;

export const me = z.object({ user, account });
export type Me = z.output<typeof me>;

export const accountInput = z.object({ name: requiredText(200) });
