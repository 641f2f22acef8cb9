export * from './expectations.ts';
export type { Grammar, Reading, Readings } from './grammar.ts';
export * from './letters.ts';
export * from './level.ts';
