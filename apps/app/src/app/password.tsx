export { PasswordScreen as default } from '@/features/password-link';
