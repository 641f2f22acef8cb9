export { ExpectedScreen } from './expected-screen';
export { InvitationAlerts } from './invitation-alerts';
export { InvitationsScreen } from './invitations-screen';
