export * from './expectations.ts';
export type { Breadth, Grammar, Reading, Readings, Script } from './grammar.ts';
export type { Host } from './hosts.ts';
export * from './letters.ts';
export * from './level.ts';
