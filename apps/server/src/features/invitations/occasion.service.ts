import { checkDays, type Occasion } from '@visitor-sign/core/invitations';
import { hasRole, worksIn } from '@visitor-sign/core/users';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/tables.ts';
import { invalid, NotPermitted } from '../../http/errors.ts';
import { requireBuilding, type StaffCaller } from '../access/index.ts';
import { buildings, type Configuration, visitorTypes } from '../configuration/index.ts';
import { findUser, toUser } from '../users/index.ts';
import { type StoredInvitation, todayAt } from './invitations.model.ts';

export type Settled = Pick<StoredInvitation, keyof Occasion>;

/** Fills in the defaults, and refuses what this caller may not ask for. */
export async function settleOccasion(
  { ctx, sql, config }: { ctx: Context; sql: Sql; config: Configuration },
  caller: StaffCaller,
  input: Occasion,
): Promise<Settled> {
  const hostUserId = input.hostUserId ?? caller.id;
  if (hostUserId !== caller.id && !hasRole(caller, 'reception')) throw new NotPermitted(caller);
  const host = await findUser(sql, caller.accountId, hostUserId);
  if (!host) throw invalid({ hostUserId: 'No user has this id' });

  const type = input.visitorTypeId
    ? config.referenced(visitorTypes, input.visitorTypeId, 'visitorTypeId')
    : null;
  const allowed = config.all(buildings).filter(({ id }) => worksIn(caller, id));
  const usual = allowed.find(({ id }) => worksIn(toUser(host), id)) ?? allowed[0];
  const { id: buildingId } = config.referenced(
    buildings,
    input.buildingId ?? type?.buildingId ?? usual?.id,
    'buildingId',
  );
  requireBuilding(caller, buildingId);
  if (type && type.buildingId !== buildingId)
    throw invalid({ visitorTypeId: 'No visitor type of this building has this id' });

  const today = todayAt(ctx, config, buildingId);
  const validFrom = input.validFrom ?? today;
  const days = { validFrom, validTo: input.validTo ?? validFrom };
  const problems = checkDays(days, today);
  if (problems) throw invalid(problems);

  const { time, note, language } = input;
  const visitorTypeId = (type ?? config.forms(buildingId)[0]?.type)?.id ?? null;
  return { hostUserId, buildingId, visitorTypeId, ...days, time, note, language };
}

/** Whether an invitation already brings its visitor to that host on one of those days. */
export const covers = (other: StoredInvitation, occasion: Settled): boolean =>
  other.cancelledAt === null &&
  other.hostUserId === occasion.hostUserId &&
  other.buildingId === occasion.buildingId &&
  other.validFrom <= occasion.validTo &&
  other.validTo >= occasion.validFrom;

export const ALREADY_INVITED = 'This person already has an invitation from this host for one of those days.';
