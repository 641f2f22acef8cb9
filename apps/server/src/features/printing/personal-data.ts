import { type PersonalData, visitIdsOf } from '../people/index.ts';
import { deleteJobsOfVisit, listJobsOfVisit } from './jobs.repository.ts';

/** A job holds no name, since its label is drawn when its turn comes. It goes so that none is printed nameless. */
export const personalData: PersonalData = {
  async gather({ ctx }, subject) {
    const labels = [];
    for (const visitId of visitIdsOf(subject))
      for (const { kind, status } of await listJobsOfVisit(ctx.db.read, subject.accountId, visitId))
        labels.push({ visitId, kind, status });
    return { labels };
  },

  async erase({ tx }, subject) {
    for (const visitId of visitIdsOf(subject)) await deleteJobsOfVisit(tx.sql, subject.accountId, visitId);
  },
};
