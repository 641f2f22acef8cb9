export * from './accounts.schema.ts';
export * from './answer.ts';
export * from './security.schema.ts';
