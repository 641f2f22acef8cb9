export { PhoneScreen as default } from '@/features/phone';
