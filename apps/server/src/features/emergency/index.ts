import type { Feature } from '../../context.ts';
import { noticeForPass, readSms } from './answers.service.ts';
import { listRunning } from './emergencies.repository.ts';
import { emergencyRoutes } from './emergencies.routes.ts';
import { markVisit } from './emergencies.service.ts';
import { composers } from './emergency.composers.ts';
import { followUp } from './follow-up.job.ts';
import { followVisit } from './people.service.ts';
import { personalData } from './personal-data.ts';

export { reloadLists } from './lists.service.ts';
export { applyKioskFact } from './sync.service.ts';

export const emergencyFeature: Feature = {
  routes: emergencyRoutes,
  jobs: [followUp],
  composers,
  onVisit: followVisit,
  markSafety: markVisit,
  onSms: readSms,
  onPass: noticeForPass,
  autoSignOutPauses: async (sql) =>
    (await listRunning(sql)).map(({ buildingId, startedAt }) => ({ buildingId, since: startedAt })),
  personalData,
};
