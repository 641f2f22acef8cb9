export * from './field-kinds.ts';
export * from './fields.schema.ts';
