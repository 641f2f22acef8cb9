export * from './conversation.ts';
export * from './details.ts';
export * from './hearing.ts';
export * from './resample.ts';
export * from './talk.ts';
export { earlierTopic, follow, isSpeakable, startTalk } from './topics.ts';
export * from './utterance.ts';
