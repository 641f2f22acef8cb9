export * from './contacts.schema.ts';
export * from './email.ts';
export * from './mask.ts';
export * from './phone.ts';
