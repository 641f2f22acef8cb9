export { PrivacyScreen } from './privacy-screen';
export { RetentionForm } from './retention-form';
export { useAdminOfAll, usePrivacy } from './use-privacy';
