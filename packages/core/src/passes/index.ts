export { gatherChunk } from './formats/smart-health-card.ts';
export { judgePass } from './judge.ts';
export { readPass } from './read.ts';
export { samplePass } from './sample.ts';
export { readTrustList } from './trust-list.ts';
