import { keyedHash } from '../common/index.ts';
import { normaliseEmail } from '../contacts/index.ts';
import { contactHash, type Presence } from '../kiosks/index.ts';
import { sameName } from '../names/index.ts';
import { standingOn } from './days.ts';
import type { DoorInvitation, DoorQuery, Guest } from './visitor.schema.ts';

export const invitationHash = (hashKey: string, code: string): string =>
  keyedHash(hashKey, 'invitation', code);

export type Verdict =
  | { kind: 'welcome'; guest: Guest }
  | { kind: 'cancelled' | 'expired' | 'early' | 'elsewhere'; invitation: DoorInvitation }
  | { kind: 'unknown' };

function judge(invitation: DoorInvitation, today: string): Verdict {
  const standing = standingOn(today, invitation);
  if (standing === 'cancelled' || standing === 'expired') return { kind: standing, invitation };
  if (invitation.elsewhere !== undefined) return { kind: 'elsewhere', invitation };
  if (standing === 'early') return { kind: standing, invitation };
  return invitation.guest ? { kind: 'welcome', guest: invitation.guest } : { kind: 'unknown' };
}

/** Anyone can type an address, so that finds only what is good here and today, and is never told why not. */
export function verdictOn(
  query: DoorQuery,
  held: readonly DoorInvitation[],
  { hashKey, today }: { hashKey: string; today: string },
): Verdict {
  if ('code' in query) {
    const hash = invitationHash(hashKey, query.code);
    const invitation = held.find(({ codeHash }) => codeHash === hash);
    return invitation ? judge(invitation, today) : { kind: 'unknown' };
  }
  const hash = contactHash(hashKey, normaliseEmail(query.email) ?? '');
  const verdicts = held.filter(({ guest }) => guest?.contactHash === hash).map((one) => judge(one, today));
  return verdicts.find(({ kind }) => kind === 'welcome') ?? { kind: 'unknown' };
}

/** The name must match too: a colleague who signed in with the same address is another person. */
export function openVisitOfGuest(guest: Guest, inside: readonly Presence[]): Presence | undefined {
  return inside.find(
    ({ name, contactHashes }) =>
      contactHashes.includes(guest.contactHash) && sameName(name ?? '', guest.prepared.name ?? ''),
  );
}
