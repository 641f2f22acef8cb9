export { AlertPreferences } from './alert-preferences';
export { receivePush } from './push';
export { ReplyActions, ReplyTag } from './replies';
export { UserAlertsSection } from './user-alerts-section';
