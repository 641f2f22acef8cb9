export { backoff } from './backoff.ts';
export { isWaiting } from './batch.ts';
export * from './drain.ts';
export type * from './ports.ts';
export * from './queue.ts';
export * from './sender.ts';
