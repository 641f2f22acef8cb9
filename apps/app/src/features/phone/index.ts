export { Message } from './page/message';
export { VisitorPage } from './page/visitor-page';
export { PhoneScreen } from './phone-screen';
