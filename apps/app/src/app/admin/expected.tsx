export { ExpectedScreen as default } from '@/features/invitations';
