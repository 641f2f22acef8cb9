import { type Invitation, invitationInput } from '@visitor-sign/core/invitations';
import { sameName } from '@visitor-sign/core/names';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/tables.ts';
import { conflict, invalid, parse } from '../../http/errors.ts';
import type { StaffCaller } from '../access/index.ts';
import { type Configuration, configurationOf } from '../configuration/index.ts';
import { formFor, isOver, type StoredInvitation, standingOf } from './invitations.model.ts';
import { listByEmail, updateInvitation } from './invitations.repository.ts';
import { LETTERS_PER_ADDRESS } from './limits.ts';
import { ALREADY_INVITED, covers, settleOccasion } from './occasion.service.ts';
import { presentOne, requireInvitation } from './reading.service.ts';
import { publishChange, screened, tellVisitors } from './telling.service.ts';

/** What the visitor is told of when it changes. */
const TOLD = ['hostUserId', 'buildingId', 'validFrom', 'validTo', 'time', 'note', 'language'] as const;

function requireOpen(ctx: Context, config: Configuration, invitation: StoredInvitation): void {
  const standing = standingOf(ctx, config, invitation);
  if (isOver(standing)) throw conflict('wrong_status', `This invitation is ${standing}. Send a new one.`);
}

const spendLetter = (ctx: Context, { accountId, personEmail }: StoredInvitation) =>
  ctx.limits.spend(LETTERS_PER_ADDRESS, `${accountId} ${personEmail}`);

/** What follows from a change unless it is given too: a one-day invitation moves whole, and a type is its building's. */
function implied(config: Configuration, before: StoredInvitation, changes: Record<string, unknown>) {
  const moved = 'buildingId' in changes && changes.buildingId !== before.buildingId;
  return {
    visitorTypeId: moved ? null : formFor(config, before)?.type.id,
    ...('validFrom' in changes && before.validFrom === before.validTo && { validTo: null }),
  };
}

export async function changeInvitation(
  ctx: Context,
  caller: StaffCaller,
  id: string,
  changes: Record<string, unknown>,
): Promise<Invitation> {
  const config = await configurationOf(ctx, caller);
  async function changed(sql: Sql) {
    const before = await requireInvitation(sql, caller, id);
    requireOpen(ctx, config, before);
    const input = parse(invitationInput, { ...before, ...implied(config, before, changes), ...changes });
    // The old address would keep a code and a link that work.
    if (input.personEmail !== before.personEmail)
      throw invalid({ personEmail: 'Cannot be changed. Cancel this invitation and send a new one.' });
    const occasion = await settleOccasion({ ctx, sql, config }, caller, input);
    const others = await listByEmail(sql, caller.accountId, [before.personEmail], occasion.validFrom);
    if (others.some((other) => other.id !== id && covers(other, occasion)))
      throw conflict('already_invited', ALREADY_INVITED);

    const { personName, company } = input;
    // What one person signed does not pass to another.
    const registration = sameName(personName ?? '', before.personName ?? '') ? before.registration : null;
    const news = TOLD.some((key) => occasion[key] !== before[key]);
    const sequence = before.sequence + Number(news);
    return { before, news, after: { ...before, ...occasion, personName, company, registration, sequence } };
  }

  // Tried first outside the write, so that only a change that will be sent counts against the limit.
  const trial = await changed(ctx.db.read);
  if (trial.news) await spendLetter(ctx, trial.after);
  const saved = await ctx.db.write(async (tx) => {
    const { before, after, news } = await changed(tx.sql);
    await updateInvitation(tx.sql, await screened(ctx, tx, after, before));
    if (news) await tellVisitors(ctx, tx, 'changed', [after]);
    publishChange(ctx, tx, before, after);
    return after;
  });
  return presentOne(ctx, caller, saved);
}

/** The record stays, so that its code can say that it was cancelled. */
export async function cancelInvitation(ctx: Context, caller: StaffCaller, id: string): Promise<void> {
  const config = await configurationOf(ctx, caller);
  await ctx.db.write(async (tx) => {
    const before = await requireInvitation(tx.sql, caller, id);
    if (before.cancelledAt !== null) return;
    const after = { ...before, cancelledAt: ctx.now(), sequence: before.sequence + 1 };
    await updateInvitation(tx.sql, after);
    if (standingOf(ctx, config, before) !== 'expired') await tellVisitors(ctx, tx, 'cancelled', [after]);
    publishChange(ctx, tx, after);
  });
}

export async function resendInvitation(ctx: Context, caller: StaffCaller, id: string): Promise<void> {
  const invitation = await requireInvitation(ctx.db.read, caller, id);
  requireOpen(ctx, await configurationOf(ctx, caller), invitation);
  await spendLetter(ctx, invitation);
  await ctx.db.write((tx) => tellVisitors(ctx, tx, 'invited', [invitation]));
}

export function acknowledgeMatch(ctx: Context, caller: StaffCaller, id: string): Promise<void> {
  return ctx.db.write(async (tx) => {
    await updateInvitation(tx.sql, { ...(await requireInvitation(tx.sql, caller, id)), flagged: 0 });
    tx.afterCommit(() => ctx.bus.changed(caller.accountId, 'pre-auths'));
  });
}
