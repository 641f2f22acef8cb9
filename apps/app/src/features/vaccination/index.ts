export { HeldPassReminder, PassReminder } from './pass-reminder';
export { usePreviewPassFacts } from './preview-facts';
export { PassSamples, SampleCodes } from './samples';
export { TrustLists } from './trust-lists';
