import type { BatchInput, BatchResult, Invitation, InvitationInput } from '@visitor-sign/core/invitations';
import { DAY, toIso } from '@visitor-sign/core/time';
import { hasRole } from '@visitor-sign/core/users';
import type { Context } from '../../context.ts';
import { newId, type Sql } from '../../db/tables.ts';
import { HttpError } from '../../http/errors.ts';
import type { StaffCaller } from '../access/index.ts';
import { configurationOf } from '../configuration/index.ts';
import type { StoredInvitation } from './invitations.model.ts';
import { countCreatedSince, insertInvitations, listByEmail } from './invitations.repository.ts';
import { INVITATIONS_PER_ADDRESS, INVITATIONS_PER_EMPLOYEE, INVITATIONS_PER_RECEPTIONIST } from './limits.ts';
import { ALREADY_INVITED, covers, type Settled, settleOccasion } from './occasion.service.ts';
import { present } from './reading.service.ts';
import { allScreened, publishChange, tellVisitors } from './telling.service.ts';

type Skipped = BatchResult['skipped'][number];

function reasonToSkip(
  earlier: StoredInvitation[],
  occasion: Settled,
  now: number,
): Omit<Skipped, 'email'> | null {
  if (earlier.some((other) => covers(other, occasion)))
    return { code: 'already_invited', message: ALREADY_INVITED };
  if (earlier.filter(({ createdAt }) => createdAt > now - DAY).length < INVITATIONS_PER_ADDRESS) return null;
  return {
    code: 'recipient_limit',
    message: `This address has had ${INVITATIONS_PER_ADDRESS} invitations in 24 hours. Use a range of days, or try tomorrow.`,
  };
}

async function requireAllowance(sql: Sql, caller: StaffCaller, wanted: number, now: number): Promise<void> {
  const limit = hasRole(caller, 'reception') ? INVITATIONS_PER_RECEPTIONIST : INVITATIONS_PER_EMPLOYEE;
  const left = Math.max(0, limit - (await countCreatedSince(sql, caller.id, now - DAY)));
  if (wanted > left)
    throw new HttpError(
      429,
      'rate_limited',
      `You can invite ${limit} people in 24 hours, and have ${left} left.`,
    );
}

/** Invites all who are not invited already, so a list that is sent twice invites nobody twice. */
export async function invitePeople(
  ctx: Context,
  caller: StaffCaller,
  input: BatchInput,
): Promise<BatchResult> {
  const { accountId } = caller;
  const config = await configurationOf(ctx, caller);
  const { created, skipped } = await ctx.db.write(async (tx) => {
    const now = ctx.now();
    const occasion = await settleOccasion({ ctx, sql: tx.sql, config }, caller, input);
    const emails = input.people.map(({ email }) => email);
    const recent = await listByEmail(tx.sql, accountId, emails, toIso(now - 2 * DAY).slice(0, 10));
    const byEmail = Map.groupBy(recent, ({ personEmail }) => personEmail);

    const wanted: StoredInvitation[] = [];
    const skipped: Skipped[] = [];
    for (const { email, name, company } of input.people) {
      const reason = reasonToSkip(byEmail.get(email) ?? [], occasion, now);
      if (reason) {
        skipped.push({ email, ...reason });
        continue;
      }
      const person = { personEmail: email, personName: name, company };
      const fresh = {
        sequence: 0,
        flagged: 0,
        registration: null,
        cancelledAt: null,
        createdAt: now,
      } as const;
      const invitation = { id: newId(), accountId, createdBy: caller.id, ...occasion, ...person, ...fresh };
      wanted.push(invitation);
      byEmail.set(email, [invitation]);
    }
    await requireAllowance(tx.sql, caller, wanted.length, now);
    const created = await allScreened(ctx, tx, accountId, wanted);
    await insertInvitations(tx.sql, created);
    await tellVisitors(ctx, tx, 'invited', created);
    publishChange(ctx, tx, ...created);
    return { created, skipped };
  });
  return { items: await present(ctx, caller, created), skipped };
}

export async function inviteOne(
  ctx: Context,
  caller: StaffCaller,
  input: InvitationInput,
): Promise<Invitation> {
  const people = [{ email: input.personEmail, name: input.personName, company: input.company }];
  const { items, skipped } = await invitePeople(ctx, caller, { ...input, people });
  if (items[0]) return items[0];
  const { code = 'already_invited', message = ALREADY_INVITED } = skipped[0] ?? {};
  throw new HttpError(code === 'already_invited' ? 409 : 429, code, message, { personEmail: message });
}
