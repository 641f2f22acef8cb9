export * from './expectations.ts';
export type { Breadth, Grammar, Reading, Readings } from './grammar.ts';
export * from './letters.ts';
export * from './level.ts';
