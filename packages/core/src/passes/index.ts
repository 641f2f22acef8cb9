export { gatherChunk } from './formats/smart-health-card.ts';
export { judgePass, type PassPolicy, type PassVerdict } from './judge.ts';
export type { PassKind } from './pass.ts';
export { readPass } from './read.ts';
export { samplePass } from './sample.ts';
export { readTrustList } from './trust-list.ts';
