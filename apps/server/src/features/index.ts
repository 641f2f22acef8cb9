import type { Feature } from '../context.ts';
import { accountsFeature } from './accounts/index.ts';
import { agreementsFeature } from './agreements/index.ts';
import { alertsFeature } from './alerts/index.ts';
import { apiKeysFeature } from './api-keys/index.ts';
import { auditFeature } from './audit/index.ts';
import { backupsFeature } from './backups/index.ts';
import { brandingFeature } from './branding/index.ts';
import { buildingsFeature } from './buildings/index.ts';
import { diagnosticsFeature } from './diagnostics/index.ts';
import { directoryFeature } from './directory/index.ts';
import { emergencyFeature } from './emergency/index.ts';
import { fieldsFeature } from './fields/index.ts';
import { followUpsFeature } from './follow-ups/index.ts';
import { hostRepliesFeature } from './host-replies/index.ts';
import { importsFeature } from './imports/index.ts';
import { integrationsFeature } from './integrations/index.ts';
import { invitationsFeature } from './invitations/index.ts';
import { kiosksFeature } from './kiosks/index.ts';
import { logFeature } from './log/index.ts';
import { monitoringFeature } from './monitoring/index.ts';
import { notificationsFeature } from './notifications/index.ts';
import { peopleFeature } from './people/index.ts';
import { phoneFeature } from './phone/index.ts';
import { printingFeature } from './printing/index.ts';
import { privacyFeature } from './privacy/index.ts';
import { reportsFeature } from './reports/index.ts';
import { speechFeature } from './speech/index.ts';
import { trustListsFeature } from './trust-lists/index.ts';
import { usersFeature } from './users/index.ts';
import { visitorTypesFeature } from './visitor-types/index.ts';
import { visitsFeature } from './visits/index.ts';
import { watchlistFeature } from './watchlist/index.ts';
import { webhooksFeature } from './webhooks/index.ts';

export const features: readonly Feature[] = [
  accountsFeature,
  usersFeature,
  auditFeature,
  buildingsFeature,
  visitorTypesFeature,
  fieldsFeature,
  agreementsFeature,
  brandingFeature,
  watchlistFeature,
  trustListsFeature,
  peopleFeature,
  visitsFeature,
  logFeature,
  reportsFeature,
  emergencyFeature,
  kiosksFeature,
  speechFeature,
  // Ahead of invitations, so that nothing is filled in for a sign-in that must stay nameless.
  privacyFeature,
  phoneFeature,
  invitationsFeature,
  printingFeature,
  notificationsFeature,
  integrationsFeature,
  alertsFeature,
  hostRepliesFeature,
  followUpsFeature,
  webhooksFeature,
  apiKeysFeature,
  importsFeature,
  directoryFeature,
  diagnosticsFeature,
  backupsFeature,
  monitoringFeature,
];
