export { PostersScreen as default } from '@/features/posters';
