export * from '../phone-numbers/index.ts';
export * from './contacts.schema.ts';
export * from './email.ts';
export * from './mask.ts';
