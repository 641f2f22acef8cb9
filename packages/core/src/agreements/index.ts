export * from './agreements.schema.ts';
