import type { Presence } from '@visitor-sign/core/kiosks';
import { hold, useDevice } from './device-store';

/**
 * Ties an unsent sign-in to its invitation, as the server will, so that a second scan is recognised with no
 * network: the sign-in gets the address's hash, and the invitation the name that was given.
 */
export function asInvited(enters: Presence, invitationId: string | null | undefined): Presence {
  const { invitations } = useDevice.getState();
  const guest = invitationId
    ? invitations.find((one) => one.guest?.invitationId === invitationId)?.guest
    : null;
  if (!guest) return enters;
  if (guest.prepared.name !== enters.name) {
    const named = { ...guest, prepared: { ...guest.prepared, name: enters.name } };
    void hold({
      invitations: invitations.map((one) => (one.guest === guest ? { ...one, guest: named } : one)),
    });
  }
  return { ...enters, contactHashes: [...enters.contactHashes, guest.contactHash] };
}
