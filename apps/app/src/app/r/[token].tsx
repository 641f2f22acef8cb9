export { AlertScreen as default } from '@/features/alert-page';
