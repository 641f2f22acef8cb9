export * from './lockout.ts';
export * from './lookups.ts';
