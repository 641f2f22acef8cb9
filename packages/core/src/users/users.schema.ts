import * as z from 'zod';
import {
  id,
  idList,
  instant,
  optional,
  optionalText,
  pageQuery,
  recordMeta,
  requiredText,
  text,
} from '../common/index.ts';
import { email } from '../contacts/index.ts';
import { ROLES } from './roles.ts';

export const password = z
  .string()
  .min(8, 'Must be at least 8 characters')
  .max(200, 'Must be at most 200 characters');

export const pin = z.string().regex(/^\d{4,8}$/, 'Must be 4 to 8 digits');

const profile = z.object({
  name: requiredText(200),
  email: optional(email),
  /** Stored in E.164. A national number is read in the country of the user's first building. */
  phone: optionalText(40),
  /** Tells two hosts of one name apart in the host picker. */
  department: optionalText(100),
  role: z.enum(ROLES).default('employee'),
  buildingIds: idList(500),
});

/** What is left out stays as it is, and null removes it. A new question needs its answer. */
export const userSecrets = z.object({
  password: password.nullish(),
  pin: pin.nullish(),
  securityQuestion: text(200).nullish(),
  securityAnswer: text(200).optional(),
});

export const userInput = profile.extend(userSecrets.shape);
export type UserInput = z.output<typeof userInput>;

export const user = profile.extend({
  ...recordMeta,
  hasPassword: z.boolean(),
  hasPin: z.boolean(),
  /** Only owners are shown it. */
  securityQuestion: z.string().nullish(),
  deactivatedAt: instant.optional(),
});
export type User = z.output<typeof user>;

export const userQuery = pageQuery.extend({
  q: text(200).optional(),
  buildingId: id.optional(),
  status: z.enum(['active', 'deactivated', 'all']).optional(),
});
export type UserQuery = z.output<typeof userQuery>;

/** The text of a user's personal QR pass. */
export const userPass = z.object({ code: z.string() });
export type UserPass = z.output<typeof userPass>;
