import { MAY_STILL_BE_INSIDE } from '../visits/index.ts';
import type { ListedPerson } from './roll-call.schema.ts';

type Stay = Pick<ListedPerson, 'inAt' | 'outAt' | 'unseenOut'>;

/** Whether a stay belongs on the roll call of an emergency with these times. */
export function isListed({ inAt, outAt, unseenOut }: Stay, startedAt: number, endedAt: number | null = null) {
  if (endedAt !== null && inAt > endedAt) return false;
  return outAt === undefined || outAt > startedAt - (unseenOut ? MAY_STILL_BE_INSIDE : 0);
}

/** As the server will have it by `at`, for a device that cannot ask. */
export function signedOutIfDue(person: ListedPerson, at: number): ListedPerson {
  const { outAt, dueOutAt } = person;
  const due = outAt === undefined && dueOutAt !== undefined && dueOutAt <= at;
  return due ? { ...person, outAt: dueOutAt, unseenOut: true } : person;
}

/** Whether no message has got to them, as far as the server knows. */
export const isUnreached = ({ reach }: ListedPerson) => reach !== 'sent';
