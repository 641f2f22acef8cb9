export * from './notifications.schema.ts';
export * from './push.ts';
export * from './retries.ts';
export * from './sms.ts';
