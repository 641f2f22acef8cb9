export * from './expectations.ts';
export type { Breadth, Grammar, Progress, Reading, Readings } from './grammar.ts';
export * from './letters.ts';
export * from './level.ts';
