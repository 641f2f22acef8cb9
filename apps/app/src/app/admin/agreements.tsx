export { AgreementsScreen as default } from '@/features/agreements';
