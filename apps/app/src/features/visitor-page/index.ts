export { invitationLinks } from './invitation-links';
export { kept } from './kept';
export { Message } from './message';
export { VisitorPage } from './visitor-page';
