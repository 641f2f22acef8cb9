import { type ReturningMatch, readCode, writeCode } from '@visitor-sign/core/visits';
import type { Context } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import type { KioskCaller } from '../access/index.ts';
import { configurationOf } from '../configuration/index.ts';
import { findPeople, returningToken } from '../people/index.ts';
import { findVisit } from '../visits/index.ts';
import { PROOFS_PER_KIOSK } from './limits.ts';
import { toEarlierVisit } from './memory.service.ts';

/** A badge's code only signs out. The pass's also has a proof, which a badge left in a bin lacks. */
export const passCode = (ctx: Context, visitId: string): string =>
  writeCode({ kind: 'visit', value: visitId, proof: ctx.tokens.digest('pass-proof', visitId).slice(0, 12) });

/** Fills in a kiosk's form, unmasked, from the visit whose pass has been shown to it. */
export async function matchOfPass(ctx: Context, kiosk: KioskCaller, text: string): Promise<ReturningMatch> {
  await ctx.limits.spend(PROOFS_PER_KIOSK, kiosk.id);
  const id = readCode(text)?.value;
  const visit = id && passCode(ctx, id) === text ? await findVisit(ctx.db.read, kiosk.accountId, id) : null;
  const [person] = visit?.personId
    ? await findPeople(ctx.db.read, kiosk.accountId, 'id', visit.personId)
    : [];
  if (!visit || !person?.remembered)
    throw new HttpError(404, 'not_remembered', 'This pass is not remembered');

  const config = await configurationOf(ctx, kiosk);
  const { person: given, answers } = await toEarlierVisit(ctx, config, visit, kiosk.buildingId);
  return {
    token: returningToken(ctx, person),
    name: given.name,
    company: given.company,
    contacts: { email: given.email, phone: given.phone },
    maskedEmail: null,
    maskedPhone: null,
    answers,
    maskedFieldIds: [],
    agreementVersions: person.agreementVersions,
  };
}
