export { KiosksScreen as default } from '@/features/kiosks';
