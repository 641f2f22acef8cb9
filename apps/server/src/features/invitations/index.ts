import type { Feature } from '../../context.ts';
import { fillFromInvitation, noteArrival } from './arrival.service.ts';
import { invitationComposers } from './invitations.composers.ts';
import { invitationRoutes } from './invitations.routes.ts';
import { personalData } from './personal-data.ts';
import { forgetRegistrations } from './registration.service.ts';

export const invitationsFeature: Feature = {
  routes: invitationRoutes,
  jobs: [forgetRegistrations],
  composers: invitationComposers,
  beforeSignIn: fillFromInvitation,
  onVisit: noteArrival,
  personalData,
};
