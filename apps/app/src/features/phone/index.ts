export { PhoneScreen } from './phone-screen';
