export * from './visitor-types.schema.ts';
