export { UnsubscribeScreen as default } from '@/features/unsubscribe';
