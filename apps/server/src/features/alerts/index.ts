import type { Feature } from '../../context.ts';
import { alertComposers } from './alerts.composers.ts';
import { alertOfChange } from './alerts.service.ts';
import { escalateFailure } from './escalation.service.ts';
import { meterTopic } from './flood.service.ts';
import { preferenceRoutes } from './preferences.routes.ts';

export { alertComposers } from './alerts.composers.ts';
export { ALERT_PAGE, ANSWERABLE_KINDS } from './alerts.model.ts';
export { endGroup } from './alerts.service.ts';
export { cancelEscalation, escalateNow } from './escalation.service.ts';
export { changePreferences, describePreferences } from './preferences.service.ts';

export const alertsFeature: Feature = {
  routes: preferenceRoutes,
  topics: [meterTopic],
  onVisit: alertOfChange,
  composers: alertComposers,
  onMessageFailed: escalateFailure,
};
