export { Message } from './message';
export { VisitorPage } from './visitor-page';
