export { VisitorTypesScreen as default } from '@/features/visitor-types';
