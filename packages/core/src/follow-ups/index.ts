export * from './follow-ups.schema.ts';
export * from './template.ts';
