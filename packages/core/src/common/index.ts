export * from './error.schema.ts';
export * from './keyed-hash.ts';
export * from './languages.schema.ts';
export * from './languages.ts';
export * from './paging.schema.ts';
export * from './primitives.schema.ts';
