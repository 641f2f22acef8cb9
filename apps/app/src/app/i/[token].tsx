export { InvitationPageScreen as default } from '@/features/invitation-page';
