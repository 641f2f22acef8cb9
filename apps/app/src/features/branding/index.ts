export { BrandingScreen } from './branding-screen';
