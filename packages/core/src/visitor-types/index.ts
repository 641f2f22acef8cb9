export * from './photo.ts';
export * from './visitor-types.schema.ts';
