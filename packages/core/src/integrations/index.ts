export * from './channels.schema.ts';
export * from './secrets.schema.ts';
