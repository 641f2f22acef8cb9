export { redirectSystemPath } from '@/features/pairing';
