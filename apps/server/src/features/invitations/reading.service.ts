import type { Page } from '@visitor-sign/core/common';
import type { Invitation, InvitationQuery, InvitingPlace } from '@visitor-sign/core/invitations';
import { toIso } from '@visitor-sign/core/time';
import { hasRole, worksIn } from '@visitor-sign/core/users';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/tables.ts';
import { NotPermitted, notFound } from '../../http/errors.ts';
import { requireBuilding, type StaffCaller } from '../access/index.ts';
import { buildings, type Configuration, configurationOf } from '../configuration/index.ts';
import { findUsersEver } from '../users/index.ts';
import {
  buildingNameOf,
  formFor,
  isOver,
  type StoredInvitation,
  standingOf,
  todayAt,
} from './invitations.model.ts';
import { findInvitation, listArrivals, pageInvitations } from './invitations.repository.ts';
import { knownOfEach } from './known.service.ts';
import { watchMatchesOfEach } from './telling.service.ts';

type Seen = Awaited<ReturnType<typeof listArrivals>>[number];

const WITHOUT_VISIT = {
  early: 'upcoming',
  valid: 'expected',
  expired: 'missed',
  cancelled: 'cancelled',
} as const;
const BY_VISIT = { signedIn: 'arrived', signedOut: 'left', held: 'held', denied: 'denied' } as const;

/** Someone else's invitation does not exist, as far as an employee can tell. */
export async function requireInvitation(
  sql: Sql,
  caller: StaffCaller,
  id: string,
): Promise<StoredInvitation> {
  const invitation = await findInvitation(sql, id);
  const own = invitation?.hostUserId === caller.id;
  if (invitation?.accountId !== caller.accountId || !(own || hasRole(caller, 'reception')))
    throw notFound('invitation');
  if (!own) requireBuilding(caller, invitation.buildingId);
  return invitation;
}

/**
 * An arrival is a visit under the invitation's address, whichever way it was signed in. So nothing is
 * written to an invitation at the door, and an anonymous denial, which has no address, leaves no trace on it.
 */
function arrivalOf(invitation: StoredInvitation, visits: Seen[], today: string, atDesk: boolean) {
  const from = today <= invitation.validTo ? today : invitation.validFrom;
  return visits.findLast(
    ({ buildingId, hostUserId, day, status, held }) =>
      buildingId === invitation.buildingId &&
      (hostUserId === invitation.hostUserId || (atDesk && hostUserId === null)) &&
      day >= invitation.validFrom &&
      day <= invitation.validTo &&
      (day >= from || status === 'signedIn') &&
      (atDesk || (!held && status !== 'held' && status !== 'denied')),
  );
}

async function deskParts(sql: Sql, config: Configuration, invitations: StoredInvitation[]) {
  const known = await knownOfEach(sql, config.account.id, invitations);
  const named = invitations.map((invitation) => {
    const { prepared } = known(invitation, formFor(config, invitation));
    return { ...invitation, personName: prepared.name, prepared };
  });
  const matches = await watchMatchesOfEach(sql, config.account.id, named);
  return new Map(
    named.map(({ id, prepared }, place) => {
      const watchMatches = (matches[place] ?? []).map(({ id, kind, note }) => ({ id, kind, note }));
      return [id, { prepared, watchMatches }];
    }),
  );
}

export async function present(
  ctx: Context,
  caller: StaffCaller,
  stored: StoredInvitation[],
): Promise<Invitation[]> {
  const days = stored.flatMap(({ validFrom, validTo }) => [validFrom, validTo]).sort();
  const [from, to] = [days[0], days.at(-1)];
  if (!from || !to) return [];
  const sql = ctx.db.read;
  const config = await configurationOf(ctx, caller);
  const emails = stored.map(({ personEmail }) => personEmail);
  const visits = Map.groupBy(
    await listArrivals(sql, caller.accountId, emails, from, to),
    ({ email }) => email,
  );
  const hosts = await findUsersEver(sql, caller.accountId, [
    ...new Set(stored.map(({ hostUserId }) => hostUserId)),
  ]);
  const hostNames = new Map(hosts.map(({ id, name }) => [id, name]));
  const atDesk = stored.filter(
    ({ buildingId }) => hasRole(caller, 'reception') && worksIn(caller, buildingId),
  );
  const desks = await deskParts(sql, config, atDesk);

  return stored.map((invitation) => {
    const { createdBy, sequence, flagged, registration, cancelledAt, createdAt, ...shown } = invitation;
    const desk = desks.get(shown.id);
    const standing = standingOf(ctx, config, invitation);
    const today = todayAt(ctx, config, shown.buildingId);
    const seen = standing === 'cancelled' ? [] : (visits.get(shown.personEmail) ?? []);
    const visit = arrivalOf(invitation, seen, today, Boolean(desk));
    return {
      ...shown,
      createdAt: toIso(createdAt),
      visitorTypeId: formFor(config, invitation)?.type.id ?? null,
      hostName: hostNames.get(shown.hostUserId) ?? '',
      buildingName: buildingNameOf(config, invitation),
      status: visit ? BY_VISIT[visit.status] : WITHOUT_VISIT[standing],
      usable: !isOver(standing),
      arrivedAt: visit ? toIso(visit.inAt) : null,
      registered: registration !== null,
      ...(desk && { desk }),
    };
  });
}

export async function presentOne(
  ctx: Context,
  caller: StaffCaller,
  stored: StoredInvitation,
): Promise<Invitation> {
  const [invitation] = await present(ctx, caller, [stored]);
  if (!invitation) throw notFound('invitation');
  return invitation;
}

export async function listInvitations(
  ctx: Context,
  caller: StaffCaller,
  query: InvitationQuery,
): Promise<Page<Invitation>> {
  const atDesk = hasRole(caller, 'reception');
  if (query.flagged && !atDesk) throw new NotPermitted(caller);
  const config = await configurationOf(ctx, caller);
  const places = config
    .all(buildings)
    .filter(({ id }) => (query.buildingId ?? id) === id && (!atDesk || worksIn(caller, id)))
    .map(({ id }) => ({ id, today: todayAt(ctx, config, id) }));
  const hostUserId = atDesk ? query.hostUserId : caller.id;
  const { items, next } = await pageInvitations(ctx.db.read, caller.accountId, places, {
    ...query,
    hostUserId,
  });
  return { items: await present(ctx, caller, items), next };
}

export async function invitingPlaces(ctx: Context, caller: StaffCaller): Promise<InvitingPlace[]> {
  const config = await configurationOf(ctx, caller);
  return config
    .all(buildings)
    .filter(({ id }) => worksIn(caller, id))
    .map(({ id, name, offsets }) => ({
      id,
      name,
      offsets,
      types: config.forms(id).map(({ type }) => ({ id: type.id, name: type.name })),
    }));
}
