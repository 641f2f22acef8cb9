export * from './answers.ts';
export * from './check-details.ts';
export * from './forms.schema.ts';
