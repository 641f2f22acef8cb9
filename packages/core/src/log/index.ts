export * from './filter.schema.ts';
export * from './periods.ts';
