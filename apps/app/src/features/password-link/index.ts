export { PasswordScreen } from './password-screen';
