import type { Feature } from '../../context.ts';
import { eraseAgainJob } from './after-restore.service.ts';
import { choresJob } from './chores.service.ts';
import { waitingErasures } from './erasure.service.ts';
import { keepNameless } from './late-facts.service.ts';
import { peopleRoutes } from './people.routes.ts';
import { privacyRoutes } from './privacy.routes.ts';
import { retentionJob } from './retention.service.ts';
import { strayFilesJob } from './stray-files.service.ts';

export { noticeOf } from './settings.model.ts';

export const privacyFeature: Feature = {
  routes: [...peopleRoutes, ...privacyRoutes],
  jobs: [waitingErasures, retentionJob, choresJob, eraseAgainJob, strayFilesJob],
  beforeSignIn: keepNameless,
};
