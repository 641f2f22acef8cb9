import type { Language } from '@visitor-sign/core/common';
import { normaliseEmail } from '@visitor-sign/core/contacts';
import type { Host } from '@visitor-sign/core/flow';
import {
  type Invitation,
  type Invitee,
  type InvitingPlace,
  type ListProblem,
  readInvitees,
} from '@visitor-sign/core/invitations';
import { localDay, tableOffsets } from '@visitor-sign/core/time';

export interface People {
  mode: 'one' | 'list';
  email: string;
  name: string;
  company: string;
  list: string;
}

export interface PickedDays {
  validFrom: string;
  /** Null while the last day of several is still to be picked. */
  validTo: string | null;
}

export interface Values {
  people: People;
  host: Host | null;
  buildingId: string;
  visitorTypeId: string | null;
  days: PickedDays;
  time: string;
  note: string;
  language: Language;
}

export const todayAt = ({ offsets }: InvitingPlace): string => localDay(tableOffsets(offsets), Date.now());

export function startingValues(
  place: InvitingPlace,
  me: Host,
  from: Invitation | undefined,
  changing: boolean,
): Values {
  const { validFrom, validTo } =
    from && changing ? from : { validFrom: todayAt(place), validTo: todayAt(place) };
  return {
    people: {
      mode: 'one',
      email: from?.personEmail ?? '',
      name: from?.personName ?? '',
      company: from?.company ?? '',
      list: '',
    },
    host: from ? { id: from.hostUserId, name: from.hostName } : me,
    buildingId: place.id,
    visitorTypeId: (place.types.find(({ id }) => id === from?.visitorTypeId) ?? place.types[0])?.id ?? null,
    days: { validFrom, validTo },
    time: from?.time ?? '',
    note: from?.note ?? '',
    language: from?.language ?? 'en',
  };
}

export function inviteesOf({ mode, email, name, company, list }: People): {
  invitees: Invitee[];
  problems: ListProblem[];
} {
  if (mode === 'list') return readInvitees(list);
  const address = normaliseEmail(email);
  return { invitees: address ? [{ email: address, name, company }] : [], problems: [] };
}
