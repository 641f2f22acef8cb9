export * from './notifications.schema.ts';
export * from './sms.ts';
