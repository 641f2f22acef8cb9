export * from './privacy.schema.ts';
export * from './retention.ts';
