export { BrandingScreen as default } from '@/features/branding';
