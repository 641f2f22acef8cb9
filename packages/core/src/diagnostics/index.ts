export * from './diagnostics.schema.ts';
