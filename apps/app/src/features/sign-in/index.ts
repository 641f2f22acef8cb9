export type { Host, SignInResult } from '@visitor-sign/core/flow';
export { DetailsForm } from './details/details-form';
export { HostPicker } from './details/host-picker';
export { useDetailsForm } from './details/use-details-form';
export { fetchedPassFacts } from './pass-facts';
export type { SignInPorts } from './ports';
export { preloadSignIn } from './preload';
export { SignInFlow, type SignInFlowProps } from './sign-in-flow';
export { SignInPreview } from './sign-in-preview';
