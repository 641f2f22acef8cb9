import { isListed, type ListedPerson } from '@visitor-sign/core/emergency';
import { newId } from '../../db/tables.ts';
import { type Configuration, expressButtons } from '../configuration/index.ts';
import type { PersonRow } from './people.repository.ts';
import type { Stay } from './stays.repository.ts';

/** False for a delivery, and for someone turned away at the door. */
export const wasInside = ({ subjectId, status, inAt, outAt }: Stay) =>
  subjectId !== null && !(status === 'denied' && outAt === inAt);

export function toListed(config: Configuration, stay: Stay): ListedPerson {
  return {
    id: stay.id,
    aliasOf: stay.aliasOf ?? undefined,
    kind: stay.kind,
    name: stay.name ?? config.find(expressButtons, stay.expressButtonId)?.label ?? '',
    company: stay.company ?? undefined,
    hostName: stay.hostName ?? undefined,
    phone: stay.phone ?? undefined,
    hasPhoto: stay.photoFile !== null || undefined,
    held: stay.status === 'held' || undefined,
    inAt: stay.inAt,
    dueOutAt: stay.closesAt ?? undefined,
    outAt: stay.outAt ?? undefined,
    unseenOut: (stay.signedOutBy === 'auto' && Boolean(stay.needsReview)) || undefined,
  };
}

/** The stays that a roll call with these times lists. Someone who has been at the door since is not "still inside". */
export function pickListed(config: Configuration, stays: Stay[], startedAt: number, endedAt: number | null) {
  const latest = new Map<string | null, number>();
  for (const { subjectId, inAt } of stays)
    if (inAt <= (endedAt ?? inAt)) latest.set(subjectId, Math.max(inAt, latest.get(subjectId) ?? 0));
  return stays
    .filter(wasInside)
    .map((stay) => ({ stay, person: toListed(config, stay) }))
    .filter(({ stay, person }) => {
      const outAt = stay.outAt ?? Number.POSITIVE_INFINITY;
      const cameBack = outAt <= startedAt && (latest.get(stay.subjectId) ?? 0) >= outAt;
      return isListed(person, startedAt, endedAt) && !cameBack;
    });
}

type Contact = Pick<Stay, 'subjectId' | 'employeeUserId' | 'email' | 'phone' | 'language'>;

export const detailsOf = (
  person: ListedPerson,
  { subjectId, employeeUserId, email, phone, language }: Contact,
) => ({
  aliasOf: person.aliasOf ?? null,
  subjectId,
  userId: employeeUserId,
  email,
  phone,
  language,
  person: JSON.stringify(person),
});

export function newRow(emergencyId: string, person: ListedPerson, contact: Contact): PersonRow {
  const details = detailsOf(person, contact);
  return {
    emergencyId,
    id: person.id,
    token: newId(),
    ...details,
    state: 'missing',
    reach: null,
    contactedAt: null,
  };
}

export const personOf = ({ person, reach }: PersonRow): ListedPerson => ({
  ...JSON.parse(person),
  reach: reach ?? undefined,
});
