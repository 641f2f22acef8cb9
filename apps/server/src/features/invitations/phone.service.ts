import type { ExpectedGuest } from '@visitor-sign/core/invitations';
import type { Context } from '../../context.ts';
import type { Configuration } from '../configuration/index.ts';
import { readShortLink } from '../notifications/index.ts';
import { findUsersEver } from '../users/index.ts';
import { formFor, LINK_PAGE, type StoredInvitation, standingOf } from './invitations.model.ts';
import { findInvitation } from './invitations.repository.ts';
import { knownByLink } from './known.service.ts';

/** The link is the only proof that a phone can give. A typed address finds nothing. */
export async function registeredByLink(ctx: Context, link: string): Promise<StoredInvitation | undefined> {
  const id = readShortLink(ctx, LINK_PAGE, link);
  const invitation = id ? await findInvitation(ctx.db.read, id) : undefined;
  return invitation?.registration ? invitation : undefined;
}

/** Those of a phone's links that are good in this building today. */
export async function expectedByLinks(
  ctx: Context,
  config: Configuration,
  buildingId: string,
  links: string[],
): Promise<ExpectedGuest[]> {
  const expected: ExpectedGuest[] = [];
  for (const link of links) {
    const invitation = await registeredByLink(ctx, link);
    if (invitation?.buildingId !== buildingId || standingOf(ctx, config, invitation) !== 'valid') continue;
    const form = formFor(config, invitation);
    if (!form) continue;
    const [host] = await findUsersEver(ctx.db.read, invitation.accountId, [invitation.hostUserId]);
    const { prepared } = knownByLink(invitation, form);
    expected.push({ link, visitorTypeId: form.type.id, hostName: host?.name ?? '', prepared });
  }
  return expected;
}
