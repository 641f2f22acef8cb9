export * from './checks-signatures.ts';
export * from './trust-lists.schema.ts';
