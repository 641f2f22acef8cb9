export * from './answers.ts';
export * from './host-replies.schema.ts';
