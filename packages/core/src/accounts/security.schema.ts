import * as z from 'zod';
import { instant, requiredText, text } from '../common/index.ts';
import { password, pin } from '../users/index.ts';
import { loginInput } from './accounts.schema.ts';
import { foldAnswer } from './answer.ts';

export const confirmation = z.object({ currentPassword: loginInput.shape.password });

export const passwordChange = confirmation.extend({ password });

/** The current password is needed to replace a PIN, and not for the first one. */
export const pinInput = z.object({ pin, currentPassword: z.string().max(200).optional() });
export type PinInput = z.output<typeof pinInput>;

export const securityQuestion = z.object({
  question: requiredText(200),
  answer: text(200).refine(
    (answer) => foldAnswer(answer).length >= 2,
    'Must have at least 2 letters or digits',
  ),
});
export type SecurityQuestion = z.output<typeof securityQuestion>;

export const questionChange = confirmation.extend(securityQuestion.shape);

export const securityState = z.object({
  question: z.string().nullable(),
  twoStep: z.boolean(),
  recoveryCodesLeft: z.int(),
});
export type SecurityState = z.output<typeof securityState>;

/** What an owner may know of how another user signs in. */
export const userSecurity = z.object({ twoStep: z.boolean(), invitedUntil: instant.nullable() });
export type UserSecurity = z.output<typeof userSecurity>;

/** `uri` goes in the QR code, and `secret` is for typing by hand. */
export const twoStepEnrolment = z.object({ secret: z.string(), uri: z.string() });
export type TwoStepEnrolment = z.output<typeof twoStepEnrolment>;

export const codeInput = z.object({ code: requiredText(40) });

export const recoveryCodes = z.object({ codes: z.array(z.string()) });
export type RecoveryCodes = z.output<typeof recoveryCodes>;

/** `emailed` is false while the account has no mail server, and the owner must pass the link on. */
export const userInvitation = z.object({ link: z.string(), emailed: z.boolean() });
export type UserInvitation = z.output<typeof userInvitation>;

export const forgottenInput = loginInput.pick({ email: true });

export const linkInput = z.object({ token: z.string().max(2000) });

export const passwordLink = z.object({
  kind: z.enum(['invite', 'reset']),
  accountName: z.string(),
  email: z.string(),
  /** To be answered, if there is one. */
  question: z.string().nullable(),
});
export type PasswordLink = z.output<typeof passwordLink>;

export const passwordByLink = linkInput.extend({
  password,
  answer: text(200).optional(),
  /** For a user who has no question to answer yet. */
  newQuestion: securityQuestion.optional(),
});
export type PasswordByLink = z.output<typeof passwordByLink>;
