export * from './api-keys.schema.ts';
