export { ReviewScreen as default } from '@/features/visits';
