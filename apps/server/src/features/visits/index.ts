import type { Feature } from '../../context.ts';
import { personalData } from './personal-data.ts';
import { publishVisit } from './publish.service.ts';
import { autoSignOut } from './sign-out.service.ts';
import { visitRoutes } from './visits.routes.ts';

export { PHOTO_SIDE, readSignature, type StoredSignature } from './attachments.service.ts';
export { Faults } from './checks.service.ts';
export * from './of-person.repository.ts';
export { correctVisits, moveVisits } from './of-person.service.ts';
export { readVisit } from './reading.service.ts';
export { prepareSignIn, type SignIn } from './sign-in.service.ts';
export { recordSignOut } from './sign-out.service.ts';
export { listPauses, saveVisits, type VisitChange, type VisitWrite } from './stays.service.ts';
export { asSeenByHost, type StoredVisit, toVisit, typeNameOf } from './visits.model.ts';
export {
  findVisit,
  fromRow as visitFromRow,
  listAutoSignedOut,
  listGroup,
  listOnSite,
} from './visits.repository.ts';

export const visitsFeature: Feature = {
  routes: visitRoutes,
  jobs: [autoSignOut],
  onVisit: publishVisit,
  personalData,
};
