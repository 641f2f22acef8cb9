import type { PersonalData } from '../people/index.ts';
import { subscriberOf } from './follow-ups.service.ts';
import { isSubscribed } from './unsubscribes.repository.ts';

/** There is no `erase`: a follow-up goes with its visit's messages, and the wish for none must outlive the person. */
export const personalData: PersonalData = {
  async gather({ ctx }, { accountId, emails }) {
    const unsubscribed = [];
    for (const email of emails)
      if (!(await isSubscribed(ctx.db.read, subscriberOf(ctx, accountId, email)))) unsubscribed.push(email);
    return { unsubscribed };
  },
};
