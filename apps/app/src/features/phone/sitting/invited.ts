import type { FlowState } from '@visitor-sign/core/flow';
import { type ExpectedGuest, startInvited } from '@visitor-sign/core/invitations';
import type { Arrival } from '@visitor-sign/core/visits';
import type { RequestOptions } from '@/api';
import { invitationLinks } from '@/features/phone-storage';
import type { Sitting } from './sitting';

/** Asks whether an invitation that this browser has opened is for here and now. Without an answer, the whole form is asked. */
export async function findInvitation({ api, store }: Sitting, options: RequestOptions): Promise<void> {
  const links = await invitationLinks.read();
  if (links.length === 0) return;
  const found = await api
    .post<{ items: ExpectedGuest[] }>('/phone/invitations', { links }, options)
    .catch(() => undefined);
  store.setState({ expected: found?.items[0] });
}

/** What is left to ask. It is for the phone's owner alone, so not once the phone has signed someone in. */
export function invitedFlow({ door, store }: Sitting): { guest: ExpectedGuest; start: FlowState } | null {
  const { expected: guest, entries } = store.getState();
  const form = door.forms.find(({ type }) => type.id === guest?.visitorTypeId);
  if (!guest || !form || entries.length > 0) return null;
  return { guest, start: startInvited(form, guest.prepared, door.country, 'phone') };
}

/** An anonymous denial must not name the invitation. */
export const asInvited = (arrival: Arrival, { link }: ExpectedGuest): Arrival =>
  arrival.person ? { ...arrival, invitationId: link } : arrival;
