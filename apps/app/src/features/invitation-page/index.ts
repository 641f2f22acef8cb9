export { InvitationPageScreen } from './invitation-page-screen';
