import type { Feature } from '../../context.ts';
import { followUpRoutes } from './follow-ups.routes.ts';
import { composeFollowUp, planFollowUp } from './follow-ups.service.ts';
import { personalData } from './personal-data.ts';

export const followUpsFeature: Feature = {
  routes: followUpRoutes,
  onVisit: planFollowUp,
  composers: { followUp: composeFollowUp },
  personalData,
};
