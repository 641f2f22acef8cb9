export * from './clip.ts';
export * from './speech.schema.ts';
